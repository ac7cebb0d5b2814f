import type { Context } from 'hono';
import type { Member } from '../../src/api/types';
import { canActFor } from '../../src/domain/members';
import { RequestError } from './errors';
import {
  findMembership,
  type Membership,
  type ServerState,
  type StoredAccount,
} from './serverState';
import type { StoredSession } from './SessionStore';

export function findCallerSession(state: ServerState, context: Context): StoredSession | undefined {
  const accessToken = context.req.header('Authorization')?.replace(/^Bearer /, '');
  return state.sessions.findSession(accessToken ?? '');
}

export function getAccount(state: ServerState, context: Context): StoredAccount {
  const accountId = findCallerSession(state, context)?.accountId;
  const account = accountId && state.accountsById.get(accountId);
  if (!account) {
    throw new RequestError('not_authenticated', 'The access token is missing, expired or revoked');
  }
  return account;
}

/** Like `getAccount`, but refuses a child's device. */
export function getAdultAccount(state: ServerState, context: Context): StoredAccount {
  const account = getAccount(state, context);
  const membership = findMembership(state, account);
  if (membership) authorizeAdult(membership);
  return account;
}

export function getCaller(state: ServerState, context: Context): Membership {
  const account = getAccount(state, context);
  const membership = findMembership(state, account);
  if (!membership) {
    throw new RequestError('no_family', `Account ${account.id} is not an active member`);
  }
  return membership;
}

export function authorizeOwner({ member }: Membership): void {
  if (member.role !== 'owner') {
    throw new RequestError('forbidden', `Member ${member.id} is not the owner`);
  }
}

export function authorizeGuardian({ member }: Membership): void {
  if (!member.is_guardian) {
    throw new RequestError('forbidden', `Member ${member.id} is not a guardian`);
  }
}

/** Throws if the caller is a child's device. */
export function authorizeAdult({ member }: Membership): void {
  if (member.is_child) {
    throw new RequestError('forbidden', `Member ${member.id} is a child profile`);
  }
}

/** Throws unless the caller may act for the member `memberId`. */
export function authorizeMember({ store, member }: Membership, memberId: string): void {
  if (!canActFor(member, store.getRow('members', memberId))) {
    throw new RequestError('forbidden', `Member ${member.id} may not act for ${memberId}`);
  }
}

export function getActiveMember({ store }: Membership, memberId: string): Member {
  const member = store.getRow('members', memberId);
  if (!member.is_active) {
    throw new RequestError('not_found', `Member ${memberId} is not active`);
  }
  return member;
}
