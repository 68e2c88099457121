import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '@dev/testing/browser';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: { viewport: { width: 393, height: 852 }, hasTouch: true, launchOptions: getLaunchOptions() },
});
