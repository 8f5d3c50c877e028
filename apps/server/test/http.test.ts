import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@car-meet-map/contract/time';
import { addVehicle, listVehicles } from '@car-meet-map/contract/vehicles';
import { scrub } from '@car-meet-map/contract/scrub';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const body = { year: 1999, make: 'Nissan', model: 'Skyline', type: 'JDM' };

async function raw(method, path, token, text) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method, headers, body: text });
  return { status: response.status, ...(response.status !== 204 && (await response.json())) };
}

test('a repeated key returns the first result, for that user and body, for a day', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const send = (by, changes) =>
    by.call(addVehicle, { body: { ...body, ...changes }, idempotencyKey: 'key' });

  const [first, raced] = await Promise.all([send(user), send(user)]);
  assert.deepEqual([raced, await send(user)], [first, first]);
  assert.equal((await user.call(listVehicles)).items.length, 1);

  const probe = (year) =>
    user.call(addVehicle, { body: { ...body, year }, idempotencyKey: 'key', probe: true });
  assert.deepEqual(await probe(body.year), first);
  await assert.rejects(probe(1970), { status: 404 });
  assert.equal((await user.call(listVehicles)).items.length, 1);

  assert.equal((await send(other)).owner_id, other.id);
  assert.equal((await send(user, { year: 2000 })).year, 2000);
  server.clock.advance(DAY);
  assert.notEqual((await send(user)).id, first.id);
});

test('a bad body gets a 4xx that names the cause', async () => {
  const { token } = await server.signUp();
  for (const [text, status, cause] of [
    ['{"username":', 400, /not valid JSON/],
    ['[]', 400, /JSON object/],
    ['{"constructor":1}', 400, /constructor/],
    ['{"username":{"toString":1}}', 400, /toString/],
    ['{"username":null}', 400, /3–20/],
    [`{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400, /levels deep/],
    [`"${'x'.repeat(70_000)}"`, 413, /64 KB/],
  ]) {
    const reply = await raw('PATCH', '/me', token, text);
    assert.equal(reply.status, status, text.slice(0, 30));
    assert.match(reply.error.message, cause);
  }
});

test('unknown addresses, malformed ids and missing tokens share the error shape', async () => {
  const { token } = await server.signUp();
  for (const [path, bearer, status, code] of [
    ['/nowhere', token, 404, 'not_found'],
    ['/users/12', token, 404, 'not_found'],
    ['/users/%E0', token, 400, 'invalid'],
    ['/me', 'wrong', 401, 'not_signed_in'],
  ]) {
    assert.partialDeepStrictEqual(await raw('GET', path, bearer), { status, error: { code } });
  }
  assert.equal((await raw('POST', '/auth/signout', token)).status, 204);
});

test('OpenAPI is generated from the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const { requestBody, security } = paths['/me/vehicles'].post;
  const { required } = requestBody.content['application/json'].schema;
  assert.deepEqual(required.toSorted(), ['make', 'model', 'type', 'year']);
  assert.deepEqual(security, [{ token: [] }]);
  assert.ok(paths['/media/avatars/{userId}.jpg'].put);
});

test('a logged error keeps no position, query string or email address', () => {
  server.context.log.error(
    { err: Object.assign(new Error('at -118.27,33.77 for a@example.com'), { detail: '33.77' }) },
    'failed',
  );
  assert.doesNotMatch(server.logs.at(-1), /118\.27|33\.77|example\.com/);
  assert.equal(
    scrub('GET /geo/reverse?lng=-118&lat=33 failed'),
    'GET /geo/reverse[removed] failed',
  );
});
