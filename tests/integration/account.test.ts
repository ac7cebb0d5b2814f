import { UnreachableError } from '../../src/api/errors';
import { DiskFullError } from '../../src/device/files';
import { downloadExport } from '../../src/features/account/downloadExport';
import {
  deleteAccount,
  fetchAuthSessions,
  requestRecoveryCode,
} from '../../src/sync/actions/accountActions';
import { leaveFamily } from '../../src/sync/actions/familyActions';
import { createMemoryFiles } from '../support/memoryFiles';
import {
  addTestLog,
  createErrorResponse,
  createHtmlResponse,
  createTestFamily,
  dropResponse,
  launchPhone,
  signIn,
} from '../support/testFamily';
import { SERVER_URL } from '../support/TestPhone';
import { waitUntil } from '../support/waitUntil';

const PASSWORD = 'a long test passphrase';

/** The member's phone has a file store. */
async function createFamilyWithFiles() {
  const family = await createTestFamily();
  const phone = family.member;
  phone.device.files = createMemoryFiles({ fetch: phone.device.fetch });
  await phone.restartApp();
  return { ...family, phone, files: phone.device.files, memberId: phone.engine.memberId };
}

function listKeys(phone, text) {
  return [...phone.device.storage.values.keys()].filter((key) => key.includes(text));
}

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const { backend, owner } = await createTestFamily();
    const phone = await launchPhone(backend);
    await signIn(phone, 'Mei');
    phone.setOnline(false);
    await phone.sessionManager.signOut();
    const countSessions = async () => (await fetchAuthSessions(owner.sessionManager)).length;
    return { phone, countSessions };
  }

  function waitForRevocation(phone) {
    return waitUntil(() => phone.requestLog.includes('POST /auth/signout'));
  }

  test('ends the session on reconnect', async () => {
    const { phone, countSessions } = await signOutOffline();
    expect(await countSessions()).toBe(2);

    phone.setOnline(true);
    await waitForRevocation(phone);

    expect(await countSessions()).toBe(1);
  });

  test('ends the session at the next launch, which stays signed out', async () => {
    const { phone, countSessions } = await signOutOffline();
    phone.killApp();
    phone.setOnline(true);

    await phone.launchApp();
    await waitForRevocation(phone);

    expect(phone.session).toMatchObject({ status: 'signed_out', expiredEmail: null });
    expect(await countSessions()).toBe(1);
  });

  test('is retried after a server error', async () => {
    const { phone, countSessions } = await signOutOffline();
    phone.interceptRequests(() => createErrorResponse(500, 'server_error'));
    phone.setOnline(true);
    await waitForRevocation(phone);
    expect(await countSessions()).toBe(2);
    phone.interceptRequests(undefined);
    phone.requestLog = [];

    phone.device.lifecycle.setValue(true);
    await waitForRevocation(phone);

    expect(await countSessions()).toBe(1);
  });
});

describe('deleting the account', () => {
  test('removes its queue, settings and files, and signs out', async () => {
    const { phone, files, memberId, bookId } = await createFamilyWithFiles();
    phone.interceptRequests(({ route }) =>
      route === 'POST /logs' ? createHtmlResponse(502) : undefined,
    );
    await addTestLog(phone, bookId);
    await phone.device.storage.setItem(`v1/reader-settings/${memberId}`, '{}');
    await files.writeText(`members/${memberId}/uploads/1`, 'audio');
    await phone.sync();

    await deleteAccount(phone.sessionManager, PASSWORD);

    expect(listKeys(phone, memberId)).toEqual([]);
    expect(files.contents.size).toBe(0);
    expect(await phone.device.secrets.getSecret('refresh_token')).toBeNull();
    expect(phone.session).toMatchObject({ status: 'signed_out', expiredEmail: null });
  });

  test('removes what a former membership left', async () => {
    const { phone, files, memberId } = await createFamilyWithFiles();
    await files.writeText(`members/${memberId}/uploads/1`, 'audio');
    await leaveFamily(phone.sessionManager);

    await deleteAccount(phone.sessionManager, PASSWORD);

    expect(files.contents.size).toBe(0);
  });

  test('keeps another account’s files', async () => {
    const { phone, files, owner } = await createFamilyWithFiles();
    const path = `members/${owner.engine.memberId}/uploads/1`;
    await files.writeText(path, 'audio');

    await deleteAccount(phone.sessionManager, PASSWORD);

    expect([...files.contents.keys()]).toEqual([path]);
  });

  test('removes a late write at the next launch', async () => {
    const { phone, memberId } = await createFamilyWithFiles();
    await deleteAccount(phone.sessionManager, PASSWORD);
    await phone.device.storage.setItem(`v1/reader-settings/${memberId}`, '{}');

    await phone.restartApp();
    await waitUntil(() => listKeys(phone, 'v1/cleanup').length === 0);

    expect(listKeys(phone, memberId)).toEqual([]);
  });

  test('removes its data when the reply is lost', async () => {
    const { phone, memberId } = await createFamilyWithFiles();
    phone.interceptRequests(({ route, forward }) =>
      route === 'POST /account/deletion' ? dropResponse(forward) : undefined,
    );

    await deleteAccount(phone.sessionManager, PASSWORD);

    expect(listKeys(phone, memberId)).toEqual([]);
  });

  test('with a wrong password removes nothing', async () => {
    const { phone, memberId } = await createFamilyWithFiles();
    const expectedKeys = listKeys(phone, memberId);

    await expect(deleteAccount(phone.sessionManager, 'wrong')).rejects.toMatchObject({
      fields: { password: 'wrong_password' },
    });

    expect(listKeys(phone, memberId)).toEqual(expectedKeys);
    expect(phone.session.status).toBe('signed_in');
  });
});

describe('an export', () => {
  function exportFile(phone, request = { kind: 'archive' }) {
    const context = { api: phone.session.api, device: phone.device };
    return downloadExport(context, request, new AbortController().signal);
  }

  test('has a dated name and replaces the previous one', async () => {
    const { phone, files, memberId } = await createFamilyWithFiles();
    await exportFile(phone);

    await exportFile(phone, { kind: 'words', memberId });

    expect([...files.contents.keys()]).toEqual([
      expect.stringMatching(/^exports\/hearthleaf-words-2024-03-1\d\.txt$/),
    ]);
  });

  test('is removed at sign-out', async () => {
    const { phone, files } = await createFamilyWithFiles();
    await exportFile(phone);

    await phone.sessionManager.signOut();

    expect(files.contents.size).toBe(0);
  });

  test('refuses a captive portal’s page', async () => {
    const { phone, files } = await createFamilyWithFiles();
    phone.interceptRequests(() => createHtmlResponse(200));

    await expect(exportFile(phone)).rejects.toThrow(UnreachableError);

    expect(files.contents.size).toBe(0);
  });

  test('reports a full disk', async () => {
    const { phone, files } = await createFamilyWithFiles();
    files.setCapacityBytes(0);

    await expect(exportFile(phone)).rejects.toThrow(DiskFullError);
  });
});

test('a recovery request resolves with false when the server sends no e-mail', async () => {
  const { owner } = await createTestFamily({ sendRecoveryCode: null });

  const request = requestRecoveryCode(owner.device, SERVER_URL, { email: 'mei@example.com' });

  await expect(request).resolves.toBe(false);
});
