/** Whatever happens, every socket ends up showing exactly the pins that its user may see. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unblockDriver } from '@car-meet-map/contract/blocks';
import { listFriends, removeFriend } from '@car-meet-map/contract/friends';
import { boxContains, metresBetween } from '@car-meet-map/contract/geometry';
import { goOffline } from '@car-meet-map/contract/presence';
import { updateMe, VISIBILITIES } from '@car-meet-map/contract/users';
import { addZone, deleteZone } from '@car-meet-map/contract/zones';
import { seededRandom } from '../src/services/random.ts';
import { block } from './support/block.ts';
import { eventually } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';
import { roundTrip } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();

const isInZone = (user, place) =>
  user.zones.some((zone) => metresBetween(zone, place) <= zone.radius_m);

function actionsFor(random, pick, city, tally) {
  const coordinate = (origin) => Math.round((origin + random() * 0.2) * 1e5) / 1e5;
  const watch = (user) => {
    const [west, south] = [coordinate(city.lng - 0.15), coordinate(city.lat - 0.15)];
    user.box = [west, south, west + 0.25, south + 0.25];
    user.client.watch(user.box);
  };
  const anywhere = () => ({ lat: coordinate(city.lat), lng: coordinate(city.lng) });
  const moveTo = (user, place) => {
    user.client.goLiveAt(place);
    user.place = user.visibility === 'hidden' || isInZone(user, place) ? undefined : place;
  };
  const move = (user) => moveTo(user, anywhere());
  // The server draws a zone's circle at random. These are too small to catch any other place of
  // the run by more than rare chance, so a seed still means one course of events.
  const hideAround = async (user, home) => {
    const zone = await user.call(addZone, { body: { ...home, radius_m: 100 } });
    user.zones.push({ ...zone, home });
    if (user.place && isInZone(user, user.place)) {
      user.place = undefined;
      tally.zoned++;
    }
  };
  const unfriend = (user, other) => {
    user.friends.delete(other);
    other.friends.delete(user);
  };

  return {
    move,
    moveAgain: move,
    moveOnceMore: move,
    moveYetAgain: move,
    watch,
    hideHere: (user) => hideAround(user, user.place ?? anywhere()),
    hideElsewhere: (user) => hideAround(user, anywhere()),
    driveHome(user) {
      if (user.zones.length === 0) return;
      moveTo(user, pick(user.zones).home);
      tally.zoned++;
    },
    async removeZone(user) {
      const zone = user.zones.shift();
      if (zone) await user.call(deleteZone, { params: { zoneId: zone.id } });
    },
    async unblock(user) {
      const [other] = user.blocks;
      if (!other) return;
      await user.call(unblockDriver, { params: { userId: other.id } });
      user.blocks.delete(other);
    },
    goOffline(user) {
      user.client.send(goOffline);
      user.place = undefined;
    },
    async reconnect(user) {
      user.client?.send(goOffline);
      if (user.client) await roundTrip(user.client);
      user.client?.socket.close();
      user.client = await connect(user, { compact: random() < 0.7 });
      user.place = undefined;
      watch(user);
    },
    async setVisibility(user) {
      user.visibility = pick([...VISIBILITIES, 'everyone']);
      await user.call(updateMe, { body: { visibility: user.visibility } });
      if (user.visibility === 'hidden') user.place = undefined;
    },
    async befriend(user, other) {
      if (user.blocks.has(other) || other.blocks.has(user) || user.friends.has(other)) return;
      await befriend(user, other);
      user.friends.add(other);
      other.friends.add(user);
    },
    async unfriend(user, other) {
      await user.call(removeFriend, { params: { userId: other.id } });
      unfriend(user, other);
    },
    async block(user, other) {
      if (random() < 0.5) return;
      await block(user, other);
      user.blocks.add(other);
      unfriend(user, other);
    },
  };
}

function expectedPins(viewer, users) {
  const visible = users.filter(
    (driver) =>
      driver !== viewer &&
      driver.place &&
      boxContains(viewer.box, driver.place) &&
      !driver.blocks.has(viewer) &&
      !viewer.blocks.has(driver) &&
      (driver.visibility === 'everyone' || driver.friends.has(viewer)),
  );
  return new Map(visible.map(({ id, place }) => [id, place]));
}

for (const seed of [1, 2]) {
  test(`random moves, friendings, blocks, zones and reconnects (seed ${seed})`, async () => {
    const random = seededRandom(seed);
    const pick = (items) => items[Math.floor(random() * items.length)];
    const tally = { pins: 0, zoned: 0 };
    const actions = actionsFor(random, pick, { lat: 10 * seed, lng: 20 }, tally);
    const users = [];
    for (let n = 0; n < 8; n++) {
      const user = { ...(await server.signUp()), friends: new Set(), blocks: new Set(), zones: [] };
      await actions.setVisibility(user);
      await actions.reconnect(user);
      users.push(user);
    }

    for (let round = 0; round < 10; round++) {
      for (let step = 0; step < 24; step++) {
        const user = pick(users);
        await pick(Object.values(actions))(user, pick(users.filter((other) => other !== user)));
        await roundTrip(user.client);
      }
      for (const viewer of users) {
        const expected = expectedPins(viewer, users);
        tally.pins += expected.size;
        await eventually(() => {
          const shown = Array.from(viewer.client.pins, ([id, { lat, lng }]) => [id, { lat, lng }]);
          assert.deepEqual(new Map(shown), expected, `round ${round}`);
        });
        for (const { id, last_seen } of (await viewer.call(listFriends)).items) {
          const friend = users.find((user) => user.id === id);
          assert.ok(!last_seen || !isInZone(friend, last_seen), `last seen, round ${round}`);
        }
      }
    }
    assert.ok(tally.pins > 20 && tally.zoned > 5, `A thin run: ${JSON.stringify(tally)}`);
  });
}
