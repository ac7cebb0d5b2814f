import { expect, type Page } from '@playwright/test';
import { openAddBook, openBookForm } from '../support/addBookSteps';
import {
  createSampleTrack,
  sampleEpub,
  samplePdf,
  samplePhoto,
} from '../support/attachmentSamples';
import { pickFiles } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { getButton, getVisibleLabel, getVisibleText, openBook } from '../support/readingSteps';

/** Counts the files of the preview's file store. */
function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    async function countFiles(directory): Promise<number> {
      let fileCount = 0;
      for await (const entry of directory.values()) {
        fileCount += entry.kind === 'file' ? 1 : await countFiles(entry);
      }
      return fileCount;
    }
    return countFiles(await navigator.storage.getDirectory());
  });
}

async function openEditBook(page: Page) {
  await getButton(page, 'Book options').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Edit book' }).click();
}

test('From a file adds a book with its EPUB, cover and track', async ({
  api,
  openSignedInDevice,
}) => {
  const owner = await api.createFamily();
  const { page } = await openSignedInDevice(owner);
  await openAddBook(page);

  await pickFiles(getButton(page, 'From a file'), [sampleEpub, createSampleTrack('1.mp3')]);
  await getButton(page, 'Add to shelf').click();

  await expect
    .poll(() => api.fetchFamilyRows(owner))
    .toMatchObject({
      books: [
        {
          title: 'Alice in Wonderland',
          authors: ['Lewis Carroll'],
          has_paper_copy: false,
          cover_id: expect.any(String),
        },
      ],
      epub_files: [{ size_bytes: sampleEpub.buffer.length }],
      audio_tracks: [{ kind: 'audio' }],
    });
});

test('an EPUB fills in only the empty fields', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openBookForm(page);
  await getVisibleLabel(page, 'Title').fill('Alice');

  await pickFiles(getButton(page, 'Attach an EPUB or audio'), sampleEpub);

  await expect(getVisibleLabel(page, 'Authors')).toHaveValue('Lewis Carroll');
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('Alice');
});

test('a refused file shows its cause and changes nothing', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openBookForm(page);

  await pickFiles(getButton(page, 'Attach an EPUB or audio'), samplePdf);

  await expect(page.getByRole('alert')).toHaveText('homework.pdf: Only EPUB, MP3, M4A');
  await expect(getVisibleLabel(page, 'Title')).toHaveValue('');
  await expect(getButton(page, 'Remove homework.pdf')).toBeHidden();
});

test('discarding the form removes its local copies', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice(await api.createFamily());
  await openBookForm(page);
  await pickFiles(getButton(page, 'Attach an EPUB or audio'), sampleEpub);
  await expect(getVisibleText(page, 'alice.epub')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(2);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('Edit Book adds and removes a cover photo', async ({ api, openSignedInDevice }) => {
  const owner = await api.createFamily();
  await api.createBook(owner, { title: 'Matilda' });
  const fetchCoverId = async () => (await api.fetchFamilyRows(owner)).books[0]?.cover_id;
  const { page } = await openSignedInDevice(owner);
  await openBook(page, 'Matilda');

  await openEditBook(page);
  await getButton(page, 'Add a cover photo').click();
  await pickFiles(getButton(page, 'Take a photo'), samplePhoto);
  await getButton(page, 'Save').click();
  await expect.poll(fetchCoverId).not.toBeNull();

  await openEditBook(page);
  await getButton(page, 'Change cover').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();
  await expect.poll(fetchCoverId).toBeNull();
});
