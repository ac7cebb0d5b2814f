import { expect, type Page } from '@playwright/test';
import { openAddBook, openScanner } from '../support/addBookSteps';
import { getSystemActivity, presentBarcode, setPermission } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText } from '../support/readingSteps';

const MATILDA = '9780141301068';
const HOLES = '9780439244190';
const UNKNOWN_ISBN = '9780306406157';
const GROCERY_BARCODE = '4006381333931';

async function startContinuousScan(page: Page) {
  await openScanner(page);
  await page.getByRole('switch', { name: 'Keep scanning' }).click();
}

test('a typed ISBN-10 is looked up without a camera', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await setPermission(page, 'camera', 'unavailable');
  await openScanner(page);
  await getVisibleLabel(page, 'Type the ISBN').fill('０-14-130106 6');
  await getButton(page, 'Look up').click();
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('Matilda');
});

test('the camera starts once it is allowed in Settings', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await setPermission(page, 'camera', 'denied');
  await openScanner(page);
  await getButton(page, 'Open Settings').click();
  expect((await getSystemActivity(page)).settingsOpenCount).toBe(1);

  await setPermission(page, 'camera', 'granted');
  await device.returnToForeground();

  await expect(page.getByTestId('active-camera')).toBeVisible();
});

test('an unknown ISBN opens the form and stops the camera', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openScanner(page);
  await presentBarcode(page, UNKNOWN_ISBN);
  await expect(getVisibleLabel(page, 'ISBN')).toHaveValue(UNKNOWN_ISBN);
  await expect(page.getByTestId('inactive-camera')).toBeAttached();
});

test('an offline scan says Offline and goes on by hand', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await openScanner(page);
  await device.goOffline();

  await presentBarcode(page, MATILDA);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await getButton(page, 'Add by hand').click();

  await expect(getVisibleLabel(page, 'ISBN')).toHaveValue(MATILDA);
});

test('Keep scanning adds each book once, with Undo', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await startContinuousScan(page);

  for (const code of [MATILDA, MATILDA, GROCERY_BARCODE, HOLES]) await presentBarcode(page, code);
  await expect(getVisibleText(page, '2 books added')).toBeVisible();
  await page.getByTestId('scan-row').filter({ hasText: 'Holes' }).getByText('Undo').click();

  await expect(getVisibleText(page, 'Taken off the shelf')).toBeVisible();
  expect((await api.fetchFamilyRows(owner)).books).toMatchObject([{ title: 'Matilda' }]);
});

test('Keep scanning skips a duplicate until Add anyway', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda', isbn: MATILDA });
  const { page } = await openSignedInDevice(owner);
  await startContinuousScan(page);

  await presentBarcode(page, MATILDA);
  await expect(getVisibleText(page, 'Already on your shelf')).toBeVisible();
  await getButton(page, 'Add anyway').click();

  await expect.poll(async () => (await api.fetchFamilyRows(owner)).books).toHaveLength(2);
});

test('an unmatched ISBN can be completed after a restart', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await startContinuousScan(page);
  await presentBarcode(page, UNKNOWN_ISBN);
  await expect(getButton(page, '1 to complete')).toBeVisible();

  await device.restart();
  await openAddBook(page);
  await page.getByTestId('unmatched-isbn').getByText(UNKNOWN_ISBN).click();
  await getVisibleLabel(page, 'Title').fill('Grandma’s Recipes');
  await getButton(page, 'Add to shelf').click();

  await expect(getButton(page, 'Scan')).toBeVisible();
  await expect(page.getByTestId('unmatched-isbn')).toBeHidden();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).books)
    .toMatchObject([{ title: 'Grandma’s Recipes', isbn: UNKNOWN_ISBN }]);
});
