import './dev/useEmulators.js';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/backend/prerequisites.js';
import { WEB_ORIGIN } from './dev/environment.js';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'build/test-results',
  timeout: 120000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: WEB_ORIGIN,
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromium() },
  },
});
