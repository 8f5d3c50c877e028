import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { listCruises, startCruise } from '@car-meet-map/contract/cruises';
import { listFriends } from '@car-meet-map/contract/friends';
import { listComments } from '@car-meet-map/contract/meets';
import { putAvatar } from '@car-meet-map/contract/photos';
import { sendReport } from '@car-meet-map/contract/reports';
import { createRoute, getRoute } from '@car-meet-map/contract/routes';
import { DAY } from '@car-meet-map/contract/time';
import { getMe, getProfile } from '@car-meet-map/contract/users';
import { sendOrder } from '../src/services/control.ts';
import { block } from './support/block.ts';
import { runCommand } from './support/command.ts';
import { eventually, refused } from './support/expect.ts';
import { about, comment, hostMeet, LOT, reread } from './support/meets.ts';
import { photo } from './support/photos.ts';
import { befriend, startTestServer } from './support/server.ts';
import { connect } from './support/socket.ts';

const server = await startTestServer();
const { DATA_DIR, DATABASE_URL } = server.settings;

const order = async (name, typed) => (await sendOrder(DATA_DIR, name, typed)).text();
const report = (user, kind, { id }, more) =>
  user.call(sendReport, { body: { kind, target_id: id, reason: 'spam', ...more } });

async function command(...args) {
  const run = runCommand(args, { DATA_DIR, DATABASE_URL });
  return [await run.exited, run.output().trim()];
}

async function publisher(visibility = 'public') {
  const author = await server.signUp('author', { contact_line: 'Call me', type: 'JDM' });
  const meet = await hostMeet(server, author, { is_private: visibility !== 'public' });
  const stops = [LOT, { lat: 57.6996, lng: 11.9865 }];
  return {
    driver: author,
    meet,
    comment: await comment(author, meet, 'Buy rims\nReport fake'),
    route: await author.call(createRoute, { body: { title: 'Loop', visibility, stops } }),
  };
}

test('each kind is reported, listed as it stood, and closed by removing it', async () => {
  const [things, reader] = [await publisher(), await server.signUp('reader')];
  const ids = {};
  for (const [kind, thing] of Object.entries(things)) {
    ids[kind] = (await report(reader, kind, thing, { details: 'Again' })).id;
  }
  assert.equal((await report(reader, 'meet', things.meet, { reason: 'danger' })).id, ids.meet);

  const listing = await order('reports list');
  assert.equal(listing.match(/^Report /gm).length, 4);
  assert.equal(listing.match(/Details: "Again"/g).length, 4);
  assert.match(listing, /It said: "Buy rims\\nReport fake"/);
  assert.match(listing, new RegExp(`meet ${things.meet.id}\n.*\n.*\n.*danger, from reader`));

  const remove = (kind) => order(`remove ${kind}`, things[kind].id);
  assert.equal(await remove('comment'), 'Removed the comment. Reports closed: 1.');
  assert.deepEqual((await reader.call(listComments, about(things.meet))).items, []);
  await remove('meet');
  await refused(reread(things.driver, things.meet), 404);
  await reader.call(startCruise, { body: { route_id: things.route.id } });
  await remove('route');
  assert.deepEqual((await reader.call(listCruises)).items, []);
  await refused(things.driver.call(getRoute, { params: { routeId: things.route.id } }), 404);
  await assert.rejects(remove('route'), /No route has the id/);
  await order('reports close', ids.driver);
  assert.equal(await order('reports list'), 'No open reports.');

  server.clock.advance(91 * DAY);
  await server.sweep();
  assert.deepEqual(await server.db.selectFrom('reports').select('id').execute(), []);
});

test('what I may not see is reported like what is missing, and reports are limited', async () => {
  const [things, stranger] = [await publisher('friends'), await server.signUp()];
  await block(things.driver, stranger);
  const outsider = await server.signUp();
  for (const [kind, thing] of Object.entries(things)) {
    const reporter = kind === 'driver' ? stranger : outsider;
    const hidden = await refused(report(reporter, kind, thing), 404);
    const missing = await refused(report(reporter, kind, { id: randomUUID() }), 404);
    assert.equal(hidden.message, missing.message);
    await refused(report(things.driver, kind, thing), 403);
  }
  const faulty = await refused(report(outsider, 'car', stranger, { reason: '' }), 400);
  assert.deepEqual(Object.keys(faulty.fields).toSorted(), ['kind', 'reason']);

  for (let n = 0; n < 20; n++) await report(things.driver, 'driver', stranger);
  await refused(report(things.driver, 'driver', stranger), 429);
});

test('suspending from the command line closes sockets and hides everything', async () => {
  const [{ driver, meet, route }, friend] = [await publisher(), await server.signUp()];
  await befriend(driver, friend);
  const upload = { params: { userId: driver.id }, body: await photo() };
  const { photo_url } = await driver.call(putAvatar, upload);
  const [phone, map] = [await connect(driver), await connect(friend)];
  map.watch([11.9, 57.6, 12.1, 57.8]);
  phone.goLiveAt(LOT);
  await eventually(() => assert.equal(map.pins.size, 1));
  const pages = [`/u/${driver.id}`, `/m/${meet.id}`, `/r/${route.id}`, photo_url];
  const statuses = () =>
    Promise.all(pages.map(async (at) => (await fetch(server.url + at)).status));

  const typed = `@${driver.username.toUpperCase()}`;
  assert.deepEqual(await command('account', 'suspend', typed), [
    0,
    `Suspended ${driver.username}.`,
  ]);
  await eventually(() => assert.deepEqual([phone.socket.status, map.pins.size], ['signed_out', 0]));
  await refused(driver.call(getMe), 401);
  assert.equal((await refused(server.signIn(driver.email), 403)).code, 'suspended');
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);
  assert.deepEqual((await friend.call(listFriends)).items, []);
  await refused(reread(friend, meet), 404);
  assert.match(await order('account suspended'), new RegExp(`^${driver.username}, since `));

  await order('account reinstate', driver.email);
  assert.equal((await server.signIn(driver.email)).id, driver.id);
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  assert.equal((await friend.call(listFriends)).items[0].last_seen, null);

  await order('remove profile', driver.id);
  const profile = await friend.call(getProfile, { params: { userId: driver.id } });
  assert.deepEqual([profile.photo_url, profile.contact_line, profile.vehicles], [null, null, []]);
});

test('a command names what it cannot find, and the port needs its secret', async () => {
  const unknown = await command('account', 'suspend', 'nobody');
  assert.deepEqual(unknown, [1, 'No account has the username nobody.']);
  await assert.rejects(order('reports close', 'x'), /No open report has the id x/);

  const [name] = await readdir(join(DATA_DIR, 'control'));
  const path = join(DATA_DIR, 'control', name);
  assert.equal((await stat(path)).mode & 0o077, 0);
  const { port } = JSON.parse(await readFile(path, 'utf8'));
  const body = JSON.stringify({ name: 'reports list' });
  assert.equal((await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body })).status, 401);
});

test('commands also work with the server stopped, and after it has crashed', async () => {
  const driver = await server.signUp();
  const control = join(DATA_DIR, 'control');
  const door = await readFile(join(control, (await readdir(control))[0]));
  await server.restart(async () => {
    await writeFile(join(control, 'left-by-a-crash.json'), door);
    const [code, output] = await command('account', 'delete', driver.username, '--yes');
    assert.deepEqual([code, output.split('\n').at(-1)], [0, `Deleted ${driver.username}.`]);
    assert.deepEqual(await readdir(control), []);
  });
  await refused(driver.call(getMe), 401);
});
