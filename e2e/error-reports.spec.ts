import { launchServer } from '../apps/server/test/support/launch.ts';
import { startSentryMock } from '../apps/server/test/support/sentry.ts';
import { expect, near, test } from './support/fixtures.ts';
import { openPhone } from './support/phone.ts';

test("a crash is reported with the driver's id and nothing private", async ({ browser }) => {
  await using cleanUp = new AsyncDisposableStack();
  const sentry = cleanUp.adopt(await startSentryMock(), (mock) => mock.stop());
  const server = cleanUp.adopt(await launchServer({ SENTRY_DSN: sentry.dsn }), (it) => it.stop());
  const { id, token, email } = await server.signUp();
  const options = { token, path: '/app/routes?code=K7QX2M' };
  const { page, context, button } = await openPhone(browser, server.url, options);
  cleanUp.defer(() => context.close());
  await expect(button('Build a route')).toBeVisible();
  await page.waitForFunction(() => globalThis.__SENTRY__);

  await page.evaluate(
    async ([token, email]) => {
      const headers = { authorization: `Bearer ${token}` };
      const reply = await fetch('/geo/reverse?lng=-118.27&lat=33.77', { headers });
      console.error(reply.url, email);
      setTimeout(() => {
        throw new Error(`Lost ${email} with ${token} and 481516 at 33.77 after ${reply.url}`);
      });
    },
    [token, email],
  );

  await expect.poll(() => sentry.events).toHaveLength(1);
  expect(sentry.events[0].user).toEqual({ id });
  expect(sentry.events[0].exception.values[0].value).toMatch(/^Lost \[removed\] with/);
  for (const secret of [/-118\.27/, /\b33\.77\b/, /\b481516\b/, token, email, 'K7QX2M']) {
    expect(sentry.received()).not.toMatch(secret);
  }
});

test('a crash takes the pin down, says so, and restarts', async ({ server, open }) => {
  const user = await server.signUp('crasher', { visibility: 'everyone' });
  const [phone, other] = [await open(user, { at: near(1, 1) }), await open(await server.signUp())];
  await phone.button('Go live').click();
  await expect.poll(other.pinIds).toContain(user.id);

  await phone.page.route('**/me/vehicles*', (route) => route.fulfill({ json: {} }), { times: 1 });
  await phone.button('Profile and garage').click();
  await expect(phone.text('The app broke down')).toBeVisible();
  await expect.poll(other.pinIds).not.toContain(user.id);
  await phone.button('Restart').click();
  await expect(phone.button('Go live')).toBeVisible();
});

test('without a DSN, none of Sentry is loaded', async ({ server, open }) => {
  const { page, button } = await open(await server.signUp(), { path: '/app/routes' });
  await expect(button('Build a route')).toBeVisible();
  const scripts = await page.evaluate(() =>
    Promise.all([...document.scripts].map(async ({ src }) => (await fetch(src)).text())),
  );
  expect(scripts.join().length).toBeGreaterThan(100_000);
  expect(scripts.some((code) => code.includes('__SENTRY__'))).toBe(false);
});
