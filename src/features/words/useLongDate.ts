import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../state/appServices';

/** Formats a timestamp in the long format of the device's region for the app's language. */
export function useLongDate(): (timestamp: string) => string {
  const { language } = useTranslation().i18n;
  const device = useDevice();

  return useMemo(() => {
    const locale = device.getLanguageTags().find((tag) => tag.split('-')[0] === language);
    const formatter = new Intl.DateTimeFormat(locale ?? language, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
    return (timestamp) => formatter.format(new Date(timestamp));
  }, [device, language]);
}
