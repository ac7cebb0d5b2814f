import { encodeOfflineFile } from '../../../dev/fakeServer/dictionary/encodeOfflineFile';
import { findEntries } from '../../../dev/fakeServer/dictionary/entries';
import { createBookDictionary } from '../../../src/features/words/dictionaries';
import { createMemoryFiles } from '../../support/memoryFiles';

const PATH = 'downloads/dictionary.hld';
const entries = { 书: findEntries('书') };
const fileBytes = Buffer.from(encodeOfflineFile(entries));

async function openDictionary(bytes) {
  const files = createMemoryFiles();
  await files.writeBase64(PATH, bytes.toString('base64'));
  const server = { getEntries: jest.fn().mockResolvedValue(entries) };
  return { dictionary: createBookDictionary(files, PATH, server), server };
}

test('the offline file answers without the server', async () => {
  const { dictionary, server } = await openDictionary(fileBytes);

  expect(await dictionary.getEntries(['书', '行'])).toEqual(entries);
  expect(server.getEntries).not.toHaveBeenCalled();
});

test('the server answers for a truncated file', async () => {
  const { dictionary, server } = await openDictionary(fileBytes.subarray(0, 20));

  expect(await dictionary.getEntries(['书'])).toEqual(entries);
  expect(server.getEntries).toHaveBeenCalledWith(['书']);
});
