import { getItemKind, type BookItem } from '../../domain/bookItems';
import { TABLE_BY_SHARE_KIND } from '../../domain/reviewMutations';
import type { ShareState } from '../../domain/sharing';
import { useUnsyncedWriteLookup } from '../../sync/hooks';
import type { QueuedWrite } from '../../sync/queuedWrite';

/** Returns the failed write to `item` or its share, or else a pending one. */
export function useItemWrite(item: BookItem, share: ShareState): QueuedWrite | undefined {
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const itemWrite = findUnsyncedWrite(TABLE_BY_SHARE_KIND[getItemKind(item)], item.id);
  const shareWrite =
    share.status === 'private' ? undefined : findUnsyncedWrite('shares', share.shareId);
  return shareWrite?.status === 'failed' ? shareWrite : (itemWrite ?? shareWrite);
}
