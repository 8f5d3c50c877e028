import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestCode, signOut, signOutEverywhere, verifyCode } from '@car-meet-map/contract/auth';
import { DAY, HOUR, MINUTE } from '@car-meet-map/contract/time';
import { getMe, getProfile, updateMe } from '@car-meet-map/contract/users';
import { refused } from './support/expect.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const ask = (email) => server.anonymous.call(requestCode, { body: { email } });
const verify = (email, code) => server.anonymous.call(verifyCode, { body: { email, code } });
const wrongCodeFor = (email) => (server.codeFor(email) === '000000' ? '111111' : '000000');

test('a new address gets an account with no username and friends-only visibility', async () => {
  await ask('  New@Example.COM ');
  const code = server.codeFor('new@example.com');
  const { user } = await verify('NEW@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  assert.partialDeepStrictEqual(user, {
    email: 'new@example.com',
    username: null,
    visibility: 'friends',
    simulated: false,
  });
  assert.equal((await server.signIn('new@example.com')).id, user.id);
});

test('a code works once, even when two requests race', async () => {
  await ask('race@example.com');
  const code = server.codeFor('race@example.com');
  const results = await Promise.allSettled([1, 2, 3].map(() => verify('race@example.com', code)));
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('a code lasts ten minutes', async () => {
  await ask('slow@example.com');
  server.clock.advance(10 * MINUTE);
  const error = await refused(verify('slow@example.com', server.codeFor('slow@example.com')), 400);
  assert.match(error.fields.code, /expired/);
});

test('a code allows five tries', async () => {
  for (const [email, wrongTries] of [
    ['four@example.com', 4],
    ['five@example.com', 5],
  ]) {
    await ask(email);
    for (let n = 0; n < wrongTries; n++) await refused(verify(email, wrongCodeFor(email)), 400);
  }
  assert.ok((await verify('four@example.com', server.codeFor('four@example.com'))).token);
  await refused(verify('five@example.com', server.codeFor('five@example.com')), 400);
});

test('an address gets five codes an hour', async () => {
  for (let n = 0; n < 5; n++) await ask('eager@example.com');
  const error = await refused(ask('eager@example.com'), 429);
  assert.ok(error.retryAfterSeconds > 3500 && error.retryAfterSeconds <= 3600);
  server.clock.advance(HOUR);
  await ask('eager@example.com');
});

test('an address gets twenty wrong tries a day', async () => {
  const email = 'guessed@example.com';
  for (let n = 0; n < 20; n++) {
    if (n % 5 === 0) await ask(email);
    await refused(verify(email, wrongCodeFor(email)), 400);
  }
  await ask(email);
  await refused(verify(email, server.codeFor(email)), 429);
  server.clock.advance(DAY);
  assert.ok((await server.signIn(email)).token);
});

test('a wrong code is answered alike with and without an account', async () => {
  const { email } = await server.signUp();
  const known = await refused(verify(email, '123456'), 400);
  const unknown = await refused(verify('nobody@example.com', '123456'), 400);
  assert.deepEqual(known.toBody(), unknown.toBody());
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await server.signIn('hashed@example.com');
  await ask('hashed@example.com');
  const stored = JSON.stringify([
    await server.db.selectFrom('sessions').select('token_hash').execute(),
    await server.db.selectFrom('sign_in_codes').selectAll().execute(),
  ]);
  assert.ok(!stored.includes(token));
  assert.ok(!stored.includes(server.codeFor('hashed@example.com')));
});

test('a token expires after 90 idle days, and use renews it', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  server.clock.advance(89 * DAY);
  await active.call(getMe);
  server.clock.advance(2 * DAY);
  assert.equal((await active.call(getMe)).id, active.id);
  await refused(idle.call(getMe), 401);
});

test('signing out ends one device, and signing out everywhere ends the rest', async () => {
  const phone = await server.signUp();
  const [tablet, laptop] = [await server.signIn(phone.email), await server.signIn(phone.email)];
  // A server with the embedded database now remembers all three.
  for (const device of [phone, tablet, laptop]) await device.call(getMe);
  await phone.call(signOut);
  await refused(phone.call(getMe), 401);
  await laptop.call(getMe);
  await tablet.call(signOutEverywhere);
  await refused(laptop.call(getMe), 401);
});

test('a push token has one owner, and goes with the sign-in', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const owners = () =>
    server.db.selectFrom('sessions').select('user_id').where('push_token', '=', 'phone').execute();
  await first.call(updateMe, { body: { push_token: 'phone' } });
  await second.call(updateMe, { body: { push_token: 'phone' } });
  assert.deepEqual(await owners(), [{ user_id: second.id }]);
  await second.call(signOut);
  assert.deepEqual(await owners(), []);
});

test('a username ignores case, spaces and @, and goes to one of two racers', async () => {
  const racers = [await server.signIn('a@example.com'), await server.signIn('b@example.com')];
  const results = await Promise.allSettled(
    racers.map((racer) => racer.call(updateMe, { body: { username: ' @Kaido_R34 ' } })),
  );
  const outcomes = results.map(({ value, reason }) => value?.username ?? reason.fields.username);
  assert.deepEqual(outcomes.toSorted(), ['That username is taken.', 'kaido_r34']);
});

test('other drivers stay closed until a username is chosen', async () => {
  const [member, newcomer] = [await server.signUp(), await server.signIn('c@example.com')];
  await refused(newcomer.call(getProfile, { params: { userId: member.id } }), 403);
});
