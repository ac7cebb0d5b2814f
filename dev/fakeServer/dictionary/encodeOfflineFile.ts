import type { EntriesByForm } from '../../../src/domain/lookup/types';

const signature = 'HLD1';
const fnvOffsetBasis = 0x811c9dc5;
const fnvPrime = 0x01000193;

/** 32-bit FNV-1a over code points. */
function hashForm(form: string): number {
  let hash = fnvOffsetBasis;
  for (const character of form) {
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), fnvPrime);
  }
  return hash >>> 0;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** docs/dictionary.md has the format. */
export function encodeOfflineFile(entriesByForm: EntriesByForm): Uint8Array<ArrayBuffer> {
  const recordsByHash = new Map<number, EntriesByForm>();
  for (const [form, entries] of Object.entries(entriesByForm)) {
    const hash = hashForm(form);
    recordsByHash.set(hash, { ...recordsByHash.get(hash), [form]: entries });
  }

  const index: Buffer[] = [];
  const records: Buffer[] = [];
  let endOffset = 0;
  for (const [hash, record] of [...recordsByHash].sort(([left], [right]) => left - right)) {
    const bytes = Buffer.from(JSON.stringify(record));
    endOffset += bytes.length;
    index.push(encodeUint32(hash), encodeUint32(endOffset));
    records.push(bytes);
  }
  const header = [Buffer.from(signature), encodeUint32(records.length)];
  return new Uint8Array(Buffer.concat([...header, ...index, ...records]));
}
