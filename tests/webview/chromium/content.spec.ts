import { expect } from '@playwright/test';
import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { projectDirectory } from '../../../dev/commands/paths';
import {
  BOOK_IDENTIFIER,
  buildEntries,
  buildEpub,
  PACKAGE_PATH,
  zipEntries,
} from '../../../dev/epub/buildEpub';
import { generateChapters, generatePng } from '../../../dev/epub/generateContent';
import { CHAPTER_ERROR_TEXTS, DARK_COLORS } from '../../../dev/epub/readerDefaults';
import { ENTRY_CHUNK_SIZE_BYTES, MAX_TEXT_SIZE_BYTES } from '../../../src/epub/limits';
import { buildEncryptionXml, damageEntry, setDeclaredSize } from '../../unit/epub/alterArchive';
import { test, type ReaderDriver } from '../support/ReaderDriver';
import { buildUntrustedBook, readUntrustedBook, startRemoteServer } from '../support/untrustedBook';

function getParagraphStyle(reader: ReaderDriver, property: string) {
  return reader.page.evaluate((name) => {
    const [paragraph] = window.harness.probe.getVisibleElements('p');
    return getComputedStyle(paragraph).getPropertyValue(name);
  }, property);
}

test('R3: entries with an ampersand, spaces and Chinese in their names render', async ({
  reader,
}) => {
  await reader.open({
    chapters: [
      { title: 'One', fileName: 'A&B.xhtml', body: '<p>First</p>' },
      { title: 'Two', fileName: '第 1 章.xhtml', body: '<p>Second</p>' },
    ],
  });
  expect(await reader.getVisibleText()).toBe('First');
  expect((await reader.navigate('turnPage', 'next')).location.tocLabel).toBe('Two');
  expect(await reader.getVisibleText()).toBe('Second');
});

test('a chapter that spans several bridge messages renders', async ({ reader }) => {
  const padding = randomBytes(2 * ENTRY_CHUNK_SIZE_BYTES).toString('base64');
  await reader.open({ chapters: [{ title: 'One', body: `<!--${padding}--><p>First</p>` }] });
  expect(await reader.getVisibleText()).toBe('First');
});

test('R4: a duplicate item, a missing cover and an empty contents link do not matter', async ({
  reader,
}) => {
  const entries = buildEntries({
    chapters: generateChapters(2, 1),
    resources: { 'cover.png': '' },
    coverFileName: 'cover.png',
  });
  delete entries['OEBPS/cover.png'];
  entries[PACKAGE_PATH] = String(entries[PACKAGE_PATH]).replace(/<item id="chapter-1".*/, '$&$&');
  entries['OEBPS/nav.xhtml'] = String(entries['OEBPS/nav.xhtml']).replace('chapter-1.xhtml', '');
  await reader.open(zipEntries(entries));
  expect(await reader.getVisibleText()).toMatch(/^Chapter 1/);
});

test('R5: a book runs no script and makes no request', async ({ page, server }) => {
  const remote = await startRemoteServer();
  await page.goto(server.harnessUrl);
  const result = await page.evaluate(
    readUntrustedBook,
    server.addBook(buildUntrustedBook(remote.url)),
  );
  await page.waitForLoadState('networkidle');
  remote.close();
  expect(result).toEqual({ texts: ['Harmless', 'Harmless'], title: '' });
  expect(remote.getConnectionCount()).toBe(0);
});

const CHAPTER_PATH = 'OEBPS/chapter-2.xhtml';
const SHORT_BOOK = { chapters: generateChapters(3, 1) };
const { [CHAPTER_PATH]: _chapter, ...entriesWithoutChapter } = buildEntries(SHORT_BOOK);

const DAMAGE_CASES = [
  ['a missing file', 'missing_entry', zipEntries(entriesWithoutChapter)],
  ['altered bytes', 'damaged_entry', damageEntry(buildEpub(SHORT_BOOK), CHAPTER_PATH)],
  [
    'an understated size',
    'damaged_entry',
    setDeclaredSize(buildEpub(SHORT_BOOK), CHAPTER_PATH, 10),
  ],
  [
    'a size above the limit',
    'entry_too_large',
    setDeclaredSize(buildEpub(SHORT_BOOK), CHAPTER_PATH, MAX_TEXT_SIZE_BYTES + 1),
  ],
] as const;

for (const [name, code, bytes] of DAMAGE_CASES) {
  test(`a chapter with ${name} shows the cause and can be turned past`, async ({ reader }) => {
    await reader.open(bytes);
    const failure = await reader.waitForEvent('chapterFailed', () =>
      reader.send('turnPage', 'next'),
    );
    expect(failure).toMatchObject({ code, spineIndex: 1 });
    expect(await reader.getVisibleText()).toBe(CHAPTER_ERROR_TEXTS[code]);
    await reader.navigate('turnPage', 'next');
    expect(await reader.getVisibleText()).toMatch(/^Chapter 3/);
  });
}

test('ill-formed markup is shown as HTML', async ({ reader }) => {
  const body =
    '<script/><!-- a -- b --><p title="&#1;" o:x="1" "=2>Salt&nbsp;& <o:p>pepper</o:p>\u0001<br>mill';
  await reader.open({ chapters: [{ title: 'One', body }] });
  expect(await reader.getVisibleText()).toBe('Salt & pepper mill');
});

test('style sheets that import each other apply', async ({ reader }) => {
  await reader.open({
    chapters: [
      { title: 'One', head: '<link rel="stylesheet" href="a.css"/>', body: '<p>Text</p>' },
    ],
    resources: {
      'a.css': '@import "b.css";',
      'b.css': '@import url(a.css); p { font-weight: 700 }',
    },
  });
  expect(await getParagraphStyle(reader, 'font-weight')).toBe('700');
});

test("the font scale applies to a publisher's absolute size", async ({ reader }) => {
  const chapters = [{ title: 'One', body: '<p style="font-size: 12pt">Text</p>' }];
  await reader.open({ chapters }, { settings: { fontScale: 2 } });
  expect(await getParagraphStyle(reader, 'font-size')).toBe('36px');
});

test("a dark theme overrides a publisher's black text", async ({ reader }) => {
  await reader.open({ chapters: [{ title: 'One', body: '<p style="color: black">Text</p>' }] });
  await reader.applySettings({ colors: DARK_COLORS });
  expect(await getParagraphStyle(reader, 'color')).toBe('rgb(224, 221, 215)');
});

const OBFUSCATIONS = [
  {
    algorithm: 'http://www.idpf.org/2008/embedding',
    key: createHash('sha1').update(BOOK_IDENTIFIER).digest(),
    length: 1040,
  },
  {
    algorithm: 'http://ns.adobe.com/pdf/enc#RC',
    key: Buffer.from(BOOK_IDENTIFIER.replace(/urn:uuid:|-/g, ''), 'hex'),
    length: 1024,
  },
];

for (const { algorithm, key, length } of OBFUSCATIONS) {
  test(`a font obfuscated with ${algorithm} loads`, async ({ reader, page }) => {
    const font = readFileSync(
      path.join(projectDirectory, 'assets/reader/literata-latin-wght-normal.woff2'),
    );
    const head = '<style>@font-face { font-family: Own; src: url(own.woff2) }</style>';
    const entries = buildEntries({
      chapters: [{ title: 'One', head, body: '<p>Text</p>' }],
      resources: {
        'own.woff2': font.map((byte, index) =>
          index < length ? byte ^ key[index % key.length] : byte,
        ),
      },
    });
    entries['META-INF/encryption.xml'] = buildEncryptionXml('OEBPS/own.woff2', algorithm);
    await reader.open(zipEntries(entries));
    const statuses = await page.evaluate(async () => {
      const faces = await window.harness.probe.getDocuments()[0].fonts.load('1em Own');
      return faces.map((face) => face.status);
    });
    expect(statuses).toEqual(['loaded']);
  });
}

test('an SVG document and an image in the spine are shown', async ({ reader, page }) => {
  const entries = buildEntries({ chapters: generateChapters(2, 1) });
  entries['OEBPS/a.svg'] =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 90"><text y="40">Drawn</text></svg>';
  entries['OEBPS/b.png'] = generatePng(40, 40);
  entries[PACKAGE_PATH] = String(entries[PACKAGE_PATH])
    .replace(/chapter-1\.xhtml.*/, 'a.svg" media-type="image/svg+xml"/>')
    .replace(/chapter-2\.xhtml.*/, 'b.png" media-type="image/png"/>');
  await reader.open(zipEntries(entries));
  expect(await reader.getVisibleText()).toBe('Drawn');
  await reader.navigate('turnPage', 'next');
  expect(await page.evaluate(() => window.harness.probe.countLoadedImages())).toBe(1);
});

test('a fixed-layout page is scaled to fit, and its words can be pressed', async ({ reader }) => {
  const head = '<meta name="viewport" content="width=1200, height=1600"/>';
  const body = '<p style="position: absolute; right: 0; bottom: 0; font-size: 60px">Corner</p>';
  await reader.open({ isFixedLayout: true, chapters: [{ title: 'One', head, body }] });
  expect((await reader.longPress(await reader.findWord('Corner'))).sentence).toBe('Corner');
});
