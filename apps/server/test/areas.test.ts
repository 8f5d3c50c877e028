import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxContains, normalizeBox } from '@car-meet-map/contract/geometry';
import * as fc from 'fast-check';
import {
  areasCovering,
  subjectOf,
  subjectsHolding,
} from '../src/features/presence/exchange/areas.ts';

const degrees = (bound) => fc.integer({ min: -bound * 64, max: bound * 64 }).map((n) => n / 64);
const reach = fc.constantFrom(0, 0.05, 0.4, 3, 40, 170);

test('a pin in a box travels on a subject that the box listens to, in an area that finds it', () => {
  const property = fc.property(degrees(90), degrees(180), reach, reach, (lat, lng, up, across) => {
    const place = { lat, lng };
    const box = normalizeBox([lng - across, lat - up, lng + across / 2, lat + up / 2]);
    fc.pre(boxContains(box, place));
    const areas = areasCovering(box);
    const area = areas.find(({ subject }) =>
      subjectOf('id', place).startsWith(subject.slice(0, -1)),
    );
    assert.ok(area && boxContains(area.box, place));
    assert.ok(subjectsHolding('id', place).includes(area.subject));
    assert.ok(areas.length <= 80);
  });
  fc.assert(property, { seed: 8, numRuns: 2000 });
});
