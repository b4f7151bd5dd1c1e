import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './support/chromium.ts';
import {TIME_ZONE} from './support/server.ts';

// Workers inherit it, so runs that overlap keep their files apart.
process.env.E2E_RUN ??= `run-${process.pid}`;

export default defineConfig({
  globalSetup: './support/buildPreview.ts',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 800},
    deviceScaleFactor: process.env.SCREENSHOTS_DIR ? 2 : 1,
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
