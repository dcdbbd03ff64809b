import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zagreb',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Only the tests of opening offline wait for one to store the whole app.
    serviceWorkers: 'block',
    launchOptions: chromiumLaunchOptions(),
  },
});
