import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '@car-meet-map/contract/geometry';
import { fromPosition } from '@car-meet-map/contract/paths';
import { reversePlace, searchPlaces } from '@car-meet-map/contract/places';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const user = await server.signUp();
const HERE = { lat: 57.6995, lng: 11.95 };
const search = async (q, near = HERE) =>
  (await user.call(searchPlaces, { query: { q, ...near } })).results;

test('search ignores case, accents and punctuation, and forgives a typo', async () => {
  for (const typed of ['Andra Långgatan', '  ANDRA, langg.', 'långg andra', 'andra lnaggatan']) {
    assert.equal((await search(typed))[0]?.label, 'Andra Långgatan, Gothenburg', typed);
  }
});

test('nearer results come first, and a street is listed once', async () => {
  for (const near of [HERE, { lat: 57.73, lng: 11.93 }]) {
    const results = await search('lin', near);
    const distances = results.map(({ center }) => metresBetween(fromPosition(center), near));
    assert.ok(distances.length > 3);
    assert.deepEqual(
      distances,
      distances.toSorted((a, b) => a - b),
    );
    assert.equal(new Set(results.map(({ label }) => label)).size, results.length);
  }
});

test('query syntax is only text', async () => {
  for (const typed of ['', "' & !(:*", '%', 'zzzqqqxxx']) assert.deepEqual(await search(typed), []);
});

test('a spot is named for its street, and one far from everything is not named', async () => {
  const [street] = await search('Andra Långgatan');
  const name = async (query) => (await user.call(reversePlace, { query })).results;
  assert.match((await name({ lat: 57.69918, lng: 11.9495 }))[0].label, /Långgatan, Gothenburg/);
  assert.deepEqual((await name(fromPosition(street.center)))[0].center, street.center);
  assert.deepEqual(await name({ lat: 33.77, lng: -118.27 }), []);
});
