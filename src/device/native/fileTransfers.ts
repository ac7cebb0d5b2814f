import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { DownloadRequest, DownloadResponse, UploadRequest, UploadResponse } from '../files';
import {
  createParentDirectory,
  getAbsolutePath,
  runWrite,
  verifySize,
  withSlice,
} from './fileSystem';

async function runAbortable(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error('signal was aborted before the transfer started');
  const task = startTask();
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function readHeaders(response: FetchBlobResponse): Record<string, string> {
  const entries = Object.entries(response.info().headers as Record<string, string>);
  return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), value]));
}

export function uploadRange(request: UploadRequest): Promise<UploadResponse> {
  const { method, url, path, range, signal } = request;
  const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
  return withSlice(path, range, async (slicePath) => {
    const response = await runAbortable(signal, () =>
      BlobUtil.fetch(method, url, headers, BlobUtil.wrap(slicePath)),
    );
    return {
      status: response.info().status,
      retryAfter: readHeaders(response)['retry-after'] ?? null,
      bodyText: String(await response.text()),
    };
  });
}

export function downloadToFile(request: DownloadRequest): Promise<DownloadResponse> {
  const { method, url, path, jsonBody, signal } = request;
  const headers = { ...request.headers, ...(jsonBody && { 'Content-Type': 'application/json' }) };
  const body = jsonBody ? JSON.stringify(jsonBody) : null;
  return runWrite(path, async () => {
    await createParentDirectory(path);
    const response = await runAbortable(signal, () =>
      BlobUtil.config({ path: getAbsolutePath(path) }).fetch(method, url, headers, body),
    );
    const responseHeaders = readHeaders(response);
    await verifySize(getAbsolutePath(path), Number(responseHeaders['content-length'] ?? 0));
    return { status: response.info().status, headers: responseHeaders };
  });
}
