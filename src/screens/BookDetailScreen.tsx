import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingLog } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSheet } from '../components/useSheet';
import type { BookItem, ItemKind } from '../domain/bookItems';
import type { LogEntry } from '../domain/logEntries';
import { canManageBook } from '../domain/members';
import { getReadingState } from '../domain/readingState';
import { BookBackdrop } from '../features/books/BookBackdrop';
import { BookDescription } from '../features/books/BookDescription';
import { BookHeader } from '../features/books/BookHeader';
import { BookMenu } from '../features/books/BookMenu';
import { MissingBook } from '../features/books/MissingBook';
import { BookFilesCard } from '../features/files/BookFilesCard';
import { BookActions } from '../features/reading/BookActions';
import { EmptyLogs } from '../features/reading/EmptyLogs';
import { LogEditor } from '../features/reading/LogEditor';
import { LogRow } from '../features/reading/LogRow';
import { MemberStatuses } from '../features/reading/MemberStatuses';
import { StatusPicker } from '../features/reading/StatusPicker';
import { useLogEntries } from '../features/reading/useLogEntries';
import { ItemCard } from '../features/reviews/ItemCard';
import { ItemMenu } from '../features/reviews/ItemMenu';
import { ItemTabHeader } from '../features/reviews/ItemTabHeader';
import { useBookItems } from '../features/reviews/useBookItems';
import { SyncBanner } from '../features/sync/SyncBanner';
import type { RootScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import { useCurrentMember, useSnapshot, useSyncEngine } from '../sync/hooks';

type Tab = 'log' | ItemKind;
type TabRow = LogEntry | BookItem;

function isLogEntry(row: TabRow): row is LogEntry {
  return 'logs' in row;
}

export function BookDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BookDetail'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const today = useToday();
  const { tables } = useSnapshot();
  const member = useCurrentMember();
  const entries = useLogEntries(bookId);
  const itemsByKind = useBookItems(bookId);
  const [tab, setTab] = useState<Tab>('log');
  const menu = useSheet();
  const itemMenu = useSheet<BookItem>();
  const logEditor = useSheet<ReadingLog>();
  const book = tables.books.get(bookId);

  if (!book || !member) return <MissingBook />;
  const state = getReadingState(tables, member.id, bookId);

  function renderRow(row: TabRow, index: number): ReactElement {
    if (!isLogEntry(row)) return <ItemCard item={row} today={today} onOpenMenu={itemMenu.open} />;
    return (
      <LogRow
        entry={row}
        today={today}
        isFirst={index === 0}
        isLast={index === entries.length - 1}
        onEdit={logEditor.open}
      />
    );
  }

  return (
    <>
      <ListScreen<TabRow>
        title={book.title}
        titleMode="custom"
        backdrop={<BookBackdrop book={book} />}
        actions={
          canManageBook(member, book) && (
            <IconButton
              icon={Ellipsis}
              label={t('books.menu.open')}
              onPress={() => menu.open(true)}
            />
          )
        }
        onBack={() => navigation.goBack()}
        onRefresh={() => engine.syncNow()}
        list={{
          data: tab === 'log' ? entries : itemsByKind[tab],
          keyExtractor: (row) => (isLogEntry(row) ? row.key : row.id),
          getItemType: () => tab,
          ListEmptyComponent: tab === 'log' ? EmptyLogs : null,
          renderItem: ({ item, index }) => renderRow(item, index),
        }}
      >
        <BookHeader book={book} />
        <SyncBanner />
        <StatusPicker state={state} />
        <BookActions book={book} state={state} />
        <MemberStatuses bookId={bookId} />
        <BookFilesCard book={book} />
        {book.description !== '' && <BookDescription description={book.description} />}
        <SegmentedControl
          label={t('reviews.tabs.label')}
          options={[
            { value: 'log', label: t('reading.logs.title') },
            { value: 'review', label: t('reviews.tabs.review') },
            { value: 'excerpt', label: t('reviews.tabs.excerpt') },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab !== 'log' && <ItemTabHeader bookId={bookId} kind={tab} items={itemsByKind[tab]} />}
      </ListScreen>
      <BookMenu book={book} menu={menu} />
      <LogEditor book={book} editor={logEditor} />
      <ItemMenu menu={itemMenu} />
    </>
  );
}
