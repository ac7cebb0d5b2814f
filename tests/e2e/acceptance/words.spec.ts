import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel } from '../support/readingSteps';
import {
  createPrimer,
  formatToday,
  getWordRow,
  openPrimer,
  openWordList,
  pressText,
  saveLookup,
} from '../support/wordSteps';

test('check 6: a character lists its readings with tone labels, and is saved with today’s date', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createPrimer(api)).owner);
  const { page } = device;
  await openPrimer(page);

  const sheet = await pressText(page, '行，');

  await expect(sheet.getByRole('radio', { name: /^xíng 2nd tone/ })).toBeChecked();
  await expect(sheet.getByRole('radio', { name: /^háng 2nd tone/ })).toBeVisible();
  await saveLookup(page);
  await device.restart();
  await openWordList(page);
  await expect(getWordRow(page, '行')).toContainText(formatToday());
});

test('check 7: marking a word known sets its state, review count and last review', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: '论语' });
  await api.saveWord(owner, bookId, { headword: '行', definition: 'to walk' });
  const { page } = await openSignedInDevice(owner);
  await openWordList(page);
  await getWordRow(page, '行').click();

  await getButton(page, 'Mark known').click();

  await expect(getVisibleLabel(page, 'State: Known')).toBeVisible();
  await expect(getVisibleLabel(page, 'Reviews: 1')).toBeVisible();
  await expect(getVisibleLabel(page, `Last reviewed: ${formatToday()}`)).toBeVisible();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).word_reviews)
    .toMatchObject([{ result: 'known' }]);
});
