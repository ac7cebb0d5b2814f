import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';

const memberRoute = '**/api/members/*';

async function openProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Edit name' })).toBeVisible();
}

async function saveName(page: Page, name: string) {
  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Saves a name that the server refuses, and opens the list of unsynced changes. */
async function openRefusedWrite(page: Page, name: string) {
  await page.route(memberRoute, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: '', fields: {} } }),
  );
  await openProfile(page);
  await saveName(page, name);
  await page.getByRole('button', { name: '1 change could not be saved' }).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('an offline write is listed with its text until it syncs', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice(await api.createFamily());
  await openProfile(device.page);
  await device.goOffline();
  await saveName(device.page, 'Annie');
  await device.page.getByRole('button', { name: 'Offline · 1 change waiting' }).click();
  await expect(getVisibleText(device.page, 'Edit profile').locator('../../..')).toContainText(
    /Pending.*Name.*Annie/,
  );

  await device.goOnline();

  await expect(device.page.getByRole('heading', { name: 'No unsynced changes' })).toBeVisible();
});

test('an unreachable server shows the banner', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  await openProfile(device.page);
  await device.setServerReachable(false);
  await device.returnToForeground();
  await expect(device.page.getByRole('button', { name: 'Can’t reach the server' })).toBeVisible();
});

test('a refused write shows the reason', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openRefusedWrite(page, 'Annie');
  await expect(getVisibleText(page, 'You are not allowed to do this.')).toBeVisible();
});

test('Retry sends a refused write again', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openRefusedWrite(page, 'Annie');
  await page.unroute(memberRoute);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).members[0]?.display_name)
    .toBe('Annie');
});

test('Discard undoes a refused write', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openRefusedWrite(page, 'Annie');
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Anna Reed (you)' })).toBeVisible();
});

test('signing out warns about unsynced writes', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  await openProfile(device.page);
  await device.goOffline();
  await saveName(device.page, 'Annie');
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await expect(device.page.getByRole('alert')).toContainText('1 change has not been synced');
});
