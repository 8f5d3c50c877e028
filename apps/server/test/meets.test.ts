import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@car-meet-map/contract/geometry';
import * as meets from '@car-meet-map/contract/meets';
import { sendReport } from '@car-meet-map/contract/reports';
import { createRoute, getRoute } from '@car-meet-map/contract/routes';
import { HOUR, MINUTE } from '@car-meet-map/contract/time';
import ICAL from 'ical.js';
import { block } from './support/block.ts';
import { eventually, refused } from './support/expect.ts';
import { about, answer, comment, hostMeet, idsOf, LOT, reread } from './support/meets.ts';
import { befriend, startTestServer } from './support/server.ts';
import { roundTrip } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();
const host = await server.signUp('host');
const create = (details) => hostMeet(server, host, details);
const ahead = (ms) => new Date(+server.clock.now() + ms).toISOString();
const join = (user, code) => user.call(meets.joinMeet, { body: { code } });
const LOS_ANGELES = { lat: 33.77, lng: -118.27 };

async function openOn(user, meet) {
  const client = await connect(user);
  const [comments, rsvps] = [meets.commentsChannel, meets.rsvpsChannel].map(client.record);
  for (const { subscribe } of meets.MEET_SUBSCRIPTIONS)
    client.send(subscribe, { meet_id: meet.id });
  await roundTrip(client);
  return { ...client, comments, rsvps };
}

test('a title, a place and "now" are enough', async () => {
  const meet = await create({ starts_at: 'now', types: ['ev', 'JDM', 'EV'] });
  assert.partialDeepStrictEqual(meet, {
    status: 'live',
    time_zone: 'Europe/Stockholm',
    join_code: null,
    rsvp_counts: { going: 0, interested: 0 },
  });
  assert.deepEqual(meet.types, ['JDM', 'EV']);
  assert.equal(Date.parse(meet.ends_at) - Date.parse(meet.starts_at), 3 * HOUR);
});

test('faulty times are refused beside their field', async () => {
  for (const [field, times] of [
    ['starts_at', { starts_at: ahead(-MINUTE) }],
    ['starts_at', { starts_at: '19/03/2027 20:00' }],
    ['starts_at', { starts_at: '2099-03-19' }],
    ['ends_at', { ends_at: ahead(30 * MINUTE) }],
    ['ends_at', { ends_at: ahead(74 * MINUTE) }],
    ['ends_at', { ends_at: ahead(25 * HOUR + MINUTE) }],
  ]) {
    assert.deepEqual(Object.keys((await refused(create(times), 400)).fields), [field]);
  }
});

test('lists take 50 km and 12 hours exactly, and mine are at any distance', async () => {
  const [guest, centre] = [await server.signUp(), { lat: -17, lng: 179.9 }];
  const at = (km, hours) =>
    create({
      ...destination(centre, 80, km * 1000),
      starts_at: hours ? ahead(hours * HOUR) : 'now',
    });
  const [late, soon, far, tomorrow, live] = [
    await at(49.9, 11.9),
    await at(1, 1),
    await at(50.1, 1),
    await at(1, 12.1),
    await at(30, 0),
  ];
  await host.call(meets.cancelMeet, about(await at(2, 2)));
  await answer(guest, far, 'interested');

  const list = async (endpoint, query = centre) => idsOf(await guest.call(endpoint, { query }));
  assert.deepEqual(await list(meets.listMeetsTonight), [soon.id, late.id]);
  assert.deepEqual(await list(meets.listLiveMeets), [live.id]);
  assert.deepEqual(await list(meets.listUpcomingMeets), [tomorrow.id]);
  assert.deepEqual(await list(meets.listMyMeets, {}), [far.id]);
  const box = { west: 179.8, south: -18, east: -179.7, north: -16 };
  assert.deepEqual(await list(meets.listMeetsInBox, box), [live.id, soon.id, tomorrow.id]);
});

test('a code is read as people type it, and guessing is cut off', async () => {
  const [meet, guest, guesser] = [
    await create({ is_private: true }),
    await server.signUp(),
    await server.signUp(),
  ];
  assert.match(meet.join_code, /^[A-Z2-9]{6}$/);
  const sloppy = meet.join_code.replaceAll('O', '0').replaceAll('I', '1').toLowerCase();
  const joined = await join(guest, ` ${sloppy.slice(0, 3)} - ${sloppy.slice(3)} `);
  assert.deepEqual([joined.id, joined.join_code], [meet.id, null]);

  const guesses = await Promise.allSettled(
    Array.from({ length: 8 }, () => join(guesser, 'ZZZZZZ')),
  );
  const wrong = guesses.filter(({ reason }) => reason.message === 'No meet found for that code');
  assert.equal(wrong.length, 5);
  await refused(join(guesser, meet.join_code), 429);
});

test('a replaced code stops working, and a removed guest is out at once and for good', async () => {
  const meet = await create({ is_private: true });
  const [stays, leaves, late] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  for (const guest of [stays, leaves]) await answer(guest, await join(guest, meet.join_code));
  const [kept, removed] = [await openOn(stays, meet), await openOn(leaves, meet)];

  const { join_code } = await host.call(meets.replaceJoinCode, about(meet));
  await refused(join(late, meet.join_code), 404);
  const params = { meetId: meet.id, userId: leaves.id };
  await refused(stays.call(meets.removeGuest, { params }), 403);
  await host.call(meets.removeGuest, { params });
  await comment(host, meet, 'Just us now');

  await eventually(() => assert.equal(kept.comments[0].new.body, 'Just us now'));
  assert.equal(kept.rsvps.at(-1).new.rsvp_counts.going, 1);
  await roundTrip(removed);
  assert.deepEqual(removed.comments, [{ channel: 'comments', event: 'GONE', meet_id: meet.id }]);
  await refused(reread(leaves, meet), 404);
  await refused(join(leaves, join_code), 404);
});

test('when a meet turns private, only those who answered keep it', async () => {
  const [meet, guest, passerBy] = [await create(), await server.signUp(), await server.signUp()];
  await answer(guest, meet, 'interested');
  const watching = await openOn(passerBy, meet);
  const { join_code } = await host.call(meets.updateMeet, about(meet, { is_private: true }));
  assert.equal(join_code.length, 6);
  assert.equal((await answer(guest, meet, 'none')).is_private, true);
  await refused(reread(passerBy, meet), 404);
  await roundTrip(watching);
  assert.deepEqual(
    watching.rsvps.map(({ event }) => event),
    ['GONE'],
  );
});

test('when a meet turns public, what was said in private stays with those who were in', async () => {
  const meet = await create({ is_private: true });
  const [guest, newcomer] = [await server.signUp(), await server.signUp()];
  await guest.call(meets.joinMeet, { body: { code: meet.join_code } });
  const secret = await comment(guest, meet, 'Park at my house');
  await host.call(meets.updateMeet, about(meet, { is_private: false }));
  await answer(newcomer, meet);
  const open = await comment(guest, meet, 'All welcome');

  const readBy = async (user) => idsOf(await user.call(meets.listComments, about(meet))).sort();
  assert.deepEqual(await readBy(newcomer), [open.id]);
  for (const user of [host, guest])
    assert.deepEqual(await readBy(user), [secret.id, open.id].sort());
  const params = { meetId: meet.id, commentId: secret.id };
  await refused(newcomer.call(meets.deleteComment, { params }), 404);
  const body = { kind: 'comment', target_id: secret.id, reason: 'spam' };
  await refused(newcomer.call(sendReport, { body }), 404);
});

test('comments are live, paged, moderated, and hidden across a block', async () => {
  const [meet, ann, bob] = [await create(), await server.signUp(), await server.signUp()];
  await block(ann, bob);
  const [hosts, bobs] = [await openOn(host, meet), await openOn(bob, meet)];
  const posted = [
    await comment(ann, meet, ' One\r\ntwo '),
    await comment(bob, meet),
    await comment(host, meet),
  ];
  assert.equal(posted[0].body, 'One\ntwo');
  await refused(comment(ann, meet, 'x'.repeat(501)), 400);
  await eventually(() =>
    assert.deepEqual(
      hosts.comments.map((event) => event.new),
      posted,
    ),
  );
  await roundTrip(bobs);
  assert.equal(bobs.comments.length, 2);

  const list = (user, query) => user.call(meets.listComments, { ...about(meet), query });
  const first = await list(host, { limit: 2 });
  assert.deepEqual([...first.items, ...(await list(host, { cursor: first.next })).items], posted);
  assert.deepEqual(idsOf(await list(bob, { order: 'newest' })), [posted[2].id, posted[1].id]);

  const remove = (user, { id }) =>
    user.call(meets.deleteComment, { params: { meetId: meet.id, commentId: id } });
  await refused(remove(bob, posted[2]), 403);
  await refused(remove(bob, posted[0]), 404);
  await remove(bob, posted[1]);
  await remove(host, posted[0]);
  assert.deepEqual(idsOf(await list(host)), [posted[2].id]);
  await eventually(() => assert.equal(hosts.comments.at(-1).old.id, posted[0].id));
});

test('the host sees every guest, and others only their visible friends', async () => {
  const meet = await create();
  const [me, friend, stranger] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const hidden = await server.signUp('hidden', { visibility: 'hidden' });
  for (const other of [friend, hidden]) await befriend(me, other);
  for (const guest of [friend, stranger, hidden]) await answer(guest, meet);
  assert.deepEqual(idsOf(await me.call(meets.listGuests, about(meet))), [friend.id]);
  assert.equal((await host.call(meets.listGuests, about(meet))).items.length, 3);
  assert.equal((await reread(me, meet)).rsvp_counts.going, 3);
});

test('the host sees how many of those going have seen the latest announcement', async () => {
  const [meet, guest] = [await create(), await server.signUp()];
  await answer(guest, meet);
  const pin = async (body) => (await host.call(meets.announce, about(meet, { body }))).announcement;
  const see = ({ created_at }) => guest.call(meets.seeAnnouncement, about(meet, { created_at }));
  const seenCount = async () => (await reread(host, meet)).announcement.seen_count;

  const first = await pin('North lot');
  assert.partialDeepStrictEqual((await see(first)).announcement, {
    seen_by_me: true,
    seen_count: null,
  });
  assert.equal(await seenCount(), 1);
  await pin('South lot');
  await see(first);
  assert.equal(await seenCount(), 0);
  assert.equal(await pin(''), null);
});

test("guests can open the host's friends-only route until the meet is off", async () => {
  const stops = [LOT, { lat: 57.7143, lng: 11.9345 }];
  const route = await host.call(createRoute, {
    body: { title: 'Run', visibility: 'friends', stops },
  });
  const [meet, guest, friend] = [
    await create({ route_id: route.id }),
    await server.signUp(),
    await server.signUp(),
  ];
  const open = () => guest.call(getRoute, { params: { routeId: route.id } });

  assert.partialDeepStrictEqual(await reread(guest, meet), { has_route: true, route: null });
  await refused(open(), 404);
  assert.equal((await answer(guest, meet)).route.title, 'Run');
  await open();
  await befriend(host, friend);
  await refused(hostMeet(server, friend, { route_id: route.id }), 403);
  await host.call(meets.cancelMeet, about(meet));
  await refused(open(), 404);
  await refused(answer(guest, meet, 'none'), 409);
  await refused(comment(guest, meet), 409);
});

test('typed text stays text in the share page and the calendar', async () => {
  const title = 'Cars, coffee; tacos';
  const description = `</p><script>alert(1)</script>\nEND:VEVENT\\n ${'Åäö 🏎️ '.repeat(30)}.`;
  const meet = await create({ title, description, place_label: 'Lot "B"; gate, 2' });

  const page = await (await fetch(`${server.url}/m/${meet.id}`)).text();
  assert.match(page, /<meta property="og:title" content="Cars, coffee; tacos">/);
  assert.doesNotMatch(page, /<script>alert/);

  const file = await (await fetch(`${server.url}/meets/${meet.id}/calendar.ics`)).text();
  const events = new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent');
  const event = new ICAL.Event(events[0]);
  assert.deepEqual(
    [events.length, event.summary, event.description, event.location],
    [1, title, description, meet.place_label],
  );
  assert.equal(event.startDate.toUnixTime(), Math.floor(Date.parse(meet.starts_at) / 1000));
});

// These move the clock, so they come last.

test("times are those of the place's clocks", async () => {
  server.clock.set('2027-03-12T12:00:00Z');
  const organiser = await server.signUp();
  const at = (starts_at) => hostMeet(server, organiser, { ...LOS_ANGELES, starts_at });
  for (const spelling of ['2027-03-19T20:00', '2027-03-19 20:00:00', '2027-03-19t20:00-07:00']) {
    assert.equal((await at(spelling)).starts_at, '2027-03-20T03:00:00.000Z');
  }
  assert.match((await refused(at('2027-03-14T02:30'), 400)).fields.starts_at, /does not exist/);
  assert.match((await refused(at('2027-11-07T01:30'), 400)).fields.starts_at, /comes twice/);
});

test('status follows the clock with the job stopped, and a live meet can be edited', async () => {
  const [organiser, place] = [await server.signUp(), { lat: 51.5, lng: -0.1 }];
  const times = { starts_at: '2027-03-12T20:00', ends_at: '2027-03-13T01:00' };
  const meet = await hostMeet(server, organiser, { ...place, ...times });
  const live = async () => idsOf(await organiser.call(meets.listLiveMeets, { query: place }));

  for (const now of ['2027-03-12T20:01Z', '2027-03-13T00:30Z']) {
    server.clock.set(now);
    assert.deepEqual(await live(), [meet.id]);
  }
  await organiser.call(meets.updateMeet, about(meet, { ...times, title: 'Still on' }));
  await refused(
    organiser.call(meets.updateMeet, about(meet, { starts_at: '2027-03-12T21:00' })),
    400,
  );

  server.clock.set('2027-03-13T01:00:00Z');
  assert.deepEqual([await live(), (await reread(organiser, meet)).status], [[], 'ended']);
  await refused(comment(organiser, meet), 409);
  await server.sweep();
  const stored = server.db.selectFrom('meets').select('status').where('id', '=', meet.id);
  assert.deepEqual(await stored.execute(), [{ status: 'ended' }]);
});
