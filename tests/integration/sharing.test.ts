import { getShareState, listPublicItems } from '../../src/domain/sharing';
import { fetchPublicShare } from '../../src/features/reviews/fetchPublicShare';
import { addExcerpt, editExcerpt, removeExcerpt } from '../../src/sync/actions/excerptActions';
import { removeReview, writeReview } from '../../src/sync/actions/reviewActions';
import { publishItem, unshareItem } from '../../src/sync/actions/shareActions';
import { createTestFamily, dropResponse, syncPhones } from '../support/testFamily';
import { SERVER_URL } from '../support/TestPhone';

let backend;
let owner;
let member;
let bookId;

beforeEach(async () => {
  ({ backend, owner, member, bookId } = await createTestFamily());
});

function getReview() {
  return member.listRows('reviews')[0];
}

function getConfirmedTables() {
  return member.engine.confirmedData.getSnapshot().tables;
}

function getShareStatus(item) {
  return getShareState(member.tables, getConfirmedTables(), item).status;
}

function fetchShare(shareId) {
  return fetchPublicShare(backend.server.fetch, { serverUrl: SERVER_URL, shareId });
}

function saveReview(text = 'Lovely') {
  return writeReview(member.context, bookId, { rating: 5, text });
}

async function saveExcerpt() {
  const id = await addExcerpt(member.context, bookId, { text: 'The wind', location: '' });
  return member.tables.excerpts.get(id);
}

/** Resolves with the share id, without waiting for a sync. */
async function publishReview() {
  await publishItem(member.context, 'review', await saveReview());
  return getReview().share_id;
}

async function publishSyncedReview() {
  const shareId = await publishReview();
  await syncPhones(member);
  return shareId;
}

/** Runs `action`, and lets the server refuse the writes that it queues. */
async function refuseWrites(action) {
  backend.server.setMode('refusing');
  const result = await action();
  await syncPhones(member);
  backend.server.setMode('normal');
  expect(member.writes[0].status).toBe('failed');
  return result;
}

test('S3: an excerpt that is deleted offline stays deleted', async () => {
  const excerpt = await saveExcerpt();
  await syncPhones(member, owner);
  expect(owner.listRows('excerpts')).toHaveLength(1);

  member.setOnline(false);
  await removeExcerpt(member.context, excerpt);
  await member.restartApp();
  member.setOnline(true);
  await syncPhones(member, owner);

  expect([member.listRows('excerpts'), owner.listRows('excerpts')]).toEqual([[], []]);
});

test('a share is publishing until the server confirms it', async () => {
  member.setOnline(false);
  await publishReview();
  expect(getShareStatus(getReview())).toBe('publishing');

  member.setOnline(true);
  await syncPhones(member);
  expect(getShareStatus(getReview())).toBe('public');
});

test('an edit appears at the same link', async () => {
  const shareId = await publishSyncedReview();
  await saveReview('Even better');
  await publishItem(member.context, 'review', getReview().id);
  await syncPhones(member);
  expect(await fetchShare(shareId)).toMatchObject({ text: 'Even better' });
});

test('unsharing cancels a queued publish', async () => {
  member.setOnline(false);
  const shareId = await publishReview();
  await unshareItem(member.context, getReview());
  expect(getShareStatus(getReview())).toBe('private');

  member.setOnline(true);
  await syncPhones(member);
  expect(member.requestLog).not.toContain(`PUT /shares/${shareId}`);
});

test('unsharing revokes a publish whose reply was lost', async () => {
  member.interceptRequests(({ route, forward }) =>
    route.startsWith('PUT /shares') ? dropResponse(forward) : undefined,
  );
  const shareId = await publishSyncedReview();
  expect(await fetchShare(shareId)).not.toBeNull();

  await unshareItem(member.context, getReview());
  await syncPhones(member);
  expect(await fetchShare(shareId)).toBeNull();
});

test('a failed edit does not block unsharing', async () => {
  const shareId = await publishSyncedReview();
  await refuseWrites(() => saveReview('Refused'));
  await unshareItem(member.context, getReview());
  await syncPhones(member);
  expect(await fetchShare(shareId)).toBeNull();
});

test('a public item that is deleted offline is listed until the revoke syncs', async () => {
  await publishSyncedReview();
  const review = getReview();
  const listItems = () => listPublicItems(member.tables, getConfirmedTables(), review.member_id);
  member.setOnline(false);
  await removeReview(member.context, review);
  expect(listItems().map(getShareStatus)).toEqual(['revoking']);

  member.setOnline(true);
  await syncPhones(member);
  expect(listItems()).toEqual([]);
});

test('correcting a refused review sends it, then its queued publish', async () => {
  const shareId = await refuseWrites(publishReview);
  await saveReview('Corrected');
  await syncPhones(member);
  expect(await fetchShare(shareId)).toMatchObject({ text: 'Corrected' });
});

test('a review can be written after a refused deletion', async () => {
  await saveReview();
  await syncPhones(member);
  await refuseWrites(() => removeReview(member.context, getReview()));
  await saveReview('Second thoughts');
  await syncPhones(member, owner);
  expect(owner.listRows('reviews')).toMatchObject([{ text: 'Second thoughts' }]);
});

test('deleting a refused review empties the queue', async () => {
  await refuseWrites(publishReview);
  await removeReview(member.context, getReview());
  await syncPhones(member);
  expect([member.writes, member.listRows('reviews')]).toEqual([[], []]);
});

test('correcting a refused excerpt sends it', async () => {
  const excerpt = await refuseWrites(saveExcerpt);
  await editExcerpt(member.context, excerpt, { text: 'The fir trees', location: 'p. 3' });
  await syncPhones(member, owner);
  expect(owner.listRows('excerpts')).toMatchObject([{ text: 'The fir trees', location: 'p. 3' }]);
});

test('deleting a refused excerpt empties the queue', async () => {
  await removeExcerpt(member.context, await refuseWrites(saveExcerpt));
  await syncPhones(member);
  expect([member.writes, member.listRows('excerpts')]).toEqual([[], []]);
});

test('a public share is fetched without credentials', async () => {
  const shareId = await publishSyncedReview();
  const fetch = jest.fn(backend.server.fetch);
  await fetchPublicShare(fetch, { serverUrl: SERVER_URL, shareId });
  const [[request]] = fetch.mock.calls;
  expect([request.headers.get('Authorization'), request.credentials]).toEqual([null, 'omit']);
});

test('a reply that is not a valid share is rejected', async () => {
  const shareId = await publishSyncedReview();
  const share = await fetchShare(shareId);
  const fetch = async () => Response.json({ ...share, rating: 900 });
  await expect(fetchPublicShare(fetch, { serverUrl: SERVER_URL, shareId })).rejects.toMatchObject({
    reason: 'unexpected_reply',
  });
});
