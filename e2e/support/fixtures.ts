import { LiveSocket } from '@car-meet-map/client/socket';
import { goLive, position } from '@car-meet-map/contract/presence';
import { test as base, expect } from '@playwright/test';
import { launchServer } from '../../apps/server/test/support/launch.ts';
import { openPhone } from './phone.ts';

export { expect };
export { befriend } from '../../apps/server/test/support/launch.ts';

export const test = base.extend({
  running: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const running = {};
      await provide(running);
      await running.server?.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** One for each file, so that what a test finds there does not depend on which files ran first. */
  async server({ running }, provide, { file }) {
    if (running.file !== file) {
      await running.server?.stop();
      running.file = file;
      running.server = await launchServer({
        TERMS_URL: 'http://127.0.0.1/terms',
        PRIVACY_URL: 'http://127.0.0.1/privacy',
      });
    }
    await provide(running.server);
  },

  /** Opens the app as a user, or signed out. Any uncaught error in it fails the test. */
  async open({ browser, server }, provide) {
    const phones = [];
    await provide(async (user, options = {}) => {
      phones.push(await openPhone(browser, server.url, { token: user?.token, ...options }));
      return phones.at(-1);
    });
    for (const { context } of phones) await context.close();
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  /** Puts a user on the map without a browser of their own. */
  async park({ server }, provide) {
    const sockets = [];
    await provide(({ token }, place) => {
      const socket = new LiveSocket({ baseUrl: server.url, token });
      socket.whenReady(() => socket.send(goLive, {}) && socket.send(position, place));
      socket.open();
      sockets.push(socket);
      return socket;
    });
    for (const socket of sockets) socket.close();
  },
});

/** A place within sight of the map's opening view, by kilometres east and north of its centre. */
export function near(east, north) {
  return { lat: 57.7035 + north / 111.2, lng: 11.957 + east / 59.4 };
}
