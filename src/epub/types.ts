/** Random access to an EPUB file, which stays packed. */
export interface ByteSource {
  sizeBytes: number;
  readBase64(offset: number, length: number): Promise<string>;
}

/** Increment when `EpubBook` changes shape or meaning, so that cached copies are parsed again. */
export const EPUB_FORMAT_VERSION = 1;

export interface ZipEntry {
  /** NFC-normalized path from the archive's root. */
  path: string;
  /** The record is the entry's local header followed by its data. */
  recordOffset: number;
  recordSizeBytes: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  compressionMethod: number;
  crc32: number;
}

export interface EpubMetadata {
  /** Empty when the package has none. */
  title: string;
  authors: string[];
  language: string | null;
}

export interface ManifestItem {
  path: string;
  mediaType: string;
}

export type Layout = 'reflowable' | 'pre-paginated';

export interface SpineItem extends ManifestItem {
  /** The `idref` and the CFI step of the `itemref` element. */
  id: string;
  cfiStep: number;
  isLinear: boolean;
  layout: Layout;
  /** 0 when the archive lacks the file. */
  sizeBytes: number;
}

export interface TocEntry {
  label: string;
  /** Percent-encoded and relative to the archive's root. Null for a heading or a broken link. */
  href: string | null;
  children: TocEntry[];
}

export interface ObfuscatedFont {
  path: string;
  algorithm: 'idpf' | 'adobe';
  /** The package identifier that the key is derived from. */
  identifier: string;
}

/** Plain JSON, so that it can be cached beside the file. */
export interface EpubBook {
  formatVersion: typeof EPUB_FORMAT_VERSION;
  fileSizeBytes: number;
  metadata: EpubMetadata;
  cover: ManifestItem | null;
  layout: Layout;
  pageProgression: 'ltr' | 'rtl' | 'default';
  manifest: ManifestItem[];
  spine: SpineItem[];
  toc: TocEntry[];
  obfuscatedFonts: ObfuscatedFont[];
  entries: ZipEntry[];
}
