import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/e2e/support/findChromium';
import { runDirectory } from './tests/e2e/support/runDirectory';

export default defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.ts',
  outputDir: path.join(runDirectory, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/e2e/acceptance' },
    { name: 'flows', testDir: 'tests/e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'tests/e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
