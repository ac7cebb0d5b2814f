import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import type { NoticeItem } from './noticeItems';

export function NoticeListItem({ item }: { item: NoticeItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (item.kind === 'heading') {
    return (
      <Text role="heading" variant="caption" color="textSecondary" style={styles.annotation}>
        {t(`imports.sections.${item.section}`)}
      </Text>
    );
  }
  if (item.kind === 'remainder') {
    return (
      <Text variant="small" color="textSecondary" style={styles.annotation}>
        {t('imports.remainder', { count: item.count })}
      </Text>
    );
  }
  const { row_number: rowNumber, title, reason } = item.notice;
  return (
    <Card accessible style={styles.notice}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title || t('imports.untitled')}
        </Text>
        <Text variant="mono" color={item.section === 'skipped' ? 'error' : 'textSecondary'}>
          {t('imports.rowNumber', { rowNumber })}
        </Text>
      </View>
      <Text variant="small" color="textSecondary">
        {t(`imports.reasons.${reason}`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  annotation: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  notice: { gap: spacing.xs, marginBottom: spacing.sm, padding: 14, borderRadius: radii.group },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
