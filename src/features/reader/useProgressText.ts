import { useTranslation } from 'react-i18next';

import { estimateReadingMinutes } from '../../domain/timeLeft';
import type { ReaderLocation } from '../../epub/readerProtocol';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns text such as "4% · 12 min left". A picture book has no text to time. */
export function useProgressText(
  location: ReaderLocation,
  wording: 'short' | 'chapter' | 'book',
): string {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const percentage = t('reading.progress.percent', { percent: Math.floor(location.percentage) });
  if (location.isAtEnd) return `${percentage} · ${t('reader.bar.end')}`;

  const isBookScope = wording === 'book' || location.tocLabel === null;
  const minutes = estimateReadingMinutes(
    isBookScope ? location.remainingInBook : location.remainingInChapter,
  );
  if (minutes === 0) return percentage;
  const key = wording === 'chapter' && isBookScope ? 'book' : wording;
  return `${percentage} · ${t(`reader.timeLeft.${key}`, { duration: formatMinutes(minutes) })}`;
}
