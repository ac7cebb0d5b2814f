import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InlineAlert } from '../components/InlineAlert';
import { ListScreen } from '../components/ListScreen';
import { Text } from '../components/Text';
import { UnsyncedWriteCard } from '../features/sync/UnsyncedWriteCard';
import { useSyncNotice } from '../features/sync/useSyncNotice';
import type { RootScreenProps } from '../navigation/routes';
import { useSyncEngine, useSyncStatus, useUnsyncedWrites } from '../sync/hooks';

export function UnsyncedChangesScreen({
  navigation,
}: RootScreenProps<'UnsyncedChanges'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { isSyncing } = useSyncStatus();
  const writes = useUnsyncedWrites();
  const notice = useSyncNotice();
  const unreadableCount = useStore(engine.queue.store, (state) => state.unreadableCount);

  return (
    <ListScreen
      title={t('sync.title')}
      titleMode="bar"
      onBack={navigation.goBack}
      onRefresh={() => engine.syncNow()}
      footer={
        <Button
          variant="raised"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          onPress={() => engine.syncNow()}
        />
      }
      list={{
        data: writes,
        keyExtractor: (queued) => String(queued.sequence),
        renderItem: ({ item }) => <UnsyncedWriteCard queued={item} />,
        ListEmptyComponent: (
          <EmptyState
            icon={CloudCheck}
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        ),
      }}
    >
      <InlineAlert tone={notice?.tone} message={notice?.message} />
      {unreadableCount > 0 && (
        <InlineAlert message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      {writes.length > 0 && <Text color="textSecondary">{t('sync.message')}</Text>}
    </ListScreen>
  );
}
