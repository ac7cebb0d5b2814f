import { EpubError } from './EpubError';
import type { ZipEntry } from './types';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const LOCAL_HEADER_SIZE_BYTES = 30;
export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) value = value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1;
  return value;
});

export function calculateCrc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

/** Checks what the directory says of an entry, before any of it is read. */
export function assertReadable(entry: ZipEntry, maxSizeBytes: number): void {
  const sizeBytes = Math.max(entry.sizeBytes, entry.compressedSizeBytes);
  if (sizeBytes > maxSizeBytes) {
    throw new EpubError(
      'entry_too_large',
      `entry ${entry.path} has ${sizeBytes} bytes, above maxSizeBytes ${maxSizeBytes}`,
    );
  }
  if (entry.compressionMethod !== STORED_METHOD && entry.compressionMethod !== DEFLATE_METHOD) {
    throw new EpubError(
      'unsupported_content',
      `entry ${entry.path} has compressionMethod ${entry.compressionMethod}`,
    );
  }
}

/** Returns the still-compressed data that follows the local header in `record`. */
export function getRecordData(entry: ZipEntry, record: Uint8Array): Uint8Array {
  const view = new DataView(record.buffer, record.byteOffset, record.length);
  if (
    record.length < LOCAL_HEADER_SIZE_BYTES ||
    view.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE
  ) {
    throw new EpubError('damaged_entry', `entry ${entry.path} has no local header`);
  }
  const offset = LOCAL_HEADER_SIZE_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
  return record.subarray(offset, offset + entry.compressedSizeBytes);
}

export function verifyContent(entry: ZipEntry, content: Uint8Array): void {
  if (content.length !== entry.sizeBytes || calculateCrc32(content) !== entry.crc32) {
    throw new EpubError('damaged_entry', `entry ${entry.path} does not match its size or CRC-32`);
  }
}
