/** Generated bad input against all that the contract declares. FUZZ_SEED and FUZZ_RUNS vary it. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { COMPACT_PROTOCOL } from '@car-meet-map/contract/socket';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import * as fc from 'fast-check';
import { WebSocket } from 'ws';
import { STOPS } from './support/club.ts';
import { eventually } from './support/expect.ts';
import { readOperations, send } from './support/fuzz/operations.ts';
import { anyValue, damaged, plausible, spoiled } from './support/fuzz/values.ts';
import { furnishedCaller } from './support/fuzz/world.ts';
import { canvas, photo } from './support/photos.ts';
import { startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 10);
const HOUR_MS = 3_600_000;

const server = await startTestServer();
const operations = await readOperations(server.url);
const track = STOPS.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('');
const FILES = [
  await photo(),
  await canvas().png().toBuffer(),
  await canvas().webp().toBuffer(),
  Buffer.from(`<gpx><trk><name>Drive</name><trkseg>${track}</trkseg></trk></gpx>`),
];

const countFields = ({ properties = {} }) =>
  Object.values(properties).reduce((sum, field) => sum + Math.max(1, countFields(field)), 0);

/** Spoiled input, and lastly some that is whole, to show that the spoiled was close to passing. */
async function inputsFor(schema, known) {
  const whole = plausible(schema, known);
  const bad = whole.chain((good) => spoiled(schema, good));
  const numRuns = RUNS_PER_FIELD * (countFields(schema) + 1);
  return [
    ...(await fc.sample(bad, { seed, numRuns })),
    ...(await fc.sample(whole, { seed, numRuns: 6 })),
  ];
}

async function withFiles(inputs) {
  const file = fc.oneof(fc.constantFrom(...FILES), fc.uint8Array(), ...FILES.map(damaged));
  const bodies = await fc.sample(file, { seed, numRuns: 4 * inputs.length });
  return bodies.map((body, n) => ({ params: inputs[n % inputs.length]?.params, body }));
}

const loggedErrors = () => server.logs.filter((line) => JSON.parse(line).level >= 50);

test('no endpoint fails or hangs, and each refusal explains itself', async (t) => {
  const [faults, neverPassed] = [[], []];
  let [sent, world] = [0, undefined];
  for (const operation of operations) {
    const name = `${operation.method} ${operation.path}`;
    // Past the hourly limits, which would otherwise answer in place of the code under test.
    if (!world) server.clock.advance(HOUR_MS);
    world ??= await furnishedCaller(server, operations);
    const inputs = await inputsFor(operation.schema, world.known);
    let passed = false;
    for (const input of operation.upload ? await withFiles(inputs) : inputs) {
      const headers = ++sent % 2 ? { 'idempotency-key': String(sent) } : {};
      const caller = sent % 3 ? world.owner : world.friend;
      const { status, reply } = await send(caller, operation, input, headers);
      passed ||= status < 300;
      const unexplained = status >= 400 && reply && !reply.error?.message;
      if (status >= 500 || unexplained) {
        faults.push(`${name} → ${status}: ${inspect(input, { depth: 5, maxStringLength: 60 })}`);
      }
    }
    if (!passed) neverPassed.push(name);
    // A write may have deleted what the next operation needs, or the account itself.
    if (passed && operation.method !== 'GET') world = undefined;
  }
  t.diagnostic(`${sent} requests to ${operations.length} operations`);
  t.diagnostic(`Only ever refused: ${neverPassed.join(', ')}`);
  assert.deepEqual({ faults, logged: loggedErrors() }, { faults: [], logged: [] });
  assert.ok(neverPassed.length < operations.length / 4, 'Too little input gets past validation.');
});

async function declaredMessages() {
  const modules = globSync(join(import.meta.dirname, '../../../packages/contract/src/*.ts')).sort();
  const exported = await Promise.all(
    modules.map(async (path) => Object.values(await import(path))),
  );
  return exported.flat().filter((each) => each?.tag?.type && each.schema);
}

/** Sends frames as a live driver, and returns how the socket fared: 'open', or its close code. */
async function sendFrames({ url, token }, frames) {
  const socket = new WebSocket(`${url}/ws`, COMPACT_PROTOCOL);
  const closed = once(socket, 'close').then(([code]) => code);
  const answered = new Promise((resolve) => {
    socket.on('message', (data) => String(data) === '{"type":"pong"}' && resolve('open'));
  });
  await once(socket, 'open');
  const opening = [
    { type: 'auth', token },
    { type: 'live' },
    { type: 'position', lat: 57.5, lng: 11.5 },
  ];
  for (const frame of [...opening.map((each) => JSON.stringify(each)), ...frames])
    socket.send(frame);
  socket.send('{"type":"ping"}');
  return Promise.race([closed, answered]);
}

test('no socket message fails, closes its socket or breaks a watching map', async (t) => {
  const { owner, friend, known } = await furnishedCaller(server, operations);
  const watcher = await connect(friend);
  watcher.watch([11, 57, 12, 58]);

  const kinds = (await declaredMessages()).filter(({ tag }) => tag.type !== 'ping');
  assert.ok(kinds.length >= 8);
  const frames = [];
  for (const { tag, schema } of kinds) {
    const inputs = await inputsFor(convertSchema(schema), known);
    frames.push(...inputs.map((fields) => JSON.stringify({ ...fields, ...tag })));
  }
  const shapeless = fc.oneof(
    fc.uint8Array(),
    fc
      .oneof(anyValue, fc.record({ type: anyValue, channel: anyValue }))
      .map((value) => JSON.stringify(value) ?? ''),
  );
  frames.push(...(await fc.sample(shapeless, { seed, numRuns: 20 * RUNS_PER_FIELD })));
  // Oversized frames and floods close the socket on purpose, and have tests of their own.
  const allowed = frames.filter((frame) => Buffer.byteLength(frame) <= 4096);
  for (let from = 0; from < allowed.length; from += 50) {
    assert.equal(await sendFrames(owner, allowed.slice(from, from + 50)), 'open');
  }
  t.diagnostic(`${allowed.length} frames of ${kinds.length} kinds`);
  // Away from the privacy zone that the caller has.
  (await connect(owner)).goLiveAt({ lat: 57.25, lng: 11.25 });
  await eventually(() => assert.equal(watcher.pins.get(owner.id)?.lat, 57.25));
  assert.deepEqual(loggedErrors(), []);
});
