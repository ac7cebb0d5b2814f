import {
  anyTimestamp,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import {
  buildBook,
  createBook,
  createFamily,
  createLog,
  createOwner,
  fetchRows,
} from './support/factories';

let owner;
let member;
let stranger;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
  stranger = await createOwner();
});

async function fetchBooksWithId(book) {
  return (await fetchRows(owner)).books.filter(({ id }) => id === book.id);
}

function editBook(caller, book, changes) {
  return caller.patch(`/books/${book.id}`, { member_id: caller.memberId, ...changes });
}

describe('POST /books', () => {
  test("puts the book on the family's shelf", async () => {
    const { member_id, ...fields } = await createBook(member);
    expect(await fetchBooksWithId(fields)).toEqual([
      {
        ...fields,
        added_by_id: member_id,
        is_archived: false,
        cover_id: null,
        created_at: anyTimestamp,
      },
    ]);
  });

  test('stores an ISBN-10 as 13 digits', async () => {
    const book = await createBook(owner, { isbn: '0-306-40615-2' });
    expect(await fetchBooksWithId(book)).toMatchObject([{ isbn: '9780306406157' }]);
  });

  test('counts the title in code points', async () => {
    const book = await createBook(owner, { title: '𠮷'.repeat(300) });
    expect(await fetchBooksWithId(book)).toMatchObject([{ title: book.title }]);
  });

  test('keeps an edit when it is repeated', async () => {
    const book = await createBook(owner);
    await editBook(owner, book, { title: 'The BFG' });
    expectNoContent(await owner.post('/books', book));
    expect(await fetchBooksWithId(book)).toMatchObject([{ title: 'The BFG' }]);
  });

  test('does not restore a deleted book when it is repeated', async () => {
    const book = await createBook(owner);
    await owner.delete(`/books/${book.id}`);
    expectNoContent(await owner.post('/books', book));
    expect(await fetchBooksWithId(book)).toEqual([]);
  });

  test("refuses the id of another family's book", async () => {
    const { id } = await createBook(owner);
    expectFieldErrors(await stranger.post('/books', buildBook(stranger, { id })), {
      id: 'invalid',
    });
  });

  test('refuses to act for another member', async () => {
    expectError(await member.post('/books', buildBook(owner)), 403, 'forbidden');
  });

  test.each([
    ['id', 'invalid', 'not-a-uuid'],
    ['member_id', 'required', undefined],
    ['title', 'required', ' '],
    ['title', 'too_long', 'x'.repeat(301)],
    ['authors', 'too_many', Array.from({ length: 11 }, (_, index) => `Author ${index}`)],
    ['authors', 'too_long', ['x'.repeat(121)]],
    ['isbn', 'invalid', '9780306406158'],
    ['description', 'too_long', 'x'.repeat(4001)],
    ['page_count', 'out_of_range', 0],
    ['page_count', 'out_of_range', 20_001],
    ['page_count', 'invalid', 1.5],
  ])('reports %s as %s (case %#)', async (field, code, value) => {
    const reply = await owner.post('/books', buildBook(owner, { [field]: value }));
    expectFieldErrors(reply, { [field]: code });
  });
});

describe('PATCH /books/{book_id}', () => {
  test('changes only the fields that are sent', async () => {
    const book = await createBook(member);
    const [previousRow] = await fetchBooksWithId(book);
    expectNoContent(await editBook(member, book, { is_archived: true, page_count: null }));
    expect(await fetchBooksWithId(book)).toEqual([
      { ...previousRow, is_archived: true, page_count: null },
    ]);
  });

  test("lets the owner edit another member's book", async () => {
    expectNoContent(await editBook(owner, await createBook(member), { title: 'The BFG' }));
  });

  test('refuses a member who is neither the owner nor the adder', async () => {
    expectError(await editBook(member, await createBook(owner), { title: 'x' }), 403, 'forbidden');
  });

  test('refuses a blank title', async () => {
    const reply = await editBook(owner, await createBook(owner), { title: '' });
    expectFieldErrors(reply, { title: 'required' });
  });

  test("treats another family's book as missing", async () => {
    expectError(
      await editBook(stranger, await createBook(owner), { title: 'x' }),
      404,
      'not_found',
    );
  });
});

describe('DELETE /books/{book_id}', () => {
  test("deletes every member's states, completions and logs", async () => {
    const book = await createBook(member);
    await createLog(owner, book, { progress_pct: 100 });
    expectNoContent(await member.delete(`/books/${book.id}`));
    expect(JSON.stringify(await fetchRows(owner))).not.toContain(book.id);
  });

  test('refuses a member who is neither the owner nor the adder', async () => {
    const book = await createBook(owner);
    expectError(await member.delete(`/books/${book.id}`), 403, 'forbidden');
  });

  test("treats another family's book as missing", async () => {
    const book = await createBook(owner);
    expectError(await stranger.delete(`/books/${book.id}`), 404, 'not_found');
  });
});
