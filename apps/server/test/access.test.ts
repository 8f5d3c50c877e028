/** One table of relationship and setting, tried on every surface that shows a driver. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  friendsChannel,
  listFriends,
  removeFriend,
  sendFriendRequest,
} from '@car-meet-map/contract/friends';
import { getAvatar, putAvatar } from '@car-meet-map/contract/photos';
import { getProfile } from '@car-meet-map/contract/users';
import { addVehiclePhoto, getVehiclePhoto, listVehicles } from '@car-meet-map/contract/vehicles';
import { block } from './support/block.ts';
import { photo } from './support/photos.ts';
import { befriend, startTestServer } from './support/server.ts';
import { settle } from './support/settle.ts';
import { connect } from './support/socket.ts';

// What a viewer gets: the driver's name, their garage, their pin, and their whereabouts.
const NOTHING = '';
const TABLE = {
  everyone: {
    friend: 'name garage pin whereabouts',
    stranger: 'name garage pin',
    asked: 'name garage pin',
    former: 'name garage pin',
    blocked: NOTHING,
    blocker: NOTHING,
  },
  friends: {
    friend: 'name garage pin whereabouts',
    stranger: 'name',
    asked: 'name',
    former: 'name',
    blocked: NOTHING,
    blocker: NOTHING,
  },
  hidden: {
    friend: 'name garage',
    stranger: 'name',
    asked: 'name',
    former: 'name',
    blocked: NOTHING,
    blocker: NOTHING,
  },
};

const RELATE = {
  friend: befriend,
  stranger: async () => {},
  asked: (driver, viewer) =>
    viewer.call(sendFriendRequest, { body: { username: driver.username } }),
  async former(driver, viewer) {
    await befriend(driver, viewer);
    await driver.call(removeFriend, { params: { userId: viewer.id } });
  },
  async blocked(driver, viewer) {
    await befriend(driver, viewer);
    await block(server, driver, viewer);
  },
  async blocker(driver, viewer) {
    await befriend(driver, viewer);
    await block(server, viewer, driver);
  },
};

const orMissing = (call) =>
  call.catch((error) => {
    assert.equal(error.status, 404);
    return undefined;
  });
const profileOf = ({ driver, viewer }) =>
  orMissing(viewer.call(getProfile, { params: { userId: driver.id } }));
const friendRow = async ({ driver, viewer }) =>
  (await viewer.call(listFriends)).items.find(({ id }) => id === driver.id);

/** Each surface, what it reveals, and how to look at it. */
const SURFACES = [
  ['profile', 'name', profileOf],
  ['primary vehicle', 'name', async (scene) => (await profileOf(scene))?.primary_vehicle],
  [
    'avatar',
    'name',
    ({ driver, viewer }) => orMissing(viewer.call(getAvatar, { params: { userId: driver.id } })),
  ],
  ['vehicles', 'garage', async (scene) => (await profileOf(scene))?.vehicles],
  [
    'build',
    'garage',
    async (scene) => JSON.stringify((await profileOf(scene)) ?? '').match('mods'),
  ],
  ['contact line', 'garage', async (scene) => (await profileOf(scene))?.contact_line],
  [
    'vehicle photo',
    'garage',
    ({ viewer, photoId }) => orMissing(viewer.call(getVehiclePhoto, { params: { photoId } })),
  ],
  ['compact socket', 'pin', ({ driver, maps }) => maps.compact.pins.has(driver.id)],
  ['JSON socket', 'pin', ({ driver, maps }) => maps.json.pins.has(driver.id)],
  ['last seen', 'whereabouts', async (scene) => (await friendRow(scene))?.last_seen],
  ['online dot', 'whereabouts', async (scene) => (await friendRow(scene))?.online],
  ['online event', 'whereabouts', ({ news }) => news.some(({ event }) => event === 'ONLINE')],
];

const server = await startTestServer();
const HERE = { lat: 57.7089, lng: 11.9746 };

async function arrange(visibility) {
  const driver = await server.signUp('driver', { visibility, type: 'JDM', contact_line: 'Hi' });
  const [{ id: vehicleId }] = (await driver.call(listVehicles)).items;
  const body = await photo();
  await driver.call(putAvatar, { params: { userId: driver.id }, body });
  const { photos } = await driver.call(addVehiclePhoto, { params: { vehicleId }, body });

  const scenes = {};
  for (const [relationship, relate] of Object.entries(RELATE)) {
    const viewer = await server.signUp('viewer');
    await relate(driver, viewer);
    const maps = {
      compact: await connect(viewer),
      json: await connect(viewer, { compact: false }),
    };
    for (const map of Object.values(maps)) map.watch([11.9, 57.6, 12.1, 57.8]);
    const news = maps.json.record(friendsChannel);
    scenes[relationship] = { driver, viewer, maps, news, photoId: photos[0].id };
  }

  const phone = await connect(driver);
  phone.goLiveAt(HERE);
  await settle(phone);
  await settle(...Object.values(scenes).flatMap(({ maps }) => Object.values(maps)));
  return scenes;
}

for (const [visibility, row] of Object.entries(TABLE)) {
  test(`a driver whose visibility is "${visibility}"`, async (t) => {
    const scenes = await arrange(visibility);
    for (const [relationship, allowed] of Object.entries(row)) {
      await t.test(`shows a ${relationship} viewer: ${allowed || 'nothing'}`, async () => {
        for (const [surface, reveals, look] of SURFACES) {
          const shown = Boolean(await look(scenes[relationship]));
          assert.equal(shown, allowed.split(' ').includes(reveals), surface);
        }
      });
    }
  });
}
