import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSchoolLog, type DateRange, type SchoolLogRow } from '../../domain/schoolLog';
import type { SchoolLogDocument } from '../../domain/schoolLogHtml';
import { useSnapshot } from '../../sync/hooks';
import { useGrowthFormatters } from '../growth/useGrowthFormatters';

function formatPages(t: TFunction, { firstPage, lastPage, percent }: SchoolLogRow): string {
  if (lastPage === null) return percent === null ? '' : t('reading.logs.toPercent', { percent });
  return firstPage === null
    ? t('growth.schoolLog.toPage', { page: lastPage })
    : t('growth.schoolLog.pageRange', { first: firstPage, last: lastPage });
}

/** The text of both the preview and the printed page. */
export function useSchoolLogDocument(memberId: string, range: DateRange): SchoolLogDocument {
  const { t } = useTranslation();
  const formatters = useGrowthFormatters();
  const { reading_logs, book_completions, members, books } = useSnapshot().tables;

  return useMemo(() => {
    const log = buildSchoolLog({ reading_logs, book_completions, members }, memberId, range);
    const getTitle = (id: string): string => books.get(id)?.title ?? t('growth.removedBook');
    const getName = (id: string): string => members.get(id)?.display_name ?? '';
    const headerRow = t('growth.schoolLog.columns', { returnObjects: true });
    const finishedBooks = {
      label: t('growth.schoolLog.finishedList'),
      value: log.finishedBookIds.map(getTitle).join(' · '),
    };

    return {
      locale: formatters.locale,
      title: t('growth.schoolLog.pageTitle'),
      readerName: getName(memberId),
      period: formatters.formatDateRange(range.start, range.end),
      totals: [
        { label: t('growth.year.daysRead'), value: String(log.dayCount) },
        { label: headerRow.minutes, value: String(log.minutes) },
        { label: headerRow.pages, value: String(log.pageCount) },
        { label: t('growth.schoolLog.booksFinished'), value: String(log.finishedBookIds.length) },
      ],
      headerRow,
      rows: log.rows.map((row) => ({
        date: formatters.formatCalendarDate(row.date, 'weekday'),
        title: getTitle(row.bookId),
        pages: formatPages(t, row),
        minutes: String(row.minutes),
        readWith: formatters.formatList(row.companionIds.map(getName)),
      })),
      totalRow: {
        date: t('growth.schoolLog.total'),
        title: '',
        pages: String(log.pageCount),
        minutes: String(log.minutes),
        readWith: '',
      },
      finishedBooks: log.finishedBookIds.length > 0 ? finishedBooks : null,
      signatureLabel: t('growth.schoolLog.signature'),
      signatureDateLabel: headerRow.date,
    };
  }, [t, formatters, reading_logs, book_completions, members, books, memberId, range]);
}
