import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { requestCode, signOut } from '@car-meet-map/contract/auth';
import { friendsChannel, removeFriend } from '@car-meet-map/contract/friends';
import { boxAround } from '@car-meet-map/contract/geometry';
import { commentsChannel } from '@car-meet-map/contract/meets';
import { goOffline, unwatchBox } from '@car-meet-map/contract/presence';
import { linkChannel } from '@car-meet-map/contract/socket';
import { updateMe } from '@car-meet-map/contract/users';
import { connect as connectNats } from '@nats-io/transport-node';
import pg from 'pg';
import { driversChanged } from '../../src/features/events.ts';
import { ORDERS } from '../../src/features/moderation/orders.ts';
import { startCluster, via } from '../support/cluster.ts';
import { runCommand } from '../support/command.ts';
import { eventually, refused } from '../support/expect.ts';
import { comment, hostMeet } from '../support/meets.ts';
import { befriend } from '../support/server.ts';
import { roundTrip, settle } from '../support/settle.ts';
import { connect } from '../support/socket.ts';

const { nats, server, startProcess } = await startCluster();
const other = await startProcess();

let towns = 0;
const newTown = () => ({ lat: 10 + 2 * ++towns + 0.06, lng: 20.06 });
const shows = (map, { id }, place) =>
  eventually(() => {
    const pin = map.pins.get(id);
    assert.deepEqual(pin && { lat: pin.lat, lng: pin.lng }, place);
  });

/** Two friends, of whom one is live and on the other's map. */
async function scene(driverOn, viewerOn) {
  const town = newTown();
  const driver = via(driverOn, await server.signUp('driver'));
  const viewer = via(viewerOn, await server.signUp('viewer'));
  await befriend(driver, viewer);
  const [phone, map] = [await connect(driver), await connect(viewer)];
  phone.goLiveAt(town);
  await settle(phone);
  map.watch(boxAround(town, 3000));
  await shows(map, driver, town);
  return { town, driver, viewer, phone, map };
}

test('a pin moves, leaves the watched cell, comes back and goes offline', async () => {
  const { town, driver, phone, map } = await scene(other, server);
  for (const place of [{ ...town, lng: 20.07 }, undefined, town]) {
    phone.moveTo(place ?? { ...town, lng: 25 });
    await shows(map, driver, place);
  }
  phone.send(goOffline);
  await shows(map, driver, undefined);
});

test('a process hears only the cells that its viewers watch, and only while they do', async () => {
  const { town, phone, map } = await scene(other, server);
  const watched = async () => {
    const { subscriptions_list: all } = await nats.monitor('subsz?subs=1&limit=10000');
    const cell = `${Math.floor(town.lat * 8)}_${Math.floor(town.lng * 8)}`;
    const onPins = all.map(({ subject }) => subject).filter((each) => each.includes('.pin.'));
    assert.ok(onPins.every((subject) => /(\.\d+_\d+){4}\.>$/.test(subject)));
    return onPins.filter((subject) => subject.endsWith(`.${cell}.>`)).length;
  };
  assert.equal(await watched(), 1);
  map.send(unwatchBox);
  await settle(phone, map);
  await eventually(async () => assert.equal(await watched(), 0));
});

test('a wide box counts the drivers of every process', async () => {
  const town = newTown();
  for (const on of [server, other]) {
    (await connect(via(on, await server.signUp('driver', { visibility: 'everyone' })))).goLiveAt(
      town,
    );
  }
  const map = await connect(await server.signUp());
  map.watch([-180, -80, 180, 80]);
  await eventually(() => assert.equal(map.presence.at(-1).counts[0].count, 2));
  map.send(unwatchBox);
});

test('going live on another process takes over, and friends never see the driver go offline', async () => {
  const { town, driver, phone, map } = await scene(other, server);
  const news = map.record(friendsChannel);
  let old = phone;
  for (const [on, lng] of [
    [server, 20.07],
    [other, 20.08],
  ]) {
    const next = await connect(via(on, driver));
    next.goLiveAt({ ...town, lng });
    await eventually(() => assert.equal(old.presence.at(-1)?.event, 'REPLACED'));
    old.moveTo(town);
    old.send(goOffline);
    await settle(old, next, map);
    await shows(map, driver, { ...town, lng });
    old = next;
  }
  assert.ok(news.every(({ online }) => online));
});

test('comments, sign-outs and limits hold across processes', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const meet = await hostMeet(server, host);
  const phone = await connect(via(other, guest));
  const comments = phone.record(commentsChannel);
  phone.send({ tag: { type: 'subscribe', channel: 'comments' } }, { meet_id: meet.id });
  await roundTrip(phone);
  await comment(host, meet, 'See you there');
  await eventually(() => assert.equal(comments[0]?.new.body, 'See you there'));

  await guest.call(signOut);
  await eventually(() => assert.equal(phone.socket.status, 'signed_out'));

  const ask = (on) => via(on, {}).call(requestCode, { body: { email: 'limited@example.com' } });
  for (const on of [server, other, server, other, server]) await ask(on);
  await refused(ask(other), 429);

  // 600 writes a minute, counted in shares of 30. Signing up was one, and the meet two more.
  const write = (on) => via(on, host).call(removeFriend, { params: { userId: guest.id } });
  for (let count = 3; count < 600; count++) await write(server);
  await settle(await connect(via(other, host)));
  await refused(write(other), 429);
});

test("an operator's suspension closes a socket on another process", async () => {
  const { driver, phone, map } = await scene(other, server);
  await ORDERS['account suspend'](server.context, driver.id);
  await shows(map, driver, undefined);
  await eventually(() => assert.equal(phone.socket.status, 'signed_out'));
});

test('a revocation too large for one notification arrives whole', async () => {
  const { driver, map } = await scene(other, other);
  const userIds = [...Array.from({ length: 1000 }, () => crypto.randomUUID()), driver.id];
  await server.context.transact(async (tx) => {
    await tx.db
      .updateTable('users')
      .set({ visibility: 'hidden' })
      .where('id', '=', driver.id)
      .execute();
    server.context.bus.revoke(tx, driversChanged, { userIds });
  });
  await shows(map, driver, undefined);
});

for (const state of ['cut', 'silent']) {
  test(`while a link to NATS is ${state}, pins from afar go and revocations still hold`, async () => {
    const [across, back] = [await scene(other, server), await scene(server, other)];
    const [near, leaving] = [await scene(server, server), await scene(server, server)];
    const missed = across.map.record(linkChannel);

    other.link.become(state);
    await via(other, near.driver).call(removeFriend, { params: { userId: near.viewer.id } });
    await via(other, leaving.viewer).call(signOut);
    await shows(near.map, near.driver, undefined);
    await eventually(() => assert.equal(leaving.map.socket.status, 'signed_out'));
    for (const { map, driver } of [across, back]) await shows(map, driver, undefined);
    await via(other, back.driver).call(updateMe, { body: { visibility: 'hidden' } });

    other.link.become('open');
    await shows(across.map, across.driver, across.town);
    await eventually(() => assert.deepEqual(missed.at(-1), { channel: 'link', event: 'MISSED' }));
    await shows(back.map, back.driver, undefined);
  });
}

test('NATS is killed and comes back', async () => {
  const [across, local] = [await scene(other, server), await scene(server, server)];
  await nats.restart(async () => {
    await shows(across.map, across.driver, undefined);
    local.phone.moveTo({ ...local.town, lng: 20.07 });
    await shows(local.map, local.driver, { ...local.town, lng: 20.07 });
  });
  await shows(across.map, across.driver, across.town);
});

test('a process that cannot hear revocations shows no pins, and catches up afterwards', async () => {
  const [kept, ended] = [await scene(other, server), await scene(server, server)];
  const admin = new pg.Client({ connectionString: process.env.TEST_DATABASE_URL });
  await admin.connect();
  after(() => admin.end());
  const name = new URL(server.settings.DATABASE_URL).pathname.slice(1);

  await server.db.connection().execute(async (db) => {
    await admin.query(`alter database ${name} allow_connections false`);
    await admin.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and application_name like '% revocations'`,
      [name],
    );
    for (const { map, driver } of [kept, ended]) await shows(map, driver, undefined);
    await db.deleteFrom('sessions').where('user_id', '=', ended.viewer.id).execute();
    await admin.query(`alter database ${name} allow_connections true`);
  });

  await shows(kept.map, kept.driver, kept.town);
  await eventually(() => assert.equal(ended.map.socket.status, 'signed_out'));
});

test('what is not a pin, or comes from no known process, shows nothing', async () => {
  const { town, driver, map, phone } = await scene(other, server);
  const client = await connectNats({ servers: nats.url });
  const heard = client.subscribe(`carmeet.pin.*.*.*.*.${driver.id}`, { max: 1 });
  await client.flush();
  phone.moveTo(town);
  const { value: message } = await heard[Symbol.asyncIterator]().next();
  const place = { lat: town.lat, lng: 20.07, time: Date.now() + 1000 };
  client.publish(message.subject, JSON.stringify({ ...message.json(), from: 'stranger', place }));
  client.publish(message.subject, '{"lat": 57.123456');
  await client.drain();
  await eventually(() => assert.match(server.logs.join(), /a message from NATS was not handled/));
  assert.doesNotMatch(server.logs.join(), /57\.123456/);
  await settle(map);
  await shows(map, driver, town);
});

test("a killed process's pins go, and return when its drivers reconnect elsewhere", async () => {
  const { town, driver, map } = await scene(other, server);
  await other.stop('SIGKILL');
  await shows(map, driver, undefined);
  (await connect(via(server, driver))).goLiveAt(town);
  await shows(map, driver, town);
});

test('NATS_URL needs DATABASE_URL, and a server that answers', async () => {
  const { DATA_DIR, DATABASE_URL } = server.settings;
  const alone = runCommand(['serve'], { DATA_DIR, NATS_URL: nats.url });
  other.link.become('cut');
  const unanswered = runCommand(['serve'], { DATA_DIR, DATABASE_URL, NATS_URL: other.link.url });
  assert.deepEqual([await alone.exited, await unanswered.exited], [1, 1]);
  assert.match(alone.output(), /NATS_URL needs DATABASE_URL/);
  assert.match(unanswered.output(), /Cannot reach NATS_URL/);
});
