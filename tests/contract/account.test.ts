import { strFromU8, unzipSync } from 'fflate';
import {
  anyTimestamp,
  anyUuid,
  expectError,
  expectFieldErrors,
  expectNoContent,
} from './support/assertions';
import {
  createAccount,
  createBook,
  createFamily,
  createLog,
  createOwner,
  fetchRows,
  password,
} from './support/factories';
import { anonymous, createClient, server } from './support/http';

const newPassword = 'a-second-long-passphrase';

function signIn({ account }, overrides = {}) {
  return anonymous.post('/auth/signin', { email: account.email, password, ...overrides });
}

async function signInTablet(caller) {
  const { body } = await signIn(caller, { device_name: 'iPad' });
  return createClient(body.access_token);
}

async function fetchFile(caller, path) {
  const { body } = await anonymous.post('/auth/refresh', { refresh_token: caller.refreshToken });
  const headers = { Authorization: `Bearer ${body.access_token}` };
  return server.fetch(new Request(server.url + path, { headers }));
}

async function fetchArchive(caller) {
  const response = await fetchFile(caller, '/export');
  expect(response.headers.get('Content-Type')).toBe('application/zip');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return new Map(Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

describe('devices', () => {
  test('the list names each session and marks the caller’s', async () => {
    const caller = await createAccount({ device_name: 'Pixel 8' });
    await signInTablet(caller);

    const { body } = await caller.get('/account/sessions');

    const fields = { id: anyUuid, created_at: anyTimestamp, last_used_at: anyTimestamp };
    expect(body.sessions).toHaveLength(2);
    expect(body.sessions).toContainEqual({ ...fields, device_name: 'Pixel 8', is_current: true });
    expect(body.sessions).toContainEqual({ ...fields, device_name: 'iPad', is_current: false });
  });

  test('a deleted session is refused at its next request', async () => {
    const caller = await createAccount();
    const tablet = await signInTablet(caller);
    const { body } = await caller.get('/account/sessions');
    const { id } = body.sessions.find((session) => !session.is_current);

    expectNoContent(await caller.delete(`/account/sessions/${id}`));

    expectError(await tablet.get('/account'), 401, 'not_authenticated');
  });

  test('another account’s session is not found', async () => {
    const [caller, other] = [await createAccount(), await createAccount()];
    const { body } = await other.get('/account/sessions');

    expectError(await caller.delete(`/account/sessions/${body.sessions[0].id}`), 404, 'not_found');
  });
});

describe('passwords', () => {
  test('a change ends only the other sessions', async () => {
    const caller = await createAccount();
    const tablet = await signInTablet(caller);

    const body = { current_password: password, new_password: newPassword };
    expectNoContent(await caller.put('/account/password', body));

    expect((await caller.get('/account')).status).toBe(200);
    expect((await tablet.get('/account')).status).toBe(401);
    expect((await signIn(caller, { password: newPassword })).status).toBe(200);
  });

  test('a wrong current password is a field error', async () => {
    const caller = await createAccount();

    const body = { current_password: 'not the password', new_password: newPassword };

    expectFieldErrors(await caller.put('/account/password', body), {
      current_password: 'wrong_password',
    });
  });

  test('a recovery request for an unknown address succeeds', async () => {
    expectNoContent(await anonymous.post('/auth/recovery', { email: 'nobody@reed.example' }));
  });

  test('a wrong recovery code is a field error', async () => {
    const { account } = await createAccount();

    const body = { email: account.email, code: 'AAAAAAAA', new_password: newPassword };

    expectFieldErrors(await anonymous.post('/auth/recovery/confirm', body), {
      code: 'code_not_found',
    });
  });
});

describe('deletion', () => {
  test('the summary of the only adult includes the family', async () => {
    const owner = await createOwner();
    await createLog(owner, await createBook(owner));

    const { body } = await owner.get('/account/deletion-summary');

    expect(body).toEqual({
      is_ownership_transfer_required: false,
      log_count: 1,
      review_count: 0,
      excerpt_count: 0,
      word_count: 0,
      share_count: 0,
      deleted_family: { name: 'The Reeds', book_count: 1, file_count: 0, child_count: 0 },
    });
  });

  test('an owner with other adults must transfer first', async () => {
    const { owner } = await createFamily();

    const reply = await owner.post('/account/deletion', { password });

    expectError(reply, 409, 'ownership_not_transferred');
  });

  test('a member’s logs and sign-in go, and their book stays', async () => {
    const { owner, member } = await createFamily();
    const book = await createBook(member);
    await createLog(member, book);

    expectNoContent(await member.post('/account/deletion', { password }));

    const rows = await fetchRows(owner);
    expect(rows.books).toMatchObject([{ id: book.id }]);
    expect(rows.reading_logs).toEqual([]);
    expectError(await signIn(member), 401, 'invalid_credentials');
  });
});

describe('export', () => {
  test('a title that starts like a formula stays text in the CSV', async () => {
    const owner = await createOwner();
    await createBook(owner, { title: '=1+1' });

    const files = await fetchArchive(owner);

    expect(files.get('family/books.csv')).toContain("'=1+1");
    expect(JSON.parse(files.get('family/books.json'))).toMatchObject([{ title: '=1+1' }]);
  });

  test('a removed member gets only their own entries', async () => {
    const { owner, member } = await createFamily();
    const book = await createBook(owner);
    await createLog(owner, book, { seconds: 600 });
    await createLog(member, book, { seconds: 1200 });
    await owner.delete(`/members/${member.memberId}`);

    const files = await fetchArchive(member);

    expect([...files.keys()].filter((path) => path.startsWith('family/'))).toEqual([]);
    expect(JSON.parse(files.get('former_families/reading_logs.json'))).toMatchObject([
      { seconds: 1200 },
    ]);
  });

  test('the word list is plain text with Anki’s header', async () => {
    const owner = await createOwner();

    const response = await fetchFile(owner, `/export/words?member_id=${owner.memberId}`);

    expect(response.headers.get('Content-Type')).toMatch(/^text\/plain/);
    expect(await response.text()).toMatch(/^#separator:Tab\n/);
  });

  test('another adult’s word list is forbidden', async () => {
    const { owner, member } = await createFamily();

    expectError(await owner.get(`/export/words?member_id=${member.memberId}`), 403, 'forbidden');
  });
});
