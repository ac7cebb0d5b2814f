import { expect, type Page } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

const longTitle =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Written by Himself';

async function openTile(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}, `) }).click();
}

async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function closeSheet(page: Page, name: string) {
  await pressSheetButton(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const variant of screenshotVariants) {
  const { books, catalog, common, reading } = resources[variant.language].translation;

  test(`demo shelf and book ${variant.name}`, async ({
    readOnlyDemoFamily,
    openSignedInDevice,
  }) => {
    const device = await openSignedInDevice(readOnlyDemoFamily.owner, variant);
    const { page } = device;
    await expect(getVisibleText(page, books.shelf.continueReading)).toBeVisible();
    await device.saveScreenshot('shelf');
    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 5000);
    await device.saveScreenshot('shelf-scrolled');
    await page.mouse.wheel(0, -5000);

    await getButton(page, books.filter.title).click();
    await selectOption(page, books.sorts.activity);
    await device.saveScreenshot('shelf-filter');
    await closeSheet(page, common.close);
    await device.saveScreenshot('shelf-recently-read');

    await page.getByRole('searchbox').fill('zzz');
    await device.saveScreenshot('shelf-no-match');
    await page.getByRole('searchbox').fill('hobbit');
    await openTile(page, 'The Hobbit');
    await device.saveScreenshot('book');
    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 5000);
    await device.saveScreenshot('book-logs');
    await page.mouse.wheel(0, -5000);

    await getButton(page, reading.session.title).click();
    await device.saveScreenshot('log-session');
    await closeSheet(page, common.close);

    await getButton(page, books.menu.open).click();
    await device.saveScreenshot('book-menu');
    await pressSheetButton(page, books.delete.action);
    await expect(getButton(page, books.delete.confirm)).toBeVisible();
    await device.saveScreenshot('book-delete');
  });

  test(`first book ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.addMember(owner, 'Bartholomew Featherstonehaugh-Reed');
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    await expect(getVisibleText(page, books.empty.title)).toBeVisible();
    await device.saveScreenshot('shelf-empty');

    await getButton(page, common.add).click();
    await getButton(page, catalog.options.byHand).click();
    await getButton(page, books.form.add).click();
    await device.saveScreenshot('add-book-error');
    await getVisibleLabel(page, books.form.title).fill(longTitle);
    await getVisibleLabel(page, books.form.authors).fill('Daniel Defoe');
    await getVisibleLabel(page, books.form.pageCount).fill('320');
    await device.saveScreenshot('add-book');
    await getVisibleLabel(page, books.form.isbn).fill('978-0-14-143982-2');
    await getVisibleLabel(page, books.form.description).fill('Shipwrecked and alone. '.repeat(12));
    await device.goOffline();
    await getButton(page, books.form.add).click();
    await expect(getButton(page, reading.session.title)).toBeVisible();
    await device.saveScreenshot('book-long-title-offline');

    await getButton(page, reading.session.title).click();
    await page.getByRole('textbox', { name: reading.session.minutes }).fill('45');
    await page.getByRole('checkbox', { name: reading.session.reachedEnd }).click();
    await getButton(page, common.save).click();
    await expect(getVisibleText(page, reading.celebration.title)).toBeVisible();
    await device.saveScreenshot('book-finished');
    await closeSheet(page, common.done);

    await selectOption(page, reading.statuses.reading);
    await device.saveScreenshot('book-read-again');
    await closeSheet(page, reading.leaveFinished.reread);
    await getButton(page, common.back).click();
    await device.saveScreenshot('shelf-pending');
  });

  test(`unavailable data ${variant.name}`, async ({ api, openDevice }) => {
    const owner = await api.createFamily();
    const bookId = await api.createBook(owner, { title: '小王子', page_count: 96 });
    const device = await openDevice(variant);
    const { page } = device;
    const stalledRequest = page.waitForRequest('**/api/sync*');
    let failRequest = () => {};
    const failure = new Promise<void>((resolve) => (failRequest = resolve));
    await page.route('**/api/sync*', (route) => failure.then(() => route.abort()));
    await device.signIn(owner);
    await stalledRequest;
    await device.saveScreenshot('shelf-loading');

    failRequest();
    await expect(getVisibleText(page, books.notLoaded.title)).toBeVisible();
    await device.saveScreenshot('shelf-not-loaded');
    await page.unroute('**/api/sync*');
    await device.returnToForeground();

    await openTile(page, '小王子');
    await page.route('**/api/logs', (route) =>
      route.fulfill({ status: 403, json: { code: 'forbidden', message: '', fields: {} } }),
    );
    await getButton(page, reading.session.title).click();
    await page.getByRole('textbox', { name: reading.session.minutes }).fill('25');
    await closeSheet(page, common.save);
    await expect(getButton(page, common.retry)).toBeVisible();
    await device.saveScreenshot('book-failed-log');

    await owner.client.DELETE('/books/{book_id}', { params: { path: { book_id: bookId } } });
    await device.returnToForeground();
    await expect(getButton(page, books.missing.action)).toBeVisible();
    await device.saveScreenshot('book-deleted');
  });
}
