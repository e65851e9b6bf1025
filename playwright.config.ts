import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // On a loaded machine a control can move during a click. `npm test` prints any retried failure.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  // Generous, since they only bound a failure: tests wait for states, on machines of any speed.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['camera', 'notifications'],
    // The worker copies the whole app into its cache, which only the tests of that should pay for.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
