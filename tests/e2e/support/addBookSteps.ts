import type { Page } from '@playwright/test';
import { getButton } from './readingSteps';

/** Goes from the shelf, empty or not, to Add Book. */
export async function openAddBook(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Add( book)?$/ }).click();
}

export async function openBookForm(page: Page): Promise<void> {
  await openAddBook(page);
  await getButton(page, 'By hand').click();
}

export async function openScanner(page: Page): Promise<void> {
  await openAddBook(page);
  await getButton(page, 'Scan').click();
}
