import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';
import { Api } from '@car-meet-map/client/api';
import { requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { getMe } from '@car-meet-map/contract/users';
import pg from 'pg';
import { isOpenToOthers, readSettings, SETTING_NAMES } from '../src/cli/settings.ts';
import { shipped } from '../src/shipped.ts';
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

  const rival = runCommand(['serve'], env);
  assert.equal(await rival.exited, 1);
  assert.match(rival.output(), /Another Car Meet Map process is using/);

  await first.stop('SIGKILL');
  const second = runCommand(['serve'], env);
  assert.equal((await new Api({ baseUrl: await second.ready(), token }).call(getMe)).email, email);
  assert.equal(await second.stop(), 0);
  assert.doesNotMatch(second.output(), /Warning/);
});

test('a range of proxies that no network has is refused', () => {
  for (const TRUSTED_PROXIES of ['10.0.0.0/33', '0.0.0.0/0', '::/129', 'proxy', '10.0.0.1,']) {
    assert.throws(() => readSettings({ TRUSTED_PROXIES }), /TRUSTED_PROXIES must be/);
  }
  assert.ok(readSettings({ TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8,fd00::/64' }));
});

test('a server is open to others unless both its host and its address are loopback', () => {
  const isOpen = ([HOST, PUBLIC_URL]) => isOpenToOthers(readSettings({ HOST, PUBLIC_URL }));
  const closed = [[], ['::1', 'http://[::1]:8080'], ['localhost', 'http://127.0.0.2']];
  const open = [['0.0.0.0'], ['::'], ['192.0.2.1'], ['127.0.0.1', 'https://127.0.0.1.invalid']];
  assert.deepEqual([closed.filter(isOpen), open.filter(isOpen)], [[], open]);
});

test('open to others without a mail server, it warns, and doctor fails', async () => {
  const file = join(env.DATA_DIR, 'club.env');
  await writeFile(file, '# The club\nPUBLIC_URL=https://club.invalid\n');
  const server = runCommand(['serve', '--settings', file], env);
  assert.equal(await server.ready(), 'https://club.invalid');
  await server.printed(/Warning: .* sends no mail.*\n(Set SMTP_URL)/);
  assert.equal(await server.stop(), 0);

  const doctor = runCommand(['doctor'], { ...env, HOST: '0.0.0.0' });
  assert.equal(await doctor.exited, 1);
  assert.match(doctor.output(), /^failed Mail: .* sends no mail/m);
});

test('a mistyped command or a missing file is named, and nothing starts', async () => {
  for (const [args, cause] of [
    [['serv'], /unknown command 'serv'\n\(Did you mean serve\?\)/],
    [['serve', '--settings', 'nowhere.env'], /^Cannot use nowhere.env: ENOENT[^\n]*\n$/],
  ]) {
    const command = runCommand(args, env);
    assert.equal(await command.exited, 1);
    assert.match(command.output(), cause);
  }
});

test('the manual has every setting, and the example file is valid', async () => {
  const manual = await readFile(shipped('docs/running.md'), 'utf8');
  assert.deepEqual(
    SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``)),
    [],
  );
  const example = parseEnv(await readFile(shipped('deploy/example.env'), 'utf8'));
  assert.equal(readSettings(example).PUBLIC_URL, 'https://meet.example.com');
});

test(
  'a second server on one Postgres database, without NATS, is refused while the first one lives',
  { skip: !env.DATABASE_URL },
  async () => {
    const first = runCommand(['serve'], env);
    await first.ready();
    const elsewhere = { ...env, DATA_DIR: join(env.DATA_DIR, 'elsewhere') };
    const second = runCommand(['serve'], elsewhere);
    assert.equal(await second.exited, 1);
    assert.match(second.output(), /Another server is using this database/);
    await first.stop();

    // What a machine that lost power leaves behind.
    const lingering = new pg.Client({
      connectionString: env.DATABASE_URL,
      application_name: 'pgboss',
    });
    await lingering.connect();
    await lingering.query('select');
    const third = runCommand(['serve'], elsewhere);
    await third.ready();
    await Promise.all([third.stop(), lingering.end()]);
  },
);
