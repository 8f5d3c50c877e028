import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { blockDriver, listBlocks, unblockDriver } from '@car-meet-map/contract/blocks';
import {
  acceptFriendRequest,
  friendsChannel,
  listFriendRequests,
  listFriends,
  removeFriend,
  sendFriendRequest,
} from '@car-meet-map/contract/friends';
import { joinMeet } from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { getProfile } from '@car-meet-map/contract/users';
import { eventually, refused } from './support/expect.ts';
import { answer, comment, hostMeet, reread } from './support/meets.ts';
import { befriend, startTestServer } from './support/server.ts';
import { settle } from './support/settle.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();
const about = ({ id }) => ({ params: { userId: id } });
const pair = (profile) =>
  Promise.all([server.signUp('ann', profile), server.signUp('bo', profile)]);

test('a block ends the friendship, and unblocking does not bring it back', async () => {
  const [ann, bo] = await pair();
  await befriend(ann, bo);
  await ann.call(blockDriver, about(bo));
  await ann.call(blockDriver, about(bo));
  const [listed, ...others] = (await ann.call(listBlocks)).items;
  assert.deepEqual([listed.id, listed.username, others], [bo.id, bo.username, []]);
  assert.deepEqual((await bo.call(listBlocks)).items, []);

  await ann.call(unblockDriver, about(bo));
  assert.equal((await bo.call(getProfile, about(ann))).relationship, 'none');
  assert.deepEqual((await ann.call(listFriends)).items, []);
  assert.deepEqual((await ann.call(listBlocks)).items, []);
});

test('a block drops an open request, and refuses a new one as if the name were unknown', async () => {
  const [ann, bo] = await pair();
  const ask = (username) => bo.call(sendFriendRequest, { body: { username } });
  const { id } = await ask(ann.username);
  await ann.call(blockDriver, about(bo));

  const [blocked, unknown] = [
    await refused(ask(ann.username), 404),
    await refused(ask('nil'), 404),
  ];
  assert.equal(blocked.message.replace(ann.username, 'nil'), unknown.message);
  await ann.call(unblockDriver, about(bo));
  await refused(ann.call(acceptFriendRequest, { params: { requestId: id } }), 404);
  assert.deepEqual((await bo.call(listFriendRequests)).items, []);
});

test('the blocked driver hears what an unfriended one does, and a stranger nothing', async () => {
  async function heardAfter(relate, endpoint) {
    const [ann, bo] = await pair();
    await relate?.(ann, bo);
    const phone = await connect(bo);
    const events = phone.record(friendsChannel);
    await ann.call(endpoint, about(bo));
    await settle(phone);
    return events.map(({ event }) => event);
  }
  assert.deepEqual(await heardAfter(befriend, blockDriver), ['CHANGED']);
  assert.deepEqual(await heardAfter(befriend, removeFriend), ['CHANGED']);
  assert.deepEqual(await heardAfter(undefined, blockDriver), []);
});

test('pins leave both open maps, and return only when both blocks are lifted', async () => {
  const [ann, bo] = await pair({ visibility: 'everyone' });
  const phones = [await connect(ann), await connect(bo)];
  const shown = () => phones.map(({ pins }) => pins.size);
  for (const phone of phones) {
    phone.watch([11.9, 57.6, 12.1, 57.8]);
    phone.goLiveAt({ lat: 57.7, lng: 11.97 });
  }
  await eventually(() => assert.deepEqual(shown(), [1, 1]));

  await ann.call(blockDriver, about(bo));
  await eventually(() => assert.deepEqual(shown(), [0, 0]));
  await bo.call(blockDriver, about(ann));
  await ann.call(unblockDriver, about(bo));
  await settle(...phones);
  assert.deepEqual(shown(), [0, 0]);

  await bo.call(unblockDriver, about(ann));
  await eventually(() => assert.deepEqual(shown(), [1, 1]));
});

test('blocking myself or nobody is refused', async () => {
  const ann = await server.signUp();
  await refused(ann.call(blockDriver, about(ann)), 400);
  await refused(ann.call(blockDriver, about({ id: randomUUID() })), 404);
});

test("unblocking restores no place at the other's meets, and no notice", async () => {
  const [ann, bo] = await pair();
  const join = (user, { join_code }) => user.call(joinMeet, { body: { code: join_code } });
  const [anns, bos] = await Promise.all(
    [ann, bo].map((host) => hostMeet(server, host, { is_private: true })),
  );
  await answer(bo, await join(bo, anns));
  await answer(ann, await join(ann, bos));
  await comment(bo, anns);

  await ann.call(blockDriver, about(bo));
  await ann.call(unblockDriver, about(bo));
  assert.equal((await reread(ann, anns)).rsvp_counts.going, 0);
  for (const user of [ann, bo]) assert.deepEqual((await user.call(listNotices)).items, []);
  await refused(reread(ann, bos), 404);
  await refused(join(bo, anns), 404);
  assert.equal((await join(ann, bos)).my_rsvp, 'none');
});
