import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { growth } from '../../i18n/en/growth';
import { useFormatters, type Formatters } from '../../i18n/useFormatters';

export interface GrowthFormatters extends Formatters {
  /** `date` is a local date, or a `YYYY-MM` month. */
  formatCalendarDate(date: string, format: keyof typeof growth.dateFormats): string;
  formatDateRange(start: string, end: string): string;
}

export function useGrowthFormatters(): GrowthFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(
    () => ({
      ...formatters,
      formatCalendarDate: (date, format) =>
        moment
          .utc(date, moment.ISO_8601)
          .locale(formatters.locale)
          .format(t(`growth.dateFormats.${format}`)),
      formatDateRange: (start, end) =>
        t('growth.dateRange', {
          start: formatters.formatDate(start, 'withYear'),
          end: formatters.formatDate(end, 'withYear'),
        }),
    }),
    [t, formatters],
  );
}
