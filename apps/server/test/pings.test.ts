import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFriends } from '@car-meet-map/contract/friends';
import { listNotices } from '@car-meet-map/contract/notices';
import {
  answerPing,
  listPings,
  mutePings,
  sendPing,
  unmutePings,
} from '@car-meet-map/contract/pings';
import { MINUTE } from '@car-meet-map/contract/time';
import { eventually, refused } from './support/expect.ts';
import { catchPushes } from './support/push.ts';
import { befriend, startTestServer } from './support/server.ts';

const push = catchPushes();
const server = await startTestServer({}, { push });
const ping = (user, message, idempotencyKey) =>
  user.call(sendPing, { body: { message }, idempotencyKey });
const pingsOf = async (user) => (await user.call(listPings)).items;

test('friends get a ping and answer it, unless they muted its sender', async () => {
  const [sender, keen, tired, muting, stranger] = await Promise.all(
    ['sender', 'keen', 'tired', 'muting', 'stranger'].map((name) => server.signUp(name)),
  );
  for (const friend of [keen, tired, muting]) await befriend(friend, sender);
  for (const user of [keen, muting, stranger]) await push.register(user);
  await muting.call(mutePings, { params: { userId: sender.id } });
  assert.equal((await muting.call(listFriends)).items[0].muted, true);

  await refused(ping(sender, 'x'.repeat(81)), 400);
  const { id } = await ping(sender, 'Harbour in 20');
  const payload = {
    title: 'Crew ping',
    body: `${sender.username}: Harbour in 20`,
    data: { type: 'ping', sender_id: sender.id },
  };
  await eventually(() => assert.deepEqual(push.to(keen), [payload]));

  const reply = (user, answer) =>
    user.call(answerPing, { params: { pingId: id }, body: { answer } });
  await muting.call(unmutePings, { params: { userId: sender.id } });
  for (const user of [muting, stranger]) {
    assert.deepEqual([push.to(user), await pingsOf(user)], [[], []]);
    await refused(reply(user, 'in'), 404);
  }
  await reply(keen, 'in');
  assert.equal((await reply(tired, 'out')).answers.length, 1);
  assert.deepEqual(
    (await pingsOf(sender))[0].answers.map(({ user, answer }) => [user.id, answer]),
    [
      [keen.id, 'in'],
      [tired.id, 'out'],
    ],
  );
  assert.equal((await sender.call(listNotices)).items.at(-1).body, `${keen.username} is in`);
});

test('the limit holds in a race and across a restart, but a retry gets its first success', async () => {
  const sender = await server.signUp();
  const race = await Promise.allSettled(['a', 'b', 'c'].map((key) => ping(sender, '', key)));
  const won = race.findIndex(({ status }) => status === 'fulfilled');
  assert.deepEqual(
    race.flatMap(({ reason }) => reason?.status ?? []),
    [429, 429],
  );

  await server.restart();
  server.clock.advance(4 * MINUTE);
  assert.deepEqual(await ping(sender, '', 'abc'[won]), race[won].value);
  const { message, retryAfterSeconds } = await refused(ping(sender), 429);
  assert.match(message, /Try again in [56] min/);
  assert.ok(retryAfterSeconds <= 360);
  server.clock.advance(6 * MINUTE);
  await ping(sender);
});
