import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  encodeCard,
  MalformedFrameError,
  PinFrameDecoder,
  PinFrameEncoder,
} from '../src/pin-codec.ts';

const NOW = Date.parse('2027-03-19T20:00:00Z');
const units = (degrees) => fc.integer({ min: -degrees * 1e5, max: degrees * 1e5 });
const point = fc.tuple(units(90), units(180));
const card = fc.record({
  username: fc.string({ unit: 'grapheme' }),
  photo_url: fc.option(fc.string({ maxLength: 5000, size: 'max' })),
  vehicle_type: fc.constantFrom('JDM', null),
  simulated: fc.boolean(),
});

test('every record decodes to what was encoded', () => {
  const property = fc.property(fc.nat(1e6), card, point, point, point, (slot, shown, a, b, c) => {
    const encoder = new PinFrameEncoder();
    encoder.begin(NOW);
    encoder.show(slot, ...a, 1500, encodeCard('id', shown));
    encoder.move(slot, b[0] - a[0], b[1] - a[1]);
    encoder.place(slot, ...c);
    encoder.remove(slot);

    const update = ([lat, lng], time) => ({
      event: 'UPDATE',
      new: {
        ...shown,
        user_id: 'id',
        lat: lat / 1e5,
        lng: lng / 1e5,
        online: true,
        updated_at: new Date(time).toISOString(),
      },
    });
    assert.deepEqual(new PinFrameDecoder().decode(encoder.finish()), [
      update(a, NOW - 1500),
      update(b, NOW),
      update(c, NOW),
      { event: 'DELETE', old: { user_id: 'id' } },
    ]);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});

test('random bytes either decode or are refused as malformed', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
    try {
      return Array.isArray(new PinFrameDecoder().decode(bytes));
    } catch (error) {
      return error instanceof MalformedFrameError;
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('a real frame that is cut short or overwritten decodes or is refused as malformed', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
  const shown = { username: 'driver', photo_url: null, vehicle_type: 'JDM', simulated: false };
  const property = fc.property(point, edits, fc.nat(200), (place, changes, length) => {
    const encoder = new PinFrameEncoder();
    encoder.begin(NOW);
    encoder.show(1, ...place, 1500, encodeCard('id', shown));
    encoder.move(1, 3, -4);
    encoder.remove(1);
    const frame = Uint8Array.from(encoder.finish());
    for (const [at, byte] of changes) frame[at % frame.length] = byte;
    try {
      new PinFrameDecoder().decode(frame.subarray(0, length));
    } catch (error) {
      assert.ok(error instanceof MalformedFrameError, error);
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 5000 });
});
