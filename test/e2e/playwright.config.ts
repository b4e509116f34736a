import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from '../support/web-app';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: `../../test-results/${process.env.APP_BUILD_NAME ?? 'e2e'}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { viewport: PHONE_VIEWPORT, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
