import { expect } from '@playwright/test';
import { resources } from '../../../src/i18n/resources';
import { pickFiles, setPermission } from '../support/deviceControls';
import {
  createPickedFile,
  createTrack,
  epub,
  getFileRows,
  photo,
  stallAfterFirstChunk,
} from '../support/fileSteps';
import { test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/readingSteps';
import { screenshotVariants } from '../support/screenshotVariants';

const title = 'The Wind in the Willows';
const trackTitles = [
  '1 The River Bank',
  '2 The Open Road, and What Mole and Rat Found Along the Way',
];

for (const variant of screenshotVariants) {
  const { common, errors, files } = resources[variant.language].translation;
  const fillName = (text: string, name: string) => text.replace('{{name}}', name);

  test(`files and downloads ${variant.name}`, async ({ api, openSignedInDevice }) => {
    const owner = await api.createFamily();
    const bookId = await api.createBook(owner, { title });
    await api.createBook(owner, { title: 'Kim' });
    for (const name of trackTitles) {
      await api.uploadFile(owner, bookId, {
        kind: 'audio',
        fileName: `${name}.mp3`,
        bytes: createTrack(16),
      });
    }
    await api.uploadFile(owner, bookId, {
      kind: 'narration',
      fileName: '睡前故事.mp3',
      bytes: createTrack(),
    });
    const device = await openSignedInDevice(owner, variant);
    const { page } = device;
    const openTile = (name: string) =>
      page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
    const goBack = () => getButton(page, common.back).click();
    const openDownloads = () =>
      page.getByRole('button', { name: new RegExp(`^${files.downloads.title}`) }).click();

    await page.getByRole('tab').last().click();
    await openDownloads();
    await device.saveScreenshot('downloads-empty');
    await goBack();
    await getButton(page, files.photo.changeAvatar).click();
    await setPermission(page, 'camera', 'denied');
    await getButton(page, files.photo.camera).click();
    await device.saveScreenshot('photo-sheet-denied');
    await pickFiles(getButton(page, files.photo.library), createPickedFile('me.png', photo));
    await expect(page.getByRole('dialog')).toBeHidden();
    await device.saveScreenshot('profile-photo');

    await page.getByRole('tab').first().click();
    await openTile('Kim');
    await page.getByRole('button', { name: files.card.add }).click();
    await device.saveScreenshot('files-empty');
    await goBack();
    await goBack();

    await openTile(title);
    await getButton(page, files.card.manageFiles).click();
    await pickFiles(getButton(page, files.book.add), createPickedFile('willows.epub', epub));
    await expect(getVisibleText(page, files.status.ready)).toBeVisible();
    await device.saveScreenshot('files');
    await getButton(page, fillName(files.book.options, trackTitles[0])).click();
    await device.saveScreenshot('files-menu');
    await getButton(page, common.close).click();
    await getButton(page, files.track.reorder).click();
    await device.saveScreenshot('files-reorder');
    await getButton(page, common.done).click();

    await stallAfterFirstChunk(page);
    await getButton(page, fillName(files.download.start, trackTitles[0])).click();
    await pickFiles(getButton(page, files.book.add), [
      createPickedFile('3 The Wild Wood.mp3', createTrack(60)),
      createPickedFile('4 Mr Badger.m4a', Buffer.from('\0\0\0\x20ftypM4A truncated')),
      createPickedFile('notes.pdf', Buffer.from('%PDF-1.7')),
    ]);
    await expect(getFileRows(page).filter({ hasText: errors.api.file_damaged })).toBeVisible();
    await device.saveScreenshot('files-transfers');
    await goBack();
    await getFileRows(page).last().scrollIntoViewIfNeeded();
    await device.saveScreenshot('book-files-card');
    await goBack();
    await device.saveScreenshot('shelf-formats');
    await page.getByRole('tab').last().click();
    await openDownloads();
    await device.saveScreenshot('downloads');
  });
}
