import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { Touchable } from '../components/Touchable';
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
import { MemberAvatar } from '../features/family/MemberAvatar';
import { LogSessionSheet } from '../features/reading/LogSessionSheet';
import { SyncBanner } from '../features/sync/SyncBanner';
import type { TabScreenProps } from '../navigation/routes';
import { useCurrentMember, useFamily, useSnapshot, useSyncEngine } from '../sync/hooks';
import { sizes } from '../theme/tokens';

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
      {member && (
        <Touchable
          aria-label={t('books.shelf.openProfile')}
          onPress={() => navigation.navigate('Profile')}
        >
          <MemberAvatar memberId={member.id} size={sizes.touchTarget} />
        </Touchable>
      )}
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
      {filterSheet.value && <ShelfFilterSheet {...filterSheet.sheetProps} shelf={shelf} />}
      {logSheet.value && <LogSessionSheet {...logSheet.sheetProps} book={logSheet.value} />}
    </>
  );
}
