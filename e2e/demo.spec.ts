import { join } from 'node:path';
import { startDemo } from '../apps/server/src/demo/demo.ts';
import { SimulatedMailbox } from '../apps/server/src/demo/mailbox.ts';
import { folderStore } from '../apps/server/src/services/files.ts';
import { launchServer } from '../apps/server/test/support/launch.ts';
import { expect, test as base } from './support/fixtures.ts';

const test = base.extend({
  server: [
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
