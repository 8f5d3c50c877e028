import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut } from '@car-meet-map/contract/auth';
import { removeFriend, sendFriendRequest } from '@car-meet-map/contract/friends';
import * as meets from '@car-meet-map/contract/meets';
import { countUnreadNotices, listNotices, readNotices } from '@car-meet-map/contract/notices';
import { MINUTE } from '@car-meet-map/contract/time';
import { pushJob } from '../src/features/notices/delivery.ts';
import { eventually } from './support/expect.ts';
import { about, answer, hostMeet, idsOf } from './support/meets.ts';
import { catchPushes } from './support/push.ts';
import { befriend, startTestServer } from './support/server.ts';

const push = catchPushes();
const server = await startTestServer({}, { push });
const inbox = async (user) => (await user.call(listNotices)).items;
const bodies = (notices) => notices.map(({ body }) => body);

async function withPush(name) {
  const user = await server.signUp(name);
  await push.register(user);
  return user;
}

test('a crowd of answers is one buzz now, and one more for all the rest', async () => {
  const host = await withPush('host');
  const meet = await hostMeet(server, host);
  const guests = await Promise.all(Array.from({ length: 12 }, () => server.signUp()));
  await answer(guests[0], meet);
  await Promise.all(guests.slice(1).map((guest) => answer(guest, meet)));

  const first = `${guests[0].username} is going to Friday Night`;
  await eventually(() =>
    assert.deepEqual(push.to(host), [
      { title: 'New answer', body: first, data: { type: 'rsvp', meet_id: meet.id } },
    ]),
  );
  const notices = await host.call(listNotices);
  assert.deepEqual(bodies(notices.items), ['11 more answers to Friday Night', first]);

  const rows = await server.db
    .selectFrom('notices')
    .select('push_at')
    .where('user_id', '=', host.id)
    .orderBy('push_at')
    .execute();
  assert.equal(rows[1].push_at - rows[0].push_at, 10 * MINUTE);
  await pushJob(server.context).run({ noticeIds: idsOf(notices) });
  assert.deepEqual(bodies(push.to(host)), [first, '11 more answers to Friday Night']);

  assert.deepEqual(await host.call(countUnreadNotices), { count: 2 });
  await host.call(readNotices, { body: { newest_id: notices.items[0].id } });
  assert.deepEqual(await host.call(countUnreadNotices), { count: 0 });
});

test('a comment whose reply was lost, retried twice, is one comment and one push', async () => {
  const [host, guest] = [await withPush('host'), await server.signUp()];
  const meet = await hostMeet(server, host);
  const post = () =>
    guest.call(meets.postComment, { ...about(meet, { body: 'Trailer?' }), idempotencyKey: 'once' });
  const replies = [await post(), ...(await Promise.all([post(), post()]))];
  assert.deepEqual(replies, [replies[0], replies[0], replies[0]]);
  assert.equal((await host.call(meets.listComments, about(meet))).items.length, 1);
  const expected = [`${guest.username} on Friday Night: Trailer?`];
  assert.deepEqual(bodies(await inbox(host)), expected);
  await eventually(() => assert.deepEqual(bodies(push.to(host)), expected));
});

test('guests hear of a move, a new time, an announcement and a cancellation', async () => {
  const [host, guest] = [await withPush('host'), await withPush('guest')];
  const meet = await hostMeet(server, host, { starts_at: '2099-03-19T20:00' });
  await answer(guest, meet, 'interested');
  await host.call(meets.updateMeet, about(meet, { description: 'Not worth a buzz' }));
  await host.call(
    meets.updateMeet,
    about(meet, { lat: 57.71, lng: 11.94, place_label: 'North lot' }),
  );
  await host.call(meets.updateMeet, about(meet, { starts_at: '2099-03-19T21:00' }));
  await host.call(meets.announce, about(meet, { body: 'No revving' }));
  await host.call(meets.cancelMeet, about(meet));

  const expected = [
    'Friday Night is now at North lot',
    'Friday Night has new times. Its start is Thu 19 Mar, 21:00 GMT+1',
    'Friday Night: No revving',
    'Friday Night is off',
  ];
  await eventually(() => assert.deepEqual(bodies(push.to(guest)), expected));
  assert.deepEqual(bodies(await inbox(guest)), expected.toReversed());
});

test('an invitation carries the code to friends only, and dies with the code', async () => {
  const [host, friend, former, stranger] = await Promise.all(
    ['host', 'a_', 'b_', 'c_'].map((name) => server.signUp(name)),
  );
  for (const other of [friend, former]) await befriend(other, host);
  const meet = await hostMeet(server, host, { is_private: true });
  const invite = () =>
    host.call(meets.inviteFriends, about(meet, { user_ids: [friend.id, former.id, stranger.id] }));
  await invite();
  await invite();
  await host.call(removeFriend, { params: { userId: former.id } });

  const [notice, ...more] = await inbox(friend);
  assert.deepEqual(notice.data, { type: 'invitation', meet_id: meet.id, code: meet.join_code });
  assert.doesNotMatch(notice.body, /Friday/);
  assert.deepEqual([more, await inbox(former), await inbox(stranger)], [[], [], []]);
  await host.call(meets.replaceJoinCode, about(meet));
  assert.deepEqual(await inbox(friend), []);
});

test('a retry goes only to those who still wait and may still know', async () => {
  const host = await server.signUp('host');
  const [reached, flaky, removed, signedOut] = await Promise.all(
    ['a_', 'b_', 'c_', 'd_'].map(withPush),
  );
  const meet = await hostMeet(server, host);
  for (const guest of [reached, flaky, removed, signedOut]) await answer(guest, meet);

  const [trying, outage] = [Promise.withResolvers(), Promise.withResolvers()];
  push.beforeSending = async (token) => {
    if (token === reached.token) return;
    trying.resolve();
    await outage.promise;
    throw new Error('The push service is down.');
  };
  await host.call(meets.announce, about(meet, { body: 'Gate code 1234' }));
  await trying.promise;
  await host.call(meets.removeGuest, { params: { meetId: meet.id, userId: removed.id } });
  await signedOut.call(signOut);
  push.beforeSending = async () => {};
  outage.resolve();

  await eventually(() => assert.equal(push.to(flaky).length, 1));
  assert.deepEqual(
    [reached, removed, signedOut].map((user) => push.to(user).length),
    [1, 0, 0],
  );
});

test('a friend request buzzes once', async () => {
  const [asker, asked] = [await server.signUp(), await withPush('asked')];
  for (let times = 0; times < 2; times++)
    await asker.call(sendFriendRequest, { body: { username: asked.username } });
  assert.deepEqual(bodies(await inbox(asked)), [`${asker.username} wants to be friends`]);
  await eventually(() =>
    assert.deepEqual(push.to(asked)[0].data, { type: 'friend_request', sender_id: asker.id }),
  );
});
