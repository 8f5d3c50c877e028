import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  acceptFriendRequest,
  declineFriendRequest,
  listFriendRequests,
  listFriends,
  sendFriendRequest,
  withdrawFriendRequest,
} from '@car-meet-map/contract/friends';
import { DAY } from '@car-meet-map/contract/time';
import { getProfile } from '@car-meet-map/contract/users';
import { refused } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';

const server = await startTestServer();
const pair = async () => [await server.signUp(), await server.signUp()];
const ask = (user, { username }) => user.call(sendFriendRequest, { body: { username } });
const requests = async (user) => (await user.call(listFriendRequests)).items;
const friendIds = async (user) => (await user.call(listFriends)).items.map(({ id }) => id);
const profile = (viewer, { id }) => viewer.call(getProfile, { params: { userId: id } });

test('a request is pending until its addressee accepts, and then is mutual', async () => {
  const [one, other] = await pair();
  const request = await ask(one, { username: ` @${other.username.toUpperCase()} ` });
  assert.deepEqual(await ask(one, other), { id: request.id, status: 'pending' });
  assert.partialDeepStrictEqual(await requests(other), [
    { id: request.id, direction: 'incoming', user: { id: one.id } },
  ]);
  assert.equal((await profile(other, one)).relationship, 'request_received');

  const params = { requestId: request.id };
  await refused(one.call(acceptFriendRequest, { params }), 404);
  assert.equal((await other.call(acceptFriendRequest, { params })).status, 'accepted');
  assert.deepEqual([await friendIds(one), await friendIds(other)], [[other.id], [one.id]]);
  assert.deepEqual(await requests(one), []);
});

test('my own name and an unknown one are refused by their field', async () => {
  const user = await server.signUp();
  assert.match((await refused(ask(user, user), 400)).fields.username, /your own/);
  const unknown = await refused(ask(user, { username: 'nobody' }), 404);
  assert.equal(unknown.fields.username, 'No driver is called nobody.');
});

test('two crossed requests become one friendship, even in a race', async () => {
  const [one, other] = await pair();
  const results = await Promise.all([ask(one, other), ask(other, one)]);
  assert.deepEqual(results.map(({ status }) => status).toSorted(), ['accepted', 'pending']);
  assert.deepEqual(await friendIds(one), [other.id]);
});

test('declining is silent, and asking again reaches nobody for 30 days', async () => {
  const [one, other] = await pair();
  const params = { requestId: (await ask(one, other)).id };
  const before = await requests(one);
  await other.call(declineFriendRequest, { params });
  assert.deepEqual(await requests(one), before);
  assert.equal((await profile(one, other)).relationship, 'request_sent');

  await one.call(withdrawFriendRequest, { params });
  assert.deepEqual(await requests(one), []);
  server.clock.advance(29 * DAY);
  assert.equal((await ask(one, other)).status, 'pending');
  assert.deepEqual(await requests(other), []);

  server.clock.advance(DAY);
  await ask(one, other);
  assert.equal((await requests(other)).length, 1);
});

test('a withdrawn request cannot be accepted', async () => {
  const [one, other] = await pair();
  const params = { requestId: (await ask(one, other)).id };
  await one.call(withdrawFriendRequest, { params });
  await refused(other.call(acceptFriendRequest, { params }), 404);
});

test('a profile counts mutual friends', async () => {
  const [[one, other], shared] = [await pair(), await server.signUp()];
  await befriend(one, shared);
  await befriend(shared, other);
  assert.equal((await profile(one, other)).mutual_count, 1);
});

test('paging neither skips nor repeats while friends are added', async () => {
  const user = await server.signUp();
  const add = async (name) => befriend(user, await server.signUp(name));
  for (const name of ['bbb', 'ccc', 'ddd', 'eee']) await add(name);

  const first = await user.call(listFriends, { query: { limit: 2 } });
  await add('aaa');
  const second = await user.call(listFriends, { query: { limit: 2, cursor: first.next } });
  const names = [...first.items, ...second.items].map(({ username }) => username.slice(0, 3));
  assert.deepEqual(names, ['bbb', 'ccc', 'ddd', 'eee']);
  assert.equal(second.next, null);

  const error = await refused(user.call(listFriends, { query: { cursor: 'nonsense' } }), 400);
  assert.match(error.fields.cursor, /cursor/);
});
