import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).last().click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Confirms the open export sheet, and resolves with the file that reaches the share sheet. */
export async function confirmExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('button', { name: 'Export', exact: true }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Makes the server look as if it had no `EMAIL_URL`. The request still reaches it. */
export async function simulateNoSmtp(page: Page) {
  await page.route('**/api/auth/recovery', async (route) => {
    await route.fetch();
    const json = { code: 'email_not_configured', message: '', fields: {} };
    await route.fulfill({ status: 409, json });
  });
}
