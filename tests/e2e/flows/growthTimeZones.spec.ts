import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { addChild } from '../support/growthSteps';
import { getVisibleLabel, getVisibleText } from '../support/readingSteps';

// This instant is Sunday 31 December in Los Angeles, and Monday 1 January in Shanghai.
const INSTANT = '2024-01-01T04:00:00Z';

const expectedFigures = [
  {
    timeZone: 'America/Los_Angeles',
    labels: [
      'This week: 50 min',
      'Streak: 2 days',
      'Week of Dec 25: 50 minutes',
      'December 2023: 1 book finished',
      'Days read: 3 days',
      'Longest streak: 2 days',
      'Paper: 30 min',
      'Audio: 30 min',
      'Anna Reed: 50 min',
    ],
    texts: ['50 of 100 min', 'Last week 10 min'],
  },
  {
    timeZone: 'Asia/Shanghai',
    labels: [
      'This week: 5 min',
      'Streak: 3 days',
      'Week of Dec 25: 50 minutes',
      'January 2024: 1 book finished',
      'Days read: 4 days',
      'Longest streak: 3 days',
      'Paper: 35 min',
      'Audio: 30 min',
      'Anna Reed: 5 min',
    ],
    texts: ['5 of 100 min', 'Last week 50 min'],
  },
];

for (const { timeZone, labels, texts } of expectedFigures) {
  test(`the figures at the new year in ${timeZone}`, async ({ api, openSignedInDevice }) => {
    const anna = await api.createFamily();
    await addChild(anna, 'Ben');
    await anna.client.PATCH('/members/{member_id}', {
      params: { path: { member_id: anna.memberId } },
      body: { weekly_goal_minutes: 100 },
    });
    const heidiId = await api.createBook(anna, { title: 'Heidi' });
    const matildaId = await api.createBook(anna, { title: 'Matilda' });
    await api.createLog(anna, heidiId, { date: '2023-12-24', seconds: 600 });
    await api.createLog(anna, heidiId, { date: '2023-12-30', seconds: 1200 });
    await api.createLog(anna, heidiId, { date: '2023-12-31', seconds: 1800, source: 'audio' });
    await api.createLog(anna, matildaId, { date: '2024-01-01', seconds: 300 });
    await api.setStatus(anna, heidiId, { status: 'finished', date: '2023-12-31' });
    await api.setStatus(anna, matildaId, { status: 'finished', date: '2024-01-01' });
    const device = await openSignedInDevice(anna, { timeZone });
    const { page } = device;
    await page.clock.setFixedTime(INSTANT);

    await page.getByRole('tab', { name: 'Growth' }).click();

    for (const label of labels) await expect(getVisibleLabel(page, label)).toBeVisible();
    for (const text of texts) await expect(getVisibleText(page, text)).toBeVisible();
  });
}
