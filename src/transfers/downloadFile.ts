import { Buffer } from 'buffer';
import { UnreachableError } from '../api/errors';
import { DiskFullError } from '../device/files';
import type { StoredFile } from '../domain/bookFiles';
import type { ChunkSizer } from './ChunkSizer';
import { ChecksumMismatchError } from './failures';
import { fetchToFile } from './requests';
import type { TransferContext } from './types';

/** The bytes received so far. Its presence also records that the download was requested. */
export const PARTIAL_NAME = 'partial';
export const DICTIONARY_NAME = 'dictionary.hld';
const RESPONSE_NAME = 'response';
const DICTIONARY_SIGNATURE = 'HLD1';
/** The server builds the dictionary on request, and it cannot be fetched in ranges. */
const DICTIONARY_TIMEOUT_MS = 300_000;

export interface FileDownload {
  file: StoredFile;
  directory: string;
  chunkSizer: ChunkSizer;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Fetches the bytes that the partial file lacks, verifies it, and returns its path. */
export async function downloadFile(
  context: TransferContext,
  { file, directory, chunkSizer, signal, onProgress }: FileDownload,
): Promise<string> {
  const { files } = context.device;
  const partialPath = `${directory}/${PARTIAL_NAME}`;
  const path = `${directory}/${RESPONSE_NAME}`;
  let offset = (await files.getSize(partialPath)) ?? 0;
  if ((await files.getFreeBytes()) < file.size_bytes - offset) throw new DiskFullError(partialPath);

  while (offset < file.size_bytes) {
    offset = await chunkSizer.sendChunk(file.size_bytes - offset, async (length) => {
      const route = `/files/${file.id}`;
      const { status } = await fetchToFile(context, {
        route,
        path,
        signal,
        range: { offset, length },
      });
      const sizeBytes = await files.getSize(path);
      if (status === 206 && sizeBytes === length) {
        await files.appendFile(path, partialPath);
        await files.remove(path);
        return offset + length;
      }
      // A proxy may ignore the range and send the whole file.
      if (sizeBytes !== file.size_bytes) throw new UnreachableError('unexpected_reply');
      await files.move(path, partialPath);
      return sizeBytes;
    });
    onProgress(offset);
  }

  const sha256 = await files.calculateSha256(partialPath);
  if (sha256 !== file.sha256) {
    await files.writeText(partialPath, '');
    throw new ChecksumMismatchError(
      `file ${file.id} has sha256 ${sha256}, expected ${file.sha256}`,
    );
  }
  return partialPath;
}

/** Fetches an EPUB's offline dictionary into `directory`, and returns its path. */
export async function downloadDictionary(
  context: TransferContext,
  { fileId, directory, signal }: { fileId: string; directory: string; signal: AbortSignal },
): Promise<string> {
  const { files } = context.device;
  const path = `${directory}/${RESPONSE_NAME}`;
  const route = `/files/${fileId}/dictionary`;
  await fetchToFile(context, { route, path, signal, timeoutMs: DICTIONARY_TIMEOUT_MS });
  const header = await files.readBase64(path, { offset: 0, length: DICTIONARY_SIGNATURE.length });
  if (Buffer.from(header, 'base64').toString() !== DICTIONARY_SIGNATURE) {
    throw new UnreachableError('unexpected_reply');
  }
  const dictionaryPath = `${directory}/${DICTIONARY_NAME}`;
  await files.move(path, dictionaryPath);
  return dictionaryPath;
}
