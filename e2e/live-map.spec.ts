import { befriend, expect, near, test } from './support/fixtures.ts';

async function goLive(phone) {
  await phone.button('Go live').click();
  await expect(phone.button('Go offline')).toBeVisible();
}

test('acceptance check 2: hidden visibility', async ({ server, open, park }) => {
  const [a, b, other] = [
    await server.signUp('anna', { visibility: 'hidden' }),
    await server.signUp('bo'),
    await server.signUp('other', { visibility: 'everyone' }),
  ];
  await befriend(a, b);
  const [phoneA, phoneB] = [await open(a, { at: near(0.3, 0) }), await open(b)];
  await goLive(phoneA);
  await expect(phoneA.text("You're hidden")).toBeVisible();

  // A later pin shows that B's map is working and up to date.
  park(other, near(-0.3, 0));
  await expect.poll(phoneB.pinIds).toEqual([other.id]);
  await phoneB.tab('Friends');
  await expect(phoneB.button(`${a.username} Hidden`)).toBeVisible();
  const row = server.db.selectFrom('presence').select(['lat', 'lng']).where('user_id', '=', a.id);
  expect(await row.execute()).toEqual([{ lat: null, lng: null }]);
});

test('acceptance check 3: friends-only visibility', async ({ server, open }) => {
  const [a, b, c] = [
    await server.signUp('anna'),
    await server.signUp('bo'),
    await server.signUp('cy'),
  ];
  await befriend(a, b);
  const [phoneA, phoneB, phoneC] = [
    await open(a, { at: near(0.3, 0) }),
    await open(b),
    await open(c),
  ];
  await goLive(phoneA);
  await expect(phoneA.text('Friends only')).toBeVisible();
  await expect.poll(phoneB.pinIds).toEqual([a.id]);

  await phoneA.driveTo(near(0.3, 0.2));
  await expect
    .poll(async () => (await phoneB.markers())[0]?.lat)
    .toBeCloseTo(near(0.3, 0.2).lat, 4);
  expect(await phoneC.pinIds()).toEqual([]);

  // C's map was working all along: it shows A once A allows it.
  await phoneA.button(/Change who can see me/).click();
  await phoneA.page.getByRole('radio', { name: 'Everyone' }).click();
  await expect.poll(phoneC.pinIds).toEqual([a.id]);
});

test('acceptance check 4: closing the app', async ({ server, open }) => {
  const [a, b] = [await server.signUp('anna'), await server.signUp('bo')];
  await befriend(a, b);
  const [phoneA, phoneB] = [await open(a, { at: near(0.3, 0) }), await open(b)];
  await goLive(phoneA);
  await expect.poll(phoneB.pinIds).toEqual([a.id]);

  await phoneA.setForeground(false);
  await expect.poll(phoneB.pinIds, { timeout: 5000, intervals: [100] }).toEqual([]);
  await phoneB.tab('Friends');
  await expect(phoneB.text('Last seen just now')).toBeVisible();

  await phoneA.setForeground(true);
  await phoneA.button('Resume').click();
  await expect(phoneB.text('Live now')).toBeVisible();
  await phoneB.tab('Map');
  await expect.poll(phoneB.pinIds).toEqual([a.id]);
  await phoneA.button('Go offline').click();
  await expect.poll(phoneB.pinIds).toEqual([]);
});

test('acceptance check 7: type filter', async ({ server, open, park }) => {
  const drivers = [];
  for (const [index, type] of ['JDM', 'EV', undefined].entries()) {
    drivers.push(await server.signUp('driver', { visibility: 'everyone', type }));
    park(drivers[index], near(0, (index - 1) * 0.6));
  }
  const phone = await open(await server.signUp());
  const chip = (name) => phone.page.getByRole('checkbox', { name });
  await expect.poll(phone.pinIds).toHaveLength(3);
  await chip('EV').click();
  await expect.poll(phone.pinIds).toEqual([drivers[1].id]);
  await chip('All').click();
  await expect.poll(phone.pinIds).toHaveLength(3);
});

test("a pin opens the driver's build, contact line, Add friend and Navigate", async ({
  server,
  open,
  park,
}) => {
  const profile = {
    visibility: 'everyone',
    type: 'JDM',
    contact_line: '<b>kaido</b> on the forum',
  };
  const driver = await server.signUp('kaido', profile);
  const socket = park(driver, { lat: 57.705, lng: 11.96 });
  const phone = await open(await server.signUp());
  await expect.poll(phone.pinIds).toEqual([driver.id]);
  await phone.tapMarker(driver.id);

  await expect(phone.text('1999 Make M')).toBeVisible();
  await expect(phone.text(profile.contact_line)).toBeVisible();
  await phone.button('Add friend').click();
  await expect(phone.button('Request pending')).toBeVisible();

  await phone.page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await phone.button('Navigate').click();
  expect(await phone.page.evaluate(() => window.opened)).toContain('destination=57.70500,11.96000');

  socket.close();
  await expect(phone.text('Not on this map')).toBeVisible();
  await expect(phone.button('Navigate')).toBeDisabled();
});

test('cars on one spot become a count, which opens as a list', async ({ server, open, park }) => {
  for (let n = 0; n < 3; n++)
    park(await server.signUp('parked', { visibility: 'everyone' }), near(0.2, 0));
  const phone = await open(await server.signUp());
  await expect.poll(phone.markers).toMatchObject([{ image: expect.stringContaining('crowd 3') }]);
  await expect(async () => {
    await phone.tapMarker('crowd');
    await expect(phone.text('On this spot')).toBeVisible({ timeout: 1500 });
  }).toPass();
  await expect(phone.button(/^parked/)).toHaveCount(3);
});

test('with location denied, a banner shows and the map can still be browsed', async ({
  server,
  open,
  park,
}) => {
  const driver = await server.signUp('driver', { visibility: 'everyone' });
  park(driver, near(0.2, 0));
  const phone = await open(await server.signUp(), { permissions: [] });
  await phone.button('Go live').click();
  await expect(phone.text('Location is off')).toBeVisible();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect.poll(phone.markers).toMatchObject([{ id: driver.id }]);
});

test('a lost connection says "Reconnecting", and sharing resumes unaided', async ({
  server,
  open,
}) => {
  const [a, b] = [await server.signUp('anna'), await server.signUp('bo')];
  await befriend(a, b);
  const [phoneA, phoneB] = [await open(a, { at: near(0.3, 0) }), await open(b)];
  await goLive(phoneA);
  await expect.poll(phoneB.pinIds).toEqual([a.id]);

  await server.restart(async () => {
    await expect(phoneB.text('Reconnecting')).toBeVisible();
    await expect(phoneA.text('Sharing paused')).toBeVisible();
    await expect.poll(phoneB.pinIds).toEqual([]);
  });
  await expect.poll(phoneB.pinIds).toEqual([a.id]);
  await expect(phoneB.text(/^(Reconnecting|Offline)$/)).toBeHidden();
});
