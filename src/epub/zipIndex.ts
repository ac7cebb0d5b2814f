import type { Buffer } from 'buffer';
import { readBytes } from './byteSource';
import { EpubError } from './EpubError';
import { MAX_DIRECTORY_SIZE_BYTES, MAX_ENTRY_COUNT, MAX_EXPANDED_SIZE_BYTES } from './limits';
import type { ByteSource, ZipEntry } from './types';
import { LOCAL_HEADER_SIGNATURE, LOCAL_HEADER_SIZE_BYTES } from './zipRecord';

// Field offsets follow PKWARE's APPNOTE.TXT, section 4.3.
const END_SIGNATURE = 0x06054b50;
const END_SIZE_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE_BYTES = 20;
const ZIP64_END_SIZE_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_SIZE_BYTES = 46;
const ENCRYPTED_FLAG = 1;
const MAX_FIELD_SIZE_BYTES = 0xffff;

/** Most archives have no comment, so the short tail nearly always holds the end record. */
const TAIL_SIZES_BYTES = [256, ZIP64_LOCATOR_SIZE_BYTES + END_SIZE_BYTES + MAX_FIELD_SIZE_BYTES];

interface DirectoryLocation {
  offset: number;
  sizeBytes: number;
}

type DirectoryEntry = Omit<ZipEntry, 'recordSizeBytes'>;

function assertIntact(condition: boolean, message: string): void {
  if (!condition) throw new EpubError('damaged_archive', message);
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new EpubError('archive_too_large', `${name} ${value} exceeds ${limit}`);
}

function readUint64(bytes: Buffer, offset: number): number {
  assertIntact(offset + 8 <= bytes.length, `ZIP64 field at offset ${offset} is truncated`);
  return bytes.readUInt32LE(offset) + bytes.readUInt32LE(offset + 4) * 2 ** 32;
}

async function readZip64Location(source: ByteSource, offset: number): Promise<DirectoryLocation> {
  assertIntact(
    offset + ZIP64_END_SIZE_BYTES <= source.sizeBytes,
    `ZIP64 end record offset ${offset} is outside the file`,
  );
  const record = await readBytes(source, offset, ZIP64_END_SIZE_BYTES);
  return { sizeBytes: readUint64(record, 40), offset: readUint64(record, 48) };
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  if (source.sizeBytes < END_SIZE_BYTES) {
    throw new EpubError('not_epub', `sizeBytes ${source.sizeBytes} is too small for a ZIP archive`);
  }
  for (const tailSizeBytes of TAIL_SIZES_BYTES) {
    const length = Math.min(tailSizeBytes, source.sizeBytes);
    const tail = await readBytes(source, source.sizeBytes - length, length);
    for (let offset = length - END_SIZE_BYTES; offset >= 0; offset--) {
      if (tail.readUInt32LE(offset) !== END_SIGNATURE) continue;
      const locatorOffset = offset - ZIP64_LOCATOR_SIZE_BYTES;
      if (locatorOffset >= 0 && tail.readUInt32LE(locatorOffset) === ZIP64_LOCATOR_SIGNATURE) {
        return readZip64Location(source, readUint64(tail, locatorOffset + 8));
      }
      return { sizeBytes: tail.readUInt32LE(offset + 12), offset: tail.readUInt32LE(offset + 16) };
    }
  }
  const isZip = (await readBytes(source, 0, 4)).readUInt32LE(0) === LOCAL_HEADER_SIGNATURE;
  throw new EpubError(isZip ? 'damaged_archive' : 'not_epub', 'the ZIP end record is missing');
}

/** Replaces each field that holds the ZIP64 marker with its value from the extra data. */
function applyZip64Fields(entry: DirectoryEntry, directory: Buffer, start: number, end: number) {
  for (let offset = start; offset + 4 <= end; offset += 4 + directory.readUInt16LE(offset + 2)) {
    if (directory.readUInt16LE(offset) !== ZIP64_EXTRA_ID) continue;
    (['sizeBytes', 'compressedSizeBytes', 'recordOffset'] as const)
      .filter((field) => entry[field] === ZIP64_MARKER)
      .forEach((field, index) => (entry[field] = readUint64(directory, offset + 4 + index * 8)));
  }
}

function parseDirectory(directory: Buffer): DirectoryEntry[] {
  const entries: DirectoryEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const pathOffset = offset + DIRECTORY_HEADER_SIZE_BYTES;
    assertIntact(
      pathOffset <= directory.length &&
        directory.readUInt32LE(offset) === DIRECTORY_HEADER_SIGNATURE,
      `no directory header at offset ${offset}`,
    );
    const extraOffset = pathOffset + directory.readUInt16LE(offset + 28);
    const commentOffset = extraOffset + directory.readUInt16LE(offset + 30);
    assertIntact(commentOffset <= directory.length, `header at offset ${offset} is truncated`);

    const rawPath = directory.toString('utf8', pathOffset, extraOffset);
    if (directory.readUInt16LE(offset + 8) & ENCRYPTED_FLAG) {
      throw new EpubError('drm_protected', `entry ${rawPath} is password-protected`);
    }
    const entry = {
      path: rawPath.replace(/\\/g, '/').normalize('NFC'),
      compressionMethod: directory.readUInt16LE(offset + 10),
      crc32: directory.readUInt32LE(offset + 16),
      compressedSizeBytes: directory.readUInt32LE(offset + 20),
      sizeBytes: directory.readUInt32LE(offset + 24),
      recordOffset: directory.readUInt32LE(offset + 42),
    };
    applyZip64Fields(entry, directory, extraOffset, commentOffset);
    entries.push(entry);
    assertWithinLimit('entry count', entries.length, MAX_ENTRY_COUNT);
    offset = commentOffset + directory.readUInt16LE(offset + 32);
  }
  return entries;
}

/** A record ends where the next one starts. This also rejects bombs made of overlapping records. */
function addRecordSizes(entries: DirectoryEntry[], directoryOffset: number): ZipEntry[] {
  const sorted = [...entries].sort((left, right) => left.recordOffset - right.recordOffset);
  return sorted.map((entry, index) => {
    const availableBytes =
      (sorted[index + 1]?.recordOffset ?? directoryOffset) - entry.recordOffset;
    const minimumBytes = LOCAL_HEADER_SIZE_BYTES + entry.compressedSizeBytes;
    assertIntact(minimumBytes <= availableBytes, `entry ${entry.path} overlaps the next record`);
    const maximumBytes = minimumBytes + 2 * MAX_FIELD_SIZE_BYTES;
    return { ...entry, recordSizeBytes: Math.min(availableBytes, maximumBytes) };
  });
}

/** Lists the archive's files from its central directory, without reading their data. */
export async function readZipIndex(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, sizeBytes } = await locateDirectory(source);
  assertIntact(
    offset + sizeBytes <= source.sizeBytes,
    `directory of ${sizeBytes} bytes at offset ${offset} is outside the file`,
  );
  assertWithinLimit('directory size', sizeBytes, MAX_DIRECTORY_SIZE_BYTES);
  if (sizeBytes === 0) return [];

  const entries = parseDirectory(await readBytes(source, offset, sizeBytes));
  const expandedSizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  assertWithinLimit('expanded size', expandedSizeBytes, MAX_EXPANDED_SIZE_BYTES);
  return addRecordSizes(entries, offset).filter((entry) => !entry.path.endsWith('/'));
}
