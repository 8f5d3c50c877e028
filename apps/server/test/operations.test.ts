import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { createConnection } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { importGpx, MAX_GPX_BYTES } from '@car-meet-map/contract/routes';
import { HOUR } from '@car-meet-map/contract/time';
import { getProfile } from '@car-meet-map/contract/users';
import { eventually } from './support/expect.ts';
import { freePort } from '../../../scripts/setup/free-port.js';
import { startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';

const METRICS_PORT = String(await freePort());
const plain = await startTestServer();
const deployed = await startTestServer({
  METRICS_PORT,
  PUBLIC_URL: 'https://club.invalid',
  TRUSTED_PROXIES: '127.0.0.1',
  MAP_STYLE_URL: 'https://maps.invalid/dark.json?key=secret',
});

test('metrics are on their own port, and name routes but no driver', async () => {
  const driver = await deployed.signUp();
  await driver.call(getProfile, { params: { userId: driver.id } });
  (await connect(driver)).goLiveAt({ lat: 57.7, lng: 11.95 });
  await eventually(async () => {
    const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    assert.match(text, /_seconds_count\{method="GET",route="\/users\/:userId",status="200"\} 1/);
    assert.match(text, /^carmeet_sockets_open 1$/m);
    assert.match(text, /^carmeet_drivers_online 1$/m);
    assert.match(text, /^carmeet_jobs_failed 0$/m);
    assert.ok(!text.includes(driver.id));
  });
  assert.equal((await fetch(`${deployed.url}/metrics`)).status, 404);
});

test('replies carry security headers, which open only to the hosts that settings name', async () => {
  for (const path of ['/app/', '/healthz', '/nowhere']) {
    const { headers } = await fetch(plain.url + path);
    assert.match(headers.get('content-security-policy'), /script-src 'self';.*ancestors 'none'/);
    assert.doesNotMatch(headers.get('content-security-policy'), /https:/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('strict-transport-security'), null);
  }
  const { headers } = await fetch(`${deployed.url}/app/`);
  const policy = headers.get('content-security-policy');
  assert.match(policy, /connect-src [^;]*wss:\/\/club.invalid https:\/\/maps.invalid /);
  assert.doesNotMatch(policy, /secret/);
  assert.match(headers.get('strict-transport-security'), /^max-age=\d+$/);
});

test('X-Forwarded-For separates limits only when it comes from a trusted proxy', async () => {
  async function countersAdded({ url, db }) {
    const counters = () => db.selectFrom('limit_uses').select('key').distinct().execute();
    const ask = (address) =>
      fetch(`${url}/auth/otp`, {
        method: 'POST',
        headers: { 'x-forwarded-for': address },
        body: JSON.stringify({ email: 'proxied@example.com' }),
      });
    assert.equal((await ask('192.0.2.1')).status, 204);
    const before = await counters();
    await ask('192.0.2.2');
    return (await counters()).length - before.length;
  }
  assert.deepEqual([await countersAdded(plain), await countersAdded(deployed)], [0, 1]);
});

test('the local inbox keeps mail for an hour', async () => {
  const inbox = join(plain.settings.DATA_DIR, 'inbox');
  const [old, recent] = [2 * HOUR, HOUR / 2].map((age) => `${Date.now() - age}-mail.eml`);
  await mkdir(inbox);
  for (const name of [old, recent]) await writeFile(join(inbox, name), '');
  await plain.sweep();
  assert.deepEqual(await readdir(inbox), [recent]);
});

test('a proxy that sends a whole oversized body before it reads still gets the 413', async () => {
  const { token } = await plain.signUp();
  const body = Buffer.alloc(3 * MAX_GPX_BYTES);
  await using socket = createConnection(Number(new URL(plain.url).port), '127.0.0.1').pause();
  socket.write(
    `POST ${importGpx.path} HTTP/1.1\r\nhost: club\r\nauthorization: Bearer ${token}\r\n` +
      `content-length: ${body.length}\r\n\r\n`,
  );
  await promisify(socket.write).call(socket, body);
  const [reply] = await once(socket.resume(), 'data');
  assert.match(String(reply), /^HTTP\/1.1 413 /);
});
