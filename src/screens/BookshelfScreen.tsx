import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { useSheet } from '../components/useSheet';
import { NarrationNotice } from '../features/audio/NarrationNotice';
import { BookTile } from '../features/books/BookTile';
import { ContinueReadingCard } from '../features/books/ContinueReadingCard';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { ShelfControls } from '../features/books/ShelfControls';
import { EmptyShelf, NoMatchingBooks } from '../features/books/ShelfEmptyStates';
import { ShelfFilterSheet } from '../features/books/ShelfFilterSheet';
import { ShelfSkeleton } from '../features/books/ShelfSkeleton';
import { useBookSyncStatuses } from '../features/books/useBookSyncStatuses';
import { useShelf } from '../features/books/useShelf';
import { useShelfGrid } from '../features/books/useShelfGrid';
import { ProfileButton } from '../features/children/ProfileButton';
import { ProfileSwitcher } from '../features/children/ProfileSwitcher';
import { LogSessionSheet } from '../features/reading/LogSessionSheet';
import { SyncBanner } from '../features/sync/SyncBanner';
import { TimerPanel } from '../features/timer/TimerPanel';
import type { TabScreenProps } from '../navigation/routes';
import { useCurrentMember, useFamily, useSnapshot, useSyncEngine } from '../sync/hooks';

export function BookshelfScreen({ navigation }: TabScreenProps<'Bookshelf'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { tables, isShelfLoaded } = useSnapshot();
  const family = useFamily();
  const member = useCurrentMember();
  const shelf = useShelf();
  const { columnCount, columnGap, coverWidth } = useShelfGrid();
  const getSyncStatus = useBookSyncStatuses();
  const filterSheet = useSheet();
  const profileSwitcher = useSheet();
  const logSheet = useSheet<Book>();
  const { currentBook, states } = shelf;
  const hasBooks = isShelfLoaded && tables.books.size > 0;

  const openAddBook = (): void => navigation.navigate('AddBook');
  const openBook = useCallback(
    (bookId: string) => navigation.navigate('BookDetail', { bookId }),
    [navigation],
  );

  const actions = (
    <>
      {member && <ProfileButton switcher={profileSwitcher} />}
      {hasBooks && (
        <IconButton
          variant="accent"
          icon={Plus}
          label={t('books.form.addTitle')}
          onPress={openAddBook}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        isWide
        title={t('books.title')}
        subtitle={
          family && hasBooks
            ? t('books.shelf.subtitle', { family: family.name, count: shelf.unarchivedCount })
            : family?.name
        }
        actions={actions}
        onRefresh={() => engine.syncNow()}
        list={{
          data: hasBooks ? shelf.books : [],
          numColumns: columnCount,
          keyExtractor: (book) => book.id,
          keyboardDismissMode: 'on-drag',
          renderItem: ({ item: book, index }) => (
            <BookTile
              book={book}
              state={states.get(book.id)}
              syncStatus={getSyncStatus(book.id)}
              epub_files={tables.epub_files}
              audio_tracks={tables.audio_tracks}
              width={coverWidth}
              offset={((index % columnCount) * columnGap) / columnCount}
              onOpen={openBook}
            />
          ),
        }}
      >
        <SyncBanner />
        <NarrationNotice />
        <TimerPanel />
        {!isShelfLoaded && (
          <FirstSyncState>
            <ShelfSkeleton />
          </FirstSyncState>
        )}
        {isShelfLoaded && !hasBooks && <EmptyShelf onAddBook={openAddBook} />}
        {hasBooks && <ShelfControls shelf={shelf} onOpenFilter={() => filterSheet.open(true)} />}
        {hasBooks && shelf.books.length === 0 && <NoMatchingBooks shelf={shelf} />}
        {currentBook && !shelf.hasCriteria && (
          <ContinueReadingCard
            book={currentBook}
            progress={states.get(currentBook.id)?.progress_pct ?? 0}
            onOpen={() => openBook(currentBook.id)}
            onLogSession={() => logSheet.open(currentBook)}
          />
        )}
      </ListScreen>
      <ProfileSwitcher switcher={profileSwitcher} />
      {filterSheet.value && <ShelfFilterSheet {...filterSheet.sheetProps} shelf={shelf} />}
      {logSheet.value && <LogSessionSheet {...logSheet.sheetProps} book={logSheet.value} />}
    </>
  );
}
