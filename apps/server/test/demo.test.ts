import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { Api } from '@car-meet-map/client/api';
import { requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { cruiseChannel, enterMeetCruise, watchCruise } from '@car-meet-map/contract/cruises';
import { listFeed } from '@car-meet-map/contract/feed';
import { listFriends, sendFriendRequest } from '@car-meet-map/contract/friends';
import { metresBetween } from '@car-meet-map/contract/geometry';
import { listLiveMeets, listMeetsTonight } from '@car-meet-map/contract/meets';
import { listPings, sendPing } from '@car-meet-map/contract/pings';
import { listRoutes } from '@car-meet-map/contract/routes';
import { updateMe } from '@car-meet-map/contract/users';
import { BUNDLED } from '../src/geo/bundled.ts';
import { readRoads } from '../src/geo/roads.ts';
import { runCommand } from './support/command.ts';
import { freshStorage } from './support/database.ts';
import { eventually } from './support/expect.ts';
import { connect } from './support/socket.ts';

const { env, remove } = await freshStorage();
after(remove);

/** A point on a straight stretch is as far from its two ends as they are from each other. */
const isOn = ({ points }, place) =>
  points.some(
    (to, n) =>
      n > 0 &&
      metresBetween(points[n - 1], place) + metresBetween(place, to) <
        metresBetween(points[n - 1], to) + 2,
  );

test('simulated drivers follow the roads, accept requests and rate routes, and `serve` has none', async () => {
  const demo = runCommand([], env);
  const url = await demo.ready();
  const email = 'newcomer@example.com';
  await new Api({ baseUrl: url }).call(requestCode, { body: { email } });
  const body = { email, code: await demo.printed(/Mail for .*: (\d{6})/) };
  const { token } = await new Api({ baseUrl: url }).call(verifyCode, { body });
  const api = new Api({ baseUrl: url, token });
  await api.call(updateMe, { body: { username: 'newcomer' } });

  const { pins, watch, socket } = await connect({ url, token });
  watch(BUNDLED.bounds);
  // The cruise's cars set out once its route has been planned.
  await eventually(() => assert.equal(pins.size, 40), 90_000);
  const first = new Map(pins);
  await eventually(() => {
    for (const [id, pin] of pins) assert.ok(metresBetween(pin, first.get(id)) > 1);
  });
  const roads = await readRoads(BUNDLED.osmFile);
  for (const pin of pins.values()) {
    assert.ok(pin.simulated && roads.some((road) => isOn(road, pin)), pin.username);
  }

  await api.call(sendFriendRequest, { body: { username: 'r34_sim' } });
  await eventually(async () => {
    assert.partialDeepStrictEqual((await api.call(listFriends)).items, [{ online: true }]);
  });
  await api.call(sendPing, { body: {} });
  await eventually(async () => {
    const query = BUNDLED.centre;
    assert.equal((await api.call(listMeetsTonight, { query })).items.length, 3);
    assert.equal((await api.call(listLiveMeets, { query })).items.length, 1);
    assert.equal((await api.call(listPings)).items[0].answers.length, 1);
    const kinds = new Set((await api.call(listFeed)).items.map(({ kind }) => kind));
    assert.ok(kinds.has('friend_online') && kinds.has('route_posted'));
  }, 60_000);
  await eventually(async () => {
    const { items } = await api.call(listRoutes, { query: { scope: 'community' } });
    assert.equal(items.length, 4);
    for (const { title, distance_m, rating } of items) {
      assert.ok(distance_m > 1000 && rating.count >= 9 && rating.average >= 3, title);
    }
  });

  const [meet] = (await api.call(listLiveMeets, { query: BUNDLED.centre })).items;
  const cruise = await eventually(async () => {
    const joined = await api.call(enterMeetCruise, { params: { meetId: meet.id }, body: {} });
    assert.equal(joined.member_count, 7);
    return joined;
  });
  const cruising = new Set();
  socket.on(cruiseChannel, (message) => message.new && cruising.add(message.new.user_id));
  socket.send(watchCruise, { cruise_id: cruise.id });
  await eventually(() => assert.equal(cruising.size, 6));
  socket.close();
  assert.equal(await demo.stop(), 0);
  assert.doesNotMatch(demo.output(), /stumbled/);

  const serve = runCommand(['serve'], { ...env, DATA_DIR: join(env.DATA_DIR, 'demo') });
  assert.equal(await serve.exited, 1);
  assert.match(serve.output(), /holds the demo's simulated drivers/);
});
