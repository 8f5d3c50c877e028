import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxContains, normalizeBox } from '@car-meet-map/contract/geometry';
import { PinFrameDecoder } from '@car-meet-map/contract/pin-codec';
import * as fc from 'fast-check';
import { Board } from '../src/features/presence/board.ts';
import { Driver } from '../src/features/presence/driver.ts';
import { MapViewer } from '../src/features/presence/map-viewer.ts';
import { Audience } from '../src/policy/audience.ts';

const card = { username: 'driver', photo_url: null, vehicle_type: null, simulated: false };
const access = (visibility) => ({
  card,
  epoch: 0,
  audience: new Audience({ visibility, friends: [], blocked: [], zones: [] }),
});

function viewerOf(board) {
  const decoder = new PinFrameDecoder();
  const seen = { pins: new Map(), frames: [] };
  const connection = {
    userId: 'viewer',
    compact: true,
    congested: false,
    sendFrame(frame) {
      seen.frames.push(frame.length);
      for (const { new: pin, old } of decoder.decode(frame)) {
        if (pin) seen.pins.set(pin.user_id, { lat: pin.lat, lng: pin.lng });
        else seen.pins.delete(old.user_id);
      }
    },
  };
  return { ...seen, connection, viewer: new MapViewer(board, connection) };
}

function publicDriver(board, id) {
  const driver = new Driver(board, id);
  driver.setAccess(access('everyone'));
  return driver;
}

/** Either side of the antimeridian, over several cells. */
const anywhere = fc.record({
  lat: fc.integer({ min: 1, max: 20_000 }).map((units) => units / 1e5),
  lng: fc.integer({ min: -10_000, max: 10_000 }).map((u) => (u - Math.sign(u || 1) * 18e6) / 1e5),
});

/** The first box ends in the middle of this cell. */
const inOneCell = fc.record({
  lat: fc.integer({ min: 15_001, max: 19_999 }).map((units) => units / 1e5),
  lng: fc.constant(179.97),
});

test('a viewer who is updated at any moments ends up with the present state', () => {
  const place = fc.oneof(
    { weight: 6, arbitrary: inOneCell },
    { weight: 2, arbitrary: anywhere },
    { weight: 1, arbitrary: fc.constant({ lat: 5, lng: 5 }) },
  );
  const index = fc.nat(2);
  const step = fc.oneof(
    { weight: 20, arbitrary: fc.record({ index, place }) },
    { weight: 1, arbitrary: fc.record({ index, down: fc.constant(true) }) },
    {
      weight: 3,
      arbitrary: fc.record({ index, visibility: fc.constantFrom('everyone', 'friends') }),
    },
    { weight: 1, arbitrary: fc.record({ corner: place }) },
    { weight: 8, arbitrary: fc.constant({ update: true }) },
  );

  const property = fc.property(fc.array(step, { maxLength: 300, size: 'max' }), (steps) => {
    const board = new Board();
    // With few cells on the board, a viewer would follow them all.
    for (let n = 0; n < 60; n++) publicDriver(board, `far${n}`).move({ lat: -30, lng: n }, 0);
    const drivers = Array.from({ length: 3 }, (_, n) => publicDriver(board, `driver${n}`));
    const model = drivers.map(() => ({ visibility: 'everyone', place: undefined }));
    const { viewer, pins } = viewerOf(board);
    let box = [179.9, 0, -179.9, 0.18];
    viewer.watch(box);

    for (const { index, place, down, visibility, corner, update } of [...steps, { update: true }]) {
      if (place) drivers[index].move((model[index].place = place), 0);
      if (down) drivers[index].conceal((model[index].place = undefined));
      if (visibility) drivers[index].setAccess(access((model[index].visibility = visibility)));
      if (corner) {
        box = normalizeBox([
          corner.lng - 0.1,
          corner.lat - 0.1,
          corner.lng + 0.1,
          corner.lat + 0.1,
        ]);
        viewer.watch(box);
      }
      if (!update) continue;
      viewer.update(0);
      const expected = model.flatMap(({ place, visibility }, n) =>
        place && visibility === 'everyone' && boxContains(box, place)
          ? [[`driver${n}`, { ...place }]]
          : [],
      );
      assert.deepEqual(pins, new Map(expected));
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a tick is one frame of a few bytes a move, and a quiet tick is none', () => {
  const board = new Board();
  const drivers = Array.from({ length: 30 }, (_, n) => publicDriver(board, `driver${n}`));
  const { viewer, frames } = viewerOf(board);
  viewer.watch([11, 57, 12, 58]);
  for (const lat of [57.5, 57.5003]) {
    for (const driver of drivers) driver.move({ lat, lng: 11.5 }, 0);
    viewer.update(0);
    viewer.update(0);
  }
  assert.equal(frames.length, 2);
  assert.equal(frames[1], 1 + 30 * 3);
});

test('late ticks do not ask the policy again about pins that have only moved', (t) => {
  const board = new Board();
  const [open, closed] = [publicDriver(board, 'open'), publicDriver(board, 'closed')];
  closed.setAccess(access('friends'));
  const { viewer, pins } = viewerOf(board);
  viewer.watch([11, 57, 12, 58]);
  function lateTick() {
    for (const lat of [57.51, 57.52]) {
      for (const driver of [open, closed]) driver.move({ lat, lng: 11.51 }, 0);
    }
    viewer.update(0);
    return [...pins.keys()];
  }
  lateTick();
  lateTick();

  const asked = t.mock.method(Audience.prototype, 'includes');
  assert.deepEqual(lateTick(), ['open']);
  assert.equal(asked.mock.callCount(), 0);

  open.setAccess(access('friends'));
  closed.setAccess(access('everyone'));
  assert.deepEqual(lateTick(), ['closed']);
  assert.deepEqual(lateTick(), ['closed']);

  // Allowed again in the tick in which the viewer pans it out of sight.
  open.setAccess(access('everyone'));
  viewer.watch([11, 57, 12, 57.515]);
  viewer.update(0);
  open.move({ lat: 57.51, lng: 11.51 }, 0);
  viewer.update(0);
  assert.deepEqual([...pins.keys()], ['open']);
});

test('a slow reader skips to the latest state', () => {
  const board = new Board();
  const driver = publicDriver(board, 'driver');
  const { viewer, connection, pins, frames } = viewerOf(board);
  viewer.watch([11, 57, 12, 58]);
  connection.congested = true;
  for (const lat of [57.1, 57.2, 57.3]) {
    driver.move({ lat, lng: 11.5 }, 0);
    viewer.update(0);
  }
  connection.congested = false;
  viewer.update(0);
  assert.equal(frames.length, 1);
  assert.deepEqual(pins.get('driver'), { lat: 57.3, lng: 11.5 });
});

test('while its audience cannot be reloaded, a pin stops moving and then comes down', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const board = new Board();
  const driver = publicDriver(board, 'driver');
  const { viewer, pins } = viewerOf(board);
  const shown = () => (viewer.update(0), pins.get('driver')?.lat);
  viewer.watch([11, 57, 12, 58]);
  driver.move({ lat: 57.1, lng: 11.5 }, 0);

  driver.distrustAccess();
  driver.move({ lat: 57.2, lng: 11.5 }, 0);
  assert.equal(shown(), 57.1);
  t.mock.timers.tick(250);
  assert.equal(shown(), undefined);
  driver.setAccess(access('everyone'));
  assert.equal(shown(), 57.2);
});

test('a reader that is behind by more departures than the board remembers still loses its pins', () => {
  const board = new Board();
  const [gone, busy] = [publicDriver(board, 'gone'), publicDriver(board, 'busy')];
  const { viewer, pins } = viewerOf(board);
  viewer.watch([11, 57, 12, 58]);
  gone.move({ lat: 57.5, lng: 11.5 }, 0);
  viewer.update(0);
  gone.conceal();
  for (let lap = 0; lap < 5000; lap++) busy.move({ lat: 10 + (lap % 2), lng: 10 }, 0);
  viewer.update(0);
  assert.equal(pins.size, 0);
});
