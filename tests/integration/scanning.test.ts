import { addScannedBook, retryUnmatchedIsbns } from '../../src/features/catalog/addScannedBook';
import { UnmatchedIsbnStore } from '../../src/features/catalog/UnmatchedIsbnStore';
import { undoAddBook } from '../../src/sync/actions/bookActions';
import {
  addTestBook,
  createErrorResponse,
  createTestFamily,
  dropResponse,
  syncPhones,
} from '../support/testFamily';
import { SERVER_URL } from '../support/TestPhone';

const MATILDA = '9780141301068';
const UNKNOWN_ISBN = '9780306406157';

function openStore(phone, serverUrl = SERVER_URL, memberId = phone.engine.memberId) {
  return new UnmatchedIsbnStore(phone.device.storage, serverUrl, memberId);
}

function scanIsbn(phone, isbn) {
  const scannedAt = phone.device.clock.getNow().toISOString();
  return addScannedBook(phone.context, openStore(phone), { isbn, scannedAt });
}

async function retryStoredIsbns(phone) {
  const store = openStore(phone);
  return retryUnmatchedIsbns(phone.context, store, await store.loadEntries());
}

describe('addScannedBook', () => {
  test('a catalog book is added as a paper copy', async () => {
    const { owner } = await createTestFamily();
    const { bookId } = await scanIsbn(owner, MATILDA);
    expect(owner.tables.books.get(bookId)).toMatchObject({
      title: 'Matilda',
      authors: ['Roald Dahl'],
      isbn: MATILDA,
      has_paper_copy: true,
    });
  });

  test('an ISBN on the shelf is recognised offline', async () => {
    const { owner } = await createTestFamily();
    await addTestBook(owner, { isbn: UNKNOWN_ISBN });
    owner.setOnline(false);
    expect(await scanIsbn(owner, UNKNOWN_ISBN)).toMatchObject({ status: 'duplicate' });
  });

  test('a title that was typed earlier is skipped', async () => {
    const { owner } = await createTestFamily();
    await addTestBook(owner, { title: 'matilda' });
    expect(await scanIsbn(owner, MATILDA)).toMatchObject({ status: 'duplicate' });
  });

  test('a scan is stored before its lookup is sent', async () => {
    const { owner } = await createTestFamily();
    let storedEntries;
    owner.interceptRequests(async () => {
      storedEntries ??= await openStore(owner).loadEntries();
    });
    await scanIsbn(owner, MATILDA);
    expect(storedEntries).toMatchObject([{ isbn: MATILDA }]);
  });

  test('an unmatched ISBN is hidden from another member and another server', async () => {
    const { owner, member } = await createTestFamily();
    await scanIsbn(owner, UNKNOWN_ISBN);
    expect(await openStore(owner).loadEntries()).toHaveLength(1);
    expect(await openStore(owner, SERVER_URL, member.engine.memberId).loadEntries()).toEqual([]);
    expect(await openStore(owner, 'https://other.test').loadEntries()).toEqual([]);
  });
});

describe('retryUnmatchedIsbns', () => {
  test('offline scans become books, and only the unknown ISBN stays', async () => {
    const { owner } = await createTestFamily();
    owner.setOnline(false);
    await scanIsbn(owner, MATILDA);
    await scanIsbn(owner, UNKNOWN_ISBN);
    owner.setOnline(true);

    expect(await retryStoredIsbns(owner)).toEqual({ addedCount: 1, isComplete: true });
    expect(await openStore(owner).loadEntries()).toMatchObject([
      { isbn: UNKNOWN_ISBN, reason: 'not_found' },
    ]);
  });

  test('a failed request leaves the entry as it was', async () => {
    const { owner } = await createTestFamily();
    await scanIsbn(owner, UNKNOWN_ISBN);
    owner.interceptRequests(() => createErrorResponse(500, 'server_error'));

    expect(await retryStoredIsbns(owner)).toEqual({ addedCount: 0, isComplete: false });
    expect(await openStore(owner).loadEntries()).toMatchObject([{ reason: 'not_found' }]);
  });
});

describe('undoAddBook', () => {
  test('online, the book is deleted on the server', async () => {
    const { owner, member, bookId } = await createTestFamily();
    await undoAddBook(member.context, bookId);
    await owner.sync();
    expect(owner.listRows('books')).toEqual([]);
  });

  test('offline, an unsent book is discarded', async () => {
    const { owner } = await createTestFamily();
    owner.setOnline(false);
    const bookId = await addTestBook(owner);
    await undoAddBook(owner.context, bookId);
    expect(owner.tables.books.has(bookId)).toBe(false);
    expect(owner.writes).toEqual([]);
  });

  test('offline, a book whose create reply was lost stays off the shelf after a sync', async () => {
    const { owner, member } = await createTestFamily();
    owner.interceptRequests(({ forward }) => dropResponse(forward));
    const bookId = await addTestBook(owner);
    await owner.sync();
    owner.setOnline(false);

    await undoAddBook(owner.context, bookId);
    owner.interceptRequests(undefined);
    owner.setOnline(true);
    await syncPhones(owner, member);

    expect(member.tables.books.get(bookId).is_archived).toBe(true);
  });

  test('offline, a synced book is archived', async () => {
    const { member, bookId } = await createTestFamily();
    member.setOnline(false);
    expect(await undoAddBook(member.context, bookId)).toBe('archived');
    expect(member.tables.books.get(bookId).is_archived).toBe(true);
  });
});
