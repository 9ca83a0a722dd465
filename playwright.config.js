import { defineConfig } from '@playwright/test';
import { findTestBrowser } from './e2e/support/chromium.js';
import { PHONE } from './e2e/support/screens.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.js',
  // Node runs these as they are.
  build: { external: ['**/{server,rules,scripts}/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findTestBrowser() },
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
