import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../state/toastStore';
import { useSyncStatus, useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { retryUnmatchedIsbns, type RetrySummary } from './addScannedBook';
import { CatalogRow } from './CatalogRow';
import type { UnmatchedIsbn } from './UnmatchedIsbnStore';
import { useOpenBookForm } from './useOpenBookForm';
import type { UnmatchedIsbns } from './useUnmatchedIsbns';

export function UnmatchedIsbnHeader({ unmatched }: { unmatched: UnmatchedIsbns }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useWriteContext();
  const { isConnected } = useSyncStatus();

  function reportSummary({ addedCount, isComplete }: RetrySummary): void {
    if (!isComplete) {
      const message = t(isConnected ? 'errors.unreachable' : 'errors.offline');
      showToast({ tone: 'error', message });
    } else if (addedCount === 0) {
      showToast({ message: t('catalog.unmatched.noneAdded') });
    } else {
      showToast({ message: t('catalog.unmatched.added', { count: addedCount }) });
    }
  }

  const retrying = useMutation({
    mutationFn: () =>
      unmatched.updateStore((store) => retryUnmatchedIsbns(context, store, unmatched.entries)),
    onSuccess: reportSummary,
    onError: () => showToast({ tone: 'error', message: t('books.form.saveFailed') }),
  });

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="caption" color="textSecondary">
          {t('catalog.unmatched.title', { count: unmatched.entries.length })}
        </Text>
        <Button
          variant="link"
          size="small"
          icon={RefreshCw}
          label={t('catalog.unmatched.retry')}
          isBusy={retrying.isPending}
          onPress={() => retrying.mutate()}
        />
      </View>
      <Text variant="small" color="textSecondary">
        {t('catalog.unmatched.hint')}
      </Text>
    </View>
  );
}

interface UnmatchedIsbnRowProps {
  entry: UnmatchedIsbn;
  updateStore: UnmatchedIsbns['updateStore'];
}

export function UnmatchedIsbnRow({ entry, updateStore }: UnmatchedIsbnRowProps): ReactElement {
  const { t } = useTranslation();
  const openBookForm = useOpenBookForm();
  const { isbn, reason } = entry;

  function reportFailure(): void {
    showToast({ tone: 'error', message: t('books.form.saveFailed') });
  }

  function restoreEntry(): void {
    updateStore((store) => store.saveEntry(entry)).catch(reportFailure);
  }

  function removeEntry(): void {
    updateStore((store) => store.removeEntry(isbn)).then(
      () => showToast({ message: t('catalog.unmatched.removed'), onUndo: restoreEntry }),
      reportFailure,
    );
  }

  return (
    <CatalogRow
      testID="unmatched-isbn"
      isIsbn
      title={isbn}
      subtitle={t(`catalog.unmatched.reasons.${reason}`)}
      onPress={() => openBookForm({ draft: { isbn }, origin: 'unmatched_list' })}
      action={
        <IconButton
          variant="plain"
          icon={X}
          label={t('catalog.unmatched.remove', { isbn })}
          onPress={removeEntry}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { marginTop: spacing.xs, marginBottom: -spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
