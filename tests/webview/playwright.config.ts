import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../e2e/support/findChromium';
import { runDirectory } from '../e2e/support/runDirectory';

function createLaunchOptions(...args: string[]) {
  return { executablePath: findChromium(), args: ['--disable-background-networking', ...args] };
}

export default defineConfig({
  testDir: 'chromium',
  outputDir: path.join(runDirectory, 'webview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    {
      name: 'chromium',
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        launchOptions: createLaunchOptions(),
      },
    },
    {
      // Playwright's `deviceScaleFactor` only emulates a scale, and hides rounding in the layout.
      name: 'scale-2.625',
      testMatch: 'lastPage.spec.ts',
      metadata: { devicePixelRatio: 2.625 },
      use: {
        viewport: null,
        launchOptions: createLaunchOptions(
          '--force-device-scale-factor=2.625',
          '--window-size=900,1000',
        ),
      },
    },
  ],
});
