import type { TFunction } from 'i18next';

import { DiskFullError } from '../../device/files';
import { getApiErrorText, getErrorText } from '../../i18n/errorText';
import type { FileRefusal } from './pickBookFiles';

/** The text for a failed transfer or a refused file. */
export function getFailureText(t: TFunction, cause: FileRefusal['cause']): string {
  switch (cause) {
    case 'disk_full':
    case 'file_unreadable':
    case 'second_epub':
    case 'epub_forbidden':
      return t(`files.failures.${cause}`);
    default:
      return getApiErrorText(t, cause);
  }
}

/** The text for a rejected pick or enqueue, or undefined while `error` is null. */
export function getFileErrorText(t: TFunction, error: Error | null): string | undefined {
  if (error === null) return undefined;
  return error instanceof DiskFullError ? t('files.failures.disk_full') : getErrorText(t, error);
}
