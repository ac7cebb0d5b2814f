import { randomBytes } from 'node:crypto';
import { buildEpub } from '../../../dev/epub/buildEpub';
import { createMemorySource } from '../../../dev/epub/createMemorySource';
import { generateChapters } from '../../../dev/epub/generateContent';
import { CHAPTER_ERROR_TEXTS, DEFAULT_SETTINGS } from '../../../dev/epub/readerDefaults';
import { ENTRY_CHUNK_SIZE_BYTES } from '../../../src/epub/limits';
import { parseEpub } from '../../../src/epub/parseEpub';
import { ReaderHost } from '../../../src/epub/ReaderHost';

async function createHost(resources = {}) {
  const source = createMemorySource(buildEpub({ chapters: generateChapters(1, 1), resources }));
  const commands = [];
  const events: object[] = [];
  const host = new ReaderHost({
    book: await parseEpub(source),
    source,
    postMessage: (message) => commands.push(JSON.parse(message)),
    settings: DEFAULT_SETTINGS,
    target: {},
    highlights: [],
    chapterErrorTexts: CHAPTER_ERROR_TEXTS,
  });
  host.subscribe((event) => events.push(event));
  const receive = (event: object) => host.handleMessage(JSON.stringify(event));
  return { host, commands, events, receive };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

test('settings given before the page is ready arrive with the book', async () => {
  const { host, commands, receive } = await createHost();
  host.applySettings({ ...DEFAULT_SETTINGS, fontScale: 2 });
  receive({ type: 'ready' });
  expect(commands).toMatchObject([{ type: 'open', settings: { fontScale: 2 } }]);
});

test.each([
  'not JSON',
  '{"type":"unknown"}',
  '{"type":"relocated","cause":"open"}',
  '{"type":"externalLinkTapped","url":"javascript:void(0)"}',
])('the message %s is dropped', async (message) => {
  const { host, events } = await createHost();
  host.handleMessage(message);
  expect(events).toEqual([]);
});

test('a request for a path outside the book gets no data', async () => {
  const { commands, receive } = await createHost();
  receive({ type: 'ready' });
  receive({ type: 'entryRequest', requestId: 1, path: '../other.epub', offset: 0 });
  await flushPromises();
  expect(commands[1]).toEqual({ type: 'entryResponse', requestId: 1, base64: null });
});

test('one message holds one chunk of a large entry', async () => {
  const { commands, receive } = await createHost({
    'map.png': randomBytes(2 * ENTRY_CHUNK_SIZE_BYTES),
  });
  receive({ type: 'ready' });
  receive({ type: 'entryRequest', requestId: 1, path: 'OEBPS/map.png', offset: 0 });
  await flushPromises();
  expect(Buffer.byteLength(commands[1].base64, 'base64')).toBe(ENTRY_CHUNK_SIZE_BYTES);
});

test('a reloaded page gets no answer to a request from before the reload', async () => {
  const { commands, receive } = await createHost();
  receive({ type: 'ready' });
  receive({ type: 'entryRequest', requestId: 0, path: 'mimetype', offset: 0 });
  receive({ type: 'ready' });
  await flushPromises();
  expect(commands).toMatchObject([{ type: 'open' }, { type: 'open' }]);
});

test('results of a replaced search are dropped', async () => {
  const { host, events, receive } = await createHost();
  host.search('first');
  host.search('second');
  const progress = { type: 'searchProgressed', results: [], isDone: true, isTruncated: false };
  receive({ ...progress, searchId: 1 });
  receive({ ...progress, searchId: 2 });
  expect(events).toMatchObject([{ searchId: 2 }]);
});
