import type { Book } from '../../api/types';
import type { PickedFile } from '../../device/pickers';
import type { TrackKind } from '../../domain/tracks';
import { editBook } from '../../sync/actions/bookActions';
import type { WriteContext } from '../../sync/actions/writeContext';
import type { TransferService } from '../../transfers/TransferService';
import type { PickedEpub } from './pickBookFiles';

export interface AttachTarget {
  context: WriteContext;
  transfers: TransferService;
  book: Book;
}

/** Uploads an EPUB, and takes from it the authors and the cover if the book has none. */
export async function attachEpub(
  { context, transfers, book }: AttachTarget,
  { file, authors, cover }: PickedEpub,
): Promise<void> {
  const owner = { ownerId: book.id, memberId: context.memberId };
  await transfers.enqueueUpload({ ...owner, kind: 'epub', file });
  if (cover && transfers.findImageId('cover', book.id) === null) {
    await transfers.enqueueUpload({ ...owner, kind: 'cover', file: cover });
  }
  if (book.authors.length === 0) await editBook(context, book, { authors });
}

export async function attachTracks(
  { context, transfers, book }: AttachTarget,
  files: readonly PickedFile[],
  kind: TrackKind,
): Promise<void> {
  for (const file of files) {
    await transfers.enqueueUpload({ ownerId: book.id, memberId: context.memberId, kind, file });
  }
}
