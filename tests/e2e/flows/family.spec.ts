import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';

async function openProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function submitInviteCode(page: Page, code: string) {
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await page.getByLabel('Invite code').fill(code);
  await pressButton(page, 'Join family');
}

function getInviteCode(page: Page) {
  return page.getByRole('img', { name: /^Invite code/ });
}

test('creating a family opens its shelf with the invite code', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(await api.createAccount());
  await page.getByLabel('Family name').fill('Reed');
  await pressButton(page, 'Create family');
  await expect(getInviteCode(page)).toHaveText(/^[A-Z2-9]{6}$/);
});

test('a family name of 41 characters is refused', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createAccount());
  await page.getByLabel('Family name').fill('r'.repeat(41));
  await pressButton(page, 'Create family');
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer.');
});

test('a pasted code in lower case with spaces joins the family', async ({
  api,
  openSignedInDevice,
}) => {
  const code = await api.fetchInviteCode(await api.createFamily());
  const { page } = await openSignedInDevice(await api.createAccount('Tom Reed'));
  await submitInviteCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  await openProfile(page);
  await expect(page.getByRole('button', { name: 'Anna Reed Owner' })).toBeVisible();
});

test('an unknown invite code shows an inline error', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createAccount());
  await submitInviteCode(page, 'ZZZZZZ');
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');
});

test('the owner copies the invite code', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfile(page);
  await pressButton(page, 'Copy code');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(await api.fetchInviteCode(owner));
});

test('renewing replaces the invite code', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const previousCode = await api.fetchInviteCode(owner);
  const { page } = await openSignedInDevice(owner);
  await openProfile(page);
  await pressButton(page, 'Renew code');
  await pressSheetButton(page, 'Renew code');
  await expect(page.getByText('Invite code renewed')).toBeVisible();

  const renewedCode = await api.fetchInviteCode(owner);
  expect(renewedCode).not.toBe(previousCode);
  await expect(getInviteCode(page)).toHaveText(renewedCode);
});

test('a member is offered none of the owner’s controls', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.addMember(await api.createFamily()));
  await openProfile(page);
  await pressButton(page, 'Anna Reed Owner');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveCount(1);
  await expect(getInviteCode(page)).toHaveCount(0);
});

test('a removed member returns to Family Setup with a notice', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const memberDevice = await openSignedInDevice(await api.addMember(owner));
  const { page } = await openSignedInDevice(owner);
  await openProfile(page);
  await pressButton(page, 'Tom Reed');
  await pressSheetButton(page, 'Remove from family');
  await pressSheetButton(page, 'Remove');
  await expect(page.getByText('Tom Reed was removed')).toBeVisible();

  await memberDevice.returnToForeground();

  await expect(memberDevice.page.getByRole('alert')).toContainText('no longer a member');
});

test('removing a member without a network says Offline', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.addMember(owner);
  const device = await openSignedInDevice(owner);
  await openProfile(device.page);
  await pressButton(device.page, 'Tom Reed');
  await device.goOffline();
  await pressSheetButton(device.page, 'Remove from family');
  await pressSheetButton(device.page, 'Remove');
  await expect(device.page.getByRole('dialog').getByRole('alert')).toContainText('Offline');
});

test('transferring ownership marks the new owner', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.addMember(owner);
  const { page } = await openSignedInDevice(owner);
  await openProfile(page);
  await pressButton(page, 'Tom Reed');
  await pressSheetButton(page, 'Transfer ownership');
  await pressSheetButton(page, 'Make owner');
  await expect(page.getByRole('button', { name: 'Tom Reed Owner' })).toBeVisible();
});

test('the owner leaves after choosing a new owner', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.addMember(owner);
  const { page } = await openSignedInDevice(owner);
  await openProfile(page);
  await pressButton(page, 'Leave family');
  await pressSheetButton(page, 'Tom Reed');
  await pressSheetButton(page, 'Make owner');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Leave family');
  await pressSheetButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'Your family' })).toBeVisible();
});

test('a sole owner deletes the family', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openProfile(page);
  await pressButton(page, 'Delete family');
  await pressSheetButton(page, 'Delete for good');
  await expect(page.getByRole('heading', { name: 'Your family' })).toBeVisible();
});
