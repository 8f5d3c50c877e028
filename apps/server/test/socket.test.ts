/** The JSON protocol, as a client with nothing but a WebSocket speaks it. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { eventually } from './support/expect.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();

async function open(token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  after(() => socket.close());
  const messages = [];
  socket.onmessage = ({ data }) => messages.push(...[JSON.parse(data)].flat());
  const closed = new Promise((resolve) => (socket.onclose = ({ code }) => resolve(code)));
  await once(socket, 'open');
  const send = (message) =>
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  if (token) send({ type: 'auth', token });
  return { send, messages, closed };
}

test('messages sent straight after auth are handled in order', async () => {
  const driver = await server.signUp('driver', { visibility: 'everyone' });
  const [phone, map] = [await open(driver.token), await open((await server.signUp()).token)];
  phone.send({ type: 'live' });
  phone.send({ type: 'position', lat: 57.708912, lng: 11.974611, heading: 90, accuracy: 8 });
  map.send({ type: 'subscribe', channel: 'presence', bbox: [11, 57, 12, 58] });
  await eventually(() => {
    assert.partialDeepStrictEqual(map.messages, [
      { type: 'ready' },
      {
        channel: 'presence',
        event: 'UPDATE',
        new: { user_id: driver.id, lat: 57.708912, lng: 11.974611, online: true },
      },
    ]);
  });
});

test('a wrong token, or none, closes the socket', async () => {
  assert.equal(await (await open('wrong')).closed, 4401);
  const stranger = await open();
  stranger.send({ type: 'subscribe', channel: 'presence', bbox: [11, 57, 12, 58] });
  assert.equal(await stranger.closed, 1008);
});

test('a bad message gets an error that names the cause, and the socket stays open', async () => {
  const { send, messages } = await open((await server.signUp()).token);
  const cases = [
    ['{', /not valid JSON/],
    ['null', /object with a "type"/],
    [{ type: 'dance' }, /not known/],
    [{ type: 'position', lat: 91, lng: 0 }, /Latitude/],
    [{ type: 'position', lat: 'x', lng: 0, constructor: 1 }, /constructor/],
    [{ type: 'subscribe', channel: 'presence', bbox: [1, 2] }, /four numbers/],
    [{ type: 'subscribe', channel: 'presence', bbox: [0, 5, 1, 4] }, /South/],
  ];
  for (const [message] of cases) send(message);
  send({ type: 'ping' });
  await eventually(() => assert.deepEqual(messages.at(-1), { type: 'pong' }));
  cases.forEach(([, cause], index) => assert.match(messages[index + 1].message, cause));
});

test('an oversized frame or a flood closes the socket', async () => {
  const { token } = await server.signUp();
  const [large, eager] = [await open(token), await open(token)];
  large.send('x'.repeat(5000));
  for (let n = 0; n < 1100; n++) eager.send({ type: 'heartbeat' });
  assert.deepEqual([await large.closed, await eager.closed], [1009, 1008]);
});
