import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';
import { DiskFullError } from '../device/files';
import type { Device } from '../device/types';
import { ApiError, UnreachableError, type ApiErrorDetails } from './errors';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = Client<paths>;

export interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** One call on the typed client. It may be invoked again after a token refresh. */
export type Operation<Data> = (client: HttpClient) => Promise<Reply<Data>>;

export interface Endpoint {
  serverUrl: string;
  fetch: Device['fetch'];
  accessToken?: string;
}

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()),
});

function createReplyError(status: number, errorBody: unknown, retryAfter: string | null): Error {
  const body = errorBodySchema.safeParse(errorBody);
  if (!body.success) return new UnreachableError('unexpected_reply');
  return new ApiError({
    ...(body.data as Pick<ApiErrorDetails, 'code' | 'fields'>),
    status,
    retryAfterSeconds: Number(retryAfter) || null,
  });
}

async function sendRequest<Data>(
  { serverUrl, fetch, accessToken }: Endpoint,
  operation: Operation<Data>,
): Promise<Reply<Data>> {
  const controller = new AbortController();
  const client = createClient<paths>({
    baseUrl: serverUrl,
    fetch,
    signal: controller.signal,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let reply: Reply<Data>;
  try {
    reply = await operation(client);
  } catch (error) {
    if (controller.signal.aborted) throw new UnreachableError('timeout', error);
    const isInvalidJson = error instanceof SyntaxError;
    throw new UnreachableError(isInvalidJson ? 'unexpected_reply' : 'network', error);
  } finally {
    clearTimeout(timer);
  }
  const { ok, status, headers } = reply.response;
  if (!ok) throw createReplyError(status, reply.error, headers.get('Retry-After'));
  return reply;
}

/** Runs an operation that replies with JSON. Throws `ApiError` or `UnreachableError`. */
export async function fetchData<Data>(
  endpoint: Endpoint,
  operation: Operation<Data>,
): Promise<Data> {
  const { data } = await sendRequest(endpoint, operation);
  if (data === undefined) throw new UnreachableError('unexpected_reply');
  return data;
}

/** Runs an operation that replies 204. Any other success did not come from the API. */
export async function sendCommand(
  endpoint: Endpoint,
  operation: Operation<unknown>,
): Promise<void> {
  const { response } = await sendRequest(endpoint, operation);
  if (response.status !== 204) throw new UnreachableError('unexpected_reply');
}

export interface TransferReply {
  status: number;
  retryAfter: string | null;
  bodyText: string;
}

/** A request whose body or reply is a file, which the device sends without loading it. */
export interface Transfer<Result extends TransferReply> {
  /** The path and query on the server. */
  route: string;
  signal: AbortSignal;
  timeoutMs?: number;
  /** May be invoked again after a token refresh. */
  send(request: {
    url: string;
    headers: Record<string, string>;
    signal: AbortSignal;
  }): Promise<Result>;
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves for a 2xx reply. Throws `ApiError`, `UnreachableError` or `DiskFullError`. */
export async function sendTransfer<Result extends TransferReply>(
  { serverUrl, accessToken }: Endpoint,
  { route, signal, timeoutMs = REQUEST_TIMEOUT_MS, send }: Transfer<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();
  let reply: Result;
  try {
    const headers = { Authorization: `Bearer ${accessToken}` };
    reply = await send({ url: serverUrl + route, headers, signal: controller.signal });
  } catch (error) {
    if (error instanceof DiskFullError) throw error;
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw new UnreachableError(isTimeout ? 'timeout' : 'network', error);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
  if (reply.status >= 300) {
    throw createReplyError(reply.status, parseJson(reply.bodyText), reply.retryAfter);
  }
  return reply;
}
