import assert from 'node:assert/strict';
import { test } from 'node:test';
import { position, presenceChannel } from '@car-meet-map/contract/presence';
import { reconnectDelay } from '../src/backoff.ts';
import { LiveSocket } from '../src/socket.ts';

/** A socket whose links the test plays the server's end of. */
function openSocket(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const links = [];
  t.mock.property(globalThis, 'WebSocket', function Link() {
    const link = {
      sent: [],
      send: (text) => link.sent.push(JSON.parse(text).type),
      close() {},
      say: (message) => link.onmessage({ data: JSON.stringify(message) }),
      accept: () => (link.onopen(), link.say({ type: 'ready' })),
    };
    links.push(link);
    return link;
  });
  const socket = new LiveSocket({ baseUrl: 'http://127.0.0.1', token: 'token' });
  socket.open();
  links[0].accept();
  return { socket, links };
}

test('waits are jittered, grow, and never pass four seconds', () => {
  assert.deepEqual(
    [0, 1, 2, 3, 2000].map((n) => reconnectDelay(n, () => 1)),
    [500, 1000, 2000, 4000, 4000],
  );
  assert.equal(
    reconnectDelay(3, () => 0),
    1000,
  );
});

test('after 45 minutes without signal it is back in five seconds, replaying nothing', (t) => {
  const { socket, links } = openSocket(t);
  for (let second = 0; second < 45 * 60; second++) {
    links.at(-1).onclose?.({ code: 1006 });
    assert.equal(socket.send(position, { lat: 1, lng: 2 }), false);
    t.mock.timers.tick(1000);
  }
  assert.equal(socket.status, 'reconnecting');
  t.mock.timers.tick(4000);
  links.at(-1).accept();
  assert.equal(socket.status, 'ready');
  assert.deepEqual(links.at(-1).sent, ['auth']);
});

test('a link that goes silent is pinged, then replaced', (t) => {
  const { socket, links } = openSocket(t);
  t.mock.timers.tick(20_000);
  assert.deepEqual([socket.status, links[0].sent], ['ready', ['auth', 'ping']]);
  t.mock.timers.tick(10_000);
  assert.equal(socket.status, 'reconnecting');
});

test('a revoked token is not tried again', (t) => {
  const { socket, links } = openSocket(t);
  links[0].onclose({ code: 4401 });
  t.mock.timers.tick(60_000);
  assert.deepEqual([socket.status, links.length], ['signed_out', 1]);
});

test('a bare update counts as presence', (t) => {
  const { socket, links } = openSocket(t);
  const heard = [];
  socket.on(presenceChannel, (event) => heard.push(event));
  const bare = { event: 'UPDATE', new: { user_id: 'a', lat: 1, lng: 2, online: true } };
  links[0].say(bare);
  assert.deepEqual(heard, [bare]);
});
