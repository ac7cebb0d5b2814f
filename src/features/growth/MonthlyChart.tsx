import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { addMonths } from '../../domain/dayNumber';
import { calculateMonthTotals } from '../../domain/growth';
import { CHART_MONTH_COUNT } from '../../domain/growthFigures';
import type { DatedCompletion } from '../../domain/readerScope';
import { createStyles } from '../../theme/createStyles';
import { BarChart, type Bar } from './BarChart';
import { ChartCard } from './ChartCard';
import { PeriodSheet, type PeriodDetails } from './PeriodSheet';
import { useGrowthFormatters } from './useGrowthFormatters';

interface MonthlyChartProps {
  completions: DatedCompletion[];
  today: string;
}

export function MonthlyChart({ completions, today }: MonthlyChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCalendarDate, formatDate } = useGrowthFormatters();
  const sheet = useSheet<PeriodDetails>();
  const [pageIndex, setPageIndex] = useState(0);
  const lastMonth = addMonths(today, -pageIndex * CHART_MONTH_COUNT);
  const firstMonth = addMonths(lastMonth, 1 - CHART_MONTH_COUNT);
  const months = calculateMonthTotals(completions, lastMonth, CHART_MONTH_COUNT);
  const hasEarlierPage = completions.some(({ date }) => date < firstMonth);

  if (completions.length === 0) {
    return (
      <ChartCard title={t('growth.months.title')}>
        <Text color="textSecondary">{t('growth.months.empty')}</Text>
      </ChartCard>
    );
  }

  const bars = months.map(({ month, completions: monthCompletions }): Bar => {
    const title = formatCalendarDate(month, 'monthAndYear');
    const figure = t('growth.months.finished', { count: monthCompletions.length });
    return {
      key: month,
      value: monthCompletions.length,
      axisLabel: formatCalendarDate(month, 'month'),
      description: t('growth.months.bar', { month: title, figure }),
      isCurrent: today.startsWith(month),
      onPress: () =>
        sheet.open({
          title,
          figure,
          books: monthCompletions.map(({ id, book_id: bookId, date }) => ({
            key: id,
            bookId,
            detail: formatDate(date, 'monthAndDay'),
          })),
          emptyMessage: t('growth.months.emptyMonth'),
        }),
    };
  });

  return (
    <ChartCard title={t('growth.months.title')}>
      <BarChart bars={bars} />
      {(hasEarlierPage || pageIndex > 0) && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('growth.months.earlier')}
            isDisabled={!hasEarlierPage}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="small" color="textSecondary" isCentered style={styles.period}>
            {t('growth.dateRange', {
              start: formatCalendarDate(firstMonth, 'shortMonthAndYear'),
              end: formatCalendarDate(lastMonth, 'shortMonthAndYear'),
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('growth.months.later')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
      <PeriodSheet sheet={sheet} />
    </ChartCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  period: { flex: 1 },
}));
