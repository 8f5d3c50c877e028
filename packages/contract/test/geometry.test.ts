import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  bearingBetween,
  boxAround,
  boxContains,
  destination,
  metresBetween,
  normalizeBox,
} from '../src/geometry.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ lat: between(-89, 89), lng: between(-180, 180) });
const check = (property) => fc.assert(property, { seed: 1, numRuns: 500 });

test('Gothenburg is 397 km from Stockholm', () => {
  const metres = metresBetween({ lat: 57.7089, lng: 11.9746 }, { lat: 59.3293, lng: 18.0686 });
  assert.equal(Math.round(metres / 1000), 397);
});

test('a destination lies at the distance and bearing that led to it', () => {
  return check(
    fc.property(place, between(0, 359), between(10, 100_000), (from, bearing, metres) => {
      const to = destination(from, bearing, metres);
      assert.ok(Math.abs(metresBetween(from, to) - metres) < 0.01);
      assert.ok(Math.abs(((bearingBetween(from, to) - bearing + 540) % 360) - 180) < 0.01);
    }),
  );
});

test('the box around a place holds everything within reach, at poles and the antimeridian', () => {
  return check(
    fc.property(place, between(0, 360), between(10, 300_000), (centre, bearing, metres) =>
      boxContains(boxAround(centre, metres), destination(centre, bearing, metres * 0.999)),
    ),
  );
});

test('a box from a map that has wrapped is brought back into range', () => {
  assert.deepEqual(normalizeBox([370, 10, 380, 20]), [10, 10, 20, 20]);
  assert.deepEqual(normalizeBox([170, 10, 190, 20]), [170, 10, -170, 20]);
  assert.deepEqual(normalizeBox([-400, -95, 400, 95]), [-180, -90, 180, 90]);
});
