/** Reads the body of `GET /files/{file_id}/dictionary`. `docs/dictionary.md` has the format. */
import { Buffer } from 'buffer';
import type { ByteRange } from '../../device/files';
import type { EntriesByForm } from './types';

const SIGNATURE = 'HLD1';
const HEADER_SIZE_BYTES = 8;
const INDEX_ITEM_SIZE_BYTES = 8;
const UINT32_SIZE_BYTES = 4;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface DictionaryFile {
  sizeBytes: number;
  readBase64(range: ByteRange): Promise<string>;
}

export interface OfflineDictionary {
  /** Reads only the records of the forms that the file has. */
  getEntries(forms: readonly string[]): Promise<EntriesByForm>;
}

export class DamagedDictionaryError extends Error {
  override name = 'DamagedDictionaryError';
}

/** 32-bit FNV-1a over code points. */
function hashForm(form: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const character of form) hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), FNV_PRIME);
  return hash >>> 0;
}

async function readBytes(file: DictionaryFile, range: ByteRange): Promise<Buffer> {
  const { offset, length } = range;
  if (length < 0 || offset + length > file.sizeBytes) {
    throw new DamagedDictionaryError(
      `offset ${offset} and length ${length} are outside sizeBytes ${file.sizeBytes}`,
    );
  }
  return Buffer.from(length === 0 ? '' : await file.readBase64(range), 'base64');
}

/** The offset from the first record at which a record starts, and so the previous one ends. */
function getRecordStart(index: Buffer, recordIndex: number): number {
  if (recordIndex === 0) return 0;
  return index.readUInt32BE((recordIndex - 1) * INDEX_ITEM_SIZE_BYTES + UINT32_SIZE_BYTES);
}

function findRecordRange(index: Buffer, hash: number): ByteRange | null {
  let low = 0;
  let high = index.length / INDEX_ITEM_SIZE_BYTES;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const middleHash = index.readUInt32BE(middle * INDEX_ITEM_SIZE_BYTES);
    if (middleHash === hash) {
      const start = getRecordStart(index, middle);
      const length = getRecordStart(index, middle + 1) - start;
      return { offset: HEADER_SIZE_BYTES + index.length + start, length };
    }
    if (middleHash < hash) low = middle + 1;
    else high = middle;
  }
  return null;
}

async function readRecord(file: DictionaryFile, range: ByteRange): Promise<EntriesByForm> {
  const text = (await readBytes(file, range)).toString('utf8');
  try {
    return JSON.parse(text) as EntriesByForm;
  } catch {
    throw new DamagedDictionaryError(`The record at offset ${range.offset} is not JSON`);
  }
}

async function readIndex(file: DictionaryFile): Promise<Buffer> {
  const header = await readBytes(file, { offset: 0, length: HEADER_SIZE_BYTES });
  if (header.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) {
    throw new DamagedDictionaryError(`The file does not start with the signature ${SIGNATURE}`);
  }
  const recordCount = header.readUInt32BE(SIGNATURE.length);
  const length = recordCount * INDEX_ITEM_SIZE_BYTES;
  const index = await readBytes(file, { offset: HEADER_SIZE_BYTES, length });
  const expectedSizeBytes = HEADER_SIZE_BYTES + length + getRecordStart(index, recordCount);
  if (file.sizeBytes !== expectedSizeBytes) {
    throw new DamagedDictionaryError(
      `sizeBytes ${file.sizeBytes} does not match expectedSizeBytes ${expectedSizeBytes}`,
    );
  }
  return index;
}

/**
 * Reads the index, 8 bytes for each form, so open a file once for each book. Rejects with
 * `DamagedDictionaryError` for a truncated download or an error body.
 */
export async function openOfflineDictionary(file: DictionaryFile): Promise<OfflineDictionary> {
  const index = await readIndex(file);
  return {
    async getEntries(forms) {
      const ranges = forms.flatMap((form) => findRecordRange(index, hashForm(form)) ?? []);
      const records = await Promise.all(ranges.map((range) => readRecord(file, range)));
      // A record holds every form that has its hash.
      return Object.fromEntries(
        records
          .flatMap((record) => Object.entries(record))
          .filter(([form]) => forms.includes(form)),
      );
    },
  };
}
