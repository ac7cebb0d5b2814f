import { findFile } from '../domain/bookFiles';
import type { Tables } from '../domain/tables';
import type { SyncEngine } from '../sync/SyncEngine';
import type { Write } from '../sync/writes/registry';
import type { ImageKind, Upload } from './types';

export function isImageUpload(upload: Upload): upload is Upload & { kind: ImageKind } {
  return upload.kind === 'cover' || upload.kind === 'avatar';
}

export function findImageId(tables: Tables, kind: ImageKind, ownerId: string): string | null {
  const imageId =
    kind === 'cover' ? tables.books.get(ownerId)?.cover_id : tables.members.get(ownerId)?.avatar_id;
  return imageId ?? null;
}

/** Whether `tables` has the book or member that the upload is for. */
export function hasOwner(tables: Tables, { kind, ownerId }: Upload): boolean {
  return (kind === 'avatar' ? tables.members : tables.books).has(ownerId);
}

/** A book has one EPUB and one cover, and a member has one avatar. */
export function isReplacedBy(earlier: Upload, later: Upload): boolean {
  const isSingle = later.kind === 'epub' || isImageUpload(later);
  return isSingle && earlier.kind === later.kind && earlier.ownerId === later.ownerId;
}

function isImageRemoval(write: Write, { kind, ownerId }: Upload): boolean {
  if (write.type === 'delete_cover') return kind === 'cover' && write.bookId === ownerId;
  return write.type === 'delete_avatar' && kind === 'avatar' && write.memberId === ownerId;
}

/** An upload waits for its owner to sync, and for a queued removal of the previous image. */
export function canStartUpload(engine: SyncEngine, upload: Upload): boolean {
  return (
    upload.status !== 'failed' &&
    hasOwner(engine.confirmedData.getSnapshot().tables, upload) &&
    !engine.queue
      .getWrites()
      .some(({ status, write }) => status !== 'failed' && isImageRemoval(write, upload))
  );
}

/** Whether the confirmed rows refer to the uploaded file. */
export function isAttached(engine: SyncEngine, upload: Upload): boolean {
  const { tables } = engine.confirmedData.getSnapshot();
  return isImageUpload(upload)
    ? findImageId(tables, upload.kind, upload.ownerId) === upload.id
    : findFile(tables, upload.id) !== undefined;
}
