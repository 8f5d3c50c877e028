import { expect, test } from './support/fixtures.ts';
import { scriptKilobytes } from './support/script-size.ts';

test('the sign-in screen loads at most 700 KB of compressed script', async ({ open }) => {
  const { page, field } = await open();
  await field('Email').waitFor();
  await page.waitForLoadState('networkidle');
  const kilobytes = await scriptKilobytes(page);
  expect(kilobytes).toBeGreaterThan(100);
  expect(kilobytes).toBeLessThanOrEqual(700);
});

test('a driver whose screens cannot be fetched is told so, and can try again', async ({
  server,
  open,
}) => {
  const { page, button, text } = await open(await server.signUp());
  await button('Go live').waitFor();
  await page.route('**/qualified-entry-*.js', (route) => route.abort());
  await page.reload();
  await expect(text("Can't load the app")).toBeVisible();
  await page.unrouteAll();
  await button('Try again').click();
  await expect(button('Go live')).toBeVisible();
});
