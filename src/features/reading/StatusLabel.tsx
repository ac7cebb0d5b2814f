import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingState, ReadingStatus } from '../../api/types';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

/** Returns the percentage of a book that is partly read, and undefined for any other. */
export function getVisibleProgress(state: ReadingState | undefined): number | undefined {
  const isInProgress = state?.status === 'reading' || state?.status === 'paused';
  return isInProgress && state.progress_pct > 0 ? state.progress_pct : undefined;
}

/** "Want", or "Reading 62%". */
export function formatStatus(t: TFunction, status: ReadingStatus, progress?: number): string {
  const statusName = t(`reading.statuses.${status}`);
  if (progress === undefined) return statusName;
  return t('reading.statusWithProgress', { status: statusName, percent: progress });
}

interface StatusLabelProps {
  status: ReadingStatus;
  progress?: number;
}

export function StatusLabel({ status, progress }: StatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, styles[status]]} />
      <Text variant="mono" color="textSecondary" numberOfLines={1} style={styles.text}>
        {formatStatus(t, status, progress)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  want: { backgroundColor: colors.textSecondary },
  reading: { backgroundColor: colors.accentText },
  paused: { backgroundColor: colors.warning },
  finished: { backgroundColor: colors.success },
}));
