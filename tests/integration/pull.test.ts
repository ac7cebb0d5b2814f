import { deleteBook } from '../../src/sync/actions/bookActions';
import { removeMember } from '../../src/sync/actions/familyActions';
import {
  addTestBook,
  addTestLog,
  createErrorResponse,
  createHtmlResponse,
  createTestFamily,
  syncPhones,
} from '../support/testFamily';
import { waitUntil } from '../support/waitUntil';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function findStorageKeys(phone, pattern) {
  return [...phone.device.storage.values.keys()].filter((key) => pattern.test(key));
}

describe('pulling', () => {
  test('the cache shows the same rows after an offline restart', async () => {
    const { owner, bookId } = await createTestFamily();
    await addTestLog(owner, bookId, { progress_pct: 100 });
    await owner.sync();
    const expectedTables = owner.tables;
    owner.setOnline(false);

    await owner.restartApp();

    expect(owner.tables).toEqual(expectedTables);
  });

  test('a deleted book takes its logs off the other device', async () => {
    const { owner, member, bookId } = await createTestFamily();
    await addTestLog(member, bookId);
    await member.sync();

    await deleteBook(owner.context, bookId);
    await member.sync();

    expect([member.tables.books.size, member.tables.reading_logs.size]).toEqual([0, 0]);
  });

  test('a removed member’s logs leave the owner’s device', async () => {
    const { owner, member, bookId } = await createTestFamily();
    await addTestLog(member, bookId);
    await syncPhones(member, owner);

    await removeMember(owner.engine, member.engine.memberId);

    expect(owner.tables.reading_logs.size).toBe(0);
  });

  test('a pull that stops between pages loses no row', async () => {
    const { owner, member } = await createTestFamily({ pageSize: 2 });
    for (let index = 0; index < 5; index++) await addTestBook(member);
    await member.sync();
    let pageCount = 0;
    owner.interceptRequests(() => (++pageCount === 2 ? createHtmlResponse(502) : undefined));
    await owner.sync();

    await owner.restartApp();

    expect(owner.tables.books.size).toBe(6);
  });

  test('a sync with no changes writes nothing and keeps the snapshot', async () => {
    const { owner } = await createTestFamily();
    const snapshot = owner.engine.getSnapshot();
    const setItem = jest.spyOn(owner.device.storage, 'setItem');

    await owner.sync();

    expect(setItem).not.toHaveBeenCalled();
    expect(owner.engine.getSnapshot()).toBe(snapshot);
  });
});

describe('damaged storage', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('a corrupt cache is pulled again', async () => {
    const { owner } = await createTestFamily();
    for (const key of findStorageKeys(owner, /segment/)) owner.device.storage.values.set(key, '[{');

    await owner.restartApp();

    expect(owner.tables.books.size).toBe(1);
  });

  test('a corrupt queued write is reported and kept, and the others are sent', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.setOnline(false);
    await addTestLog(owner, bookId);
    await addTestLog(owner, bookId);
    const [corruptKey] = findStorageKeys(owner, /queue/);
    owner.device.storage.values.set(corruptKey, '{');
    owner.killApp();
    owner.setOnline(true);

    await owner.launchApp();

    expect(owner.engine.queue.store.getState()).toEqual({ writes: [], unreadableCount: 1 });
    expect(findStorageKeys(owner, /queue/)).toEqual([corruptKey]);
  });

  test('a full disk still shows pulled rows, and reports the problem', async () => {
    const { owner, member } = await createTestFamily();
    await addTestBook(member);
    await member.sync();
    jest.spyOn(owner.device.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await owner.sync();

    expect(owner.tables.books.size).toBe(2);
    expect(owner.engine.statusStore.getState().problem).toBe('storage');
  });
});

describe('scheduling', () => {
  test('reconnecting sends the queue', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.setOnline(false);
    await addTestLog(owner, bookId);

    owner.setOnline(true);

    await waitUntil(() => owner.writes.length === 0);
    expect(owner.requestLog).toContain('POST /logs');
  });

  test('returning to the foreground pulls', async () => {
    const { owner, member } = await createTestFamily();
    await addTestBook(member, { title: 'Matilda' });
    await member.sync();

    owner.device.lifecycle.setValue(true);

    await waitUntil(() => owner.tables.books.size === 2);
    expect(owner.listRows('books')[1].title).toBe('Matilda');
  });

  async function countPullsWithin(durationMs, createResponse) {
    const { owner } = await createTestFamily();
    jest.useFakeTimers();
    owner.interceptRequests(createResponse);
    await owner.sync();
    owner.requestLog = [];
    await jest.advanceTimersByTimeAsync(durationMs);
    return owner.requestLog.length;
  }

  test('retries back off: after 2, 6, 14 and 30 s', async () => {
    expect(await countPullsWithin(31_000, () => createHtmlResponse(502))).toBe(4);
  });

  test('a retry waits for Retry-After', async () => {
    const createResponse = () => createErrorResponse(429, 'throttled', {}, { 'Retry-After': '20' });

    expect(await countPullsWithin(31_000, createResponse)).toBe(1);
  });
});
