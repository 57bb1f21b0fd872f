import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // One worker per core. Each may start a server whose database takes 800 MB, hence the cap.
  workers: Math.min(availableParallelism(), 6),
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    actionTimeout: 15_000,
  },
});
