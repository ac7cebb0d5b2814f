import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot } from '../../sync/hooks';
import type { QueuedWrite } from '../../sync/queuedWrite';
import { createStyles } from '../../theme/createStyles';
import { getWriteDetails, getWriteSubject } from './describeWrite';
import { FailedWriteActions } from './FailedWriteActions';
import { WriteStatusPill } from './WriteStatusPill';

export function UnsyncedWriteCard({ queued }: { queued: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { tables } = useSnapshot();
  const details = getWriteDetails(t, formatters, queued.write);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="caption" color="textSecondary">
            {t(`sync.writes.${queued.write.type}`)}
          </Text>
          <Text variant="cardTitle">{getWriteSubject(t, tables, queued.write)}</Text>
        </View>
        <WriteStatusPill write={queued} />
      </View>
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(({ label, value }) => (
            <View key={label} style={styles.detail}>
              <Text variant="small" color="textSecondary" style={styles.label}>
                {label}
              </Text>
              {/* Selectable, so that the text can be copied before a failed write is discarded. */}
              <Text variant="small" selectable style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
      <FailedWriteActions key={queued.sequence} write={queued} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  details: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  detail: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
}));
