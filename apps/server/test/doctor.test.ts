import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { checkPublicAddress } from '../src/doctor/public-address.ts';
import { runCommand } from './support/command.ts';
import { freshStorage } from './support/database.ts';
import { freePort } from '../../../scripts/setup/free-port.js';
import { startTestServer } from './support/server.ts';

const recipients = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ password }, _, done) =>
    password === 'right' ? done(null, { user: 'club' }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _, done) => done(void recipients.push(address)),
  onData: (stream, _, done) => stream.resume().on('end', done),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());
const smtpUrl = (password) => `smtp://club:${password}@127.0.0.1:${smtp.server.address().port}`;

async function doctor(settings, ...args) {
  const command = runCommand(['doctor', ...args], settings);
  return { code: await command.exited, report: command.output() };
}

test('a working server passes, and a test mail is sent on request', async () => {
  const { url, settings } = await startTestServer();
  const { DATA_DIR, DATABASE_URL } = settings;
  const env = { DATA_DIR, DATABASE_URL, PUBLIC_URL: url, SMTP_URL: smtpUrl('right') };
  const sender = { MAIL_FROM: 'club@example.com' };
  const { code, report } = await doctor({ ...env, ...sender }, '--mail-to', 'me@example.com');
  assert.equal(code, 0, report);
  assert.match(report, /^ok +Database/m);
  assert.match(report, /^note +Regions: Only Gothenburg.*\n.*region add/m);
  assert.match(report, /^note +Public address: .* without HTTPS/m);
  assert.deepEqual(recipients, ['me@example.com']);
});

test('each fault is named with its mend, and no password is shown', async () => {
  const { env, remove } = await freshStorage();
  after(remove);
  await mkdir(join(env.DATA_DIR, 'regions/half-copied'), { recursive: true });
  const closed = await freePort();
  const { code, report } = await doctor({
    DATA_DIR: env.DATA_DIR,
    DATABASE_URL: `postgres://club:hunter2@127.0.0.1:${closed}/club`,
    SMTP_URL: smtpUrl('hunter2'),
    PUBLIC_URL: `http://127.0.0.1:${closed}`,
  });
  assert.equal(code, 1);
  assert.match(report, /^failed Database: .*ECONNREFUSED.*\n.*Postgres is running/m);
  assert.match(report, /^failed Mail: .*\n.*password in SMTP_URL/m);
  assert.match(report, /^failed Regions: .*half-copied.*\n.*Delete the broken folder/m);
  assert.match(report, /^failed Public address: .*ECONNREFUSED.*\n.*Start the server/m);
  assert.doesNotMatch(report, /hunter2/);
});

test('a proxy that drops WebSocket upgrades is noticed', async () => {
  const { env, remove } = await freshStorage();
  after(remove);
  await using proxy = createServer(({ headers }, response) => {
    response.end(JSON.stringify({ public_url: `http://${headers.host}` }));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { report } = await doctor({
    ...env,
    PUBLIC_URL: `http://127.0.0.1:${proxy.address().port}`,
  });
  assert.match(report, /^ok +Database: .*Postgres \d+/m);
  assert.match(report, /^failed Public address: .*\n.*pass WebSocket upgrades/m);
});

test('a proxy with no server behind it, or with another site, is told apart', async () => {
  let status: number;
  await using proxy = createServer((_, response) => response.writeHead(status).end('<html>'));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const check = () => checkPublicAddress(`http://127.0.0.1:${proxy.address().port}`, undefined);
  status = 502;
  assert.match((await check()).says, /the answer is 502/);
  status = 200;
  assert.match((await check()).says, /another site does/);
});
