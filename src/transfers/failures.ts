import { ApiError, UnreachableError } from '../api/errors';
import { DiskFullError } from '../device/files';
import type { TransferFailure } from './types';

export class ChecksumMismatchError extends Error {
  override name = 'ChecksumMismatchError';
}

/** Returns why a transfer cannot continue, or null if a later attempt may succeed. */
export function getTransferFailure(error: unknown): TransferFailure | null {
  if (error instanceof UnreachableError) return null;
  if (error instanceof ApiError) {
    const isTemporary = error.status === 401 || error.status === 429 || error.status >= 500;
    return isTemporary ? null : error.code;
  }
  if (error instanceof ChecksumMismatchError) return 'checksum_mismatch';
  return error instanceof DiskFullError ? 'disk_full' : 'file_unreadable';
}
