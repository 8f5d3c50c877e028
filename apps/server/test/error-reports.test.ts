import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getConfig } from '@car-meet-map/contract/config';
import { reversePlace } from '@car-meet-map/contract/places';
import { scrub } from '@car-meet-map/contract/scrub';
import { sql } from 'kysely';
import { readSettings } from '../src/cli/settings.ts';
import { runCommand } from './support/command.ts';
import { freshStorage } from './support/database.ts';
import { eventually, refused } from './support/expect.ts';
import { startSentryMock } from './support/sentry.ts';
import { startTestServer } from './support/server.ts';

const sentry = await startSentryMock();
const server = await startTestServer({ SENTRY_DSN: sentry.dsn });
after(() => sentry.stop());
const user = await server.signUp();

/** A timestamp's seconds may look like a coordinate, so a whole number must match. */
function assertNowhere(...secrets) {
  for (const secret of secrets) {
    const pattern = new RegExp(`(?<![\\w:])${RegExp.escape(secret)}(?!\\w)`);
    assert.doesNotMatch(sentry.received(), pattern);
    assert.doesNotMatch(server.logs.join(''), pattern);
  }
}

const nextReport = (count) =>
  eventually(() => (assert.ok(sentry.events[count]), sentry.events[count]));

test('a failed request is reported with its user and route, and without its position', async () => {
  const query = { lng: -118.27, lat: 33.77 };
  await user.call(reversePlace, { query });
  await sql`alter table places rename to lost_places`.execute(server.db);
  await refused(user.call(reversePlace, { query }), 500);

  const report = await nextReport(0);
  assert.deepEqual(report.user, { id: user.id });
  assert.equal(report.tags.route, 'GET /geo/reverse');
  assert.match(report.exception.values[0].value, /"places" does not exist/);
  assert.match(server.logs.at(-1), /a request failed/);
  assertNowhere('118.27', '33.77', user.token, user.email);
});

test('what an error or its cause quotes is taken out', async () => {
  const secrets = [user.token, user.email, server.codeFor(user.email), 'K7QX2M', '57.70351'];
  const cause = Object.assign(new Error(`inner ${JSON.stringify(secrets)}`), { detail: secrets });
  const err = new Error(`outer ${secrets.join(' ')} ExponentPushToken[abc]`, { cause });
  const count = sentry.events.length;
  server.context.log.error({ err }, 'a job failed');

  const { exception, user: tagged } = await nextReport(count);
  assert.deepEqual(
    exception.values.map(({ value }) => value.split(' ')[0]),
    ['inner', 'outer'],
  );
  assert.ok(exception.values[1].stacktrace.frames.at(-1).filename.endsWith('reports.test.ts'));
  assert.equal(tagged, undefined);
  assertNowhere(...secrets, 'ExponentPushToken');
});

test('what helps to find a fault is left in', () => {
  const useful = `ENOENT: no file at main.js:1:123456 for ${user.id}`;
  assert.equal(scrub(useful), useful);
});

test('a crash is reported before the process ends', async (t) => {
  const { env, remove } = await freshStorage();
  t.after(remove);
  const fault = `process.on('SIGUSR2', () => { throw new Error('Lost at 57.' + 70351) })`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(fault)}`;
  const serve = runCommand(['serve'], { ...env, NODE_OPTIONS, SENTRY_DSN: sentry.dsn });
  await serve.ready();
  assert.equal(await serve.stop('SIGUSR2'), 1);
  assert.equal(sentry.events.at(-1).exception.values[0].value, 'Lost at [removed]');
  assert.match(serve.output(), /the server crashed/);
  assert.doesNotMatch(serve.output(), /57\.70351/);
});

test('the app is given the DSN, so one with a secret key is refused', async () => {
  assert.equal((await server.anonymous.call(getConfig)).sentry_dsn, sentry.dsn);
  assert.throws(() => readSettings({ SENTRY_DSN: 'https://key:secret@127.0.0.1/1' }), /SENTRY_DSN/);
});
