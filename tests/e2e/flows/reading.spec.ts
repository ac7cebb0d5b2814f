import { expect, type Page } from '@playwright/test';
import { test as baseTest } from '../support/fixtures';
import {
  getButton,
  getLogRows,
  getVisibleLabel,
  getVisibleText,
  logSession,
  openBook,
  selectOption,
  submitLog,
} from '../support/readingSteps';
import type { ApiMember } from '../../../dev/demo/apiActions';
import { getLocalDate } from '../support/TestApi';
import type { TestDevice } from '../support/TestDevice';

interface Fixtures {
  /** Anna's family, with a book of 200 pages. */
  family: { anna: ApiMember; bookId: string };
  /** Signs a member in and opens the book. */
  openBookAs(member: ApiMember): Promise<TestDevice>;
}

const test = baseTest.extend<Fixtures>({
  family: async ({ api }, provide) => {
    const anna = await api.createFamily();
    await provide({
      anna,
      bookId: await api.createBook(anna, { title: 'Matilda', page_count: 200 }),
    });
  },
  openBookAs: ({ openSignedInDevice }, provide) =>
    provide(async (member) => {
      const device = await openSignedInDevice(member);
      await openBook(device.page, 'Matilda');
      return device;
    }),
});

async function expectProgress(page: Page, percent: number) {
  await expect(page.getByRole('progressbar', { name: 'Your progress' })).toHaveAttribute(
    'aria-valuenow',
    String(percent),
  );
}

async function waitUntilSynced(page: Page) {
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
}

test("two members log, one offline, and see each other's progress", async ({
  api,
  family,
  openBookAs,
}) => {
  const annaDevice = await openBookAs(family.anna);
  const tomDevice = await openBookAs(await api.addMember(family.anna));
  await tomDevice.goOffline();

  await logSession(annaDevice.page, '25', '100');
  await logSession(tomDevice.page, '40', '50');
  await expect(getLogRows(tomDevice.page)).toHaveText([/40 min.*Pending/]);
  await waitUntilSynced(annaDevice.page);
  await tomDevice.goOnline();
  await waitUntilSynced(tomDevice.page);
  await annaDevice.returnToForeground();

  await expect(getVisibleLabel(tomDevice.page, 'Anna Reed: Reading 50%')).toBeVisible();
  await expect(getVisibleLabel(annaDevice.page, 'Tom Reed: Reading 25%')).toBeVisible();
  await expect(getLogRows(annaDevice.page)).toHaveCount(2);
});

test('an offline log survives a restart and is sent once', async ({ api, family, openBookAs }) => {
  const device = await openBookAs(family.anna);
  await device.goOffline();
  await logSession(device.page, '20', '100');

  await device.restart();
  await expect(getButton(device.page, 'Matilda, Reading 50%, Pending')).toBeVisible();
  await device.goOnline();

  await expect(getButton(device.page, 'Matilda, Reading 50%')).toBeVisible();
  expect((await api.fetchFamilyRows(family.anna)).reading_logs).toMatchObject([{ seconds: 1200 }]);
});

test('invalid minutes and page each show their error', async ({ family, openBookAs }) => {
  const { page } = await openBookAs(family.anna);
  await getButton(page, 'Log session').click();
  await submitLog(page, '601', '201');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a whole number from 1 to 600.',
    'Enter a whole number from 1 to 200.',
  ]);
});

test('a log takes a picked date, quick minutes and a percentage', async ({
  api,
  family,
  openBookAs,
}) => {
  const { page } = await openBookAs(family.anna);
  await getButton(page, 'Log session').click();
  await selectOption(page, 'Other day');
  await page.getByTestId('date-picker').getByLabel('Other day').fill(getLocalDate(5));
  await getButton(page, 'OK').click();
  await selectOption(page, '15 min');
  await selectOption(page, 'Percent');
  await page.getByLabel('Percent reached').fill('30');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await api.fetchFamilyRows(family.anna)).reading_logs)
    .toMatchObject([{ date: getLocalDate(5), seconds: 900, progress_pct: 30, pages_to: null }]);
});

test('a save that device storage refuses keeps the typed values', async ({
  family,
  openBookAs,
}) => {
  const { page } = await openBookAs(family.anna);
  await getButton(page, 'Log session').click();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });

  await submitLog(page, '25', '100');

  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(page.getByLabel('Page reached')).toHaveValue('100');
});

test('a log of the last page finishes the book and celebrates', async ({ family, openBookAs }) => {
  const { page } = await openBookAs(family.anna);
  await getButton(page, 'Log session').click();
  await page.getByRole('checkbox', { name: 'The end' }).click();
  await submitLog(page, '30');

  await expect(page.getByRole('heading', { name: 'You finished it!' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('radio', { name: 'Finished', exact: true })).toBeChecked();
});

test('D5: finish, Read again, finish counts two readings', async ({ family, openBookAs }) => {
  const { page } = await openBookAs(family.anna);
  await selectOption(page, 'Finished');
  await expectProgress(page, 100);
  await selectOption(page, 'Reading');
  await page.getByRole('button', { name: 'Read again' }).click();
  await expectProgress(page, 0);

  await selectOption(page, 'Finished');

  await expect(getVisibleText(page, 'Read 2 times')).toBeVisible();
});

test('"I hadn’t finished" restores the progress', async ({ api, family, openBookAs }) => {
  await api.createLog(family.anna, family.bookId, { pages_to: 100 });
  await api.setStatus(family.anna, family.bookId, { status: 'finished' });
  const { page } = await openBookAs(family.anna);

  await selectOption(page, 'Reading');
  await page.getByRole('button', { name: 'I hadn’t finished' }).click();

  await expectProgress(page, 50);
  await expect(getVisibleText(page, 'Read once')).toBeHidden();
});

test('editing a log updates the progress', async ({ api, family, openBookAs }) => {
  await api.createLog(family.anna, family.bookId, { pages_to: 100 });
  const { page } = await openBookAs(family.anna);
  await getLogRows(page).getByRole('button').click();
  await submitLog(page, '35', '150');
  await expect(getLogRows(page)).toHaveText([/35 min.*to page 150/]);
  await expectProgress(page, 75);
});

test('deleting a log removes it and its progress', async ({ api, family, openBookAs }) => {
  await api.createLog(family.anna, family.bookId, { pages_to: 100 });
  const { page } = await openBookAs(family.anna);
  await getLogRows(page).getByRole('button').click();
  await getButton(page, 'Delete log').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No logs yet')).toBeVisible();
  await expectProgress(page, 0);
});

test("another member's log cannot be edited", async ({ api, family, openBookAs }) => {
  await api.createLog(await api.addMember(family.anna), family.bookId);
  const { page } = await openBookAs(family.anna);
  await expect(getLogRows(page)).toHaveText([/20 min · Tom Reed/]);
  await expect(getLogRows(page).getByRole('button')).toHaveCount(0);
});

test('a refused log is marked as failed and can be retried', async ({
  api,
  family,
  openBookAs,
}) => {
  const { page } = await openBookAs(family.anna);
  await page.route('**/api/logs', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: '', fields: {} } }),
  );
  await logSession(page, '25');
  await expect(getLogRows(page)).toHaveText([/25 min.*Failed/]);

  await page.unroute('**/api/logs');
  await getLogRows(page).getByRole('button', { name: 'Retry' }).click();

  await expect
    .poll(async () => (await api.fetchFamilyRows(family.anna)).reading_logs)
    .toHaveLength(1);
});

test('the continue-reading card logs a session', async ({ api, family, openSignedInDevice }) => {
  await api.createLog(family.anna, family.bookId, { pages_to: 20 });
  const { page } = await openSignedInDevice(family.anna);
  await getButton(page, 'Log a session of Matilda').click();
  await submitLog(page, '10', '100');
  await expect(getButton(page, 'Continue reading: Matilda, 50%')).toBeVisible();
});
