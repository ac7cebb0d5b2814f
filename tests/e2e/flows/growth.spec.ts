import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from '../support/fixtures';
import { addChild, createGroupLog, selectScope } from '../support/growthSteps';
import {
  getButton,
  getVisibleLabel,
  getVisibleText,
  logSession,
  openBook,
  selectOption,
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
  await expect(page.getByRole('button', { name: /^Week of .*: 25 minutes$/ })).toBeVisible();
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

test('a shared log counts for each child, and once for the family', async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  const children = [await addChild(anna, 'Ben'), await addChild(anna, 'Lily')];
  await createGroupLog([anna, ...children], await api.createBook(anna, { title: 'Matilda' }));
  const { page } = await openSignedInDevice(anna);
  await openGrowth(page);

  await selectScope(page, 'Whole family');

  await expect(page.getByTestId('member-week')).toHaveText([
    /Anna Reed20 min/,
    /Ben20 min/,
    /Lily20 min/,
  ]);
  await expect(page.getByTestId('family-week-total')).toHaveText('20 min');
  await expect(getVisibleLabel(page, 'This week: 20 min')).toBeVisible();
});

test("a week's bar leads to its books", async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  await api.createLog(anna, await api.createBook(anna, { title: 'Matilda' }));
  const { page } = await openSignedInDevice(anna);
  await openGrowth(page);

  await page.getByRole('button', { name: /^Week of .*: 20 minutes$/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Matilda 20 min' }).click();

  await expect(getButton(page, 'Log session')).toBeVisible();
});

test("a guardian sets and removes a child's weekly goal", async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const ben = await addChild(anna, 'Ben');
  await api.createLog(ben, await api.createBook(anna, { title: 'Matilda' }));
  const fetchGoal = async () =>
    (await api.fetchFamilyRows(anna)).members.find(({ id }) => id === ben.memberId)
      .weekly_goal_minutes;
  const { page } = await openSignedInDevice(anna);
  await openGrowth(page);
  await selectScope(page, 'Ben');

  await page.getByRole('button', { name: 'Set a weekly goal' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a whole number from 1 to 10080.')).toBeVisible();
  await selectOption(page, '10 min a day');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '20 of 70 min')).toBeVisible();
  await expect.poll(fetchGoal).toBe(70);

  await getButton(page, 'Change the weekly goal').click();
  await getButton(page, 'Remove goal').click();
  await expect.poll(fetchGoal).toBeNull();
});

test('Reading History filters by member and book', async ({ api, openSignedInDevice }) => {
  const anna = await api.createFamily();
  const ben = await addChild(anna, 'Ben');
  await createGroupLog([anna, ben], await api.createBook(anna, { title: 'Matilda' }));
  await api.createLog(ben, await api.createBook(anna, { title: 'Heidi' }), {
    date: getLocalDate(1),
  });
  const { page } = await openSignedInDevice(anna);
  const rows = page.getByTestId('history-row').filter({ visible: true });
  await openGrowth(page);
  await page.getByRole('button', { name: 'Reading History' }).click();
  await expect(rows).toHaveText([/Matilda.*with Ben/]);

  await selectOption(page, 'Everyone');
  await expect(rows).toHaveCount(2);

  await getButton(page, 'Book: All books').click();
  await page.getByRole('radio', { name: 'Heidi' }).click();
  await expect(rows).toHaveText([/Heidi.*Ben/]);
});

test('the school log of a picked range is shared as a page, offline', async ({
  api,
  openSignedInDevice,
}) => {
  const anna = await api.createFamily();
  const ben = await addChild(anna, 'Ben');
  const bookId = await api.createBook(anna, { title: '小王子 <b>' });
  await createGroupLog([anna, ben], bookId, { date: getLocalDate(70), pages_to: 12 });
  const device = await openSignedInDevice(anna);
  const { page } = device;
  await openGrowth(page);
  await selectScope(page, 'Ben');
  await device.goOffline();
  await page.getByRole('button', { name: 'School reading log' }).click();
  await expect(getVisibleText(page, 'No reading on these days')).toBeVisible();

  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByLabel('From', { exact: true }).fill(getLocalDate(70));
  await page.getByLabel('From', { exact: true }).press('Enter');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Print or share').click(),
  ]);

  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await expect(printPage.locator('tbody tr').first().getByRole('cell')).toHaveText([
    /\d/,
    '小王子 <b>',
    'p. 1–12',
    '20',
    'Anna Reed',
  ]);
});
