import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  // A test that passes only then is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  // Without a GPU the map is drawn in software, which is slow.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-SE',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM || undefined },
  },
});
