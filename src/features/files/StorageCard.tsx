import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../domain/bookFiles';
import { useDevice } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';

const REFRESH_INTERVAL_MS = 3_000;
/** A smaller share would be invisible. */
const MIN_VISIBLE_PERCENT = 2;

/** The space that downloads take, against the space that is left on the device. */
export function StorageCard({ usedBytes }: { usedBytes: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useDevice();
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => files.getFreeBytes(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const usedShare = usedBytes / (usedBytes + (freeBytes ?? Infinity));

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.total}>
          <Text variant="small" color="textSecondary">
            {t('files.downloads.used')}
          </Text>
          <Text variant="statistic">{formatBytes(usedBytes)}</Text>
        </View>
        {freeBytes !== undefined && (
          <Text variant="mono" color="textSecondary">
            {t('files.downloads.free', { size: formatBytes(freeBytes) })}
          </Text>
        )}
      </View>
      <ProgressBar
        percent={usedBytes > 0 ? Math.max(MIN_VISIBLE_PERCENT, 100 * usedShare) : 0}
        style={styles.bar}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.md },
  total: { flexGrow: 1, gap: spacing.xxs },
  bar: { height: 8 },
}));
