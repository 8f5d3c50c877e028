import { listFriends } from '@car-meet-map/contract/friends';
import { getMe } from '@car-meet-map/contract/users';
import { listVehicles } from '@car-meet-map/contract/vehicles';
import { photo } from '../apps/server/test/support/photos.ts';
import { befriend, expect, near, test } from './support/fixtures.ts';

async function signIn(phone, server, email) {
  await phone.field('Email').fill(` ${email.toUpperCase()} `);
  await phone.button('Email me a code').click();
  await expect(phone.text(`code to ${email}`)).toBeVisible();
  await phone.field('Code').fill(server.codeFor(email));
  await phone.button('Sign in').click();
}

async function choosePhoto(phone, button, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function fillVehicle(phone, year, make, model, type) {
  await phone.field('Year').fill(year);
  await phone.field('Make').fill(make);
  await phone.field('Model').fill(model);
  await phone.page.getByRole('radio', { name: type }).click();
}

test('a newcomer signs up, is onboarded, and arrives where their link led', async ({
  server,
  open,
}) => {
  const host = await server.signUp('host');
  const phone = await open(undefined, { at: near(0, 0), path: `/app/u/${host.id}` });
  await signIn(phone, server, 'newcomer@example.com');

  await phone.field('Username').fill(host.username);
  await phone.button('Continue').click();
  await expect(phone.text('That username is taken.')).toBeVisible();
  await phone.field('Username').fill('@New_Comer');
  await choosePhoto(phone, 'Add a photo', await photo(3000, 2000));
  await expect(phone.button('Change photo')).toBeVisible();
  await phone.button('Continue').click();

  await fillVehicle(phone, '1899', 'Volvo', '240', 'Euro');
  await phone.button('Add to my garage').click();
  await expect(phone.text(/Enter a year from 1900/)).toBeVisible();
  await phone.field('Year').fill('1989');
  await phone.button('Add to my garage').click();
  await phone.button('Use my location').click();

  await expect(phone.page.getByRole('heading', { name: host.username })).toBeVisible();
  expect(await (await server.signIn('newcomer@example.com')).call(getMe)).toMatchObject({
    username: 'new_comer',
    visibility: 'friends',
    vehicle_type: 'Euro',
    photo_url: expect.stringContaining('/media/avatars/'),
  });
});

test('an unreachable server says so, and keeps the sign-in and what was typed', async ({
  server,
  open,
}) => {
  // The app must not have run yet, or it would open from its saved copy of the account.
  const [member, visitor] = [await open(await server.signUp(), { path: '/healthz' }), await open()];
  for (const { page } of [member, visitor])
    await page.route(/\/(me|auth\/otp)$/, (route) => route.abort());

  await member.page.goto('/app/');
  await expect(member.text("Can't sign in right now")).toBeVisible();
  await member.page.unrouteAll();
  await expect(member.button('Go live')).toBeVisible();

  await visitor.field('Email').fill('visitor@example.com');
  await visitor.button('Email me a code').click();
  await expect(visitor.text("Can't sign in right now")).toBeVisible();
  await visitor.page.unrouteAll();
  await visitor.button('Retry').click();
  await expect(visitor.text('code to visitor@example.com')).toBeVisible();
});

test('the garage takes a build with photos, a new primary and a deletion', async ({
  server,
  open,
}) => {
  const user = await server.signUp('owner', { type: 'JDM' });
  const phone = await open(user, { path: '/app/profile' });
  await phone.button('Add a vehicle').click();
  await fillVehicle(phone, '2020', 'Tesla', 'Model 3', 'EV');
  await phone.field('Modifications').fill('Track pads\r\n\n Satin wrap ');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Save vehicle').click();
  await expect(phone.text('Track pads · Satin wrap')).toBeVisible();

  await phone.button(/^2020 Tesla Model 3/).click();
  await choosePhoto(phone, 'Add a vehicle photo', await photo(900, 600));
  await expect(phone.page.getByRole('img', { name: 'Photo 1', exact: true })).toHaveJSProperty(
    'naturalWidth',
    900,
  );
  await phone.button('Make this my primary vehicle').click();
  await expect(phone.button('Make this my primary vehicle')).toBeHidden();
  expect((await user.call(getMe)).vehicle_type).toBe('EV');

  await phone.button('Delete vehicle').click();
  await phone.button('Delete').click();
  await expect(phone.button(/^1999 Make M/)).toBeVisible();
  await expect(phone.button(/^2020 Tesla Model 3/)).toBeHidden();
  expect((await user.call(listVehicles)).items).toHaveLength(1);
});

test('a failed upload keeps the old photo and can be retried', async ({ server, open }) => {
  const user = await server.signUp();
  const phone = await open(user, { path: '/app/profile' });
  const photoUrl = async () => (await user.call(getMe)).photo_url;
  await choosePhoto(phone, 'Add a photo', await photo());
  await expect(phone.button('Change photo')).toBeVisible();
  const first = await photoUrl();

  await phone.page.route('**/media/avatars/*', (route) => route.abort());
  await choosePhoto(phone, 'Change photo', await photo());
  await expect(phone.text("Can't reach the server.")).toBeVisible();
  expect(await photoUrl()).toBe(first);
  await phone.page.unrouteAll();
  await phone.button('Retry').click();
  await expect.poll(photoUrl).not.toBe(first);

  await phone.field('Contact line').fill('Ask at the meet');
  await phone.button('Save changes').click();
  await expect(phone.button('Save changes')).toBeHidden();
  expect((await user.call(getMe)).contact_line).toBe('Ask at the meet');
});

test('friends are asked by username, declined, accepted and removed', async ({ server, open }) => {
  const [a, b, c] = [
    await server.signUp('anna'),
    await server.signUp('bo'),
    await server.signUp('cy'),
  ];
  const [phoneA, phoneB, phoneC] = await Promise.all(
    [a, b, c].map((user) => open(user, { path: '/app/friends' })),
  );
  await expect(phoneB.text('No crew yet')).toBeVisible();
  const ask = async (phone, name) => {
    await phone.field("Friend's username").fill(name);
    await phone.button('Send friend request').click();
  };

  await ask(phoneA, 'nobody');
  await expect(phoneA.text('No driver is called nobody.')).toBeVisible();
  for (const phone of [phoneA, phoneC]) await ask(phone, `@${b.username}`);
  await phoneB.button(`Decline ${c.username}`).click();
  await phoneB.button(`Accept ${a.username}`).click();
  await expect(phoneA.text('Not seen yet')).toBeVisible();
  await expect(phoneC.text('Request pending')).toBeVisible();

  await phoneA.button(`More about ${b.username}`).click();
  await phoneA.button('Remove friend').click();
  await expect(phoneB.text('No crew yet')).toBeVisible();
  expect((await b.call(listFriends)).items).toEqual([]);
});

test("after A signs out, B sees nothing of A's on the same phone", async ({
  server,
  open,
  park,
}) => {
  const [a, b, friend] = [
    await server.signUp('anna'),
    await server.signUp('bo'),
    await server.signUp('pal'),
  ];
  await befriend(a, friend);
  park(friend, near(0.2, 0));
  const phone = await open(a);
  await expect.poll(phone.pinIds).toEqual([friend.id]);
  await phone.button('Profile and garage').click();
  await phone.button('Sign out').click();
  await phone.button('Sign out of this device').click();

  await signIn(phone, server, b.email);
  await expect(phone.button('0 drivers in view')).toBeVisible();
  expect(await phone.pinIds()).toEqual([]);
  await phone.tab('Friends');
  await expect(phone.text('No crew yet')).toBeVisible();
  await expect(a.call(getMe)).rejects.toMatchObject({ status: 401 });
});
