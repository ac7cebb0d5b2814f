import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { findEpub, type FileKind, type StoredFile } from '../../domain/bookFiles';
import { listFileKinds } from '../../domain/bookFormat';
import { canManageBook } from '../../domain/members';
import { listBookTracks } from '../../domain/tracks';
import { useCurrentMember, useSnapshot } from '../../sync/hooks';
import { useUploads } from '../../transfers/hooks';
import { DownloadButton } from './DownloadButton';
import { FILE_ICONS } from './fileIcons';
import { GroupHeader } from './GroupHeader';
import { RecordNarrationRow } from './RecordNarrationRow';
import { StoredFilesRow } from './StoredFilesRow';
import { UploadSummaryRow } from './UploadSummaryRow';

/**
 * One row for each kind of file that the book has, and one for its uploads. A book with tracks also
 * offers recording here, since its Record button has become Listen.
 */
export function BookFilesCard({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tables } = useSnapshot();
  const member = useCurrentMember();
  const uploads = useUploads(book.id);
  const kinds = listFileKinds(book.id, tables);
  const hasTracks = kinds.some((kind) => kind !== 'epub');
  const canManage = member !== undefined && canManageBook(member, book);
  const openFiles = (): void => navigation.navigate('BookFiles', { bookId: book.id });

  /** In playing order, so that the first track is the first to download. */
  function listFiles(kind: FileKind): StoredFile[] {
    if (kind !== 'epub') return listBookTracks(tables.audio_tracks, book.id, kind);
    const epub = findEpub(tables.epub_files, book.id);
    return epub ? [epub] : [];
  }

  if (kinds.length === 0 && uploads.length === 0) {
    return canManage ? (
      <ListGroup>
        <ListRow
          icon={FilePlus}
          title={t('files.card.add')}
          subtitle={t('files.card.addHint')}
          onPress={openFiles}
        />
      </ListGroup>
    ) : null;
  }
  return (
    <View>
      <GroupHeader caption={t('files.title')}>
        <Button
          variant="link"
          size="small"
          label={t(canManage ? 'files.card.manage' : 'files.card.view')}
          aria-label={t(canManage ? 'files.card.manageFiles' : 'files.card.viewFiles')}
          onPress={openFiles}
        />
      </GroupHeader>
      <ListGroup>
        {kinds.map((kind) => {
          const files = listFiles(kind);
          const title = t(`files.kinds.${kind}`);
          return (
            <StoredFilesRow
              key={kind}
              files={files}
              title={title}
              icon={FILE_ICONS[kind]}
              actions={<DownloadButton files={files} name={title} />}
            />
          );
        })}
        {uploads.length > 0 && <UploadSummaryRow uploads={uploads} onOpen={openFiles} />}
        {hasTracks && <RecordNarrationRow bookId={book.id} />}
      </ListGroup>
    </View>
  );
}
