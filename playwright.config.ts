import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), viewport: PHONE, locale: 'en-GB', screenshot: 'only-on-failure' },
});
