import assert from 'node:assert/strict';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { after, test } from 'node:test';
import { listFriends } from '@car-meet-map/contract/friends';
import { getAvatar, putAvatar } from '@car-meet-map/contract/photos';
import { getRoute, listRoutes } from '@car-meet-map/contract/routes';
import { getMe } from '@car-meet-map/contract/users';
import { getVehiclePhoto, listVehicles } from '@car-meet-map/contract/vehicles';
import { sql } from 'kysely';
import { jsonEntry, writeArchive } from '../src/backup/archive.ts';
import { createBackup } from '../src/backup/create.ts';
import { restoreBackup } from '../src/backup/restore.ts';
import { listStoredFiles } from '../src/backup/stored-files.ts';
import { entriesOf } from '../src/backup/verify.ts';
import { openDatabase } from '../src/db/database.ts';
import { foundClub, MODS } from './support/club.ts';
import { runCommand } from './support/command.ts';
import { freshStorage } from './support/database.ts';
import { eventually } from './support/expect.ts';
import { photo } from './support/photos.ts';
import { startTestServer } from './support/server.ts';

const FIXTURES = join(import.meta.dirname, 'fixtures/backups');

const scratch = await mkdtemp(join(tmpdir(), 'car-meet-map-backups-'));
after(() => rm(scratch, { recursive: true }));
const inScratch = (name) => join(scratch, name);
const locationOf = ({ DATA_DIR, DATABASE_URL }) => ({
  dataDir: DATA_DIR,
  databaseUrl: DATABASE_URL,
});

const server = await startTestServer();
const { DATA_DIR, DATABASE_URL } = server.settings;
const [env, live] = [{ DATA_DIR, DATABASE_URL }, locationOf(server.settings)];
const { owner, route } = await foundClub(server);
const original = inScratch('original.tar.gz');
await createBackup(live, original);

async function emptyStorage() {
  const storage = await freshStorage();
  after(storage.remove);
  return storage.env;
}

/** Each table's rows and each photo's bytes, in an order that does not depend on the database. */
async function contentsOf(file) {
  const [tables, files] = [{}, {}];
  for await (const { name, bytes } of entriesOf(file)) {
    if (name.startsWith('files/')) files[name] = bytes;
    if (!name.startsWith('tables/')) continue;
    const { table, columns, rows } = JSON.parse(bytes.toString());
    const records = rows.map((row) => Object.fromEntries(columns.map((key, n) => [key, row[n]])));
    tables[table] = [...(tables[table] ?? []), ...records].sort((a, b) =>
      JSON.stringify(a).localeCompare(JSON.stringify(b)),
    );
  }
  return { tables, files };
}

/** A copy of the original with a correct checksum, whose entries `change` has been through. */
async function altered(name, change) {
  async function* entries() {
    for await (const entry of entriesOf(original)) yield change(entry) ?? entry;
  }
  await pipeline(writeArchive(entries()), createWriteStream(inScratch(name)));
  return inScratch(name);
}

test('the commands move everything to the embedded database and back', async () => {
  const [first, second, third] = ['first', 'second', 'third'].map(inScratch);
  const embedded = { DATA_DIR: inScratch('embedded') };
  const target = await emptyStorage();
  for (const [args, settings] of [
    [['backup', first], env],
    [['restore', first], embedded],
    [['backup', second], embedded],
    [['restore', second], target],
    [['backup', third], target],
  ]) {
    const command = runCommand(args, settings);
    assert.equal(await command.exited, 0, command.output());
    assert.match(command.output(), /accounts: 2, rows: \d+, photos: 2/);
  }
  assert.deepEqual(await contentsOf(third), await contentsOf(first));
  assert.equal((await stat(first)).mode & 0o077, 0);
});

test('a backup taken while photos are being replaced holds each photo that it names', async () => {
  const drivers = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const body = await photo();
  const replace = (driver) => driver.call(putAvatar, { params: { userId: driver.id }, body });
  await Promise.all(drivers.map(replace));
  let writing = true;
  const writers = drivers.map(async (driver) => {
    for (let n = 0; writing && n < 500; n++) await replace(driver);
  });
  for (let round = 0; round < 8; round++) {
    await createBackup(live, inScratch('busy'));
    const { tables, files } = await contentsOf(inScratch('busy'));
    const shown = tables.users.filter(({ photo_key }) => photo_key);
    assert.equal(shown.length, 5);
    for (const { id, photo_key } of shown) {
      assert.ok(files[`files/users/${id}/avatar-${photo_key}.jpg`]);
    }
  }
  writing = false;
  await Promise.all(writers);
  // The replaced photos go once no backup needs them.
  await eventually(async () => {
    assert.equal((await listStoredFiles(join(DATA_DIR, 'files'))).length, 6);
  });
});

test('restore refuses a running server, and data unless forced', async () => {
  await assert.rejects(restoreBackup(live, original, { overwrite: true }), /Stop it/);

  const latecomer = await server.signUp();
  await latecomer.call(putAvatar, { params: { userId: latecomer.id }, body: await photo() });
  const routeBefore = await owner.call(getRoute, { params: { routeId: route.id } });
  await server.restart(() =>
    assert.rejects(restoreBackup(live, original, { overwrite: false }), /add --force/),
  );
  assert.equal((await latecomer.call(getMe)).id, latecomer.id);

  await server.restart(() => restoreBackup(live, original, { overwrite: true }));
  await assert.rejects(latecomer.call(getMe), { status: 401 });
  assert.deepEqual(await owner.call(getRoute, { params: { routeId: route.id } }), routeBefore);
  assert.equal((await listStoredFiles(join(DATA_DIR, 'files'))).length, 2);
});

test('a damaged, foreign or newer file is refused before anything is opened', async () => {
  const whole = await readFile(original);
  const written = async (name, bytes) => (await writeFile(inScratch(name), bytes), inScratch(name));
  const flipped = (at) => whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
  const withManifest = (changes) =>
    altered(`newer-${Object.keys(changes)}`, ({ name, bytes }) =>
      name === 'manifest.json' ? jsonEntry(name, { ...JSON.parse(bytes), ...changes }) : undefined,
    );
  const escaping = await altered('escaping', ({ name, bytes }) =>
    name.startsWith('files/') ? { name: 'files/../outside', bytes } : undefined,
  );
  const dataDir = inScratch('never-made');
  for (const [file, cause] of [
    [await written('empty', ''), /damaged/],
    [await written('text', 'hello'), /damaged/],
    [await written('half', whole.subarray(0, whole.length >> 1)), /damaged/],
    [await written('nearly', whole.subarray(0, -1)), /damaged/],
    [await written('flipped', flipped(whole.length >> 1)), /damaged/],
    [escaping, /does not belong/],
    [await withManifest({ format: 99 }), /newer release/],
    [await withManifest({ migration: '999-future' }), /newer release/],
    [inScratch('missing'), /Cannot read the backup/],
  ]) {
    await assert.rejects(restoreBackup({ dataDir }, file, { overwrite: true }), cause, file);
  }
  assert.equal(existsSync(dataDir), false);
});

test('a restore that fails part way changes nothing', async () => {
  const target = locationOf(await emptyStorage());
  await restoreBackup(target, original, { overwrite: false });
  const orphaned = await altered('orphaned', ({ name, bytes }) => {
    if (name.startsWith('files/')) return { name: `${name}.other`, bytes };
    if (name.startsWith('tables/users/'))
      return jsonEntry(name, { ...JSON.parse(bytes), rows: [] });
  });
  await assert.rejects(
    restoreBackup(target, orphaned, { overwrite: true }),
    /foreign key.*Nothing was changed/,
  );
  await createBackup(target, inScratch('afterwards'));
  assert.deepEqual(await contentsOf(inScratch('afterwards')), await contentsOf(original));
});

test('backup names the cause when it has no database, no folder or a file in its way', async () => {
  for (const [file, settings, cause] of [
    [inScratch('a'), { DATA_DIR: inScratch('nothing-here') }, /There is no database in/],
    [inScratch('no/such/folder'), await emptyStorage(), /Cannot back up to .*ENOENT/],
    [original, env, /exists.*--force/],
  ]) {
    const command = runCommand(['backup', file], settings);
    assert.equal(await command.exited, 1);
    assert.match(command.output(), cause);
  }
});

test('a data folder or a database from a newer release is refused untouched', async () => {
  const dataDir = await mkdtemp(inScratch('newer-'));
  await writeFile(join(dataDir, 'release.json'), '{"layout":1,"migration":"999-future"}');
  await assert.rejects(openDatabase({ dataDir }), /newer release/);
  assert.deepEqual(await readdir(dataDir), ['release.json']);

  const location = locationOf(await emptyStorage());
  const { db, close } = await openDatabase(location);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(db);
  await close();
  await assert.rejects(openDatabase(location), /newer release/);
});

for (const name of await readdir(FIXTURES)) {
  test(`the backup ${name} still restores, and its club can sign in`, async () => {
    const restored = await startTestServer();
    await restored.restart(() =>
      restoreBackup(locationOf(restored.settings), join(FIXTURES, name), { overwrite: true }),
    );
    const driver = await restored.signIn('simulated1@example.com');
    const [car] = (await driver.call(listVehicles)).items;
    assert.deepEqual([car.is_primary, car.mods], [true, MODS]);
    assert.ok(
      (await driver.call(getVehiclePhoto, { params: { photoId: car.photos[0].id } })).length,
    );
    assert.ok((await driver.call(getAvatar, { params: { userId: driver.id } })).length);
    assert.equal((await driver.call(listFriends)).items[0].username, 'simulated2');
    assert.partialDeepStrictEqual(
      (await driver.call(listRoutes, { query: { scope: 'mine' } })).items,
      [{ title: 'Älvstranden', rating: { average: 4, count: 1 } }],
    );
  });
}
