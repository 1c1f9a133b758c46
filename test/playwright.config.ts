import { availableParallelism } from 'node:os';
import { findChromium } from '@family/dev';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/template-database.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    ignoreHTTPSErrors: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    // It would hide requests from the journeys that break them. The offline ones allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...findChromium(),
      args: ['--use-fake-device-for-media-stream', '--ignore-certificate-errors'],
    },
  },
});
