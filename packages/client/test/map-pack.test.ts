import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_PACK_TILES, packAround, tileAt, tilesOf } from '../src/map-pack.ts';

test('a place is in the tile that the OpenStreetMap scheme gives it', () => {
  assert.deepEqual(tileAt({ lat: 51.5074, lng: -0.1278 }, 10), { z: 10, x: 511, y: 340 });
});

test("a town's route is saved in full detail, and a continent's in less", () => {
  const start = { lat: 57.7, lng: 11.95 };
  assert.equal(packAround([start, { lat: 57.6, lng: 12.2 }]).maxZoom, 14);
  assert.ok(packAround([start, { lat: 42.5, lng: 1.5 }]).maxZoom < 11);
});

test('a pack holds every stop at every zoom, and stays within the limit', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const stops = fc.array(fc.record({ lat: degrees(80), lng: degrees(179) }), { minLength: 1 });
  const holdsAll = (places) => {
    const pack = packAround(places);
    const tiles = new Set(tilesOf(pack).map((tile) => JSON.stringify(tile)));
    assert.ok(tiles.size <= MAX_PACK_TILES);
    for (const place of places) {
      for (let z = 0; z <= pack.maxZoom; z++)
        assert.ok(tiles.has(JSON.stringify(tileAt(place, z))));
    }
  };
  fc.assert(fc.property(stops, holdsAll), { seed: 1, numRuns: 60 });
});
