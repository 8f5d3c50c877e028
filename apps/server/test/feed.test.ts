import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFeed } from '@car-meet-map/contract/feed';
import { destination } from '@car-meet-map/contract/geometry';
import { goOffline } from '@car-meet-map/contract/presence';
import { createRoute, deleteRoute, updateRoute } from '@car-meet-map/contract/routes';
import { HOUR } from '@car-meet-map/contract/time';
import { updateMe } from '@car-meet-map/contract/users';
import { eventually } from './support/expect.ts';
import { answer, hostMeet, idsOf, LOT } from './support/meets.ts';
import { befriend, startTestServer } from './support/server.ts';
import { settle } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();
const feed = async (user, query) =>
  (await user.call(listFeed, { query })).items.map(({ kind, ref_id }) => [kind, ref_id]);
const postRoute = (user, start, visibility = 'public', title = 'Åsen Run') =>
  user.call(createRoute, {
    body: { title, visibility, stops: [start, destination(start, 0, 900)] },
  });

async function pair() {
  const [me, friend] = [await server.signUp(), await server.signUp()];
  await befriend(me, friend);
  return [me, friend];
}

test('one timeline of four kinds, newest first, paged and searched', async () => {
  const [[me, friend], stranger, here] = [
    await pair(),
    await server.signUp(),
    { lat: 10, lng: 10 },
  ];
  const hosted = await hostMeet(server, friend, { title: "Café Racers' Night" });
  const strangers = await hostMeet(server, stranger);
  await answer(me, strangers);
  const near = await postRoute(stranger, destination(here, 45, 49_000));
  await postRoute(stranger, destination(here, 45, 51_000));
  await postRoute(stranger, here, 'friends');
  (await connect(friend)).goLiveAt(LOT);

  await eventually(async () =>
    assert.deepEqual(await feed(me, here), [
      ['friend_online', friend.id],
      ['route_posted', near.id],
      ['meet_joined', strangers.id],
      ['meet_created', hosted.id],
    ]),
  );
  const all = await me.call(listFeed, { query: here });
  assert.doesNotMatch(JSON.stringify(all), /"lat"/);
  const first = await me.call(listFeed, { query: { ...here, limit: 3 } });
  await hostMeet(server, friend);
  const second = await me.call(listFeed, { query: { ...here, cursor: first.next } });
  assert.deepEqual([...idsOf(first), ...idsOf(second)], idsOf(all));

  assert.deepEqual(await feed(me, { q: 'RACERS caf' }), [['meet_created', hosted.id]]);
  assert.deepEqual(await feed(me, { ...here, q: `asen @${stranger.username}` }), [
    ['route_posted', near.id],
  ]);
  assert.deepEqual(await feed(me, { q: 'acers' }), []);
});

test('an item follows its subject', async () => {
  const [me, author, here] = [await server.signUp(), await server.signUp(), { lat: 20, lng: 20 }];
  const params = { routeId: (await postRoute(author, here)).id };
  for (const [visibility, count] of [
    ['friends', 0],
    ['public', 1],
  ]) {
    await author.call(updateRoute, { params, body: { visibility } });
    assert.equal((await feed(me, here)).length, count);
  }
  await author.call(deleteRoute, { params });
  assert.deepEqual(await feed(me, here), []);
});

test('what a driver did while hidden stays theirs', async () => {
  const [me, friend] = await pair();
  await friend.call(updateMe, { body: { visibility: 'hidden' } });
  await answer(friend, await hostMeet(server, await server.signUp()));
  await friend.call(updateMe, { body: { visibility: 'friends' } });
  assert.deepEqual([(await feed(me)).length, (await feed(friend)).length], [0, 1]);
});

test('a friend comes online once in six hours', async () => {
  const [me, friend] = await pair();
  const phone = await connect(friend);
  for (const [hours, items] of [
    [0, 1],
    [5.9, 1],
    [0.2, 2],
  ]) {
    server.clock.advance(hours * HOUR);
    phone.goLiveAt(LOT);
    await settle(phone);
    phone.send(goOffline);
    await settle(phone);
    await eventually(async () => assert.equal((await feed(me)).length, items));
  }
});
