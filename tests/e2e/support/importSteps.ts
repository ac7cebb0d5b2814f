import type { Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import type { Language } from '../../../src/i18n/types';
import { pickFiles } from './deviceControls';
import { createPickedFile } from './fileSteps';
import { getButton } from './readingSteps';

/** Three books, two rows to skip, one rounded ISBN and one finished book without a date. */
export const goodreadsExport = [
  'Title,Author,ISBN13,My Rating,Date Read,Exclusive Shelf,My Review',
  ',Nobody,,0,,to-read,',
  'Matilda,Roald Dahl,"=""9780142410370""",5,2024/03/10,read,So <b>clever</b>',
  '草房子,曹文轩,,0,,currently-reading,',
  'The Girl Who Circumnavigated Fairyland in a Ship of Her Own Making,C. Valente,9.78E+12,4,,read,',
  'Matilda,Roald Dahl,,0,,to-read,',
].join('\n');

export const ambiguousDates = 'Title,Date Read\nHeidi,03/04/2024';

export async function openImport(page: Page, language: Language = 'en'): Promise<void> {
  const { common, imports } = resources[language].translation;
  await page.getByRole('tab', { name: common.tabs.profile }).click();
  await page.getByRole('button', { name: imports.title }).click();
}

export async function pickCsv(page: Page, buttonName: string, content: string | Buffer) {
  const file = createPickedFile('goodreads_library_export.csv', Buffer.from(content));
  await pickFiles(getButton(page, buttonName), file);
}
