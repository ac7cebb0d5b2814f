import { expect } from '@playwright/test';
import { generateChapters } from '../../../dev/epub/generateContent';
import { test } from '../support/ReaderDriver';

const LEFT = { x: 100, y: 400 };
const RIGHT = { x: 290, y: 400 };
const TOP = { x: 195, y: 150 };
const BOTTOM = { x: 195, y: 700 };
const BOOK = { chapters: generateChapters(3, 10) };

function createStyledBook(css: string) {
  const head = `<style>html { ${css} }</style>`;
  return { chapters: BOOK.chapters.map((chapter) => ({ ...chapter, head })) };
}

const DIRECTIONS = [
  { name: 'left-to-right', book: BOOK, forward: RIGHT, backward: LEFT },
  {
    name: 'right-to-left',
    book: createStyledBook('direction: rtl'),
    forward: LEFT,
    backward: RIGHT,
  },
  {
    name: 'vertical',
    book: createStyledBook('writing-mode: vertical-rl'),
    forward: LEFT,
    backward: RIGHT,
  },
];

for (const { name, book, forward, backward } of DIRECTIONS) {
  test(`side taps turn the pages of ${name} text`, async ({ reader }) => {
    await reader.open(book);
    const next = await reader.waitForEvent('relocated', () => reader.tap(forward));
    const previous = await reader.waitForEvent('relocated', () => reader.tap(backward));
    expect(next.location.percentage).toBeGreaterThan(0);
    expect(previous.location.percentage).toBe(0);
  });

  test(`a swipe turns exactly one page of ${name} text`, async ({ reader }) => {
    await reader.open(book);
    await reader.navigate('turnPage', 'next');
    const expectedText = await reader.getVisibleText();
    await reader.open(book, { settings: { isMotionReduced: false } });
    await reader.waitForEvent('relocated', () => reader.swipe(forward, backward));
    await expect.poll(() => reader.getVisibleText()).toBe(expectedText);
  });

  test(`paging shows every word of ${name} text once`, async ({ reader }) => {
    await reader.open(book);
    const pages = [await reader.getVisibleText()];
    while (!(await reader.getLocation()).isAtEnd) {
      await reader.navigate('turnPage', 'next');
      pages.push(await reader.getVisibleText());
    }
    const markup = book.chapters.map((chapter) => chapter.body).join(' ');
    expect(pages.join(' ')).toBe(markup.replace(/<[^>]+>/g, '').replace(/\s+/g, ' '));
  });
}

test('a centre tap is reported and turns no page', async ({ reader }) => {
  await reader.open(BOOK);
  await reader.waitForEvent('centerTapped', () => reader.tap({ x: 125, y: 400 }));
  expect(await reader.getEvents('relocated')).toHaveLength(1);
  expect(await reader.getEvents('interacted')).toHaveLength(1);
});

test('a short drag returns to the page', async ({ reader }) => {
  await reader.open(BOOK);
  const expectedPoint = await reader.findWord('Chapter');
  await reader.swipe(RIGHT, { ...RIGHT, x: RIGHT.x - 30 });
  await expect.poll(() => reader.findWord('Chapter')).toEqual(expectedPoint);
});

test('no turn is dropped when several come at once', async ({ reader, page }) => {
  await reader.open({ chapters: generateChapters(6, 10) });
  await page.evaluate(() => {
    for (let count = 0; count < 8; count++) window.harness.host.turnPage('next');
  });
  await expect.poll(() => reader.getEvents('relocated')).toHaveLength(9);
});

test('turning back from a chapter shows the last page of the one before', async ({ reader }) => {
  const chapters = generateChapters(2, 10);
  chapters[0].body += '<p>Finis.</p>';
  await reader.open({ chapters }, { target: { href: 'OEBPS/chapter-2.xhtml' } });
  await reader.navigate('turnPage', 'previous');
  expect(await reader.getVisibleText()).toMatch(/Finis\.$/);
});

test('a chapter opens on its text when a forced break leaves its first page empty', async ({
  reader,
}) => {
  const body =
    '<div style="height: 4em"><br/></div><h2 style="page-break-before: always">Title</h2>';
  await reader.open({ chapters: [{ title: 'One', body }] });
  expect(await reader.getVisibleText()).toBe('Title');
});

test('paging skips a non-linear item', async ({ reader }) => {
  const chapters = generateChapters(3, 1);
  chapters[1].isLinear = false;
  await reader.open({ chapters });
  expect((await reader.navigate('turnPage', 'next')).location.spineIndex).toBe(2);
});

test.describe('scroll mode', () => {
  const settings = { mode: 'scroll' } as const;
  const target = { href: 'OEBPS/chapter-2.xhtml' };

  test('the previous chapter scrolls into view above this one', async ({ reader, page }) => {
    const chapters = generateChapters(3, 10);
    chapters[0].body += '<p>Finis.</p>';
    await reader.open({ chapters }, { settings, target });
    await expect
      .poll(() => page.evaluate(() => window.harness.probe.getDocuments().length))
      .toBeGreaterThan(1);
    expect(await reader.getVisibleText()).toMatch(/^Chapter 2/);
    await page.mouse.move(TOP.x, TOP.y);
    const event = await reader.waitForEvent('relocated', () => page.mouse.wheel(0, -300));
    expect(event).toMatchObject({ cause: 'scroll', location: { spineIndex: 0 } });
    expect(await reader.getVisibleText()).toContain('Finis. Chapter 2');
  });

  test('scrolling reaches the end and keeps few chapters loaded', async ({ reader, page }) => {
    await reader.open({ chapters: generateChapters(14, 6) }, { settings });
    await page.mouse.move(TOP.x, TOP.y);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      expect((await reader.getLocation()).isAtEnd).toBe(true);
    }).toPass({ intervals: [200] });
    expect(await page.evaluate(() => window.harness.probe.getDocuments().length)).toBeLessThan(8);
  });

  test('a swipe at the end is a turn past it', async ({ reader }) => {
    await reader.open(BOOK, { settings, target: { percentage: 100 } });
    await reader.swipe(BOTTOM, TOP);
    await expect.poll(() => reader.getEvents('turnedPastEnd')).toHaveLength(1);
  });

  test('a swipe scrolls vertical text sideways', async ({ reader }) => {
    await reader.open(createStyledBook('writing-mode: vertical-rl'), { settings });
    const event = await reader.waitForEvent('relocated', () => reader.swipe(LEFT, RIGHT));
    expect(event.cause).toBe('scroll');
    expect(event.location.percentage).toBeGreaterThan(0);
  });

  test('a swipe at the edge enters a chapter with another writing mode', async ({ reader }) => {
    const chapters = generateChapters(2, 1);
    chapters[1].head = '<style>html { writing-mode: vertical-rl }</style>';
    await reader.open({ chapters }, { settings });
    await reader.waitForEvent('relocated', () => reader.swipe(BOTTOM, TOP));
    expect(await reader.getVisibleText()).toMatch(/^Chapter 2/);
  });
});
