import { createHash } from 'node:crypto';

import { DiskFullError } from '../../src/device/files';

/** An in-memory `FileStore` that transfers through `fetch(request)`. `contents` maps paths to Buffers. */
export function createMemoryFiles({ fetch, contents = new Map() } = {}) {
  let capacityBytes = 2 ** 40;

  const getFreeBytes = () =>
    [...contents.values()].reduce((freeBytes, { length }) => freeBytes - length, capacityBytes);

  function readFile(path) {
    if (!contents.has(path)) throw new Error(`No file exists at path ${path}`);
    return contents.get(path);
  }

  function writeFile(path, content) {
    const addedBytes = content.length - (contents.get(path)?.length ?? 0);
    if (addedBytes > getFreeBytes()) throw new DiskFullError(path);
    contents.set(path, content);
  }

  const readRange = (path, { offset, length }) => readFile(path).subarray(offset, offset + length);

  async function sendRequest({ method, url, headers, signal }, contentType, body) {
    if (signal.aborted) throw new Error('signal was aborted before the transfer started');
    const allHeaders = body ? { ...headers, 'Content-Type': contentType } : headers;
    return fetch(new Request(url, { method, headers: allHeaders, body, signal }));
  }

  return {
    contents,
    setCapacityBytes: (value) => void (capacityBytes = value),

    getSize: async (path) => contents.get(path)?.length ?? null,
    async list(directory) {
      const prefix = directory ? `${directory}/` : '';
      const entries = new Map();
      for (const [path, content] of contents) {
        if (!path.startsWith(prefix)) continue;
        const [name, ...descendants] = path.slice(prefix.length).split('/');
        const isDirectory = descendants.length > 0;
        entries.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : content.length });
      }
      return [...entries.values()];
    },
    async remove(path) {
      for (const storedPath of contents.keys()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) contents.delete(storedPath);
      }
    },
    async move(sourcePath, destinationPath) {
      contents.set(destinationPath, readFile(sourcePath));
      contents.delete(sourcePath);
    },
    readBase64: async (path, range) => readRange(path, range).toString('base64'),
    readText: async (path) => readFile(path).toString(),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    writeBase64: async (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    async appendFile(sourcePath, destinationPath) {
      const existingContent = contents.get(destinationPath) ?? Buffer.alloc(0);
      writeFile(destinationPath, Buffer.concat([existingContent, readFile(sourcePath)]));
    },
    calculateSha256: async (path) => createHash('sha256').update(readFile(path)).digest('hex'),
    getFreeBytes: async () => getFreeBytes(),
    getUri: async (path) => `memory:///${path}`,
    async uploadRange(request) {
      const body = readRange(request.path, request.range);
      const response = await sendRequest(request, 'application/octet-stream', body);
      return {
        status: response.status,
        retryAfter: response.headers.get('Retry-After'),
        bodyText: await response.text(),
      };
    },
    async downloadToFile(request) {
      const body = request.jsonBody && JSON.stringify(request.jsonBody);
      const response = await sendRequest(request, 'application/json', body);
      writeFile(request.path, Buffer.from(await response.arrayBuffer()));
      return { status: response.status, headers: Object.fromEntries(response.headers) };
    },
  };
}
