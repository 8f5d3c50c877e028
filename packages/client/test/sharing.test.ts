import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@car-meet-map/contract/geometry';
import { endOf } from '../src/live-duration.ts';
import { LocationTracker } from '../src/location-tracker.ts';
import { Sharing } from '../src/sharing.ts';

const HERE = { lat: 57.7, lng: 11.97, accuracy: 8 };
const north = (metres) => ({ ...HERE, ...destination(HERE, 0, metres) });

/** A receiver and a socket that the test controls, joined as the app joins them. */
function createPhone(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1_000_000 });
  const start = Date.now();
  const phone = { sent: [], states: [], connected: true, watches: 0 };
  const socket = {
    send: ({ tag }, fields) =>
      phone.connected && phone.sent.push({ at: (Date.now() - start) / 1000, ...tag, ...fields }),
    on: (_, listener) => ((phone.hear = listener), () => {}),
    whenReady: (action) => ((phone.ready = action)(), () => (phone.ready = () => {})),
  };
  const sharing = new Sharing(socket, (state) => phone.states.push(state));
  const watch = (onFix, onError) => {
    phone.watches++;
    phone.gps = (fix, offsetMs = 0) => onFix({ ...fix, time: Date.now() + offsetMs });
    phone.loseGps = onError;
    return () => {};
  };
  new LocationTracker(watch, ({ signal, fix }) => {
    Object.assign(phone, { signal, fix });
    sharing.setPosition(signal === 'good' ? fix : undefined, phone.zones);
  }).start();

  return Object.assign(phone, {
    sharing,
    wait(seconds) {
      for (let tenth = 0; tenth < seconds * 10; tenth++) t.mock.timers.tick(100);
    },
    times: (kind) => phone.sent.filter(({ type }) => type === kind).map(({ at }) => at),
  });
}

test('nothing is sent until the driver goes live', (t) => {
  const phone = createPhone(t);
  phone.gps(HERE);
  phone.wait(60);
  assert.deepEqual(phone.sent, []);
});

test('positions go every 5 s, sooner after 25 m, and never twice in a second', (t) => {
  const phone = createPhone(t);
  phone.sharing.start();
  for (let second = 0; second < 10; second++) {
    phone.gps(north(second));
    phone.wait(1);
  }
  for (let fifth = 1; fifth <= 10; fifth++) {
    phone.gps(north(10 + 30 * fifth));
    phone.wait(0.2);
  }
  assert.deepEqual(phone.times('position'), [0, 5, 10, 11, 12]);
});

test('one callback and then ten parked minutes give a heartbeat every 30 s', (t) => {
  const phone = createPhone(t);
  phone.sharing.start();
  phone.gps(HERE);
  phone.wait(600);
  assert.deepEqual(phone.times('position'), [0]);
  assert.deepEqual(
    phone.times('heartbeat'),
    Array.from({ length: 20 }, (_, n) => 30 * (n + 1)),
  );
});

test('an older fix is dropped, and one dated next year does not block the next', (t) => {
  const phone = createPhone(t);
  phone.gps(north(10));
  phone.gps(north(5), -5000);
  assert.deepEqual(phone.fix, north(10));
  phone.gps(north(20), 365 * 86_400_000);
  phone.wait(1);
  phone.gps(north(30), -500);
  assert.deepEqual(phone.fix, north(30));
});

test('a vague fix is neither shown nor sent', (t) => {
  const phone = createPhone(t);
  phone.sharing.start();
  phone.gps(HERE);
  phone.gps({ ...north(10_000), accuracy: 3000 });
  phone.wait(10);
  assert.deepEqual([phone.signal, phone.fix, phone.times('position')], ['weak', HERE, [0]]);
});

test('after an error in a tunnel the receiver is restarted unaided', (t) => {
  const phone = createPhone(t);
  phone.sharing.start();
  phone.loseGps();
  phone.wait(40);
  assert.deepEqual([phone.signal, phone.watches], ['lost', 2]);
  phone.gps(HERE);
  assert.deepEqual([phone.signal, phone.times('position')], ['good', [40]]);
});

test('regaining signal sends where the driver is now, and nothing older', (t) => {
  const phone = createPhone(t);
  phone.connected = false;
  phone.sharing.start();
  for (const metres of [100, 200, 300]) {
    phone.gps(north(metres));
    phone.wait(2);
  }
  phone.connected = true;
  phone.ready();
  assert.deepEqual(phone.sent, [
    { at: 6, type: 'live' },
    { at: 6, type: 'position', ...north(300) },
  ]);
});

test('leaving the app, or going live elsewhere, ends sharing until the next tap', (t) => {
  const phone = createPhone(t);
  phone.sharing.start();
  phone.sharing.interrupt();
  phone.ready();
  phone.gps(HERE);
  phone.wait(60);
  assert.deepEqual(
    phone.sent.map(({ type }) => type),
    ['live', 'offline'],
  );

  phone.sharing.start();
  phone.hear({ event: 'REPLACED' });
  assert.deepEqual(phone.states, ['live', 'interrupted', 'live', 'off']);
});

test('in a zone the pin is taken down once, and only heartbeats are sent', (t) => {
  const phone = createPhone(t);
  phone.zones = [{ ...HERE, radius_m: 400 }];
  phone.gps(north(401));
  phone.sharing.start();
  for (const metres of [399, 200, 0, 399, 401]) {
    phone.wait(10);
    phone.gps(north(metres));
  }
  assert.deepEqual(phone.times('position'), [0, 50]);
  assert.deepEqual([phone.times('conceal'), phone.times('heartbeat')], [[10], [40]]);
});

test('sharing ends on time, also with no signal, and a reconnect does not revive it', (t) => {
  const phone = createPhone(t);
  phone.gps(HERE);
  phone.sharing.setEnd(Date.now() + 45_000);
  phone.sharing.start();
  phone.connected = false;
  phone.wait(44.9);
  assert.deepEqual(phone.states, ['live']);
  phone.wait(0.1);
  phone.connected = true;
  phone.ready();
  phone.gps(north(100));
  assert.deepEqual(phone.states, ['live', 'off']);
  assert.deepEqual([phone.times('live'), phone.times('position')], [[0], [0]]);
});

test("midnight is the phone's next one, also on the day that the clocks change", () => {
  process.env.TZ = 'America/Los_Angeles';
  const end = (duration, time) => new Date(endOf(duration, Date.parse(time))).toISOString();
  assert.equal(end('midnight', '2027-03-14T00:30-08:00'), '2027-03-15T07:00:00.000Z');
  assert.equal(end('midnight', '2027-03-13T23:59-08:00'), '2027-03-14T08:00:00.000Z');
  assert.equal(end('hour', '2027-03-14T01:30-08:00'), '2027-03-14T10:30:00.000Z');
  assert.equal(endOf('open', 0), Infinity);
});
