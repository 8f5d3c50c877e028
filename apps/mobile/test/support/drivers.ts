import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Api } from '@car-meet-map/client/api';
import { LiveSocket } from '@car-meet-map/client/socket';
import { requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { goLive, position, presenceChannel, watchBox } from '@car-meet-map/contract/presence';
import { updateMe } from '@car-meet-map/contract/users';
import { addVehicle } from '@car-meet-map/contract/vehicles';

const baseUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const sockets = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

export const uniqueName = () => `d_${randomUUID().slice(0, 8)}`;

export function codeFor(email) {
  const inbox = process.env.TEST_INBOX;
  const names = readdirSync(inbox).filter((name) => name.endsWith('.eml'));
  const mails = names.sort().map((name) => readFileSync(join(inbox, name), 'utf8'));
  return /code is (\d{6})/.exec(mails.findLast((mail) => mail.includes(email)))[1];
}

/** Another driver, on the real server but without the app. */
export async function signUp(profile = {}, type = undefined) {
  const username = uniqueName();
  const email = `${username}@example.com`;
  await new Api({ baseUrl }).call(requestCode, { body: { email } });
  const body = { email, code: codeFor(email) };
  const { token, user } = await new Api({ baseUrl }).call(verifyCode, { body });
  const api = new Api({ baseUrl, token });
  await api.call(updateMe, { body: { username, ...profile } });
  if (type)
    await api.call(addVehicle, { body: { year: 1999, make: 'Nissan', model: 'R34', type } });

  function connect(whenReady) {
    const socket = new LiveSocket({ baseUrl, token });
    socket.whenReady(() => whenReady(socket));
    socket.open();
    sockets.push(socket);
    return socket;
  }

  return {
    id: user.id,
    username,
    token,
    api,
    parkAt: (place) => connect((socket) => socket.send(goLive, {}) && socket.send(position, place)),
    /** Returns the pins that this driver's map would show, by user id. */
    watch(bbox) {
      const pins = new Map();
      connect((socket) => socket.send(watchBox, { bbox })).on(presenceChannel, (message) => {
        if (message.event === 'UPDATE') pins.set(message.new.user_id, message.new);
        if (message.event === 'DELETE') pins.delete(message.old.user_id);
      });
      return pins;
    },
  };
}
