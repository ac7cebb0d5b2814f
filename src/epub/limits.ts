const MEBIBYTE = 1024 * 1024;

export const MAX_ENTRY_COUNT = 20_000;
export const MAX_DIRECTORY_SIZE_BYTES = 8 * MEBIBYTE;
export const MAX_EXPANDED_SIZE_BYTES = 1024 * MEBIBYTE;

/** For an image or a font. */
export const MAX_ENTRY_SIZE_BYTES = 32 * MEBIBYTE;
/** For markup and style sheets, whose parsed form is many times larger. */
export const MAX_TEXT_SIZE_BYTES = 8 * MEBIBYTE;

/** For the entry data in one WebView message, which Android copies on its small Java heap. */
export const ENTRY_CHUNK_SIZE_BYTES = MEBIBYTE;

/** Deflate expands at most 1,032 times, so one slice overshoots a limit by at most 17 MB. */
export const INFLATE_SLICE_SIZE_BYTES = 16 * 1024;
