import { randomUUID } from 'node:crypto';
import {
  anyTimestamp,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import { createBook, createFamily, fetchRows, pullChanges } from './support/factories';

const reading = {
  pinyin: 'shū',
  tone: 1,
  syllables: [{ pinyin: 'shū', tone: 1 }],
  definitions: ['book'],
};
const pendingFields = {
  readings: [],
  chosen_reading_index: null,
  definition: '',
  is_definition_pending: true,
};

let owner;
let member;
let book;
let key;
let wordId;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
});

beforeEach(async () => {
  book = await createBook(member);
  key = { member_id: member.memberId, book_id: book.id, headword: '书' };
  wordId = `${member.memberId}:${book.id}:书`;
});

function buildWord(overrides = {}) {
  return {
    ...key,
    book_title: 'Title on the device',
    lang: 'zh',
    readings: [reading],
    chosen_reading_index: 0,
    definition: 'book',
    is_definition_pending: false,
    context: '我在看书。',
    epub_cfi: null,
    epub_file_id: null,
    changed_at: '2024-03-10T19:00:00Z',
    ...overrides,
  };
}

async function saveWord(overrides = {}) {
  expectNoContent(await member.put('/words', buildWord(overrides)));
}

async function deleteWord() {
  expectNoContent(await member.delete(`/words?${new URLSearchParams(key)}`));
}

function buildReview(overrides = {}) {
  return {
    id: randomUUID(),
    member_id: member.memberId,
    word_id: wordId,
    result: 'known',
    reviewed_at: '2024-03-11T19:00:00Z',
    ...overrides,
  };
}

async function createReview(review = buildReview()) {
  expectNoContent(await member.post('/word-reviews', review));
  return review;
}

async function fetchWord() {
  return (await fetchRows(member)).vocab_words.find(({ id }) => id === wordId);
}

async function fetchReviews() {
  return (await fetchRows(member)).word_reviews.filter(({ word_id }) => word_id === wordId);
}

describe('PUT /words', () => {
  test("creates the word with the server's book title", async () => {
    await saveWord();
    const { changed_at: _changedAt, ...fields } = buildWord({ book_title: 'Matilda' });
    expect(await fetchWord()).toEqual({ ...fields, id: wordId, created_at: anyTimestamp });
  });

  test('keeps created_at when the word is saved again', async () => {
    await saveWord();
    const { created_at } = await fetchWord();
    await saveWord({ definition: 'letter', changed_at: '2024-03-12T19:00:00Z' });
    expect(await fetchWord()).toMatchObject({ definition: 'letter', created_at });
  });

  test('does not replace a definition with a pending one', async () => {
    await saveWord();
    await saveWord({ ...pendingFields, context: '家书抵万金。' });
    expect(await fetchWord()).toMatchObject({
      definition: 'book',
      is_definition_pending: false,
      context: '家书抵万金。',
    });
  });

  test("uses the request's title for a deleted book", async () => {
    await member.delete(`/books/${book.id}`);
    await saveWord();
    expect((await fetchWord()).book_title).toBe('Title on the device');
  });

  test.each([
    [{ headword: ' ' }, { headword: 'required' }],
    [{ lang: 'fr' }, { lang: 'invalid' }],
    [{ chosen_reading_index: 1 }, { chosen_reading_index: 'out_of_range' }],
    [{ context: 'x'.repeat(2001) }, { context: 'too_long' }],
  ])('refuses invalid input %#', async (overrides, expectedErrors) => {
    expectFieldErrors(await member.put('/words', buildWord(overrides)), expectedErrors);
  });

  test('refuses an unknown book', async () => {
    expectError(await member.put('/words', buildWord({ book_id: randomUUID() })), 404, 'not_found');
  });

  test("refuses another member's word", async () => {
    expectError(await owner.put('/words', buildWord()), 403, 'forbidden');
  });
});

describe('PATCH /words', () => {
  test('with a definition clears is_definition_pending', async () => {
    await saveWord(pendingFields);
    expectNoContent(await member.patch('/words', { ...key, definition: '' }));
    expect((await fetchWord()).is_definition_pending).toBe(false);
  });

  test('does not create a missing word', async () => {
    expectNoContent(await member.patch('/words', { ...key, definition: 'book' }));
    expect(await fetchWord()).toBeUndefined();
  });
});

describe('POST /word-reviews', () => {
  test('stores a repeated request once', async () => {
    await saveWord();
    const review = await createReview();
    await createReview(review);
    expect(await fetchReviews()).toEqual([{ ...review, reviewed_at: anyTimestamp }]);
  });

  test('drops the review of a deleted word', async () => {
    await saveWord();
    await deleteWord();
    await createReview();
    expect(await fetchReviews()).toEqual([]);
  });

  test("does not find another member's word", async () => {
    await saveWord();
    const review = buildReview({ member_id: owner.memberId });
    expectError(await owner.post('/word-reviews', review), 404, 'not_found');
  });
});

describe('sync', () => {
  test('sends the tombstones of a deleted word and its reviews to its member', async () => {
    await saveWord();
    const review = await createReview();
    const { cursor } = await pullChanges(member);
    await deleteWord();
    expect(new Set((await pullChanges(member, cursor)).tombstones)).toEqual(
      new Set([
        { table: 'vocab_words', id: wordId },
        { table: 'word_reviews', id: review.id },
      ]),
    );
  });

  test('sends no word or review to another member', async () => {
    await saveWord();
    await createReview();
    expect(await fetchRows(owner)).toMatchObject({ vocab_words: [], word_reviews: [] });
  });

  test('sends no tombstone of a word or review to another member', async () => {
    await saveWord();
    await createReview();
    const { cursor } = await pullChanges(owner);
    await deleteWord();
    expect((await pullChanges(owner, cursor)).tombstones).toEqual([]);
  });

  test("keeps a deleted book's word, with the book's last title", async () => {
    await saveWord();
    await member.patch(`/books/${book.id}`, { member_id: member.memberId, title: '玛蒂尔达' });
    await member.delete(`/books/${book.id}`);
    expect(await fetchWord()).toMatchObject({ book_id: book.id, book_title: '玛蒂尔达' });
  });
});
