import { expect } from '@playwright/test';
import { openBookForm } from '../support/addBookSteps';
import { test } from '../support/fixtures';
import {
  getButton,
  getVisibleLabel,
  getVisibleText,
  openBook,
  selectOption,
} from '../support/readingSteps';
import { createLogin } from '../support/TestApi';

test('check 1: creating the family "Reed" opens the empty Bookshelf with an invite code', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const login = createLogin();
  await getButton(page, 'Create account').click();
  await getVisibleLabel(page, 'Your name').fill(login.displayName);
  await getVisibleLabel(page, 'E-mail').fill(login.email);
  await getVisibleLabel(page, 'Password').fill(login.password);
  await getButton(page, 'Create account').click();

  await page.getByLabel('Family name').fill('Reed');
  await getButton(page, 'Create family').click();

  await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
  await expect(getVisibleText(page, 'Reed')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Invite code/ })).toHaveText(/^[A-Z2-9]{6}$/);
});

test('check 2: the invite code opens the shelf, and Profile lists both members', async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  await api.createBook(anna, { title: 'Matilda' });
  const { page } = await openSignedInDevice(await api.createAccount('Tom Reed'));

  await selectOption(page, 'I have a code');
  await page.getByLabel('Invite code').fill(await api.fetchInviteCode(anna));
  await getButton(page, 'Join family').click();

  await expect(getButton(page, 'Matilda, Want')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Anna Reed' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tom Reed (you)' })).toBeVisible();
});

test('check 3: a book added by title only reaches the other member with status want', async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  const { page } = await openSignedInDevice(anna);

  await openBookForm(page);
  await getVisibleLabel(page, 'Title').fill('Matilda');
  await getButton(page, 'Add to shelf').click();
  await expect(page.getByRole('heading', { name: 'Matilda' })).toBeVisible();
  await expect.poll(async () => (await api.fetchFamilyRows(anna)).books).toHaveLength(1);

  const tomDevice = await openSignedInDevice(tom);
  await expect(getButton(tomDevice.page, 'Matilda, Want')).toBeVisible();
});

test("check 4: finishing a book leaves the other member's status unchanged", async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  await api.createBook(anna, { title: 'Matilda' });
  const { page } = await openSignedInDevice(anna);

  await openBook(page, 'Matilda');
  await selectOption(page, 'Finished');
  await expect.poll(async () => (await api.fetchFamilyRows(anna)).reading_states).toHaveLength(1);

  const { page: tomPage } = await openSignedInDevice(tom);
  await openBook(tomPage, 'Matilda');
  await expect(getVisibleLabel(tomPage, 'Anna Reed: Finished')).toBeVisible();
  await expect(tomPage.getByRole('radio', { name: 'Want', exact: true })).toBeChecked();
});
