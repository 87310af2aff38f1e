import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/launch-chromium.mts';

export default defineConfig({
  globalSetup: './support/global-setup.mts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Generous, because the other workspaces' tests share the machine. No test asserts a duration.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Budapest, so that any use of the browser's own zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
