import { expect, type Locator, type Page } from '@playwright/test';
import type { ItemKind } from '../../../src/domain/bookItems';
import { getButton, openBook, selectOption } from './readingSteps';

export function getCards(page: Page, kind: ItemKind): Locator {
  return page.getByTestId(`${kind}-card`).filter({ visible: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openBookTab(page: Page, title: string, tab: string): Promise<void> {
  await openBook(page, title);
  await selectOption(page, tab);
}

export async function saveEditor(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** The deep link to a share on the server that `page` uses. */
export function buildDeepLink(page: Page, shareId: string): string {
  const serverUrl = new URL('/api', page.url()).href;
  return `hearthleaf://public/${shareId}?server=${encodeURIComponent(serverUrl)}`;
}

/** Makes the server refuse each new excerpt from `page`. */
export async function refuseExcerpts(page: Page): Promise<void> {
  const json = { code: 'forbidden', message: 'refused by the test', fields: {} };
  await page.route('**/api/excerpts', (route) => route.fulfill({ status: 403, json }));
}
