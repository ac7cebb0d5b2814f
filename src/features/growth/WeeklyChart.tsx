import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { WeekTotal } from '../../domain/growth';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles } from '../../theme/createStyles';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

function WeekChange({ minutes }: { minutes: number }): ReactElement {
  const { t } = useTranslation();
  const direction = minutes > 0 ? 'increase' : 'decrease';
  const change = t(`growth.chart.${direction}`, { minutes: Math.abs(minutes) });
  return (
    <Text variant="mono" color={minutes > 0 ? 'success' : 'textSecondary'}>
      {change}
    </Text>
  );
}

/** `weeks` ends with the current week. Each bar is one labelled element for screen readers. */
export function WeeklyChart({ weeks }: { weeks: WeekTotal[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const currentIndex = weeks.length - 1;
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes));
  const change = (weeks[currentIndex]?.minutes ?? 0) - (weeks[currentIndex - 1]?.minutes ?? 0);

  // Every second week is dated, counting back from the current one, so that no labels touch.
  function getAxisLabel(weekStart: string, weekIndex: number): string {
    if (weekIndex === currentIndex) return t('growth.chart.now');
    return (currentIndex - weekIndex) % 2 === 0 ? formatDate(weekStart, 'numeric') : '';
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t('growth.chart.title')}
        </Text>
        {change !== 0 && <WeekChange minutes={change} />}
      </View>
      <View style={styles.columns}>
        {weeks.map(({ weekStart, minutes }, weekIndex) => {
          const isCurrent = weekIndex === currentIndex;
          const textColor = isCurrent ? 'text' : 'textSecondary';
          const heightStyle = {
            height: Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT),
          };
          const date = formatDate(weekStart, 'monthAndDay');
          return (
            <View
              key={weekStart}
              accessible
              role="img"
              aria-label={t('growth.chart.week', { date, count: minutes })}
              style={styles.column}
            >
              <Text variant="mono" color={textColor} allowFontScaling={false} style={styles.label}>
                {minutes}
              </Text>
              <View
                style={[
                  styles.bar,
                  minutes === 0 && styles.emptyBar,
                  isCurrent && styles.currentBar,
                  heightStyle,
                ]}
              />
              <Text variant="mono" color={textColor} allowFontScaling={false} style={styles.label}>
                {getAxisLabel(weekStart, weekIndex)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, minWidth: 0, gap: spacing.xs },
  label: {
    height: typography.mono.lineHeight,
    marginHorizontal: -spacing.md,
    fontSize: 11,
    textAlign: 'center',
  },
  bar: { borderRadius: radii.cover - 1, backgroundColor: colors.accentMuted },
  emptyBar: { backgroundColor: colors.track },
  currentBar: { backgroundColor: colors.accent },
}));
