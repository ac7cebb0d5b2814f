import { expect, type Page } from '@playwright/test';
import { openAddBook } from '../support/addBookSteps';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText } from '../support/readingSteps';

async function searchCatalog(page: Page, query: string) {
  await openAddBook(page);
  await getVisibleLabel(page, 'Search the catalog').fill(query);
}

function getFirstResult(page: Page) {
  return page.getByTestId('search-result').first();
}

test('a result is saved through the form, and Back returns to the shelf', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await searchCatalog(page, 'the hobit');
  await getFirstResult(page).getByText('The Hobbit').click();
  await expect(getVisibleLabel(page, 'Authors')).toHaveValue('J. R. R. Tolkien');

  await getButton(page, 'Add to shelf').click();
  await expect(getButton(page, 'Log session')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'The Hobbit, Want')).toBeVisible();
});

test('a result is added at once, with Undo', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await searchCatalog(page, '978-0-14-130106-8');

  await getButton(page, 'Add Matilda').click();
  await expect(getVisibleText(page, 'Already on your shelf')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Add Matilda')).toBeVisible();
  expect((await api.fetchFamilyRows(owner)).books).toEqual([]);
});

test('results stay while the next search is in flight', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await searchCatalog(page, 'matilda');
  await expect(getFirstResult(page)).toContainText('Matilda');
  await page.route('**/api/catalog/search*', () => undefined);

  const stalledRequest = page.waitForRequest('**/api/catalog/search*');
  await getVisibleLabel(page, 'Search the catalog').fill('matilda dahl');
  await stalledRequest;

  await expect(getFirstResult(page)).toContainText('Matilda');
});

test('a search with no match becomes the title', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await searchCatalog(page, 'Zyxwv Family Album');
  await getButton(page, 'Add by hand').click();
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('Zyxwv Family Album');
});

test('search shows Offline until the connection returns', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await openAddBook(page);
  await device.goOffline();
  await getVisibleLabel(page, 'Search the catalog').fill('小王子');
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();

  await device.goOnline();

  await expect(getFirstResult(page)).toContainText('小王子');
});
