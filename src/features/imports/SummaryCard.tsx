import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { hasChanges, type ImportSummary } from './importFile';

const countNames = [
  'added_book_count',
  'matched_book_count',
  'skipped_count',
  'status_count',
  'review_count',
] as const;

interface SummaryCardProps {
  summary: ImportSummary;
  stepName: 'preview' | 'result';
}

export function SummaryCard({ summary, stepName }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useFormatters();
  const isResult = stepName === 'result';
  const heading = isResult || hasChanges(summary) ? stepName : 'unchanged';
  const title = t(`imports.${heading}.title`);
  const { undated_count: undatedCount } = summary;
  useAnnouncement(title);

  return (
    <>
      <Card>
        <View style={styles.titleRow}>
          {isResult && <Icon icon={CircleCheck} size="lg" color="success" />}
          <Text role="heading" variant="detailTitle" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text color="textSecondary">{t(`imports.${heading}.message`)}</Text>
      </Card>
      <ListGroup
        caption={t('imports.summaryCaption', {
          format: t(`imports.formats.${summary.file_format}`),
          count: summary.row_count,
        })}
        footnote={undatedCount > 0 ? t('imports.undated', { count: undatedCount }) : undefined}
      >
        {countNames.map((name) => (
          <ListRow
            key={name}
            title={t(`imports.counts.${name}`)}
            value={summary[name].toLocaleString(locale)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
