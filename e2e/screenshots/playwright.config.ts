import {defineConfig} from '@playwright/test';
import tests from '../playwright.config.ts';

export default defineConfig(tests, {
  globalSetup: '../support/buildPreview.ts',
  testMatch: 'readme.ts',
  timeout: 300_000,
  use: {deviceScaleFactor: 1.5, viewport: {width: 390, height: 844}},
});
