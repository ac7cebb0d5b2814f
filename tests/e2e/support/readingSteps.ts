import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getVisibleLabel(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Every shelf tile. A tile is named "Title, Status", followed by ", Pending" or ", Failed". */
export function getBookTiles(page: Page): Locator {
  return page.getByRole('button', { name: /, (Want|Reading|Paused|Finished)/ });
}

export function getLogRows(page: Page): Locator {
  return page.getByTestId('log-row').filter({ visible: true });
}

export async function openBook(page: Page, title: string): Promise<void> {
  await getBookTiles(page).filter({ hasText: title }).click();
  await expect(getButton(page, 'Log session')).toBeVisible();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Fills in and saves the open Log Session sheet. */
export async function submitLog(page: Page, minutes: string, pageReached?: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Minutes' }).fill(minutes);
  if (pageReached !== undefined) await page.getByLabel('Page reached').fill(pageReached);
  await getButton(page, 'Save').click();
}

/** Logs a session from Book Detail that does not finish the book. */
export async function logSession(page: Page, minutes: string, pageReached?: string): Promise<void> {
  await getButton(page, 'Log session').click();
  await submitLog(page, minutes, pageReached);
  await expect(page.getByRole('dialog')).toBeHidden();
}
