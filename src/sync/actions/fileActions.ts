import type { AudioTrack } from '../../api/types';
import { isTrack, type StoredFile } from '../../domain/bookFiles';
import { getChangedFields, type WriteContext } from './writeContext';

export async function editTrack(
  { engine, memberId }: WriteContext,
  original: AudioTrack,
  fields: Partial<Pick<AudioTrack, 'title' | 'kind'>>,
): Promise<void> {
  const changedFields = getChangedFields(original, fields);
  if (!changedFields) return;
  await engine.enqueueWrite({
    type: 'update_track',
    bookId: original.book_id,
    trackId: original.id,
    body: { ...changedFields, member_id: memberId },
  });
}

export function reorderTracks(
  { engine, memberId }: WriteContext,
  bookId: string,
  trackIds: string[],
): Promise<void> {
  const body = { member_id: memberId, track_ids: trackIds };
  return engine.enqueueWrite({ type: 'order_tracks', bookId, body });
}

/** Removes an EPUB or a track for the whole family. */
export function removeFile({ engine, memberId }: WriteContext, file: StoredFile): Promise<void> {
  return engine.enqueueWrite({
    type: 'delete_file',
    bookId: file.book_id,
    table: isTrack(file) ? 'audio_tracks' : 'epub_files',
    fileId: file.id,
    memberId,
  });
}

export function removeCover({ engine, memberId }: WriteContext, bookId: string): Promise<void> {
  return engine.enqueueWrite({ type: 'delete_cover', bookId, memberId });
}

export function removeAvatar({ engine }: WriteContext, memberId: string): Promise<void> {
  return engine.enqueueWrite({ type: 'delete_avatar', memberId });
}
