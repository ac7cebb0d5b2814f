import type { ErrorCode, FieldErrorCode, Schemas } from '../../src/api/types';

const statusByErrorCode: Record<ErrorCode, number> = {
  malformed_request: 400,
  not_authenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  no_family: 403,
  forbidden: 403,
  sign_up_closed: 403,
  not_found: 404,
  no_longer_shared: 404,
  method_not_allowed: 405,
  already_in_family: 409,
  ownership_not_transferred: 409,
  family_has_members: 409,
  email_not_configured: 409,
  request_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  quota_exceeded: 413,
  unsupported_file_type: 415,
  range_not_satisfiable: 416,
  validation_failed: 422,
  checksum_mismatch: 422,
  file_damaged: 422,
  drm_protected: 422,
  archive_bomb: 422,
  throttled: 429,
  server_error: 500,
};

/** Thrown by a route to reply with the API's error shape. */
export class RequestError extends Error {
  fields: Record<string, FieldErrorCode> = {};
  headers: Record<string, string> = {};

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  toResponse(): Response {
    const body: Schemas['Error'] = { code: this.code, message: this.message, fields: this.fields };
    return Response.json(body, { status: statusByErrorCode[this.code], headers: this.headers });
  }
}

export function createValidationError(fields: Record<string, FieldErrorCode>): RequestError {
  const error = new RequestError('validation_failed', `Invalid fields: ${JSON.stringify(fields)}`);
  error.fields = fields;
  return error;
}
