import type { Context } from 'hono';
import type { Member } from '../../src/api/types';
import { RequestError } from './errors';
import {
  findMembership,
  type Membership,
  type ServerState,
  type StoredAccount,
} from './serverState';

export function getAccount(state: ServerState, context: Context): StoredAccount {
  const accessToken = context.req.header('Authorization')?.replace(/^Bearer /, '');
  const accountId = accessToken && state.sessions.findAccountId(accessToken);
  const account = accountId && state.accountsById.get(accountId);
  if (!account) {
    throw new RequestError('not_authenticated', 'The access token is missing, expired or revoked');
  }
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

/** Throws unless the caller may act for the member `memberId`. */
export function authorizeMember({ store, member }: Membership, memberId: string): void {
  if (store.getRow('members', memberId).id !== member.id) {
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
