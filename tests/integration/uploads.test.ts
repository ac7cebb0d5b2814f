import { listBookTracks } from '../../src/domain/tracks';
import { attachEpub } from '../../src/features/files/attachFiles';
import { removeImage } from '../../src/features/files/removeImage';
import { deleteBook } from '../../src/sync/actions/bookActions';
import {
  addTestBook,
  createErrorResponse,
  createHtmlResponse,
  dropResponse,
  signIn,
} from '../support/testFamily';
import {
  createTransferFamily,
  generateEpub,
  generateJpeg,
  generateTrack,
  MEGABYTE,
} from '../support/transferPhone';
import { waitUntil } from '../support/waitUntil';

let mei;
let tom;
let bookId;

beforeEach(async () => {
  ({ mei, tom, bookId } = await createTransferFamily());
});

function interceptFirstChunk(respond) {
  let isFirst = true;
  tom.phone.interceptRequests(({ route, forward }) => {
    if (!route.endsWith('/files') || !isFirst) return undefined;
    isFirst = false;
    return respond(forward);
  });
}

test.each([
  [
    ['10.mp3', '2.mp3', '1.mp3'],
    ['1', '2', '10'],
  ],
  [
    ['第10章.mp3', '第2章.mp3'],
    ['第2章', '第10章'],
  ],
])('F1: tracks uploaded as %j are listed as %j', async (fileNames, expectedTitles) => {
  for (const name of fileNames) await tom.enqueueUpload('audio', bookId, generateTrack(), name);
  await tom.waitForUploads();
  await mei.phone.sync();

  expect(listBookTracks(mei.phone.tables.audio_tracks, bookId).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});

test('F2: an upload that stops at 40% resumes there after a restart', async () => {
  const content = generateTrack(3 * MEGABYTE);
  const firstOffsets = tom.recordChunkOffsets(0.4 * content.length);
  const fileId = await tom.enqueueUpload('audio', bookId, content);
  await waitUntil(() => firstOffsets.at(-1) >= 0.4 * content.length);

  const laterOffsets = tom.recordChunkOffsets();
  await tom.restartApp();
  await tom.waitForUploads();

  expect(laterOffsets[0]).toBe(firstOffsets.at(-1));
  const { path } = await mei.downloadFile(fileId);
  expect(mei.files.contents.get(path).equals(content)).toBe(true);
});

test('a completed upload is ready offline without being fetched', async () => {
  const content = generateTrack();
  const fileId = await tom.uploadFile('audio', bookId, content);

  expect(tom.files.contents.get(tom.transfers.getDownload(fileId).path)).toEqual(content);
  expect(tom.phone.requestLog).not.toContain(`GET /files/${fileId}`);
});

test('an upload for a book added offline starts after the book has synced', async () => {
  tom.phone.setOnline(false);
  const newBookId = await addTestBook(tom.phone);
  await tom.enqueueUpload('epub', newBookId, generateEpub());
  tom.phone.requestLog.length = 0;
  tom.phone.setOnline(true);
  await tom.waitForUploads();

  expect(tom.phone.requestLog.slice(0, 3)).toEqual([
    'POST /books',
    'GET /sync',
    `POST /books/${newBookId}/files`,
  ]);
});

test.each([
  ['a lost reply', dropResponse],
  ['a server error', () => createErrorResponse(500, 'server_error')],
  ["a captive portal's page", () => createHtmlResponse(200)],
])('an upload is retried after %s, and adds one track', async (_name, respond) => {
  interceptFirstChunk(respond);
  await tom.uploadFile('audio', bookId, generateTrack(MEGABYTE));

  expect(tom.phone.listRows('audio_tracks')).toHaveLength(1);
});

test('a refused upload keeps its cause and its file across a restart, and can be retried', async () => {
  interceptFirstChunk(() => createErrorResponse(413, 'quota_exceeded'));
  await tom.enqueueUpload('narration', bookId, generateTrack());
  await waitUntil(() => tom.uploads[0].status === 'failed');
  await tom.restartApp();
  expect(tom.uploads).toMatchObject([{ status: 'failed', failure: 'quota_exceeded' }]);

  await tom.transfers.retryUpload(tom.uploads[0].id);
  await tom.waitForUploads();
  expect(tom.phone.listRows('audio_tracks')).toMatchObject([{ kind: 'narration' }]);
});

test('cancelling a running upload deletes it on the device and on the server', async () => {
  const offsets = tom.recordChunkOffsets(1);
  const uploadId = await tom.enqueueUpload('audio', bookId, generateTrack(MEGABYTE));
  await waitUntil(() => offsets.length === 2);
  await tom.transfers.cancelUpload(uploadId);
  await tom.restartApp();

  expect(tom.uploads).toEqual([]);
  expect(tom.files.contents.size).toBe(0);
  expect(tom.phone.requestLog).toContain(`DELETE /uploads/${uploadId}`);
});

test('an unsent recording survives signing out, and is sent after signing in', async () => {
  tom.recordChunkOffsets(0);
  await tom.enqueueUpload('narration', bookId, generateTrack());
  await tom.phone.sessionManager.signOut();
  tom.recordChunkOffsets();
  await signIn(tom.phone, 'Tom');
  await waitUntil(() => tom.phone.tables.audio_tracks.size > 0);

  expect(tom.phone.listRows('audio_tracks')).toMatchObject([{ kind: 'narration' }]);
});

test('the upload of a deleted book is removed from the device', async () => {
  tom.phone.setOnline(false);
  await tom.enqueueUpload('audio', bookId, generateTrack());
  await deleteBook(mei.phone.context, bookId);
  tom.phone.setOnline(true);
  await waitUntil(() => tom.files.contents.size === 0);

  expect(tom.uploads).toEqual([]);
});

test('a cover picked offline shows at once', async () => {
  const content = generateJpeg();
  tom.phone.setOnline(false);
  await tom.enqueueUpload('cover', bookId, content);

  const path = tom.transfers.findImagePath(tom.transfers.findImageId('cover', bookId));
  expect(tom.files.contents.get(path)).toEqual(content);
});

test('a cover picked after an offline removal outlasts that removal', async () => {
  await tom.uploadFile('cover', bookId, generateJpeg());
  tom.phone.setOnline(false);
  await removeImage(tom.phone.context, tom.transfers, { kind: 'cover', ownerId: bookId });
  const imageId = await tom.enqueueUpload('cover', bookId, generateJpeg());
  tom.phone.setOnline(true);
  await tom.waitForUploads();
  await tom.phone.sync();

  expect(tom.phone.tables.books.get(bookId).cover_id).toBe(imageId);
});

test('only the first EPUB of a book without authors or a cover fills them in', async () => {
  async function attachEpubBy(author) {
    const book = tom.phone.tables.books.get(bookId);
    await attachEpub(
      { context: tom.phone.context, transfers: tom.transfers, book },
      {
        file: tom.writePickedFile(generateEpub()),
        authors: [author],
        cover: tom.writePickedFile(generateJpeg()),
      },
    );
    await tom.waitForUploads();
    return tom.phone.tables.books.get(bookId);
  }

  const filledBook = await attachEpubBy('Johanna Spyri');
  expect(filledBook).toMatchObject({ authors: ['Johanna Spyri'], cover_id: expect.any(String) });
  expect(await attachEpubBy('Unknown')).toEqual(filledBook);
});
