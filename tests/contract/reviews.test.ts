import { randomBytes, randomUUID } from 'node:crypto';
import {
  anyTimestamp,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import { createBook, createFamily, createOwner, fetchRows } from './support/factories';
import { server } from './support/http';

const changedAt = '2024-03-10T19:00:00Z';

let owner;
let member;
let stranger;
let book;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
  stranger = await createOwner();
});

beforeEach(async () => {
  book = await createBook(owner);
});

async function fetchBookRows(table) {
  return (await fetchRows(owner))[table].filter(({ book_id }) => book_id === book.id);
}

function putReview(caller, overrides = {}) {
  const body = { member_id: caller.memberId, rating: 4, text: 'Funny', changed_at: changedAt };
  return caller.put(`/books/${book.id}/review`, { ...body, ...overrides });
}

function buildExcerpt(caller, overrides = {}) {
  const ids = { id: randomUUID(), member_id: caller.memberId, book_id: book.id };
  return { ...ids, text: 'Never do anything by halves', changed_at: changedAt, ...overrides };
}

async function createExcerpt(caller) {
  const excerpt = buildExcerpt(caller);
  expectNoContent(await caller.post('/excerpts', excerpt));
  return excerpt;
}

function deleteExcerpt(caller, excerpt) {
  return caller.delete(`/excerpts/${excerpt.id}?member_id=${caller.memberId}`);
}

function createShareId() {
  return randomBytes(32).toString('hex');
}

function putShare(caller, shareId, excerpt) {
  const body = { member_id: caller.memberId, kind: 'excerpt', item_id: excerpt.id };
  return caller.put(`/shares/${shareId}`, body);
}

function deleteShare(caller, shareId) {
  return caller.delete(`/shares/${shareId}?member_id=${caller.memberId}`);
}

async function createPublicExcerpt(caller) {
  const excerpt = await createExcerpt(caller);
  const shareId = createShareId();
  expectNoContent(await putShare(caller, shareId, excerpt));
  return { excerpt, shareId };
}

async function fetchPublicShare(shareId) {
  const headers = { Accept: 'application/json' };
  const response = await server.fetch(new Request(`${server.url}/public/${shareId}`, { headers }));
  return { status: response.status, body: await response.json() };
}

async function expectNoLongerShared(shareId) {
  expectError(await fetchPublicShare(shareId), 404, 'no_longer_shared');
}

describe('reviews', () => {
  test('a second review of the same book replaces the first', async () => {
    await putReview(member);
    expectNoContent(await putReview(member, { rating: 5, changed_at: '2024-03-11T19:00:00Z' }));
    expect(await fetchBookRows('reviews')).toMatchObject([
      { id: `${member.memberId}:${book.id}`, rating: 5, share_id: null },
    ]);
  });

  test('a write from before the last edit is ignored', async () => {
    await putReview(member);
    expectNoContent(await putReview(member, { rating: 1, changed_at: '2024-03-09T19:00:00Z' }));
    expect(await fetchBookRows('reviews')).toMatchObject([{ rating: 4 }]);
  });

  test('the text limit counts code points', async () => {
    expectNoContent(await putReview(member, { text: '📚'.repeat(5000) }));
    expectFieldErrors(await putReview(member, { text: '📚'.repeat(5001) }), { text: 'too_long' });
  });

  test.each([0, 6])('a rating of %d is refused', async (rating) => {
    expectFieldErrors(await putReview(member, { rating }), { rating: 'out_of_range' });
  });

  test('a deleted review can be written again', async () => {
    await putReview(member);
    expectNoContent(await member.delete(`/books/${book.id}/review?member_id=${member.memberId}`));
    expect(await fetchBookRows('reviews')).toEqual([]);
    await putReview(member);
    expect(await fetchBookRows('reviews')).toHaveLength(1);
  });
});

describe('excerpts', () => {
  test('an edit changes only the fields that it sends', async () => {
    const excerpt = await createExcerpt(member);
    const changes = { member_id: member.memberId, location: 'p. 12' };
    expectNoContent(await member.patch(`/excerpts/${excerpt.id}`, changes));
    expect(await fetchBookRows('excerpts')).toMatchObject([
      { text: excerpt.text, location: 'p. 12' },
    ]);
  });

  test('blank text is refused', async () => {
    const reply = await member.post('/excerpts', buildExcerpt(member, { text: ' ' }));
    expectFieldErrors(reply, { text: 'required' });
  });

  test('a repeated create does not restore a deleted excerpt', async () => {
    const excerpt = await createExcerpt(member);
    await deleteExcerpt(member, excerpt);
    expectNoContent(await member.post('/excerpts', excerpt));
    expect(await fetchBookRows('excerpts')).toEqual([]);
  });

  test('only the author deletes an excerpt', async () => {
    expectError(await deleteExcerpt(owner, await createExcerpt(member)), 403, 'forbidden');
  });
});

describe('shares', () => {
  test('a public share holds the title, the content and the name only', async () => {
    const { excerpt, shareId } = await createPublicExcerpt(member);
    expect((await fetchPublicShare(shareId)).body).toEqual({
      share_id: shareId,
      kind: 'excerpt',
      book_title: 'Matilda',
      text: excerpt.text,
      rating: null,
      author_name: 'Tom',
      created_at: anyTimestamp,
    });
  });

  test('a revoked id is never published again', async () => {
    const { excerpt, shareId } = await createPublicExcerpt(member);
    expectNoContent(await deleteShare(member, shareId));
    expectNoContent(await putShare(member, shareId, excerpt));
    await expectNoLongerShared(shareId);
  });

  test('a revoke that arrives before its publish wins', async () => {
    const shareId = createShareId();
    expectNoContent(await deleteShare(member, shareId));
    expectNoContent(await putShare(member, shareId, await createExcerpt(member)));
    await expectNoLongerShared(shareId);
  });

  test('publishing under a new id revokes the previous id', async () => {
    const { excerpt, shareId } = await createPublicExcerpt(member);
    expectNoContent(await putShare(member, createShareId(), excerpt));
    await expectNoLongerShared(shareId);
  });

  test('deleting the item revokes its share', async () => {
    const { excerpt, shareId } = await createPublicExcerpt(member);
    await deleteExcerpt(member, excerpt);
    await expectNoLongerShared(shareId);
  });

  test('deleting the book revokes its shares', async () => {
    const { shareId } = await createPublicExcerpt(member);
    await owner.delete(`/books/${book.id}`);
    await expectNoLongerShared(shareId);
  });

  test('nobody publishes another member’s item', async () => {
    const excerpt = await createExcerpt(member);
    expectError(await putShare(owner, createShareId(), excerpt), 403, 'forbidden');
    expectError(await putShare(stranger, createShareId(), excerpt), 404, 'not_found');
  });

  test('nobody overwrites another member’s share', async () => {
    const { shareId } = await createPublicExcerpt(member);
    expectError(await putShare(owner, shareId, await createExcerpt(owner)), 403, 'forbidden');
    expect((await fetchPublicShare(shareId)).body.author_name).toBe('Tom');
  });

  test('nobody revokes another member’s share', async () => {
    const { shareId } = await createPublicExcerpt(member);
    expectError(await deleteShare(owner, shareId), 403, 'forbidden');
    expectError(await deleteShare(stranger, shareId), 404, 'not_found');
    expect((await fetchPublicShare(shareId)).status).toBe(200);
  });
});
