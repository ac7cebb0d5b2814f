import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';
import 'moment/locale/zh-cn';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { common } from './en/common';

// Importing a locale makes it moment's default, and defaults must not depend on import order.
moment.locale('en');
moment.updateLocale('en', { week: { dow: 1, doy: 4 } });

export type DateFormat = keyof typeof common.dateFormats;

/** A date argument is a local date (`YYYY-MM-DD`) or an ISO 8601 timestamp. */
export interface Formatters {
  /** The BCP 47 tag of the current language. */
  locale: string;
  formatDate(date: string, format?: DateFormat): string;
  /** "Today", "Yesterday", or the date, with its year when that differs from the year of `today`. */
  formatRelativeDate(date: string, today: string): string;
  /** "25 min", "2 h" or "6 h 52 min". */
  formatMinutes(totalMinutes: number): string;
  formatList(items: string[]): string;
}

export function createFormatters(t: TFunction, language: string): Formatters {
  const locale = language === 'zh' ? 'zh-CN' : 'en';

  function parseDate(date: string): Moment {
    return moment(date, moment.ISO_8601).locale(locale);
  }

  function formatDate(date: string, format: DateFormat = 'long'): string {
    return parseDate(date).format(t(`common.dateFormats.${format}`));
  }

  function formatRelativeDate(date: string, today: string): string {
    const day = parseDate(date);
    if (day.isSame(parseDate(today), 'day')) {
      return t('common.today');
    }
    if (day.isSame(parseDate(today).subtract(1, 'day'), 'day')) {
      return t('common.yesterday');
    }
    return formatDate(date, day.isSame(parseDate(today), 'year') ? 'monthAndDay' : 'withYear');
  }

  function formatMinutes(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.duration.hours', { hours })
      : t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  function formatList(items: string[]): string {
    return items.join(t('common.listSeparator'));
  }

  return { locale, formatDate, formatRelativeDate, formatMinutes, formatList };
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
