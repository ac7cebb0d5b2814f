import fc from 'fast-check';
import { buildEntries, buildEpub, PACKAGE_PATH, zipEntries } from '../../../dev/epub/buildEpub';
import { createMemorySource } from '../../../dev/epub/createMemorySource';
import { generateChapters } from '../../../dev/epub/generateContent';
import { EpubError } from '../../../src/epub/EpubError';
import { parseEpub } from '../../../src/epub/parseEpub';
import { readEntryText } from '../../../src/epub/readEntry';
import { readZipIndex } from '../../../src/epub/zipIndex';

const OPTIONS = { seed: 20_270_111, numRuns: 300 };
const SPEC = { authors: ['Author'], chapters: generateChapters(2, 1) };
const ARCHIVE = buildEpub(SPEC);

async function expectBookOrTypedError(bytes: Uint8Array) {
  const result = await parseEpub(createMemorySource(bytes)).catch((error: unknown) => error);
  if (result instanceof EpubError) expect(result.code).not.toBe('read_failed');
  else expect(result).toMatchObject({ spine: expect.arrayContaining([expect.anything()]) });
}

test('every entry of an archive reads back unchanged', async () => {
  const files = fc.dictionary(
    fc.stringMatching(/^[a-z书 &]{1,9}$/),
    fc.string({ unit: 'grapheme' }),
  );
  const property = fc.asyncProperty(files, async (entries) => {
    const source = createMemorySource(zipEntries(entries));
    const actual: Record<string, string> = {};
    for (const entry of await readZipIndex(source))
      actual[entry.path] = await readEntryText(source, entry);
    expect(actual).toEqual(entries);
  });
  await fc.assert(property, { ...OPTIONS, numRuns: 50 });
});

test('a truncated archive is refused with a typed error', async () => {
  const property = fc.asyncProperty(fc.nat(ARCHIVE.length - 1), async (length) => {
    const source = createMemorySource(ARCHIVE.subarray(0, length));
    await expect(parseEpub(source)).rejects.toBeInstanceOf(EpubError);
  });
  await fc.assert(property, OPTIONS);
});

test('an archive with altered bytes gives a book or a typed error', async () => {
  const edits = fc.array(fc.tuple(fc.nat(ARCHIVE.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.asyncProperty(edits, async (offsetsAndValues) => {
    const bytes = ARCHIVE.slice();
    for (const [offset, value] of offsetsAndValues) bytes[offset] = value;
    await expectBookOrTypedError(bytes);
  });
  await fc.assert(property, OPTIONS);
});

test.each([PACKAGE_PATH, 'META-INF/container.xml', 'OEBPS/nav.xhtml'])(
  'a cut or altered %s gives a book or a typed error',
  async (path) => {
    const entries = buildEntries(SPEC);
    const text = String(entries[path]);
    const insertion = fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<',
        '"',
        '&#xFFFFFFF;',
        '<!--',
        '<![CDATA[',
        '<__proto__>',
        '%',
        '<!DOCTYPE a [',
      ),
    );
    const offset = fc.nat(text.length);
    const property = fc.asyncProperty(offset, offset, insertion, (start, length, inserted) => {
      const altered = text.slice(0, start) + inserted + text.slice(start + length);
      return expectBookOrTypedError(zipEntries({ ...entries, [path]: altered }));
    });
    await fc.assert(property, OPTIONS);
  },
);
