import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useSyncEngine, useSyncStatus } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';

/** Stands in for rows that are not loaded: the skeleton in `children`, or why they cannot load. */
export function FirstSyncState({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useSyncEngine();
  const { isConnected, isSyncing, problem } = useSyncStatus();

  if (isConnected && problem === null) {
    return (
      <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
        {children}
      </View>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('books.notLoaded.title')}
      message={t('books.notLoaded.message')}
      action={
        <Button label={t('common.retry')} isBusy={isSyncing} onPress={() => engine.syncNow()} />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ skeleton: { gap: spacing.lg } }));
