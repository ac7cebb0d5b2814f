import { hasErrorCode } from '../../api/errors';
import type { Operation } from '../../api/transport';
import type { Account } from '../../api/types';
import type { SessionManager } from '../../state/SessionManager';
import type { SyncEngine } from '../SyncEngine';

// These need a connection: each rejects with `UnreachableError` or `ApiError`, and queues nothing.

async function enterFamily(
  sessionManager: SessionManager,
  operation: Operation<Account>,
): Promise<void> {
  try {
    const account = await sessionManager.getSignedInSession().api.fetchData(operation);
    await sessionManager.setAccount(account);
  } catch (error) {
    // An earlier attempt succeeded without its reply arriving, or another device joined.
    if (!hasErrorCode(error, 'already_in_family')) throw error;
    await sessionManager.refreshAccount();
  }
}

async function exitFamily(
  sessionManager: SessionManager,
  operation: Operation<unknown>,
): Promise<void> {
  const { api, account } = sessionManager.getSignedInSession();
  try {
    await api.sendCommand(operation);
  } catch (error) {
    if (!hasErrorCode(error, 'no_family')) throw error;
  }
  await sessionManager.setAccount({ ...account, member_id: null });
}

export async function sendAndSync(
  engine: SyncEngine,
  operation: Operation<unknown>,
): Promise<void> {
  await engine.api.sendCommand(operation);
  await engine.syncNow();
}

export function createFamily(sessionManager: SessionManager, name: string): Promise<void> {
  return enterFamily(sessionManager, (client) => client.POST('/family', { body: { name } }));
}

export function joinFamily(sessionManager: SessionManager, inviteCode: string): Promise<void> {
  const body = { invite_code: inviteCode };
  return enterFamily(sessionManager, (client) => client.POST('/family/join', { body }));
}

export function leaveFamily(sessionManager: SessionManager): Promise<void> {
  return exitFamily(sessionManager, (client) => client.POST('/family/leave'));
}

export function deleteFamily(sessionManager: SessionManager): Promise<void> {
  return exitFamily(sessionManager, (client) => client.DELETE('/family'));
}

export function renewInviteCode(engine: SyncEngine): Promise<void> {
  return sendAndSync(engine, (client) => client.POST('/family/invite-code'));
}

export function transferOwnership(engine: SyncEngine, memberId: string): Promise<void> {
  const body = { member_id: memberId };
  return sendAndSync(engine, (client) => client.PUT('/family/owner', { body }));
}

export function removeMember(engine: SyncEngine, memberId: string): Promise<void> {
  const params = { path: { member_id: memberId } };
  return sendAndSync(engine, (client) => client.DELETE('/members/{member_id}', { params }));
}
