import { expect } from '@playwright/test';
import { generateParagraphs } from '../../../dev/epub/generateContent';
import { test } from '../support/ReaderDriver';

function createBook(body: string, head = '') {
  return { chapters: [{ title: 'One', head, body }] };
}

const PRESS_CASES = [
  {
    name: 'across inline tags',
    body: '<p>你好。妈妈去<b>银</b><i>行</i>存钱。再见。</p>',
    word: '行',
    sentence: '妈妈去银行存钱。',
    offset: 4,
  },
  {
    name: 'in ruby text',
    body: '<p>去<ruby>银<rp>(</rp><rt>yín</rt><rp>)</rp>行<rt>háng</rt></ruby>。</p>',
    word: '行',
    sentence: '去银行。',
    offset: 2,
  },
  {
    name: 'on a ruby annotation',
    body: '<p>去<ruby>银<rt>yín</rt>行<rt>háng</rt></ruby>。</p>',
    word: 'háng',
    sentence: '去银行。',
    offset: 2,
  },
  {
    name: 'after a supplementary character',
    body: '<p>𠮷野家的饭。</p>',
    word: '家',
    sentence: '𠮷野家的饭。',
    offset: 2,
  },
  {
    name: 'after a line break in the source',
    body: '<p>去银\n  行。</p>',
    word: '行',
    sentence: '去银行。',
    offset: 2,
  },
  {
    name: 'after a soft hyphen and an abbreviation',
    body: '<p>Go. Mr. Toad had won&#173;der\n and I left. Stop.</p>',
    word: 'I',
    sentence: 'Mr. Toad had wonder and I left.',
    offset: 24,
  },
  {
    name: 'in vertical text',
    body: '<p>三人行，必有我师。</p>',
    head: '<style>html { writing-mode: vertical-rl }</style>',
    word: '行',
    sentence: '三人行，必有我师。',
    offset: 2,
  },
];

for (const { name, body, head, word, sentence, offset } of PRESS_CASES) {
  test(`a long press ${name} gives the sentence and offset`, async ({ reader }) => {
    await reader.open(createBook(body, head));
    expect(await reader.longPress(await reader.findWord(word))).toMatchObject({ sentence, offset });
  });
}

test('both halves of a character give that character', async ({ reader }) => {
  await reader.open(createBook('<p>去银行。</p>'));
  expect((await reader.longPress(await reader.findWord('银', 0.15))).offset).toBe(1);
  expect((await reader.longPress(await reader.findWord('银', 0.85))).offset).toBe(1);
});

for (const mode of ['paged', 'scroll'] as const) {
  test(`a long press in ${mode} mode neither moves nor selects natively`, async ({
    reader,
    page,
  }) => {
    const body = `${generateParagraphs(20)}<p id="a">Marmalade vanished.</p>${generateParagraphs(20)}`;
    await reader.open(createBook(body), {
      settings: { mode },
      target: { href: 'OEBPS/chapter-1.xhtml#a' },
    });
    const press = await reader.longPress(await reader.findWord('Marmalade'));
    expect(press.sentence).toBe('Marmalade vanished.');
    expect(await reader.getEvents('relocated')).toHaveLength(1);
    expect(
      await page.evaluate(() => String(window.harness.probe.getDocuments()[0].getSelection())),
    ).toBe('');
  });
}

test.describe('after a long press', () => {
  const BOOK = createBook('<p>One fox ran. Two <em>owls</em> slept soundly.</p>');

  test.beforeEach(async ({ reader }) => {
    await reader.open(BOOK);
    await reader.longPress(await reader.findWord('fox'));
  });

  test('a span can be marked and cleared', async ({ reader }) => {
    await reader.send('markSpan', { start: 4, end: 7 });
    await expect.poll(() => reader.countVisible('reader-mark')).toBe(1);
    await reader.send('clearMark');
    await expect.poll(() => reader.countVisible('reader-mark')).toBe(0);
  });

  test('a span becomes a selection with a range CFI', async ({ reader }) => {
    const { selection } = await reader.waitForEvent('selectionChanged', () =>
      reader.send('selectSpan', { start: 4, end: 7 }),
    );
    expect(selection).toMatchObject({
      text: 'fox',
      cfi: 'epubcfi(/6/2[chapter-1]!/4/2,/1:4,/1:7)',
    });
  });

  test('dragging a handle extends the selection by whole words', async ({ reader, page }) => {
    await reader.waitForEvent('selectionChanged', () => reader.send('selectSpan', null));
    const box = (await page
      .frameLocator('iframe')
      .locator('[data-selection-handle="end"]')
      .boundingBox())!;
    const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const to = { x: (await reader.findWord('slept')).x, y: from.y };
    const { selection } = await reader.waitForEvent('selectionChanged', () =>
      reader.swipe(from, to),
    );
    expect(selection?.text).toBe('One fox ran. Two owls slept');
  });

  test('a tap clears the selection and does nothing else', async ({ reader }) => {
    await reader.waitForEvent('selectionChanged', () => reader.send('selectSpan', null));
    const { selection } = await reader.waitForEvent('selectionChanged', () =>
      reader.tap({ x: 195, y: 500 }),
    );
    expect(selection).toBeNull();
    expect(await reader.getEvents('centerTapped')).toEqual([]);
  });

  test('a saved selection is highlighted on reopening, and reports a tap', async ({ reader }) => {
    const { selection } = await reader.waitForEvent('selectionChanged', () =>
      reader.send('selectSpan', null),
    );
    await reader.open(BOOK, { highlights: [{ id: 'excerpt', cfi: selection!.cfi }] });
    expect(await reader.countVisible('reader-highlight')).toBe(1);
    const point = await reader.findWord('fox');
    expect((await reader.waitForEvent('highlightTapped', () => reader.tap(point))).id).toBe(
      'excerpt',
    );
  });
});
