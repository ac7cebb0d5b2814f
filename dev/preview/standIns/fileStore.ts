import type { ByteRange, FileEntry, FileStore } from '../../../src/device/files';
import type { BlobStore } from './blobStore';

function sliceBlob(blob: Blob, { offset, length }: ByteRange): Blob {
  return blob.slice(offset, offset + length);
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Blob {
  return new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
}

async function listEntries(blobs: BlobStore, directory: string): Promise<FileEntry[]> {
  const prefix = directory === '' ? '' : `${directory}/`;
  const names = (await blobs.listPaths())
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
  return Promise.all(
    [...new Set(names)].map(async (name) => {
      const blob = await blobs.findBlob(prefix + name);
      return { name, isDirectory: !blob, sizeBytes: blob?.size ?? 0 };
    }),
  );
}

export function createFileStore(blobs: BlobStore): FileStore {
  return {
    getSize: async (path) => (await blobs.findBlob(path))?.size ?? null,
    list: (directory) => listEntries(blobs, directory),
    async remove(path) {
      const descendantPaths = (await blobs.listPaths()).filter((candidate) =>
        candidate.startsWith(`${path}/`),
      );
      await blobs.removeBlobs([path, ...descendantPaths]);
    },
    async move(sourcePath, destinationPath) {
      await blobs.putBlob(destinationPath, await blobs.getBlob(sourcePath));
      await blobs.removeBlobs([sourcePath]);
    },
    readBase64: async (path, range) => encodeBase64(sliceBlob(await blobs.getBlob(path), range)),
    readText: async (path) => (await blobs.getBlob(path)).text(),
    writeText: (path, text) => blobs.putBlob(path, new Blob([text])),
    writeBase64: (path, base64) => blobs.putBlob(path, decodeBase64(base64)),
    async appendFile(sourcePath, destinationPath) {
      const parts = [
        (await blobs.findBlob(destinationPath)) ?? '',
        await blobs.getBlob(sourcePath),
      ];
      await blobs.putBlob(destinationPath, new Blob(parts));
    },
    async calculateSha256(path) {
      const content = await (await blobs.getBlob(path)).arrayBuffer();
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', content));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getUri: async (path) => URL.createObjectURL(await blobs.getBlob(path)),
    async uploadRange({ method, url, headers, path, range, signal }) {
      const response = await fetch(url, {
        method,
        headers: { 'Content-Type': 'application/octet-stream', ...headers },
        body: sliceBlob(await blobs.getBlob(path), range),
        signal,
      });
      return {
        status: response.status,
        retryAfter: response.headers.get('Retry-After'),
        bodyText: await response.text(),
      };
    },
    async downloadToFile({ method, url, headers, path, jsonBody, signal }) {
      const response = await fetch(url, {
        method,
        headers: jsonBody ? { 'Content-Type': 'application/json', ...headers } : headers,
        body: jsonBody && JSON.stringify(jsonBody),
        signal,
      });
      await blobs.putBlob(path, await response.blob());
      return { status: response.status, headers: Object.fromEntries(response.headers) };
    },
  };
}
