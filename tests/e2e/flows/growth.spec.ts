import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  getButton,
  getVisibleLabel,
  getVisibleText,
  logSession,
  openBook,
} from '../support/readingSteps';
import { getLocalDate } from '../support/TestApi';

async function openGrowth(page: Page) {
  await page.getByRole('tab', { name: 'Growth' }).click();
}

test('the empty state leads to the shelf', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openGrowth(page);
  await getButton(page, 'Choose a book').click();
  await expect(page.getByRole('tab', { name: 'Bookshelf', selected: true })).toBeVisible();
});

test('an offline log counts in Growth at once', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openBook(page, 'Matilda');
  await device.goOffline();

  await logSession(page, '25');
  await getButton(page, 'Back').click();
  await openGrowth(page);

  await expect(getVisibleLabel(page, 'This week: 25 min')).toBeVisible();
  await expect(getVisibleLabel(page, 'Streak: 1 day')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Week of .*: 25 minutes$/ })).toBeVisible();
});

test('a streak that ends yesterday asks for a log today', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: 'Matilda' });
  await api.createLog(owner, bookId, { date: getLocalDate(2) });
  await api.createLog(owner, bookId, { date: getLocalDate(1) });
  const { page } = await openSignedInDevice(owner);
  await openGrowth(page);
  await expect(getVisibleLabel(page, 'Streak: 2 days')).toBeVisible();
  await expect(getVisibleText(page, 'Read today to keep it')).toBeVisible();
});

test("the switcher shows another member's week", async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  await api.createLog(tom, await api.createBook(anna, { title: 'Matilda' }), { seconds: 2700 });
  const { page } = await openSignedInDevice(anna);
  await openGrowth(page);

  await page.getByRole('button', { name: 'Switch member' }).click();
  await page.getByRole('radio', { name: 'Tom Reed' }).click();

  await expect(getVisibleLabel(page, 'This week: 45 min')).toBeVisible();
});

test('the family card keeps the order of joining', async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const tom = await api.addMember(anna);
  await api.createLog(tom, await api.createBook(anna, { title: 'Matilda' }));
  const { page } = await openSignedInDevice(tom);
  await openGrowth(page);
  await expect(page.getByLabel(/Reed: \d+ min$/)).toHaveText([/Anna Reed0 min/, /Tom Reed20 min/]);
});
