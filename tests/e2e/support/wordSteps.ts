import { expect, type Locator, type Page } from '@playwright/test';
import type { ApiMember } from '../../../dev/demo/apiActions';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { resources } from '../../../src/i18n/resources';
import { getButton, openBook } from './readingSteps';
import { startReading } from './readerSteps';
import type { TestApi } from './TestApi';

export const PRIMER_TITLE = 'Family Primer';

const PRIMER_BODY = `
  <p>他说：“行，我们走吧。”</p>
  <p>妈妈带我去银行。</p>
  <p>书，書。</p>
  <p>买<ruby>东<rt>dōng</rt></ruby><b>西</b>。</p>
  <p>“Hello,” said the Mole, and he ran past the snarfblat.</p>`;

/** A family whose owner has an EPUB of Chinese and English sentences. */
export async function createPrimer(api: TestApi): Promise<{ owner: ApiMember; bookId: string }> {
  const owner = await api.createFamily();
  const bookId = await api.createBook(owner, { title: PRIMER_TITLE });
  const bytes = buildEpub({ title: PRIMER_TITLE, chapters: [{ title: 'One', body: PRIMER_BODY }] });
  await api.uploadFile(owner, bookId, { kind: 'epub', fileName: 'primer.epub', bytes });
  return { owner, bookId };
}

export async function openPrimer(page: Page): Promise<void> {
  await openBook(page, PRIMER_TITLE);
  await startReading(page);
}

/** The centre of the first character of `text`, which must be within one text node. */
async function findTextPoint(page: Page, text: string): Promise<{ x: number; y: number } | null> {
  const frame = page.frames().find((candidate) => candidate.parentFrame()?.parentFrame());
  const origin = await (await frame?.frameElement())?.boundingBox();
  if (!frame || !origin) return null;
  return frame.evaluate(
    ({ text, origin }) => {
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const index = walker.currentNode.nodeValue!.indexOf(text);
        if (index < 0) continue;
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const { x, y, width, height } = range.getBoundingClientRect();
        return { x: origin.x + x + width / 2, y: origin.y + y + height / 2 };
      }
      return null;
    },
    { text, origin },
  );
}

/** Long-presses the first character of `text` in the reader, and returns the Lookup sheet. */
export async function pressText(page: Page, text: string): Promise<Locator> {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeHidden();
  await expect.poll(() => findTextPoint(page, text)).not.toBeNull();
  const { x, y } = (await findTextPoint(page, text))!;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(sheet).toBeVisible();
  await page.mouse.up();
  return sheet;
}

export async function saveLookup(page: Page): Promise<void> {
  await getButton(page, 'Save to word list').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openWordList(page: Page, language: 'en' | 'zh' = 'en'): Promise<void> {
  const { common, words } = resources[language].translation;
  await page.getByRole('tab', { name: common.tabs.growth }).click();
  await page.getByRole('button', { name: words.list.title }).click();
}

export function getWordRow(page: Page, headword: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${headword} `) });
}

export function formatToday(locale = 'en-US'): string {
  return new Date().toLocaleDateString(locale, { dateStyle: 'long' });
}
