import { expect } from '@playwright/test';
import {
  generateChapters,
  generateParagraphs,
  generatePng,
} from '../../../dev/epub/generateContent';
import { test } from '../support/ReaderDriver';

const SENTENCE = 'Marmalade vanished.';
const HREF = 'OEBPS/chapter-2.xhtml#target';
const chapters = generateChapters(3, 20);
chapters[1].body += `<p id="target">${SENTENCE}</p>${generateParagraphs(20)}`;
const BOOK = { chapters };

test('R1: the sentence stays in view through changes of scale, padding and mode', async ({
  reader,
}) => {
  await reader.open(BOOK, { target: { href: HREF } });
  const { cfi } = await reader.getLocation();
  for (const settings of [
    { fontScale: 2 },
    { fontScale: 1 },
    { paddingTop: 0, paddingBottom: 64 },
    { mode: 'scroll' },
    { mode: 'scroll', fontScale: 2, font: 'sans' },
    { mode: 'scroll', fontScale: 0.8, lineSpacing: 1.2 },
    { mode: 'paged' },
  ] as const) {
    const event = await reader.applySettings(settings);
    expect(event).toMatchObject({ cause: 'relayout', location: { cfi } });
    expect(await reader.getVisibleText()).toContain(SENTENCE);
  }
});

test('the sentence stays in view when the phone rotates', async ({ reader, page }) => {
  await reader.open(BOOK, { target: { href: HREF } });
  await reader.waitForEvent('relocated', () => page.setViewportSize({ width: 844, height: 390 }));
  expect(await reader.getVisibleText()).toContain(SENTENCE);
});

test('a saved CFI opens the same page', async ({ reader }) => {
  await reader.open(BOOK, { target: { percentage: 40 } });
  const { location } = await reader.navigate('turnPage', 'next');
  const expectedText = await reader.getVisibleText();
  await reader.open(BOOK, { target: { cfi: location.cfi, percentage: 0 } });
  expect(await reader.getVisibleText()).toBe(expectedText);
});

for (const cfi of [
  'epubcfi(/6/2[other]!/4/2/1:0)',
  'epubcfi(/6/2[chapter-1]!/4/999/2/1:0)',
  'text',
]) {
  test(`the unusable CFI ${cfi} falls back to the percentage`, async ({ reader }) => {
    await reader.open(BOOK, { target: { cfi, percentage: 60 } });
    expect((await reader.getLocation()).percentage).toBeCloseTo(60, 1);
  });
}

test('a reloaded page resumes at the latest position', async ({ reader, page }) => {
  await reader.open(BOOK);
  await reader.navigate('goTo', { href: HREF });
  await reader.waitForEvent('relocated', () => page.evaluate(() => window.harness.loadPage()));
  expect(await reader.getVisibleText()).toContain(SENTENCE);
});

test('each relocation names its cause', async ({ reader }) => {
  await reader.open(BOOK);
  await reader.navigate('turnPage', 'next');
  await reader.navigate('goTo', { percentage: 100 });
  const events = await reader.getEvents('relocated');
  expect(events.map((event) => event.cause)).toEqual(['open', 'pageTurn', 'jump']);
  expect(events[2].location).toMatchObject({ isAtEnd: true, tocLabel: 'Chapter 3', tocIndex: 2 });
});

test('the remaining words are estimated within a tenth', async ({ reader }) => {
  const countWords = (markup: string) => markup.split(/\s+/).length;
  await reader.open(BOOK);
  const { remainingInChapter, remainingInBook } = await reader.getLocation();
  const bookWordCount = countWords(chapters.map((chapter) => chapter.body).join(' '));
  expect(Math.abs(remainingInChapter.wordCount / countWords(chapters[0].body) - 1)).toBeLessThan(
    0.1,
  );
  expect(Math.abs(remainingInBook.wordCount / bookWordCount - 1)).toBeLessThan(0.1);
});

for (const mode of ['paged', 'scroll'] as const) {
  test(`only nearby images load, and keep the position, in ${mode} mode`, async ({
    reader,
    page,
  }) => {
    const names = Array.from({ length: 30 }, (_, index) => `${index}.png`);
    const body = names
      .map((name) => `<p id="${name}">Plate${name}</p><img src="${name}"/>`)
      .join('');
    const resources = Object.fromEntries(names.map((name) => [name, generatePng(250, 400)]));
    await reader.open(
      { chapters: [{ title: 'Plates', body }], resources },
      { target: { href: 'OEBPS/chapter-1.xhtml#20.png' }, settings: { mode } },
    );
    const countLoadedImages = () => page.evaluate(() => window.harness.probe.countLoadedImages());
    await expect.poll(countLoadedImages).toBeGreaterThan(0);
    await expect.poll(() => reader.getVisibleText()).toContain('Plate20.png');
    const paths = (await reader.getEvents('entryRequest')).map((event) => event.path);
    expect(paths).not.toContain('OEBPS/5.png');
  });
}
