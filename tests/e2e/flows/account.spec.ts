import { expect, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { confirmExport, fillField, pressButton, simulateNoSmtp } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { waitForRecoveryCode } from '../support/mailbox';
import { createLogin, getLocalDate } from '../support/TestApi';

const newPassword = 'a-second-long-passphrase';

async function openProfileRow(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, name);
}

async function requestCode(page: Page, email: string) {
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
}

async function submitCode(page: Page, code: string) {
  await fillField(page, 'Recovery code', code);
  await fillField(page, 'New password', newPassword);
  await pressButton(page, 'Set password and sign in');
}

async function confirmDeletion(page: Page, password: string) {
  await pressButton(page, 'Continue');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete account');
}

test('an e-mailed code sets a new password and signs in', async ({ api, openDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openDevice();
  await requestCode(page, owner.email);

  await submitCode(page, await waitForRecoveryCode(owner.email));

  await expect(page.getByRole('tab', { name: 'Bookshelf' })).toBeVisible();
});

test('an unknown address looks like a known one, and no code works', async ({ openDevice }) => {
  const { email } = createLogin();
  const { page } = await openDevice();

  await requestCode(page, email);
  await expect(page.getByText(`If ${email} has an account, a code is on its way.`)).toBeVisible();
  await submitCode(page, 'AAAAAAAA');

  await expect(page.getByText('This code is wrong, used or has expired.')).toBeVisible();
});

test('without SMTP the operator’s code can be entered', async ({ api, openDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openDevice();
  await simulateNoSmtp(page);

  await requestCode(page, owner.email);
  await expect(page.getByText('Ask the person who runs it for a recovery code.')).toBeVisible();
  await submitCode(page, await waitForRecoveryCode(owner.email));

  await expect(page.getByRole('tab', { name: 'Bookshelf' })).toBeVisible();
});

test('changing the password needs the current one', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfileRow(page, 'Change password');
  await fillField(page, 'Current password', 'not the password');
  await fillField(page, 'New password', newPassword);
  await pressButton(page, 'Save new password');
  await expect(page.getByText('This password is wrong.')).toBeVisible();

  await fillField(page, 'Current password', owner.password);
  await pressButton(page, 'Save new password');

  await expect(page.getByText('Password changed')).toBeVisible();
});

test('another device is signed out from the list', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfileRow(page, 'Devices');

  await pressButton(page, 'Sign out Unknown device');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('No other devices')).toBeVisible();
  await expect(api.fetchFamilyRows(owner)).rejects.toThrow(/401/);
});

test('the word list is shared as a dated Anki file', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: 'Heidi' });
  await api.saveWord(owner, bookId, { headword: 'alp', definition: 'a high mountain' });
  const { page } = await openSignedInDevice(owner);
  await openProfileRow(page, 'Export words for Anki');

  const { name, bytes } = await confirmExport(page);

  expect(name).toBe(`hearthleaf-words-${getLocalDate()}.txt`);
  expect(bytes.toString()).toContain('"alp"\t"a high mountain');
});

test('a removed member exports their own log from Family Setup', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const member = await api.addMember(owner);
  await api.createLog(member, await api.createBook(owner, { title: 'Heidi' }));
  await owner.client.DELETE('/members/{member_id}', {
    params: { path: { member_id: member.memberId } },
  });
  const { page } = await openSignedInDevice(member);
  await pressButton(page, 'Export everything');

  const { name, bytes } = await confirmExport(page);

  expect(name).toBe(`hearthleaf-export-${getLocalDate()}.zip`);
  expect(strFromU8(unzipSync(bytes)['former_families/reading_logs.csv']!)).toContain('Heidi');
});

test('an owner transfers the family, then deletes the account', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const member = await api.addMember(owner);
  await api.createLog(owner, await api.createBook(owner, { title: 'Heidi' }));
  const { page } = await openSignedInDevice(owner);
  await openProfileRow(page, 'Delete my account');
  await page.getByRole('dialog').getByRole('button', { name: 'Tom Reed' }).click();
  await pressButton(page, 'Make owner');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog').getByText('Reading logs')).toBeVisible();
  await confirmDeletion(page, owner.password);

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  expect(await api.fetchFamilyRows(member)).toMatchObject({
    books: [{ title: 'Heidi' }],
    reading_logs: [],
  });
});

test('the only adult is warned that the family goes too', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openProfileRow(page, 'Delete my account');
  await expect(page.getByText('You are the only adult in The Reeds')).toBeVisible();

  await confirmDeletion(page, owner.password);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
