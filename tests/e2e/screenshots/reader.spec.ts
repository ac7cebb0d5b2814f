import { expect } from '@playwright/test';
import { PACKAGE_PATH, zipEntries } from '../../../dev/epub/buildEpub';
import { common as englishCommon } from '../../../src/i18n/en/common';
import { reader as englishReader } from '../../../src/i18n/en/reader';
import { reading as englishReading } from '../../../src/i18n/en/reading';
import { common as chineseCommon } from '../../../src/i18n/zh/common';
import { reader as chineseReader } from '../../../src/i18n/zh/reader';
import { reading as chineseReading } from '../../../src/i18n/zh/reading';
import { words as englishWords } from '../../../src/i18n/en/words';
import { words as chineseWords } from '../../../src/i18n/zh/words';
import { test } from '../support/fixtures';
import { buildNovelEntries, NOVEL_TITLE } from '../support/readerBooks';
import {
  createNovel,
  dragSliderToEnd,
  getProgress,
  selectSentence,
  stepToLimit,
  swipeForward,
  tapWord,
} from '../support/readerSteps';
import { getButton, getVisibleText, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

const textsByLanguage = {
  en: {
    common: englishCommon,
    reader: englishReader,
    reading: englishReading,
    words: englishWords,
  },
  zh: {
    common: chineseCommon,
    reader: chineseReader,
    reading: chineseReading,
    words: chineseWords,
  },
};

for (const variant of screenshotVariants) {
  const { common, reader, reading, words } = textsByLanguage[variant.language];

  test(`reader ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const device = await openSignedInDevice((await createNovel(api)).owner, variant);
    const { page } = device;
    const { settings } = reader;

    async function saveSheetScreenshot(name: string) {
      await expect(page.getByRole('dialog')).toBeVisible();
      await device.saveScreenshot(name);
      await getButton(page, common.close).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    await page.getByRole('button', { name: NOVEL_TITLE }).click();
    await getButton(page, reading.read).click();
    await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
    await device.saveScreenshot('reader-page');
    await selectSentence(page, 'Spring', words.lookup.selectExcerpt);
    await device.saveScreenshot('reader-selection');
    await getButton(page, reader.excerpt.save).click();
    await expect(page.getByRole('toolbar')).toBeHidden();
    await tapWord(page, 'Spring');
    await saveSheetScreenshot('reader-highlight');
    await tapWord(page, '1');
    await saveSheetScreenshot('reader-footnote');
    await tapWord(page, 'map');
    await saveSheetScreenshot('reader-link');
    await getButton(page, reader.bar.contents).click();
    await saveSheetScreenshot('reader-contents');

    await getButton(page, reader.bar.search).click();
    await page.getByLabel(reader.search.label).fill('lantern');
    await page.getByTestId('search-result').nth(3).waitFor();
    await device.saveScreenshot('reader-search');
    await page.getByTestId('search-result').nth(3).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.mouse.click(variant.width! / 2, 400);
    await device.saveScreenshot('reader-jump');
    await getButton(page, reader.bar.show).click();
    await getButton(page, reader.notice.dismiss).click();

    await getButton(page, reader.bar.settings).click();
    await device.saveScreenshot('reader-settings-text');
    await selectOption(page, settings.themes[variant.colorScheme === 'dark' ? 'black' : 'sepia']);
    await selectOption(page, settings.sections.page);
    await device.saveScreenshot('reader-settings-page');
    await selectOption(page, settings.sections.bar);
    for (const name of [settings.names.barFontSize, settings.names.barOffset]) {
      await stepToLimit(page, settings.increase.replace('{{setting}}', name));
    }
    await saveSheetScreenshot('reader-settings-bar');

    await dragSliderToEnd(page);
    await swipeForward(page);
    await expect(getButton(page, reader.finish.writeReview)).toBeVisible();
    await device.saveScreenshot('reader-finish');
    await getButton(page, common.done).click();
    await device.saveScreenshot('reader-book-detail');
  });

  test(`reader messages ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const bytes = zipEntries({ ...buildNovelEntries(), [PACKAGE_PATH]: '<package/>' });
    const device = await openSignedInDevice((await createNovel(api, bytes)).owner, variant);
    const { page } = device;
    const isDownloadUrl = (url: URL) => url.pathname.includes('/files/');
    await page.getByRole('button', { name: NOVEL_TITLE }).click();
    await device.goOffline();

    await getButton(page, reading.read).click();
    await expect(getVisibleText(page, reader.download.offlineMessage)).toBeVisible();
    await device.saveScreenshot('reader-offline');

    // The download's request waits until the route is removed.
    await page.route(isDownloadUrl, () => undefined);
    await device.goOnline();
    await expect(getVisibleText(page, reader.download.message)).toBeVisible();
    await device.saveScreenshot('reader-download');
    await page.unroute(isDownloadUrl);

    await expect(getVisibleText(page, reader.failure.causes.damaged_package)).toBeVisible();
    await device.saveScreenshot('reader-damaged');
  });
}
