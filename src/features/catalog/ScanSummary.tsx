import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import type { ScanSession } from './useScanSession';

interface ScanSummaryProps {
  session: ScanSession;
  onOpenUnmatched: () => void;
}

/** The running counts of "Keep scanning". */
export function ScanSummary({ session, onOpenUnmatched }: ScanSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="barTitle">
        {t('catalog.scan.addedCount', { count: session.addedCount })}
      </Text>
      {session.unmatchedCount > 0 && (
        <Button
          variant="link"
          size="small"
          icon={ListTodo}
          label={t('catalog.scan.unmatchedCount', { count: session.unmatchedCount })}
          onPress={onOpenUnmatched}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xl,
  },
}));
