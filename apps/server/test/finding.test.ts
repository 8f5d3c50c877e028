/** The ways to find other drivers: search, suggestions and QR links. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  declineFriendRequest,
  listFriends,
  listSuggestions,
  removeFriend,
  sendFriendRequest,
} from '@car-meet-map/contract/friends';
import { search } from '@car-meet-map/contract/search';
import { block } from './support/block.ts';
import { eventually } from './support/expect.ts';
import { hostMeet, LOT } from './support/meets.ts';
import { befriend, startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';

const FINGERPRINT = Array(32).fill('ab').join(':');
const server = await startTestServer({
  APPLE_APP_ID: 'ABCDE12345.app.club',
  ANDROID_CERT_SHA256: FINGERPRINT,
});

test('search matches word beginnings of drivers, meets and places, and places no driver', async () => {
  const [me, driver] = [
    await server.signUp(),
    await server.signUp('r34_lindholm', { visibility: 'everyone' }),
  ];
  (await connect(driver)).goLiveAt(LOT);
  const meet = await hostMeet(server, driver, { title: 'Lindhölm: Cars & Coffee' });
  const find = (q) => me.call(search, { query: { q, ...LOT } });

  const { users, meets, places } = await find(' LINDHOLM ');
  assert.deepEqual([users[0].id, meets[0].id], [driver.id, meet.id]);
  assert.match(places[0].label, /^Lindholm/);
  assert.doesNotMatch(JSON.stringify(users), /"(lat|lng|online)"/);
  for (const typed of ['@R34_lind', 'r34lind']) assert.equal((await find(typed)).users.length, 1);
  for (const typed of ['', 'offee', "%_'\\:*&|!"]) {
    const found = await find(typed);
    assert.deepEqual([found.users, found.meets], [[], []], typed);
  }

  await befriend(me, driver);
  await eventually(async () =>
    assert.match((await me.call(listFriends)).items[0].place_label, /, Gothenburg$/),
  );
});

test('search finds the exact name and a friend among hundreds of like names', async () => {
  const strangers = Array.from({ length: 300 }, (_, index) => ({
    email: `common${index}@example.com`,
    username: `common_a${index}`,
    created_at: new Date(),
  }));
  await server.db.insertInto('users').values(strangers).execute();
  const [me, friend] = [await server.signUp(), await server.signUp('common_z')];
  await befriend(me, friend);
  await server.signUp('', { username: 'common' });

  const { users } = await me.call(search, { query: { q: 'common' } });
  const names = users.map(({ username }) => username);
  assert.deepEqual([names.length, ...names.slice(0, 2)], [8, 'common', friend.username]);
});

test('search gives the nearest meets that I may see, however many private ones are nearer', async () => {
  const [me, host] = [await server.signUp(), await server.signUp()];
  const hostAt = (north, is_private) =>
    hostMeet(server, host, { title: 'Quarry', ...LOT, lat: LOT.lat + north, is_private });
  const [far, near] = [await hostAt(0.02, false), await hostAt(0.01, false)];
  for (let count = 0; count < 8; count++) await hostAt(0, true);

  const { meets } = await me.call(search, { query: { q: 'quarry', ...LOT } });
  assert.deepEqual(
    meets.map(({ id }) => id),
    [near.id, far.id],
  );
});

test('suggestions are friends of friends by mutual count, less anyone with a history', async () => {
  const names = ['me_', 'one', 'two', 'close', 'distant', 'asked', 'declined', 'former', 'blocked'];
  const [me, one, two, close, distant, asked, declined, former, blocked] = await Promise.all(
    names.map((name) => server.signUp(name)),
  );
  const hidden = await server.signUp('hidden', { visibility: 'hidden' });
  for (const other of [me, two, close, distant, asked, declined, former, blocked, hidden])
    await befriend(one, other);
  for (const other of [me, close]) await befriend(two, other);
  await me.call(sendFriendRequest, { body: { username: asked.username } });
  const request = await declined.call(sendFriendRequest, { body: { username: me.username } });
  await me.call(declineFriendRequest, { params: { requestId: request.id } });
  await befriend(me, former);
  await former.call(removeFriend, { params: { userId: me.id } });
  await block(blocked, me);

  const first = await me.call(listSuggestions, { query: { limit: 1 } });
  const rest = await me.call(listSuggestions, { query: { cursor: first.next } });
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ id, mutual_count }) => [id, mutual_count]),
    [
      [close.id, 2],
      [distant.id, 1],
    ],
  );
});

test("a QR code's page shows only the username, and phones are told to open the app", async () => {
  const user = await server.signUp('scanned', {
    visibility: 'everyone',
    contact_line: 'Ring me',
    type: 'JDM',
  });
  const get = (path) => fetch(server.url + path);
  const page = await (await get(`/u/${user.id}`)).text();
  assert.match(page, new RegExp(`content="noindex"[^]*<h1>${user.username}</h1>`));
  assert.doesNotMatch(page, /Ring me|JDM|1999/);

  assert.partialDeepStrictEqual(
    await (await get('/.well-known/apple-app-site-association')).json(),
    {
      applinks: { details: [{ appIDs: ['ABCDE12345.app.club'], components: [{ '/': '/u/*' }] }] },
    },
  );
  const [{ target }] = await (await get('/.well-known/assetlinks.json')).json();
  assert.deepEqual(target.sha256_cert_fingerprints, [FINGERPRINT.toUpperCase()]);
});
