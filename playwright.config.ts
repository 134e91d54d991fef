import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './scripts/support/preview';

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE_CONTEXT, launchOptions: getLaunchOptions() },
});
