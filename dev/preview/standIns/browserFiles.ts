import { Buffer } from 'buffer';
import type { ByteRange, FileEntry, FileStore } from '../../../src/device/files';
import { getNullIfMissing, openDirectory, readFile, splitPath, writeFile } from './opfs';
import { isDiskFull } from './previewControls';

async function readRange(path: string, { offset, length }: ByteRange): Promise<ArrayBuffer> {
  return (await readFile(path)).slice(offset, offset + length).arrayBuffer();
}

async function removePath(path: string): Promise<void> {
  const { directory, name } = splitPath(path);
  await getNullIfMissing(
    openDirectory(directory).then((handle) => handle.removeEntry(name, { recursive: true })),
  );
}

/** Keeps files in the origin private file system, which survives a reload. */
export const browserFiles: FileStore = {
  getSize: async (path) => (await getNullIfMissing(readFile(path)))?.size ?? null,

  async list(directory) {
    const entries: FileEntry[] = [];
    const directoryHandle = await getNullIfMissing(openDirectory(directory));
    for await (const handle of directoryHandle?.values() ?? []) {
      const isFile = handle instanceof FileSystemFileHandle;
      const sizeBytes = isFile ? (await handle.getFile()).size : 0;
      entries.push({ name: handle.name, isDirectory: !isFile, sizeBytes });
    }
    return entries;
  },

  remove: removePath,

  async move(sourcePath, destinationPath) {
    await writeFile(destinationPath, await readFile(sourcePath));
    await removePath(sourcePath);
  },

  readBase64: async (path, range) => Buffer.from(await readRange(path, range)).toString('base64'),
  readText: async (path) => (await readFile(path)).text(),
  writeText: (path, text) => writeFile(path, new Blob([text])),
  writeBase64: (path, base64) => writeFile(path, new Blob([Buffer.from(base64, 'base64')])),
  appendFile: async (sourcePath, destinationPath) =>
    writeFile(destinationPath, await readFile(sourcePath), 'append'),

  async calculateSha256(path) {
    const bytes = await (await readFile(path)).arrayBuffer();
    return Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return isDiskFull() ? 0 : quota - usage;
  },

  getUri: async (path) => URL.createObjectURL(await readFile(path)),

  async uploadRange({ method, url, headers, path, range, signal }) {
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: await readRange(path, range),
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
      headers: { ...headers, ...(jsonBody && { 'Content-Type': 'application/json' }) },
      body: jsonBody && JSON.stringify(jsonBody),
      cache: 'no-store',
      signal,
    });
    await writeFile(path, await response.blob());
    return { status: response.status, headers: Object.fromEntries(response.headers) };
  },
};
