import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book, ReadingState } from '../../api/types';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { summarizeReading } from '../../domain/readingSummary';
import { useSnapshot, useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { WriteStatusPill } from '../sync/WriteStatusPill';
import { ReadingFacts } from './ReadingFacts';

interface ProgressCardProps {
  book: Book;
  state: ReadingState;
  /** The buttons that continue the book. */
  children: ReactNode;
}

export function ProgressCard({ book, state, children }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unsyncedWrite = useUnsyncedWriteLookup()('reading_states', state.id);
  const { page } = summarizeReading(useSnapshot().tables, state);

  function getPositionText(): string {
    if (state.status === 'finished') return t('reading.statuses.finished');
    if (page !== null && book.page_count !== null && page < book.page_count) {
      return t('reading.progress.pageOfTotal', { page, total: book.page_count });
    }
    if (page !== null && book.page_count === null) return t('reading.progress.page', { page });
    const isStarted = state.status !== 'want' || state.progress_pct > 0;
    return isStarted ? t('reading.progress.label') : t('reading.progress.notStarted');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <View style={styles.row}>
          <Text variant="cardTitle" style={styles.growing}>
            {getPositionText()}
          </Text>
          <WriteStatusPill write={unsyncedWrite} />
          <Text variant="mono" color="textSecondary">
            {t('reading.progress.percent', { percent: state.progress_pct })}
          </Text>
        </View>
        <ProgressBar
          label={t('reading.progress.label')}
          percent={state.progress_pct}
          fillColor={state.status === 'finished' ? colors.success : undefined}
          style={styles.bar}
        />
        <ReadingFacts state={state} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: 14, padding: 14, borderRadius: radii.group },
  progress: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
  bar: { height: 6 },
}));
