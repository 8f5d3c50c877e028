import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { putAvatar } from '@car-meet-map/contract/photos';
import { getMe, updateMe } from '@car-meet-map/contract/users';
import {
  addVehicle,
  addVehiclePhoto,
  deleteVehicle,
  deleteVehiclePhoto,
  listVehicles,
  makeVehiclePrimary,
  updateVehicle,
} from '@car-meet-map/contract/vehicles';
import sharp from 'sharp';
import { refused } from './support/expect.ts';
import { canvas, photo } from './support/photos.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const SKYLINE = { year: 1999, make: 'Nissan', model: 'Skyline', type: 'JDM' };

const upload = (user, body, userId = user.id) => user.call(putAvatar, { params: { userId }, body });
const add = (user, changes) => user.call(addVehicle, { body: { ...SKYLINE, ...changes } });

async function filesOf({ id }) {
  const folder = join(server.settings.DATA_DIR, 'files/users', id);
  return (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.jpg'));
}

test('an avatar is served upright, at 512 px, with no metadata', async () => {
  const user = await server.signUp();
  // Stored with its blue half on the left, and marked as needing a quarter turn clockwise.
  const sideways = await canvas(800, 800, '#ff0000')
    .composite([{ input: await photo(400, 800, '#0000ff'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '57/1 42/1 32/1' } })
    .jpeg()
    .toBuffer();
  const { photo_url } = await upload(user, sideways);

  const served = sharp(await (await fetch(server.url + photo_url)).bytes());
  const { format, width, height, exif, xmp, icc } = await served.metadata();
  assert.deepEqual([format, width, height], ['jpeg', 512, 512]);
  assert.deepEqual([exif, xmp, icc], [undefined, undefined, undefined]);
  const topRight = { left: 500, top: 10, width: 1, height: 1 };
  const [red, , blue] = await served.extract(topRight).raw().toBuffer();
  assert.ok(blue > 200 && red < 50, 'The blue half is on top.');
});

test('a new avatar has a new address, and the old file is gone', async () => {
  const user = await server.signUp();
  const [first, second] = [await upload(user, await photo()), await upload(user, await photo())];
  assert.notEqual(first.photo_url, second.photo_url);
  assert.equal((await fetch(server.url + first.photo_url)).status, 404);
  assert.equal((await fetch(server.url + second.photo_url.split('?')[0])).status, 401);
  assert.equal((await filesOf(user)).length, 1);
});

test('a failed upload names its cause and keeps the old photo', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const good = await photo(600, 600);
  const { photo_url } = await upload(user, good);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  // A JPEG's frame header holds its size: claim 30,000 by 30,000.
  const huge = Buffer.from(good);
  huge.writeUInt32BE(0x7530_7530, huge.indexOf('ffc0', 0, 'hex') + 5);

  assert.match((await refused(upload(user, Buffer.alloc(2 ** 21 + 1)), 413)).message, /2 MB/);
  assert.match((await refused(upload(user, huge), 413)).message, /megapixels/);
  for (const bad of [svg, good.subarray(0, good.length / 2), Buffer.alloc(0)]) {
    assert.match((await refused(upload(user, bad), 400)).message, /JPEG, PNG/);
  }
  await refused(upload(other, good, user.id), 403);
  assert.equal((await user.call(getMe)).photo_url, photo_url);
  assert.equal((await fetch(server.url + photo_url)).status, 200);
});

test('the contact line counts visible characters, and a blank one is none', async () => {
  const user = await server.signUp();
  const set = (contact_line) => user.call(updateMe, { body: { contact_line } });
  const families = '👨‍👩‍👧‍👦'.repeat(100);
  assert.equal((await set(families)).contact_line, families);
  assert.match((await refused(set(`${families}x`), 400)).fields.contact_line, /100/);
  assert.equal((await set(' a\0\r\n b ')).contact_line, 'a b');
  assert.equal((await set('  ')).contact_line, null);
});

test('the first vehicle is primary, and another takes over when it is deleted', async () => {
  const user = await server.signUp();
  const [first, second] = await Promise.all([add(user), add(user)]);
  assert.equal([first, second].filter((vehicle) => vehicle.is_primary).length, 1);
  const third = await add(user, { type: ' ev ' });

  await user.call(makeVehiclePrimary, { params: { vehicleId: third.id } });
  await user.call(deleteVehicle, { params: { vehicleId: first.id } });
  assert.equal((await user.call(getMe)).vehicle_type, 'EV');
  await user.call(deleteVehicle, { params: { vehicleId: third.id } });
  assert.equal((await user.call(getMe)).primary_vehicle_id, second.id);
});

test('a vehicle is checked field by field, and only its owner changes it', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const nextYear = new Date().getUTCFullYear() + 1;
  const bad = { year: nextYear + 1, make: ' ', model: 'm'.repeat(41), type: 'Boat' };
  const { fields } = await refused(add(user, bad), 400);
  assert.deepEqual(Object.keys(fields).toSorted(), ['make', 'model', 'type', 'year']);

  const params = { vehicleId: (await add(user, { year: nextYear })).id };
  const body = { mods: ['18" wheels, forged', '{turbo}'] };
  assert.partialDeepStrictEqual(await user.call(updateVehicle, { params, body }), {
    ...body,
    make: 'Nissan',
  });
  await refused(other.call(updateVehicle, { params, body }), 404);
  await refused(other.call(deleteVehicle, { params }), 404);
  await refused(other.call(addVehiclePhoto, { params, body: await photo() }), 404);
});

test('a vehicle holds six photos, whose files go when it does', async () => {
  const user = await server.signUp();
  const params = { vehicleId: (await add(user)).id };
  const body = await photo();
  const uploads = Array.from({ length: 7 }, () => user.call(addVehiclePhoto, { params, body }));
  const refusals = (await Promise.allSettled(uploads)).flatMap(
    ({ reason }) => reason?.status ?? [],
  );
  assert.deepEqual(refusals, [409]);

  const [{ photos }] = (await user.call(listVehicles)).items;
  await user.call(deleteVehiclePhoto, { params: { ...params, photoId: photos[0].id } });
  assert.equal((await filesOf(user)).length, 5);
  await user.call(deleteVehicle, { params });
  assert.deepEqual(await filesOf(user), []);
});
