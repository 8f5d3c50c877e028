import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { deleteMe, exportMyData } from '@car-meet-map/contract/account-data';
import { declineFriendRequest, listFriends } from '@car-meet-map/contract/friends';
import { listComments } from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { DAY } from '@car-meet-map/contract/time';
import { getMe, updateMe } from '@car-meet-map/contract/users';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { digest } from '../src/services/secrets.ts';
import { busyDriver, MEET_PLACE, PARKED, TYPED } from './support/busy-driver.ts';
import { eventually, refused } from './support/expect.ts';
import { about, reread } from './support/meets.ts';
import { catchPushes } from './support/push.ts';
import { startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer({}, { push: catchPushes() });
const scene = await busyDriver(server);
const { driver, friend } = scene;

const rowsOf = async (query) => (await query.execute(server.db)).rows;

/** From the database's own catalogue, so that a new table is tested without being named here. */
const userColumns = await rowsOf(sql`
  select conrelid::regclass::text as table, attname as column
  from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
  where confrelid = 'users'::regclass`);

/** Every `table.column`, in any schema, and every file, that holds one of these texts. */
async function placesHolding(traces) {
  const holdsTrace = (text) => traces.some((trace) => text.includes(trace));
  const places = new Set();
  const tables = await rowsOf(sql`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  for (const { schema, name } of tables) {
    const rows = await rowsOf(sql`select to_jsonb(t) as row from ${sql.id(schema, name)} as t`);
    for (const [column, value] of rows.flatMap(({ row }) => Object.entries(row))) {
      if (!holdsTrace(JSON.stringify(value))) continue;
      places.add(schema === 'public' ? `${name}.${column}` : schema);
    }
  }
  const files = await readdir(join(server.settings.DATA_DIR, 'files'), { recursive: true });
  return [...places, ...files.filter(holdsTrace)].toSorted();
}

async function documentedRemains() {
  const page = await readFile(join(import.meta.dirname, '../../../docs/privacy.md'), 'utf8');
  const [, section] = page.split(/^#+ What remains$/m);
  return Array.from(section.split(/^#/m)[0].matchAll(/`(\w+\.\w+|pgboss)`/g), ([, name]) => name);
}

test('the driver of these tests is in every column that can name a user', async () => {
  assert.ok(userColumns.length > 25);
  for (const { table, column } of userColumns) {
    const query = sql`select from ${sql.table(table)} where ${sql.ref(column)} = ${driver.id}`;
    assert.ok((await rowsOf(query)).length > 0, `Use ${table}.${column} in busy-driver.ts.`);
  }
});

test('the download has my rows of every table and my photos, and no secret of others', async () => {
  await scene.asked.call(declineFriendRequest, { params: { requestId: scene.request.id } });
  const stored = server.db.selectFrom('presence').select('lat').where('user_id', '=', driver.id);
  await eventually(async () => assert.deepEqual(await stored.execute(), [{ lat: PARKED.lat }]));

  const { 'data.json': json, ...photos } = unzipSync(await driver.call(exportMyData));
  const data = JSON.parse(strFromU8(json));
  // A host's decision about their own meet, and copies of replies that were already sent.
  const leftOut = ['removed_guests', 'idempotent_replies'];
  for (const { table } of userColumns) {
    assert.equal(data[table]?.length > 0, !leftOut.includes(table), table);
  }
  assert.deepEqual(
    [data.users[0].email, data.presence[0].lat, data.comments[0].body],
    [driver.email, PARKED.lat, TYPED],
  );
  assert.deepEqual(
    Object.keys(photos).map((name) => name.replace(/[\w-]{36}\.jpg/, 'photo')),
    ['avatar.jpg', `vehicles/${scene.vehicle.id}/photo`],
  );
  const avatar = await (await fetch(server.url + scene.photo_url)).bytes();
  assert.deepEqual(photos['avatar.jpg'], avatar);

  const secrets = [scene.blocker.username, friend.email, scene.friendsMeet.join_code, 'declined'];
  for (const secret of [...secrets, 'Out?', digest(driver.token)]) {
    assert.ok(!strFromU8(json).includes(secret), secret);
  }
});

test('deleting an account leaves, in any table or file, only what the docs list', async () => {
  const traces = [
    driver.id,
    TYPED,
    digest(driver.email),
    digest(driver.token),
    digest('pings', driver.id),
    JSON.stringify(scene.ownRoute.path.coordinates[0]),
    ...[PARKED, MEET_PLACE, scene.zone].flatMap(({ lat, lng }) => [`${lat}`, `${lng}`]),
  ];
  const before = await placesHolding(traces);
  assert.ok(before.some((place) => place.endsWith('.jpg')) && before.includes('presence.lat'));
  const map = await connect(friend);
  map.watch([11.9, 57.6, 12.1, 57.8]);
  await eventually(() => assert.ok(map.pins.has(driver.id)));

  await driver.call(deleteMe);
  await refused(driver.call(getMe), 401);
  await eventually(() => {
    assert.deepEqual([scene.phone.socket.status, map.pins.size], ['signed_out', 0]);
  });
  // Stopping saves whatever was still in memory.
  await server.restart();
  assert.deepEqual(await placesHolding(traces), (await documentedRemains()).toSorted());
  assert.equal((await fetch(server.url + scene.photo_url)).status, 404);
});

test('guests are told and see the meet as cancelled, until that too is deleted', async () => {
  const { status, host, description } = await reread(friend, scene.ownMeet);
  assert.deepEqual([status, host, description], ['cancelled', null, '']);
  assert.ok((await friend.call(listNotices)).items.some(({ data }) => data.type === 'cancelled'));
  assert.deepEqual((await friend.call(listFriends)).items, []);
  assert.deepEqual((await friend.call(listComments, about(scene.friendsMeet))).items, []);
  const empty = server.db.selectFrom('meets').select('id').where('id', '=', scene.emptyMeet.id);
  assert.deepEqual(await empty.execute(), []);

  server.clock.advance(31 * DAY);
  await server.sweep();
  await refused(reread(friend, scene.ownMeet), 404);
  assert.equal((await reread(friend, scene.friendsMeet)).status, 'ended');
});

test('the address and the username can be used again, for an empty account', async () => {
  const again = await server.signIn(driver.email);
  assert.notEqual(again.id, driver.id);
  const me = await again.call(updateMe, { body: { username: driver.username } });
  assert.deepEqual([me.photo_url, me.zones, me.contact_line], [null, [], null]);
});
