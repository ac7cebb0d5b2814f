import { getItemKind, type BookItem, type ItemKind } from '../../domain/bookItems';
import { TABLE_BY_SHARE_KIND } from '../../domain/reviewMutations';
import { createShareId } from '../../domain/sharing';
import { getEntityKeys } from '../writes/registry';
import { getEntityKey } from '../writes/types';
import { findFailedWrite, type WriteContext } from './writeContext';

function findItem({ engine }: WriteContext, kind: ItemKind, itemId: string): BookItem | undefined {
  return engine.getSnapshot().tables[TABLE_BY_SHARE_KIND[kind]].get(itemId);
}

/** Does nothing to an item that already has a share, so that its link stays valid. */
export async function publishItem(
  context: WriteContext,
  kind: ItemKind,
  itemId: string,
): Promise<void> {
  const item = findItem(context, kind, itemId);
  if (item?.share_id !== null) return;
  await context.engine.enqueueWrite({
    type: 'publish_share',
    shareId: createShareId(() => context.device.createUuid()),
    kind,
    itemId,
    bookId: item.book_id,
    memberId: item.member_id,
  });
}

/** A queued publish is cancelled and revoked too, because the server may have received it. */
export async function unshareItem(context: WriteContext, item: BookItem): Promise<void> {
  const { engine } = context;
  const kind = getItemKind(item);
  const shareId = findItem(context, kind, item.id)?.share_id;
  if (!shareId) return;
  await engine.enqueueWrite({
    type: 'revoke_share',
    shareId,
    kind,
    itemId: item.id,
    bookId: item.book_id,
    memberId: item.member_id,
  });
  await engine.queue.removeWrites(
    engine.queue
      .getWrites()
      .filter(({ write }) => write.type === 'publish_share' && write.shareId === shareId),
  );
}

/**
 * Call before queuing the deletion of `item`. Revokes its share, which no other write can delay,
 * and drops its failed write with those that wait behind it, which would block the deletion.
 */
export async function prepareItemDeletion(context: WriteContext, item: BookItem): Promise<void> {
  await unshareItem(context, item);

  const table = TABLE_BY_SHARE_KIND[getItemKind(item)];
  if (!findFailedWrite(context, table, item.id)) return;
  const { queue } = context.engine;
  const itemKey = getEntityKey(table, item.id);
  await queue.removeWrites(
    queue
      .getWrites()
      .filter(({ status, write }) => status !== 'sent' && getEntityKeys(write).includes(itemKey)),
  );
}
