import { Buffer } from 'buffer';
import fc from 'fast-check';
import type { ByteRange } from '../../../src/device/files';
import {
  DamagedDictionaryError,
  openOfflineDictionary,
} from '../../../src/domain/lookup/offlineDictionary';
import cases from '../../cases/dictionary.json';

const { entries, base64 } = cases.offline_file;
const content = Buffer.from(base64, 'base64');

function createFile(bytes: Buffer) {
  return {
    sizeBytes: bytes.length,
    readBase64: jest.fn(({ offset, length }: ByteRange) =>
      Promise.resolve(bytes.toString('base64', offset, offset + length)),
    ),
  };
}

test('reads every form that the server wrote', async () => {
  const dictionary = await openOfflineDictionary(createFile(content));
  expect(await dictionary.getEntries(Object.keys(entries))).toEqual(entries);
});

test('separates "liquid" from "costarring", which has the same hash', async () => {
  const dictionary = await openOfflineDictionary(createFile(content));
  expect(await dictionary.getEntries(['liquid'])).toEqual({ liquid: entries.liquid });
});

test('reads the file only for the forms that it has', async () => {
  const file = createFile(content);
  const dictionary = await openOfflineDictionary(file);
  file.readBase64.mockClear();

  await dictionary.getEntries(['去银行', '银行', '行']);

  expect(file.readBase64).toHaveBeenCalledTimes(1);
});

test('a book without words has no entries', async () => {
  const dictionary = await openOfflineDictionary(createFile(Buffer.from('HLD1\0\0\0\0')));
  expect(await dictionary.getEntries(['ran'])).toEqual({});
});

test('refuses an error body', async () => {
  const file = createFile(Buffer.from('{"code":"not_found"}'));
  await expect(openOfflineDictionary(file)).rejects.toThrow(DamagedDictionaryError);
});

test('refuses a download that is truncated at any length', async () => {
  const property = fc.asyncProperty(fc.nat(content.length - 1), async (length) => {
    const file = createFile(Buffer.from(content.subarray(0, length)));
    await expect(openOfflineDictionary(file)).rejects.toThrow(DamagedDictionaryError);
  });
  await fc.assert(property, { seed: 1 });
});

test('reports a damaged record', async () => {
  const file = createFile(Buffer.from(content).fill(0, content.length - 1));
  const dictionary = await openOfflineDictionary(file);
  await expect(dictionary.getEntries(Object.keys(entries))).rejects.toThrow(DamagedDictionaryError);
});
