import {
  createBook,
  createFamily,
  fetchFamilyRows,
  fetchInviteCode,
  joinFamily,
  signUp,
} from '../../dev/demo/apiActions';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer';

const minuteMs = 60 * 1000;
const url = 'http://127.0.0.1';

async function createServerWithOwner(options = {}) {
  const fakeServer = createFakeServer(options);
  const createAccount = (email) =>
    signUp(
      { url, fetch: fakeServer.fetch },
      { email, password: 'lantern-light', displayName: 'Anna' },
    );
  const owner = await createFamily(await createAccount('anna@reed.example'), 'The Reeds');
  return { fakeServer, owner, createAccount };
}

function createManualClock() {
  let nowMs = Date.parse('2024-03-10T12:00:00Z');
  return { getNow: () => new Date(nowMs), advance: (durationMs) => (nowMs += durationMs) };
}

test('an access token expires after 15 minutes of the clock', async () => {
  const clock = createManualClock();
  const { owner } = await createServerWithOwner({ clock });
  clock.advance(14 * minuteMs);
  await expect(fetchFamilyRows(owner)).resolves.toBeDefined();
  clock.advance(minuteMs);
  await expect(fetchFamilyRows(owner)).rejects.toThrow('not_authenticated');
});

test('an invite code expires after 14 days of the clock', async () => {
  const clock = createManualClock();
  const { owner, createAccount } = await createServerWithOwner({ clock });
  const inviteCode = await fetchInviteCode(owner);
  clock.advance(14 * 24 * 60 * minuteMs);
  const account = await createAccount('tom@reed.example');
  await expect(joinFamily(account, inviteCode)).rejects.toThrow('invite_code_not_found');
});

test('a small pageSize splits a sync without losing or repeating a row', async () => {
  const { owner } = await createServerWithOwner({ pageSize: 2 });
  const titles = ['Holes', 'Matilda', 'Wonder'];
  for (const title of titles) {
    await createBook(owner, { title });
  }
  expect((await owner.client.GET('/sync')).data).toMatchObject({
    has_more: true,
    rows: { books: [] },
  });
  expect((await fetchFamilyRows(owner)).books.map(({ title }) => title)).toEqual(titles);
});

test('mode unreachable processes nothing', async () => {
  const { fakeServer, owner } = await createServerWithOwner();
  fakeServer.setMode('unreachable');
  await expect(createBook(owner, { title: 'Holes' })).rejects.toThrow('Network request failed');
  fakeServer.setMode('normal');
  expect((await fetchFamilyRows(owner)).books).toEqual([]);
});

test('mode refusing refuses writes and serves reads', async () => {
  const { fakeServer, owner } = await createServerWithOwner();
  fakeServer.setMode('refusing');
  await expect(createBook(owner, { title: 'Holes' })).rejects.toThrow('forbidden');
  expect((await fetchFamilyRows(owner)).books).toEqual([]);
});

test('mode slow keeps a write whose client timed out', async () => {
  const { fakeServer, owner } = await createServerWithOwner();
  fakeServer.setMode('slow');
  const reply = owner.client.POST('/books', {
    body: { id: crypto.randomUUID(), member_id: owner.memberId, title: 'Holes' },
    signal: AbortSignal.timeout(20),
  });
  await expect(reply).rejects.toMatchObject({ message: expect.stringContaining('aborted') });
  fakeServer.setMode('normal');
  expect((await fetchFamilyRows(owner)).books).toMatchObject([{ title: 'Holes' }]);
});
