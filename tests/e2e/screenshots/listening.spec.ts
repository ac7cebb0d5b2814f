import { expect } from '@playwright/test';
import { audio as englishAudio } from '../../../src/i18n/en/audio';
import { common as englishCommon } from '../../../src/i18n/en/common';
import { audio as chineseAudio } from '../../../src/i18n/zh/audio';
import { common as chineseCommon } from '../../../src/i18n/zh/common';
import { fakeMicrophone, setPermission } from '../support/deviceControls';
import { test } from '../support/fixtures';
import {
  AUDIOBOOK_TITLE,
  createAudiobook,
  dragPositionToEnd,
  expectAudible,
  saveAudioPosition,
  uploadTone,
  waitForRecordedSeconds,
} from '../support/listeningSteps';
import { getButton, selectOption } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

test.use(fakeMicrophone);

const textsByLanguage = {
  en: { audio: englishAudio, common: englishCommon },
  zh: { audio: chineseAudio, common: chineseCommon },
};
const NARRATION_TITLE = 'Come Away, Come Away! The night that the children flew';

for (const variant of screenshotVariants) {
  const { audio, common } = textsByLanguage[variant.language];

  test(`player ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const { owner, bookId, lastTrackId } = await createAudiobook(api);
    const track = { title: NARRATION_TITLE, fixture: 'tone-40s.m4a', kind: 'narration' } as const;
    await uploadTone(api, await api.addMember(owner, 'Nainai'), bookId, track);
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    const dialog = page.getByRole('dialog');

    await page.getByRole('button', { name: new RegExp(`^${AUDIOBOOK_TITLE}`) }).click();
    await getButton(page, audio.listen).click();
    await expectAudible(page);
    await device.saveScreenshot('player-audiobook');
    await getButton(page, audio.player.minimize).click();
    await getButton(page, common.back).click();
    await device.saveScreenshot('player-mini');

    await page.getByRole('button', { name: /Nainai/ }).click();
    await page.getByRole('button', { name: /1×$/ }).click();
    await device.saveScreenshot('player-speed');
    await selectOption(page, '1.25×');
    await expect(dialog).toBeHidden();
    await getButton(page, audio.sleep.title).click();
    await device.saveScreenshot('player-sleep');
    await selectOption(page, audio.sleep.endOfTrack);
    await expect(dialog).toBeHidden();
    await device.saveScreenshot('player-narration');
    await getButton(page, audio.tracks.title).click();
    await device.saveScreenshot('player-tracks');

    await device.goOffline();
    await page.getByRole('radio', { name: 'Chapter 2' }).click();
    await expect(dialog).toBeHidden();
    await expect(getButton(page, common.retry)).toBeVisible();
    await device.saveScreenshot('player-offline');
    await device.goOnline();
    await getButton(page, common.retry).click();
    await expectAudible(page);
    await dragPositionToEnd(page);
    await expect(getButton(page, audio.player.markFinished)).toBeVisible();
    await device.saveScreenshot('player-ended');

    await saveAudioPosition(owner, bookId, { track_id: lastTrackId, seconds: 20 });
    await device.returnToForeground();
    await expect(getButton(page, audio.player.goThere)).toBeVisible();
    await device.saveScreenshot('player-other-device');

    await owner.client.DELETE('/files/{file_id}', {
      params: { path: { file_id: lastTrackId }, query: { member_id: owner.memberId } },
    });
    await device.returnToForeground();
    await expect(page.getByRole('heading', { name: audio.idle.title })).toBeVisible();
    await device.saveScreenshot('player-track-removed');
  });

  test(`recorder ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    await api.createBook(owner, { title: 'Matilda', authors: ['Roald Dahl'] });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    const { recorder } = audio;

    await page.getByRole('button', { name: /^Matilda/ }).click();
    await getButton(page, audio.record).click();
    await device.saveScreenshot('recorder-ready');
    await setPermission(page, 'microphone', 'denied');
    await getButton(page, recorder.start).click();
    await device.saveScreenshot('recorder-denied');
    await setPermission(page, 'microphone', 'granted');
    await device.returnToForeground();
    await getButton(page, recorder.start).click();
    await waitForRecordedSeconds(page, 4);
    await device.saveScreenshot('recorder-recording');
    await getButton(page, recorder.stop).click();
    await expect(getButton(page, recorder.save)).toBeVisible();
    await device.saveScreenshot('recorder-draft');
    await getButton(page, common.back).click();
    await expect(getButton(page, recorder.keep)).toBeVisible();
    await device.saveScreenshot('recorder-leave');
  });
}
