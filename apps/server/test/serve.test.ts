import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { Api } from '@car-meet-map/client/api';
import { requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { getMe } from '@car-meet-map/contract/users';
import { runCommand } from './support/command.ts';
import { freshStorage } from './support/database.ts';

const { env, remove } = await freshStorage();
after(remove);

test('faulty settings are all named, and nothing starts', async () => {
  const command = runCommand(['serve'], { ...env, PORT: 'eighty', SMTP_URL: 'mail.example.com' });
  assert.equal(await command.exited, 1);
  assert.match(command.output(), /PORT must be a whole number/);
  assert.match(command.output(), /SMTP_URL must be a URL that starts with smtp:\/\//);
});

test('signs in through the local inbox, and keeps the account after being killed', async () => {
  const first = runCommand(['serve'], env);
  const api = new Api({ baseUrl: await first.ready() });
  const email = 'driver@example.com';
  await api.call(requestCode, { body: { email } });
  const code = await first.printed(/Mail for driver@example.com: (\d{6})/);
  const [saved] = await readdir(join(env.DATA_DIR, 'inbox'));
  assert.ok((await readFile(join(env.DATA_DIR, 'inbox', saved), 'utf8')).includes(code));
  const { token } = await api.call(verifyCode, { body: { email, code } });

  if (!env.DATABASE_URL) {
    const rival = runCommand(['serve'], env);
    assert.equal(await rival.exited, 1);
    assert.match(rival.output(), /Another Car Meet Map process is using/);
  }

  await first.stop('SIGKILL');
  const second = runCommand(['serve'], env);
  assert.equal((await new Api({ baseUrl: await second.ready(), token }).call(getMe)).email, email);
  assert.equal(await second.stop(), 0);
});
