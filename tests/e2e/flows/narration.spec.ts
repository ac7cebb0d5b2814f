import { expect, type Page } from '@playwright/test';
import { fakeMicrophone, getSystemActivity, setPermission } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { expectAudible, uploadTone, waitForRecordedSeconds } from '../support/listeningSteps';
import { getButton, getVisibleLabel, getVisibleText, openBook } from '../support/readingSteps';
import type { TestApi } from '../support/TestApi';

test.use(fakeMicrophone);

async function createPaperBook(api: TestApi) {
  const anna = await api.createFamily();
  const bookId = await api.createBook(anna, { title: 'Matilda' });
  return { anna, bookId, nainai: await api.addMember(anna, 'Nainai') };
}

async function openRecorder(page: Page) {
  await openBook(page, 'Matilda');
  await getButton(page, 'Record').click();
}

async function recordSeconds(page: Page, seconds: number) {
  await openRecorder(page);
  await getButton(page, 'Start recording').click();
  await waitForRecordedSeconds(page, seconds);
}

test('a recording made by one member plays for another', async ({ api, openSignedInDevice }) => {
  const { anna, nainai } = await createPaperBook(api);
  const { page } = await openSignedInDevice(nainai);
  await recordSeconds(page, 4);
  await getButton(page, 'Finish recording').click();
  await getButton(page, 'Play').click();
  await expectAudible(page);
  await getVisibleLabel(page, 'Title').fill('The first chapter');
  await getButton(page, 'Save narration').click();
  await expect(getButton(page, 'Listen')).toBeVisible();

  const { page: annaPage } = await openSignedInDevice(anna);
  await annaPage.getByRole('button', { name: /New narration from Nainai/ }).click();

  await expectAudible(annaPage);
  await expect(annaPage.getByRole('heading', { name: 'The first chapter' })).toBeVisible();
  await expect(getVisibleText(annaPage, 'Narrated by Nainai · Matilda')).toBeVisible();
});

test('leaving asks first, and a kept recording survives a restart', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createPaperBook(api)).nainai);
  const { page } = device;
  await recordSeconds(page, 1);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep for later').click();
  await expect(getButton(page, 'Log session')).toBeVisible();

  await device.restart();
  await openRecorder(page);

  await expect(getVisibleText(page, /^You recorded this earlier/)).toBeVisible();
});

test('recording again starts from zero', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createPaperBook(api)).nainai);
  await recordSeconds(page, 1);
  await getButton(page, 'Finish recording').click();
  await getButton(page, 'Record again').click();
  await getButton(page, 'Delete recording').click();

  await expect(page.getByRole('timer')).toHaveText('0:00');
});

test('a denied microphone leads to Settings, and back', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice((await createPaperBook(api)).nainai);
  const { page } = device;
  await setPermission(page, 'microphone', 'denied');
  await openRecorder(page);
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Open Settings').click();
  expect(await getSystemActivity(page)).toMatchObject({ settingsOpenCount: 1 });

  await setPermission(page, 'microphone', 'granted');
  await device.returnToForeground();

  await expect(getButton(page, 'Start recording')).toBeVisible();
});

test('a dismissed notice stays away after a restart', async ({ api, openSignedInDevice }) => {
  const { anna, nainai, bookId } = await createPaperBook(api);
  const track = { title: 'Bedtime', fixture: 'tone-5s.m4a', kind: 'narration' } as const;
  await uploadTone(api, nainai, bookId, track);
  const device = await openSignedInDevice(anna);
  await getButton(device.page, 'Dismiss “Bedtime”').click();

  await device.restart();

  await expect(device.page.getByRole('button', { name: /^Matilda, / })).toBeVisible();
  await expect(getVisibleText(device.page, 'New narration from Nainai')).toBeHidden();
});
