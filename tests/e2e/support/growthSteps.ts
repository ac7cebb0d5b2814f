import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createLog, type ApiMember, type LogFields } from '../../../dev/demo/apiActions';
import { getLocalDate, type TestApi } from './TestApi';

/** The result acts for the new child profile through the guardian's session. */
export async function addChild(guardian: ApiMember, displayName: string): Promise<ApiMember> {
  const memberId = randomUUID();
  await guardian.client.POST('/children', { body: { id: memberId, display_name: displayName } });
  return { ...guardian, memberId, displayName };
}

/** Defaults to 20 minutes today. */
export async function createGroupLog(
  members: ApiMember[],
  bookId: string,
  fields: Partial<LogFields> = {},
): Promise<void> {
  const sharedFields = { date: getLocalDate(), seconds: 1200, group_id: randomUUID(), ...fields };
  for (const member of members) await createLog(member, bookId, sharedFields);
}

export async function selectScope(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Switch member' }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A guardian and two children with enough reading for every card. Resolves with the guardian. */
export async function createReadingFamily(api: TestApi): Promise<ApiMember> {
  const anna = await api.createFamily();
  const ben = await addChild(anna, 'Ben');
  const lily = await addChild(anna, 'Lily Josephine Featherstonehaugh');
  await api.setInterests(anna, ['Animals', 'History', 'Gardening', 'Poetry', '神话']);
  await api.setInterests(ben, ['Animals', 'Space', '神话']);
  await api.setInterests(lily, ['animals', 'Fairy tales']);
  await anna.client.PATCH('/members/{member_id}', {
    params: { path: { member_id: anna.memberId } },
    body: { weekly_goal_minutes: 140 },
  });

  const heidiId = await api.createBook(anna, { title: 'Heidi' });
  const journeyId = await api.createBook(anna, { title: '西游记' });
  const wizardId = await api.createBook(anna, {
    title: 'The Wonderful Wizard of Oz and Other Stories from the Emerald City',
  });
  const sources = ['manual', 'reader', 'manual', 'audio'] as const;
  for (let logIndex = 0; logIndex < 48; logIndex++) {
    await api.createLog(anna, heidiId, {
      date: getLocalDate(logIndex + Math.floor(logIndex ** 3 / 400)),
      seconds: (10 + ((logIndex * 23 + 25) % 60)) * 60,
      source: sources[logIndex % sources.length] ?? 'manual',
    });
  }
  for (const daysAgo of [4, 3, 1, 0]) {
    const fields = { date: getLocalDate(daysAgo), pages_to: 80 - daysAgo * 16 };
    await createGroupLog(daysAgo % 2 ? [anna, ben, lily] : [anna, ben], journeyId, fields);
  }
  await api.createLog(ben, wizardId, { date: getLocalDate(2), seconds: 2100, pages_to: 41 });
  await api.setStatus(ben, heidiId, { status: 'finished' });
  await api.setStatus(anna, wizardId, { status: 'finished', date: getLocalDate(40) });
  await api.setStatus(anna, heidiId, { status: 'finished', date: getLocalDate(220) });
  await api.saveWord(anna, heidiId, { headword: 'pasture' });
  const wordId = await api.saveWord(anna, journeyId, { headword: '神仙' });
  await api.createWordReview(anna, wordId, { result: 'known' });
  return anna;
}
