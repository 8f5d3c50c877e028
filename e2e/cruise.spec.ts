import { Course } from '@car-meet-map/client/guidance/course';
import { getCruise, listCruises } from '@car-meet-map/contract/cruises';
import { destination, metresBetween } from '@car-meet-map/contract/geometry';
import { createRoute, planRoute } from '@car-meet-map/contract/routes';
import { addZone } from '@car-meet-map/contract/zones';
import { join, newCruise, read } from '../apps/server/test/support/cruises.ts';
import { hostMeet } from '../apps/server/test/support/meets.ts';
import { expect, test } from './support/fixtures.ts';

const STOPS = [
  { lat: 57.6985, lng: 11.945 },
  { lat: 57.6875, lng: 11.907 },
  { lat: 57.6715, lng: 11.885 },
];
const SHOW_ME = 'Show me to everyone in this cruise';

async function saveRoute(author) {
  const body = { title: 'Out to the Coast', visibility: 'public', stops: STOPS };
  const route = await author.call(createRoute, { body });
  return { route, course: new Course(route) };
}

/** Returns a function that gives all that the page has said aloud. */
async function listenTo({ page }) {
  await page.evaluate(() => {
    window.spoken = [];
    speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });
  return () => page.evaluate(() => window.spoken.join('\n'));
}

/** Fills with the path of each request that is not a plain read. */
function writesOf({ page }) {
  const paths = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET') paths.push(new URL(request.url()).pathname);
  });
  return paths;
}

test('three strangers drive a route: one falls behind, one loses signal', async ({
  server,
  open,
}) => {
  test.slow();
  const [ann, ben, cat, outsider] = await Promise.all(
    ['ann', 'ben', 'cat', 'outsider'].map((name) => server.signUp(name, { type: 'JDM' })),
  );
  const { route, course } = await saveRoute(ann);
  const at = (metres) => course.placeAt(metres);

  const lead = await open(ann, { at: at(400), path: `/app/r/${route.id}` });
  await lead.button('Start cruise').click();
  await lead.page.getByRole('checkbox', { name: SHOW_ME }).click();
  await lead.button('Start').click();
  await lead.button('Invite').click();
  const code = await lead.page.getByTestId('code').innerText();
  const link = await lead.scanQr();
  await lead.button('Done').click();
  const cruiseId = lead.page.url().split('/').at(-1);
  const leadHeard = await listenTo(lead);

  const middle = await open(ben, { at: at(200), path: link });
  await middle.page.getByRole('checkbox', { name: SHOW_ME }).click();
  await middle.button('Join the cruise').click();
  const sweep = await open(cat, { at: at(0), path: '/app/routes' });
  await sweep.field('Join a cruise with code').fill(code.toLowerCase());
  await sweep.button('Join').click();

  await test.step('joining shares nothing, and going live only what was chosen', async () => {
    await expect(sweep.text("You're offline")).toBeVisible();
    await expect(sweep.text('Otherwise only friends see you.')).toBeVisible();
    for (const phone of [lead, middle, sweep]) await phone.button('Go live').click();
    await expect(sweep.text('Friends only')).toBeVisible();
    await expect(lead.text('Friends and your cruise')).toBeVisible();
    await expect(sweep.text('3rd of 3')).toBeVisible();
    await expect(lead.text('1st of 2')).toBeVisible();

    await sweep.button(/Change who can see me/).click();
    await sweep.page.getByRole('checkbox', { name: SHOW_ME }).click();
    await sweep.button('Done').click();
    await expect(lead.text('1st of 3')).toBeVisible();
    await expect(middle.text('2nd of 3')).toBeVisible();
  });

  await test.step('a non-member gets nothing', async () => {
    const phone = await open(outsider, { at: at(200), path: `/app/cruise/${cruiseId}` });
    await expect(phone.text('You are not in this cruise')).toBeVisible();
    await phone.button('Done').click();
    await expect(phone.button('0 drivers in view')).toBeVisible();
    await phone.context.close();
  });

  await test.step('one falls behind', async () => {
    await lead.button('Roll call').click();
    const bensGap = async () =>
      Number(/(\d+) m behind/.exec(await lead.page.getByTestId('roll').innerText())?.[1]);
    for (let metres = 400; metres <= 1600; metres += 200) {
      await lead.driveTo(at(metres + 200));
      await expect.poll(bensGap).toBeGreaterThan(300);
      await middle.driveTo(at(metres));
      await expect.poll(bensGap).toBeLessThan(300);
    }
    await lead.button('Done').click();
    await expect(lead.text(`The group has split: ${cat.username} is 1.6 km behind`)).toBeVisible();
    await expect(middle.text(`${cat.username} is 1.6 km behind`)).toBeVisible();
    await expect(sweep.text('You are 1.6 km behind')).toBeVisible();
    expect(await leadHeard()).toMatch(`The group has split. ${cat.username} is`);

    await sweep.button('Wait up').click();
    await expect(lead.text(`${cat.username} asks you to wait up`)).toBeVisible();
    await expect.poll(leadHeard).toMatch(`${cat.username} asks you to wait up.`);
    await lead.button('Regroup').click();
    await lead.button('Where I am now').click();
    await expect(sweep.text('Regroup in 1.8 km')).toBeVisible();
    await expect(lead.text('Regroup here')).toBeVisible();
  });

  await test.step('one loses signal, and is still guided', async () => {
    await middle.context.setOffline(true);
    await expect(middle.text('You have no signal. Guidance continues.')).toBeVisible();
    const turn = course.turns.find(({ at_m, kind }) => at_m > 2000 && kind !== 'stop');
    await middle.driveTo(at(turn.at_m - 30));
    await expect(middle.page.getByTestId('turn')).toContainText(turn.instruction.slice(0, -1));
    await expect(lead.text(`${ben.username} has no signal`)).toBeVisible({ timeout: 40_000 });
  });

  await test.step('one leaves the route, and is shown the way back', async () => {
    await sweep.driveTo(at(600));
    await expect(sweep.text('Regroup in 1.2 km')).toBeVisible();
    await sweep.driveTo(destination(at(600), 180, 350));
    await expect(sweep.page.getByTestId('turn')).toContainText('Off route');
    await expect(sweep.page.getByTestId('turn')).not.toContainText('The route is to the');

    await lead.button('Roll call').click();
    await expect(lead.page.getByTestId('roll')).toContainText(
      new RegExp(`${ann.username}.*You.*${ben.username}No signal.*${cat.username}Off route`),
    );
    await middle.context.setOffline(false);
    await expect(lead.page.getByTestId('roll')).toContainText(/Lead · [\d.]+ k?m ahead/);
    await expect(sweep.button('Regroup')).toBeHidden();
    for (const step of ['Regroup', 'Clear the regroup point']) await middle.button(step).click();
    await expect(sweep.text(/^Regroup in/)).toBeHidden();
    await middle.setForeground(false);
    await expect(lead.page.getByTestId('roll')).toContainText(`${ben.username}Not live`);
  });

  await test.step('the leader removes one, arrives, and ends it', async () => {
    await lead.button(`Remove ${cat.username}`).click();
    await lead.button('Remove').click();
    await expect(sweep.text('You are not in this cruise')).toBeVisible();
    await expect(sweep.text('Friends only')).toBeVisible();
    await lead.button('Done').click();

    await lead.driveTo(at(course.lengthM - 100));
    await expect(lead.text('Finish in 100 m')).toBeVisible();
    await lead.driveTo(at(course.lengthM));
    await expect(lead.page.getByTestId('turn')).toContainText('Arrived');
    await expect(lead.text('Friends only')).toBeVisible();
    expect(await ann.call(getCruise, { params: { cruiseId } })).toMatchObject({
      arrived: true,
      show_to_members: false,
    });

    await lead.button('End').click();
    await lead.button('End for everyone').click();
    await expect(lead.text('You are not in this cruise')).toBeVisible();
    expect((await ben.call(listCruises)).items).toEqual([]);
  });
});

test('a guest is guided to a meet, heading up, and joins its cruise with one tap', async ({
  server,
  open,
}) => {
  const [host, guest] = [await server.signUp('host'), await server.signUp('guest')];
  const { route } = await saveRoute(host);
  const meet = await hostMeet(server, host, { ...STOPS[0], route_id: route.id });
  const path = `/app/m/${meet.id}`;
  const phone = await open(guest, { at: STOPS[1], path });

  await phone.button('Guide me there').click();
  await expect(phone.text(/km to go$/)).toBeVisible();
  const view = () =>
    phone.page
      .getByTestId('map')
      .last()
      .evaluate(({ map }) => ({ ...map.getCenter(), bearing: map.getBearing() }));
  await expect.poll(async () => Math.abs((await view()).bearing)).toBeGreaterThan(1);
  expect(metresBetween(await view(), STOPS[1])).toBeLessThan(5);
  await phone.button('Stop guidance').click();

  await expect(phone.button('Join the cruise')).toBeHidden();
  await (await open(host, { path })).button('Start the cruise').click();
  await phone.button('Join the cruise').click();
  await expect(phone.text('2 cars')).toBeVisible();
  await phone.button('Leave').click();
  await phone.button('Leave the cruise').click();
  await expect(phone.text('You are not in this cruise')).toBeVisible();
});

for (const [where, hide] of Object.entries({
  'in a privacy zone': async ({ driver, finish, phone }) => {
    await driver.call(addZone, { body: { ...finish, radius_m: 200 } });
    await phone.page.reload();
    await phone.button('Go live').click();
    await expect(phone.text('In a privacy zone')).toBeVisible();
  },
  'while not live': async () => {},
})) {
  test(`arriving ${where} ends my sharing, and tells nobody where I am`, async ({
    server,
    open,
  }) => {
    const { leader, route, cruise } = await newCruise(server);
    const [driver, course] = [await server.signUp(), new Course(route)];
    await join(driver, cruise, true);
    const { lat, lng } = course.placeAt(course.lengthM);
    const at = course.placeAt(course.lengthM - 100);
    const phone = await open(driver, { at, path: `/app/cruise/${cruise.id}` });
    await hide({ driver, finish: { lat, lng }, phone });
    await expect(phone.text(/^Finish in \d+ m/)).toBeVisible();
    const writes = writesOf(phone);

    await phone.driveTo({ lat, lng });
    await expect(phone.page.getByTestId('turn')).toContainText('Arrived');
    await expect.poll(async () => (await read(driver, cruise)).show_to_members).toBe(false);
    expect(new Set(writes)).toEqual(new Set([`/cruises/${cruise.id}/sharing`]));
    expect((await read(leader, cruise)).members.map(({ arrived }) => arrived)).toEqual([
      false,
      false,
    ]);
  });
}

test('from inside a privacy zone, a way is planned only on request', async ({ server, open }) => {
  const { leader, route, cruise } = await newCruise(server);
  const home = { lat: 57.6935, lng: 11.9715 };
  await leader.call(addZone, { body: { ...home, radius_m: 200 } });
  const phone = await open(leader, { at: home, path: '/app/routes' });
  const writes = writesOf(phone);

  await phone.page.goto(`/app/cruise/${cruise.id}`);
  await expect(phone.page.getByTestId('turn')).toContainText('The route is to the north-west');
  await phone.page.goto(`/app/guide/route/${route.id}`);
  await expect(phone.text("You're in a privacy zone")).toBeVisible();
  expect(writes).toEqual([]);
  await phone.button('Plan from here').click();
  await expect(phone.text(/km to go$/)).toBeVisible();
  expect(writes).toEqual([planRoute.path]);
});

test('on a small phone, every control is 64 px and "Wait up" stays in reach', async ({
  server,
  open,
}) => {
  const { leader, cruise } = await newCruise(server);
  const viewport = { width: 360, height: 640 };
  const phone = await open(leader, { viewport, path: `/app/cruise/${cruise.id}` });
  const tooSmall = () =>
    phone.page
      .getByRole('button')
      .or(phone.page.getByRole('checkbox'))
      .evaluateAll((controls) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 64)
          .map(({ ariaLabel }) => ariaLabel),
      );
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.button('Wait up')).toBeInViewport({ ratio: 1 });
  expect(await tooSmall()).toEqual([]);
  await phone.button('Regroup').click();
  await expect(phone.button(/^At the finish/)).toBeVisible();
  expect(await tooSmall()).toEqual([]);
});
