import { readFile } from 'node:fs/promises';
import { createRoute, getRoute, listRoutes } from '@car-meet-map/contract/routes';
import { expect, test } from './support/fixtures.ts';

const STOPS = [
  { lat: 57.6995, lng: 11.945, label: 'First' },
  { lat: 57.689, lng: 11.908, label: 'Second' },
  { lat: 57.7143, lng: 11.9345, label: 'Third' },
];
const create = (user, title = 'Two Shores') =>
  user.call(createRoute, { body: { title, visibility: 'public', stops: STOPS } });
const chart = ({ page }) =>
  page.getByRole('img', { name: /^Elevation chart/ }).filter({ visible: true });
const figure = ({ page }, name) =>
  page.getByLabel(new RegExp(`^${name}: `)).filter({ visible: true });
const stopNames = ({ button }) =>
  button(/^Stop \d/).evaluateAll((rows) => rows.map((row) => row.ariaLabel.replace(/.*: /, '')));

async function tapMap(phone, x, y) {
  await phone.page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=map]')].at(-1)?.map?.getLayer('route-path'),
  );
  await phone.page.mouse.click(x, y);
}

test('acceptance check 10: route stop limit', async ({ server, open }) => {
  const user = await server.signUp();
  const phone = await open(user, { path: '/app/routes' });
  await phone.button('Build a route').click();
  await phone.field('Title').fill('Evening run');
  await tapMap(phone, 200, 250);
  await expect(phone.button(/^Stop 1: .*, Gothenburg/)).toBeVisible();
  await phone.button('Save route').click();
  await expect(phone.text('A route needs 2 to 25 stops.')).toBeVisible();
  expect((await user.call(listRoutes, { query: { scope: 'mine' } })).items).toEqual([]);

  await tapMap(phone, 320, 200);
  await phone.field('Search for a stop').fill('lindholmsallen');
  await phone.button('Lindholmsallén, Gothenburg').click();
  await expect(chart(phone)).toBeVisible();

  // A save whose reply is lost keeps the stops, and Retry makes no second route.
  await phone.page.route('**/routes', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.button('Save route').click();
  await phone.button('Retry').click();

  await expect(phone.page.getByRole('heading', { name: 'Evening run' })).toBeVisible();
  await expect(figure(phone, 'Distance')).toContainText(/\d km/);
  await expect(chart(phone)).toBeVisible();
  await expect(phone.text('3 stops')).toBeVisible();
  expect((await user.call(listRoutes, { query: { scope: 'mine' } })).items).toHaveLength(1);
});

test('in a wide window the route is built on the large map', async ({ server, open }) => {
  const viewport = { width: 1000, height: 600 };
  const desk = await open(await server.signUp(), { viewport, path: '/app/routes' });
  await desk.button('Build a route').click();
  await expect(desk.button('Go live')).toBeHidden();
  await tapMap(desk, 760, 340);
  await expect(desk.button(/^Stop 1: .*, Gothenburg/)).toBeVisible();
  for (const step of ['Back', 'Discard']) await desk.button(step).click();
  await expect(desk.button('Go live')).toBeVisible();
});

test('acceptance check 11: rating', async ({ server, open }) => {
  const { id } = await create(await server.signUp('author'));
  const phone = await open(await server.signUp('rater'), { path: `/r/${id}` });
  await expect(phone.text('Not rated')).toBeVisible();
  for (const stars of [4, 2]) {
    await phone.page.getByRole('radio', { name: `${stars} stars` }).click();
    await expect(figure(phone, '1 rating')).toContainText(`${stars}.0`);
  }

  const { x, y, width } = await chart(phone).boundingBox();
  const dot = async () => (await phone.markers()).find((marker) => marker.id === 'dot')?.lat;
  await phone.page.mouse.move(x + 10, y + 50);
  await phone.page.mouse.down();
  await expect.poll(dot).toBeCloseTo(STOPS[0].lat, 2);
  await phone.page.mouse.move(x + width - 2, y + 50, { steps: 4 });
  await expect.poll(dot).toBeCloseTo(STOPS[2].lat, 2);
});

test('stops are dragged, moved, deleted, looped and undone, and a slow plan is ignored', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const route = await create(user);
  const phone = await open(user, {
    path: `/app/r/${route.id}`,
    viewport: { width: 390, height: 1200 },
  });
  await phone.button('More about this route').click();
  await phone.button('Edit route').click();
  await expect(phone.button('Stop 3: Third')).toBeVisible();
  await expect(chart(phone)).toBeVisible();
  const distance = await figure(phone, 'Distance').textContent();

  const held = Promise.withResolvers();
  await phone.page.route('**/routes/plan', (slow) => held.promise.then(() => slow.continue()), {
    times: 1,
  });
  await phone.button('Delete stop 2').click();
  await phone.button('Loop back to the start').click();
  await expect.poll(() => stopNames(phone)).toEqual(['First', 'Third', 'First']);
  await expect(figure(phone, 'Distance')).not.toHaveText(distance);
  const loop = await figure(phone, 'Distance').textContent();
  held.resolve();
  await phone.page.route('**/geo/reverse*', (lookup) => lookup.abort());
  await expect(figure(phone, 'Distance')).toHaveText(loop);
  await phone.button('Undo').click();
  await phone.button('Undo').click();
  await expect(figure(phone, 'Distance')).toHaveText(distance);

  await expect(async () => {
    await phone.page.getByTestId('grip 1').hover();
    const { x, y } = await phone.page.getByTestId('grip 1').boundingBox();
    await phone.page.mouse.down();
    await phone.page.waitForTimeout(400);
    await phone.page.mouse.move(x + 22, y + 84, { steps: 12 });
    await phone.page.waitForTimeout(400);
    await phone.page.mouse.up();
    await expect(phone.button('Stop 2: First')).toBeVisible({ timeout: 5000 });
  }).toPass();

  await phone.button('Stop 3: Third').click();
  await phone.button('Move on the map').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await tapMap(phone, 340, 420);
  await expect(phone.button('Stop 3: Dropped pin')).toBeVisible();
  await phone.button('Save route').click();
  await expect(phone.button('To first stop')).toBeVisible();
  const { stops } = await user.call(getRoute, { params: { routeId: route.id } });
  expect(stops.map(({ label }) => label)).toEqual(['Second', 'First', 'Dropped pin']);
});

test('a route is exported as GPX, deleted, and imported again', async ({ server, open }) => {
  const user = await server.signUp();
  await create(user, 'Cars/coffee');
  const phone = await open(user, { path: '/app/routes' });
  await phone.page.getByRole('radio', { name: 'My routes' }).click();
  await phone.button(/^Cars\/coffee/).click();
  await phone.button('More about this route').click();
  const downloading = phone.page.waitForEvent('download');
  await phone.button('Export as GPX').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Cars coffee.gpx');

  await phone.button('More about this route').click();
  await phone.button('Delete route').click();
  await phone.button('Delete').click();
  await expect(phone.text('No routes yet')).toBeVisible();

  await phone.button('Build a route').click();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Import a GPX file').click();
  const buffer = await readFile(await download.path());
  await (await chooser).setFiles({ name: 'drive.gpx', mimeType: 'application/gpx+xml', buffer });
  await expect(phone.text('follows 100% of the recording')).toBeVisible();
  await expect(phone.field('Title')).toHaveValue('Cars/coffee');
  await expect.poll(() => stopNames(phone)).toEqual(['First', 'Second', 'Third']);
});
