import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { joinCruise, startCruise } from '@car-meet-map/contract/cruises';
import { sendFriendRequest } from '@car-meet-map/contract/friends';
import { announce } from '@car-meet-map/contract/meets';
import { sendPing } from '@car-meet-map/contract/pings';
import { createRoute } from '@car-meet-map/contract/routes';
import { about, answer, comment, hostMeet } from '../apps/server/test/support/meets.ts';
import { befriend, expect, near, test } from './support/fixtures.ts';

/** A driver with something on every screen. */
async function arrange(server, park) {
  const me = await server.signUp('me', { type: 'Euro' });
  const [friend, asker, other] = await Promise.all(
    ['friend', 'asker', 'other'].map((name) =>
      server.signUp(name, { type: 'JDM', contact_line: 'Hi' }),
    ),
  );
  await befriend(me, friend);
  await befriend(friend, other);
  await asker.call(sendFriendRequest, { body: { username: me.username } });
  park(friend, near(0.2, -0.4));

  const stops = [near(-0.7, -0.4), near(0.5, -0.6)];
  const route = await friend.call(createRoute, {
    body: { title: 'Loop', visibility: 'public', stops },
  });
  const meet = await hostMeet(server, me, {
    is_private: true,
    types: ['JDM', 'EV'],
    route_id: route.id,
  });
  const open = await hostMeet(server, friend, {
    ...near(0.6, 0.6),
    starts_at: 'now',
    types: ['Bike', 'Truck', 'Muscle', 'Euro'],
  });
  await answer(me, open);
  await comment(me, meet);
  await me.call(announce, about(meet, { body: 'North gate' }));
  await me.call(sendPing, { body: {} });
  const cruise = await me.call(startCruise, { body: { route_id: route.id } });
  await friend.call(joinCruise, { body: { code: cruise.join_code } });
  return { me, friend, meet, route, cruise };
}

/** By router file: its address, and words that show it has loaded. */
const screensFor = ({ friend, meet, route, cruise }) => ({
  '(tabs)/index': ['', 'Go live'],
  '(tabs)/meets': ['meets', 'Happening now'],
  '(tabs)/routes': ['routes', 'Loop'],
  '(tabs)/friends': ['friends', 'Suggested'],
  '(tabs)/feed': ['feed', 'posted the route'],
  '+not-found': ['no/such/page', 'Wrong turn'],
  'c/[code]': ['c/ABCDEF', 'Join the cruise'],
  'cruise/[id]': [`cruise/${cruise.id}`, 'Wait up'],
  'guests/[id]': [`guests/${meet.id}`, 'Nobody yet'],
  'guide/meet/[id]': [`guide/meet/${meet.id}`, 'Stop guidance'],
  'guide/route/[id]': [`guide/route/${route.id}`, 'Stop guidance'],
  inbox: ['inbox', 'wants to be friends'],
  'invite/[id]': [`invite/${meet.id}`, 'Tap to choose'],
  'm/[id]': [`m/${meet.id}`, 'Hello'],
  'meet-editor/[id]': ['meet-editor/new', 'Create meet'],
  'move-meet/[id]': [`move-meet/${meet.id}`, 'Tap the new spot'],
  'my-qr': ['my-qr', 'Share my link'],
  privacy: ['privacy', 'Download my data'],
  profile: ['profile', 'Primary'],
  'r/[id]': [`r/${route.id}`, 'Your rating'],
  report: [`report?kind=route&id=${route.id}`, 'Send report'],
  'route-builder/[id]': [`route-builder/${route.id}`, 'Climb'],
  'u/[id]': [`u/${friend.id}`, 'Garage'],
  'vehicle/[id]': ['vehicle/new', 'Save vehicle'],
  'zone/[id]': ['zone/new', 'Hide this area'],
});

async function check({ page, text }, words) {
  await expect(text(words).first()).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
    );
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe : axe.withRules('color-contrast')
    ).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 150)}`,
        ),
      );
    expect.soft(serious, `${page.url()} with "${words}", ${colorScheme}`).toEqual([]);
  }
}

test('axe finds nothing serious on any screen, in either theme', async ({ server, open, park }) => {
  test.slow();
  const scene = await arrange(server, park);
  const screens = screensFor(scene);
  const files = readdirSync(new URL('../apps/mobile/src/app', import.meta.url), {
    recursive: true,
  });
  const routes = files.flatMap((file) => /^(?!.*_layout)(.*)\.tsx$/.exec(file)?.[1] ?? []);
  expect(Object.keys(screens).sort()).toEqual(routes.sort());

  const phone = await open(scene.me, { at: near(0, 0), reducedMotion: 'reduce' });
  await phone.button(/in view/).click();
  await check(phone, 'In view');
  await phone.button(new RegExp(`^${scene.friend.username}`)).click();
  await check(phone, 'Navigate');
  for (const [path, words] of Object.values(screens)) {
    await phone.page.goto(`/app/${path}`);
    await check(phone, words);
  }
});

test('nor on the way in, in a dialog, or on a share page', async ({ server, open }) => {
  const meet = await hostMeet(server, await server.signUp(), { description: 'All welcome' });
  const phone = await open(undefined, { path: `/m/${meet.id}` });
  await check(phone, 'All welcome');
  await phone.page.getByRole('link', { name: 'Open in Car Meet Map' }).click();
  await check(phone, 'Email me a code');
  await phone.field('Email').fill('axe@example.com');
  await phone.button('Email me a code').click();
  await check(phone, 'Check your email');
  await phone.field('Code').fill(server.codeFor('axe@example.com'));
  await phone.button('Sign in').click();
  await phone.field('Username').fill('axe');
  for (const step of ['Continue', 'Skip for now', 'Not now']) {
    await check(phone, step);
    await phone.button(step).click();
  }
  await phone.field('Add a comment').fill('Unsent');
  await phone.button('Back').click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await check(phone, 'Discard your changes?');
});

test('a keyboard alone finds a meet on the map, answers it and comments', async ({
  server,
  open,
}) => {
  await hostMeet(server, await server.signUp(), {
    ...near(-0.2, -1.5),
    title: 'Keys only',
    starts_at: 'now',
  });
  const { page, button, field, text } = await open(await server.signUp());
  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      await page.keyboard.press('Tab');
      if (await control.evaluate((element) => element === document.activeElement)) return;
    }
    throw new Error(`Tab never reaches ${control}.`);
  }

  await tabTo(button(/in view/));
  await page.keyboard.press('Enter');
  await tabTo(button(/^Keys only/));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: /^Going/ }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: 'Going · 1' })).toBeChecked();
  await tabTo(field('Add a comment'));
  await page.keyboard.type('On my way\n');
  await expect(page.getByTestId('comment')).toContainText('On my way');
  await expect(text('Directions')).toBeVisible();
});

test("large text does not push the live bar over the map's credit", async ({ server, open }) => {
  const { page, button, text } = await open(await server.signUp());
  const credit = page.locator('.maplibregl-ctrl-attrib');
  await expect(credit).toContainText('OpenStreetMap');
  await text("You're offline").evaluate(({ style }) => {
    Object.assign(style, { fontSize: '32px', lineHeight: '40px' });
  });
  await expect(async () => {
    const [above, bar] = [await credit.boundingBox(), await button(/who can see me/).boundingBox()];
    expect(bar.height).toBeGreaterThan(56);
    expect(above.y + above.height).toBeLessThanOrEqual(bar.y);
  }).toPass({ timeout: 10_000 });
});
