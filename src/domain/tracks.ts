import type { AudioTrack } from '../api/types';
import { getRowsForBook, type Table } from './tables';

export const TRACK_KINDS = ['audio', 'narration'] as const;
export const MAX_TRACK_TITLE_LENGTH = 300;

export type TrackKind = AudioTrack['kind'];

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const NUMBER_WIDTH = 20;

function parseChineseNumber(text: string): number {
  let total = 0;
  let digits = 0;
  for (const character of text) {
    const unit = CHINESE_UNITS[character];
    if (unit) total += (digits || 1) * unit;
    digits = unit ? 0 : digits * 10 + CHINESE_DIGITS.indexOf(character);
  }
  return total + digits;
}

/** Drops the extension and pads each number, so that text order is numeric order. */
function createSortKey(fileName: string): string {
  return fileName
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.(mp3|m4a|m4b)$/, '')
    .replace(
      /第([零一二三四五六七八九十百千]+)/g,
      (_match, text: string) => `第${parseChineseNumber(text)}`,
    )
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Natural order, the same on every device: 2 before 10, and 第二章 before 第十章. */
export function compareFileNames(left: string, right: string): number {
  return compareText(createSortKey(left), createSortKey(right));
}

/** Tracks with an `order` come first; the others follow in the natural order of their file names. */
export function sortTracks(tracks: readonly AudioTrack[]): AudioTrack[] {
  return [...tracks].sort(
    (left, right) =>
      (left.order ?? Number.MAX_SAFE_INTEGER) - (right.order ?? Number.MAX_SAFE_INTEGER) ||
      compareFileNames(left.file_name, right.file_name) ||
      Date.parse(left.created_at) - Date.parse(right.created_at) ||
      compareText(left.id, right.id),
  );
}

/** A book's tracks in playing order: all of them, or those of one `kind`. */
export function listBookTracks(
  tracks: Table<'audio_tracks'>,
  bookId: string,
  kind?: TrackKind,
): AudioTrack[] {
  const bookTracks = getRowsForBook(tracks, bookId);
  return sortTracks(kind ? bookTracks.filter((track) => track.kind === kind) : bookTracks);
}

/** Returns the ids of `tracks` after `track` has swapped with its neighbour of the same kind. */
export function calculateMovedOrder(
  tracks: readonly AudioTrack[],
  track: AudioTrack,
  step: -1 | 1,
): string[] {
  const peerIds = tracks.filter(({ kind }) => kind === track.kind).map(({ id }) => id);
  const neighborId = peerIds[peerIds.indexOf(track.id) + step] ?? track.id;
  const swappedIds = { [track.id]: neighborId, [neighborId]: track.id };
  return tracks.map(({ id }) => swappedIds[id] ?? id);
}

/** "4:05" or "1:02:03". */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
