import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { findBrowser } from './tools/browser.mjs';

// Each run has a folder of its own, so runs side by side never collide. Workers inherit it.
process.env.E2E_DIR ??= join(__dirname, 'test-results', `run-${process.pid}`);

export default defineConfig({
  testDir: 'e2e',
  outputDir: join(process.env.E2E_DIR, 'results'),
  globalSetup: './e2e/support/site.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowser() },
  },
});
