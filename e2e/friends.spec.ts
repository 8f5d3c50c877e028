import { listFriendRequests } from '@car-meet-map/contract/friends';
import { sql } from 'kysely';
import { hostMeet } from '../apps/server/test/support/meets.ts';
import { befriend, expect, near, test } from './support/fixtures.ts';

test('acceptance check 8: QR friend request', async ({ server, open }) => {
  const a = await server.signUp('anna', { type: 'JDM' });
  const phoneA = await open(a, { path: '/app/friends' });
  await phoneA.button('My QR').click();
  const link = await phoneA.scanQr();
  expect(link).toBe(`${server.url}/u/${a.id}`);

  const phoneB = await open(undefined, { path: link });
  await phoneB.page.getByRole('link', { name: 'Open in Car Meet Map' }).click();
  await phoneB.signUp(server, 'scanner');
  await expect(phoneB.page.getByRole('heading', { name: a.username })).toBeVisible();
  await phoneB.button('Add friend').click();
  await expect(phoneB.button('Request pending')).toBeVisible();
  expect((await a.call(listFriendRequests)).items).toMatchObject([
    { direction: 'incoming', user: { username: 'scanner' } },
  ]);
});

test('acceptance check 9: ping limit', async ({ server, open }) => {
  const [a, b] = [await server.signUp('anna'), await server.signUp('ben')];
  await befriend(a, b);
  const [phoneA, phoneB] = [
    await open(a, { path: '/app/friends' }),
    await open(b, { path: '/app/routes' }),
  ];
  await phoneA.button('Ping crew').click();
  await phoneA.field('Message (optional)').fill('Harbour in 20');
  await phoneA.button('Send ping').click();

  await expect(phoneB.page.getByRole('alert')).toContainText('Harbour in 20');
  await phoneB.button("I'm in").click();
  await expect(phoneA.text(`In: ${b.username}`)).toBeVisible();

  await phoneA.button('Ping crew').click();
  await phoneA.button('Send ping').click();
  await expect(phoneA.text(/Try again in (9|10) min/)).toBeVisible();
});

test('map search flies to a place and to a live friend, but not to a stranger', async ({
  server,
  open,
  park,
}) => {
  const [me, friend] = [await server.signUp(), await server.signUp('faraway')];
  const stranger = await server.signUp('unseen', { visibility: 'friends' });
  await befriend(me, friend);
  park(friend, { lat: 59.3, lng: 18 });
  park(stranger, near(0.2, 0.2));
  const phone = await open(me);
  async function choose(typed, name) {
    await phone.field('Drivers, meets, places').fill(typed);
    await phone.button(name).click();
  }

  await choose('unseen', new RegExp(`^${stranger.username}`));
  await expect(phone.text('Not on this map')).toBeVisible();
  await expect(phone.button('Navigate')).toBeDisabled();
  await choose('faraway', new RegExp(`^${friend.username}`));
  await expect.poll(phone.pinIds).toEqual([friend.id]);
  await choose('lindholmsallen', 'Lindholmsallén, Gothenburg');
  await expect
    .poll(async () => (await phone.markers()).find(({ id }) => id === 'found')?.lat)
    .toBeCloseTo(57.71, 1);
});

test('1,000 friends and 10,000 feed items keep few rows mounted, and news waits its turn', async ({
  server,
  open,
}) => {
  const [me, friend, suggested] = [
    await server.signUp(),
    await server.signUp('close'),
    await server.signUp('suggested'),
  ];
  await befriend(me, friend);
  await befriend(friend, suggested);
  const phone = await open(me, { path: '/app/friends' });
  await phone.button(`Add ${suggested.username}`).click();
  await expect(phone.text('Sent · 1')).toBeVisible();

  await sql`
    with crowd as (
      insert into users (email, username, created_at)
      select n || '@example.com', 'crowd_' || n, now() from generate_series(1, 999) as n returning id
    ), friended as (
      insert into friendships (requester_id, addressee_id, status, created_at)
      select id, ${me.id}, 'accepted', now() from crowd
    )
    insert into activities (kind, actor_id, while_hidden, created_at)
    select 'friend_online', id, false, now() - n * interval '1 hour' from crowd, generate_series(1, 11) as n
  `.execute(server.db);
  await sql`analyze`.execute(server.db);
  await phone.page.reload();

  const rows = phone.page.getByTestId('row');
  async function scrollFar() {
    await phone.page.mouse.move(200, 500);
    for (let turn = 0; turn < 12; turn++) {
      await phone.page.mouse.wheel(0, 900);
      await phone.page.waitForTimeout(150);
      expect(await rows.count()).toBeLessThan(60);
    }
  }
  await expect(phone.text('Offline · 1000')).toBeVisible();
  await scrollFar();

  await phone.page.goto('/app/feed');
  await expect(phone.button(/came online/).first()).toBeVisible();
  await scrollFar();
  const underMyThumb = () =>
    phone.page.evaluate(
      () => document.elementFromPoint(200, 500).closest('[role=button]').ariaLabel,
    );
  await phone.page.waitForTimeout(500);
  const reading = await underMyThumb();
  await hostMeet(server, friend, { title: 'Fresh news' });
  await expect(phone.button('New activity')).toBeVisible();
  expect(await underMyThumb()).toBe(reading);

  await phone.button('New activity').click();
  await expect(phone.button(/put up the meet Fresh news/)).toBeInViewport();
  await phone.field('Search activity').fill('fresh');
  await expect(phone.button(/came online/)).toHaveCount(0);
  await phone.button(/put up the meet Fresh news/).click();
  await expect(phone.page.getByRole('heading', { name: 'Fresh news' })).toBeVisible();
});
