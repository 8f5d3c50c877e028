/** One table of relationship and setting, tried on every surface that shows a driver. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unblockDriver } from '@car-meet-map/contract/blocks';
import { listFeed } from '@car-meet-map/contract/feed';
import {
  friendsChannel,
  listFriends,
  listSuggestions,
  removeFriend,
  sendFriendRequest,
} from '@car-meet-map/contract/friends';
import { boxAround } from '@car-meet-map/contract/geometry';
import { getMeet, listComments, listGuests, listMeetsTonight } from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { getAvatar, putAvatar } from '@car-meet-map/contract/photos';
import { listPings, sendPing } from '@car-meet-map/contract/pings';
import { createRoute, getRoute, listRoutes } from '@car-meet-map/contract/routes';
import { search } from '@car-meet-map/contract/search';
import { getProfile } from '@car-meet-map/contract/users';
import { addVehiclePhoto, getVehiclePhoto, listVehicles } from '@car-meet-map/contract/vehicles';
import { addZone } from '@car-meet-map/contract/zones';
import { ORDERS } from '../../src/features/moderation/orders.ts';
import { block } from './block.ts';
import { eventually } from './expect.ts';
import { about, answer, comment, hostMeet } from './meets.ts';
import { photo } from './photos.ts';
import { befriend } from './server.ts';
import { settle } from './settle.ts';
import { connect } from './socket.ts';

/**
 * What a viewer gets. `name` also stands for what the driver does in public, and `crew` for what
 * they share with friends. A former friend, and one who was blocked and unblocked, are strangers
 * like one who has only asked, but are never suggested. With a block either way, a viewer gets
 * nothing under any setting.
 */
const TABLE = {
  everyone: {
    friend: 'name garage contact crew online pin place',
    stranger: 'name garage contact pin suggestion',
  },
  friends: {
    friend: 'name garage contact crew online pin place',
    stranger: 'name suggestion',
  },
  hidden: {
    friend: 'name garage contact crew',
    stranger: 'name',
  },
  'everyone, with the contact line for friends': {
    friend: 'name garage contact crew online pin place',
    stranger: 'name garage pin suggestion',
  },
  'everyone, inside a privacy zone': {
    friend: 'name garage contact crew online',
    stranger: 'name garage contact suggestion',
  },
  'everyone, but suspended': { friend: '', stranger: '' },
};

function viewersOf({ friend, stranger }) {
  const known = stranger.replace(' suggestion', '');
  const strangers = { stranger, asked: known, former: known, unblocked: known };
  return { friend, ...strangers, blocked: '', blocker: '' };
}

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
    await block(driver, viewer);
  },
  async unblocked(driver, viewer) {
    await RELATE.blocked(driver, viewer);
    await driver.call(unblockDriver, { params: { userId: viewer.id } });
  },
  async blocker(driver, viewer) {
    await befriend(driver, viewer);
    await block(viewer, driver);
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

/** Whether the driver is anywhere in the reply. */
const names = (endpoint, inputFor) => async (scene) => {
  const reply = await orMissing(scene.viewer.call(endpoint, inputFor?.(scene)));
  return JSON.stringify(reply ?? '').includes(scene.driver.id);
};
const inFeed =
  (kind) =>
  async ({ driver, viewer, here }) => {
    const { items } = await viewer.call(listFeed, { query: here });
    return items.some((item) => item.kind === kind && item.actor_id === driver.id);
  };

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
  ['contact line', 'contact', async (scene) => (await profileOf(scene))?.contact_line],
  [
    'vehicle photo',
    'garage',
    ({ viewer, photoId }) => orMissing(viewer.call(getVehiclePhoto, { params: { photoId } })),
  ],
  ['compact socket', 'pin', ({ driver, maps }) => maps.compact.pins.has(driver.id)],
  ['JSON socket', 'pin', ({ driver, maps }) => maps.json.pins.has(driver.id)],
  ['last seen', 'place', async (scene) => (await friendRow(scene))?.last_seen],
  ['online dot', 'online', async (scene) => (await friendRow(scene))?.online],
  [
    'online event',
    'online',
    ({ news }) => news.findLast(({ event }) => event === 'ONLINE')?.online,
  ],
  ['wide map', 'pin', ({ driver, maps, counts }) => maps.wide.pins.has(driver.id) || counts()],
  ['search', 'name', names(search, ({ driver }) => ({ query: { q: driver.username } }))],
  ['meet', 'name', names(getMeet, ({ meet }) => about(meet))],
  ['meets tonight', 'name', names(listMeetsTonight, ({ here }) => ({ query: here }))],
  ["comment on another's meet", 'name', names(listComments, ({ party }) => about(party))],
  ["guest of another's meet", 'online', names(listGuests, ({ party }) => about(party))],
  ['public route', 'name', names(getRoute, ({ routes }) => ({ params: routes.public }))],
  ['route list', 'name', names(listRoutes)],
  ['friends-only route', 'crew', names(getRoute, ({ routes }) => ({ params: routes.friends }))],
  ['ping', 'crew', names(listPings)],
  ['inbox', 'crew', names(listNotices)],
  ['suggestion', 'suggestion', names(listSuggestions)],
  ['feed: posted nearby', 'name', inFeed('route_posted')],
  ['feed: came online', 'online', inFeed('friend_online')],
  ['feed: joined a meet', 'online', inFeed('meet_joined')],
];

async function publish(server, driver, here) {
  const [{ id: vehicleId }] = (await driver.call(listVehicles)).items;
  const body = await photo();
  await driver.call(putAvatar, { params: { userId: driver.id }, body });
  const { photos } = await driver.call(addVehiclePhoto, { params: { vehicleId }, body });

  const routes = {};
  for (const visibility of ['public', 'friends']) {
    const route = { title: 'Loop', visibility, stops: [here, { ...here, lng: 20.1 }] };
    routes[visibility] = { routeId: (await driver.call(createRoute, { body: route })).id };
  }
  const meet = await hostMeet(server, driver, here);
  const party = await hostMeet(server, await server.signUp('host'), here);
  await answer(driver, party);
  await comment(driver, party);
  return { photoId: photos[0].id, routes, meet, party };
}

/** Stalls the queue with a push of its own. The result lets it go, and waits until it is empty. */
async function holdPushes(server, push) {
  const [first, last] = [await server.signUp(), await server.signUp()];
  await befriend(first, last);
  for (const user of [first, last]) await push.register(user);
  const [reached, held] = [Promise.withResolvers(), Promise.withResolvers()];
  push.beforeSending = () => (reached.resolve(), held.promise);
  await first.call(sendPing, { body: {} });
  await reached.promise;
  return async () => {
    await last.call(sendPing, { body: {} });
    held.resolve();
    await eventually(() => assert.equal(push.to(first).length, 1));
  };
}

const PUSHES = [
  'push',
  'crew',
  ({ driver, viewer, push }) => JSON.stringify(push.to(viewer)).includes(driver.id),
];

let scenesArranged = 0;

/** Each setting has a part of the world to itself, so that a count is of its driver alone. */
async function arrange(
  server,
  setting,
  { driverVia = (user) => user, viewerVia = (user) => user, push },
) {
  const here = { lat: 6 * scenesArranged++, lng: 20 };
  const driver = driverVia(
    await server.signUp('driver', {
      visibility: setting.split(',')[0],
      contact_friends_only: setting.includes('contact line'),
      contact_line: 'Hi',
      type: 'JDM',
    }),
  );
  if (setting.includes('zone')) await driver.call(addZone, { body: { ...here, radius_m: 200 } });
  const mutual = await server.signUp('mutual');
  await befriend(mutual, driver);

  const scenes = {};
  for (const [relationship, relate] of Object.entries(RELATE)) {
    const viewer = viewerVia(await server.signUp('viewer'));
    await relate(driver, viewer);
    await befriend(mutual, viewer);
    await push?.register(viewer);
    const [compact, json, wide] = await Promise.all(
      [true, false, true].map((isCompact) => connect(viewer, { compact: isCompact })),
    );
    for (const map of [compact, json]) map.watch(boxAround(here, 5000));
    const counts = () => wide.presence.findLast(({ event }) => event === 'COUNTS')?.counts.length;
    const news = json.record(friendsChannel);
    scenes[relationship] = { driver, viewer, here, maps: { compact, json, wide }, news, counts };
  }

  const published = await publish(server, driver, here);
  const phone = await connect(driver);
  phone.goLiveAt(here);
  await settle(phone);
  // Another process knows that the driver is online only once that is saved.
  if (setting !== 'hidden') {
    await eventually(async () => assert.ok((await friendRow(scenes.friend)).online));
  }
  const releasePushes = push && (await holdPushes(server, push));
  await driver.call(sendPing, { body: {} });
  if (setting.includes('suspended')) {
    await ORDERS['account suspend'](server.context, driver.id);
    await eventually(() => assert.equal(phone.socket.status, 'signed_out'));
    await settle(scenes.friend.maps.json);
  }
  await releasePushes?.();
  for (const scene of Object.values(scenes)) {
    Object.assign(scene, published, { push });
    scene.maps.wide.watch(boxAround(here, 200_000));
  }
  await settle(...Object.values(scenes).flatMap(({ maps }) => Object.values(maps)));
  return scenes;
}

/** `driverVia` and `viewerVia` send a user to another process. `push` catches the server's pushes. */
export function testAccessTable(server, options = {}) {
  const surfaces = options.push ? [...SURFACES, PUSHES] : SURFACES;
  for (const [setting, row] of Object.entries(TABLE)) {
    test(`a driver whose visibility is ${setting}`, async (t) => {
      const scenes = await arrange(server, setting, options);
      for (const [relationship, allowed] of Object.entries(viewersOf(row))) {
        await t.test(`${relationship} sees: ${allowed || 'nothing'}`, async () => {
          for (const [surface, reveals, look] of surfaces) {
            const shown = () => look(scenes[relationship]);
            // What is allowed may still be on its way from another process.
            if (allowed.split(' ').includes(reveals))
              await eventually(async () => assert.ok(await shown(), surface));
            else assert.ok(!(await shown()), surface);
          }
        });
      }
    });
  }
}
