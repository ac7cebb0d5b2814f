import type { AudioTrack, Book, EpubFile, Member } from '../api/types';
import { canManageBook } from './members';
import { getRowsForBook, type Tables } from './tables';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_FILE_BYTES = { epub: 100 * MEGABYTE, mp3: 500 * MEGABYTE, m4a: 500 * MEGABYTE };
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
/** How much of a file `detectFileFormat` needs. */
export const FILE_HEADER_BYTES = 12;

export const FILE_KINDS = ['epub', 'audio', 'narration'] as const;

export type FileKind = (typeof FILE_KINDS)[number];
export type FileFormat = keyof typeof MAX_FILE_BYTES;
export type StoredFile = EpubFile | AudioTrack;
export type FileTables = Pick<Tables, 'epub_files' | 'audio_tracks'>;

const FILE_SIGNATURES: { format: FileFormat; hexPattern: RegExp }[] = [
  { format: 'epub', hexPattern: /^504b0304/ },
  // `ftyp`, except with the brands of QuickTime video, HEIC and AVIF.
  { format: 'm4a', hexPattern: /^.{8}66747970(?!71742020|68656963|6d696631|61766966)/ },
  // `ID3`, or the sync word of an MPEG Layer III frame.
  { format: 'mp3', hexPattern: /^(494433|ff(e[23]|f[23ab]))/ },
];

/** Judges a file by its first bytes, in hexadecimal. The server checks the whole content. */
export function detectFileFormat(headerHex: string): FileFormat | undefined {
  return FILE_SIGNATURES.find(({ hexPattern }) => hexPattern.test(headerHex))?.format;
}

export function isTrack(file: StoredFile): file is AudioTrack {
  return 'format' in file;
}

/** Besides those who manage the book, any member may rename or remove their own narration. */
export function canEditFile(member: Member, book: Book, file: StoredFile): boolean {
  const isOwnNarration =
    isTrack(file) && file.kind === 'narration' && file.added_by_id === member.id;
  return isOwnNarration || canManageBook(member, book);
}

export function getFileFormat(file: StoredFile): FileFormat {
  return isTrack(file) ? file.format : 'epub';
}

export function findFile(tables: FileTables, fileId: string): StoredFile | undefined {
  return tables.epub_files.get(fileId) ?? tables.audio_tracks.get(fileId);
}

export function findEpub(epubs: Tables['epub_files'], bookId: string): EpubFile | undefined {
  return getRowsForBook(epubs, bookId)[0];
}

/** A book's files of one kind, in no particular order. */
export function listFilesOfKind(
  tables: FileTables,
  bookId: string,
  kind: FileKind,
): readonly StoredFile[] {
  return kind === 'epub'
    ? getRowsForBook(tables.epub_files, bookId)
    : getRowsForBook(tables.audio_tracks, bookId).filter((track) => track.kind === kind);
}

export function sumFileBytes(files: readonly StoredFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.size_bytes, 0);
}

/** The ids of every avatar and cover. */
export function collectImageIds({ members, books }: Tables): Set<string> {
  const imageIds = new Set<string>();
  for (const { avatar_id } of members.values()) if (avatar_id) imageIds.add(avatar_id);
  for (const { cover_id } of books.values()) if (cover_id) imageIds.add(cover_id);
  return imageIds;
}

/** "812 KB", "4.2 MB" or "120 MB". The units are the same in both languages. */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes < 1000 * 1024) return `${Math.ceil(sizeBytes / 1024)} KB`;
  const isGigabytes = sizeBytes >= 1000 * MEGABYTE;
  const value = sizeBytes / (isGigabytes ? 1024 * MEGABYTE : MEGABYTE);
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${isGigabytes ? 'GB' : 'MB'}`;
}
