import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../state/toastStore';

/** Returns the handler for a write that the device's storage refused. */
export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  return useCallback(() => showToast({ tone: 'error', message: t('reading.saveFailed') }), [t]);
}
