import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';

async function openProfileSheet(page: Page, buttonName: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: buttonName }).click();
}

async function addInterest(page: Page, interest: string) {
  await page.getByLabel('New interest').fill(interest);
  await page.getByLabel('New interest').press('Enter');
}

test('a new display name reaches the server', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfileSheet(page, 'Edit name');
  await page.getByLabel('Your name').fill('Annie');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).members[0]?.display_name)
    .toBe('Annie');
});

test('an empty display name is refused', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Edit name');
  await page.getByLabel('Your name').fill('  ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
});

test('dismissing an edited sheet asks first, and Keep editing keeps the text', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Edit name');
  await page.getByLabel('Your name').fill('Annie');
  await page.getByTestId('sheet-scrim').click({ position: { x: 20, y: 20 } });
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Your name')).toHaveValue('Annie');
});

test('dragging a sheet down closes it', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Appearance');
  await page.getByRole('heading', { name: 'Appearance' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 830, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('saving interests includes the one still being typed', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfileSheet(page, 'Add interests');
  await addInterest(page, 'Dragons, 诗词');
  await page.getByLabel('New interest').fill('Space');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).members[0]?.interests)
    .toEqual(['Dragons', '诗词', 'Space']);
});

test('a removed interest is deleted on the server', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.setInterests(owner, ['Dragons', 'Space']);
  const { page } = await openSignedInDevice(owner);
  await openProfileSheet(page, 'Edit interests');
  await page.getByRole('button', { name: 'Remove Dragons' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).members[0]?.interests)
    .toEqual(['Space']);
});

test('an interest that differs only in case is refused', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Add interests');
  await addInterest(page, 'Dragons');
  await addInterest(page, 'dragons');
  await expect(page.getByRole('alert')).toHaveText('You already have this interest.');
});

test('a 21st interest is refused', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.setInterests(
    owner,
    Array.from({ length: 20 }, (_, index) => `Topic ${index}`),
  );
  const { page } = await openSignedInDevice(owner);
  await openProfileSheet(page, 'Edit interests');
  await addInterest(page, 'Dragons');
  await expect(page.getByRole('alert')).toHaveText('You can have up to 20 interests.');
});

test('the chosen appearance overrides the system’s after a restart', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice(await api.createFamily(), { colorScheme: 'light' });
  await openProfileSheet(device.page, 'Appearance');
  await device.page.getByRole('radio', { name: 'Dark' }).click();
  await expect(device.page.getByRole('dialog')).toBeHidden();

  await device.restart();

  await expect(device.page.getByRole('heading', { name: 'Bookshelf' })).toHaveCSS(
    'color',
    'rgb(242, 242, 242)',
  );
});

test('a setting that device storage refuses shows an error', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Appearance');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByText('This setting was not saved.')).toBeVisible();
});

test('the chosen language applies to text and dates', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfileSheet(page, 'Language');
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: 'Anna Reed（我）' }).click();
  await expect(page.getByText(/^\d{4}年\d+月\d+日加入$/)).toBeVisible();
});
