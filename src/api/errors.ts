import type { ErrorCode, FieldErrorCode } from './types';

export interface ApiErrorDetails {
  status: number;
  code: ErrorCode;
  fields: Partial<Record<string, FieldErrorCode>>;
  retryAfterSeconds: number | null;
}

/** The server answered with its error shape. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: ApiErrorDetails['fields'];
  readonly retryAfterSeconds: number | null;

  constructor(details: ApiErrorDetails) {
    super(`request failed with status ${details.status} and code ${details.code}`);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** `unexpected_reply` is a reply that is not the API's, such as a proxy's or a captive portal's. */
export type UnreachableReason = 'network' | 'timeout' | 'unexpected_reply';

/** No answer from the server arrived. It may still have processed the request. */
export class UnreachableError extends Error {
  readonly reason: UnreachableReason;
  readonly underlyingError: unknown;

  constructor(reason: UnreachableReason, underlyingError?: unknown) {
    super(`server is unreachable, reason ${reason}`);
    this.name = 'UnreachableError';
    this.reason = reason;
    this.underlyingError = underlyingError;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
