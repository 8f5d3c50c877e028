/** Seeded simulated drives along planned routes, for measuring cruise mode's progress module. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Course } from '@car-meet-map/client/guidance/course';
import { Guide } from '@car-meet-map/client/guidance/guide';
import { Progress } from '@car-meet-map/client/guidance/progress';
import { bearingBetween, destination, metresBetween } from '@car-meet-map/contract/geometry';
import { fromPosition, lengthOf, metresFromPath, spaceEvenly } from '@car-meet-map/contract/paths';
import { planRoute } from '@car-meet-map/contract/routes';
import { seededRandom } from '../../src/services/random.ts';

/** The standard deviation on each axis. Half of the variance drifts, and half is new in every fix. */
const NOISE_M = 15;
const DRIFT_SECONDS = 30;
const CARS = 6;
const TUNNEL_SECONDS = 60;

/** DRIVE_SEEDS=50 runs more of them. */
const SEEDS = Array.from({ length: Number(process.env.DRIVE_SEEDS ?? 3) }, (_, seed) => seed + 1);

/** Returns a function, to be called once a second, that says where GPS puts a place. */
function receiver(random) {
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / DRIFT_SECONDS);
  let drift = [normal(), normal()];
  return (place) => {
    drift = drift.map((value) => value * kept + normal() * Math.sqrt(1 - kept ** 2));
    const [north, east] = drift.map((value) => (value + normal()) * NOISE_M * Math.SQRT1_2);
    return destination(destination(place, 0, north), 90, east);
  };
}

/** The true road, a point a metre, made without the module under test. */
function roadOf({ path }) {
  const points = path.coordinates.map(fromPosition);
  const road = spaceEvenly(points, Math.ceil(lengthOf(points)) + 1);
  return { points, lengthM: road.length - 1, at: (m) => road[Math.round(m)] ?? road.at(-1) };
}

/**
 * Cars leave one by one, change speed, overtake, stop for up to three minutes and each lose GPS for
 * a minute. Every other car is seen as a watching phone sees it: after 25 m or 5 s.
 */
function driveConvoy(plan, seed, tally) {
  const [random, road, course] = [seededRandom(seed), roadOf(plan), new Course(plan)];
  const cars = Array.from({ length: CARS }, (_, index) => ({
    progress: new Progress(course),
    gps: receiver(random),
    sparse: index % 2 === 1,
    trueM: 0,
    speed: 12,
    waitsUntil: 30 + index * 20,
    tunnelAtM: road.lengthM * (0.05 + 0.8 * random()),
  }));

  for (let second = 0; cars.some(({ trueM }) => trueM < road.lengthM); second++) {
    const seen = cars.filter((car) => {
      car.speed = Math.max(5, Math.min(25, car.speed + (random() - 0.5) * 3));
      if (random() < 1 / 400) car.waitsUntil = second + random() * 180;
      if (second > car.waitsUntil) car.trueM = Math.min(road.lengthM, car.trueM + car.speed);
      const fix = { ...car.gps(road.at(car.trueM)), time: second * 1000 };
      if (car.trueM > car.tunnelAtM) car.surfacesAt ??= second + TUNNEL_SECONDS;
      if (second < car.surfacesAt) return false;

      const isDue =
        !car.sent || metresBetween(car.sent, fix) >= 25 || fix.time - car.sent.time >= 5000;
      if (!car.sparse || isDue) car.progress.advance((car.sent = fix));
      const { status } = car.progress.standing;
      tally.fixes++;
      if (status === 'off') tally.calledOff++;
      if (status === 'finished' && car.trueM < road.lengthM - 150) tally.finishedEarly++;
      return true;
    });
    for (const ahead of seen) {
      for (const behind of seen.filter(({ trueM }) => ahead.trueM - trueM > 100)) {
        tally.pairs++;
        if (ahead.progress.standing.alongM > behind.progress.standing.alongM) tally.inOrder++;
      }
    }
  }
  for (const { progress, gps, sent } of cars) {
    for (let wait = 1; wait <= 20; wait++) {
      progress.advance({ ...gps(road.at(road.lengthM)), time: sent.time + wait * 1000 });
    }
    if (progress.standing.status !== 'finished') tally.neverFinished++;
  }
}

/** A real road that leaves the route, up to its first point that is 100 m from all of it. */
async function findWrongTurn(planWay, road, random) {
  for (;;) {
    const atM = Math.round(road.lengthM * (0.1 + 0.7 * random()));
    const from = road.at(atM);
    const start = { ...from, heading: bearingBetween(from, road.at(atM + 10)) };
    const way = await planWay(start, destination(from, random() * 360, 400)).catch(() => {});
    if (!way || way.distance_m > 800) continue;
    const side = roadOf(way);
    const metres = Array.from({ length: Math.floor(side.lengthM / 10) }, (_, step) => step * 10);
    const offAt = metres.findIndex((m) => metresFromPath(side.at(m), road.points) >= 100);
    if (offAt > 0) return { atM, places: metres.slice(0, offAt + 1).map(side.at) };
  }
}

/** Takes a wrong turn, stops 100 m off, and then drives whatever way back it is shown. */
async function strayAndReturn(plan, planWay, seed) {
  const [random, road] = [seededRandom(seed), roadOf(plan)];
  const { atM, places } = await findWrongTurn(planWay, road, random);
  const gps = receiver(random);
  let [time, planning] = [0, undefined];
  const guide = new Guide(new Course(plan), (from, to) => (planning = planWay(from, to)));
  async function visit(place) {
    const guidance = guide.advance({ ...gps(place), time: (time += 1000) });
    await planning?.catch(() => {});
    return guidance;
  }

  let guidance;
  for (let metres = 0; metres < atM; metres += 12) await visit(road.at(metres));
  for (const place of places) guidance = await visit(place);
  let seconds = 0;
  for (; guidance.status !== 'off' && seconds <= 10; seconds++)
    guidance = await visit(places.at(-1));
  assert.ok(seconds <= 10, `seed ${seed}: not flagged within 10 s`);

  for (let wait = 0; !guidance.detour && wait < 20; wait++) guidance = await visit(places.at(-1));
  assert.ok(guidance.detour, `seed ${seed}: no way back`);
  const back = roadOf(guidance.detour);
  for (let metres = 0; metres < back.lengthM + 100; metres += 10)
    guidance = await visit(back.at(metres));
  assert.match(guidance.status, /on|finished/, `seed ${seed}: not back on the route`);
  return seconds;
}

/** `routes` maps a name to its stops, each `[lat, lng]`. */
export function testDrives(server, routes) {
  // A driver for each drive: hours of them in a minute would pass one account's limit on requests.
  async function newPlanner() {
    const user = await server.signUp();
    return (...stops) => user.call(planRoute, { body: { stops } });
  }
  for (const [name, stops] of Object.entries(routes)) {
    const planned = async () => (await newPlanner())(...stops.map(([lat, lng]) => ({ lat, lng })));

    test(`${name}: cars are in the right order, and none is called off the route`, async (t) => {
      const drive = await planned();
      const tally = {
        fixes: 0,
        pairs: 0,
        inOrder: 0,
        calledOff: 0,
        finishedEarly: 0,
        neverFinished: 0,
      };
      for (const seed of SEEDS) driveConvoy(drive, seed, tally);
      const { fixes, pairs, inOrder, ...faults } = tally;
      const share = (100 * inOrder) / pairs;
      t.diagnostic(
        `${drive.distance_m} m, ${fixes} fixes, ${pairs} pairs, ${share.toFixed(2)}% in order`,
      );
      assert.ok(share >= 99, `${share}% in order`);
      assert.deepEqual(faults, { calledOff: 0, finishedEarly: 0, neverFinished: 0 });
    });

    test(`${name}: a car 100 m off is flagged within 10 s, and guided back`, async (t) => {
      const drive = await planned();
      const seconds = [];
      for (const seed of SEEDS) seconds.push(await strayAndReturn(drive, await newPlanner(), seed));
      t.diagnostic(`${seconds.length} wrong turns, flagged within ${Math.max(...seconds)} s`);
    });
  }
}
