import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './e2e/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  outputDir: 'test-results/failures',
  fullyParallel: true,
  forbidOnly: true,
  // A test that needed its retry is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
