import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/ListScreen';
import type { HistoryEvent, HistoryFilter, HistoryItem } from '../domain/readingHistory';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { HistoryDayHeader } from '../features/history/HistoryDayHeader';
import { HistoryFilters } from '../features/history/HistoryFilters';
import { HistoryRow } from '../features/history/HistoryRow';
import { HistorySkeleton } from '../features/history/HistorySkeleton';
import { useReadingHistory } from '../features/history/useReadingHistory';
import { SchoolLogEntry } from '../features/schoolLog/SchoolLogEntry';
import { SyncBanner } from '../features/sync/SyncBanner';
import { useFormatters } from '../i18n/useFormatters';
import type { RootScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import { useSnapshot, useSyncEngine, useUnsyncedWriteLookup } from '../sync/hooks';
import type { QueuedWrite } from '../sync/queuedWrite';

export function ReadingHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'ReadingHistory'>): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const engine = useSyncEngine();
  const today = useToday();
  const { tables, isHistoryLoaded } = useSnapshot();
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const [filter, setFilter] = useState<HistoryFilter>({
    scope: route.params?.memberId ?? null,
    bookId: null,
  });
  const { items, entryCount, minutes } = useReadingHistory(filter);
  const hasHistory = isHistoryLoaded && tables.reading_logs.size + tables.book_completions.size > 0;
  const summary = `${t('growth.history.logCount', { count: entryCount })} · ${formatMinutes(minutes)}`;

  function findEventWrite(event: HistoryEvent): QueuedWrite | undefined {
    if (event.type !== 'log') return undefined;
    const writes = event.entry.logs.map(({ id }) => findUnsyncedWrite('reading_logs', id));
    return writes.find((write) => write?.status === 'failed') ?? writes.find(Boolean);
  }

  function renderItem({ item, index }: { item: HistoryItem; index: number }): ReactElement {
    if (item.type === 'day') {
      return <HistoryDayHeader day={item} today={today} isFirst={index === 0} />;
    }
    return (
      <HistoryRow
        event={item}
        write={findEventWrite(item)}
        showsMember={filter.scope === null}
        isFirst={items[index - 1]?.type === 'day'}
        isLast={index === items.length - 1 || items[index + 1]?.type === 'day'}
      />
    );
  }

  return (
    <ListScreen
      title={t('growth.history.title')}
      subtitle={hasHistory ? summary : undefined}
      onBack={() => navigation.goBack()}
      onRefresh={() => engine.syncNow()}
      list={{
        data: hasHistory ? items : [],
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem,
      }}
    >
      <SyncBanner />
      {!isHistoryLoaded && (
        <FirstSyncState>
          <HistorySkeleton />
        </FirstSyncState>
      )}
      {isHistoryLoaded && !hasHistory && (
        <EmptyState
          icon={History}
          title={t('growth.history.emptyTitle')}
          message={t('growth.history.emptyMessage')}
          action={
            <Button
              label={t('growth.empty.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Bookshelf' })}
            />
          }
        />
      )}
      {hasHistory && <HistoryFilters filter={filter} onChange={setFilter} />}
      {hasHistory && items.length > 0 && <SchoolLogEntry scope={filter.scope} />}
      {hasHistory && items.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('growth.history.noMatchTitle')}
          message={t('growth.history.noMatchMessage')}
          action={
            <Button
              variant="raised"
              label={t('growth.history.clearFilters')}
              onPress={() => setFilter({ scope: null, bookId: null })}
            />
          }
        />
      )}
    </ListScreen>
  );
}
