/** Cruise mode on mountain roads. TEST_GEO_DIR names the extracts' folder; see docs/regions.md. */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { runCommand } from '../support/command.ts';
import { testDrives } from '../support/drives.ts';
import { startTestServer } from '../support/server.ts';

const folder = process.env.TEST_GEO_DIR;
assert.ok(folder, 'Set TEST_GEO_DIR to the folder of map extracts.');

const server = await startTestServer();
const command = runCommand(['region', 'add', 'andorra', '--osm', join(folder, 'andorra.osm.pbf')], {
  DATA_DIR: server.settings.DATA_DIR,
});
assert.equal(await command.exited, 0, command.output());
await server.sweep();

const [LA_VELLA, ORDINO, CANILLO, ENCAMP] = [
  [42.5078, 1.5211],
  [42.556, 1.533],
  [42.567, 1.599],
  [42.535, 1.582],
];
const [SANT_JULIA, LA_RABASSA] = [
  [42.4637, 1.4913],
  [42.4365, 1.5215],
];

testDrives(server, {
  "Andorra, the hairpins of the Coll d'Ordino": [CANILLO, ORDINO],
  'Andorra, up La Rabassa and back': [SANT_JULIA, LA_RABASSA, SANT_JULIA],
  'Andorra, a loop of the valleys': [LA_VELLA, ORDINO, CANILLO, ENCAMP, LA_VELLA],
});
