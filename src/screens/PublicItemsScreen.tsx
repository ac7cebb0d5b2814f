import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/ListScreen';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useSheet } from '../components/useSheet';
import type { BookItem } from '../domain/bookItems';
import { PublicItemCard } from '../features/reviews/PublicItemCard';
import { usePublicItems } from '../features/reviews/shareHooks';
import { UnshareSheet } from '../features/reviews/UnshareSheet';
import { SyncBanner } from '../features/sync/SyncBanner';
import type { RootScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import { useSnapshot, useSyncEngine } from '../sync/hooks';
import { radii, sizes } from '../theme/tokens';

export function PublicItemsScreen({ navigation }: RootScreenProps<'PublicItems'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const today = useToday();
  const { isHistoryLoaded } = useSnapshot();
  const items = usePublicItems();
  const unshareSheet = useSheet<BookItem>();

  return (
    <>
      <ListScreen
        title={t('reviews.publicItems.title')}
        titleMode="bar"
        onBack={() => navigation.goBack()}
        onRefresh={() => engine.syncNow()}
        list={{
          data: items,
          keyExtractor: (item) => item.id,
          renderItem: ({ item }) => (
            <PublicItemCard item={item} today={today} onUnshare={unshareSheet.open} />
          ),
          ListEmptyComponent: isHistoryLoaded ? (
            <EmptyState
              icon={Lock}
              title={t('reviews.publicItems.emptyTitle')}
              message={t('reviews.publicItems.emptyMessage')}
            />
          ) : (
            <Skeleton height={4 * sizes.row} radius={radii.card} />
          ),
        }}
      >
        <SyncBanner />
        {items.length > 0 && (
          <Text color="textSecondary">{t('reviews.publicItems.introduction')}</Text>
        )}
      </ListScreen>
      {unshareSheet.value && (
        <UnshareSheet {...unshareSheet.sheetProps} item={unshareSheet.value} />
      )}
    </>
  );
}
