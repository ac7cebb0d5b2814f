import { REQUEST_TIMEOUT_MS } from '../../src/api/transport';
import { getReadingState } from '../../src/domain/readingState';
import { deleteBook, editBook } from '../../src/sync/actions/bookActions';
import { editLog, removeLog, setStatus } from '../../src/sync/actions/readingActions';
import {
  addTestBook,
  addTestLog,
  createErrorResponse,
  createHtmlResponse,
  createTestFamily,
  dropResponse,
  syncPhones,
  waitForAbort,
} from '../support/testFamily';

afterEach(() => jest.useRealTimers());

function getStatuses(phone) {
  return phone.writes.map((queued) => queued.status);
}

function refuseRoute(phone, refusedRoute) {
  phone.interceptRequests(({ route }) =>
    route === refusedRoute ? createErrorResponse(403, 'forbidden') : undefined,
  );
}

describe('pending writes', () => {
  test('an offline write shows at once and survives a restart', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.setOnline(false);
    await addTestLog(owner, bookId, { pages_to: 50 });

    await owner.restartApp();

    expect(getStatuses(owner)).toEqual(['pending']);
    expect(getReadingState(owner.tables, owner.engine.memberId, bookId).progress_pct).toBe(25);
  });

  test('writes are sent in order and leave the queue', async () => {
    const { owner } = await createTestFamily();
    owner.setOnline(false);
    const bookId = await addTestBook(owner);
    await addTestLog(owner, bookId);
    await setStatus(owner.context, bookId, 'paused');
    owner.requestLog = [];

    owner.setOnline(true);
    await owner.sync();

    expect(owner.requestLog.slice(0, 4)).toEqual([
      'POST /books',
      'POST /logs',
      `PUT /books/${bookId}/state`,
      'GET /sync',
    ]);
    expect(owner.writes).toEqual([]);
  });

  test('S1: a log whose response is lost five times counts once', async () => {
    const { owner, member, bookId } = await createTestFamily();
    let lostCount = 0;
    owner.interceptRequests(({ route, forward }) =>
      route === 'POST /logs' && lostCount++ < 5 ? dropResponse(forward) : undefined,
    );

    await addTestLog(owner, bookId, { seconds: 1200 });
    for (let attempt = 0; attempt < 6; attempt++) await owner.sync();
    await member.sync();

    expect(lostCount).toBe(6);
    expect(member.listRows('reading_logs').map((log) => log.seconds)).toEqual([1200]);
  });

  test('S2: an edit made on stale data keeps the other edit', async () => {
    const { owner, member, bookId } = await createTestFamily();
    const staleBook = member.tables.books.get(bookId);
    await editBook(owner.context, staleBook, { page_count: 352 });
    await owner.sync();

    await editBook(member.context, staleBook, { title: 'Heidi Grows Up', page_count: 200 });
    await syncPhones(member, owner);

    expect(owner.tables.books.get(bookId)).toMatchObject({
      title: 'Heidi Grows Up',
      page_count: 352,
    });
  });

  test.each([
    ['429', () => createErrorResponse(429, 'throttled')],
    ['500', () => createErrorResponse(500, 'server_error')],
    ['an HTML 404', () => createHtmlResponse(404)],
    ['a captive portal’s 200', () => createHtmlResponse(200)],
    ['an empty 200', () => new Response('', { status: 200 })],
  ])('a write stays pending after %s', async (_name, createResponse) => {
    const { owner, bookId } = await createTestFamily();
    owner.interceptRequests(({ route }) => (route === 'POST /logs' ? createResponse() : undefined));

    await addTestLog(owner, bookId);
    await owner.sync();

    expect(getStatuses(owner)).toEqual(['pending']);
  });

  test('a slow write times out after 15 s and stays pending', async () => {
    const { owner, bookId } = await createTestFamily();
    jest.useFakeTimers();
    owner.interceptRequests(({ request }) => waitForAbort(request));

    await addTestLog(owner, bookId);
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

    expect(getStatuses(owner)).toEqual(['pending']);
    expect(owner.engine.statusStore.getState().problem).toBe('unreachable');
  });

  test('an accepted write stays visible until a pull confirms it', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.interceptRequests(({ route }) =>
      route === 'GET /sync' ? createHtmlResponse(502) : undefined,
    );
    await addTestLog(owner, bookId);
    await owner.sync();

    await owner.restartApp();

    expect(getStatuses(owner)).toEqual(['sent']);
    expect(owner.tables.reading_logs.size).toBe(1);
  });

  test('a write that cannot be stored is rejected and not shown', async () => {
    const { owner, bookId } = await createTestFamily();
    jest.spyOn(owner.device.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await expect(addTestLog(owner, bookId)).rejects.toThrow('disk full');

    expect(owner.tables.reading_logs.size).toBe(0);
  });

  test('a change from a device whose clock is behind replaces the status that it saw', async () => {
    const { owner, clock, bookId } = await createTestFamily();
    await setStatus(owner.context, bookId, 'paused');
    await owner.sync();
    clock.advanceBy(60_000);
    const slowClock = { getNow: () => new Date(clock.getNow().getTime() - 3_600_000) };

    const context = { ...owner.context, device: { ...owner.device, clock: slowClock } };
    await setStatus(context, bookId, 'finished');
    await owner.sync();

    expect(owner.listRows('reading_states')).toMatchObject([{ status: 'finished' }]);
  });
});

describe('failed writes', () => {
  test('a refused write keeps its content and the reason', async () => {
    const { owner, bookId } = await createTestFamily();

    await addTestLog(owner, bookId, { pages_to: 900 });
    await owner.sync();

    expect(owner.writes).toMatchObject([
      { status: 'failed', failure: { fields: { pages_to: 'out_of_range' } } },
    ]);
    expect(owner.listRows('reading_logs')).toMatchObject([{ pages_to: 900 }]);
  });

  test('a failed write blocks its children and nothing else', async () => {
    const { owner, member, bookId } = await createTestFamily();
    refuseRoute(owner, 'POST /books');

    await addTestLog(owner, await addTestBook(owner));
    await addTestLog(owner, bookId);
    await syncPhones(owner, member);

    expect(getStatuses(owner)).toEqual(['failed', 'pending']);
    expect(member.listRows('reading_logs')).toMatchObject([{ book_id: bookId }]);
  });

  test('Retry sends the write and the writes that it blocked', async () => {
    const { owner, member } = await createTestFamily();
    refuseRoute(owner, 'POST /books');
    await addTestLog(owner, await addTestBook(owner));
    await owner.sync();
    owner.interceptRequests(undefined);

    await owner.engine.retryWrite(owner.writes[0]);
    await syncPhones(owner, member);

    expect(member.tables.reading_logs.size).toBe(1);
  });

  test('Discard undoes a create and its dependent writes', async () => {
    const { owner } = await createTestFamily();
    const tablesBefore = owner.tables;
    refuseRoute(owner, 'POST /books');
    await addTestLog(owner, await addTestBook(owner));
    await owner.sync();

    await owner.engine.discardWrite(owner.writes[0]);

    expect(owner.writes).toEqual([]);
    expect(owner.tables).toEqual(tablesBefore);
  });

  test('correcting a refused log sends it', async () => {
    const { owner, member, bookId } = await createTestFamily();
    await addTestLog(owner, bookId, { pages_to: 900 });
    await owner.sync();

    await editLog(owner.context, owner.listRows('reading_logs')[0], { pages_to: 90 });
    await syncPhones(owner, member);

    expect(owner.writes).toEqual([]);
    expect(member.listRows('reading_logs')).toMatchObject([{ pages_to: 90 }]);
  });

  test('deleting a refused log empties the queue', async () => {
    const { owner, bookId } = await createTestFamily();
    await addTestLog(owner, bookId, { pages_to: 900 });
    await owner.sync();

    await removeLog(owner.context, owner.listRows('reading_logs')[0]);
    await owner.sync();

    expect(owner.writes).toEqual([]);
  });

  test('a write that alone keeps getting 500 fails', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.interceptRequests(({ route }) =>
      route === 'POST /logs' ? createErrorResponse(500, 'server_error') : undefined,
    );

    await addTestLog(owner, bookId);
    for (let attempt = 0; attempt < 5; attempt++) await owner.sync();

    expect(getStatuses(owner)).toEqual(['failed']);
  });

  test('an outage of the whole server fails no write', async () => {
    const { owner, bookId } = await createTestFamily();
    owner.interceptRequests(() => createErrorResponse(500, 'server_error'));

    await addTestLog(owner, bookId);
    for (let attempt = 0; attempt < 10; attempt++) await owner.sync();

    expect(getStatuses(owner)).toEqual(['pending']);
  });

  test('an offline log for a book that was deleted meanwhile fails visibly', async () => {
    const { owner, member, bookId } = await createTestFamily();
    member.setOnline(false);
    await addTestLog(member, bookId);
    await deleteBook(owner.context, bookId);

    member.setOnline(true);
    await member.sync();

    expect(member.writes).toMatchObject([{ status: 'failed', failure: { code: 'not_found' } }]);
  });
});
