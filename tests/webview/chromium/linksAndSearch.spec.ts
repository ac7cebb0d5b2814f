import { expect } from '@playwright/test';
import { generateChapters, generateParagraphs } from '../../../dev/epub/generateContent';
import { test, type ReaderDriver } from '../support/ReaderDriver';

test.describe('links', () => {
  const BOOK = {
    chapters: [
      {
        title: 'Text',
        body: `<p>See <a epub:type="noteref" href="#note">a</a> and <sup><a href="chapter-2.xhtml#old">7</a></sup>,
          <a href="chapter-2.xhtml#far">onward</a> or <a href="mailto:author@example.org">write</a>.</p>
          <aside epub:type="footnote" id="note"><p>A <i>short</i> note. <a epub:type="backlink" href="#">↩</a></p></aside>`,
      },
      {
        title: 'Notes',
        body: `<p><a id="old"/>An older note.</p>${generateParagraphs(20)}<p id="far">Arrived.</p>`,
      },
    ],
  };

  async function tapWord(reader: ReaderDriver, word: string) {
    await reader.tap(await reader.findWord(word));
  }

  test.beforeEach(({ reader }) => reader.open(BOOK));

  test('a note reference gives the text of its note', async ({ reader }) => {
    const { text } = await reader.waitForEvent('footnoteOpened', () => tapWord(reader, 'a'));
    expect(text).toBe('A short note.');
  });

  test('a raised number gives its note from another chapter', async ({ reader }) => {
    const { text } = await reader.waitForEvent('footnoteOpened', () => tapWord(reader, '7'));
    expect(text).toBe('An older note.');
  });

  test('an internal link jumps, and its origin leads back', async ({ reader }) => {
    await reader.waitForEvent('relocated', () => tapWord(reader, 'onward'));
    expect(await reader.getVisibleText()).toContain('Arrived.');
    const [{ originCfi }] = await reader.getEvents('internalLinkFollowed');
    await reader.navigate('goTo', { cfi: originCfi });
    expect(await reader.getVisibleText()).toContain('onward');
  });

  test('an external link is reported and not followed', async ({ reader }) => {
    const { url } = await reader.waitForEvent('externalLinkTapped', () => tapWord(reader, 'write'));
    expect(url).toBe('mailto:author@example.org');
    expect(await reader.getVisibleText()).toContain('onward');
  });
});

test.describe('search', () => {
  const chapters = generateChapters(4, 30);
  chapters[2].body +=
    '<p>At the <b>Ca</b>fé\n Zo&#173;la.</p><p>去<ruby>银<rt>yín</rt></ruby>行</p>';

  async function search(reader: ReaderDriver, query: string) {
    await reader.send('search', query);
    await expect
      .poll(async () => (await reader.getEvents('searchProgressed')).at(-1)?.isDone)
      .toBe(true);
    return (await reader.getEvents('searchProgressed')).flatMap((event) => event.results);
  }

  test.beforeEach(({ reader }) => reader.open({ chapters }));

  test('ignores case, accents, tags and soft hyphens', async ({ reader }) => {
    expect(await search(reader, 'cafe zola')).toMatchObject([
      { tocLabel: 'Chapter 3', excerpt: { match: 'Café Zola' } },
    ]);
  });

  test('a match in ruby text opens marked', async ({ reader }) => {
    const [{ cfi }] = await search(reader, '银行');
    await reader.navigate('goTo', { cfi }, { shouldMark: true });
    expect(await reader.countVisible('reader-mark')).toBe(2);
  });

  test('stops at the result limit', async ({ reader }) => {
    expect(await search(reader, 'e')).toHaveLength(300);
    expect((await reader.getEvents('searchProgressed')).at(-1)?.isTruncated).toBe(true);
  });

  test('a cancelled search reads no further chapter', async ({ reader, page }) => {
    await page.evaluate(() => {
      window.harness.host.search('zola');
      window.harness.host.cancelSearch();
    });
    await reader.navigate('goTo', { percentage: 100 });
    const paths = (await reader.getEvents('entryRequest')).map((event) => event.path);
    expect(paths).not.toContain('OEBPS/chapter-2.xhtml');
  });
});
