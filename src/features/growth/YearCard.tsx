import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { YEAR_WEEK_COUNT, type ReadingYear } from '../../domain/readingYear';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/typography';
import { ChartCard } from './ChartCard';
import { HeatmapBand } from './HeatmapBand';

/** A phone shows the year as two half years, which doubles the size of a day. */
const BAND_WEEK_COUNT = YEAR_WEEK_COUNT / 2;

function DayFigure({ label, dayCount }: { label: string; dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = `${label}: ${t('growth.dayCount', { count: dayCount })}`;
  return (
    <View accessible aria-label={description} style={styles.figure}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="statistic" maxFontSizeMultiplier={maxFontScales.fixed}>
        {dayCount}
        <Text variant="label" color="textSecondary" style={styles.unit}>
          {` ${t('growth.tiles.days', { count: dayCount })}`}
        </Text>
      </Text>
    </View>
  );
}

interface YearCardProps {
  year: ReadingYear;
  longestStreakDayCount: number;
}

export function YearCard({ year, longestStreakDayCount }: YearCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMinutes } = useFormatters();
  const levelColors = [
    colors.track,
    colors.accentTonal,
    colors.accentMuted,
    colors.accent,
    colors.accentText,
  ];
  const description = t('growth.year.summary', {
    days: t('growth.dayCount', { count: year.readDayCount }),
    duration: formatMinutes(year.minutes),
  });

  return (
    <ChartCard title={t('growth.year.title')}>
      <View style={styles.figures}>
        <DayFigure label={t('growth.year.daysRead')} dayCount={year.readDayCount} />
        <DayFigure label={t('growth.year.longestStreak')} dayCount={longestStreakDayCount} />
      </View>
      <View accessible role="img" aria-label={description} style={styles.bands}>
        <HeatmapBand weeks={year.weeks.slice(0, BAND_WEEK_COUNT)} levelColors={levelColors} />
        <HeatmapBand weeks={year.weeks.slice(BAND_WEEK_COUNT)} levelColors={levelColors} />
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="mono" color="textSecondary">
          {t('growth.year.less')}
        </Text>
        {levelColors.map((color) => {
          const colorStyle = { backgroundColor: color };
          return <View key={color} style={[styles.swatch, colorStyle]} />;
        })}
        <Text variant="mono" color="textSecondary">
          {t('growth.year.more')}
        </Text>
      </View>
    </ChartCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1 },
  unit: { letterSpacing: 0 },
  bands: { gap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
