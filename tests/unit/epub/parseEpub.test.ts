import {
  buildEntries,
  buildEpub,
  PACKAGE_PATH,
  zipEntries,
  type EpubEntries,
} from '../../../dev/epub/buildEpub';
import { createMemorySource } from '../../../dev/epub/createMemorySource';
import { generateChapters, generatePng } from '../../../dev/epub/generateContent';
import { parseCachedBook, parseEpub } from '../../../src/epub/parseEpub';
import { readEpubDetails } from '../../../src/epub/readEpubDetails';
import {
  buildEncryptionXml,
  damageEntry,
  setDeclaredSize,
  setDirectoryField,
} from './alterArchive';

const SPEC = { title: 'Title', chapters: generateChapters(2, 1) };
const NAV_PATH = 'OEBPS/nav.xhtml';

function parseBytes(bytes: Uint8Array) {
  return parseEpub(createMemorySource(bytes));
}

function parseWithEntries(entries: EpubEntries) {
  return parseBytes(zipEntries({ ...buildEntries(SPEC), ...entries }));
}

function editPackage(search: string | RegExp, replacement: string) {
  return { [PACKAGE_PATH]: String(buildEntries(SPEC)[PACKAGE_PATH]).replace(search, replacement) };
}

describe('metadata', () => {
  test.each([
    ['1984', '1984'],
    ['&#23567;&#x738B;&#23376;', '小王子'],
    ['Q&amp;amp;A', 'Q&amp;A'],
    ['\n  <![CDATA[A & B]]>\n', 'A & B'],
  ])('the title %j is read as %j', async (markup, expected) => {
    const book = await parseWithEntries(editPackage('>Title<', `>${markup}<`));
    expect(book.metadata.title).toBe(expected);
  });

  test('an illustrator is not an author', async () => {
    const creators = `<dc:creator id="i">Tenniel</dc:creator><meta refines="#i" property="role">ill</meta>
      <dc:creator opf:role="aut">Carroll</dc:creator></metadata>`;
    const book = await parseWithEntries(editPackage('</metadata>', creators));
    expect(book.metadata.authors).toEqual(['Carroll']);
  });

  test('a UTF-16 package is decoded', async () => {
    const text = `\ufeff${editPackage('>Title<', '>史记<')[PACKAGE_PATH]}`;
    const book = await parseWithEntries({ [PACKAGE_PATH]: Buffer.from(text, 'utf16le').swap16() });
    expect(book.metadata.title).toBe('史记');
  });

  test("the cover's type comes from its content", async () => {
    const png = generatePng(2, 2);
    const bytes = buildEpub({ ...SPEC, resources: { 'a.jpg': png }, coverFileName: 'a.jpg' });
    const { cover } = await readEpubDetails(createMemorySource(bytes));
    expect(cover).toEqual({ mediaType: 'image/png', base64: Buffer.from(png).toString('base64') });
  });
});

describe('spine', () => {
  test('a dangling itemref is dropped and keeps its CFI step', async () => {
    const book = await parseWithEntries(editPackage('idref="chapter-1"', 'idref="none"'));
    expect(book.spine).toMatchObject([{ id: 'chapter-2', cfiStep: 4 }]);
  });

  test("an item's layout overrides the book's", async () => {
    const book = await parseWithEntries(
      editPackage('idref="chapter-1"', '$& properties="rendition:layout-pre-paginated"'),
    );
    expect(book.spine.map((item) => item.layout)).toEqual(['pre-paginated', 'reflowable']);
  });

  test('an href finds its entry in another case and normalization form', async () => {
    const book = await parseWithEntries({
      ...editPackage('chapter-1.xhtml', 'CAF%C3%89.xhtml'),
      'OEBPS/cafe\u0301.xhtml': 'text',
    });
    expect(book.spine[0]).toMatchObject({ path: 'OEBPS/caf\u00e9.xhtml', sizeBytes: 4 });
  });
});

describe('contents', () => {
  test('a navigation document keeps nesting and headings', async () => {
    const book = await parseWithEntries({
      [NAV_PATH]: `<html><body><nav epub:type="landmarks"><ol><li>Cover</li></ol></nav>
        <nav epub:type="toc"><ol><li><span>Part</span><ol>
        <li><a href="chapter-2.xhtml#b"><b>II.</b> Two</a></li></ol></li></ol></nav></body></html>`,
    });
    expect(book.toc).toEqual([
      {
        label: 'Part',
        href: null,
        children: [{ label: 'II. Two', href: 'OEBPS/chapter-2.xhtml#b', children: [] }],
      },
    ]);
  });

  test('an NCX is used when there is no navigation document', async () => {
    const book = await parseWithEntries({
      ...editPackage(
        /<item id="nav".*/,
        '<item id="n" href="n.ncx" media-type="application/x-dtbncx+xml"/>',
      ),
      'OEBPS/n.ncx': `<ncx><navMap><navPoint><navLabel><text>1</text></navLabel>
        <content src="chapter-1.xhtml"/></navPoint></navMap></ncx>`,
    });
    expect(book.toc).toEqual([{ label: '1', href: 'OEBPS/chapter-1.xhtml', children: [] }]);
  });

  test('damaged contents leave the book readable', async () => {
    const book = await parseBytes(damageEntry(buildEpub(SPEC), NAV_PATH));
    expect(book).toMatchObject({ toc: [], spine: [{}, {}] });
  });
});

describe('refusals', () => {
  const bytes = buildEpub(SPEC);
  const zipWith = (entries: EpubEntries) => zipEntries({ ...buildEntries(SPEC), ...entries });
  const drm = buildEncryptionXml(
    'OEBPS/chapter-1.xhtml',
    'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
  );
  const bomb = zipWith({ [PACKAGE_PATH]: ' '.repeat(20_000_000) });

  test.each([
    ['a text file', 'not_epub', Buffer.from('plain text '.repeat(9))],
    ['another kind of archive', 'not_epub', zipEntries({ 'a.txt': 'a' })],
    ['a truncated file', 'damaged_archive', bytes.subarray(0, -30)],
    ['overlapping entries', 'damaged_archive', setDirectoryField(bytes, NAV_PATH, 42, 0)],
    ['a huge expanded size', 'archive_too_large', setDeclaredSize(bytes, NAV_PATH, 2 ** 31)],
    ['an oversized package', 'entry_too_large', bomb],
    ['a package larger than declared', 'damaged_entry', setDeclaredSize(bomb, PACKAGE_PATH, 100)],
    ['an empty spine', 'damaged_package', zipWith(editPackage(/<itemref.*/g, ''))],
    ['an encrypted chapter', 'drm_protected', zipWith({ 'META-INF/encryption.xml': drm })],
  ])('%s gives %s', async (_name, code, input) => {
    await expect(parseBytes(input)).rejects.toMatchObject({ code });
  });

  test('a failing source gives read_failed', async () => {
    const source = { sizeBytes: 99, readBase64: () => Promise.reject(new Error('EIO')) };
    await expect(parseEpub(source)).rejects.toMatchObject({ code: 'read_failed' });
  });
});

describe('cache', () => {
  const source = createMemorySource(buildEpub(SPEC));

  test('a book survives JSON', async () => {
    const book = await parseEpub(source);
    expect(parseCachedBook(JSON.stringify(book), source)).toStrictEqual(book);
  });

  test.each([{ formatVersion: 0 }, { fileSizeBytes: 1 }])('%j is not used', async (change) => {
    const json = JSON.stringify({ ...(await parseEpub(source)), ...change });
    expect(parseCachedBook(json, source)).toBeNull();
  });
});
