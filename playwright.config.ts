import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumPath } from './tools/chromium';

const UNWANTED_FEATURES = [
  // Each window's unseen address bar would otherwise cost a second.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'AimEnabled'],
  // This list replaces Playwright's, which turns off what calls out or upsets its control of a page.
  ...[
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'PreconnectToSearch',
    'MediaRouter',
    'HttpsUpgrades',
  ],
  ...['PaintHolding', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/exports.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism() + 1),
  forbidOnly: !!process.env.CI,
  // A test that passes only the second time is listed as flaky, with its error. Look into each: it may be a race.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Generous, because a busy machine must not fail a test. Speed is the benchmark's business.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: chromiumPath(), args: [`--disable-features=${UNWANTED_FEATURES}`] },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
