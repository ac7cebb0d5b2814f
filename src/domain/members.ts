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

/** A member acts for themselves, and a guardian also for the child profiles. */
export function canActFor(member: Member, subject: Member): boolean {
  return (
    subject.is_active && (subject.id === member.id || (member.is_guardian && subject.is_child))
  );
}

export function isOwnerOrAdder(member: Member, book: Book): boolean {
  return member.role === 'owner' || book.added_by_id === member.id;
}

/** Managing includes archiving, deleting and removing files, which no child profile is offered. */
export function canManageBook(member: Member, book: Book): boolean {
  return !member.is_child && isOwnerOrAdder(member, book);
}

export function updateMember(
  draft: TablesDraft,
  memberId: string,
  request: Schemas['MemberUpdateRequest'],
): void {
  const member = draft.getRow('members', memberId);
  if (member) draft.putRow('members', { ...member, ...request });
}
