import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, Member } from '../api/types';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { InlineAlert } from '../components/InlineAlert';
import { ListGroup } from '../components/ListGroup';
import { ListScreen } from '../components/ListScreen';
import { Text } from '../components/Text';
import { useSheet } from '../components/useSheet';
import { findEpub, type StoredFile } from '../domain/bookFiles';
import { listFileKinds } from '../domain/bookFormat';
import { canManageBook } from '../domain/members';
import { listBookTracks, TRACK_KINDS, type TrackKind } from '../domain/tracks';
import { MissingBook } from '../features/books/MissingBook';
import { BookFileRow } from '../features/files/BookFileRow';
import { FileMenu } from '../features/files/FileMenu';
import { RefusalAlert } from '../features/files/RefusalAlert';
import { TrackListItem, type TrackListEntry } from '../features/files/TrackListItem';
import { UploadGroup } from '../features/files/UploadGroup';
import { useAddFiles } from '../features/files/useAddFiles';
import { ConfirmActionSheet } from '../features/sync/ConfirmActionSheet';
import { SyncBanner } from '../features/sync/SyncBanner';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentMember, useSnapshot } from '../sync/hooks';
import { maxFontScales } from '../theme/typography';
import { useUploads } from '../transfers/hooks';

interface BookFilesProps {
  book: Book;
  member: Member;
  onBack: () => void;
}

function BookFiles({ book, member, onBack }: BookFilesProps): ReactElement {
  const { t } = useTranslation();
  const { tables } = useSnapshot();
  const uploads = useUploads(book.id);
  const menu = useSheet<StoredFile>();
  const [reorderingKind, setReorderingKind] = useState<TrackKind | null>(null);
  const canManage = canManageBook(member, book);
  const { pickFiles, isBusy, refusals, errorText, replaceSheet, replaceEpub } = useAddFiles(
    book,
    canManage,
  );
  const epub = findEpub(tables.epub_files, book.id);
  const replacement = replaceSheet.value;
  const isEmpty = uploads.length === 0 && listFileKinds(book.id, tables).length === 0;
  const trackEntries = TRACK_KINDS.flatMap((kind) => {
    const tracks = listBookTracks(tables.audio_tracks, book.id, kind);
    return tracks.map((track, index) => ({ track, index, trackCount: tracks.length }));
  });

  function renderTrack(entry: TrackListEntry): ReactElement {
    const isReordering = reorderingKind === entry.track.kind;
    return (
      <TrackListItem
        book={book}
        member={member}
        entry={entry}
        isReordering={isReordering}
        onToggleReordering={() => setReorderingKind(isReordering ? null : entry.track.kind)}
        onOpenMenu={menu.open}
      />
    );
  }

  const footer = (
    <>
      <Button
        icon={Plus}
        label={t(canManage ? 'files.book.add' : 'files.book.addNarration')}
        isBusy={isBusy}
        onPress={pickFiles}
      />
      <Text
        variant="small"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {t(canManage ? 'files.book.limits' : 'files.book.trackLimits')}
      </Text>
    </>
  );

  return (
    <>
      <ListScreen<TrackListEntry>
        title={t('files.title')}
        subtitle={book.title}
        footer={footer}
        onBack={onBack}
        list={{
          data: trackEntries,
          keyExtractor: ({ track }) => track.id,
          renderItem: ({ item }) => renderTrack(item),
        }}
      >
        <SyncBanner />
        <RefusalAlert refusals={refusals} />
        <InlineAlert message={errorText} />
        {isEmpty && (
          <EmptyState
            icon={FilePlus}
            title={t('files.book.emptyTitle')}
            message={t(canManage ? 'files.book.emptyMessage' : 'files.book.emptyNarration')}
          />
        )}
        <UploadGroup bookId={book.id} />
        {epub && (
          <ListGroup caption={t('files.book.ebook')}>
            <BookFileRow file={epub} canEdit={canManage} onOpenMenu={menu.open} />
          </ListGroup>
        )}
      </ListScreen>
      <FileMenu book={book} member={member} menu={menu} onReplaceEpub={pickFiles} />
      {replacement && (
        <ConfirmActionSheet
          {...replaceSheet.sheetProps}
          title={t('files.book.replaceTitle')}
          message={t('files.book.replaceMessage', { name: replacement.file.name })}
          confirmLabel={t('files.book.replace')}
          action={() => replaceEpub(replacement)}
        />
      )}
    </>
  );
}

export function BookFilesScreen({ navigation, route }: RootScreenProps<'BookFiles'>): ReactElement {
  const book = useSnapshot().tables.books.get(route.params.bookId);
  const member = useCurrentMember();
  if (!book || !member) return <MissingBook />;
  return <BookFiles book={book} member={member} onBack={() => navigation.goBack()} />;
}
