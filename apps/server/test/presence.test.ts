import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut } from '@car-meet-map/contract/auth';
import { friendsChannel, listFriends, removeFriend } from '@car-meet-map/contract/friends';
import { conceal, goLive, goOffline, heartbeat } from '@car-meet-map/contract/presence';
import { MINUTE, SECOND } from '@car-meet-map/contract/time';
import { updateMe } from '@car-meet-map/contract/users';
import { addVehicle } from '@car-meet-map/contract/vehicles';
import { savePresence } from '../src/features/presence/stored.ts';
import { eventually } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';
import { settle } from './support/settle.ts';

const server = await startTestServer();
const HERE = { lat: 57.7089, lng: 11.9746 };
const THERE = { lat: 57.71, lng: 11.98 };
const CITY = [11.8, 57.6, 12.1, 57.8];

/** A driver who is live at HERE, and a friend whose map shows it. */
async function liveWithFriend(profile = {}) {
  const [driver, friend] = [await server.signUp('driver', profile), await server.signUp('friend')];
  await befriend(driver, friend);
  const [phone, map] = [await connect(driver), await connect(friend)];
  map.watch(CITY);
  phone.goLiveAt(HERE);
  const pin = () => map.pins.get(driver.id);
  await eventually(() => assert.partialDeepStrictEqual(pin(), HERE));
  const row = async () => (await friend.call(listFriends)).items[0];
  return { driver, friend, phone, map, pin, row };
}

const stored = ({ id }) =>
  server.db.selectFrom('presence').selectAll().where('user_id', '=', id).executeTakeFirst();

test('a pin moves, carries its card, and comes down on going offline', async () => {
  const { driver, phone, pin, row } = await liveWithFriend({ type: 'JDM' });
  assert.partialDeepStrictEqual(pin(), { username: driver.username, vehicle_type: 'JDM' });
  phone.moveTo(THERE);
  await eventually(() => assert.partialDeepStrictEqual(pin(), THERE));
  assert.partialDeepStrictEqual(await row(), { online: true, last_seen: THERE });

  phone.send(goOffline);
  await eventually(() => assert.equal(pin(), undefined));
  await eventually(async () => {
    assert.partialDeepStrictEqual(await stored(driver), { online: false, ...THERE });
  });
  assert.partialDeepStrictEqual(await row(), { online: false, last_seen: THERE });
});

test('a position after going offline leaves the pin down', async () => {
  const { phone, map, pin, row } = await liveWithFriend();
  phone.send(goOffline);
  phone.moveTo(THERE);
  await settle(phone, map);
  assert.equal(pin(), undefined);
  assert.partialDeepStrictEqual(await row(), { online: false, last_seen: HERE });
});

test('a vague fix, or none, keeps the driver online and the pin still', async () => {
  const { phone, map, pin, row } = await liveWithFriend();
  phone.moveTo({ lat: 57.79, lng: 11.97, accuracy: 3000 });
  phone.moveTo({ lat: 0, lng: 0 });
  phone.moveTo({ ...THERE, accuracy: -1 });
  await settle(phone, map);
  assert.partialDeepStrictEqual(pin(), HERE);
  assert.partialDeepStrictEqual(await row(), { online: true, last_seen: HERE });
});

test("the server's clock dates a position, whatever the phone claims", async () => {
  const { phone, pin, row } = await liveWithFriend();
  phone.moveTo({ ...THERE, updated_at: '2099-01-01T00:00:00Z', timestamp: 4e12 });
  await eventually(() => assert.partialDeepStrictEqual(pin(), THERE));
  assert.ok(new Date((await row()).last_seen.updated_at) <= server.clock.now());
});

test('a closed socket takes the pin down and tells friends, wherever they look', async () => {
  const { driver, phone, map, pin } = await liveWithFriend();
  const news = map.record(friendsChannel);
  phone.socket.close();
  await eventually(() => assert.equal(pin(), undefined));
  assert.deepEqual(news, [
    { channel: 'friends', event: 'ONLINE', user_id: driver.id, online: false },
  ]);
});

test('heartbeats keep a parked pin up, and two silent minutes take it down', async () => {
  const { phone, map, pin, row } = await liveWithFriend();
  for (let beat = 0; beat < 6; beat++) {
    server.clock.advance(30 * SECOND);
    phone.send(heartbeat);
    await settle(phone);
  }
  await settle(map);
  assert.partialDeepStrictEqual(pin(), HERE);

  server.clock.advance(2 * MINUTE);
  assert.equal((await row()).online, false);
  await eventually(() => assert.equal(pin(), undefined));
  phone.moveTo(THERE);
  await eventually(() => assert.partialDeepStrictEqual(pin(), THERE));
});

test('a row left online by a dead process reads as offline, and the job mends it', async () => {
  const [driver, friend] = [await server.signUp(), await server.signUp()];
  await befriend(driver, friend);
  const heard_at = server.clock.now();
  await savePresence(server.db, [{ user_id: driver.id, epoch: 0, online: true, heard_at }]);
  assert.equal((await friend.call(listFriends)).items[0].online, true);
  server.clock.advance(2 * MINUTE);
  assert.equal((await friend.call(listFriends)).items[0].online, false);
  await server.sweep();
  assert.equal((await stored(driver)).online, false);
});

test('choosing hidden erases the position, and no queued save brings it back', async () => {
  const { driver, phone, map, pin, row } = await liveWithFriend();
  await eventually(async () => assert.equal((await stored(driver)).lat, HERE.lat));
  await driver.call(updateMe, { body: { visibility: 'hidden' } });
  phone.moveTo(THERE);
  await settle(phone, map);
  assert.equal(pin(), undefined);
  assert.partialDeepStrictEqual(await row(), { hidden: true, online: false, last_seen: null });

  await driver.call(updateMe, { body: { visibility: 'friends' } });
  const now = server.clock.now();
  const queued = { user_id: driver.id, epoch: 0, online: true, heard_at: now, updated_at: now };
  await savePresence(server.db, [{ ...queued, ...HERE }]);
  await settle(map);
  assert.equal(pin(), undefined);
  assert.equal((await row()).last_seen, null);
  assert.partialDeepStrictEqual(await stored(driver), { lat: null, lng: null });
});

test('unfriending removes the pin without coordinates, and nothing follows', async () => {
  const { driver, friend, phone, map } = await liveWithFriend();
  await driver.call(removeFriend, { params: { userId: friend.id } });
  const before = map.presence.length;
  phone.moveTo(THERE);
  await settle(phone, map);
  const about = (event) => (event.new ?? event.old).user_id === driver.id;
  assert.deepEqual(map.presence.findLast(about), {
    channel: 'presence',
    event: 'DELETE',
    old: { user_id: driver.id },
  });
  assert.deepEqual(
    map.presence.slice(before).filter((event) => event.new && about(event)),
    [],
  );
});

test('a new primary vehicle reaches open maps', async () => {
  const { driver, pin } = await liveWithFriend();
  await driver.call(addVehicle, { body: { year: 2020, make: 'Tesla', model: '3', type: 'EV' } });
  await eventually(() => assert.partialDeepStrictEqual(pin(), { ...HERE, vehicle_type: 'EV' }));
});

test('concealing takes the pin down and stays online', async () => {
  const { phone, pin, row } = await liveWithFriend();
  phone.send(conceal);
  await eventually(() => assert.equal(pin(), undefined));
  assert.equal((await row()).online, true);
});

test('a new box replaces the last, also across the antimeridian', async () => {
  const { phone, map, pin } = await liveWithFriend();
  map.watch([179.5, -17, 180.5, -16]);
  await eventually(() => assert.equal(pin(), undefined));
  phone.moveTo({ lat: -16.5, lng: -179.9 });
  await eventually(() => assert.equal(pin()?.lng, -179.9));
});

test('a wide box gets friends as pins, and only counts of those it may see', async () => {
  const { driver, map } = await liveWithFriend();
  const oslo = { lat: 59.91273, lng: 10.74609 };
  for (const visibility of ['everyone', 'everyone', 'friends', 'hidden']) {
    const phone = await connect(await server.signUp('stranger', { visibility, type: 'EV' }));
    phone.goLiveAt(oslo);
  }
  map.watch([5, 55, 20, 62]);
  await eventually(() => {
    const { counts } = map.presence.findLast(({ event }) => event === 'COUNTS');
    assert.deepEqual(counts, [{ lat: 59.9, lng: 10.7, vehicle_type: 'EV', count: 2 }]);
  });
  assert.deepEqual([...map.pins.keys()], [driver.id]);
});

test('going live on a second device takes over from the first', async () => {
  const { driver, phone, map, pin } = await liveWithFriend();
  const tablet = await connect(await server.signIn(driver.email));
  tablet.send(goLive);
  await eventually(() => assert.equal(phone.presence.at(-1)?.event, 'REPLACED'));
  phone.moveTo(THERE);
  phone.socket.close();
  await settle(map);
  assert.partialDeepStrictEqual(pin(), HERE);
});

test("signing out closes that device's socket and takes its pin down", async () => {
  const { driver, phone, pin } = await liveWithFriend();
  await driver.call(signOut);
  await eventually(() => assert.equal(phone.socket.status, 'signed_out'));
  await eventually(() => assert.equal(pin(), undefined));
});

test('stopping saves last positions, and sockets find their way back', async () => {
  const { phone, row } = await liveWithFriend();
  phone.moveTo(THERE);
  await settle(phone);
  await server.restart();
  await eventually(async () => {
    assert.partialDeepStrictEqual(await row(), { online: false, last_seen: THERE });
  });
  await eventually(() => assert.equal(phone.socket.status, 'ready'));
});
