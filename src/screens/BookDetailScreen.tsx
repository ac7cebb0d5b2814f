import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingLog } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { Text } from '../components/Text';
import { useSheet } from '../components/useSheet';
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
import { SyncBanner } from '../features/sync/SyncBanner';
import type { RootScreenProps } from '../navigation/routes';
import { useToday } from '../state/useToday';
import { useCurrentMember, useSnapshot, useSyncEngine } from '../sync/hooks';
import { createStyles } from '../theme/createStyles';

export function BookDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BookDetail'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useSyncEngine();
  const today = useToday();
  const { tables } = useSnapshot();
  const member = useCurrentMember();
  const entries = useLogEntries(bookId);
  const menu = useSheet();
  const logEditor = useSheet<ReadingLog>();
  const book = tables.books.get(bookId);

  if (!book || !member) return <MissingBook />;
  const state = getReadingState(tables, member.id, bookId);

  return (
    <>
      <ListScreen
        title={book.title}
        titleMode="custom"
        backdrop={<BookBackdrop title={book.title} />}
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
          data: entries,
          keyExtractor: (entry) => entry.key,
          ListEmptyComponent: EmptyLogs,
          renderItem: ({ item: entry, index }) => (
            <LogRow
              entry={entry}
              today={today}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              onEdit={logEditor.open}
            />
          ),
        }}
      >
        <BookHeader book={book} />
        <SyncBanner />
        <StatusPicker state={state} />
        <BookActions book={book} state={state} />
        <MemberStatuses bookId={bookId} />
        <BookFilesCard book={book} />
        {book.description !== '' && <BookDescription description={book.description} />}
        <Text role="heading" variant="caption" color="textSecondary" style={styles.logsCaption}>
          {t('reading.logs.title')}
        </Text>
      </ListScreen>
      <BookMenu book={book} menu={menu} />
      <LogEditor book={book} editor={logEditor} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  logsCaption: { marginTop: spacing.sm, marginBottom: -spacing.sm },
}));
