import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.js';
import { PHONE } from './e2e/support/screens.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
