import { expect, type Page } from '@playwright/test';
import { createExcerpt, publishShare, saveReview } from '../../../dev/demo/contentActions';
import { resources } from '../../../src/i18n/resources';
import { openLink } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { getButton, getVisibleText, selectOption } from '../support/readingSteps';
import { buildDeepLink, getTextbox, refuseExcerpts } from '../support/reviewSteps';
import { screenshotVariants } from '../support/screenshotVariants';

const title = 'The Wind in the Willows';
const reviewText = 'We read a chapter every night, and nobody wanted it to end. Poop-poop! 🐸';
const excerptText =
  'There is nothing, absolutely nothing, half so much worth doing as simply messing about in boats.';

async function scrollToTab(page: Page, name: string): Promise<void> {
  await selectOption(page, name);
  await page.getByRole('radio', { name, exact: true }).evaluate((tab) => tab.scrollIntoView());
}

for (const variant of screenshotVariants) {
  const { books, common, reviews } = resources[variant.language].translation;

  test(`reviews ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    const member = await api.addMember(owner, 'Grandmother Wilhelmina Reed-Thompson');
    const bookId = await api.createBook(owner, { title, authors: ['Kenneth Grahame'] });
    await saveReview(member, bookId, { rating: 4, text: '河岸上的四季写得真美。'.repeat(40) });
    const reviewId = await saveReview(owner, bookId, { rating: 5, text: reviewText });
    await publishShare(owner, 'review', reviewId);
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;

    await page.getByRole('button', { name: title }).click();
    await scrollToTab(page, reviews.tabs.excerpt);
    await device.saveScreenshot('excerpts-empty');
    await scrollToTab(page, reviews.tabs.review);
    await device.saveScreenshot('reviews');
    await getButton(page, reviews.review.options).click();
    await device.saveScreenshot('review-menu');
    await getButton(page, reviews.review.edit).click();
    await getTextbox(page, reviews.review.own).waitFor();
    await device.saveScreenshot('review-editor');
    await getButton(page, common.back).click();

    await createExcerpt(member, bookId, { text: 'مرحبا بالعالم!\n<b>As typed</b>' });
    await device.returnToForeground();
    await selectOption(page, reviews.tabs.excerpt);
    await page.getByTestId('excerpt-card').waitFor();
    await device.goOffline();
    await getButton(page, reviews.excerpt.add).click();
    await getTextbox(page, reviews.excerpt.text).fill(excerptText.repeat(22));
    await getButton(page, common.back).click();
    await getButton(page, reviews.excerpt.add).click();
    await getButton(page, common.save).click();
    await device.saveScreenshot('excerpt-editor-too-long');
    await getTextbox(page, reviews.excerpt.text).fill(excerptText);
    await getTextbox(page, reviews.excerpt.location).fill('Chapter 1, p. 7');
    await page.getByRole('switch').check();
    await getButton(page, common.save).click();
    await scrollToTab(page, reviews.tabs.excerpt);
    await device.saveScreenshot('excerpts');

    await getButton(page, books.menu.open).click();
    await getButton(page, books.delete.action).click();
    await getButton(page, books.delete.confirm).waitFor();
    await device.saveScreenshot('delete-book-counts');
    await getButton(page, common.cancel).click();
    await getButton(page, common.back).click();

    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await page.getByRole('button', { name: reviews.publicItems.title }).click();
    await device.saveScreenshot('public-items');
    await getButton(page, reviews.sharing.unshare).last().click();
    await device.saveScreenshot('unshare-offline');
    await page.getByRole('dialog').getByRole('button', { name: reviews.sharing.unshare }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await device.saveScreenshot('public-items-revoking');

    await refuseExcerpts(page);
    await device.goOnline();
    await expect(page.getByTestId('public-item')).toHaveCount(1);
    await getButton(page, common.retry).waitFor();
    await device.saveScreenshot('public-items-failed');
  });

  test(`public share ${variant.name}`, async ({ api, openDevice }) => {
    const owner = await api.createFamily();
    const bookId = await api.createBook(owner, { title });
    const reviewId = await saveReview(owner, bookId, { rating: 4, text: reviewText });
    const shareId = await publishShare(owner, 'review', reviewId);
    const device = await openDevice(variant);
    const { page } = device;
    await page.getByRole('button').first().waitFor();

    await openLink(page, buildDeepLink(page, shareId));
    await page.getByTestId('public-share').waitFor();
    await device.saveScreenshot('public-share');
    await openLink(page, buildDeepLink(page, '0'.repeat(64)));
    await expect(getVisibleText(page, reviews.publicShare.revokedTitle)).toBeVisible();
    await device.saveScreenshot('public-share-revoked');
    await openLink(page, buildDeepLink(page, 'truncated'));
    await expect(getVisibleText(page, reviews.publicShare.invalidTitle)).toBeVisible();
    await device.saveScreenshot('public-share-invalid');
    await device.goOffline();
    await openLink(page, buildDeepLink(page, shareId));
    await expect(getVisibleText(page, reviews.publicShare.offlineTitle)).toBeVisible();
    await device.saveScreenshot('public-share-offline');
  });
}
