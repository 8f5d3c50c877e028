/** Shapes drawn by hand. The server's `drives` tests measure the same modules on real roads. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@car-meet-map/contract/geometry';
import { lengthOf, toPosition } from '@car-meet-map/contract/paths';
import { Convoy, NO_SIGNAL_AFTER_MS } from '../src/guidance/convoy.ts';
import { Course } from '../src/guidance/course.ts';
import { Guide } from '../src/guidance/guide.ts';
import { Progress } from '../src/guidance/progress.ts';
import { Prompts } from '../src/guidance/prompts.ts';
import { callRoll } from '../src/guidance/roll-call.ts';

/** Metres east and north of an origin. */
const at = (east, north) => destination(destination({ lat: 42.5, lng: 1.5 }, 0, north), 90, east);

function courseOf(corners, turns = []) {
  const points = corners.map((corner) => at(...corner));
  return new Course({
    path: { type: 'LineString', coordinates: points.map(toPosition) },
    turns: [...turns, { kind: 'finish', instruction: 'Finish.', at_m: lengthOf(points) }],
  });
}

const LEFT = { kind: 'left', instruction: 'Turn left.', at_m: 1000 };
const CORNER = courseOf(
  [
    [0, 0],
    [1000, 0],
    [1000, 1000],
  ],
  [LEFT],
);
const SQUARE = courseOf([
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [0, 0],
]);
const OUT_AND_BACK = courseOf([
  [0, 0],
  [2000, 0],
  [0, 0],
]);
const HAIRPIN = courseOf([
  [0, 0],
  [500, 0],
  [500, 25],
  [0, 25],
  [0, 500],
]);
const CROSSING = courseOf([
  [0, 0],
  [1000, 0],
  [1000, 500],
  [500, 500],
  [500, -500],
]);

/** Sends one fix a second to a `Progress` or a `Guide`. */
function car(follower, course) {
  let time = 0;
  const visit = (place, seconds = 1) =>
    follower.advance({ ...place, time: (time += seconds * 1000) });
  const drive = (fromM, toM) =>
    Array.from({ length: Math.abs(toM - fromM) / 10 + 1 }, (_, step) =>
      visit(course.placeAt(fromM + step * 10 * Math.sign(toM - fromM))),
    );
  return { visit, drive };
}
const follow = (course, expectedM) => car(new Progress(course, expectedM), course);
const noServer = () => Promise.reject(new Error('No signal.'));
const assertNear = ({ alongM }, metres) => assert.ok(Math.abs(alongM - metres) < 25, `${alongM} m`);

test('each pass of a shape is told from the others, up to the finish', () => {
  for (const course of [SQUARE, OUT_AND_BACK, HAIRPIN, CROSSING]) {
    const standings = follow(course).drive(0, Math.floor(course.lengthM / 10) * 10);
    standings.forEach(({ alongM }, step) => assert.ok(Math.abs(alongM - step * 10) < 50));
    assert.equal(standings.at(-1).status, 'finished');
  }
});

test('fixes that land on the other leg of a hairpin do not move the car there', () => {
  const { drive, visit } = follow(HAIRPIN);
  drive(0, 100);
  for (let east = 110; east < 300; east += 10) assertNear(visit(at(east, 25)), east);
});

test("cars lined up behind a loop's start are last, and have not arrived", () => {
  const { drive } = follow(SQUARE);
  assertNear(drive(3700, 3800).at(-1), -200);
  assert.equal(drive(3800, 4000).at(-1).status, 'on');
  assertNear(drive(0, 300).at(-1), 300);
});

test('a car first seen on the way back is known by its direction', () => {
  assertNear(follow(OUT_AND_BACK).drive(3000, 3100).at(-1), 3100);
});

test('a car that turned round inside a tunnel is placed soon after it', () => {
  const { drive, visit } = follow(OUT_AND_BACK);
  drive(0, 1700);
  visit(OUT_AND_BACK.placeAt(2200), 60);
  assertNear(drive(2200, 2300).at(-1), 2300);
});

test('one wild fix changes nothing, and a car parked 100 m off is flagged', () => {
  const { drive, visit } = follow(CORNER);
  drive(0, 300);
  assert.equal(visit(at(300, 900)).status, 'on');
  assertNear(visit(at(1000, 990)), 1990);
  assert.equal(drive(310, 400).at(-1).status, 'on', 'A jump to the finish is not an arrival.');
  const statuses = [1, 2, 3].map(() => visit(at(400, -100)).status);
  assert.deepEqual(statuses, ['on', 'on', 'off']);
  assertNear(drive(600, 650).at(-1), 650);
});

test('a phone that wakes at the finish, and then reports nothing new, has arrived', () => {
  const { visit } = follow(CORNER);
  const statuses = [1, 1, 5].map((seconds) => visit(at(1000, 1000), seconds).status);
  assert.deepEqual(statuses, ['on', 'on', 'finished']);
});

test('a turn is spoken early and at the turn, once each, and arrival once', () => {
  const prompts = new Prompts();
  const { drive } = car(new Guide(CORNER, noServer), CORNER);
  const said = [...drive(0, 930), ...drive(930, 890), ...drive(890, 2000)]
    .flatMap((guidance) => prompts.next(guidance) ?? [])
    .map(({ kind, turn, inM }) => `${turn?.kind ?? kind}${inM ? ' soon' : ''}`);
  assert.deepEqual(said, ['left soon', 'left', 'finish soon', 'finished']);
});

test('with no signal, a car off the route is told which way the route lies', () => {
  const { drive, visit } = car(new Guide(CORNER, noServer), CORNER);
  drive(0, 300);
  const { status, step } = [1, 2, 3].map(() => visit(at(300, -400))).at(-1);
  assert.deepEqual([status, step.kind], ['off', 'beeline']);
  assert.ok(step.bearing < 30 && step.inM > 400 && step.inM < 450);
});

test('driving the route backwards is the wrong way, until the car turns round', () => {
  const { drive } = car(new Guide(CORNER, noServer), CORNER);
  drive(0, 800);
  assert.equal(drive(800, 500).at(-1).step.kind, 'wrong_way');
  assert.equal(drive(500, 600).at(-1).step.kind, 'turn');
});

test('lead, sweep and the gap count only cars that are on the route and in touch', () => {
  const { cars, leadId, sweepId, gap } = callRoll([
    { id: 'hidden', status: 'unseen' },
    { id: 'sweep', status: 'on', alongM: 300 },
    { id: 'quiet', status: 'no_signal', alongM: 1000 },
    { id: 'astray', status: 'off', alongM: -50 },
    { id: 'lead', status: 'on', alongM: 2000 },
    { id: 'second', status: 'on', alongM: 1900 },
  ]);
  assert.equal(cars.map(({ id }) => id).join(), 'lead,second,quiet,sweep,astray,hidden');
  assert.deepEqual([leadId, sweepId, gap.metres, gap.behind], ['lead', 'sweep', 1600, [cars[3]]]);
});

test('silence is lost signal; a pause, or losing sight of someone, leaves no place behind', () => {
  const convoy = new Convoy(CORNER);
  const member = { id: 'a', visible: true, arrived: false };
  const move = (now) =>
    convoy.hear({ event: 'UPDATE', new: { user_id: 'a', ...at(500, 0) } }, now, 0);

  move(0);
  assert.equal(convoy.carOf(member, 5000).status, 'on');
  assert.equal(convoy.carOf(member, NO_SIGNAL_AFTER_MS).status, 'no_signal');
  assertNear(convoy.carOf(member, NO_SIGNAL_AFTER_MS), 500);

  convoy.hear({ event: 'PAUSED', user_id: 'a' }, 20_000, 0);
  convoy.hear({ event: 'DELETE', old: { user_id: 'a' } }, 20_300, 0);
  assert.deepEqual(convoy.carOf(member, 60_000), { id: 'a', status: 'unseen' });

  move(70_000);
  assert.equal(convoy.carOf(member, 70_000).status, 'on');
  assert.deepEqual(convoy.carOf({ ...member, visible: false }, 70_000), {
    id: 'a',
    status: 'unseen',
  });
});
