import { z } from 'zod';
import { UnreachableError } from '../api/errors';
import { parseJson, REQUEST_TIMEOUT_MS, type TransferReply } from '../api/transport';
import type { Schemas } from '../api/types';
import type { ByteRange } from '../device/files';
import type { TransferContext, Upload } from './types';

/** An image is sent whole, so it gets one more request timeout for each of these. */
const IMAGE_BYTES_PER_TIMEOUT = 128 * 1024;

const uploadProgressSchema = z.object({ received_bytes: z.number(), is_complete: z.boolean() });

function formatQuery(query: Record<string, string | number | null | undefined>): string {
  return Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
    )
    .join('&');
}

export interface UploadSource {
  upload: Upload;
  path: string;
  signal: AbortSignal;
}

export async function sendFileChunk(
  { engine, device }: TransferContext,
  { upload, path, signal }: UploadSource,
  range: ByteRange,
): Promise<Schemas['UploadProgress']> {
  const query = formatQuery({
    upload_id: upload.id,
    member_id: upload.memberId,
    offset: range.offset,
    size_bytes: upload.sizeBytes,
    sha256: upload.sha256,
    file_name: upload.fileName,
    kind: upload.kind,
    title: upload.title,
  });
  const reply = await engine.api.sendTransfer({
    route: `/books/${upload.ownerId}/files?${query}`,
    signal,
    send: (request) => device.files.uploadRange({ ...request, method: 'POST', path, range }),
  });
  const progress = uploadProgressSchema.safeParse(parseJson(reply.bodyText));
  if (!progress.success) throw new UnreachableError('unexpected_reply');
  return progress.data;
}

export async function sendImage(
  { engine, device }: TransferContext,
  { upload, path, signal }: UploadSource,
): Promise<void> {
  const { id, kind, ownerId, memberId, sizeBytes } = upload;
  const range = { offset: 0, length: sizeBytes };
  const reply = await engine.api.sendTransfer({
    route:
      kind === 'avatar'
        ? `/members/${ownerId}/avatar?image_id=${id}`
        : `/books/${ownerId}/cover?image_id=${id}&member_id=${memberId}`,
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS * (1 + sizeBytes / IMAGE_BYTES_PER_TIMEOUT),
    send: (request) => device.files.uploadRange({ ...request, method: 'PUT', path, range }),
  });
  if (reply.status !== 204) throw new UnreachableError('unexpected_reply');
}

interface FetchOptions {
  route: string;
  /** Receives the body. */
  path: string;
  signal: AbortSignal;
  range?: ByteRange;
  timeoutMs?: number;
}

export function fetchToFile(
  { engine, device }: TransferContext,
  { path, range, ...transfer }: FetchOptions,
): Promise<TransferReply & { contentType: string }> {
  const rangeHeader = range && {
    Range: `bytes=${range.offset}-${range.offset + range.length - 1}`,
  };
  return engine.api.sendTransfer({
    ...transfer,
    async send(request) {
      const { status, headers } = await device.files.downloadToFile({
        ...request,
        headers: { ...request.headers, ...rangeHeader },
        method: 'GET',
        path,
      });
      return {
        status,
        retryAfter: headers['retry-after'] ?? null,
        contentType: headers['content-type'] ?? '',
        bodyText: status >= 400 ? await device.files.readText(path) : '',
      };
    },
  });
}
