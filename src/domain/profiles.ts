import type { Member } from '../api/types';
import { canActFor, sortMembers } from './members';
import type { Table } from './tables';

export const PIN_LENGTH = 4;
const FREE_PIN_ATTEMPT_COUNT = 5;
const FIRST_PIN_DELAY_MS = 30_000;
const MAX_PIN_DELAY_MS = 15 * 60_000;

/** Returns the child profiles that `memberId` may act for, in the order of joining. */
export function listManagedChildren(members: Table<'members'>, memberId: string): Member[] {
  const member = members.get(memberId);
  if (!member) return [];
  return sortMembers(members).filter((other) => other.id !== memberId && canActFor(member, other));
}

/**
 * Returns `childId` while the signed-in member may act for it, and otherwise `signedInMemberId`.
 * Until `members` is loaded it returns `childId`, so that a child never sees the guardian's profile.
 */
export function resolveCurrentMemberId(
  members: Table<'members'>,
  signedInMemberId: string,
  childId: string | null,
): string {
  if (childId === null) return signedInMemberId;
  const signedInMember = members.get(signedInMemberId);
  if (!signedInMember) return childId;
  const child = members.get(childId);
  return child && canActFor(signedInMember, child) ? childId : signedInMemberId;
}

/** The delay after `failureCount` consecutive wrong PINs. It doubles from the fifth. */
export function calculatePinDelayMs(failureCount: number): number {
  if (failureCount < FREE_PIN_ATTEMPT_COUNT) return 0;
  const delayMs = FIRST_PIN_DELAY_MS * 2 ** (failureCount - FREE_PIN_ATTEMPT_COUNT);
  return Math.min(delayMs, MAX_PIN_DELAY_MS);
}
