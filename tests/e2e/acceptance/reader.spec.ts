import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  createNovel,
  fetchState,
  getProgress,
  getVisibleWords,
  goToChapter,
  installClock,
  openNovel,
  stepToLimit,
  swipeForward,
  turnToEnd,
} from '../support/readerSteps';
import { getButton, getLogRows, getVisibleLabel, selectOption } from '../support/readingSteps';

test('check 5: three minutes in the reader become a log and raise the weekly minutes', async ({
  api,
  openSignedInDevice,
}) => {
  const { owner } = await createNovel(api);
  await api.createLog(owner, await api.createBook(owner, { title: 'Heidi' }), { seconds: 20 * 60 });
  const device = await openSignedInDevice(owner);
  const { page } = device;
  await installClock(device);
  await openNovel(page);

  await page.clock.fastForward('03:00');
  await getButton(page, 'Close book').click();

  await expect(getLogRows(page)).toHaveText([/3 min · You · in the reader/]);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Growth' }).click();
  await expect(getVisibleLabel(page, 'This week: 23 min')).toBeVisible();
});

test('check 8: the bar takes opacity 0% and font size 20 at once, and keeps them after a restart', async ({
  api,
  openSignedInDevice,
}) => {
  const device = await openSignedInDevice((await createNovel(api)).owner);
  const { page } = device;
  const barSurface = page.getByTestId('reader-bar-surface');
  await openNovel(page);
  await getButton(page, 'Reader settings').click();
  await selectOption(page, 'Floating bar');

  await stepToLimit(page, 'Decrease Overlay opacity');
  await stepToLimit(page, 'Increase Bar font size');

  await expect(barSurface).toHaveCSS('opacity', '0');
  await expect(getProgress(page)).toHaveCSS('font-size', '20px');

  await device.restart();
  await openNovel(page);

  await expect(barSurface).toHaveCSS('opacity', '0');
  await expect(getProgress(page)).toHaveCSS('font-size', '20px');
});

test('check 9: the final page is wholly in view, and reaching it finishes the book', async ({
  api,
  openSignedInDevice,
}) => {
  const novel = await createNovel(api);
  const { page } = await openSignedInDevice(novel.owner);
  await openNovel(page);
  await goToChapter(page, 'The Wild Wood');

  await turnToEnd(page);

  const barTop = (await page.getByTestId('reader-bar').boundingBox())!.y;
  await expect(async () => {
    const words = await getVisibleWords(page);
    expect(words.at(-1)).toMatchObject({ text: 'Finis.', left: expect.closeTo(24, 0) });
    expect(
      words.filter((word) => word.left < 0 || word.right > 390 || word.bottom > barTop),
    ).toEqual([]);
  }).toPass();
  await expect
    .poll(() => fetchState(api, novel))
    .toMatchObject({ status: 'finished', progress_pct: 100 });

  await swipeForward(page);

  await expect(getButton(page, 'Write a review')).toBeVisible();
  expect((await api.fetchFamilyRows(novel.owner)).book_completions).toHaveLength(1);
});
