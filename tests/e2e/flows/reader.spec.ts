import { expect } from '@playwright/test';
import { PACKAGE_PATH, zipEntries } from '../../../dev/epub/buildEpub';
import { getSystemActivity } from '../support/deviceControls';
import { test } from '../support/fixtures';
import {
  buildNovelEntries,
  EXTERNAL_URL,
  FOOTNOTE_TEXT,
  NOVEL_TITLE,
} from '../support/readerBooks';
import {
  createNovel,
  fetchState,
  getChapter,
  getPageText,
  getProgress,
  goToChapter,
  openNovel,
  selectSentence,
  tapWord,
} from '../support/readerSteps';
import { getButton, getVisibleText, openBook, selectOption } from '../support/readingSteps';

const SENTENCE = 'Spring was moving in the air above and in the earth below and around him.';

test('search and an internal link each offer the way back', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createNovel(api)).owner);
  await openNovel(page);

  await getButton(page, 'Search in book').click();
  await page.getByLabel('Word or phrase').fill('POOP-poop');
  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await page.getByTestId('search-result').click();
  await expect.poll(() => getPageText(page)).toContain('Poop-poop!');
  await getButton(page, 'Back to where you were').click();

  await tapWord(page, 'onward');
  await expect(getChapter(page)).toHaveText('The Wild Wood');
  await getButton(page, 'Back to where you were').click();

  await expect(getChapter(page)).toHaveText('The River Bank');
  await expect(getButton(page, 'Back to where you were')).toBeHidden();
});

test('a footnote opens in a sheet, and an external link asks first', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createNovel(api)).owner);
  const getOpenedUrls = async () => (await getSystemActivity(page)).openedUrls;
  await openNovel(page);

  await tapWord(page, '1');
  await expect(page.getByRole('dialog')).toContainText(FOOTNOTE_TEXT);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await tapWord(page, 'map');
  await expect(page.getByRole('dialog')).toContainText(EXTERNAL_URL);
  expect(await getOpenedUrls()).toEqual([]);
  await getButton(page, 'Open link').click();
  await expect.poll(getOpenedUrls).toEqual([EXTERNAL_URL]);
});

test('a saved excerpt is highlighted, and opens at its location without moving the position', async ({
  api,
  openSignedInDevice,
}) => {
  const novel = await createNovel(api);
  const { page } = await openSignedInDevice(novel.owner);
  await openNovel(page);
  await selectSentence(page, 'Spring');
  await getButton(page, 'Save excerpt').click();
  await expect
    .poll(async () => (await api.fetchFamilyRows(novel.owner)).excerpts)
    .toMatchObject([{ text: SENTENCE, location: expect.stringMatching(/^The River Bank · \d%$/) }]);
  await goToChapter(page, 'The Wild Wood');
  await getButton(page, 'Close book').click();
  await expect.poll(async () => (await fetchState(api, novel))?.progress_pct).toBeGreaterThan(60);
  const expectedState = await fetchState(api, novel);

  await page.getByRole('radio', { name: /Excerpts/ }).click();
  await page.getByRole('button', { name: /Open in book/ }).click();
  await tapWord(page, 'Spring');

  await expect(page.getByRole('dialog')).toContainText(SENTENCE);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Back to where you were')).toBeVisible();
  await getButton(page, 'Close book').click();
  await expect(getButton(page, 'Read')).toHaveText(`Read${expectedState.progress_pct}%`);
  expect(await fetchState(api, novel)).toEqual(expectedState);
});

test('R1: changing the text size, the padding and the mode keeps the passage in view', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createNovel(api)).owner);
  await openNovel(page);
  await goToChapter(page, 'The caravan');
  await getButton(page, 'Reader settings').click();

  await getButton(page, 'Increase Text size').click({ clickCount: 5 });
  await selectOption(page, 'Page');
  await getButton(page, 'Increase Top padding').click();
  await selectOption(page, 'Scroll');

  await expect(
    page.getByTestId('web-view').contentFrame().locator('foliate-paginator'),
  ).toHaveCount(0);
  await expect.poll(() => getPageText(page)).toContain('The caravan');
});

test('the screen stays awake only while the book is open', async ({ api, openSignedInDevice }) => {
  const { page } = await openSignedInDevice((await createNovel(api)).owner);
  const isKeptAwake = async () => (await getSystemActivity(page)).isKeptAwake;

  await openNovel(page);
  await expect.poll(isKeptAwake).toBe(true);
  await getButton(page, 'Close book').click();

  await expect.poll(isKeptAwake).toBe(false);
});

test('a book that is not downloaded shows Offline, and opens on reconnection', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createNovel(api)).owner);
  const { page } = device;
  await openBook(page, NOVEL_TITLE);
  await device.goOffline();

  await getButton(page, 'Read').click();
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  await device.goOnline();

  await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
});

test('a damaged package names the cause', async ({ api, openSignedInDevice }) => {
  const bytes = zipEntries({ ...buildNovelEntries(), [PACKAGE_PATH]: '<package/>' });
  const { page } = await openSignedInDevice((await createNovel(api, bytes)).owner);
  await openBook(page, NOVEL_TITLE);

  await getButton(page, 'Read').click();

  await expect(getVisibleText(page, /list of chapters is damaged/)).toBeVisible();
});

test('a missing chapter names the cause', async ({ api, openSignedInDevice }) => {
  const { 'OEBPS/chapter-1.xhtml': _chapter, ...entries } = buildNovelEntries();
  const { page } = await openSignedInDevice((await createNovel(api, zipEntries(entries))).owner);

  await openNovel(page);

  await expect.poll(() => getPageText(page)).toContain('This chapter is missing from the file.');
});
