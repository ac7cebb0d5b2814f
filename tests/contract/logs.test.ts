import { randomUUID } from 'node:crypto';
import {
  anyTimestamp,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import {
  buildLog,
  createBook,
  createFamily,
  createLog,
  createOwner,
  deleteLog,
  editLog,
  fetchRows,
  fetchState,
} from './support/factories';

const hourMs = 60 * 60 * 1000;

let owner;
let member;
let stranger;
let book;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
  stranger = await createOwner();
});

beforeEach(async () => {
  book = await createBook(owner, { page_count: 200 });
});

async function fetchLogs() {
  return (await fetchRows(owner)).reading_logs.filter(({ book_id }) => book_id === book.id);
}

describe('POST /logs', () => {
  test('stores the log with its changed_at as created_at', async () => {
    const { changed_at, ...fields } = await createLog(member, book, { pages_to: 51 });
    const logs = await fetchLogs();
    expect(logs).toEqual([{ ...fields, group_id: null, created_at: anyTimestamp }]);
    expect(Date.parse(logs[0].created_at)).toBe(Date.parse(changed_at));
  });

  test('starts the book and sets its progress', async () => {
    await createLog(owner, book, { pages_to: 51 });
    expect(await fetchState(owner, book)).toMatchObject({
      status: 'reading',
      progress_pct: 25,
      last_read_on: '2024-03-10',
    });
  });

  test('finishes the book on its last page', async () => {
    await createLog(owner, book, { pages_to: 200 });
    expect(await fetchState(owner, book)).toMatchObject({ status: 'finished', progress_pct: 100 });
  });

  test("accepts today's date at UTC+14", async () => {
    const date = new Date(Date.now() + 14 * hourMs).toISOString().slice(0, 10);
    expectNoContent(await owner.post('/logs', buildLog(owner, book, { date })));
  });

  test('accepts any whole seconds from the reader', async () => {
    const log = buildLog(owner, book, { source: 'reader', seconds: 37 });
    expectNoContent(await owner.post('/logs', log));
  });

  test('keeps an edit when it is repeated', async () => {
    const log = await createLog(owner, book);
    await editLog(owner, log, { seconds: 600 });
    expectNoContent(await owner.post('/logs', log));
    expect(await fetchLogs()).toMatchObject([{ seconds: 600 }]);
  });

  test('does not restore a deleted log when it is repeated', async () => {
    const log = await createLog(owner, book);
    await deleteLog(owner, log);
    expectNoContent(await owner.post('/logs', log));
    expect(await fetchLogs()).toEqual([]);
  });

  test('accepts a repeat after its book was deleted', async () => {
    const log = await createLog(owner, book);
    await owner.delete(`/books/${book.id}`);
    expectNoContent(await owner.post('/logs', log));
    expect(await fetchLogs()).toEqual([]);
  });

  test('refuses a new log for a deleted book', async () => {
    await owner.delete(`/books/${book.id}`);
    expectError(await owner.post('/logs', buildLog(owner, book)), 404, 'not_found');
  });

  test('refuses to act for another member', async () => {
    expectError(await owner.post('/logs', buildLog(member, book)), 403, 'forbidden');
  });

  test("treats another family's book as missing", async () => {
    expectError(await stranger.post('/logs', buildLog(stranger, book)), 404, 'not_found');
  });

  test.each([
    ['seconds', 'out_of_range', 0],
    ['seconds', 'out_of_range', 36_060],
    ['seconds', 'invalid', 90],
    ['pages_to', 'out_of_range', 0],
    ['pages_to', 'out_of_range', 201],
    ['progress_pct', 'out_of_range', 101],
    ['date', 'future_date', '2999-01-01'],
    ['date', 'out_of_range', '1899-12-31'],
    ['date', 'invalid', '2024-02-30'],
    ['source', 'invalid', 'memory'],
  ])('reports %s as %s for %p', async (field, code, value) => {
    const reply = await owner.post('/logs', buildLog(owner, book, { [field]: value }));
    expectFieldErrors(reply, { [field]: code });
  });
});

describe('PATCH /logs/{log_id}', () => {
  test('changes only the fields that are sent', async () => {
    const log = await createLog(owner, book, { pages_to: 20 });
    const [previousRow] = await fetchLogs();
    expectNoContent(await editLog(owner, log, { date: '2024-03-09' }));
    expect(await fetchLogs()).toEqual([{ ...previousRow, date: '2024-03-09' }]);
  });

  test('derives progress again', async () => {
    await editLog(owner, await createLog(owner, book, { pages_to: 20 }), { pages_to: 100 });
    expect((await fetchState(owner, book)).progress_pct).toBe(50);
  });

  test('refuses a page beyond the book', async () => {
    const reply = await editLog(owner, await createLog(owner, book), { pages_to: 201 });
    expectFieldErrors(reply, { pages_to: 'out_of_range' });
  });

  test("refuses another member's log", async () => {
    const log = await createLog(member, book);
    expectError(await editLog(owner, log, { seconds: 60 }), 403, 'forbidden');
  });

  test('treats a deleted log as missing', async () => {
    const log = await createLog(owner, book);
    await deleteLog(owner, log);
    expectError(await editLog(owner, log, { seconds: 60 }), 404, 'not_found');
  });
});

describe('DELETE /logs/{log_id}', () => {
  test("restores the previous log's progress", async () => {
    await createLog(owner, book, { date: '2024-03-09', pages_to: 20 });
    expectNoContent(await deleteLog(owner, await createLog(owner, book, { pages_to: 100 })));
    expect(await fetchState(owner, book)).toMatchObject({
      progress_pct: 10,
      last_read_on: '2024-03-09',
    });
  });

  test('is safe to repeat', async () => {
    const log = await createLog(owner, book);
    await deleteLog(owner, log);
    expectNoContent(await deleteLog(owner, log));
  });

  test('needs member_id', async () => {
    expectFieldErrors(await owner.delete(`/logs/${randomUUID()}`), { member_id: 'required' });
  });

  test("refuses another member's log", async () => {
    expectError(await deleteLog(owner, await createLog(member, book)), 403, 'forbidden');
  });

  test("treats another family's log as missing", async () => {
    expectError(await deleteLog(stranger, await createLog(owner, book)), 404, 'not_found');
  });
});
