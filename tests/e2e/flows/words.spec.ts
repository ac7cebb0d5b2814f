import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText } from '../support/readingSteps';
import type { TestApi } from '../support/TestApi';
import { formatToday, getWordRow, openWordList, saveLookup } from '../support/wordSteps';

/** Heidi has "goat", which is known, and "alp", which is being learnt. Matilda has "newt". */
async function createWords(api: TestApi) {
  const owner = await api.createFamily();
  const heidiId = await api.createBook(owner, { title: 'Heidi' });
  const matildaId = await api.createBook(owner, { title: 'Matilda' });
  const goatId = await api.saveWord(owner, heidiId, { headword: 'goat', definition: 'an animal' });
  const alpId = await api.saveWord(owner, heidiId, { headword: 'alp', definition: 'a mountain' });
  await api.saveWord(owner, matildaId, { headword: 'newt', definition: 'a small amphibian' });
  await api.createWordReview(owner, goatId, { result: 'known' });
  await api.createWordReview(owner, alpId, { result: 'again' });
  return { owner, matildaId };
}

test('search and filters narrow the list', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createWords(api)).owner);
  await openWordList(page);
  const rows = getWordRow(page, '(goat|alp|newt)');

  await getButton(page, 'Filter by book').click();
  await page.getByRole('radio', { name: /^Heidi/ }).click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', { name: /^Known/ }).click();
  await expect(rows).toHaveText([/^goat/]);
  await page.getByRole('searchbox', { name: 'Search words' }).fill('mountain');
  await expect(getVisibleText(page, 'No matching words')).toBeVisible();
  await getButton(page, 'Show all words').click();
  await expect(rows).toHaveCount(3);
});

test('a typed word is saved for the chosen book', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createWords(api)).owner);
  await openWordList(page);
  await getButton(page, 'Add a word').click();
  await page.getByRole('textbox', { name: 'Word' }).fill('mice');
  await page.getByRole('dialog').getByRole('button', { name: 'Matilda' }).click();
  await page.getByRole('radio', { name: 'Heidi' }).click();

  await saveLookup(page);

  await expect(getWordRow(page, 'mouse')).toContainText(/rodent.*Heidi/);
});

test('a session starts with the least recently reviewed word, and ends with a summary', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createWords(api)).owner);
  await openWordList(page);
  await getButton(page, 'Review 2 words').click();

  await expect(page.getByRole('heading', { name: 'newt' })).toBeVisible();
  await expect(getVisibleText(page, 'a small amphibian')).toBeHidden();
  await getButton(page, 'Show meaning').click();
  await expect(getVisibleText(page, 'a small amphibian')).toBeVisible();
  await getButton(page, 'Again').click();
  await getButton(page, 'Show meaning').click();
  await getButton(page, 'Known').click();

  await expect(getVisibleLabel(page, 'Known: 1')).toBeVisible();
  await expect(getVisibleLabel(page, 'Again: 1')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getWordRow(page, 'alp')).toContainText('Known');
});

test('a deleted book’s word stays', async ({ api, openSignedInDevice }) => {
  const { owner, matildaId } = await createWords(api);
  await owner.client.DELETE('/books/{book_id}', { params: { path: { book_id: matildaId } } });
  const { page } = await openSignedInDevice(owner);

  await openWordList(page);

  await expect(getWordRow(page, 'newt')).toContainText('book removed · Matilda');
});

test('deleting a word returns to the list without it', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createWords(api)).owner);
  await openWordList(page);
  await getWordRow(page, 'newt').click();

  await getButton(page, 'Delete word').click();
  await getButton(page, 'Delete').click();

  await expect(getWordRow(page, 'goat')).toBeVisible();
  await expect(getWordRow(page, 'newt')).toBeHidden();
});

test('dates follow the device’s region', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createWords(api)).owner, { locale: 'en-GB' });
  await openWordList(page);

  await getWordRow(page, 'newt').click();

  await expect(getVisibleLabel(page, `Saved: ${formatToday('en-GB')}`)).toBeVisible();
});
