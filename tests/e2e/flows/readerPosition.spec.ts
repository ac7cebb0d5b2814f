import { expect } from '@playwright/test';
import { zipEntries } from '../../../dev/epub/buildEpub';
import { endWebViewProcess } from '../support/deviceControls';
import { test } from '../support/fixtures';
import { buildNovelEntries, NOVEL, NOVEL_TITLE } from '../support/readerBooks';
import {
  createNovel,
  dragSliderToEnd,
  fetchState,
  getChapter,
  getPageText,
  goToChapter,
  installClock,
  openNovel,
  setForeground,
  startReading,
  turnPage,
} from '../support/readerSteps';
import { getButton, getLogRows, getVisibleText, openBook } from '../support/readingSteps';

test('the shelf continues a book at its page after an offline restart', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createNovel(api)).owner);
  const { page } = device;
  await openNovel(page);
  await device.goOffline();
  await goToChapter(page, 'The Open Road');
  const pageText = await getPageText(page);
  await getButton(page, 'Close book').click();
  await expect(getButton(page, 'Read')).toContainText(/[1-9]\d%/);

  await device.restart();
  await getButton(page, `Read ${NOVEL_TITLE}`).click();

  await expect.poll(() => getPageText(page)).toBe(pageText);
});

test('P1: a device that opens a stale position and reads nothing is offered the later one', async ({
  api,
  openSignedInDevice,
}) => {
  const novel = await createNovel(api);
  const staleDevice = await openSignedInDevice(novel.owner);
  await openNovel(staleDevice.page);
  await turnPage(staleDevice.page);
  await getButton(staleDevice.page, 'Close book').click();
  await expect.poll(async () => (await fetchState(api, novel))?.progress_pct).toBeGreaterThan(0);
  await staleDevice.goOffline();
  const { page } = await openSignedInDevice(novel.owner);
  await openNovel(page);
  await goToChapter(page, 'The Wild Wood');
  await expect.poll(async () => (await fetchState(api, novel))?.progress_pct).toBeGreaterThan(60);
  const laterState = await fetchState(api, novel);

  await startReading(staleDevice.page);
  await staleDevice.goOnline();

  const offer = staleDevice.page.getByRole('button', { name: /from your other device/ });
  await expect(offer).toContainText(`${laterState.progress_pct}%`);
  await expect(getChapter(staleDevice.page)).toHaveText('The River Bank');
  expect(await fetchState(api, novel)).toEqual(laterState);
  await offer.click();
  await expect(getChapter(staleDevice.page)).toHaveText('The Wild Wood');
});

test('P3: each book keeps its own position when the member switches at once', async ({
  api,
  openSignedInDevice,
}) => {
  const { owner, bookId } = await createNovel(api);
  const otherBookId = await api.createBook(owner, { title: 'Heidi' });
  await api.uploadFile(owner, otherBookId, { kind: 'epub', fileName: 'heidi.epub', bytes: NOVEL });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await openNovel(page);

  await dragSliderToEnd(page);
  await getButton(page, 'Close book').click();
  await getButton(page, 'Back').click();
  await openBook(page, 'Heidi');
  await startReading(page);
  await turnPage(page);

  await expect(async () => {
    const states = (await api.fetchFamilyRows(owner)).reading_states;
    const getPercentage = (id: string) => states.find((state) => state.book_id === id)?.epub_pct;
    expect(getPercentage(bookId)).toBe(100);
    expect(getPercentage(otherBookId)).toBeLessThan(20);
  }).toPass();
});

test('dragging the slider to the end does not finish the book', async ({
  api,
  openSignedInDevice,
}) => {
  const novel = await createNovel(api);
  const { page } = await openSignedInDevice(novel.owner);
  await openNovel(page);

  await dragSliderToEnd(page);

  await expect
    .poll(() => fetchState(api, novel))
    .toMatchObject({ status: 'reading', epub_pct: 100 });
});

test('opening a finished book changes nothing', async ({ api, openSignedInDevice }) => {
  const novel = await createNovel(api);
  await api.setStatus(novel.owner, novel.bookId, { status: 'finished' });
  const expectedState = await fetchState(api, novel);
  const { page } = await openSignedInDevice(novel.owner);

  await openNovel(page);
  await getButton(page, 'Close book').click();

  await expect(getButton(page, 'Read')).toHaveText('Read100%');
  expect(await fetchState(api, novel)).toEqual(expectedState);
});

test('a replaced file opens at the saved percentage', async ({ api, openSignedInDevice }) => {
  const novel = await createNovel(api);
  const device = await openSignedInDevice(novel.owner);
  await openNovel(device.page);
  await goToChapter(device.page, 'The caravan');
  await expect.poll(async () => (await fetchState(api, novel))?.progress_pct).toBeGreaterThan(40);
  const bytes = zipEntries({ ...buildNovelEntries(), 'OEBPS/edition.txt': 'Second edition' });
  await api.uploadFile(novel.owner, novel.bookId, { kind: 'epub', fileName: 'new.epub', bytes });

  const { page } = await openSignedInDevice(novel.owner);
  await openNovel(page);

  await expect.poll(() => getPageText(page)).toContain('The caravan');
});

test('the page returns to its position after its process dies', async ({
  api,
  openSignedInDevice,
}) => {
  const { page } = await openSignedInDevice((await createNovel(api)).owner);
  await openNovel(page);
  await goToChapter(page, 'The Wild Wood');

  await endWebViewProcess(page);

  await expect.poll(() => getPageText(page)).toContain('The Wild Wood');
});

test('T1: time in the background is not logged', async ({ api, openSignedInDevice }) => {
  const device = await openSignedInDevice((await createNovel(api)).owner);
  const { page } = device;
  await installClock(device);
  await openNovel(page);

  await page.clock.fastForward('03:00');
  await setForeground(page, false);
  await page.clock.fastForward('08:00:00');
  await setForeground(page, true);
  await page.clock.fastForward('02:00');
  await getButton(page, 'Close book').click();

  await expect(getLogRows(page)).toHaveText([/5 min · You · in the reader/]);
});

test('T2: two 90 s sessions are one log of 3 minutes, which is deleted as one', async ({
  api,
  openSignedInDevice,
}) => {
  const { owner } = await createNovel(api);
  const device = await openSignedInDevice(owner);
  const { page } = device;
  const fetchLogs = async () => (await api.fetchFamilyRows(owner)).reading_logs;
  await installClock(device);
  await openBook(page, NOVEL_TITLE);

  for (let sessionIndex = 0; sessionIndex < 2; sessionIndex++) {
    await startReading(page);
    await page.clock.fastForward('01:30');
    await getButton(page, 'Close book').click();
  }
  await expect(getLogRows(page)).toHaveText([/3 min · You · in the reader/]);
  await expect.poll(fetchLogs).toHaveLength(2);

  await getLogRows(page).click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No logs yet')).toBeVisible();
  await expect.poll(fetchLogs).toEqual([]);
});
