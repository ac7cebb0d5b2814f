import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../domain/bookFiles';
import { useSyncStatus } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';

interface TransferProgressProps {
  status: 'waiting' | 'uploading' | 'downloading' | 'verifying';
  transferredBytes: number;
  totalBytes: number;
}

/** A bar, with the state and the byte counts below it. */
export function TransferProgress({
  status,
  transferredBytes,
  totalBytes,
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isConnected, problem } = useSyncStatus();
  const isOffline = status === 'waiting' && (!isConnected || problem === 'unreachable');
  const label = t(`files.status.${isOffline ? 'offline' : status}`);
  const amounts = { transferred: formatBytes(transferredBytes), total: formatBytes(totalBytes) };

  return (
    <View style={styles.container}>
      <ProgressBar percent={(100 * transferredBytes) / Math.max(1, totalBytes)} label={label} />
      <View style={styles.texts}>
        <Text variant="small" color={isOffline ? 'warning' : 'textSecondary'}>
          {label}
        </Text>
        <Text variant="mono" color="textSecondary">
          {t('files.amount', amounts)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignSelf: 'stretch', gap: 6, marginTop: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
