import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getVisibleText, selectOption } from '../support/readingSteps';
import {
  createPrimer,
  getWordRow,
  openPrimer,
  openWordList,
  pressText,
  saveLookup,
} from '../support/wordSteps';

test('W1: 书 and 書 both give shū', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createPrimer(api)).owner);
  await openPrimer(page);

  for (const character of ['书', '書']) {
    const sheet = await pressText(page, character);
    await expect(sheet.getByRole('radio', { name: /^shū 1st tone/ })).toBeChecked();
    await getButton(page, 'Close').click();
  }
});

test('W2: 行 in 去银行 gives 银行, and offers 行', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createPrimer(api)).owner);
  await openPrimer(page);

  const sheet = await pressText(page, '行。');

  await expect(sheet.getByRole('heading')).toHaveText('银行');
  await expect(sheet.getByRole('radio', { name: /^yín háng/ })).toBeVisible();
  await selectOption(page, '行');
  await expect(sheet.getByRole('radio', { name: /^xíng/ })).toBeVisible();
  await expect(sheet.getByRole('radio', { name: /^háng/ })).toBeVisible();
});

test('a selection is looked up from its start', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createPrimer(api)).owner);
  await openPrimer(page);
  await pressText(page, '行。');
  await getButton(page, 'Select as excerpt').click();

  await getButton(page, 'Look up').click();

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('妈妈');
});

test('a word across ruby and inline tags keeps its chosen reading', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createPrimer(api)).owner);
  await openPrimer(page);
  const sheet = await pressText(page, '西');
  await selectOption(page, '东西');
  const reading = sheet.getByRole('radio', { checked: false, name: /^dōng x/ });
  const readingText = await reading.innerText();
  await reading.click();
  await saveLookup(page);

  await pressText(page, '西');
  await selectOption(page, '东西');

  await expect(getVisibleText(page, 'Already in your word list')).toBeVisible();
  await expect(sheet.getByRole('radio', { checked: true, name: /^dōng x/ })).toHaveText(
    readingText,
    { useInnerText: true },
  );
});

test('a downloaded book is looked up offline', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice((await createPrimer(api)).owner);
  const { page } = device;
  const dictionaryResponse = page.waitForResponse(/\/files\/.+\/dictionary/, { timeout: 60_000 });
  await openPrimer(page);
  await (await dictionaryResponse).finished();
  await device.goOffline();

  const sheet = await pressText(page, 'ran');

  await expect(sheet.getByRole('heading')).toHaveText('run');
  await expect(sheet.getByRole('radio', { checked: true, name: /^verb/ })).toBeVisible();
});

test('a word saved without a dictionary gets its meaning later', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createPrimer(api)).owner);
  const { page } = device;
  await page.route(/\/files\/.+\/dictionary/, (route) => route.abort());
  await openPrimer(page);
  await device.goOffline();
  const sheet = await pressText(page, '书');
  await expect(sheet.getByText('Offline', { exact: true })).toBeVisible();
  await saveLookup(page);
  await device.restart();
  await openWordList(page);
  await expect(getWordRow(page, '书')).toContainText('when you are back online');

  await device.goOnline();

  await expect(getWordRow(page, '书')).toContainText('shū');
});

test('a word with no entry is saved, and opens in its book', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createPrimer(api)).owner);
  const { page } = device;
  await openPrimer(page);
  const sheet = await pressText(page, 'snarfblat');
  await expect(sheet.getByText('No entry')).toBeVisible();
  await saveLookup(page);
  await device.restart();
  await openWordList(page);
  await getWordRow(page, 'snarfblat').click();
  await expect(getVisibleText(page, /he ran past the snarfblat\.$/)).toBeVisible();

  await getButton(page, 'Open in book').click();

  await expect(page.getByTestId('reader-progress')).toBeVisible();
});

test('Select as excerpt hands the sentence to the selection toolbar', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createPrimer(api)).owner);
  await openPrimer(page);
  await pressText(page, 'Mole');

  await getButton(page, 'Select as excerpt').click();

  await expect(page.getByRole('toolbar')).toBeVisible();
});
