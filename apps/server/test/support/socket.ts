import assert from 'node:assert/strict';
import { after } from 'node:test';
import { LiveSocket } from '@car-meet-map/client/socket';
import { goLive, position, presenceChannel, watchBox } from '@car-meet-map/contract/presence';
import { eventually } from './expect.ts';

/** A user's socket, as the app opens it. `pins` is what their map would show, by user id. */
export async function connect(user, { compact = true } = {}) {
  const socket = new LiveSocket({ baseUrl: user.url, token: user.token, compact });
  after(() => socket.close());

  /** Returns a list that fills with the channel's events. */
  function record(channel) {
    const events = [];
    socket.on(channel, (event) => events.push(event));
    return events;
  }

  const pins = new Map();
  const errors = [];
  socket.onError((error) => errors.push(error));
  socket.on(presenceChannel, (message) => {
    if (message.event === 'UPDATE') pins.set(message.new.user_id, message.new);
    if (message.event === 'DELETE') pins.delete(message.old.user_id);
  });
  const presence = record(presenceChannel);

  socket.open();
  await eventually(() => assert.equal(socket.status, 'ready'));
  return {
    socket,
    pins,
    presence,
    errors,
    record,
    send: (kind, fields = {}) => assert.ok(socket.send(kind, fields), 'The socket is not ready.'),
    watch: (bbox) => socket.send(watchBox, { bbox }),
    moveTo: (fix) => socket.send(position, fix),
    goLiveAt(fix) {
      socket.send(goLive, {});
      socket.send(position, fix);
    },
  };
}
