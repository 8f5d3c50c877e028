import { readFile } from 'node:fs/promises';
import { announce, getMeet, listMyMeets, removeGuest } from '@car-meet-map/contract/meets';
import { about, answer, comment, hostMeet, reread } from '../apps/server/test/support/meets.ts';
import { befriend, expect, near, test } from './support/fixtures.ts';

// Tests share a server, so each that lists what is near has a town of its own.
const town = (number) => ({ lat: 40 + number, lng: -100 });
const heading = ({ page }, name) => page.getByRole('heading', { name, exact: true });
const choice = ({ page }, name) => page.getByRole('radio', { name, exact: true });
const rsvp = ({ page }, name) => page.getByRole('checkbox', { name });
const myMeets = async (user) => (await user.call(listMyMeets)).items;

test('acceptance check 1: empty account', async ({ server, open }) => {
  const phone = await open(await server.signUp(), { at: town(0) });
  await phone.tab('Meets');
  await expect(phone.text('Nothing on tonight')).toBeVisible();
  await expect(phone.button('Create')).toBeVisible();
});

test('acceptance check 5: private meet by code', async ({ server, open }) => {
  const [a, b] = [await server.signUp('anna'), await server.signUp('ben')];
  const phoneA = await open(a, { at: town(1), path: '/app/meets' });
  await phoneA.button('Create').click();
  await phoneA.field('Title').fill('Garage night');
  await choice(phoneA, 'Tonight').click();
  await choice(phoneA, 'Private').click();
  await phoneA.button('Create meet').click();
  const code = await phoneA.page.getByTestId('join code').textContent();
  expect(await myMeets(a)).toMatchObject([town(1)]);

  const phoneB = await open(b, { at: town(1) });
  await phoneB.field('Drivers, meets, places').fill('garage night');
  await expect(phoneB.text('Nothing found')).toBeVisible();
  await phoneB.tab('Meets');
  await expect(phoneB.text('Nothing on tonight')).toBeVisible();
  await phoneB.field('Join with code').fill('ZZZZZZ');
  await phoneB.button('Join').click();
  await expect(phoneB.text('No meet found for that code')).toBeVisible();
  await phoneB.field('Join with code').fill(code.toLowerCase());
  await phoneB.button('Join').click();

  await expect(heading(phoneB, 'Garage night')).toBeVisible();
  await rsvp(phoneB, 'Going · 0').click();
  await expect(rsvp(phoneB, 'Going · 1')).toBeChecked();
  await expect(rsvp(phoneA, 'Going · 1')).toBeVisible();
  await phoneB.button('Back').click();
  await expect(phoneB.button(/^Garage night.*You're going/)).toBeVisible();
});

test('acceptance check 6: bad meet time', async ({ server, open }) => {
  const user = await server.signUp();
  const losAngeles = { lat: 33.77, lng: -118.27 };
  const phone = await open(user, {
    at: losAngeles,
    path: '/app/meet-editor/new',
    timezoneId: 'Europe/Stockholm',
  });
  await phone.field('Title').fill('Harbor run');
  await expect(phone.text('These are in Los Angeles time')).toBeVisible();
  await phone.field('Starts').fill('2099-03-19T20:00');
  await phone.field('Ends').fill('2099-03-19T19:00');
  await phone.button('Create meet').click();
  await expect(phone.text('The end must be at least 15 minutes after the start.')).toBeVisible();
  await expect(phone.field('Ends')).toHaveAttribute('aria-invalid', 'true');
  expect(await myMeets(user)).toEqual([]);

  await phone.field('Ends').fill('2099-03-19T23:00');
  await phone.button('Create meet').click();
  await expect(heading(phone, 'Harbor run')).toBeVisible();
  await expect(phone.text('20:00–23:00, Los Angeles time')).toBeVisible();
  expect(await myMeets(user)).toMatchObject([{ starts_at: '2099-03-20T03:00:00.000Z' }]);
});

test('a marker follows the filter, and opens a meet that stays live', async ({ server, open }) => {
  const [host, guest] = [await server.signUp('host'), await server.signUp('guest')];
  const meet = await hostMeet(server, host, {
    ...near(0.3, -0.6),
    title: 'Cars, coffee',
    types: ['JDM'],
  });
  const phone = await open(guest);
  const marker = `meet ${meet.id}`;
  await expect.poll(phone.meetIds).toContain(meet.id);
  await phone.page.getByRole('checkbox', { name: 'EV' }).click();
  await expect.poll(phone.meetIds).not.toContain(meet.id);
  await phone.page.getByRole('checkbox', { name: 'JDM' }).click();
  await expect.poll(phone.meetIds).toContain(meet.id);
  await phone.tapMarker(marker);

  await rsvp(phone, 'Going · 0').click();
  await phone.field('Add a comment').fill('Room for a <b>trailer</b>?');
  await phone.button('Post').click();
  await comment(host, meet, 'Along the fence');
  await expect(phone.page.getByTestId('comment')).toHaveText([
    /<b>trailer<\/b>/,
    /Host.*Along the fence/,
  ]);
  await phone.button(`More about this comment by ${guest.username}`).click();
  await phone.button('Delete comment').click();
  await expect(phone.page.getByTestId('comment')).toHaveCount(1);

  await host.call(announce, about(meet, { body: 'North gate only' }));
  await expect(phone.text('North gate only')).toBeVisible();
  await expect.poll(async () => (await reread(host, meet)).announcement.seen_count).toBe(1);

  const downloading = phone.page.waitForEvent('download');
  await phone.button('Add to calendar').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(
    'SUMMARY:Cars\\, coffee',
  );

  await host.call(removeGuest, { params: { meetId: meet.id, userId: guest.id } });
  await expect(phone.text('That meet could not be found.')).toBeVisible();
  await expect(phone.text('North gate only')).toBeHidden();
});

test('a host invites, moves, edits and cancels, and a guest is told', async ({ server, open }) => {
  const [host, friend] = [await server.signUp('host'), await server.signUp('friend')];
  await befriend(host, friend);
  const meet = await hostMeet(server, host, { is_private: true, starts_at: 'now' });
  const [phone, guest] = [
    await open(host, { path: `/app/m/${meet.id}` }),
    await open(friend, { path: '/app/feed' }),
  ];
  await expect(guest.button(/^Inbox/)).toBeVisible();

  await phone.button('Invite').click();
  await phone.button(new RegExp(`^${friend.username}`)).click();
  await phone.button('Send the code to 1 friend').click();
  await guest.button(/sent you the code/).click();
  await expect(heading(guest, 'Friday Night')).toBeVisible();
  await guest.button('Back').click();
  await phone.button('Back').click();

  await phone.button('Move').click();
  await phone.field('Search for the new place').fill('stigbergsliden');
  await phone.button('Stigbergsliden, Gothenburg').click();
  await phone.button('Move here and tell the guests').click();
  await expect(guest.text('Friday Night is now at Stigbergsliden, Gothenburg')).toBeVisible();

  await phone.button('Edit').click();
  await phone.field('Title').fill('Friday Late');
  await phone.button('Save changes').click();
  await expect(heading(phone, 'Friday Late')).toBeVisible();
  expect(await reread(host, meet)).toMatchObject({
    starts_at: meet.starts_at,
    ends_at: meet.ends_at,
  });

  await answer(friend, meet);
  await phone.button('Cancel meet').click();
  await phone.button('Yes, cancel it').click();
  await expect(phone.text('This meet was cancelled')).toBeVisible();
  await guest.button('Dismiss').click();
  await guest.button(/^Inbox · \d/).click();
  await guest
    .button(/Friday Late is off/)
    .last()
    .click();
  await expect(guest.text('This meet was cancelled')).toBeVisible();
});

test("a private meet's link survives sign-up", async ({ server, open }) => {
  const meet = await hostMeet(server, await server.signUp('host'), {
    is_private: true,
    title: 'Back lot',
  });
  const phone = await open(undefined, { path: `/m/${meet.id}?code=${meet.join_code}` });
  await expect(phone.text('Back lot')).toBeHidden();
  await phone.page.getByRole('link', { name: 'Open in Car Meet Map' }).click();
  await phone.signUp(server, 'invited_one');
  await expect(heading(phone, 'Back lot')).toBeVisible();
  const guest = await server.signIn('invited_one@example.com');
  expect((await guest.call(getMeet, about(meet))).join_code).toBeNull();
});
