import type { Page } from '@playwright/test';

const storageKey = 'isOnline';

/**
 * Chromium's offline emulation reports `navigator.onLine` as true again after a reload, so the
 * value is read from `sessionStorage` instead.
 */
export async function overrideNavigatorOnline(page: Page): Promise<void> {
  await page.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(key) !== 'false',
    });
  }, storageKey);
}

export async function setNavigatorOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    ({ key, value }) => {
      sessionStorage.setItem(key, String(value));
      window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    },
    { key: storageKey, value: isOnline },
  );
}
