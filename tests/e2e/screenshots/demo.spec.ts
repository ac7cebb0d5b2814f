import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { expectAudible } from '../support/listeningSteps';
import { getPageText, getProgress, selectSentence } from '../support/readerSteps';
import { getButton, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';
import { pressText } from '../support/wordSteps';

for (const variant of screenshotVariants) {
  const { audio, common, reader, reading, reviews, words } =
    resources[variant.language].translation;

  test(`demo book with an EPUB and audio ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const device = await openSignedInDevice((await api.createDemoFamily()).owner, variant);
    const { page } = device;
    await page.getByRole('searchbox').fill('alice');
    await page.getByRole('button', { name: /^Alice's Adventures in Wonderland, / }).click();
    await device.saveScreenshot('demo-book');
    await getButton(page, audio.recorder.title).scrollIntoViewIfNeeded();
    await device.saveScreenshot('demo-book-files');

    await selectOption(page, reviews.tabs.excerpt);
    await page.getByTestId('excerpt-card').first().scrollIntoViewIfNeeded();
    await device.saveScreenshot('demo-excerpts');
    await page
      .getByTestId('excerpt-card')
      .filter({ hasText: 'use of a book' })
      .getByRole('button', { name: reviews.excerpt.openInBook })
      .click();
    await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
    await expect.poll(() => getPageText(page)).toContain('conversations?');
    await device.saveScreenshot('demo-excerpt-in-book');

    await pressText(page, 'beginning');
    await expect(getButton(page, words.lookup.save)).toBeEnabled();
    await device.saveScreenshot('demo-lookup');
    await getButton(page, words.lookup.save).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await selectSentence(page, 'considering', words.lookup.selectExcerpt);
    await getButton(page, reader.excerpt.save).click();
    await device.saveScreenshot('demo-excerpt-saved');
    await getButton(page, reader.bar.close).click();
    await expect(page.getByTestId('excerpt-card').filter({ hasText: 'daisy-chain' })).toBeVisible();

    await getButton(page, audio.listen).click();
    await expectAudible(page);
    await device.saveScreenshot('demo-player');
    await getButton(page, audio.player.minimize).click();
    await getButton(page, common.back).click();
    await page.getByRole('searchbox').fill('唐诗');
    await device.saveScreenshot('demo-mini-player');

    await page.getByRole('button', { name: /^唐诗三百首, / }).click();
    await getButton(page, reading.read).click();
    await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
    await device.saveScreenshot('demo-poems');
  });
}
