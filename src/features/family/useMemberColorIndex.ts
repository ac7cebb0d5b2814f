import { useMemo } from 'react';

import { sortMembers } from '../../domain/members';
import { useSnapshot } from '../../sync/hooks';

/** The argument of `getMemberColor`. Former members count, so a colour never changes. */
export function useMemberColorIndex(memberId: string): number {
  const { members } = useSnapshot().tables;
  return useMemo(
    () =>
      Math.max(
        0,
        sortMembers(members).findIndex((member) => member.id === memberId),
      ),
    [members, memberId],
  );
}
