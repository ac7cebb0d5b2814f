import { randomUUID } from 'node:crypto';
import { expectNoContent } from './assertions';
import { anonymous, createClient } from './http';

export const password = 'lantern-by-the-window';

export function buildSignUp(overrides = {}) {
  return { email: `${randomUUID()}@reed.example`, password, display_name: 'Anna', ...overrides };
}

export async function createAccount(overrides = {}) {
  const { status, body } = await anonymous.post('/auth/signup', buildSignUp(overrides));
  expect(status).toBe(201);
  return {
    ...createClient(body.access_token),
    account: body.account,
    refreshToken: body.refresh_token,
  };
}

export async function createOwner() {
  const caller = await createAccount();
  const { status, body } = await caller.post('/family', { name: 'The Reeds' });
  expect(status).toBe(201);
  return { ...caller, memberId: body.member_id };
}

export async function joinFamily(caller, owner) {
  const { invite_code } = await fetchFamily(owner);
  const { status, body } = await caller.post('/family/join', { invite_code });
  expect(status).toBe(200);
  return { ...caller, memberId: body.member_id };
}

export async function createFamily() {
  const owner = await createOwner();
  const member = await joinFamily(await createAccount({ display_name: 'Tom' }), owner);
  return { owner, member };
}

export function buildBook(caller, overrides = {}) {
  return {
    id: randomUUID(),
    member_id: caller.memberId,
    title: 'Matilda',
    authors: ['Roald Dahl'],
    isbn: null,
    description: '',
    page_count: 200,
    has_paper_copy: true,
    ...overrides,
  };
}

export async function createBook(caller, overrides = {}) {
  const book = buildBook(caller, overrides);
  expectNoContent(await caller.post('/books', book));
  return book;
}

export function buildStatusChange(caller, overrides = {}) {
  return {
    member_id: caller.memberId,
    status: 'reading',
    read_index: 0,
    date: '2024-03-10',
    changed_at: '2024-03-10T19:00:00Z',
    ...overrides,
  };
}

export async function changeStatus(caller, book, overrides = {}) {
  const change = buildStatusChange(caller, overrides);
  expectNoContent(await caller.put(`/books/${book.id}/state`, change));
}

export function buildLog(caller, book, overrides = {}) {
  return {
    id: randomUUID(),
    member_id: caller.memberId,
    book_id: book.id,
    date: '2024-03-10',
    seconds: 1200,
    pages_to: null,
    progress_pct: null,
    source: 'manual',
    read_index: 0,
    changed_at: '2024-03-10T19:00:00Z',
    ...overrides,
  };
}

export async function createLog(caller, book, overrides = {}) {
  const log = buildLog(caller, book, overrides);
  expectNoContent(await caller.post('/logs', log));
  return log;
}

export function editLog(caller, log, changes) {
  const body = { member_id: caller.memberId, changed_at: '2024-03-11T19:00:00Z', ...changes };
  return caller.patch(`/logs/${log.id}`, body);
}

export function deleteLog(caller, log) {
  return caller.delete(`/logs/${log.id}?member_id=${caller.memberId}`);
}

export async function fetchPage(caller, cursor = '') {
  const { status, body } = await caller.get(`/sync?cursor=${encodeURIComponent(cursor)}`);
  expect(status).toBe(200);
  return body;
}

/** Follows `has_more` to the end, and merges the pages. */
export async function pullChanges(caller, cursor?) {
  const pages = [await fetchPage(caller, cursor)];
  while (pages.at(-1).has_more) {
    pages.push(await fetchPage(caller, pages.at(-1).cursor));
  }
  const tables = Object.keys(pages[0].rows);
  return {
    pages,
    cursor: pages.at(-1).cursor,
    isReset: pages[0].is_reset,
    rows: Object.fromEntries(
      tables.map((table) => [table, pages.flatMap((page) => page.rows[table])]),
    ),
    tombstones: pages.flatMap((page) => page.tombstones),
  };
}

export async function fetchRows(caller) {
  return (await pullChanges(caller)).rows;
}

export async function fetchFamily(caller) {
  return (await fetchRows(caller)).families[0];
}

export async function fetchMember(caller, memberId) {
  return (await fetchRows(caller)).members.find(({ id }) => id === memberId);
}

export async function fetchState(caller, book) {
  const { reading_states } = await fetchRows(caller);
  return reading_states.find(({ id }) => id === `${caller.memberId}:${book.id}`);
}
