import { deleteBook } from '../../src/sync/actions/bookActions';
import { createErrorResponse, createHtmlResponse } from '../support/testFamily';
import {
  createTransferFamily,
  generateEpub,
  generateJpeg,
  generateTrack,
  MEGABYTE,
} from '../support/transferPhone';
import { waitUntil } from '../support/waitUntil';

const content = generateTrack(3 * MEGABYTE);

let mei;
let tom;
let bookId;
let trackId;

beforeEach(async () => {
  ({ mei, tom, bookId } = await createTransferFamily());
  trackId = await tom.uploadFile('audio', bookId, content);
});

async function storeCoverAndTrack() {
  const imageId = await tom.uploadFile('cover', bookId, generateJpeg());
  await mei.downloadFile(trackId);
  await waitUntil(() => mei.transfers.findImagePath(imageId));
  return imageId;
}

test('F2: a download that stops at 40% resumes there after a restart', async () => {
  const firstOffsets = mei.recordChunkOffsets(0.4 * content.length);
  await mei.downloadFile(trackId, 'downloading');
  await waitUntil(() => firstOffsets.at(-1) >= 0.4 * content.length);

  const laterOffsets = mei.recordChunkOffsets();
  await mei.restartApp();
  const { path } = await mei.waitForDownload(trackId, 'ready');

  expect(laterOffsets[0]).toBe(firstOffsets.at(-1));
  expect(path).toMatch(/\.mp3$/);
  expect(mei.files.contents.get(path).equals(content)).toBe(true);
});

test('a download with the wrong content fails, and a retry starts again', async () => {
  mei.phone.interceptRequests(({ route }) =>
    route === `GET /files/${trackId}` ? new Response(generateTrack(content.length)) : undefined,
  );
  expect(await mei.downloadFile(trackId, 'failed')).toMatchObject({ failure: 'checksum_mismatch' });

  mei.recordChunkOffsets();
  const { path } = await mei.downloadFile(trackId);
  expect(mei.files.contents.get(path).equals(content)).toBe(true);
});

test("a captive portal's page does not become part of the file", async () => {
  const replies = [createHtmlResponse(200)];
  mei.phone.interceptRequests(({ route }) =>
    route === `GET /files/${trackId}` ? replies.pop() : undefined,
  );
  const { path } = await mei.downloadFile(trackId);

  expect(mei.files.contents.get(path).equals(content)).toBe(true);
});

test('a download that does not fit on the disk fails before any request', async () => {
  mei.files.setCapacityBytes(MEGABYTE);

  expect(await mei.downloadFile(trackId, 'failed')).toMatchObject({ failure: 'disk_full' });
  expect(mei.phone.requestLog).not.toContain(`GET /files/${trackId}`);
});

test('cancelling a running download leaves no file', async () => {
  const offsets = mei.recordChunkOffsets(1);
  await mei.downloadFile(trackId, 'downloading');
  await waitUntil(() => offsets.length === 2);
  await mei.transfers.removeDownload(trackId);

  expect(mei.transfers.getDownload(trackId).status).toBe('absent');
  expect(mei.files.contents.size).toBe(0);
});

test('an EPUB is ready although its dictionary fails, and the dictionary follows later', async () => {
  const epubId = await tom.uploadFile('epub', bookId, generateEpub());
  const replies = [createErrorResponse(500, 'server_error')];
  mei.phone.interceptRequests(({ route }) =>
    route.endsWith('/dictionary') ? replies.pop() : undefined,
  );
  expect(await mei.downloadFile(epubId)).toMatchObject({ dictionaryPath: null });

  await waitUntil(() => mei.transfers.getDownload(epubId).dictionaryPath);
  const { dictionaryPath } = mei.transfers.getDownload(epubId);
  expect(await mei.files.readText(dictionaryPath)).toMatch(/^HLD1/);
});

test('downloads and prefetched covers are available after an offline restart', async () => {
  const imageId = await storeCoverAndTrack();
  mei.phone.setOnline(false);
  await mei.restartApp();

  expect(mei.transfers.getDownload(trackId).status).toBe('ready');
  expect(mei.files.contents.has(mei.transfers.findImagePath(imageId))).toBe(true);
});

test('a download survives a restart that finds no cached rows', async () => {
  await mei.downloadFile(trackId);
  const { values } = mei.phone.device.storage;
  for (const key of values.keys()) if (key.includes('/cache/')) values.delete(key);
  mei.phone.setOnline(false);
  await mei.restartApp();
  await mei.phone.sync();

  expect(mei.transfers.getDownload(trackId).status).toBe('ready');
});

test('a replaced EPUB is removed from the device', async () => {
  const epubId = await tom.uploadFile('epub', bookId, generateEpub());
  const { path } = await mei.downloadFile(epubId);
  await tom.uploadFile('epub', bookId, generateEpub());
  await mei.phone.sync();
  await waitUntil(() => !mei.files.contents.has(path));

  expect(mei.transfers.getDownload(epubId).status).toBe('absent');
});

test("a deleted book's files and cover are removed from another device", async () => {
  await storeCoverAndTrack();
  await deleteBook(tom.phone.context, bookId);
  await mei.phone.sync();
  await waitUntil(() => mei.files.contents.size === 0);

  expect(mei.transfers.getDownload(trackId).status).toBe('absent');
});

test('signing out removes the downloads and the images', async () => {
  await storeCoverAndTrack();
  await mei.phone.sessionManager.signOut();
  await waitUntil(() => mei.files.contents.size === 0);

  expect(mei.transfers).toBeNull();
});
