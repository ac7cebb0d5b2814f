import { useMemo } from 'react';

import type { BookItem } from '../../domain/bookItems';
import { canPublish, getShareState, listPublicItems, type ShareState } from '../../domain/sharing';
import type { Tables } from '../../domain/tables';
import { useCurrentMember, useCurrentMemberId, useSnapshot, useSyncEngine } from '../../sync/hooks';

/** `useSnapshot` also renders again when the confirmed rows change. */
function useTableVersions(): { tables: Tables; confirmedTables: Tables } {
  const { tables } = useSnapshot();
  return { tables, confirmedTables: useSyncEngine().confirmedData.getSnapshot().tables };
}

/** An item that is not saved yet is private. */
export function useShareState(item: BookItem | undefined): ShareState {
  const { tables, confirmedTables } = useTableVersions();
  return item ? getShareState(tables, confirmedTables, item) : { status: 'private' };
}

export function usePublicItems(): BookItem[] {
  const { tables, confirmedTables } = useTableVersions();
  const memberId = useCurrentMemberId();
  return useMemo(
    () => listPublicItems(tables, confirmedTables, memberId),
    [tables, confirmedTables, memberId],
  );
}

export function useCanPublish(authorId: string): boolean {
  const member = useCurrentMember();
  const author = useSnapshot().tables.members.get(authorId);
  return member !== undefined && author !== undefined && canPublish(member, author);
}
