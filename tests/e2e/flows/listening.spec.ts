import { expect, type Page } from '@playwright/test';
import { getAudioOutput, sendRemoteCommand } from '../support/deviceControls';
import { test } from '../support/fixtures';
import {
  AUDIOBOOK_TITLE,
  createAudiobook,
  dragPositionToEnd,
  expectAudible,
  getPositionSeconds,
  saveAudioPosition,
} from '../support/listeningSteps';
import { getButton, getVisibleText, openBook, selectOption } from '../support/readingSteps';

async function startListening(page: Page) {
  await openBook(page, AUDIOBOOK_TITLE);
  await getButton(page, 'Listen').click();
}

async function selectTrack(page: Page, title: string) {
  await getButton(page, 'Tracks').click();
  await page.getByRole('radio', { name: title }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an MP3 and an M4A play, skip, change speed and resume on a second device', async ({
  api,
  openSignedInDevice,
}) => {
  const { owner } = await createAudiobook(api);
  const { page } = await openSignedInDevice(owner);
  await startListening(page);
  await expectAudible(page);

  await selectTrack(page, 'Chapter 2');
  await expectAudible(page);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Back 15 seconds').click();
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:00');
  await getButton(page, 'Forward 15 seconds').click();
  await expect.poll(() => getPositionSeconds(page)).toBe(15);
  await getButton(page, 'Speed: 1×').click();
  await selectOption(page, '1.5×');
  await expect.poll(() => getAudioOutput(page)).toMatchObject({ rate: 1.5 });
  await expect
    .poll(async () => (await api.fetchFamilyRows(owner)).reading_states)
    .toMatchObject([{ status: 'reading', audio_position_seconds: 15, progress_pct: 68 }]);

  const { page: secondPage } = await openSignedInDevice(owner);
  await startListening(secondPage);
  await expect(secondPage.getByRole('heading', { name: 'Chapter 2' })).toBeVisible();
  await expect(secondPage.getByTestId('elapsed-time')).toHaveText(/0:1[5-9]/);
  await expectAudible(secondPage);
});

test('a downloaded track plays offline, and another one plays on Retry once online', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createAudiobook(api)).owner);
  const { page } = device;
  await startListening(page);
  await getButton(page, 'Tracks').click();
  await getButton(page, 'Download Chapter 1').click();
  await expect(page.getByRole('radio', { name: /Chapter 1.*Downloaded/ })).toBeVisible();

  await device.goOffline();
  await device.restart();
  await startListening(page);
  await expectAudible(page);

  await selectTrack(page, 'Chapter 2');
  await expect(getVisibleText(page, /^You are offline and this track/)).toBeVisible();
  await device.goOnline();
  await getButton(page, 'Retry').click();
  await expectAudible(page);
});

test('the mini player follows the lock screen, and closing it stops the audio', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createAudiobook(api)).owner);
  await startListening(page);
  await getButton(page, 'Minimise player').click();
  await getButton(page, 'Back').click();
  await expectAudible(page);

  await sendRemoteCommand(page, { name: 'next' });
  await expect(getButton(page, 'Open player: Chapter 2')).toBeVisible();
  await getButton(page, 'Stop listening').click();

  await expect(getButton(page, 'Open player: Chapter 2')).toBeHidden();
  await expect.poll(() => getAudioOutput(page)).toMatchObject({ url: '', isPlaying: false });
});

test("another device's position is offered, and plays once accepted", async ({
  api,
  openSignedInDevice,
}) => {
  const { owner, bookId, lastTrackId } = await createAudiobook(api);
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await startListening(page);
  await getButton(page, 'Pause').click();
  await saveAudioPosition(owner, bookId, { track_id: lastTrackId, seconds: 20 });
  await device.returnToForeground();
  await expect(getVisibleText(page, /you reached 0:20 in “Chapter 2”/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Chapter 1' })).toBeVisible();

  await getButton(page, 'Continue there').click();

  await expect(page.getByRole('heading', { name: 'Chapter 2' })).toBeVisible();
  await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(20);
});

test('dragging to the end asks before finishing the book', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createAudiobook(api)).owner);
  await startListening(page);
  await selectTrack(page, 'Chapter 2');
  await expectAudible(page);

  await dragPositionToEnd(page);
  await getButton(page, 'Mark as finished').click();

  await expect(getVisibleText(page, 'You finished this book.')).toBeVisible();
});
