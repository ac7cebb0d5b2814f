import type { Schemas } from '../api/types';
import type { TablesDraft } from './TablesDraft';

// Each function mirrors one route of the server.

export function updateTrack(
  draft: TablesDraft,
  trackId: string,
  request: Schemas['TrackUpdateRequest'],
): void {
  const track = draft.getRow('audio_tracks', trackId);
  const { member_id: _memberId, ...fields } = request;
  if (track) draft.putRow('audio_tracks', { ...track, ...fields });
}

export function orderTracks(draft: TablesDraft, bookId: string, trackIds: string[]): void {
  for (const track of draft.getRowsForBook('audio_tracks', bookId)) {
    const index = trackIds.indexOf(track.id);
    draft.putRow('audio_tracks', { ...track, order: index === -1 ? null : index });
  }
}

export function deleteFile(draft: TablesDraft, fileId: string): void {
  for (const table of ['epub_files', 'audio_tracks'] as const) {
    if (draft.getRow(table, fileId)) draft.removeRow(table, fileId);
  }
}
