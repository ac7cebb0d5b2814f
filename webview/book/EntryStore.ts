import { Inflate } from 'fflate';
import { EpubError } from '../../src/epub/EpubError';
import { createEntryFinder, type FindEntry } from '../../src/epub/href';
import {
  ENTRY_CHUNK_SIZE_BYTES,
  INFLATE_SLICE_SIZE_BYTES,
  MAX_ENTRY_SIZE_BYTES,
  MAX_TEXT_SIZE_BYTES,
} from '../../src/epub/limits';
import type { ZipEntry } from '../../src/epub/types';
import {
  assertReadable,
  getRecordData,
  STORED_METHOD,
  verifyContent,
} from '../../src/epub/zipRecord';
import { postEvent } from '../bridge';
import { decodeBase64 } from '../utilities';

/** `set` throws once the output passes the declared size, which bounds the expansion. */
function inflateBounded(entry: ZipEntry, data: Uint8Array): Uint8Array {
  const content = new Uint8Array(entry.sizeBytes);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    content.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < data.length; offset += INFLATE_SLICE_SIZE_BYTES) {
    const endOffset = offset + INFLATE_SLICE_SIZE_BYTES;
    stream.push(data.subarray(offset, endOffset), endOffset >= data.length);
  }
  return content;
}

/** EPUB allows only UTF-8 and UTF-16, but older books declare others, such as GBK. */
function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const text = new TextDecoder().decode(bytes);
    const encoding = /(?:encoding|charset)=["']?([\w-]+)/.exec(text.slice(0, 1024))?.[1];
    return encoding ? new TextDecoder(encoding).decode(bytes) : text;
  }
}

/** Requests compressed entries from the app and inflates them. */
export class EntryStore {
  readonly findEntry: FindEntry;
  private readonly pendingRequests = new Map<number, (base64: string | null) => void>();
  private requestCount = 0;

  constructor(entries: ZipEntry[]) {
    this.findEntry = createEntryFinder(entries);
  }

  handleResponse(requestId: number, base64: string | null): void {
    this.pendingRequests.get(requestId)?.(base64);
    this.pendingRequests.delete(requestId);
  }

  async readBytes(
    path: string,
    maxSizeBytes: number = MAX_ENTRY_SIZE_BYTES,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const entry = this.findEntry(path);
    if (!entry) throw new EpubError('missing_entry', `entry ${path} is missing`);
    assertReadable(entry, maxSizeBytes);

    const data = getRecordData(entry, await this.readRecord(entry));
    const content = entry.compressionMethod === STORED_METHOD ? data : inflateBounded(entry, data);
    verifyContent(entry, content);
    return content as Uint8Array<ArrayBuffer>;
  }

  async readText(path: string): Promise<string> {
    return decodeText(await this.readBytes(path, MAX_TEXT_SIZE_BYTES));
  }

  private async readRecord({ path, recordSizeBytes }: ZipEntry): Promise<Uint8Array> {
    const record = new Uint8Array(recordSizeBytes);
    for (let offset = 0; offset < recordSizeBytes; offset += ENTRY_CHUNK_SIZE_BYTES) {
      record.set(await this.requestChunk(path, offset), offset);
    }
    return record;
  }

  private async requestChunk(path: string, offset: number): Promise<Uint8Array> {
    const base64 = await new Promise<string | null>((resolve) => {
      const requestId = this.requestCount++;
      this.pendingRequests.set(requestId, resolve);
      postEvent({ type: 'entryRequest', requestId, path, offset });
    });
    if (base64 === null) throw new EpubError('read_failed', `the app could not read ${path}`);
    return decodeBase64(base64);
  }
}
