import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { getButton, getVisibleText, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';
import {
  createPrimer,
  getWordRow,
  openWordList,
  pressText,
  PRIMER_TITLE,
} from '../support/wordSteps';

for (const variant of screenshotVariants) {
  const { common, words, reading } = resources[variant.language].translation;

  test(`saved words ${variant.name}`, async ({ api, openSignedInDevice }) => {
    test.slow();
    const device = await openSignedInDevice((await createPrimer(api)).owner, variant);
    const { page } = device;
    await page.getByRole('button', { name: PRIMER_TITLE }).click();
    await getButton(page, reading.read).click();

    const presses = { english: 'ran', 'no-entry': 'snarfblat', word: '行。', readings: '行，' };
    for (const [name, text] of Object.entries(presses)) {
      await pressText(page, text);
      await expect(getButton(page, words.lookup.save)).toBeEnabled();
      await device.saveScreenshot(`lookup-${name}`);
      await getButton(page, words.lookup.save).click();
    }
    await pressText(page, '行。');
    await selectOption(page, '行');
    await device.saveScreenshot('lookup-saved');

    await device.restart();
    await openWordList(page, variant.language);
    await expect(getWordRow(page, '银行')).toBeVisible();
    await device.saveScreenshot('word-list');

    await getWordRow(page, '银行').click();
    await device.saveScreenshot('word-detail');
    await getButton(page, common.back).click();

    await getButton(page, words.list.review_other.replace('{{count}}', '4')).click();
    await device.saveScreenshot('word-review');
    for (const result of ['again', 'known', 'again', 'known'] as const) {
      await getButton(page, words.review.reveal).click();
      await device.saveScreenshot('word-review-revealed');
      await getButton(page, words.review[result]).click();
    }
    await device.saveScreenshot('word-review-summary');
    await getButton(page, common.done).click();

    await page.getByRole('searchbox', { name: words.list.search }).fill('zebra');
    await expect(getVisibleText(page, words.list.noMatch.title)).toBeVisible();
    await device.saveScreenshot('word-list-no-match');
  });

  test(`first word ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'The Wonderful Adventures of Nils Across Sweden' });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await openWordList(page, variant.language);
    await expect(getVisibleText(page, words.list.empty.title)).toBeVisible();
    await device.saveScreenshot('word-list-empty');

    await getButton(page, words.add.title).click();
    const field = page.getByRole('textbox', { name: words.add.word });
    await field.fill('一点儿');
    await expect(page.getByRole('radio', { name: /diǎn/ })).toBeVisible();
    await device.saveScreenshot('word-add');

    await device.goOffline();
    await field.fill('goose');
    await expect(getVisibleText(page, words.lookup.offlineMessage)).toBeVisible();
    await device.saveScreenshot('word-add-offline');

    await device.restart();
    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await getButton(page, words.about.title).click();
    await expect(getVisibleText(page, 'CC-CEDICT')).toBeVisible();
    await device.saveScreenshot('about');
  });
}
