import { expect, type Page } from '@playwright/test';
import type { Login } from '../../../dev/demo/apiActions';
import { test } from '../support/fixtures';
import { createLogin } from '../support/TestApi';

async function submitSignUp(page: Page, login: Login) {
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Your name').fill(login.displayName);
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function fillSignIn(page: Page, login: Login) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
}

async function submitSignIn(page: Page) {
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('signing up leads to Family Setup', async ({ openDevice }) => {
  const { page } = await openDevice();
  await submitSignUp(page, createLogin());
  await expect(page.getByRole('heading', { name: 'Your family' })).toBeVisible();
});

test('invalid sign-up fields each show their error', async ({ openDevice }) => {
  const { page } = await openDevice();
  await submitSignUp(page, { displayName: ' ', email: 'anna@', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter an address like name@example.com.',
    'Use at least 8 characters.',
  ]);
});

test('a registered e-mail address is refused and the input is kept', async ({
  api,
  openDevice,
}) => {
  const account = await api.createAccount();
  const { page } = await openDevice();
  await submitSignUp(page, account);
  await expect(page.getByRole('alert')).toHaveText('An account with this e-mail already exists.');
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue(account.password);
});

test('a wrong password shows an inline error', async ({ api, openDevice }) => {
  const account = await api.createAccount();
  const { page } = await openDevice();
  await fillSignIn(page, { ...account, password: 'not-the-password' });
  await submitSignIn(page);
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
});

test('sign-in can be retried after the server was unreachable', async ({ api, openDevice }) => {
  const owner = await api.createFamily();
  const device = await openDevice();
  await fillSignIn(device.page, owner);
  await device.setServerReachable(false);
  await submitSignIn(device.page);
  await expect(device.page.getByRole('alert')).toContainText('The server did not answer');

  await device.setServerReachable(true);
  await submitSignIn(device.page);

  await expect(device.page.getByRole('heading', { name: 'Bookshelf' })).toBeVisible();
});

test('sign-in without a network says Offline', async ({ openDevice }) => {
  const device = await openDevice();
  await fillSignIn(device.page, createLogin());
  await device.goOffline();
  await submitSignIn(device.page);
  await expect(device.page.getByRole('alert')).toContainText('Offline');
});

test('a throttled sign-in asks the member to wait', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.route('**/api/auth/signin', (route) =>
    route.fulfill({ status: 429, json: { code: 'throttled', message: '', fields: {} } }),
  );
  await fillSignIn(page, createLogin());
  await submitSignIn(page);
  await expect(page.getByRole('alert')).toContainText('Too many attempts');
});

test('a malformed server URL shows an inline error', async ({ openDevice }) => {
  const { page } = await openDevice();
  await fillSignIn(page, createLogin());
  await page.getByLabel('Server URL').fill('not a server');
  await submitSignIn(page);
  await expect(page.getByRole('alert')).toContainText('Enter an address like https://');
});

test('switching to Sign up keeps the e-mail address', async ({ openDevice }) => {
  const login = createLogin();
  const { page } = await openDevice();
  await fillSignIn(page, login);
  await page.getByRole('button', { name: 'New here?' }).click();
  await expect(page.getByLabel('Your name')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(login.email);
});

test('an ended session opens Sign in with the e-mail address', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const device = await openSignedInDevice(owner);
  await device.page.route('**/api/auth/refresh', (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'invalid_refresh_token', message: '', fields: {} },
    }),
  );

  await device.restart();

  await expect(device.page.getByRole('alert')).toContainText('Your session has ended');
  await expect(device.page.getByLabel('E-mail')).toHaveValue(owner.email);
});

test('signing out lasts across a restart', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice(await api.createFamily());
  const { page } = device;
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

  await device.restart();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});
