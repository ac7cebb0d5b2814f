import { zipEntries } from '../../../dev/epub/buildEpub';
import { createMemorySource } from '../../../dev/epub/createMemorySource';
import { readZipIndex } from '../../../src/epub/zipIndex';

const END_SIZE_BYTES = 22;
const ARCHIVE = Buffer.from(zipEntries({ 'a.txt': 'text' }));
const EXPECTED_ENTRIES = [{ path: 'a.txt', sizeBytes: 4 }];

test('finds the directory before a long archive comment', async () => {
  const bytes = Buffer.concat([ARCHIVE, Buffer.alloc(5000, 'c')]);
  bytes.writeUInt16LE(5000, ARCHIVE.length - 2);
  expect(await readZipIndex(createMemorySource(bytes))).toMatchObject(EXPECTED_ENTRIES);
});

test('finds the directory through a ZIP64 end record', async () => {
  const endOffset = ARCHIVE.length - END_SIZE_BYTES;
  const end = Buffer.from(ARCHIVE.subarray(endOffset));
  const zip64End = Buffer.alloc(56);
  zip64End.writeUInt32LE(0x06064b50);
  end.copy(zip64End, 40, 12, 16);
  end.copy(zip64End, 48, 16, 20);
  end.fill(0xff, 8, 20);
  const locator = Buffer.alloc(20);
  locator.writeUInt32LE(0x07064b50);
  locator.writeUInt32LE(endOffset, 8);
  const bytes = Buffer.concat([ARCHIVE.subarray(0, endOffset), zip64End, locator, end]);
  expect(await readZipIndex(createMemorySource(bytes))).toMatchObject(EXPECTED_ENTRIES);
});
