import { expect, type Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';
import { openWordList } from '../support/wordSteps';

/** Leaves the requests to `urlPattern` unanswered. */
async function stallRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => undefined);
}

/** Delivers the first page of the sync as if more followed, and stalls the second. */
async function stallHistorySync(page: Page) {
  await page.route('**/api/sync', async (route) => {
    const syncPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...syncPage, has_more: true } });
  });
  await stallRequests(page, '**/api/sync?cursor=*');
}

for (const variant of screenshotVariants) {
  const { books, catalog, common, reviews, words } = resources[variant.language].translation;

  test(`loading history ${variant.name}`, async ({ api, openDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'Matilda' });
    const device = await openDevice(variant);
    const { page } = device;
    await stallHistorySync(page);
    await device.signIn(owner);

    await page.getByRole('tab', { name: common.tabs.growth }).click();
    await device.saveScreenshot('loading-growth');
    await page.getByRole('tab', { name: common.tabs.bookshelf }).click();
    await page.getByRole('button', { name: /^Matilda, / }).click();
    await selectOption(page, reviews.tabs.review);
    await page.mouse.wheel(0, 5000);
    await device.saveScreenshot('loading-reviews');

    await getButton(page, books.menu.open).click();
    await page.getByRole('dialog').getByRole('button', { name: books.delete.action }).click();
    await expect(getVisibleText(page, reviews.deleteBook.counting)).toBeVisible();
    await device.saveScreenshot('loading-book-delete');
  });

  test(`loading public items ${variant.name}`, async ({ api, openDevice }) => {
    const owner = await api.createFamily();
    const device = await openDevice(variant);
    const { page } = device;
    await stallHistorySync(page);
    await device.signIn(owner);

    await page.getByRole('tab', { name: common.tabs.profile }).click();
    await page.getByRole('button', { name: reviews.publicItems.title }).click();
    await device.saveScreenshot('loading-public-items');
  });

  test(`loading lookups ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'Matilda' });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await stallRequests(page, '**/api/catalog/search*');
    await stallRequests(page, '**/api/dictionary/lookup');

    await getButton(page, books.form.addTitle).click();
    await getVisibleLabel(page, catalog.search.label).fill('dahl');
    await device.saveScreenshot('loading-catalog');
    await getButton(page, common.back).click();

    await openWordList(page, variant.language);
    await getButton(page, words.add.title).click();
    await page.getByRole('textbox', { name: words.add.word }).fill('goose');
    await device.saveScreenshot('loading-lookup');
  });
}
