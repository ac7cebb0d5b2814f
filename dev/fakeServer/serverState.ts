import type { Account, Member } from '../../src/api/types';
import type { Clock } from '../../src/device/types';
import { createValidationError } from './errors';
import type { FamilyStore } from './FamilyStore';
import type { SessionStore } from './SessionStore';

export interface StoredAccount {
  id: string;
  email: string;
  password: string;
  displayName: string;
}

export interface ServerState {
  clock: Clock;
  pageSize: number;
  accountsById: Map<string, StoredAccount>;
  sessions: SessionStore;
  families: Set<FamilyStore>;
}

export interface Membership {
  store: FamilyStore;
  member: Member;
}

export function findMembership(state: ServerState, account: StoredAccount): Membership | undefined {
  for (const store of state.families) {
    const member = store.findAccountMember(account.id);
    if (member?.is_active) {
      return { store, member };
    }
  }
  return undefined;
}

export function serializeAccount(state: ServerState, account: StoredAccount): Account {
  return {
    id: account.id,
    email: account.email,
    display_name: account.displayName,
    member_id: findMembership(state, account)?.member.id ?? null,
  };
}

/**
 * Whether the member has created the row `id` before, even if it has since been deleted. Throws if
 * `id` identifies a row of another member or family.
 */
export function isRepeatedCreate(
  state: ServerState,
  { store, member }: Membership,
  table: 'books' | 'reading_logs' | 'excerpts' | 'word_reviews',
  id: string,
): boolean {
  const row = [...state.families].map((family) => family.findRow(table, id)).find(Boolean);
  if (!row) {
    return store.hasTombstone(table, id);
  }
  const creatorId = 'added_by_id' in row ? row.added_by_id : row.member_id;
  if (creatorId !== member.id) {
    throw createValidationError({ id: 'invalid' });
  }
  return true;
}
