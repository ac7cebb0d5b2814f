import { removeAvatar, removeCover } from '../../sync/actions/fileActions';
import type { WriteContext } from '../../sync/actions/writeContext';
import type { TransferService } from '../../transfers/TransferService';
import type { ImageKind } from '../../transfers/types';

/** Removes a book's cover or a member's avatar, including one that is still uploading. */
export async function removeImage(
  context: WriteContext,
  transfers: TransferService,
  { kind, ownerId }: { kind: ImageKind; ownerId: string },
): Promise<void> {
  for (const upload of transfers.uploadQueue.getUploads()) {
    if (upload.kind === kind && upload.ownerId === ownerId) await transfers.cancelUpload(upload.id);
  }
  await (kind === 'cover' ? removeCover(context, ownerId) : removeAvatar(context, ownerId));
}
