import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildEntries, buildEpub, zipEntries } from '../../../dev/epub/buildEpub';
import { generateChapters, generatePng } from '../../../dev/epub/generateContent';
import { pickBookFiles } from '../../../src/features/files/pickBookFiles';
import { createMemoryFiles } from '../../support/memoryFiles';

const cover = generatePng(20, 30);
const spec = {
  title: 'Heidi',
  authors: ['Johanna Spyri'],
  chapters: generateChapters(1, 2),
  resources: { 'cover.png': cover },
  coverFileName: 'cover.png',
};
const epub = buildEpub(spec);
const encryptedEpub = zipEntries({
  ...buildEntries(spec),
  'META-INF/encryption.xml':
    '<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.w3.org/2001/04/xmlenc#aes128-cbc"/><CipherData><CipherReference URI="OEBPS/chapter-1.xhtml"/></CipherData></EncryptedData></encryption>',
});
const readFixture = (name) => readFileSync(path.join(__dirname, '../../fixtures', name));

async function pickContents(contentsByName, sizeBytes?) {
  const files = createMemoryFiles();
  const pickedFiles = Object.entries(contentsByName).map(([name, content]) => {
    files.contents.set(`picked/${name}`, Buffer.from(content));
    return { name, path: `picked/${name}`, sizeBytes: sizeBytes ?? content.length };
  });
  const documentPicker = { pickFiles: async () => pickedFiles };
  return { files, ...(await pickBookFiles({ files, documentPicker, createUuid: randomUUID })) };
}

test('an EPUB gives its title, authors and cover', async () => {
  const picked = await pickContents({ 'book.epub': epub });
  expect(picked.epub).toMatchObject({ title: 'Heidi', authors: ['Johanna Spyri'] });
  expect(picked.files.contents.get(picked.epub.cover.path)).toEqual(Buffer.from(cover));
});

test('audio is recognized by its content, whatever its name', async () => {
  const { tracks } = await pickContents({
    '10.txt': readFixture('tone-5s.mp3'),
    '2.m4b': readFixture('tone-5s.m4a'),
  });
  expect(tracks.map(({ name }) => name)).toEqual(['2.m4b', '10.txt']);
});

test.each([
  ['a PDF', Buffer.from('%PDF-1.7 and so on'), 'unsupported_file_type'],
  ['another ZIP', zipEntries({ 'notes.txt': 'Notes' }), 'unsupported_file_type'],
  ['an empty file', Buffer.alloc(0), 'file_damaged'],
  ['a truncated EPUB', epub.subarray(0, 600), 'file_damaged'],
  ['an encrypted EPUB', encryptedEpub, 'drm_protected'],
])('%s is refused and removed', async (_name, content, cause) => {
  const { refusals, files } = await pickContents({ 'book.epub': content });
  expect(refusals).toEqual([{ fileName: 'book.epub', cause }]);
  expect(files.contents.size).toBe(0);
});

test('an EPUB over 100 MB is refused, and a track of that size is not', async () => {
  const contents = { 'a.epub': epub, 'b.mp3': readFixture('tone-5s.mp3') };
  const { refusals } = await pickContents(contents, 100 * 1024 * 1024 + 1);
  expect(refusals).toEqual([{ fileName: 'a.epub', cause: 'file_too_large' }]);
});

test('a second EPUB in one selection is refused', async () => {
  const { refusals } = await pickContents({ 'a.epub': epub, 'b.epub': epub });
  expect(refusals).toEqual([{ fileName: 'b.epub', cause: 'second_epub' }]);
});
