import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxAround, destination } from '@car-meet-map/contract/geometry';
import { shoreOf } from '../src/geo/import/coast.ts';
import { seededRandom } from '../src/services/random.ts';
import { ringHolds } from './support/tiles.ts';

function surfaceAt({ sea, land }, place) {
  if (land.some((ring) => ringHolds(ring, place))) return 'land';
  return sea.some((ring) => ringHolds(ring, place)) ? 'sea' : 'unknown';
}

test('any island, in ways of any length, has land inside it and sea around it', () => {
  const random = seededRandom(1);
  for (let run = 0; run < 100; run++) {
    const centre = { lat: random() * 120 - 60, lng: random() * 340 - 170 };
    const radius = 50 + random() ** 2 * 3000;
    const ring = Array.from({ length: 40 }, (_, step) =>
      destination(centre, -9 * step, radius * (0.2 + 0.8 * random())),
    );
    ring.push(ring[0]);
    const cut = 1 + Math.floor(random() * 38);
    const shore = shoreOf([ring.slice(cut), ring.slice(0, cut + 1)], boxAround(centre, radius));

    for (let sample = 0; sample < 50; sample++) {
      const place = destination(centre, random() * 360, random() * radius);
      assert.equal(surfaceAt(shore, place), ringHolds(ring, place) ? 'land' : 'sea', `run ${run}`);
    }
  }
});

test('a coast that is cut off has land on its left, and its ends are left alone', () => {
  // Along the equator and from the meridian, both of which would be lines of an unshifted grid.
  const eastwards = [0, 0.05, 0.1].map((lng) => ({ lat: 0, lng }));
  const shore = shoreOf([eastwards], [0, -0.2, 0.1, 0.02]);
  assert.deepEqual(
    [0.05, 0.015, 0.0001, -0.0001, -0.05, -0.15].map((lat) => surfaceAt(shore, { lat, lng: 0.05 })),
    ['unknown', 'land', 'land', 'sea', 'sea', 'unknown'],
  );
  assert.equal(surfaceAt(shore, { lat: 0.001, lng: 0.0999 }), 'unknown');
});
