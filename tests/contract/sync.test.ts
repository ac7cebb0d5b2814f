import {
  changeStatus,
  createAccount,
  createBook,
  createFamily,
  createLog,
  createOwner,
  deleteLog,
  editLog,
  fetchPage,
  joinFamily,
  pullChanges,
} from './support/factories';

const emptyRows = {
  families: [],
  members: [],
  books: [],
  reading_states: [],
  book_completions: [],
  epub_files: [],
  audio_tracks: [],
  reviews: [],
  excerpts: [],
  vocab_words: [],
  word_reviews: [],
  reading_logs: [],
};

describe('a full sync', () => {
  test('sends the shelf before the history', async () => {
    const owner = await createOwner();
    await createLog(owner, await createBook(owner), { progress_pct: 100 });
    const { pages } = await pullChanges(owner);
    const oneRow = [expect.any(Object)];
    expect(pages).toMatchObject([
      {
        is_reset: true,
        has_more: true,
        rows: {
          ...emptyRows,
          families: oneRow,
          members: oneRow,
          books: oneRow,
          reading_states: oneRow,
        },
      },
      {
        is_reset: false,
        has_more: false,
        rows: { ...emptyRows, book_completions: oneRow, reading_logs: oneRow },
      },
    ]);
  });

  test('has no tombstones', async () => {
    const owner = await createOwner();
    await owner.delete(`/books/${(await createBook(owner)).id}`);
    expect((await pullChanges(owner)).tombstones).toEqual([]);
  });

  test("has none of another family's rows", async () => {
    const [owner, stranger] = [await createOwner(), await createOwner()];
    await createLog(stranger, await createBook(stranger), { progress_pct: 100 });
    expect((await pullChanges(owner)).rows).toMatchObject({
      ...emptyRows,
      families: [{ owner_id: owner.memberId }],
      members: [{ id: owner.memberId }],
    });
  });

  test('includes a row that changes between its pages', async () => {
    const owner = await createOwner();
    const book = await createBook(owner);
    const log = await createLog(owner, book);
    const firstPage = await fetchPage(owner);
    await editLog(owner, log, { seconds: 60 });

    const remainder = await pullChanges(owner, firstPage.cursor);

    expect(remainder.rows.reading_logs).toMatchObject([{ id: log.id, seconds: 60 }]);
  });
});

describe('an incremental sync', () => {
  test('is one empty page when nothing changed', async () => {
    const owner = await createOwner();
    const { cursor } = await pullChanges(owner);
    expect(await fetchPage(owner, cursor)).toEqual({
      member_id: owner.memberId,
      cursor: expect.any(String),
      has_more: false,
      is_reset: false,
      rows: emptyRows,
      tombstones: [],
    });
  });

  test('sends only the rows that changed', async () => {
    const { owner, member } = await createFamily();
    await createBook(owner);
    const { cursor } = await pullChanges(member);
    const book = await createBook(owner);
    expect((await pullChanges(member, cursor)).rows).toMatchObject({
      ...emptyRows,
      books: [{ id: book.id }],
    });
  });

  test('sends a tombstone for a deleted log', async () => {
    const owner = await createOwner();
    const log = await createLog(owner, await createBook(owner));
    const { cursor } = await pullChanges(owner);
    await deleteLog(owner, log);
    expect((await pullChanges(owner, cursor)).tombstones).toEqual([
      { table: 'reading_logs', id: log.id },
    ]);
  });

  test('sends a tombstone for a deleted book and for each of its rows', async () => {
    const owner = await createOwner();
    const book = await createBook(owner);
    const log = await createLog(owner, book, { progress_pct: 100 });
    const { cursor } = await pullChanges(owner);
    await owner.delete(`/books/${book.id}`);
    expect(new Set((await pullChanges(owner, cursor)).tombstones)).toEqual(
      new Set([
        { table: 'books', id: book.id },
        { table: 'reading_states', id: `${owner.memberId}:${book.id}` },
        { table: 'book_completions', id: `${owner.memberId}:${book.id}:0` },
        { table: 'reading_logs', id: log.id },
      ]),
    );
  });

  test('sends no tombstone for a completion that was created again', async () => {
    const owner = await createOwner();
    const book = await createBook(owner);
    const { cursor } = await pullChanges(owner);
    await changeStatus(owner, book, { status: 'finished', changed_at: '2024-03-10T19:00:00Z' });
    await changeStatus(owner, book, { status: 'reading', changed_at: '2024-03-10T19:01:00Z' });
    await changeStatus(owner, book, { status: 'finished', changed_at: '2024-03-10T19:02:00Z' });
    const { rows, tombstones } = await pullChanges(owner, cursor);
    expect(rows.book_completions).toHaveLength(1);
    expect(tombstones).toEqual([]);
  });

  test('sends a renewed invite code to the owner only', async () => {
    const { owner, member } = await createFamily();
    const [ownerSync, memberSync] = [await pullChanges(owner), await pullChanges(member)];
    await owner.post('/family/invite-code');
    const [{ invite_code }] = (await pullChanges(owner, ownerSync.cursor)).rows.families;
    expect(invite_code).toEqual(expect.any(String));
    expect(JSON.stringify(await pullChanges(member, memberSync.cursor))).not.toContain(invite_code);
  });
});

describe('a full sync starts', () => {
  test.each([
    ['someone joins', async ({ owner }) => joinFamily(await createAccount(), owner)],
    ['a member leaves', ({ member }) => member.post('/family/leave')],
    ['a member is removed', ({ owner, member }) => owner.delete(`/members/${member.memberId}`)],
    [
      'ownership changes',
      ({ owner, member }) => owner.put('/family/owner', { member_id: member.memberId }),
    ],
  ])('after %s', async (_description, changeMembership) => {
    const family = await createFamily();
    const book = await createBook(family.owner);
    const { cursor } = await pullChanges(family.owner);
    await changeMembership(family);
    expect(await pullChanges(family.owner, cursor)).toMatchObject({
      isReset: true,
      rows: { books: [{ id: book.id }] },
    });
  });

  test('for an unreadable cursor', async () => {
    expect((await fetchPage(await createOwner(), 'unreadable')).is_reset).toBe(true);
  });

  test("for another family's cursor", async () => {
    const { cursor } = await pullChanges(await createOwner());
    expect((await fetchPage(await createOwner(), cursor)).is_reset).toBe(true);
  });
});
