import { useMemo } from 'react';

import type { KeyValueStorage } from '../../device/types';
import { useDevice, useServerUrl } from '../../state/appServices';
import { useCurrentMemberId } from '../../sync/hooks';
import { createMemberStorage, createScopedStorage } from '../../sync/scopedStorage';

/** The current member's drafts on the current server, by item id or `getNewExcerptKey`. */
export function useDraftStorage(): KeyValueStorage {
  const { storage } = useDevice();
  const serverUrl = useServerUrl();
  const memberId = useCurrentMemberId();
  return useMemo(
    () => createScopedStorage(createMemberStorage(storage, serverUrl, memberId), 'drafts'),
    [storage, serverUrl, memberId],
  );
}

export function getNewExcerptKey(bookId: string): string {
  return `new-excerpt:${bookId}`;
}
