import { expect } from '@playwright/test';
import { openScanner } from '../support/addBookSteps';
import { presentBarcode, setPermission } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel } from '../support/readingSteps';

test('check 12: with the camera denied, Scan shows the manual ISBN field', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await setPermission(page, 'camera', 'denied');

  await openScanner(page);

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(getVisibleLabel(page, 'Type the ISBN')).toBeEditable();
});

test('a scanned ISBN from the starter catalog fills in its book', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openScanner(page);

  await presentBarcode(page, '9780141301068');
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('Matilda');
  await getButton(page, 'Add to shelf').click();

  await expect(getButton(page, 'Log session')).toBeVisible();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).books)
    .toMatchObject([{ title: 'Matilda', authors: ['Roald Dahl'], isbn: '9780141301068' }]);
});
