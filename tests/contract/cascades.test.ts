import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createBook,
  createFamily,
  fetchFamilyRows,
  fetchInviteCode,
  joinFamily,
  signUp,
} from '../../dev/demo/apiActions';
import { createExcerpt, publishShare, saveReview, uploadFile } from '../../dev/demo/contentActions';
import { buildEpub } from '../../dev/epub/buildEpub';
import { password } from './support/factories';
import { server } from './support/http';

const epubBytes = buildEpub({ chapters: [{ title: 'One', body: '<p>Once upon a time.</p>' }] });
const trackBytes = readFileSync(path.join(__dirname, '../fixtures/tone-5s.mp3'));

let owner;
let member;
let bookId;
let reviewId;
let excerptId;
let shareId;

function createAccount(displayName) {
  return signUp(server, { email: `${randomUUID()}@reed.example`, password, displayName });
}

async function fetchPublicStatus() {
  const headers = { Accept: 'application/json' };
  return (await server.fetch(new Request(`${server.url}/public/${shareId}`, { headers }))).status;
}

function deleteBook() {
  return owner.client.DELETE('/books/{book_id}', { params: { path: { book_id: bookId } } });
}

beforeEach(async () => {
  owner = await createFamily(await createAccount('Anna'), 'The Reeds');
  member = await joinFamily(await createAccount('Tom'), await fetchInviteCode(owner));
  bookId = await createBook(owner, { title: 'Matilda' });
  reviewId = await saveReview(member, bookId, { rating: 5 });
  excerptId = await createExcerpt(member, bookId, { text: 'Once upon a time.' });
  shareId = await publishShare(member, 'excerpt', excerptId);
  expect(await fetchPublicStatus()).toBe(200);
});

test('deleting a book sends tombstones for its files, reviews and excerpts', async () => {
  const epubId = await uploadFile(owner, bookId, {
    kind: 'epub',
    fileName: 'a.epub',
    bytes: epubBytes,
  });
  const trackId = await uploadFile(owner, bookId, {
    kind: 'audio',
    fileName: 'a.mp3',
    bytes: trackBytes,
  });
  const { data: shelfPage } = await member.client.GET('/sync');
  const { data: historyPage } = await member.client.GET('/sync', {
    params: { query: { cursor: shelfPage.cursor } },
  });

  await deleteBook();

  const { data } = await member.client.GET('/sync', {
    params: { query: { cursor: historyPage.cursor } },
  });
  expect(new Set(data.tombstones)).toEqual(
    new Set([
      { table: 'books', id: bookId },
      { table: 'epub_files', id: epubId },
      { table: 'audio_tracks', id: trackId },
      { table: 'reviews', id: reviewId },
      { table: 'excerpts', id: excerptId },
    ]),
  );
});

test('deleting a book revokes its shares', async () => {
  await deleteBook();
  expect(await fetchPublicStatus()).toBe(404);
});

test("a former member's reviews and excerpts are not sent", async () => {
  await member.client.POST('/family/leave');
  expect(await fetchFamilyRows(owner)).toMatchObject({ reviews: [], excerpts: [] });
});

test("a removed member's share stays revoked after rejoining", async () => {
  await owner.client.DELETE('/members/{member_id}', {
    params: { path: { member_id: member.memberId } },
  });
  await joinFamily(member, await fetchInviteCode(owner));
  expect(await fetchPublicStatus()).toBe(404);
  expect((await fetchFamilyRows(member)).excerpts).toMatchObject([
    { id: excerptId, share_id: null },
  ]);
});
