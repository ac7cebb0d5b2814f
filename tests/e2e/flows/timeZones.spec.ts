import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  getButton,
  getLogRows,
  getVisibleLabel,
  logSession,
  openBook,
  submitLog,
} from '../support/readingSteps';

async function listLogDates(api, member) {
  const { reading_logs: logs } = await api.fetchFamilyRows(member);
  return logs.map((log) => log.date).sort();
}

async function setDeviceTime(device, instant) {
  await device.page.clock.setFixedTime(instant);
  await device.returnToForeground();
}

test('D1: one instant is logged in different weeks in Los Angeles and Shanghai', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });

  for (const timeZone of ['America/Los_Angeles', 'Asia/Shanghai']) {
    const device = await openSignedInDevice(owner, { timeZone });
    await setDeviceTime(device, '2024-09-22T20:00:00-07:00');
    await openBook(device.page, 'Matilda');
    await logSession(device.page, '20');
  }

  await expect.poll(() => listLogDates(api, owner)).toEqual(['2024-09-22', '2024-09-23']);
});

test('D2: three offline days keep their dates and make a streak of 3', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const device = await openSignedInDevice(owner, { timeZone: 'UTC' });
  await openBook(device.page, 'Matilda');
  await device.goOffline();
  const expectedDates = ['2024-09-23', '2024-09-24', '2024-09-25'];
  for (const date of expectedDates) {
    await setDeviceTime(device, `${date}T19:00:00Z`);
    await logSession(device.page, '20');
  }

  await setDeviceTime(device, '2024-09-26T08:00:00Z');
  await device.goOnline();

  await expect.poll(() => listLogDates(api, owner)).toEqual(expectedDates);
  await getButton(device.page, 'Back').click();
  await device.page.getByRole('tab', { name: 'Growth' }).click();
  await expect(getVisibleLabel(device.page, 'Streak: 3 days')).toBeVisible();
});

test('D3: a log edited at UTC−8 keeps its date at UTC+8', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: 'Matilda' });
  await api.createLog(owner, bookId, { date: '2024-09-23' });
  const west = await openSignedInDevice(owner, { timeZone: 'Pacific/Pitcairn' });
  await openBook(west.page, 'Matilda');
  await getLogRows(west.page).getByRole('button').click();
  await submitLog(west.page, '35');
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_logs[0].seconds)
    .toBe(35 * 60);

  const east = await openSignedInDevice(owner, { timeZone: 'Asia/Shanghai' });
  await openBook(east.page, 'Matilda');

  await expect(getLogRows(east.page)).toHaveText([/35 min.*Sep 23/]);
});
