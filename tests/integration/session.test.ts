import { REQUEST_TIMEOUT_MS } from '../../src/api/transport';
import { createFamily, joinFamily, removeMember } from '../../src/sync/actions/familyActions';
import {
  addTestLog,
  createErrorResponse,
  createHtmlResponse,
  createTestFamily,
  dropResponse,
  launchPhone,
  launchPhoneWithAccount,
  signIn,
  syncPhones,
  waitForAbort,
} from '../support/testFamily';
import { waitUntil } from '../support/waitUntil';

const ONE_HOUR_MS = 3_600_000;

afterEach(() => jest.useRealTimers());

function fetchAccount(phone) {
  return phone.session.api.fetchData((client) => client.GET('/account'));
}

function countRefreshes(phone) {
  return phone.requestLog.filter((route) => route === 'POST /auth/refresh').length;
}

test.each([
  ['an HTML 404', () => createHtmlResponse(404)],
  ['a 502', () => createHtmlResponse(502)],
  ['a 422', () => createErrorResponse(422, 'validation_failed')],
  ['a timeout', waitForAbort],
])('S4: a refresh that meets %s keeps the session and the queue', async (_name, respond) => {
  const { owner, clock, bookId } = await createTestFamily();
  jest.useFakeTimers();
  clock.advanceBy(ONE_HOUR_MS);
  owner.interceptRequests(({ route, request }) =>
    route === 'POST /auth/refresh' ? respond(request) : undefined,
  );

  await addTestLog(owner, bookId);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(countRefreshes(owner)).toBeGreaterThan(0);
  expect(owner.session.status).toBe('signed_in');
  expect(owner.writes).toMatchObject([{ status: 'pending' }]);
});

describe('S5: five requests get 401 at once', () => {
  function rejectFiveRequests(phone, interceptRefresh) {
    let rejectionCount = 0;
    phone.interceptRequests(({ route, forward }) => {
      if (route === 'POST /auth/refresh') return interceptRefresh(forward);
      return rejectionCount++ < 5 ? createErrorResponse(401, 'not_authenticated') : undefined;
    });
    return Promise.allSettled(Array.from({ length: 5 }, () => fetchAccount(phone)));
  }

  test('they share one refresh and succeed', async () => {
    const { owner } = await createTestFamily();

    const results = await rejectFiveRequests(owner, (forward) => forward());

    expect(results.map((result) => result.status)).toEqual(Array(5).fill('fulfilled'));
    expect(countRefreshes(owner)).toBe(1);
  });

  test('a lost refresh response signs nobody out', async () => {
    const { owner } = await createTestFamily();
    await rejectFiveRequests(owner, dropResponse);
    owner.interceptRequests(undefined);

    await expect(fetchAccount(owner)).resolves.toMatchObject({ display_name: 'Mei' });
  });
});

describe('S6: another account signs in on a device with queued writes', () => {
  async function switchAccountWithQueuedLog() {
    const family = await createTestFamily();
    const phone = family.owner;
    phone.setOnline(false);
    await addTestLog(phone, family.bookId);
    await phone.restartApp();
    await phone.sessionManager.signOut();
    phone.setOnline(true);
    await signIn(phone, 'Tom');
    return { ...family, phone };
  }

  test('it neither sees nor sends them', async () => {
    const { phone } = await switchAccountWithQueuedLog();

    expect(phone.writes).toEqual([]);
    expect(phone.tables.reading_logs.size).toBe(0);
    expect(phone.requestLog).not.toContain('POST /logs');
  });

  test('they sync when the first account returns', async () => {
    const { phone, member } = await switchAccountWithQueuedLog();

    await phone.sessionManager.signOut();
    await signIn(phone, 'Mei');
    await member.sync();

    expect(member.listRows('reading_logs')).toMatchObject([{ member_id: phone.engine.memberId }]);
  });
});

test('a rejected refresh token asks for a sign-in, and the queue survives it', async () => {
  const { owner, member, bookId } = await createTestFamily();
  await owner.session.api.revokeSession();
  await addTestLog(owner, bookId);
  await owner.sync();
  expect(owner.session).toMatchObject({ status: 'signed_out', expiredEmail: 'mei@example.com' });

  await signIn(owner, 'Mei');
  await member.sync();

  expect(member.tables.reading_logs.size).toBe(1);
});

test('signing out deletes the family’s rows from the device', async () => {
  const { owner } = await createTestFamily();

  await owner.sessionManager.signOut();

  await waitUntil(() => ![...owner.device.storage.values.keys()].some((key) => /cache/.test(key)));
  expect([...owner.device.storage.values.values()].join()).not.toContain('Heidi');
});

test('no token is written outside the keychain', async () => {
  const { owner } = await createTestFamily();

  const refreshToken = await owner.device.secrets.getSecret('refresh_token');

  expect([...owner.device.storage.values.values()].join()).not.toContain(refreshToken);
});

test('a removed member’s queued log syncs after they rejoin', async () => {
  const { owner, member, bookId } = await createTestFamily();
  member.setOnline(false);
  await addTestLog(member, bookId);
  await removeMember(owner.engine, member.engine.memberId);
  member.setOnline(true);
  await waitUntil(() => member.session.wasRemoved);

  await joinFamily(member.sessionManager, owner.listRows('families')[0].invite_code);
  await syncPhones(member, owner);

  expect(owner.tables.reading_logs.size).toBe(1);
});

test('a device follows its account into a family that it joined elsewhere', async () => {
  const { backend, owner, member } = await createTestFamily();
  const formerMemberId = member.engine.memberId;
  await removeMember(owner.engine, formerMemberId);
  const secondPhone = await launchPhone(backend);
  await signIn(secondPhone, 'Tom');
  await createFamily(secondPhone.sessionManager, 'Lin');

  await member.sync();
  await waitUntil(() => member.engine.memberId !== formerMemberId);
  await member.sync();

  expect(member.listRows('families')).toMatchObject([{ name: 'Lin' }]);
  expect(member.tables.books.size).toBe(0);
});

test('creating a family again after a lost response enters that family', async () => {
  const { backend } = await createTestFamily();
  const phone = await launchPhoneWithAccount(backend, 'Ana');
  phone.interceptRequests(({ forward }) => dropResponse(forward));
  await expect(createFamily(phone.sessionManager, 'Silva')).rejects.toThrow('unreachable');
  phone.interceptRequests(undefined);

  await createFamily(phone.sessionManager, 'Silva');
  await phone.sync();

  expect(phone.listRows('families')).toMatchObject([{ name: 'Silva' }]);
});
