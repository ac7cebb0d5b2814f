import { DiskFullError } from '../../../src/device/files';
import { openDatabase, runTransaction } from './indexedDb';

/** The content of the preview's files, by path. Directories exist only as path prefixes. */
export interface BlobStore {
  findBlob(path: string): Promise<Blob | undefined>;
  getBlob(path: string): Promise<Blob>;
  putBlob(path: string, blob: Blob): Promise<void>;
  removeBlobs(paths: string[]): Promise<void>;
  listPaths(): Promise<string[]>;
}

export async function openBlobStore(): Promise<BlobStore> {
  const database = await openDatabase('files');

  async function findBlob(path: string): Promise<Blob | undefined> {
    const request = await runTransaction(database, 'readonly', (store) => store.get(path));
    return request.result as Blob | undefined;
  }

  return {
    findBlob,
    async getBlob(path) {
      const blob = await findBlob(path);
      if (!blob) {
        throw new Error(`No file exists at path ${path}`);
      }
      return blob;
    },
    async putBlob(path, blob) {
      try {
        await runTransaction(database, 'readwrite', (store) => store.put(blob, path));
      } catch (error) {
        const isDiskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isDiskFull ? new DiskFullError(path) : error;
      }
    },
    async removeBlobs(paths) {
      await runTransaction(database, 'readwrite', (store) =>
        paths.map((path) => store.delete(path)),
      );
    },
    async listPaths() {
      const request = await runTransaction(database, 'readonly', (store) => store.getAllKeys());
      return request.result.filter((key) => typeof key === 'string');
    },
  };
}
