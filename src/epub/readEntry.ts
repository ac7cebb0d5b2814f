// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Ambient types have no import form.
/// <reference path="./react-zlib-js.d.ts" />
import { Buffer } from 'buffer';
import zlib from 'react-zlib-js';
import { readBytes } from './byteSource';
import { EpubError } from './EpubError';
import { INFLATE_SLICE_SIZE_BYTES, MAX_ENTRY_SIZE_BYTES, MAX_TEXT_SIZE_BYTES } from './limits';
import type { ByteSource, ZipEntry } from './types';
import { assertReadable, getRecordData, STORED_METHOD, verifyContent } from './zipRecord';

/** react-zlib-js ignores `maxOutputLength`, so input is fed in slices and the output is counted. */
function inflateBounded(entry: ZipEntry, data: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const stream = zlib.createInflateRaw();
    const chunks: Buffer[] = [];
    let outputSizeBytes = 0;
    const rejectAsDamaged = (reason: string): void =>
      reject(new EpubError('damaged_entry', `inflating ${entry.path} failed: ${reason}`));

    function writeFrom(offset: number): void {
      const endOffset = offset + INFLATE_SLICE_SIZE_BYTES;
      if (outputSizeBytes > entry.sizeBytes) rejectAsDamaged(`more than ${entry.sizeBytes} bytes`);
      else if (offset >= data.length) stream.end();
      else stream.write(data.slice(offset, endOffset), () => writeFrom(endOffset));
    }

    stream.on('data', (chunk) => {
      outputSizeBytes += chunk.length;
      if (outputSizeBytes <= entry.sizeBytes) chunks.push(chunk);
    });
    stream.on('error', (error) => rejectAsDamaged(error.message));
    stream.on('end', () => resolve(Buffer.concat(chunks)));
    writeFrom(0);
  });
}

export async function readEntryBytes(
  source: ByteSource,
  entry: ZipEntry,
  maxSizeBytes: number = MAX_ENTRY_SIZE_BYTES,
): Promise<Buffer> {
  assertReadable(entry, maxSizeBytes);
  const record = await readBytes(source, entry.recordOffset, entry.recordSizeBytes);
  const data = Buffer.from(getRecordData(entry, record));
  const content =
    entry.compressionMethod === STORED_METHOD ? data : await inflateBounded(entry, data);
  verifyContent(entry, content);
  return content;
}

/** Decodes UTF-8, or UTF-16 with a byte order mark: the encodings that EPUB allows. */
export async function readEntryText(source: ByteSource, entry: ZipEntry): Promise<string> {
  const bytes = await readEntryBytes(source, entry, MAX_TEXT_SIZE_BYTES);
  const byteOrderMark = bytes.length % 2 === 0 ? bytes.toString('hex', 0, 2) : '';
  if (byteOrderMark === 'feff') bytes.swap16();
  const isUtf16 = byteOrderMark === 'feff' || byteOrderMark === 'fffe';
  return bytes.toString(isUtf16 ? 'utf16le' : 'utf8').replace(/^\uFEFF/, '');
}
