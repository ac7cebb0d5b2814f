import { expect, type Page } from '@playwright/test';
import { pickFiles, setDiskFull, setPermission } from '../support/deviceControls';
import {
  createPickedFile,
  createTrack,
  epub,
  getFileRows,
  photo,
  stallAfterFirstChunk,
} from '../support/fileSteps';
import { test as baseTest } from '../support/fixtures';
import { getBookTiles, getButton, getVisibleText, openBook } from '../support/readingSteps';

const test = baseTest.extend({
  family: async ({ api }, provide) => {
    const owner = await api.createFamily();
    const bookId = await api.createBook(owner, { title: 'Heidi' });
    const uploadTrack = (title: string, bytes = createTrack()) =>
      api.uploadFile(owner, bookId, { kind: 'audio', fileName: `${title}.mp3`, title, bytes });
    await provide({ owner, bookId, uploadTrack });
  },
});

async function openFiles(page: Page) {
  await openBook(page, 'Heidi');
  await page
    .getByRole('button', { name: /Add an EPUB or audio|Manage files|See all files/ })
    .click();
}

async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('an attached EPUB fills in the authors, and its cover shows on another device offline', async ({
  api,
  family,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice(family.owner);
  await openFiles(page);
  await pickFiles(getButton(page, 'Add files'), createPickedFile('heidi.epub', epub));
  await expect(getFileRows(page)).toHaveText([/EPUB.*Ready offline/]);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Johanna Spyri')).toBeVisible();

  const other = await openSignedInDevice(await api.addMember(family.owner));
  const cover = getBookTiles(other.page).locator('img');
  await expect(cover).toHaveJSProperty('naturalWidth', 200);
  await other.goOffline();
  await other.restart();
  await expect(cover).toHaveJSProperty('naturalWidth', 200);
});

test('a wrong type is refused offline', async ({ family, openSignedInDevice }) => {
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  await openFiles(page);
  await device.goOffline();
  await pickFiles(
    getButton(page, 'Add files'),
    createPickedFile('scan.epub', Buffer.from('%PDF-1.7')),
  );
  await expect(getVisibleText(page, 'scan.epub: Only EPUB, MP3, M4A')).toBeVisible();
  await expect(getVisibleText(page, 'No files yet')).toBeVisible();
});

test('F1: picked tracks are listed in natural order', async ({ family, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(family.owner);
  await openFiles(page);
  const names = ['第10章', '10', '2', '第2章', '1'];
  await pickFiles(
    getButton(page, 'Add files'),
    names.map((name) => createPickedFile(`${name}.mp3`, createTrack())),
  );
  await expect(getFileRows(page)).toHaveText(
    ['1', '2', '10', '第2章', '第10章'].map(
      (name, index) => new RegExp(`^${index + 1}${name}0:40.*Ready offline`),
    ),
  );
});

test('F2: an upload and a download that stop at 40% resume after a restart', async ({
  family,
  openSignedInDevice,
}) => {
  await family.uploadTrack('One', createTrack(16));
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  const { offsets, release } = await stallAfterFirstChunk(page);
  await openFiles(page);
  await getButton(page, 'Download One').click();
  await pickFiles(getButton(page, 'Add files'), createPickedFile('Two.mp3', createTrack(16)));
  await expect.poll(() => offsets.filter(Boolean)).toHaveLength(2);

  release();
  await device.restart();
  await openFiles(page);
  await expect(getFileRows(page)).toHaveText([/One.*Ready offline/, /Two.*Ready offline/]);
  expect(offsets.filter((offset) => offset === 0)).toHaveLength(2);
});

test('tracks are renamed, reordered, marked and removed', async ({
  api,
  family,
  openSignedInDevice,
}) => {
  for (const title of ['A', 'B', 'C']) await family.uploadTrack(title);
  const { page } = await openSignedInDevice(family.owner);
  await openFiles(page);
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move B up').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Options for B').click();
  await pressSheetButton(page, 'Rename');
  await page.getByLabel('Track title').fill('Prologue');
  await pressSheetButton(page, 'Save');
  await getButton(page, 'Options for A').click();
  await pressSheetButton(page, 'Mark as narration');
  await getButton(page, 'Options for C').click();
  await pressSheetButton(page, 'Remove from book');
  await expect(getVisibleText(page, 'Remove “C”?')).toBeVisible();
  await pressSheetButton(page, 'Remove from book');

  await expect
    .poll(async () =>
      (await api.fetchFamilyRows(family.owner)).audio_tracks
        .map(({ order, title, kind }) => `${order} ${title} ${kind}`)
        .sort(),
    )
    .toEqual(['0 Prologue audio', '1 A narration']);
});

test("a member adds a narration to another's book, and cannot change its tracks", async ({
  api,
  family,
  openSignedInDevice,
}) => {
  await family.uploadTrack('One');
  const { page } = await openSignedInDevice(await api.addMember(family.owner));
  await openFiles(page);
  await pickFiles(
    getButton(page, 'Add narration files'),
    createPickedFile('Bedtime.mp3', createTrack()),
  );
  await expect(getButton(page, 'Options for Bedtime')).toBeVisible();
  await expect(getButton(page, 'Options for One')).toBeHidden();
});

test('a download reports a full disk, succeeds on retry, and is removed on Downloads', async ({
  family,
  openSignedInDevice,
}) => {
  await family.uploadTrack('One');
  const { page } = await openSignedInDevice(family.owner);
  await openBook(page, 'Heidi');
  await setDiskFull(page, true);
  await getButton(page, 'Download Audiobook').click();
  await expect(getFileRows(page)).toContainText('This device is out of space');
  await setDiskFull(page, false);
  await getButton(page, 'Retry download of Audiobook').click();
  await expect(getFileRows(page)).toContainText('Ready offline');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Downloads/ }).click();
  await expect(getFileRows(page)).toContainText('40 KB');
  await getButton(page, 'Remove download of Heidi (Audiobook)').click();
  await pressSheetButton(page, 'Remove download');
  await expect(getVisibleText(page, 'Nothing downloaded')).toBeVisible();
});

test('the format filter keeps the books that have audio', async ({
  api,
  family,
  openSignedInDevice,
}) => {
  await family.uploadTrack('One');
  await api.createBook(family.owner, { title: 'Kim' });
  const { page } = await openSignedInDevice(family.owner);
  await page.getByRole('button', { name: /filter/i }).click();
  await page.getByRole('checkbox', { name: 'Audio' }).click();
  await pressSheetButton(page, 'Close');
  await expect(getBookTiles(page)).toHaveText([/Heidi/]);
});

test('an avatar picked offline shows at once, and uploads when online', async ({
  api,
  family,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice(family.owner);
  const { page } = device;
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Change profile photo').click();
  await device.goOffline();
  await setPermission(page, 'camera', 'denied');
  await pressSheetButton(page, 'Take a photo');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await pickFiles(getButton(page, 'Choose from library'), createPickedFile('me.png', photo));
  await expect(getButton(page, 'Change profile photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    200,
  );

  await device.goOnline();
  await expect
    .poll(async () => (await api.fetchFamilyRows(family.owner)).members[0].avatar_id)
    .not.toBeNull();
});
