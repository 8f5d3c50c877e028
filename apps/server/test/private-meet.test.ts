/** To an outsider, a private meet answers exactly as a missing one, on every surface. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listFeed } from '@car-meet-map/contract/feed';
import * as meets from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { search } from '@car-meet-map/contract/search';
import { block } from './support/block.ts';
import { eventually } from './support/expect.ts';
import { about, answer, comment, hostMeet, LOT } from './support/meets.ts';
import { catchPushes } from './support/push.ts';
import { befriend, startTestServer } from './support/server.ts';
import { roundTrip } from './support/settle.ts';
import { connect } from './support/socket.ts';

const push = catchPushes();
const server = await startTestServer({}, { push });
const [host, guest] = [await server.signUp('host'), await server.signUp('guest')];
const meet = await hostMeet(server, host, { title: 'Secret Garage', is_private: true });
const enter = async (user) =>
  answer(user, await user.call(meets.joinMeet, { body: { code: meet.join_code } }));

const OUTSIDERS = {
  stranger: async () => {},
  "host's and guest's friend": (user) => Promise.all([befriend(user, host), befriend(user, guest)]),
  async 'removed guest'(user) {
    await enter(user);
    await host.call(meets.removeGuest, { params: { meetId: meet.id, userId: user.id } });
  },
  async 'blocked guest'(user) {
    await enter(user);
    await block(host, user);
  },
};

async function arrive(relate) {
  const user = await server.signUp();
  await push.register(user);
  await relate(user);
  const client = await connect(user);
  const heard = [meets.commentsChannel, meets.rsvpsChannel].map(client.record);
  for (const { subscribe } of meets.MEET_SUBSCRIPTIONS)
    client.send(subscribe, { meet_id: meet.id });
  await roundTrip(client);
  return { user, client, heard };
}

const LISTS = {
  tonight: ({ user }) => user.call(meets.listMeetsTonight, { query: LOT }),
  mine: ({ user }) => user.call(meets.listMyMeets),
  map: ({ user }) =>
    user.call(meets.listMeetsInBox, { query: { west: 11, south: 57, east: 13, north: 58 } }),
  search: ({ user }) => user.call(search, { query: { q: 'secret' } }),
  feed: ({ user }) => user.call(listFeed, { query: LOT }),
  inbox: ({ user }) => user.call(listNotices),
  push: ({ user }) => push.to(user),
  socket: ({ client, heard }) => roundTrip(client).then(() => heard),
};
const mentionsMeet = async (look, person) => JSON.stringify(await look(person)).includes(meet.id);

const insider = await arrive(enter);
const outsiders = [];
for (const [name, relate] of Object.entries(OUTSIDERS))
  outsiders.push([name, await arrive(relate)]);
await enter(guest);
await comment(guest, meet);
await host.call(meets.announce, about(meet, { body: 'Side gate' }));

test('a guest finds it on every surface', async () => {
  for (const [surface, look] of Object.entries(LISTS)) {
    await eventually(async () => assert.ok(await mentionsMeet(look, insider), surface));
  }
});

/** A body that every endpoint about a meet would accept. */
const BODY = { state: 'going', body: 'Hi', created_at: 'now', user_ids: [host.id] };
const addressed = Object.values(meets).filter(({ path }) => path?.includes?.('{meetId}'));

async function ask(user, { method, path }, meetId) {
  const address = path.replace('{meetId}', meetId).replace(/\{\w+\}/, guest.id);
  const response = await fetch(server.url + address, {
    method,
    headers: user && { authorization: `Bearer ${user.token}` },
    body: ['GET', 'DELETE'].includes(method) ? undefined : JSON.stringify(BODY),
  });
  return [response.status, (await response.text()).replaceAll(meetId, 'ID')];
}

for (const [name, outsider] of outsiders) {
  test(`it is absent for a ${name}`, async () => {
    for (const [surface, look] of Object.entries(LISTS)) {
      assert.equal(await mentionsMeet(look, outsider), false, surface);
    }
    assert.ok(addressed.length > 10);
    for (const endpoint of addressed) {
      const reply = await ask(outsider.user, endpoint, meet.id);
      assert.equal(reply[0], 404, endpoint.path);
      assert.deepEqual(reply, await ask(outsider.user, endpoint, randomUUID()), endpoint.path);
    }
  });
}

test('its invitation link reveals nothing to a preview, and hands the code on', async () => {
  const page = { method: 'GET', path: `/m/{meetId}?code=${meet.join_code}` };
  const reply = await ask(undefined, page, meet.id);
  assert.deepEqual(reply, await ask(undefined, page, randomUUID()));
  assert.match(reply[1], new RegExp(`href="/app/m/ID\\?code=${meet.join_code}"`));
  assert.doesNotMatch(reply[1], new RegExp(`<meta[^>]*${meet.join_code}`));
});
