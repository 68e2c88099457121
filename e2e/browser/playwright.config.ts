import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '@dev/testing/browser';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  // The tests capture audio in real time, which a busy machine can interrupt.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: { viewport: { width: 393, height: 852 }, hasTouch: true, launchOptions: getLaunchOptions() },
});
