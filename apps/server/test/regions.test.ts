import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cp, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { getConfig } from '@car-meet-map/contract/config';
import { searchPlaces } from '@car-meet-map/contract/places';
import { planRoute } from '@car-meet-map/contract/routes';
import { writeOsmPbf } from '../../../scripts/osm-pbf-writer.ts';
import { runCommand } from './support/command.ts';
import { eventually, refused } from './support/expect.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const user = await server.signUp();
const { DATA_DIR } = server.settings;

const NODES = [
  [-70.5, -33.5],
  [-70.49, -33.5],
  [-70.48, -33.5],
];
const road = (id, name, nodeIds) => ({ id, nodeIds, tags: { highway: 'primary', name } });
const WAYS = [road(1, 'Camino Simulado', [1, 2]), road(2, 'Camino Segundo', [2, 3])];
const EXTRACT = writeOsmPbf(NODES, WAYS);
const stops = [NODES[0], NODES[2]].map(([lng, lat]) => ({ lat, lng }));

/** A plateau at 700 m, with a void where the road runs. */
const hgt = Buffer.alloc(1201 ** 2 * 2, Buffer.from([0x02, 0xbc]));
for (const row of [599, 600, 601])
  hgt.fill(Buffer.from([0x80, 0]), (row * 1201 + 605) * 2, (row * 1201 + 615) * 2);

const FILES = { '/extract.osm.pbf': EXTRACT, '/S34/S34W071.hgt.gz': gzipSync(hgt) };
const mock = createServer(({ url }, response) => {
  if (url === '/stalls') return void response.write('x');
  if (url === '/huge') return void response.writeHead(200, { 'content-length': 3e8 }).write('x');
  response.writeHead(FILES[url] ? 200 : 404).end(FILES[url]);
});
await once(mock.listen(0, '127.0.0.1'), 'listening');
after(() => mock.close().closeAllConnections());
const TERRAIN_URL = `http://127.0.0.1:${mock.address().port}`;

async function region(...args) {
  const command = runCommand(['region', ...args], { DATA_DIR, TERRAIN_URL });
  return { code: await command.exited, output: command.output() };
}

async function fileOf(name, bytes) {
  await writeFile(join(DATA_DIR, name), bytes);
  return join(DATA_DIR, name);
}

const search = async (q) =>
  (await user.call(searchPlaces, { query: { q } })).results.map(({ label }) => label);
const plan = () => user.call(planRoute, { body: { stops } });

test('without elevation a region routes with no chart, and says so', async () => {
  const { code, output } = await region(
    'add',
    'Santiago',
    '--osm',
    await fileOf('a.osm.pbf', EXTRACT),
  );
  assert.equal(code, 0, output);
  assert.match(output, /no elevation for S34W071/);
  await server.sweep();
  assert.partialDeepStrictEqual(await plan(), { elevation_m: null, climb_m: null });
  assert.deepEqual(await search('camino simul'), ['Camino Simulado, Santiago']);
});

test('the map opens on an added region, and the demo stays where its drivers are', async () => {
  const homeOf = async ({ anonymous }) => (await anonymous.call(getConfig)).map.home.name;
  const demo = await startTestServer({}, { demo: true });
  await cp(join(DATA_DIR, 'regions'), join(demo.settings.DATA_DIR, 'regions'), { recursive: true });
  await demo.sweep();
  assert.deepEqual([await homeOf(server), await homeOf(demo)], ['Santiago', 'Gothenburg']);
});

test('adding it again from a URL, with downloaded elevation, replaces it', async () => {
  const { code, output } = await region(
    'add',
    'santiago',
    '--osm',
    `${TERRAIN_URL}/extract.osm.pbf`,
    '--download-elevation',
  );
  assert.equal(code, 0, output);
  await server.sweep();
  assert.deepEqual((await plan()).elevation_m, Array(100).fill(700));
  await eventually(async () =>
    assert.deepEqual(await search('camino simul'), ['Camino Simulado, santiago']),
  );
  assert.match(
    (await region('list')).output,
    /^santiago\t.*with elevation\nGothenburg \(bundled\)/,
  );
});

test('a failed or killed import names its cause and leaves the old state whole', async () => {
  const installed = async () =>
    (await readdir(join(DATA_DIR, 'regions'))).filter((name) => name[0] !== '.');
  const before = await installed();
  const good = await fileOf('good.osm.pbf', EXTRACT);
  for (const [cause, ...args] of [
    [/cut short/, await fileOf('short.osm.pbf', EXTRACT.subarray(0, -10))],
    [/damaged/, await fileOf('bad.osm.pbf', Buffer.from(EXTRACT).fill(7, EXTRACT.length - 30))],
    [/not sorted/, await fileOf('unsorted.osm.pbf', writeOsmPbf(NODES, WAYS.toReversed()))],
    [/looks like XML/, await fileOf('map.osm', '<?xml version="1.0"?><osm/>')],
    [/no roads/, await fileOf('empty.osm.pbf', writeOsmPbf(NODES, []))],
    [/over the limit of 210 MB/, `${TERRAIN_URL}/huge`],
    [/not a whole SRTM tile/, good, '--elevation', await fileOf('S34W071.hgt', hgt.subarray(100))],
  ]) {
    const { code, output } = await region('add', 'Santiago', '--osm', ...args);
    assert.equal(code, 1);
    assert.match(output, cause);
    assert.doesNotMatch(output, /\n\s+at /, 'A stack trace is no message.');
  }

  const killed = runCommand(['region', 'add', 'Santiago', '--osm', `${TERRAIN_URL}/stalls`], {
    DATA_DIR,
  });
  await once(mock, 'request');
  await killed.stop('SIGKILL');
  assert.deepEqual(await installed(), before);
});

test('a removed region is gone from routing and search', async () => {
  assert.equal((await region('remove', 'SANTIAGO')).code, 0);
  await server.sweep();
  await refused(plan(), 422);
  await eventually(async () =>
    assert.ok(!(await search('camino simul')).join().includes('Camino')),
  );
});
