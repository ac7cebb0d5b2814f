import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { HistoryDay } from '../../domain/readingHistory';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles } from '../../theme/createStyles';

interface HistoryDayHeaderProps {
  day: HistoryDay;
  today: string;
  isFirst: boolean;
}

export function HistoryDayHeader({ day, today, isFirst }: HistoryDayHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatMinutes, formatRelativeDate } = useFormatters();
  return (
    <View accessible role="heading" style={[styles.header, !isFirst && styles.separated]}>
      <Text variant="caption" color="textSecondary" style={styles.date}>
        {formatRelativeDate(day.date, today)}
      </Text>
      {day.minutes > 0 && (
        <Text variant="mono" color="textSecondary">
          {formatMinutes(day.minutes)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  separated: { paddingTop: spacing.xl },
  date: { flex: 1 },
}));
