import { join } from 'node:path';
import { listFriends } from '@car-meet-map/contract/friends';
import { startDemo } from '../apps/server/src/demo/demo.ts';
import { SimulatedMailbox } from '../apps/server/src/demo/mailbox.ts';
import { folderStore } from '../apps/server/src/services/files.ts';
import { launchServer } from '../apps/server/test/support/launch.ts';
import { befriend, expect, test as base } from './support/fixtures.ts';

const test = base.extend({
  server: ({ demoServer }, provide) => provide(demoServer),
  demoServer: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const mailbox = new SimulatedMailbox({ send: async (mail) => server.mails.push(mail) });
      const server = await launchServer({}, { demo: true, mailer: mailbox });
      const tokens = folderStore(join(server.settings.DATA_DIR, 'simulated-phones'));
      const demo = await startDemo({ baseUrl: server.url, mailbox, tokens }, server.context.log);
      await provide(server);
      demo.stop();
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test("a newcomer with no GPS joins the demo's cruise and rides along", async ({ server, open }) => {
  test.slow();
  const phone = await open(undefined);
  await phone.signUp(server, 'newcomer');
  await phone.tab('Meets');
  await phone.text('Harbour Lights').first().click({ timeout: 60_000 });
  await phone.button('Join the cruise').click({ timeout: 90_000 });

  await phone.button('Ride along').click();
  await expect(phone.text(/^[2-6].. of 7$/)).toBeVisible();
  await expect(phone.page.getByTestId('turn')).toContainText(/\d m|km|Now/);
  const toNextStop = () => phone.text(/^Next stop in/).innerText();
  const atFirst = await toNextStop();
  await expect.poll(toNextStop, { timeout: 60_000 }).not.toBe(atFirst);
  expect((await phone.pinIds()).filter((id) => !id.startsWith('stop'))).not.toEqual([]);

  await phone.button('Go live').click();
  await expect(phone.text("You're live")).toBeVisible();

  await phone.button('Roll call').click();
  await expect(phone.page.getByTestId('roll')).toContainText(/Simulated.*Lead.*You.*Sweep/);
});

test('a visitor from far away drops a pin in the demo, and picking it up ends sharing', async ({
  server,
  open,
}) => {
  const [visitor, friend] = [await server.signUp('visitor'), await server.signUp('friend')];
  await befriend(visitor, friend);
  const seenByFriend = async () => (await friend.call(listFriends)).items[0];
  const phone = await open(visitor, { at: { lat: -33.87, lng: 151.21 } });
  for (const step of ['Drop my pin', 'Go live']) await phone.button(step).click();
  const inGothenburg = { lat: expect.closeTo(57.7, 1) };
  await expect.poll(seenByFriend).toMatchObject({ online: true, last_seen: inGothenburg });

  await phone.button('Pick it up').click();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect.poll(seenByFriend).toMatchObject({ online: false, last_seen: inGothenburg });
});
