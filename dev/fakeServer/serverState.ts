import { randomUUID } from 'node:crypto';
import type { Account, Member } from '../../src/api/types';
import type { Clock } from '../../src/device/types';
import { canActFor } from '../../src/domain/members';
import { createValidationError } from './errors';
import type { FamilyStore } from './FamilyStore';
import type { SessionStore } from './SessionStore';

export interface StoredAccount {
  id: string;
  email: string;
  password: string;
  displayName: string;
  recoveryCodes?: { code: string; expiresAtMs: number }[];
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

export function createMember(displayName: string, now: Date): Member {
  return {
    id: randomUUID(),
    display_name: displayName,
    role: 'member',
    is_guardian: false,
    is_child: false,
    is_active: true,
    interests: [],
    weekly_goal_minutes: null,
    avatar_id: null,
    joined_at: now.toISOString(),
  };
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
  const member = findMembership(state, account)?.member;
  return {
    id: account.id,
    email: account.email,
    display_name: account.displayName,
    member_id: member?.id ?? null,
    is_child_device: member?.is_child ?? false,
  };
}

/**
 * Whether the member has created the row `id` before, even if it has since been deleted. Throws if
 * `id` identifies a row of a member that the caller may not act for.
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
  const creator = store.findRow('members', creatorId);
  if (!creator || !canActFor(member, creator)) {
    throw createValidationError({ id: 'invalid' });
  }
  return true;
}
