import { Buffer } from 'buffer';
import type { ByteSource } from '../../src/epub/types';

export function createMemorySource(bytes: Uint8Array): ByteSource {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    sizeBytes: bytes.length,
    readBase64: (offset, length) =>
      Promise.resolve(buffer.toString('base64', offset, offset + length)),
  };
}
