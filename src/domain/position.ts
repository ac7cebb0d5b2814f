import type { ReadingLog, ReadingState, Schemas } from '../api/types';

export type PositionChange = Schemas['PositionRequest'];

/** A position never finishes a book; a status change does. */
const MAX_POSITION_PCT = 99;

export const EMPTY_POSITION = {
  epub_cfi: null,
  epub_file_id: null,
  epub_pct: null,
  epub_position_updated_at: null,
  audio_track_id: null,
  audio_position_seconds: null,
  audio_position_updated_at: null,
  position_pct: null,
  position_date: null,
  position_updated_at: null,
} satisfies Partial<ReadingState>;

/** Replaces each group of position fields that `change` names and is not older than. */
export function applyPositionChange(state: ReadingState, change: PositionChange): ReadingState {
  const { epub, audio, progress_pct: progressPct, changed_at: changedAt } = change;
  const isCurrent = (updatedAt: string | null): boolean =>
    updatedAt === null || Date.parse(changedAt) >= Date.parse(updatedAt);
  const next = { ...state };

  if (epub && isCurrent(state.epub_position_updated_at)) {
    next.epub_file_id = epub.file_id;
    next.epub_cfi = epub.cfi;
    next.epub_pct = epub.pct;
    next.epub_position_updated_at = changedAt;
  }
  if (audio && isCurrent(state.audio_position_updated_at)) {
    next.audio_track_id = audio.track_id;
    next.audio_position_seconds = audio.seconds;
    next.audio_position_updated_at = changedAt;
  }
  if (progressPct !== null && isCurrent(state.position_updated_at)) {
    next.position_pct = Math.min(progressPct, MAX_POSITION_PCT);
    next.position_date = change.date;
    next.position_updated_at = changedAt;
  }
  return next;
}

export function isPositionLater(state: ReadingState, log: ReadingLog): boolean {
  if (state.position_date === null || state.position_updated_at === null) return false;
  if (state.position_date !== log.date) return state.position_date > log.date;
  return Date.parse(state.position_updated_at) >= Date.parse(log.created_at);
}
