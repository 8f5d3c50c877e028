import { updateMe } from '@car-meet-map/contract/users';

/** A `PushSender` that keeps what it is given. `beforeSending` may wait, or throw. */
export function catchPushes() {
  const sent = [];
  const catcher = {
    beforeSending: async (_token) => {},
    async send(token, payload) {
      await catcher.beforeSending(token);
      sent.push({ token, ...payload });
      return { outcome: 'accepted' };
    },
    findUnregistered: async () => [],
    register: (user) => user.call(updateMe, { body: { push_token: user.token } }),
    to: (user) =>
      sent.filter(({ token }) => token === user.token).map(({ token: _, ...push }) => push),
  };
  return catcher;
}
