import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeFriend } from '@car-meet-map/contract/friends';
import { fromPosition, lengthOf } from '@car-meet-map/contract/paths';
import {
  createRoute,
  deleteRoute,
  exportGpx,
  getRoute,
  listRoutes,
  planRoute,
  rateRoute,
  replanRoute,
  updateRoute,
} from '@car-meet-map/contract/routes';
import * as fc from 'fast-check';
import { Engine } from '../src/geo/routing/engine.ts';
import { climbOf, joinLegs } from '../src/geo/routing/plan.ts';
import { block } from './support/block.ts';
import { refused } from './support/expect.ts';
import { befriend, startTestServer } from './support/server.ts';

const server = await startTestServer();
const STOPS = [
  { lat: 57.6995, lng: 11.945, label: 'Stigberget' },
  { lat: 57.689, lng: 11.908 },
  { lat: 57.7143, lng: 11.9345 },
];
const FAR_AWAY = { lat: 58.02, lng: 11.95 };
const AT_SEA = { lat: 57.65, lng: 11.72 };

const plan = (user, stops, rest) => user.call(planRoute, { body: { stops, ...rest } });
const create = (user, changes) =>
  user.call(createRoute, {
    body: { title: 'Loop', visibility: 'public', stops: STOPS, ...changes },
  });
const about = ({ id }, body) => ({ params: { routeId: id }, body });

test('a plan has a path, figures that agree with it, turns and 100 heights', async () => {
  const { path, distance_m, duration_s, climb_m, elevation_m, turns } = await plan(
    await server.signUp(),
    STOPS,
  );
  assert.ok(Math.abs(lengthOf(path.coordinates.map(fromPosition)) / distance_m - 1) < 0.01);
  assert.ok(distance_m > 7000 && distance_m < 14_000, `${distance_m} m`);
  assert.ok(duration_s > 400 && duration_s < 1800, `${duration_s} s`);
  assert.equal(elevation_m.length, 100);
  assert.ok(
    elevation_m.at(-1) > 35 && climb_m >= elevation_m.at(-1) - elevation_m[0],
    'It ends up a hill.',
  );
  assert.equal(
    turns.filter(({ instruction }) => instruction === 'You have reached stop 2.').length,
    1,
  );
  assert.ok(Math.abs(turns.at(-1).at_m - distance_m) < 50);
});

test('a change plans only the legs that it touches', async (t) => {
  const user = await server.signUp();
  const stops = [0, 1, 2, 3, 4].map((n) => ({ lat: 57.6985, lng: 11.94 + n * 0.008 }));
  await plan(user, stops.slice(0, 4));
  const route = t.mock.method(Engine.prototype, 'route');
  await plan(user, stops);
  await plan(user, stops.with(1, { lat: 57.695, lng: 11.95 }));
  assert.deepEqual(
    route.mock.calls.map((call) => call.arguments[1].length),
    [2, 2, 2],
  );
});

test('avoiding motorways takes a slower way', async () => {
  const user = await server.signUp();
  const stops = [
    { lat: 57.745, lng: 11.99 },
    { lat: 57.675, lng: 11.9985 },
  ];
  const [direct, scenic] = [
    await plan(user, stops),
    await plan(user, stops, { avoid_motorways: true }),
  ];
  assert.ok(scenic.duration_s > direct.duration_s);
});

test('the error names a stop that is far from any road, inside the region or outside', async () => {
  const user = await server.signUp();
  for (const stop of [FAR_AWAY, AT_SEA]) {
    const { message } = await refused(plan(user, STOPS.with(1, stop)), 422);
    assert.equal(message, 'Stop 2 is not near a road we know');
  }
});

test('a route needs 2 to 25 stops', async () => {
  const user = await server.signUp();
  for (const count of [1, 26]) {
    const { fields } = await refused(create(user, { stops: Array(count).fill(STOPS[0]) }), 400);
    assert.equal(fields.stops, 'A route needs 2 to 25 stops.');
  }
  assert.equal((await create(user, { stops: Array(25).fill(STOPS[0]) })).distance_m, 0);
});

test('a route that cannot be planned is saved with no invented path, and planned later', async () => {
  const user = await server.signUp();
  const route = await create(user, { stops: [STOPS[0], FAR_AWAY] });
  assert.partialDeepStrictEqual(route, {
    stops: [STOPS[0], FAR_AWAY],
    path: null,
    distance_m: null,
    elevation_m: null,
  });
  await refused(user.call(replanRoute, about(route)), 422);

  const mended = await user.call(updateRoute, about(route, { stops: STOPS }));
  const renamed = await user.call(updateRoute, about(route, { title: ' New\nname ' }));
  assert.deepEqual(renamed, { ...mended, title: 'New name' });
  assert.equal(
    (await user.call(replanRoute, about(route))).distance_m,
    (await plan(user, STOPS)).distance_m,
  );
});

test('a driver has one rating, even in a race, and an author has none', async () => {
  const [author, one, other] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const route = await create(author);
  const rate = (user, stars) => user.call(rateRoute, about(route, { stars }));
  assert.deepEqual(route.rating, { average: null, count: 0 });
  await Promise.all([rate(one, 4), rate(one, 4), rate(other, 5)]);
  assert.partialDeepStrictEqual(await rate(one, 2), {
    my_stars: 2,
    rating: { average: 3.5, count: 2 },
  });
  await refused(rate(author, 5), 403);
  await refused(rate(one, 6), 400);
  await refused(one.call(updateRoute, about(route, { title: 'Mine' })), 403);
  await refused(one.call(deleteRoute, about(route)), 403);
  await author.call(deleteRoute, about(route));
  await refused(one.call(getRoute, about(route)), 404);
});

test('a route is absent, on every surface, for whoever may not see it', async () => {
  const [author, friend, former, stranger, blocked] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => server.signUp()),
  );
  for (const user of [friend, former]) await befriend(author, user);
  const routes = {
    open: await create(author),
    secret: await create(author, { title: 'Secret', visibility: 'friends' }),
  };
  await author.call(removeFriend, { params: { userId: former.id } });
  await block(author, blocked);

  for (const [viewer, visible] of [
    [friend, 'open secret'],
    [former, 'open'],
    [stranger, 'open'],
    [blocked, ''],
  ]) {
    const lists = await Promise.all(
      ['community', 'friends', 'mine'].map((scope) =>
        viewer.call(listRoutes, { query: { scope } }),
      ),
    );
    for (const [name, route] of Object.entries(routes)) {
      const allowed = visible.includes(name);
      assert.equal(
        lists.some(({ items }) => items.some(({ id }) => id === route.id)),
        allowed,
      );
      for (const [endpoint, body] of [[getRoute], [exportGpx], [rateRoute, { stars: 3 }]]) {
        const call = viewer.call(endpoint, about(route, body));
        await (allowed ? call : refused(call, 404));
      }
    }
  }
  const page = await fetch(`${server.url}/r/${routes.secret.id}`);
  assert.equal(page.status, 404);
  assert.doesNotMatch(await page.text(), new RegExp(`Secret|${author.username}`));
});

test('the share page previews a public route, with its title as text', async () => {
  const { id } = await create(await server.signUp(), { title: '"><script>x</script>' });
  const page = await (await fetch(`${server.url}/r/${id}`)).text();
  assert.match(page, /og:title" content="&quot;&gt;&lt;script&gt;x/);
  assert.doesNotMatch(page, /<script>x/);
  assert.ok(page.includes(`href="/app/r/${id}"`));
});

test('gaps in the elevation are bridged, or there is no chart', () => {
  const height = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 900, max: 1000 }) },
    { weight: 1, arbitrary: fc.constant(NaN) },
  );
  const leg = fc.array(height, { minLength: 1, maxLength: 60, size: 'max' }).map((heights) => ({
    heights,
    metres: Math.max(0, heights.length * 30 - 40),
    seconds: 1,
    points: [],
    turns: [],
  }));
  const property = fc.property(fc.array(leg, { minLength: 1, maxLength: 5 }), (legs) => {
    const chart = joinLegs(legs).elevation_m;
    if (!legs.some(({ heights }) => heights.includes(NaN))) assert.ok(chart);
    return (
      !chart || (chart.length === 100 && chart.every((metres) => metres >= 900 && metres <= 1000))
    );
  });
  return fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the climb counts each hill from its foot to its top, and no ripple', () => {
  const slope = (from, to) =>
    Array.from({ length: Math.abs(to - from) + 1 }, (_, n) => from + n * Math.sign(to - from));
  assert.equal(
    climbOf([...slope(50, 16), ...slope(16, 30), ...slope(30, 26), ...slope(26, 34)]),
    18,
  );
  assert.equal(climbOf([...slope(0, 9), ...slope(9, 1), ...slope(1, 9)]), 17);
  assert.equal(climbOf([10, 14, 10, 14, 10, 14]), 0);
});
