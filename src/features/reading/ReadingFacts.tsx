import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingState } from '../../api/types';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { summarizeReading } from '../../domain/readingSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../state/useToday';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';

/** When the member last read the book, for how long in total, and how often to the end. */
export function ReadingFacts({ state }: { state: ReadingState }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMinutes, formatRelativeDate } = useFormatters();
  const today = useToday();
  const { minutes, timesRead, finishedOn } = summarizeReading(useSnapshot().tables, state);

  const facts: string[] = [];
  const latestDate = finishedOn ?? state.last_read_on;
  if (latestDate !== null) facts.push(formatRelativeDate(latestDate, today));
  if (minutes > 0) {
    facts.push(t('reading.progress.timeSpent', { duration: formatMinutes(minutes) }));
  }
  if (facts.length === 0 && timesRead === 0) return null;

  return (
    <View style={styles.row}>
      <Text variant="mono" color="textSecondary" style={styles.facts}>
        {facts.join(' · ')}
      </Text>
      {timesRead > 0 && (
        <Pill color="success" label={t('reading.progress.timesRead', { count: timesRead })} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flex: 1 },
}));
