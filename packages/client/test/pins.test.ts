import assert from 'node:assert/strict';
import { test } from 'node:test';
import { glidePosition, Pins } from '../src/pins.ts';

const update = (lat, rest) => ({
  event: 'UPDATE',
  new: { user_id: 'a', lat, lng: 10, online: true, ...rest },
});
const drawnLat = (pins, now) => Number(glidePosition(pins.byUser.get('a'), now).lat.toFixed(6));

test('a pin glides over the time between updates, carrying on from where it is drawn', () => {
  const pins = new Pins();
  pins.apply(update(50), 0);
  pins.apply(update(50.002), 2000);
  assert.deepEqual(
    [2000, 3000, 9000].map((now) => drawnLat(pins, now)),
    [50, 50.001, 50.002],
  );
  pins.apply(update(50.003), 3000);
  assert.deepEqual(
    [3000, 3500].map((now) => drawnLat(pins, now)),
    [50.001, 50.002],
  );
});

test('a jump to another town is not animated', () => {
  const pins = new Pins();
  pins.apply(update(50), 0);
  pins.apply(update(51), 2000);
  assert.equal(drawnLat(pins, 2000), 51);
});

test('a bare update keeps the card, and online: false removes the pin', () => {
  const pins = new Pins();
  pins.apply(update(50, { username: 'kaido' }), 0);
  pins.apply(update(50.001), 1000);
  assert.equal(pins.byUser.get('a').pin.username, 'kaido');
  pins.apply(update(50.001, { online: false }), 2000);
  assert.equal(pins.byUser.size, 0);
});
