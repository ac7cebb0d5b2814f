import { EMPTY_POSITION } from '../../src/domain/position';
import { anyTimestamp, expectError, expectFieldErrors } from './support/assertions';
import {
  buildStatusChange,
  changeStatus,
  createBook,
  createFamily,
  createLog,
  createOwner,
  fetchRows,
  fetchState,
} from './support/factories';

const laterTimestamp = '2024-03-12T19:00:00Z';

let owner;
let member;
let book;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
});

beforeEach(async () => {
  book = await createBook(owner);
});

async function fetchCompletions() {
  return (await fetchRows(owner)).book_completions.filter(({ book_id }) => book_id === book.id);
}

test("a status change creates the member's state only", async () => {
  await changeStatus(member, book);
  expect(await fetchState(owner, book)).toBeUndefined();
  expect(await fetchState(member, book)).toEqual({
    ...EMPTY_POSITION,
    id: `${member.memberId}:${book.id}`,
    member_id: member.memberId,
    book_id: book.id,
    status: 'reading',
    progress_pct: 0,
    read_index: 0,
    last_read_on: null,
    started_at: anyTimestamp,
    finished_at: null,
    status_updated_at: anyTimestamp,
  });
});

test('finishing twice creates one completion', async () => {
  await changeStatus(owner, book, { status: 'finished' });
  await changeStatus(owner, book, { status: 'finished' });
  expect(await fetchCompletions()).toEqual([
    {
      id: `${owner.memberId}:${book.id}:0`,
      member_id: owner.memberId,
      book_id: book.id,
      read_index: 0,
      date: '2024-03-10',
    },
  ]);
});

test('correcting a finished status deletes the completion', async () => {
  await changeStatus(owner, book, { status: 'finished' });
  await changeStatus(owner, book, { changed_at: laterTimestamp });
  expect(await fetchCompletions()).toEqual([]);
});

test('reading again keeps the completion and resets progress', async () => {
  await changeStatus(owner, book, { status: 'finished' });
  await changeStatus(owner, book, { read_index: 1, changed_at: laterTimestamp });
  expect(await fetchCompletions()).toMatchObject([{ read_index: 0 }]);
  expect(await fetchState(owner, book)).toMatchObject({ read_index: 1, progress_pct: 0 });
});

test('an older change that arrives later is ignored', async () => {
  await changeStatus(owner, book, { status: 'paused', changed_at: laterTimestamp });
  await changeStatus(owner, book, { status: 'reading' });
  expect((await fetchState(owner, book)).status).toBe('paused');
});

test('changed_at is compared as an instant, whatever its offset', async () => {
  await changeStatus(owner, book, { status: 'paused', changed_at: '2024-03-10T19:00:00Z' });
  await changeStatus(owner, book, { status: 'reading', changed_at: '2024-03-10T20:00:00+08:00' });
  expect((await fetchState(owner, book)).status).toBe('paused');
});

test("changed_at is clamped to the server's clock", async () => {
  await changeStatus(owner, book, { changed_at: '2999-01-01T00:00:00Z' });
  const { status_updated_at } = await fetchState(owner, book);
  expect(Date.parse(status_updated_at)).toBeLessThanOrEqual(Date.now());
});

test("a new page_count changes every member's progress", async () => {
  await createLog(member, book, { pages_to: 50 });
  await owner.patch(`/books/${book.id}`, { member_id: owner.memberId, page_count: 100 });
  expect((await fetchState(member, book)).progress_pct).toBe(50);
});

test.each([
  ['status', 'invalid', 'abandoned'],
  ['status', 'required', undefined],
  ['read_index', 'out_of_range', -1],
  ['read_index', 'out_of_range', 10_001],
  ['date', 'future_date', '2999-01-01'],
  ['changed_at', 'invalid', 'yesterday'],
])('%s is reported as %s for %p', async (field, code, value) => {
  const change = buildStatusChange(owner, { [field]: value });
  expectFieldErrors(await owner.put(`/books/${book.id}/state`, change), { [field]: code });
});

test("the owner cannot change another adult's status", async () => {
  const reply = await owner.put(`/books/${book.id}/state`, buildStatusChange(member));
  expectError(reply, 403, 'forbidden');
});

test("another family's book is treated as missing", async () => {
  const stranger = await createOwner();
  const reply = await stranger.put(`/books/${book.id}/state`, buildStatusChange(stranger));
  expectError(reply, 404, 'not_found');
});
