import { readFile } from 'node:fs/promises';
import { startCruise } from '@car-meet-map/contract/cruises';
import { listFriends } from '@car-meet-map/contract/friends';
import { listMyMeets } from '@car-meet-map/contract/meets';
import { createRoute, getRoute } from '@car-meet-map/contract/routes';
import { getMe, getProfile, updateMe } from '@car-meet-map/contract/users';
import { addZone } from '@car-meet-map/contract/zones';
import { strFromU8, unzipSync } from 'fflate';
import { comment, hostMeet } from '../apps/server/test/support/meets.ts';
import { befriend, expect, near, test } from './support/fixtures.ts';

const HOME = near(0.3, 0);
const choose = (phone, name) => phone.page.getByRole('radio', { name, exact: true }).click();
const reportsBy = (server, { id }) =>
  server.db.selectFrom('reports').selectAll().where('reporter_id', '=', id).execute();

test('first going live offers a zone, which hides the pin until the driver leaves', async ({
  server,
  open,
}) => {
  const [anna, bo] = [await server.signUp('anna'), await server.signUp('bo')];
  await befriend(anna, bo);
  const [phone, map] = [await open(anna, { at: HOME }), await open(bo)];
  await phone.button('Go live').click();
  await expect.poll(map.pinIds).toEqual([anna.id]);

  await phone.button('Add a zone').click();
  await choose(phone, '200 m');
  await phone.button('Hide this area').click();
  await expect(phone.text("You're hidden in here")).toBeVisible();
  await phone.button('Done').click();
  await expect(phone.text('In a privacy zone')).toBeVisible();
  await expect(phone.text('Keep your home off the map')).toBeHidden();
  await expect.poll(map.pinIds).toEqual([]);
  expect((await bo.call(listFriends)).items).toMatchObject([{ online: true, last_seen: null }]);

  await phone.driveTo(near(-0.4, 0));
  await expect.poll(map.pinIds).toEqual([anna.id]);
  await phone.button(/Change who can see me/).click();
  await choose(phone, 'Until midnight');
  await phone.button('Done').click();
  await expect(phone.text(/Live until 0?0:00/)).toBeVisible();

  await phone.driveTo(HOME);
  await expect.poll(map.pinIds).toEqual([]);
  for (const step of [
    'Profile and garage',
    /^Privacy and safety/,
    /^Zone 1/,
    'Remove this zone',
    'Remove',
  ]) {
    await phone.button(step).click();
  }
  await expect.poll(map.pinIds).toEqual([anna.id]);
});

test("the zone's map goes to the address that was searched for, and shows the whole circle", async ({
  server,
  open,
}) => {
  const phone = await open(await server.signUp(), { path: '/app/zone/new' });
  const showsCircle = () =>
    phone.page
      .getByTestId('map')
      .last()
      .evaluate(async ({ map }) => {
        const [circle] = (await map?.getSource('route-path')?.getData())?.features ?? [];
        return circle?.geometry.coordinates.every((point) => map.getBounds().contains(point));
      });
  await phone.field('Search for an address').fill('Inlandsgatan');
  await phone
    .button(/^Inlandsgatan/)
    .first()
    .click();
  await expect.poll(showsCircle).toBe(true);
  await phone.button('Hide this area').click();
  await expect(phone.text("You're hidden in here")).toBeVisible();
  await expect.poll(showsCircle).toBe(true);
});

test('the live phone says who sees me, also when another device changed that', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const [phone, laptop] = [await open(user, { at: HOME }), await server.signIn(user.email)];
  await phone.button('Go live').click();
  await expect(phone.text('Friends only')).toBeVisible();

  const body = { title: 'Commute', visibility: 'friends', stops: [near(-2, -1), near(-1, -1)] };
  const route = await laptop.call(createRoute, { body });
  await laptop.call(startCruise, { body: { route_id: route.id, show_to_members: true } });
  await expect(phone.text('Friends and your cruise')).toBeVisible();
  await laptop.call(updateMe, { body: { visibility: 'everyone' } });
  await expect(phone.text('Everyone can see you')).toBeVisible();
  await laptop.call(addZone, { body: { ...HOME, radius_m: 200 } });
  await expect(phone.text('In a privacy zone')).toBeVisible();
});

test('a route that starts in a zone is saved only after a warning', async ({ server, open }) => {
  const user = await server.signUp();
  const body = { title: 'Commute', visibility: 'friends', stops: [HOME, near(-2, -1)] };
  const params = { routeId: (await user.call(createRoute, { body })).id };
  const visibility = async () => (await user.call(getRoute, { params })).visibility;
  await user.call(addZone, { body: { ...HOME, radius_m: 200 } });

  const phone = await open(user, { path: `/app/route-builder/${params.routeId}` });
  await choose(phone, 'Public');
  await phone.button('Save route').click();
  await expect(phone.text('This route stops in your privacy zone')).toBeVisible();
  await phone.button('Keep editing').click();
  expect(await visibility()).toBe('friends');
  await phone.button('Save route').click();
  await phone.button('Publish anyway').click();
  await expect.poll(visibility).toBe('public');
});

test('at home, neither the map nor a search tells the server the address', async ({
  server,
  open,
}) => {
  const [user, home] = [await server.signUp(), { lat: 30.123456, lng: 40.654321 }];
  const zone = await user.call(addZone, { body: { ...home, radius_m: 5000 } });
  const phone = await open(user, { at: home, path: '/app/meets' });
  const boxes = [];
  phone.page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => boxes.push(...(JSON.parse(payload).bbox ?? []))),
  );
  await phone.page.goto('/app/');
  await expect.poll(() => Math.round(boxes.at(-1))).toBe(30);
  expect(boxes.filter((edge) => !Number.isInteger(edge * 128))).toEqual([]);

  await phone.tab('Meets');
  await phone.button('Create').click();
  const searching = phone.page.waitForRequest(/geo\/search/);
  await phone.field('Search a place, or tap the map').fill('car park');
  const { searchParams } = new URL((await searching).url());
  expect(['lat', 'lng'].map((name) => Number(searchParams.get(name)).toFixed(2))).toEqual(
    [zone.lat, zone.lng].map((degrees) => degrees.toFixed(2)),
  );
});

test('a meet at home sends no position until its warning is accepted', async ({ server, open }) => {
  const [user, home] = [await server.signUp(), { lat: 30.123456, lng: 40.654321 }];
  await user.call(addZone, { body: { ...home, radius_m: 200 } });
  const phone = await open(user, { at: home, path: '/app/meets' });
  const sent = [];
  phone.page.on('request', (request) => sent.push(request.url(), request.postData()));
  await phone.button('Create').click();
  await phone.field('Title').fill('Driveway');
  await phone.button('Create meet').click();
  await expect(phone.text('This meet is in your privacy zone')).toBeVisible();
  expect(sent.join()).not.toContain('30.123');

  await phone.button('Publish anyway').click();
  await expect.poll(async () => (await user.call(listMyMeets)).items).toMatchObject([home]);
  expect(sent.join()).toContain('30.123');
});

test('a meet, a comment and a route are each reported from their screen', async ({
  server,
  open,
}) => {
  const [me, host] = [await server.signUp(), await server.signUp('host')];
  const meet = await hostMeet(server, host, { lat: 31, lng: 41 });
  const said = await comment(host, meet);
  const body = { title: 'Sprint', visibility: 'public', stops: [HOME, near(-2, -1)] };
  const route = await host.call(createRoute, { body });
  const phone = await open(me, { path: `/app/m/${meet.id}` });
  async function report(...steps) {
    for (const step of steps) await phone.button(step).click();
    await choose(phone, 'Racing or danger');
    for (const step of ['Send report', 'Done']) await phone.button(step).click();
    await expect(phone.page).not.toHaveURL(/report/);
  }
  await report('Report this meet');
  await report(`More about this comment by ${host.username}`, 'Report this comment');
  await phone.page.goto(`/app/r/${route.id}`);
  await report('More about this route', 'Report this route');
  const reported = (await reportsBy(server, me)).map(({ kind, target_id }) => [kind, target_id]);
  expect(Object.fromEntries(reported)).toEqual({
    meet: meet.id,
    comment: said.id,
    route: route.id,
  });
});

test('a driver is blocked from their pin, reported afterwards, and unblocked', async ({
  server,
  open,
  park,
}) => {
  const [me, pest] = [await server.signUp(), await server.signUp('pest')];
  await befriend(me, pest);
  park(pest, near(0.2, 0.2));
  const phone = await open(me);
  await expect.poll(phone.pinIds).toEqual([pest.id]);
  await phone.tapMarker(pest.id);
  for (const step of [`Block or report ${pest.username}`, 'Block this driver', 'Block']) {
    await phone.button(step).click();
  }
  await expect.poll(phone.pinIds).toEqual([]);
  expect((await pest.call(listFriends)).items).toEqual([]);

  await phone.button('Profile and garage').click();
  await phone.button(/^Privacy and safety/).click();
  await phone.button(`Report ${pest.username}`).click();
  await phone.field('What happened? (optional)').fill('Followed me home');
  await phone.button('Send report').click();
  await expect(phone.text('Choose a reason.')).toBeVisible();
  await choose(phone, 'Harassment or stalking');
  await phone.button('Send report').click();
  await phone.button('Done').click();
  expect(await reportsBy(server, me)).toMatchObject([
    { target_id: pest.id, reason: 'harassment', details: 'Followed me home' },
  ]);

  await phone.button(`Unblock ${pest.username}`).click();
  await phone.button('Unblock').click();
  await expect(phone.text(/^Nobody. You can block/)).toBeVisible();
});

test('the contact line is kept to friends, the data downloaded, and the account deleted', async ({
  server,
  open,
}) => {
  const me = await server.signUp('me_', { visibility: 'everyone', contact_line: 'Call 555' });
  const stranger = await server.signUp();
  const profile = () => stranger.call(getProfile, { params: { userId: me.id } });
  const phone = await open(me, { path: '/app/privacy' });
  expect((await profile()).contact_line).toBe('Call 555');
  await choose(phone, 'Friends only');
  await expect.poll(profile).toMatchObject({ contact_line: null });

  const downloading = phone.page.waitForEvent('download');
  await phone.button('Download my data').click();
  const archive = unzipSync(await readFile(await (await downloading).path()));
  expect(JSON.parse(strFromU8(archive['data.json'])).users).toMatchObject([{ email: me.email }]);

  await phone.button('Delete my account').click();
  await phone.button('Delete for good').click();
  await expect(phone.field('Email')).toBeVisible();
  await expect(me.call(getMe)).rejects.toMatchObject({ status: 401 });
});

test("onboarding states the age limit, and opens the operator's pages", async ({
  server,
  open,
}) => {
  const phone = await open(await server.signIn('adult@example.com'));
  await expect(phone.text(/you are 18 or older and accept the terms/)).toBeVisible();
  await phone.page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  for (const [name, url] of [
    ['Terms of use', server.settings.TERMS_URL],
    ['Privacy policy', server.settings.PRIVACY_URL],
  ]) {
    await phone.page.getByRole('link', { name }).click();
    expect(await phone.page.evaluate(() => window.opened)).toBe(url);
  }
});
