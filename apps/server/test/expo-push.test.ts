/** Expo's own SDK against a stand-in for its service, built from the SDK's types. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createGunzip } from 'node:zlib';
import { listNotices } from '@car-meet-map/contract/notices';
import { sendPing } from '@car-meet-map/contract/pings';
import { updateMe } from '@car-meet-map/contract/users';
import { eventually } from './support/expect.ts';

const DEAD = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };
const requests = [];
const expo = createServer(async (request, response) => {
  const body = await json(
    request.headers['content-encoding'] ? request.pipe(createGunzip()) : request,
  );
  const reply = (data) => response.end(JSON.stringify({ data }));
  if (request.url.endsWith('/getReceipts')) {
    return reply(
      Object.fromEntries(body.ids.map((id) => [id, id.includes('late') ? DEAD : { status: 'ok' }])),
    );
  }
  requests.push({ body, authorization: request.headers.authorization });
  if (body[0].to.includes('outage'))
    return response.writeHead(503).end(`Cannot reach ${body[0].to}`);
  return reply(
    body.map(({ to }) => (to.includes('dead') ? DEAD : { status: 'ok', id: `receipt ${to}` })),
  );
});
await once(expo.listen(0, '127.0.0.1'), 'listening');
after(() => expo.close());

// The SDK reads its address as it loads.
process.env.EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;
const { befriend, startTestServer } = await import('./support/server.ts');
const { receiptsJob } = await import('../src/features/notices/delivery.ts');
const server = await startTestServer({ PUSH: 'expo', EXPO_ACCESS_TOKEN: 'secret' });

const tokenOf = (name) => `ExponentPushToken[${name}]`;
const requestsTo = (name) => requests.filter(({ body }) => body[0].to === tokenOf(name));
const sessionOf = ({ id }) =>
  server.db.selectFrom('sessions').selectAll().where('user_id', '=', id).executeTakeFirstOrThrow();

async function ping(deviceName) {
  const [sender, friend] = [await server.signUp(), await server.signUp()];
  await befriend(sender, friend);
  await friend.call(updateMe, { body: { push_token: tokenOf(deviceName) } });
  await sender.call(sendPing, { body: { message: 'Harbour?' } });
  return { sender, friend };
}

test('a push reaches Expo with the access token', async () => {
  const { sender } = await ping('fine');
  const message = { title: 'Crew ping', data: { type: 'ping', sender_id: sender.id } };
  await eventually(() =>
    assert.partialDeepStrictEqual(requestsTo('fine'), [
      { authorization: 'Bearer secret', body: [message] },
    ]),
  );
});

test('pushes are sent 100 to a request', async () => {
  const payload = { title: 'T', body: 'B', data: { type: 'ping' } };
  await Promise.all(
    Array.from({ length: 250 }, () => server.context.push.send(tokenOf('many'), payload)),
  );
  assert.deepEqual(
    requestsTo('many')
      .map(({ body }) => body.length)
      .sort(),
    [100, 100, 50],
  );
});

test('a dead token is forgotten, whether its ticket or its receipt says so', async () => {
  const dead = (await ping('dead')).friend;
  await eventually(async () => assert.equal((await sessionOf(dead)).push_token, null));

  const late = (await ping('late')).friend;
  const queued = server.db
    .selectFrom('pgboss.job')
    .select('data')
    .where('name', '=', 'push-receipts');
  await eventually(async () => assert.match(JSON.stringify(await queued.execute()), /late/));
  for (const { data } of await queued.execute()) await receiptsJob(server.context).run(data);
  assert.equal((await sessionOf(late)).push_token, null);
});

test('in an outage a push is retried 3 times and logged, and the inbox has it', async () => {
  const { friend } = await ping('outage');
  assert.equal((await friend.call(listNotices)).items[0].title, 'Crew ping');
  const failed = server.db.selectFrom('pgboss.job').select('id').where('state', '=', 'failed');
  await eventually(async () => assert.equal((await failed.execute()).length, 1), 60_000);
  assert.equal(requestsTo('outage').length, 4);
  assert.match(server.logs.join(), /push service failed: 503/);
  assert.doesNotMatch(server.logs.join(), /ExponentPushToken/);
});
