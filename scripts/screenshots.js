// Photographs the demo for the README: node scripts/run.js node scripts/screenshots.js
import { mkdtempDisposableSync, mkdirSync } from 'node:fs';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { openPhone } from '../e2e/support/phone.ts';
import { ensureBrowser } from './setup/browser.js';
import { ROOT } from './setup/run.js';

const SCREEN = { width: 390, height: 844 };
const [SCALE, GAP] = [1.5, 24];

using data = mkdtempDisposableSync(join(tmpdir(), 'car-meet-map-screenshots-'));
const demo = spawn(process.execPath, [join(ROOT, 'scripts/start.js')], {
  env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', DATA_DIR: data.path },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const lines = createInterface(demo.stdout)[Symbol.asyncIterator]();

async function printed(pattern) {
  const { value, done } = await lines.next();
  if (done) throw new Error('The demo stopped.');
  return pattern.exec(value)?.[1] ?? printed(pattern);
}

const browser = await chromium.launch({ executablePath: ensureBrowser() });
try {
  const { page, button, field, tab } = await openPhone(browser, await printed(/ready at (\S+)/), {
    at: { lat: 57.7005, lng: 11.962 },
    viewport: SCREEN,
    deviceScaleFactor: SCALE,
    colorScheme: 'dark',
    locale: 'en-SE',
    timezoneId: 'Europe/Stockholm',
  });
  const shots = [];
  async function shoot() {
    await page.waitForTimeout(4000);
    shots.push(await page.screenshot());
  }

  await field('Email').fill('me@example.com');
  await button('Email me a code').click();
  await field('Code').fill(await printed(/Mail for .*: (\d{6})/));
  await button('Sign in').click();
  await field('Username').fill('me_driving');
  for (const step of ['Continue', 'Skip for now', 'Use my location', 'Go live', 'No thanks'])
    await button(step).click();

  await tab('Friends');
  for (const name of ['r34_sim', 'v8_sim', 'watt_sim', 'duc_sim', 'brick_sim', 'f150_sim']) {
    await field("Friend's username").fill(name);
    await button('Send friend request').click();
    await button(`Navigate to ${name}`).waitFor();
  }
  await tab('Map');
  await shoot();

  await page.emulateMedia({ colorScheme: 'light' });
  await tab('Meets');
  await shoot();

  await page.emulateMedia({ colorScheme: 'dark' });
  await tab('Routes');
  await button(/^Two Shores Loop/).click();
  await shoot();
  await button('Back').click();

  await tab('Meets');
  for (const step of [/^Harbour Lights/, 'Join the cruise', 'Ride along'])
    await button(step).click();
  await page.getByText(/^[2-6].. of 7$/).waitFor();
  await shoot();

  const [width, height] = [SCREEN.width * SCALE, SCREEN.height * SCALE];
  const sheet = { width: shots.length * (width + GAP) + GAP, height: height + 2 * GAP };
  mkdirSync(join(ROOT, 'docs/images'), { recursive: true });
  await sharp({ create: { ...sheet, channels: 3, background: '#2A3340' } })
    .composite(
      shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })),
    )
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/images/demo.png'));
} finally {
  await browser.close();
  demo.kill();
  await once(demo, 'exit');
}
