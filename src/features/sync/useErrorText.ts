import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../i18n/errorText';
import { useDevice } from '../../state/appServices';

/** Returns the text for a mutation's `error`, or undefined while that is null. */
export function useErrorText(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const { connectivity } = useDevice();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);

  return error === null ? undefined : getErrorText(t, error, isConnected);
}
