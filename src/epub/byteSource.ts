import { Buffer } from 'buffer';
import { EpubError } from './EpubError';
import type { ByteSource } from './types';

export async function readBase64(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<string> {
  try {
    return await source.readBase64(offset, length);
  } catch (error) {
    throw new EpubError(
      'read_failed',
      `reading ${length} bytes at offset ${offset} failed: ${String(error)}`,
    );
  }
}

export async function readBytes(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Buffer> {
  const bytes = Buffer.from(await readBase64(source, offset, length), 'base64');
  if (bytes.length !== length) {
    throw new EpubError(
      'read_failed',
      `read ${bytes.length} bytes at offset ${offset}, expected ${length}`,
    );
  }
  return bytes;
}
