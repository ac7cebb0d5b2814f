import type { TFunction } from 'i18next';

import { ApiError, UnreachableError } from '../api/errors';
import { errors } from './en/errors';

function isKnownApiCode(code: string): code is keyof typeof errors.api {
  return code in errors.api;
}

export function getApiErrorText(t: TFunction, code: string): string {
  return isKnownApiCode(code) ? t(`errors.api.${code}`) : t('errors.unexpected');
}

/** Returns the text for a rejected action. `isConnected` tells "Offline" from a silent server. */
export function getErrorText(t: TFunction, error: unknown, isConnected = true): string {
  if (error instanceof ApiError) {
    return getApiErrorText(t, error.code);
  }
  if (error instanceof UnreachableError) {
    return isConnected ? t('errors.unreachable') : t('errors.offline');
  }
  return t('errors.unexpected');
}
