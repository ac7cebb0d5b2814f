import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';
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

function createReplyError({ error, response }: Reply<unknown>): Error {
  const body = errorBodySchema.safeParse(error);
  if (!body.success) return new UnreachableError('unexpected_reply');
  return new ApiError({
    ...(body.data as Pick<ApiErrorDetails, 'code' | 'fields'>),
    status: response.status,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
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
  if (!reply.response.ok) throw createReplyError(reply);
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
