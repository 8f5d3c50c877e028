import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unblockDriver } from '@car-meet-map/contract/blocks';
import {
  callWaitUp,
  endCruise,
  enterMeetCruise,
  getCruise,
  getCruiseDrive,
  getMeetCruise,
  listCruises,
  pauseInCruise,
  reportArrival,
  setCruiseSharing,
  setRegroup,
} from '@car-meet-map/contract/cruises';
import { joinMeet, removeGuest } from '@car-meet-map/contract/meets';
import { goOffline } from '@car-meet-map/contract/presence';
import { deleteRoute, getRoute } from '@car-meet-map/contract/routes';
import { HOUR, MINUTE } from '@car-meet-map/contract/time';
import { updateMe } from '@car-meet-map/contract/users';
import { addZone } from '@car-meet-map/contract/zones';
import { block } from './support/block.ts';
import {
  about,
  drive,
  HERE,
  join,
  newCruise,
  newRoute,
  read,
  remove,
  start,
} from './support/cruises.ts';
import { eventually, refused } from './support/expect.ts';
import * as meets from './support/meets.ts';
import { befriend, startTestServer } from './support/server.ts';
import { settle } from './support/settle.ts';

const server = await startTestServer();

test('who sees whom: every setting, with and without the choice, on each surface', async () => {
  const { leader, cruise } = await newCruise(server);
  const [friend, stranger, blocked] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const viewers = { friend, stranger, blocked };
  const table = [
    ['everyone', false, ['friend', 'stranger'], ['friend', 'stranger']],
    ['everyone', true, ['friend', 'stranger'], ['friend', 'stranger']],
    ['friends', undefined, ['friend'], ['friend']],
    ['friends', true, ['friend', 'stranger'], ['friend']],
    ['hidden', false, [], []],
    ['hidden', true, [], []],
  ];
  const drivers = [];
  for (const [visibility, show] of table) {
    const driver = await server.signUp('driver', { visibility });
    await befriend(driver, friend);
    await block(blocked, driver);
    await join(driver, cruise, show);
    drivers.push({ ...driver, client: await drive(driver, cruise) });
  }

  for (const [name, viewer] of Object.entries(viewers)) {
    const { members } = await join(viewer, cruise);
    const client = await drive(viewer, cruise);
    await settle(client, ...drivers.map((driver) => driver.client));
    table.forEach(([visibility, show, inCruise, onMap], row) => {
      const { id } = drivers[row];
      const label = `${name} looking at ${visibility}, ${show}`;
      assert.equal(client.seen.has(id), inCruise.includes(name), `cruise: ${label}`);
      assert.equal(client.pins.has(id), onMap.includes(name), `map: ${label}`);
      const member = members.find((each) => each.id === id);
      assert.equal(member?.visible, inCruise.includes(name) || undefined, `list: ${label}`);
    });
  }
  const { members, member_count } = await read(leader, cruise);
  assert.deepEqual([members.length, member_count], [10, 10], 'The leader can remove anyone.');
});

test('joining does not make anyone live, and a non-member gets nothing', async () => {
  const { leader, cruise } = await newCruise(server);
  const [member, outsider] = [await server.signUp(), await server.signUp()];
  await befriend(leader, outsider);
  await join(member, cruise, true);
  const [leading, outside] = [await drive(leader, cruise), await drive(outsider, cruise)];
  await settle(leading, outside);
  assert.deepEqual([...leading.seen], []);
  assert.deepEqual(outside.events, []);
  assert.equal(outside.errors[0].code, 'not_found');

  const missing = await refused(read(outsider, { id: crypto.randomUUID() }), 404);
  const body = { regroup_m: 5, show_to_members: true };
  for (const call of [getCruise, getCruiseDrive, endCruise, callWaitUp, reportArrival]) {
    assert.equal((await refused(outsider.call(call, about(cruise)), 404)).message, missing.message);
  }
  await refused(outsider.call(setRegroup, about(cruise, body)), 404);
  await refused(outsider.call(setCruiseSharing, about(cruise, body)), 404);
  await refused(remove(outsider, cruise, member), 404);
  assert.deepEqual((await outsider.call(listCruises)).items, []);

  const page = async (code) =>
    (await (await fetch(`${server.url}/c/${code}`)).text()).replaceAll(code, '');
  assert.equal(await page(cruise.join_code), await page('ZZZZZZ'));
});

for (const [name, end] of Object.entries({
  'changes their mind': ({ driver, cruise }) =>
    driver.call(setCruiseSharing, about(cruise, { show_to_members: false })),
  arrives: ({ driver, cruise }) => driver.call(reportArrival, about(cruise)),
  leaves: ({ driver, cruise }) => remove(driver, cruise, driver),
  'is removed': ({ leader, driver, cruise }) => remove(leader, cruise, driver),
  hides: ({ driver }) => driver.call(updateMe, { body: { visibility: 'hidden' } }),
  'blocks the viewer': ({ driver, viewer }) => block(driver, viewer),
  'blocks the leader': ({ driver, leader }) => block(driver, leader),
  'is in a new zone': ({ driver }) => driver.call(addZone, { body: { ...HERE, radius_m: 500 } }),
  'goes offline': ({ client }) => client.send(goOffline),
  'sees the cruise ended': ({ leader, cruise }) => leader.call(endCruise, about(cruise)),
})) {
  test(`a pin comes down, and stays down, when its driver ${name}`, async () => {
    const { leader, cruise } = await newCruise(server);
    const [driver, viewer] = [await server.signUp(), await server.signUp()];
    await join(driver, cruise, true);
    await join(viewer, cruise);
    const [client, watching] = [await drive(driver, cruise), await drive(viewer, cruise)];
    await eventually(() => assert.ok(watching.seen.has(driver.id)));

    await end({ leader, driver, viewer, cruise, client });
    client.moveTo({ ...HERE, lat: HERE.lat + 0.0003 });
    await settle(client, watching);
    assert.deepEqual([...watching.seen], []);
    assert.equal(watching.events.filter(({ event }) => event === 'UPDATE').length, 1);
  });
}

test('someone who left can come back, and someone who was removed cannot', async () => {
  const { leader, cruise } = await newCruise(server);
  const member = await server.signUp();
  await leader.call(setCruiseSharing, about(cruise, { show_to_members: true }));
  await join(member, cruise, true);
  assert.equal((await join(member, cruise)).show_to_members, true);
  await refused(remove(member, cruise, leader), 403);
  await refused(member.call(endCruise, about(cruise)), 403);
  await refused(remove(leader, cruise, leader), 409);
  await remove(member, cruise, member);
  assert.equal((await join(member, cruise)).show_to_members, false);

  const [, client] = [await drive(leader, cruise), await drive(member, cruise)];
  await eventually(() => assert.ok(client.seen.has(leader.id)));
  await remove(leader, cruise, member);
  await eventually(() => assert.ok(client.heard('GONE') && client.seen.size === 0));
  assert.equal((await refused(join(member, cruise), 404)).message, 'No cruise found for that code');
});

test('wrong cruise codes and wrong meet codes share one limit', async () => {
  const { cruise } = await newCruise(server);
  const guesser = await server.signUp();
  for (let tries = 0; tries < 4; tries++)
    await refused(join(guesser, { join_code: 'ZZZZZZ' }), 404);
  await refused(guesser.call(joinMeet, { body: { code: 'ZZZZZZ' } }), 404);
  await refused(join(guesser, cruise), 429);
});

test('the hundredth car is the last, also in a race', async () => {
  const { cruise } = await newCruise(server);
  const users = Array.from({ length: 98 }, (_, n) => ({
    email: `filler${n}@example.com`,
    username: `filler${n}`,
    created_at: new Date(),
  }));
  const fillers = await server.db.insertInto('users').values(users).returning('id').execute();
  await server.db
    .insertInto('cruise_members')
    .values(
      fillers.map(({ id }) => ({ cruise_id: cruise.id, user_id: id, show_to_members: false })),
    )
    .execute();
  const late = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const results = await Promise.allSettled(late.map((user) => join(user, cruise)));
  const outcomes = results.map(({ value, reason }) => value?.member_count ?? reason.status);
  assert.deepEqual(outcomes.sort(), [100, 409, 409]);
});

test('a friends-only route is open to members while the cruise lasts', async () => {
  const { leader, route, cruise } = await newCruise(server, { visibility: 'friends' });
  const [friend, member] = [await server.signUp(), await server.signUp()];
  await befriend(leader, friend);
  await refused(start(friend, route), 403);
  await refused(start(member, route), 404);

  const open = () => member.call(getRoute, { params: { routeId: route.id } });
  await join(member, cruise);
  assert.equal((await open()).title, 'Harbour Run');
  await leader.call(endCruise, about(cruise));
  await refused(open(), 404);
  await refused(start(leader, await newRoute(leader, { stops: [HERE, { lat: 0, lng: 0 }] })), 409);
});

test('a cruise outlives its route, but not its leader', async () => {
  const { leader, route, cruise } = await newCruise(server);
  const member = await server.signUp();
  await join(member, cruise);
  await leader.call(deleteRoute, { params: { routeId: route.id } });
  const { path, turns } = await member.call(getCruiseDrive, about(cruise));
  assert.deepEqual([path, turns], [route.path, route.turns]);

  await server.db.deleteFrom('users').where('id', '=', leader.id).execute();
  await refused(read(member, cruise), 404);
});

test('wait-up, pauses and the regroup point reach those who may know', async () => {
  const { leader, cruise } = await newCruise(server);
  const [shown, hidden] = [
    await server.signUp(),
    await server.signUp('h', { visibility: 'hidden' }),
  ];
  const [viewer, blocker] = [await server.signUp(), await server.signUp()];
  for (const user of [shown, hidden, viewer, blocker]) await join(user, cruise, true);
  await block(blocker, shown);
  const clients = await Promise.all([shown, hidden, viewer, blocker].map((u) => drive(u, cruise)));
  await settle(...clients);
  for (const client of clients.slice(0, 2)) client.send(pauseInCruise);

  await shown.call(callWaitUp, about(cruise));
  await settle(...clients);
  const pauses = ({ events }) => events.filter(({ event }) => event === 'PAUSED');
  assert.deepEqual(
    pauses(clients[2]).map(({ user_id }) => user_id),
    [shown.id],
  );
  assert.deepEqual(pauses(clients[3]), []);
  assert.ok(clients[2].heard('CHANGED'));
  assert.equal((await read(viewer, cruise)).wait_up.user_id, shown.id);
  assert.equal((await read(blocker, cruise)).wait_up, null);

  for (let calls = 0; calls < 3; calls++) await hidden.call(callWaitUp, about(cruise));
  await refused(hidden.call(callWaitUp, about(cruise)), 429);
  assert.equal((await read(viewer, cruise)).wait_up.user_id, null);
  server.clock.advance(MINUTE);
  assert.equal((await read(viewer, cruise)).wait_up, null);

  for (const regroup_m of [100, 200, 300])
    await viewer.call(setRegroup, about(cruise, { regroup_m }));
  await refused(viewer.call(setRegroup, about(cruise, { regroup_m: 500 })), 429);
  assert.equal((await read(leader, cruise)).regroup_m, 300);
  await refused(leader.call(setRegroup, about(cruise, { regroup_m: 1e12 })), 400);
  await leader.call(setRegroup, about(cruise, { regroup_m: 500.4 }));
  assert.equal((await read(viewer, cruise)).regroup_m, 500);
  await leader.call(setRegroup, about(cruise, { regroup_m: null }));
  assert.equal((await read(viewer, cruise)).regroup_m, null);
});

test("a meet's host starts its cruise, and those who may see its route join with one call", async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const route = await newRoute(host, { visibility: 'friends' });
  const meet = await meets.hostMeet(server, host, { route_id: route.id });
  const enter = (user, at = meet) => user.call(enterMeetCruise, meets.about(at, {}));
  const look = async () => (await guest.call(getMeetCruise, meets.about(meet))).cruise;

  await refused(enter(guest), 403);
  await meets.answer(guest, meet);
  await refused(enter(guest), 409);
  assert.equal(await look(), null);
  const { id } = await enter(host);
  assert.equal((await enter(host)).id, id);
  assert.deepEqual(await look(), { id, member_count: 1, joined: false });
  await enter(guest);
  assert.deepEqual(await look(), { id, member_count: 2, joined: true });

  const secret = await meets.hostMeet(server, host, { route_id: route.id, is_private: true });
  await enter(host, secret);
  await refused(enter(guest, secret), 404);
  await refused(guest.call(getMeetCruise, meets.about(secret)), 404);
  await refused(enter(host, await meets.hostMeet(server, host)), 409);
});

test('a block with the leader takes a driver out, and unblocking does not put them back', async () => {
  const { leader, cruise } = await newCruise(server);
  const [blocked, blocker] = [await server.signUp(), await server.signUp()];
  for (const [member, one, other] of [
    [blocked, leader, blocked],
    [blocker, blocker, leader],
  ]) {
    await join(member, cruise, true);
    await block(one, other);
    await one.call(unblockDriver, { params: { userId: other.id } });
    await refused(read(member, cruise), 404);
  }
  await refused(join(blocked, cruise), 404);
  assert.equal((await join(blocker, cruise)).show_to_members, false);
});

test("a guest who is removed from a meet loses its cruise's pins", async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const meet = await meets.hostMeet(server, host, { route_id: (await newRoute(host)).id });
  const cruise = await host.call(enterMeetCruise, meets.about(meet, { show_to_members: true }));
  await guest.call(enterMeetCruise, meets.about(meet, {}));
  const [phone] = [await drive(guest, cruise), await drive(host, cruise)];
  await eventually(() => assert.ok(phone.seen.has(host.id)));

  await host.call(removeGuest, { params: { meetId: meet.id, userId: guest.id } });
  await eventually(() => assert.ok(phone.heard('GONE') && phone.seen.size === 0));
  await refused(join(guest, cruise), 404);
});

test('the leader learns of an arrival, unless its driver is hidden', async () => {
  const { leader, cruise } = await newCruise(server);
  const seen = [];
  for (const visibility of ['friends', 'hidden']) {
    const member = await server.signUp('member', { visibility });
    await join(member, cruise, true);
    assert.equal((await member.call(reportArrival, about(cruise))).arrived, true);
    seen.push((await read(leader, cruise)).members.find(({ id }) => id === member.id).arrived);
  }
  assert.deepEqual(seen, [true, false]);
});

test('after 12 hours it is over without the job, and the job leaves no trace', async () => {
  const { leader, cruise } = await newCruise(server);
  const client = await drive(leader, cruise);
  await settle(client);
  server.clock.advance(12 * HOUR);
  await eventually(() => assert.ok(client.heard('GONE')));
  await refused(read(leader, cruise), 404);
  await refused(join(await server.signUp(), cruise), 404);
  await server.sweep();
  assert.deepEqual(await server.db.selectFrom('cruise_members').selectAll().execute(), []);
});
