import type { AudioTrack, ReadingState } from '../api/types';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export const SLEEP_TIMER_MINUTES = [5, 15, 30, 45, 60] as const;

/** The end of the audiobook finishes the book unless a seek landed this close to it. */
const FINISH_MARGIN_SECONDS = 15;

export interface AudioPosition {
  trackId: string;
  seconds: number;
}

export interface TrackPosition {
  track: AudioTrack;
  seconds: number;
}

export function getAudioPosition(state: ReadingState): AudioPosition | null {
  const { audio_track_id: trackId, audio_position_seconds: seconds } = state;
  return trackId === null ? null : { trackId, seconds: seconds ?? 0 };
}

export function isSamePosition(left: AudioPosition | null, right: AudioPosition | null): boolean {
  return left?.trackId === right?.trackId && left?.seconds === right?.seconds;
}

/** The tracks that play one after another with `track`: those of its kind. */
export function getPlaylist(tracks: readonly AudioTrack[], track: AudioTrack): AudioTrack[] {
  return tracks.filter(({ kind }) => kind === track.kind);
}

export function findAdjacentTrack(
  tracks: readonly AudioTrack[],
  track: AudioTrack,
  step: -1 | 1,
): AudioTrack | undefined {
  const playlist = getPlaylist(tracks, track);
  return playlist[playlist.findIndex(({ id }) => id === track.id) + step];
}

/** Returns null if `position` is null or names none of `tracks`. */
export function resolvePosition(
  tracks: readonly AudioTrack[],
  position: AudioPosition | null,
): TrackPosition | null {
  const track = tracks.find(({ id }) => id === position?.trackId);
  return track && position ? { track, seconds: position.seconds } : null;
}

function isAtEnd({ track, seconds }: TrackPosition): boolean {
  return seconds >= Math.floor(track.duration_seconds);
}

/**
 * Returns the first of `savedPositions` that is not at the end of its track, or else the start of
 * the book. `trackId` restricts the result to that track. Returns null if there is no such track.
 */
export function findStartPosition(
  tracks: readonly AudioTrack[],
  savedPositions: readonly (AudioPosition | null)[],
  trackId?: string,
): TrackPosition | null {
  const candidates = trackId === undefined ? tracks : tracks.filter(({ id }) => id === trackId);
  for (const saved of savedPositions) {
    const position = resolvePosition(candidates, saved);
    if (position && !isAtEnd(position)) return position;
    const nextTrack = position && findAdjacentTrack(candidates, position.track, 1);
    if (nextTrack) return { track: nextTrack, seconds: 0 };
  }
  const firstTrack = candidates.find(({ kind }) => kind === 'audio') ?? candidates[0];
  return firstTrack ? { track: firstTrack, seconds: 0 } : null;
}

/** Stops a second short of the end, so that a seek alone never ends a track. */
export function clampSeekSeconds(track: AudioTrack, seconds: number): number {
  return Math.max(0, Math.min(seconds, Math.floor(track.duration_seconds) - 1));
}

export function isNearEnd({ track, seconds }: TrackPosition): boolean {
  return seconds > 0 && track.duration_seconds - seconds < FINISH_MARGIN_SECONDS;
}

function sumDurationSeconds(tracks: readonly AudioTrack[]): number {
  return tracks.reduce((total, track) => total + track.duration_seconds, 0);
}

/** The audio between `position` and the end of its playlist. */
export function calculateRemainingSeconds(
  tracks: readonly AudioTrack[],
  { track, seconds }: TrackPosition,
): number {
  const playlist = getPlaylist(tracks, track);
  const index = playlist.findIndex(({ id }) => id === track.id);
  return Math.max(0, sumDurationSeconds(playlist.slice(index)) - seconds);
}

/** The percentage of all `audio` tracks that precedes `position`. Null within a narration. */
export function calculateProgressPct(
  tracks: readonly AudioTrack[],
  position: TrackPosition,
): number | null {
  const totalSeconds = sumDurationSeconds(getPlaylist(tracks, position.track));
  if (position.track.kind === 'narration' || totalSeconds === 0) return null;
  const playedSeconds = totalSeconds - calculateRemainingSeconds(tracks, position);
  return Math.floor((playedSeconds * 100) / totalSeconds);
}
