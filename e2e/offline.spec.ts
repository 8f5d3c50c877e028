import { LiveSocket } from '@car-meet-map/client/socket';
import { getCruiseDrive, startCruise } from '@car-meet-map/contract/cruises';
import { listComments } from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { presenceChannel, watchBox } from '@car-meet-map/contract/presence';
import { createRoute, deleteRoute } from '@car-meet-map/contract/routes';
import sharp from 'sharp';
import { about, comment, hostMeet } from '../apps/server/test/support/meets.ts';
import { befriend, expect, near, test as base } from './support/fixtures.ts';
import { openPhone } from './support/phone.ts';
import { startRelay } from './support/signal.ts';

const test = base.extend({
  /** Like `open`, for a phone that can lose its signal. */
  async openRoaming({ browser, server }, provide) {
    const relay = await startRelay(server.url);
    let phone;
    await provide(async ({ token }, options) => {
      phone = await openPhone(browser, relay.url, { token, ...options });
      return {
        ...phone,
        loseSignal: () => (relay.cut(), phone.context.setOffline(true)),
        regainSignal: () => (relay.mend(), phone.context.setOffline(false)),
      };
    });
    await phone.context.close();
    relay.stop();
    expect(phone.errors).toEqual([]);
  },
});

const STOPS = [
  { lat: 57.6995, lng: 11.945, label: 'First' },
  { lat: 57.689, lng: 11.908, label: 'Second' },
];
const buildRoute = (user) =>
  user.call(createRoute, { body: { title: 'Two Shores', visibility: 'friends', stops: STOPS } });

const installed = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Everything in IndexedDB and local storage, and the address of everything in the caches. */
const onDisk = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const found = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        found.push(await result(db.transaction(store).objectStore(store).getAll()));
      }
      db.close();
    }
    for (const name of await caches.keys()) {
      found.push((await (await caches.open(name)).keys()).map(({ url }) => url));
    }
    return JSON.stringify(found);
  });

/** How many streets the map draws around a place, from close up. */
const streetsAt = ({ page }, { lat, lng }) =>
  page
    .getByTestId('map')
    .filter({ visible: true })
    .last()
    .evaluate(
      ({ map }, center) => {
        if (!map) return 0;
        if (map.getZoom() !== 15) map.jumpTo({ center, zoom: 15 });
        const drawn = map.areTilesLoaded() ? map.queryRenderedFeatures() : [];
        return drawn.filter(({ source, properties }) => source === 'streets' && properties.name)
          .length;
      },
      [lng, lat],
    );

async function forgetBrowserCache({ context, page }) {
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
}

const commentsOn = ({ page }) => page.getByTestId('comment');

test('acceptance check 12: offline comment', async ({ server, openRoaming }) => {
  const [host, guest] = [await server.signUp('host'), await server.signUp('guest')];
  const meet = await hostMeet(server, host);
  const stored = async () =>
    (await host.call(listComments, about(meet))).items.map(({ body }) => body);
  const phone = await openRoaming(guest, { path: `/app/m/${meet.id}` });
  const { page, button, field, text } = phone;
  await expect(text('None yet')).toBeVisible();

  await phone.loseSignal();
  await expect(text(/^Offline$/)).toBeVisible();
  await field('Add a comment').fill('Room for a trailer?');
  await button('Post').click();
  await expect(text("You're offline.")).toBeVisible();
  await expect(button('Retry')).toBeVisible();
  await expect(field('Add a comment')).toHaveValue('Room for a trailer?');

  // What was posted meanwhile arrives once, and nothing of ours was queued.
  for (const body of ['Gate is open', 'Park by the wall']) await comment(host, meet, body);
  await phone.regainSignal();
  await expect(commentsOn(phone)).toHaveText([/Gate is open/, /Park by the wall/]);
  await expect(text(/^(Offline|Reconnecting)$/)).toBeHidden();
  expect(await stored()).toHaveLength(2);

  // The comment is stored, but its reply is lost, and so is the next one.
  let lost = 0;
  await page.route('**/comments', async (route) => {
    if (lost === 2) return route.continue();
    await route.fetch();
    await route.abort();
    lost++;
  });
  for (const count of [1, 2]) {
    await button('Retry').click();
    await expect.poll(() => lost).toBe(count);
    await expect(text("Can't reach the server.")).toBeVisible();
  }
  await button('Retry').click();
  await expect(field('Add a comment')).toHaveValue('');
  await expect(commentsOn(phone)).toHaveText([/Gate is open/, /Park by/, /Room for a trailer/]);
  expect(await stored()).toEqual(['Gate is open', 'Park by the wall', 'Room for a trailer?']);
  expect((await host.call(listNotices)).items).toHaveLength(1);
});

test('a comment that is reworded after a lost reply is not posted twice', async ({
  server,
  open,
}) => {
  const host = await server.signUp();
  const meet = await hostMeet(server, host);
  const phone = await open(host, { path: `/app/m/${meet.id}` });
  const box = phone.field('Add a comment');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await expect(phone.text('None yet')).toBeVisible();

  await phone.page.route('**/comments', loseReply, { times: 1 });
  await box.fill('See you at 8');
  await phone.button('Post').click();
  await expect(phone.button('Retry')).toBeVisible();
  await box.fill('See you at eight');
  await phone.button('Retry').click();
  await expect(phone.text('Your first try went through')).toBeVisible();
  await expect(box).toHaveValue('See you at eight');
  await expect(commentsOn(phone)).toHaveText([/See you at 8/]);
});

test('the web app has what a browser needs to install it', async ({ open }) => {
  const { context, page } = await open();
  const browser = await context.newCDPSession(page);
  const { errors, data, url } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, display } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const picture = await (await page.request.get(new URL(src, url).href)).body();
    const { width, height } = await sharp(picture).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('sharing pauses without signal, and goes on from where the driver is by then', async ({
  server,
  openRoaming,
}) => {
  const [me, friend] = [await server.signUp('me'), await server.signUp('friend')];
  await befriend(me, friend);
  const socket = new LiveSocket({ baseUrl: server.url, token: friend.token });
  const seen = [];
  socket.on(presenceChannel, (event) => seen.push(event));
  socket.whenReady(() => socket.send(watchBox, { bbox: [11.9, 57.68, 12, 57.73] }));
  socket.open();
  const [start, tunnel, end] = [near(0, 0), near(0.2, 0), near(0.4, 0)];
  const phone = await openRoaming(me, { at: start });
  await phone.button('Go live').click();
  await expect.poll(() => seen.at(-1)?.event).toBe('UPDATE');

  await phone.loseSignal();
  await expect(phone.text('Sharing paused')).toBeVisible();
  await expect.poll(() => seen.at(-1)?.event).toBe('DELETE');
  for (const place of [tunnel, end]) {
    await phone.driveTo(place);
    await expect
      .poll(async () => (await phone.markers()).find(({ id }) => id === 'me')?.lng)
      .toBeCloseTo(place.lng, 4);
  }
  seen.length = 0;
  await phone.regainSignal();
  await expect.poll(() => seen.length).toBeGreaterThan(0);
  for (const event of seen) expect(event.new.lng).toBeCloseTo(end.lng, 4);
  socket.close();
});

test('the app opens offline with my meets, routes and maps, and signing out empties it', async ({
  server,
  openRoaming,
  park,
}) => {
  const [me, friend] = [await server.signUp('me'), await server.signUp('friend')];
  await befriend(me, friend);
  park(friend, { lat: 57.70123, lng: 11.95432 });
  const [route, meet] = [await buildRoute(me), await hostMeet(server, me)];
  const phone = await openRoaming(me, { serviceWorkers: 'allow' });
  const { page, text, button } = phone;
  await installed(phone);
  await expect.poll(phone.pinIds).toContain(friend.id);
  const viewed = near(2, 1);
  await expect.poll(() => streetsAt(phone, viewed)).toBeGreaterThan(5);
  await phone.tab('Friends');
  await expect(text(friend.username).first()).toBeVisible();

  // Neither has been opened.
  await expect.poll(() => onDisk(phone)).toMatch(/turns[^]*has_route|has_route[^]*turns/);
  expect(await onDisk(phone)).not.toMatch(/57\.7012|11\.9543|last_seen/);

  await phone.loseSignal();
  await forgetBrowserCache(phone);
  await page.goto('/app/');
  await expect(text(/^Offline$/)).toBeVisible();
  await expect.poll(() => streetsAt(phone, viewed)).toBeGreaterThan(5);
  expect(await phone.pinIds()).not.toContain(friend.id);
  await phone.tab('Meets');
  await button(/^Friday Night/).click();
  await expect(page.getByRole('heading', { name: 'Friday Night' })).toBeVisible();
  await button('Back').click();
  await phone.tab('Routes');
  await page.getByRole('radio', { name: 'My routes' }).click();
  await button(/^Two Shores/).click();
  await expect(text('2.  Second')).toBeVisible();

  await button('Save map for this route').click();
  await expect(button('Retry')).toBeVisible();
  await phone.regainSignal();
  await button('Retry').click();
  await expect(text('Map saved')).toBeVisible({ timeout: 60_000 });
  await phone.loseSignal();
  await forgetBrowserCache(phone);
  await page.reload();
  await expect(text('Map saved')).toBeVisible();
  await expect.poll(() => streetsAt(phone, STOPS[1])).toBeGreaterThan(5);

  await page.goto('/app/profile');
  await button('Sign out').click();
  await button('Sign out of this device').click();
  await button('Just forget my account on this device').click();
  await expect(phone.field('Email')).toBeVisible();
  const personal = [me.id, me.token, route.id, meet.id, '/map/tiles'].join('|');
  await expect.poll(() => onDisk(phone)).not.toMatch(new RegExp(personal));
});

test('a copy is dropped once the server says that it is gone', async ({ server, open }) => {
  const user = await server.signUp();
  const { id } = await buildRoute(user);
  const phone = await open(user, { path: `/app/r/${id}` });
  await expect.poll(() => onDisk(phone)).toContain('Second');
  await user.call(deleteRoute, { params: { routeId: id } });
  await phone.page.reload();
  await expect(phone.text('Not here')).toBeVisible();
  await expect.poll(() => onDisk(phone)).not.toContain(id);
});

test('after a cold start with no signal, a cruise still guides', async ({
  server,
  openRoaming,
}) => {
  const leader = await server.signUp('leader');
  const route = await leader.call(createRoute, {
    body: { title: 'Run', visibility: 'public', stops: STOPS },
  });
  const { id } = await leader.call(startCruise, { body: { route_id: route.id } });
  const [lng, lat] = route.path.coordinates[0];
  const phone = await openRoaming(leader, {
    serviceWorkers: 'allow',
    at: { lat, lng },
    path: `/app/cruise/${id}`,
  });
  await installed(phone);
  for (const saved of [getCruiseDrive.path, 'join_code']) {
    await expect.poll(() => onDisk(phone)).toContain(saved);
  }

  await phone.loseSignal();
  await phone.page.reload();
  await expect(phone.text('You have no signal. Guidance continues.')).toBeVisible();
  await expect(phone.page.getByTestId('turn')).toContainText(
    route.turns[1].instruction.slice(0, -1),
  );
});
