/** Causes that concern one entry. The rest of the book may still be readable. */
export const ENTRY_ERROR_CODES = [
  'missing_entry',
  'damaged_entry',
  'entry_too_large',
  'unsupported_content',
  'read_failed',
] as const;

export type EntryErrorCode = (typeof ENTRY_ERROR_CODES)[number];

export type EpubErrorCode =
  | EntryErrorCode
  | 'not_epub'
  | 'damaged_archive'
  | 'archive_too_large'
  | 'damaged_package'
  | 'drm_protected';

export class EpubError extends Error {
  override name = 'EpubError';
  readonly code: EpubErrorCode;

  constructor(code: EpubErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Classifies any failure to load an entry. */
export function getEntryErrorCode(error: unknown): EntryErrorCode {
  const code = error instanceof EpubError ? error.code : null;
  return ENTRY_ERROR_CODES.find((candidate) => candidate === code) ?? 'damaged_entry';
}
