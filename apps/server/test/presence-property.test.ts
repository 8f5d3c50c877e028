/** Whatever happens, every socket ends up showing exactly the pins that its user may see. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeFriend } from '@car-meet-map/contract/friends';
import { boxContains } from '@car-meet-map/contract/geometry';
import { goOffline } from '@car-meet-map/contract/presence';
import { updateMe, VISIBILITIES } from '@car-meet-map/contract/users';
import { seededRandom } from '../src/services/random.ts';
import { block } from './support/block.ts';
import { eventually } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';
import { roundTrip } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();

function actionsFor(random, pick, city) {
  const coordinate = (origin) => Math.round((origin + random() * 0.2) * 1e5) / 1e5;
  const watch = (user) => {
    const [west, south] = [coordinate(city.lng - 0.15), coordinate(city.lat - 0.15)];
    user.box = [west, south, west + 0.25, south + 0.25];
    user.client.watch(user.box);
  };
  const move = (user) => {
    const place = { lat: coordinate(city.lat), lng: coordinate(city.lng) };
    user.client.goLiveAt(place);
    user.place = user.visibility === 'hidden' ? undefined : place;
  };
  const unfriend = (user, other) => {
    user.friends.delete(other);
    other.friends.delete(user);
  };

  return {
    move,
    moveAgain: move,
    moveOnceMore: move,
    watch,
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
      await block(server, user, other);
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
  test(`random moves, friendings, blocks and reconnects (seed ${seed})`, async () => {
    const random = seededRandom(seed);
    const pick = (items) => items[Math.floor(random() * items.length)];
    const actions = actionsFor(random, pick, { lat: 10 * seed, lng: 20 });
    const users = [];
    for (let n = 0; n < 8; n++) {
      const user = { ...(await server.signUp()), friends: new Set(), blocks: new Set() };
      await actions.setVisibility(user);
      await actions.reconnect(user);
      users.push(user);
    }

    let pinsCompared = 0;
    for (let round = 0; round < 10; round++) {
      for (let step = 0; step < 15; step++) {
        const user = pick(users);
        await pick(Object.values(actions))(user, pick(users.filter((other) => other !== user)));
        await roundTrip(user.client);
      }
      for (const viewer of users) {
        const expected = expectedPins(viewer, users);
        pinsCompared += expected.size;
        await eventually(() => {
          const shown = Array.from(viewer.client.pins, ([id, { lat, lng }]) => [id, { lat, lng }]);
          assert.deepEqual(new Map(shown), expected, `round ${round}`);
        });
      }
    }
    assert.ok(pinsCompared > 20, 'The run hardly showed any pins.');
  });
}
