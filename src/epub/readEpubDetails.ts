import { EpubError } from './EpubError';
import { parseEpub } from './parseEpub';
import { readEntryBytes } from './readEntry';
import type { ByteSource, EpubBook, EpubMetadata } from './types';

export interface EpubCover {
  base64: string;
  /** Detected from the content, which often contradicts the manifest. */
  mediaType: string;
}

export interface EpubDetails extends EpubMetadata {
  cover: EpubCover | null;
}

const IMAGE_SIGNATURES = [
  { mediaType: 'image/jpeg', hexPattern: /^ffd8ff/ },
  { mediaType: 'image/png', hexPattern: /^89504e47/ },
  { mediaType: 'image/gif', hexPattern: /^47494638/ },
  { mediaType: 'image/webp', hexPattern: /^52494646.{8}57454250/ },
];

/** Returns null when the cover is missing, damaged or not a raster image. */
async function readCover(source: ByteSource, book: EpubBook): Promise<EpubCover | null> {
  const entry = book.entries.find(({ path }) => path === book.cover?.path);
  if (!entry) return null;
  try {
    const bytes = await readEntryBytes(source, entry);
    const header = bytes.toString('hex', 0, 12);
    const signature = IMAGE_SIGNATURES.find(({ hexPattern }) => hexPattern.test(header));
    return signature ? { base64: bytes.toString('base64'), mediaType: signature.mediaType } : null;
  } catch (error) {
    if (error instanceof EpubError && error.code !== 'read_failed') return null;
    throw error;
  }
}

/** Reads what Add Book fills in. Rejects with an `EpubError` for a file that cannot be opened. */
export async function readEpubDetails(source: ByteSource): Promise<EpubDetails> {
  const book = await parseEpub(source);
  return { ...book.metadata, cover: await readCover(source, book) };
}
