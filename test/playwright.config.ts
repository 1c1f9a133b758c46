import { findChromium } from '@family/dev';
import { defineConfig } from '@playwright/test';

// Chromium heeds only the last such list, so this one also names what we need of Playwright's.
const disabledFeatures = [
  // Each new context would load the address bar's pop-ups, at about a second of processor time.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // These call outside hosts.
  'OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,MediaRouter',
  // These get in the way of automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding,LensOverlay',
];

export default defineConfig({
  globalSetup: './support/template-database.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 3,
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
      args: [
        '--use-fake-device-for-media-stream',
        // The headless shell has no camera prompt, and refuses the camera without this.
        '--use-fake-ui-for-media-stream',
        '--ignore-certificate-errors',
        `--disable-features=${disabledFeatures.join(',')}`,
      ],
    },
  },
});
