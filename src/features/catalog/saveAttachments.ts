import type { PickedFile } from '../../device/pickers';
import type { WriteContext } from '../../sync/actions/writeContext';
import type { TransferService } from '../../transfers/TransferService';
import type { UploadKind } from '../../transfers/types';
import { removeImage } from '../files/removeImage';
import type { BookAttachments } from './useBookAttachments';

/**
 * Queues the changes to the files of a saved book. Never rejects, since saving the form again would
 * add the book twice. Resolves with the number of changes that could not be queued.
 */
export async function saveAttachments(
  context: WriteContext,
  transfers: TransferService,
  bookId: string,
  { cover, isStoredCoverRemoved, epub, tracks }: BookAttachments,
): Promise<number> {
  let failureCount = 0;

  function countFailure(error: unknown): void {
    console.warn(`an attachment of book ${bookId} was not queued`, error);
    failureCount++;
  }

  async function enqueueFile(kind: UploadKind, file: PickedFile): Promise<void> {
    const upload = { kind, file, ownerId: bookId, memberId: context.memberId };
    await transfers.enqueueUpload(upload).catch(countFailure);
  }

  if (isStoredCoverRemoved) {
    await removeImage(context, transfers, { kind: 'cover', ownerId: bookId }).catch(countFailure);
  }
  if (cover) await enqueueFile('cover', cover);
  if (epub) await enqueueFile('epub', epub);
  for (const track of tracks) await enqueueFile('audio', track);
  return failureCount;
}
