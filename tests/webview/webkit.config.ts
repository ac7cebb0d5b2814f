import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { runDirectory } from '../e2e/support/runDirectory';

// These tests use only Playwright's runner. They drive WebKitGTK through WebDriver.
export default defineConfig({
  testDir: 'webkit',
  outputDir: path.join(runDirectory, 'webkit'),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 180_000,
  reporter: 'list',
});
