import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../../tests/e2e/support/findChromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', ...extraArguments],
  });
}
