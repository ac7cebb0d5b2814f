import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { SchoolLogCells, SchoolLogDocument } from '../../domain/schoolLogHtml';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';

// The three parts are the header, items and footer of a list, and draw one page between them.

export function PreviewHeader({ page }: { page: SchoolLogDocument }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, styles.header]}>
      <View style={styles.heading}>
        <Text variant="caption" color="textSecondary">
          {page.title}
        </Text>
        <Text role="heading" variant="detailTitle">
          {page.readerName}
        </Text>
        <Text variant="small" color="textSecondary">
          {page.period}
        </Text>
      </View>
      <View style={styles.totals}>
        {page.totals.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.total}>
            <Text variant="statistic" maxFontSizeMultiplier={maxFontScales.fixed}>
              {value}
            </Text>
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function PreviewRow({ row }: { row: SchoolLogCells }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const companions = row.readWith && t('growth.history.companions', { names: row.readWith });
  return (
    <View testID="school-log-row" accessible style={[styles.page, styles.row]}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{row.title}</Text>
        <Text variant="small" color="textSecondary">
          {[row.date, row.pages, companions].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text variant="mono">{t('common.duration.minutes', { minutes: row.minutes })}</Text>
    </View>
  );
}

export function PreviewFooter({ page }: { page: SchoolLogDocument }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, styles.footer]}>
      {page.finishedBooks && (
        <Text variant="small" color="textSecondary">
          {page.finishedBooks.label} {page.finishedBooks.value}
        </Text>
      )}
      <View style={styles.signature}>
        <Text variant="small" color="textSecondary">
          {page.signatureLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  page: {
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    gap: spacing.md,
    // Cancels the padding below a `ListScreen` header.
    marginBottom: -spacing.lg,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
  },
  heading: { gap: spacing.xxs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { flexShrink: 1, minWidth: 52 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.xxs },
  footer: {
    paddingVertical: spacing.lg,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
  signature: {
    marginTop: 40,
    paddingTop: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.textSecondary,
  },
}));
