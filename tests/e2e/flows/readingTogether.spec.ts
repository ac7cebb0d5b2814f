import { expect, type Page } from '@playwright/test';
import { createChild, openTab, switchProfile } from '../support/childSteps';
import { test } from '../support/fixtures';
import { createNovel, installClock, openNovel, setForeground } from '../support/readerSteps';
import {
  getButton,
  getLogRows,
  getVisibleLabel,
  openBook,
  submitLog,
} from '../support/readingSteps';

async function expectWeekMinutes(page: Page, name: string, minutes: number) {
  await page.getByRole('button', { name: /Switch member$/ }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleLabel(page, `This week: ${minutes} min`)).toBeVisible();
}

test("a parent reads to two children: each child's week rises, and the family's once", async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: 'Matilda' });
  await api.createLog(await createChild(owner, 'Ben'), bookId, { seconds: 600 });
  await createChild(owner, 'Lily');
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');

  await getButton(page, 'Log session').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('checkbox', { name: 'Lily' }).click();
  await submitLog(page, '25');
  await expect(getLogRows(page).filter({ hasText: 'with Ben, Lily' })).toHaveCount(1);
  await expect.poll(async () => (await api.fetchFamilyRows(owner)).reading_logs.length).toBe(4);
  await getButton(page, 'Back').click();
  await openTab(page, 'Growth');

  await expectWeekMinutes(page, 'Ben', 35);
  await expectWeekMinutes(page, 'Lily', 25);
  await expectWeekMinutes(page, 'Whole family', 35);
});

test('"Reading with" in the reader credits the child', async ({ api, openSignedInDevice }) => {
  const { owner } = await createNovel(api);
  const child = await createChild(owner, 'Ben');
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await installClock(device);
  await openNovel(page);

  await getButton(page, 'Reading with').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await getButton(page, 'Done').click();
  await page.clock.fastForward('03:00');
  await setForeground(page, false);
  await setForeground(page, true);

  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_logs)
    .toContainEqual(
      expect.objectContaining({
        member_id: child.memberId,
        source: 'reader',
        group_id: expect.any(String),
      }),
    );
});

test('the timer survives a restart, and keeps its time until the log is saved', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda', has_paper_copy: true });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await installClock(device);
  await openBook(page, 'Matilda');
  await getButton(page, 'Start timer').click();
  await expect(getButton(page, 'Pause timer')).toBeVisible();

  await page.clock.fastForward('12:00');
  await device.restart();
  await getButton(page, 'Stop and log').click();
  await getButton(page, 'Close').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Stop and log').click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('reading-timer')).toHaveCount(0);
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_logs)
    .toMatchObject([{ seconds: 720, source: 'manual' }]);
});

test('each profile has its own timer', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await createChild(owner, 'Ben');
  await api.createBook(owner, { title: 'Matilda', has_paper_copy: true });
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Back').click();

  await switchProfile(page, 'Ben');
  await expect(page.getByTestId('reading-timer')).toHaveCount(0);
  await switchProfile(page, 'Anna Reed');

  await expect(getButton(page, 'Pause timer')).toBeVisible();
});
