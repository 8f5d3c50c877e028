import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { refused } from './support/expect.ts';
import { startTestServer } from './support/server.ts';

const received = [];
let refusing = false;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === 's@cret' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _, done) => done(refusing ? new Error(`No ${address}`) : undefined),
  onData: (stream, _, done) => simpleParser(stream).then((mail) => done(void received.push(mail))),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());

const SMTP_URL = `smtp://club:s%40cret@127.0.0.1:${smtp.server.address().port}`;
const { anonymous, logs } = await startTestServer({ SMTP_URL, MAIL_FROM: 'club@example.com' });
const email = 'driver@example.com';

test('a mail server that fails is reported, and costs none of the hourly codes', async () => {
  refusing = true;
  for (let n = 0; n < 6; n++) {
    const error = await refused(anonymous.call(requestCode, { body: { email } }), 503);
    assert.match(error.message, /couldn't send the email/);
  }
  refusing = false;
  assert.doesNotMatch(logs.join(), /driver@example/);
});

test('the code arrives over SMTP as six unbroken digits, and signs in', async () => {
  await anonymous.call(requestCode, { body: { email } });
  const [mail] = received;
  assert.deepEqual([mail.from.text, mail.to.text], ['club@example.com', email]);
  const [code, ...others] = mail.text.match(/\d{6}/g);
  assert.deepEqual(others, []);
  assert.equal((await anonymous.call(verifyCode, { body: { email, code } })).user.email, email);
});
