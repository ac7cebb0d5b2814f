import type { ApiClient } from '../../api/ApiClient';
import { hasErrorCode, UnreachableError } from '../../api/errors';
import { sendCommand } from '../../api/transport';
import type { Schemas } from '../../api/types';
import type { Device } from '../../device/types';
import type { SessionManager } from '../../state/SessionManager';

// These need a connection: each rejects with `UnreachableError` or `ApiError`, and queues nothing.

/** Resolves with false if the server sends no e-mail, and otherwise with true for any address. */
export async function requestRecoveryCode(
  device: Device,
  serverUrl: string,
  body: Schemas['RecoveryRequest'],
): Promise<boolean> {
  try {
    await sendCommand({ serverUrl, fetch: device.fetch }, (client) =>
      client.POST('/auth/recovery', { body }),
    );
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'email_not_configured')) throw error;
    return false;
  }
}

export function changePassword(
  sessionManager: SessionManager,
  body: { current_password: string; new_password: string },
): Promise<void> {
  const { api } = sessionManager.getSignedInSession();
  return api.sendCommand((client) => client.PUT('/account/password', { body }));
}

export async function fetchAuthSessions(
  sessionManager: SessionManager,
): Promise<Schemas['AuthSession'][]> {
  const { api } = sessionManager.getSignedInSession();
  const { sessions } = await api.fetchData((client) => client.GET('/account/sessions'));
  return sessions;
}

export async function revokeAuthSession(
  sessionManager: SessionManager,
  sessionId: string,
): Promise<void> {
  const { api } = sessionManager.getSignedInSession();
  const params = { path: { session_id: sessionId } };
  try {
    await api.sendCommand((client) => client.DELETE('/account/sessions/{session_id}', { params }));
  } catch (error) {
    // The session has ended already.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

export function fetchDeletionSummary(
  sessionManager: SessionManager,
): Promise<Schemas['DeletionSummary']> {
  const { api } = sessionManager.getSignedInSession();
  return api.fetchData((client) => client.GET('/account/deletion-summary'));
}

async function hasSessionEnded(api: ApiClient): Promise<boolean> {
  try {
    await api.fetchData((client) => client.GET('/account'));
    return false;
  } catch (error) {
    return hasErrorCode(error, 'invalid_refresh_token');
  }
}

/** `childIds` are the child profiles that the server deletes with the account's family. */
export async function deleteAccount(
  sessionManager: SessionManager,
  password: string,
  childIds: string[] = [],
): Promise<void> {
  const session = sessionManager.getSignedInSession();
  const body = { password };
  try {
    await session.api.sendCommand((client) => client.POST('/account/deletion', { body }));
  } catch (error) {
    // The deletion may have succeeded without its reply arriving.
    const isDeleted = error instanceof UnreachableError && (await hasSessionEnded(session.api));
    if (!isDeleted) throw error;
  }
  await sessionManager.eraseAccount(session, childIds);
}
