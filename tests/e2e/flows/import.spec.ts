import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { ambiguousDates, goodreadsExport, openImport, pickCsv } from '../support/importSteps';
import { getBookTiles, getButton, getVisibleText } from '../support/readingSteps';

test('an export is previewed, imported and shown on the shelf', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openImport(page);

  await pickCsv(page, 'Choose a file', goodreadsExport);
  await expect(getVisibleText(page, 'Ready to import')).toBeVisible();
  expect((await api.fetchFamilyRows(owner)).books).toEqual([]);

  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  await expect(getVisibleText(page, /The title is empty/)).toBeVisible();

  await getButton(page, 'Go to bookshelf').click();
  await expect(getBookTiles(page).filter({ hasText: 'Matilda' })).toHaveAccessibleName(/Finished/);
});

test('the chosen date order is used for the import', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openImport(page);

  await pickCsv(page, 'Choose a file', ambiguousDates);
  await page.getByRole('button', { name: 'Month first' }).click();
  await getButton(page, 'Import').click();

  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  const { book_completions: completions } = await api.fetchFamilyRows(owner);
  expect(completions).toMatchObject([{ date: '2024-03-04' }]);
});

test('a refused file can be replaced', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openImport(page);

  await pickCsv(page, 'Choose a file', Buffer.from('Title\nÉmile', 'latin1'));
  await expect(getVisibleText(page, 'The text is not UTF-8')).toBeVisible();
  await pickCsv(page, 'Choose another file', 'Title\nÉmile');

  await expect(getVisibleText(page, 'Ready to import')).toBeVisible();
});

test('a failed import is repeated with the same file', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await openImport(page);
  await pickCsv(page, 'Choose a file', goodreadsExport);
  await expect(getButton(page, 'Import')).toBeEnabled();

  await device.setServerReachable(false);
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, /The server did not answer/)).toBeVisible();
  await device.setServerReachable(true);
  await getButton(page, 'Import').click();

  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
});

test('import says Offline without a network', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  await openImport(device.page);

  await device.goOffline();

  await expect(getVisibleText(device.page, /^Offline.*to import/)).toBeVisible();
  await expect(getButton(device.page, 'Choose a file')).toBeDisabled();
});
