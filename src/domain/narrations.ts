import type { AudioTrack } from '../api/types';
import { getReadingState } from './readingState';
import type { Tables } from './tables';

const NEW_NARRATION_AGE_MS = 14 * 24 * 60 * 60 * 1000;

interface NewNarrationQuery {
  memberId: string;
  /** The narrations that the member has played or dismissed on this device. */
  seenTrackIds: readonly string[];
  now: Date;
}

/** Other members' narrations of the last 14 days that the member has not met, the latest first. */
export function listNewNarrations(
  tables: Tables,
  { memberId, seenTrackIds, now }: NewNarrationQuery,
): AudioTrack[] {
  return [...tables.audio_tracks.values()]
    .filter(
      (track) =>
        track.kind === 'narration' &&
        track.added_by_id !== memberId &&
        now.getTime() - Date.parse(track.created_at) < NEW_NARRATION_AGE_MS &&
        !seenTrackIds.includes(track.id) &&
        tables.books.get(track.book_id)?.is_archived === false &&
        getReadingState(tables, memberId, track.book_id).audio_track_id !== track.id,
    )
    .sort((left, right) => Date.parse(right.created_at) - Date.parse(left.created_at));
}
