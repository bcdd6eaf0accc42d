import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e/browser',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Each worker runs a server and a browser, which is a core's worth of work apiece.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
