import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxAround, boxContains } from '@car-meet-map/contract/geometry';
import * as fc from 'fast-check';
import { snapOutwards } from '../src/map-box.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });

test('a snapped box holds the whole view, and its edges lie on a grid of 900 m or more', async () => {
  const property = fc.property(places, between(10, 2e6), between(0.01, 1), (me, metres, share) => {
    const view = boxAround(me, metres);
    const snapped = snapOutwards(view, share);
    for (const lng of [view[0], me.lng, view[2]].filter((each) => Math.abs(each) < 180)) {
      for (const lat of [view[1], view[3]]) assert.ok(boxContains(snapped, { lat, lng }));
    }
    for (const edge of snapped) assert.ok(Number.isInteger(edge * 128), `${edge}`);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('neighbours who look at their own homes ask for the same box', () => {
  const boxOf = (lat, lng) => snapOutwards(boxAround({ lat, lng }, 100), 1 / 16);
  assert.deepEqual(boxOf(57.705, 11.956), boxOf(57.709, 11.959));
});
