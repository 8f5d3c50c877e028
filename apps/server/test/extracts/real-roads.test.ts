/** On real extracts, all installed together. TEST_GEO_DIR names their folder; see docs/regions.md. */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { fromPosition } from '@car-meet-map/contract/paths';
import { reversePlace, searchPlaces } from '@car-meet-map/contract/places';
import { planRoute } from '@car-meet-map/contract/routes';
import { runCommand } from '../support/command.ts';
import { eventually, refused } from '../support/expect.ts';
import { recordAndImport } from '../support/gpx.ts';
import { startTestServer } from '../support/server.ts';
import { openMap } from '../support/tiles.ts';

const folder = process.env.TEST_GEO_DIR;
assert.ok(folder, 'Set TEST_GEO_DIR to the folder of map extracts.');

const server = await startTestServer();
const user = await server.signUp();
const at = (lat, lng) => ({ lat, lng });
const plan = (...stops) => user.call(planRoute, { body: { stops } });
const search = async (q, near) =>
  (await user.call(searchPlaces, { query: { q, ...near } })).results;

test('five extracts install side by side', async () => {
  for (const name of ['andorra', 'monaco', 'moscow', 'north-bayreuth', 'baltimore']) {
    const files = [
      '--osm',
      join(folder, `${name}.osm.pbf`),
      '--elevation',
      join(folder, 'elevation'),
    ];
    const command = runCommand(['region', 'add', name, ...files], {
      DATA_DIR: server.settings.DATA_DIR,
    });
    assert.equal(await command.exited, 0, command.output());
  }
  await server.sweep();
  const loaded = server.db.selectFrom('place_sets').select('id').where('complete', '=', true);
  await search('');
  await eventually(async () => assert.equal((await loaded.execute()).length, 6), 120_000);
});

// The distances that GraphHopper's own tests expect on these files.
for (const [name, from, to, metres] of [
  ['Andorra', at(42.56819, 1.603231), at(42.571034, 1.520662), 17_708],
  ['Monaco', at(43.730729, 7.42135), at(43.727697, 7.419199), 2580],
  ['Monaco, with a one-way street', at(43.729445, 7.415063), at(43.728856, 7.41472), 103],
  ['Monaco, against it', at(43.728856, 7.41472), at(43.729445, 7.415063), 320],
  ['Moscow', at(55.818702, 37.595564), at(55.818536, 37.595848), 1114],
  ['North Bayreuth', at(49.975845, 11.522598), at(50.026821, 11.497364), 6685],
]) {
  test(`${name}: within 3% of ${metres} m`, async () => {
    const { distance_m } = await plan(from, to);
    assert.ok(Math.abs(distance_m / metres - 1) <= 0.03, `${distance_m} m`);
  });
}

test('the profile goes through the Envalira tunnel, not over the mountain', async () => {
  const start = at(42.5575, 1.688);
  const assertPeak = async (end, metres) => {
    const peak = Math.max(...(await plan(start, end)).elevation_m);
    assert.ok(Math.abs(peak - metres) < 25, `It peaks at ${peak} m.`);
  };
  // In this extract the tunnel ends at its east portal, and only the pass leads on to the border.
  await assertPeak(at(42.546786, 1.733155), 2050);
  await assertPeak(at(42.548691, 1.732613), 2408);
  // France is left out, so this point is 906 m from the last road.
  assert.match((await refused(plan(start, at(42.553, 1.742)), 422)).message, /^Stop 2 /);
});

test('a chart crosses voids and tile edges without a hole, and none is made up', async () => {
  const lowest = async (...stops) => Math.min(...(await plan(...stops)).elevation_m);
  assert.ok((await lowest(at(42.4637, 1.4913), at(42.6235, 1.5365))) > 800);
  assert.ok((await lowest(at(49.975845, 11.522598), at(50.026821, 11.497364))) > 280);
  assert.equal((await plan(at(55.818702, 37.595564), at(55.818536, 37.595848))).elevation_m, null);
});

test('recorded drives in the mountains and the city are followed', async () => {
  for (const [seed, ...stops] of [
    [
      1,
      at(42.5078, 1.5211),
      at(42.556, 1.533),
      at(42.567, 1.599),
      at(42.535, 1.582),
      at(42.5078, 1.5211),
    ],
    [2, at(43.7307, 7.4213), at(43.7395, 7.4275), at(43.7277, 7.4192)],
  ]) {
    const { share, lengthRatio } = await recordAndImport(user, stops, seed);
    assert.ok(
      share >= 0.95 && lengthRatio < 1.15,
      `seed ${seed}: ${share} followed, ${lengthRatio} as long`,
    );
  }
});

test('harbours are sea, and the streets beside them are on land', async () => {
  const { surfaceAt } = await openMap(server);
  for (const [name, lat, lng, surface] of [
    ["Monaco's Port Hercule", 43.7352, 7.4245, 'sea'],
    ['Monaco-Ville', 43.7311, 7.4212, 'ground'],
    ["Baltimore's harbour, off Fells Point", 39.2772, -76.585, 'sea'],
    ['Locust Point', 39.2655, -76.5855, 'ground'],
  ]) {
    assert.equal(await surfaceAt(lat, lng), surface, name);
  }
});

test('house numbers, car parks, fuel and towns are found', async () => {
  const [baltimore, bayreuth] = [at(39.29, -76.6), at(49.99, 11.55)];
  for (const [typed, near, label] of [
    ['625 south president st', baltimore, /^625 South President Street, Baltimore$/],
    ['Fohrenweg 4', bayreuth, /^Föhrenweg 4, Bindlach$/],
    ['parking', baltimore, /(park|garage|lot).*, Baltimore$/i],
    ['gas station', bayreuth, /, \p{Lu}/u],
    ['car park bindlach', bayreuth, /^Car park, Bindlach$/],
    ['bindlach', bayreuth, /^Bindlach$/],
    ['bindlah', bayreuth, /Bindlach/],
  ]) {
    const [first] = await search(typed, near);
    assert.match(first?.label ?? '', label, typed);
    const { results } = await user.call(reversePlace, { query: fromPosition(first.center) });
    assert.deepEqual(results[0].center, first.center);
  }
});
