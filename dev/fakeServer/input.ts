import type { Context } from 'hono';
import { z } from 'zod';
import type { FieldErrorCode } from '../../src/api/types';
import {
  createIntegerSchema,
  createPastDateSchema,
  createRequiredTextSchema,
} from '../../src/domain/validation';
import { createValidationError, RequestError } from './errors';

const maxBodyBytes = 1024 * 1024;
const maxUtcOffsetMs = 14 * 60 * 60 * 1000;

export const idSchema = z.guid();
export const readIndexSchema = createIntegerSchema(0, 10_000);
export const cfiSchema = createRequiredTextSchema(2000);

/** A device's local date, which may be today in any time zone. */
export function createDateSchema(now: Date): z.ZodType<string> {
  return createPastDateSchema(new Date(now.getTime() + maxUtcOffsetMs).toISOString().slice(0, 10));
}

/** A device's timestamp, converted to UTC and clamped to `now`. */
export function createChangedAtSchema(now: Date): z.ZodType<string> {
  return z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(Math.min(Date.parse(text), now.getTime())).toISOString());
}

/** Throws `validation_failed` with the first error code of each field. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined || issue.input === null ? 'required' : 'invalid'),
  });
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, FieldErrorCode> = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0])] ??= issue.message as FieldErrorCode;
  }
  throw createValidationError(fields);
}

function parseJsonObject(text: string): object {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw new RequestError('malformed_request', 'The body is not JSON');
  }
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new RequestError('malformed_request', 'The body is not a JSON object');
  }
  return body;
}

export async function readBody<Output>(
  context: Context,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const text = await context.req.text();
  if (Buffer.byteLength(text) > maxBodyBytes) {
    throw new RequestError('request_too_large', `The body exceeds ${maxBodyBytes} bytes`);
  }
  return validateInput(schema, parseJsonObject(text || '{}'));
}
