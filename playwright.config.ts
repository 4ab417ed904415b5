import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './dev/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
