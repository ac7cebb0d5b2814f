import type { FileStore } from '../../device/files';
import type { ByteSource } from '../../epub/types';

/** Lets `src/epub` read a file of the `FileStore`. */
export function createFileSource(files: FileStore, path: string, sizeBytes: number): ByteSource {
  return { sizeBytes, readBase64: (offset, length) => files.readBase64(path, { offset, length }) };
}
