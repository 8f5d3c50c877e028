import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFriends } from '@car-meet-map/contract/friends';
import { bearingBetween, destination, metresBetween } from '@car-meet-map/contract/geometry';
import { getMe } from '@car-meet-map/contract/users';
import { addZone, deleteZone, listZones, MAX_ZONES } from '@car-meet-map/contract/zones';
import { savePresence } from '../src/features/presence/stored.ts';
import { disguise } from '../src/features/zones/disguise.ts';
import { seededRandom } from '../src/services/random.ts';
import { eventually, refused } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';
import { settle } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();
const HOME = { lat: 57.712345, lng: 11.954321 };
const AWAY = { lat: 57.75, lng: 12 };

const hide = (user, place = HOME, radius_m = 300) =>
  user.call(addZone, { body: { ...place, radius_m } });
const storedOf = ({ id }) =>
  server.db.selectFrom('presence').selectAll().where('user_id', '=', id).executeTakeFirst();

async function watchedDriver() {
  const [driver, friend] = [await server.signUp(), await server.signUp()];
  await befriend(driver, friend);
  const [phone, map] = [await connect(driver), await connect(friend)];
  map.watch([11.8, 57.6, 12.1, 57.8]);
  const row = async () => (await friend.call(listFriends)).items[0];
  return { driver, phone, map, row, pin: () => map.pins.get(driver.id) };
}

test('the kept circle holds the asked one, and its centre favours no direction or distance', () => {
  const random = seededRandom(6);
  const cells = Array(8).fill(0);
  for (let n = 0; n < 4000; n++) {
    const radius_m = 100 + random() * 4900;
    const asked = { lat: random() * 178 - 89, lng: random() * 360 - 180, radius_m };
    const kept = disguise(asked, random);
    const offset = metresBetween(asked, kept);
    assert.ok(offset + radius_m <= kept.radius_m && offset > 0.249 * radius_m);
    // A quarter of the compass, in the inner or outer half of the ring's area.
    cells[Math.floor(bearingBetween(asked, kept) / 90) + (offset > 0.728 * radius_m ? 4 : 0)]++;
  }
  for (const count of cells) assert.ok(Math.abs(count - 500) < 75, `Uneven: ${cells.join()}`);
});

test('only a larger circle elsewhere is kept, and asking again makes no second one', async () => {
  const [driver, neighbour] = [await server.signUp(), await server.signUp()];
  const zone = await hide(driver);
  assert.equal(zone.radius_m, 600);
  assert.ok(metresBetween(zone, HOME) > 74);
  assert.notEqual((await hide(neighbour)).lat, zone.lat);

  assert.deepEqual([await hide(driver), await hide(driver, HOME, 100)], [zone, zone]);
  assert.deepEqual((await driver.call(listZones)).items, [zone]);
  const { zones, zone_offered } = await driver.call(getMe);
  assert.deepEqual([zones, zone_offered], [[zone], true]);
  const row = server.db.selectFrom('privacy_zones').select(['lat', 'lng']);
  assert.deepEqual(await row.where('id', '=', zone.id).execute(), [
    { lat: zone.lat, lng: zone.lng },
  ]);
});

test('a position that is sent from inside is neither shown nor stored', async () => {
  const { driver, phone, map, pin, row } = await watchedDriver();
  const zone = await hide(driver);
  const edge = destination(zone, 0, zone.radius_m + 5);
  phone.goLiveAt(edge);
  await eventually(() => assert.ok(pin()));

  phone.moveTo(destination(zone, 0, zone.radius_m - 5));
  phone.moveTo(HOME);
  await settle(phone, map);
  assert.equal(pin(), undefined);
  const { online, last_seen } = await row();
  assert.deepEqual([online, last_seen.lat], [true, edge.lat]);
  phone.socket.close();
  await eventually(async () => {
    const stored = await storedOf(driver);
    assert.deepEqual([stored.online, stored.lat], [false, edge.lat]);
  });
});

test('a new zone erases the position in it, and a save in flight cannot bring it back', async () => {
  const { driver, phone, pin, row } = await watchedDriver();
  phone.goLiveAt(HOME);
  await eventually(async () => assert.ok(pin() && (await storedOf(driver)).lat));
  const { epoch } = await storedOf(driver);

  const zone = await hide(driver);
  assert.deepEqual([(await storedOf(driver)).lat, (await row()).last_seen], [null, null]);
  await eventually(() => assert.equal(pin(), undefined));
  const heard_at = new Date(Date.now() + 1000);
  await savePresence(server.db, [{ user_id: driver.id, epoch, online: true, heard_at, ...HOME }]);
  assert.equal((await storedOf(driver)).lat, null);

  await driver.call(deleteZone, { params: { zoneId: zone.id } });
  assert.equal((await row()).last_seen, null);
  phone.moveTo(HOME);
  await eventually(() => assert.ok(pin()));
});

test('a new zone somewhere else leaves a parked pin and its last seen alone', async () => {
  const { driver, phone, map, pin, row } = await watchedDriver();
  phone.goLiveAt(AWAY);
  await eventually(() => assert.ok(pin()));
  await hide(driver);
  await settle(map);
  await eventually(() => assert.equal(pin()?.lat, AWAY.lat));
  assert.equal((await row()).last_seen.lat, AWAY.lat);
});

test("zones are limited in size and number, and are nobody else's to remove", async () => {
  const [driver, other] = [await server.signUp(), await server.signUp()];
  for (const radius of [99, 5001, null]) {
    assert.match((await refused(hide(driver, HOME, radius), 400)).fields.radius_m, /100 to 5000/);
  }
  for (let n = 0; n < MAX_ZONES; n++) await hide(driver, { lat: n, lng: 1 });
  await refused(hide(driver), 409);
  const [{ id }] = (await driver.call(listZones)).items;
  await other.call(deleteZone, { params: { zoneId: id } });
  assert.equal((await driver.call(listZones)).items.length, MAX_ZONES);
});
