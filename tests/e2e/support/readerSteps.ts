import { expect, type Frame, type Locator, type Page } from '@playwright/test';
import type { ApiMember } from '../../../dev/demo/apiActions';
import { NOVEL, NOVEL_TITLE } from './readerBooks';
import { getButton, openBook } from './readingSteps';
import type { TestApi } from './TestApi';
import type { TestDevice } from './TestDevice';

interface Word {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Novel {
  owner: ApiMember;
  bookId: string;
  fileId: string;
}

export async function createNovel(api: TestApi, bytes = NOVEL): Promise<Novel> {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: NOVEL_TITLE });
  const fileId = await api.uploadFile(owner, bookId, {
    kind: 'epub',
    fileName: 'novel.epub',
    bytes,
  });
  return { owner, bookId, fileId };
}

/** The owner's reading state on the server. */
export async function fetchState(api: TestApi, { owner }: Novel) {
  return (await api.fetchFamilyRows(owner)).reading_states[0];
}

export function getProgress(page: Page): Locator {
  return page.getByTestId('reader-progress');
}

export function getChapter(page: Page): Locator {
  return page.getByTestId('reader-chapter');
}

/** Presses Read on Book Detail, and waits for the download and the first page. */
export async function startReading(page: Page): Promise<void> {
  await getButton(page, 'Read').click();
  await expect(getProgress(page)).toBeVisible({ timeout: 20_000 });
}

/** Opens the novel from the shelf. */
export async function openNovel(page: Page): Promise<void> {
  await openBook(page, NOVEL_TITLE);
  await startReading(page);
}

export async function goToChapter(page: Page, label: string): Promise<void> {
  await getButton(page, 'Contents').click();
  await getButton(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getChapter(page)).toHaveText(label);
}

async function getFrameWords(frame: Frame): Promise<Word[]> {
  const origin = await (await frame.frameElement()).boundingBox();
  if (!origin) return [];
  return frame.evaluate(({ x, y }) => {
    const words = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      for (const match of walker.currentNode.nodeValue!.matchAll(/\S+/g)) {
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        for (const { left, right, top, bottom } of range.getClientRects()) {
          words.push({
            text: match[0],
            left: x + left,
            right: x + right,
            top: y + top,
            bottom: y + bottom,
          });
        }
      }
    }
    return words;
  }, origin);
}

/** The words that are wholly or partly on screen, in the page's coordinates. */
export async function getVisibleWords(page: Page): Promise<Word[]> {
  const { width, height } = page.viewportSize()!;
  const chapterFrames = page.frames().filter((frame) => frame.parentFrame()?.parentFrame());
  // A chapter's frame is detached when the reader leaves the chapter.
  const words = await Promise.all(
    chapterFrames.map((frame) => getFrameWords(frame).catch(() => [])),
  );
  return words
    .flat()
    .filter((word) => word.right > 0 && word.left < width && word.bottom > 0 && word.top < height);
}

export async function getPageText(page: Page): Promise<string> {
  return (await getVisibleWords(page)).map((word) => word.text).join(' ');
}

async function findWordCenter(page: Page, text: string): Promise<[x: number, y: number]> {
  await expect.poll(() => getPageText(page)).toContain(text);
  const word = (await getVisibleWords(page)).find((candidate) => candidate.text === text)!;
  return [(word.left + word.right) / 2, (word.top + word.bottom) / 2];
}

export async function tapWord(page: Page, text: string): Promise<void> {
  await page.mouse.click(...(await findWordCenter(page, text)));
}

/** Long-presses a word, and selects its sentence from the Lookup sheet. */
export async function selectSentence(page: Page, word: string, actionName = 'Select as excerpt') {
  await page.mouse.move(...(await findWordCenter(page, word)));
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await getButton(page, actionName).click();
  await expect(page.getByRole('toolbar')).toBeVisible();
}

export async function swipeForward(page: Page): Promise<void> {
  const { width } = page.viewportSize()!;
  await page.mouse.move(width * 0.8, 500);
  await page.mouse.down();
  await page.mouse.move(width * 0.2, 500, { steps: 4 });
  await page.mouse.up();
}

/** Swipes once, and waits for the bar to show the new position. */
export async function turnPage(page: Page): Promise<void> {
  const previousText = await getProgress(page).innerText();
  await swipeForward(page);
  await expect(getProgress(page)).not.toHaveText(previousText);
}

export async function turnToEnd(page: Page): Promise<void> {
  while (!(await getProgress(page).innerText()).startsWith('100%')) await turnPage(page);
}

export async function dragSliderToEnd(page: Page): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 5, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(getProgress(page)).toContainText('100%');
}

/** Presses a stepper's button until the setting is at its limit. */
export async function stepToLimit(page: Page, buttonName: string): Promise<void> {
  const button = getButton(page, buttonName);
  const stepper = page.getByRole('group').filter({ has: button });
  while (await button.isEnabled()) {
    const previousText = (await stepper.textContent())!;
    await button.click();
    await expect(stepper).not.toHaveText(previousText);
  }
}

/** Restarts the app on a clock that `page.clock.fastForward` moves. */
export async function installClock(device: TestDevice): Promise<void> {
  await device.page.clock.install();
  await device.restart();
}

export function setForeground(page: Page, isForeground: boolean): Promise<void> {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
