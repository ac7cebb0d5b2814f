import type { TFunction } from 'i18next';

import { DiskFullError } from '../../device/files';
import { getApiErrorText, getErrorText } from '../../i18n/errorText';
import type { FileRefusal } from './pickBookFiles';

/** The text for a failed transfer or a refused file. */
export function getFailureText(t: TFunction, cause: FileRefusal['cause']): string {
  const isLocal = cause === 'disk_full' || cause === 'file_unreadable' || cause === 'second_epub';
  return isLocal ? t(`files.failures.${cause}`) : getApiErrorText(t, cause);
}

/** The text for a rejected pick or enqueue, or undefined while `error` is null. */
export function getFileErrorText(t: TFunction, error: Error | null): string | undefined {
  if (error === null) return undefined;
  return error instanceof DiskFullError ? t('files.failures.disk_full') : getErrorText(t, error);
}
