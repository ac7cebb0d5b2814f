import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../../components/useSheet';
import type { DailyTotals } from '../../domain/dailyTotals';
import { listWeekBooks, type WeekTotal } from '../../domain/growth';
import { addDays } from '../../domain/localDate';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { PeriodSheet, type PeriodDetails } from './PeriodSheet';
import { useGrowthFormatters } from './useGrowthFormatters';
import { WeekChange } from './WeekChange';

interface WeeklyChartProps {
  /** Ends with the current week. */
  weeks: WeekTotal[];
  dailyTotals: DailyTotals;
}

export function WeeklyChart({ weeks, dailyTotals }: WeeklyChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatMinutes } = useGrowthFormatters();
  const sheet = useSheet<PeriodDetails>();
  const currentIndex = weeks.length - 1;
  const change = (weeks[currentIndex]?.minutes ?? 0) - (weeks[currentIndex - 1]?.minutes ?? 0);

  // Every second week is dated, counting back from the current one, so that no labels touch.
  function getAxisLabel(weekStart: string, weekIndex: number): string {
    if (weekIndex === currentIndex) return t('growth.chart.now');
    return (currentIndex - weekIndex) % 2 === 0 ? formatDate(weekStart, 'numeric') : '';
  }

  function openWeek({ weekStart, minutes }: WeekTotal): void {
    sheet.open({
      title: formatDateRange(weekStart, addDays(weekStart, 6)),
      figure: formatMinutes(minutes),
      books: listWeekBooks(dailyTotals, weekStart).map((book) => ({
        key: book.bookId,
        bookId: book.bookId,
        detail: formatMinutes(book.minutes),
      })),
      emptyMessage: t('growth.emptyWeek'),
    });
  }

  const bars = weeks.map((week, weekIndex) => ({
    key: week.weekStart,
    value: week.minutes,
    axisLabel: getAxisLabel(week.weekStart, weekIndex),
    description: t('growth.chart.week', {
      date: formatDate(week.weekStart, 'monthAndDay'),
      count: week.minutes,
    }),
    isCurrent: weekIndex === currentIndex,
    onPress: () => openWeek(week),
  }));

  return (
    <ChartCard title={t('growth.chart.title')} summary={<WeekChange minutes={change} />}>
      <BarChart bars={bars} />
      <PeriodSheet sheet={sheet} />
    </ChartCard>
  );
}
