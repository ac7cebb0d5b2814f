import type { Book, Member, Schemas } from '../api/types';
import type { Table } from './tables';
import type { TablesDraft } from './TablesDraft';

/** Returns every member, former ones included, in the order of joining. */
export function sortMembers(members: Table<'members'>): Member[] {
  return [...members.values()].sort(
    (left, right) =>
      Date.parse(left.joined_at) - Date.parse(right.joined_at) || (left.id < right.id ? -1 : 1),
  );
}

export function canManageBook(member: Member, book: Book): boolean {
  return member.role === 'owner' || book.added_by_id === member.id;
}

export function updateMember(
  draft: TablesDraft,
  memberId: string,
  request: Schemas['MemberUpdateRequest'],
): void {
  const member = draft.getRow('members', memberId);
  if (member) draft.putRow('members', { ...member, ...request });
}
