import type { Member, Row, Schemas } from '../../src/api/types';
import { mergeLogs } from '../../src/domain/logEntries';
import type { Table } from '../../src/domain/tables';
import { RequestError } from './errors';
import type { FamilyStore } from './FamilyStore';
import {
  findMembership,
  type Membership,
  type ServerState,
  type StoredAccount,
} from './serverState';

/** The tables whose rows belong to one member. */
export const entryTableNames = [
  'reading_states',
  'book_completions',
  'reading_logs',
  'reviews',
  'excerpts',
  'vocab_words',
  'word_reviews',
] as const;

type EntryTableName = (typeof entryTableNames)[number];

/** The account's current and former memberships. */
export function listMemberships(state: ServerState, account: StoredAccount): Membership[] {
  return [...state.families].flatMap((store) => {
    const member = store.findAccountMember(account.id);
    return member ? [{ store, member }] : [];
  });
}

export function listEntries<Name extends EntryTableName>(
  memberships: Membership[],
  name: Name,
): Row<Name>[] {
  return memberships.flatMap(({ store, member }) => {
    const table: Table<Name> = store.tables[name];
    return [...table.values()].filter((row) => row.member_id === member.id);
  });
}

function listActiveMembers(store: FamilyStore): Member[] {
  return [...store.tables.members.values()].filter((member) => member.is_active);
}

function isOnlyAdult({ store }: Membership): boolean {
  return listActiveMembers(store).filter((member) => !member.is_child).length === 1;
}

function summarizeFamily(store: FamilyStore): Schemas['DeletedFamily'] {
  return {
    name: store.getFamily().name,
    book_count: store.tables.books.size,
    file_count: store.tables.epub_files.size + store.tables.audio_tracks.size,
    child_count: listActiveMembers(store).filter((member) => member.is_child).length,
  };
}

export function summarizeDeletion(
  state: ServerState,
  account: StoredAccount,
): Schemas['DeletionSummary'] {
  const current = findMembership(state, account);
  const memberships = listMemberships(state, account);
  const reviews = listEntries(memberships, 'reviews');
  const excerpts = listEntries(memberships, 'excerpts');
  return {
    is_ownership_transfer_required: current?.member.role === 'owner' && !isOnlyAdult(current),
    log_count: mergeLogs(listEntries(memberships, 'reading_logs')).length,
    review_count: reviews.length,
    excerpt_count: excerpts.length,
    word_count: listEntries(memberships, 'vocab_words').length,
    share_count: [...reviews, ...excerpts].filter((item) => item.share_id !== null).length,
    deleted_family: current && isOnlyAdult(current) ? summarizeFamily(current.store) : null,
  };
}

function anonymizeMember(membership: Membership): void {
  membership.store.writeMembership((draft) => {
    for (const name of entryTableNames) {
      for (const { id } of listEntries([membership], name)) draft.removeRow(name, id);
    }
    draft.putRow('members', {
      ...membership.member,
      display_name: '',
      interests: [],
      avatar_id: null,
      is_active: false,
      is_guardian: false,
    });
  });
}

export function deleteAccount(state: ServerState, account: StoredAccount): void {
  const current = findMembership(state, account);
  if (current && isOnlyAdult(current)) {
    state.families.delete(current.store);
  } else if (current?.member.role === 'owner') {
    throw new RequestError('ownership_not_transferred', `Member ${current.member.id} is the owner`);
  }
  for (const membership of listMemberships(state, account)) anonymizeMember(membership);
  state.sessions.deleteAccountSessions(account.id);
  state.accountsById.delete(account.id);
}
