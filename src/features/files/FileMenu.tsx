import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioTrack, Book, Member } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { canEditFile, isTrack, type StoredFile } from '../../domain/bookFiles';
import { canManageBook } from '../../domain/members';
import { editTrack, removeFile } from '../../sync/actions/fileActions';
import { useWriteContext } from '../../sync/hooks';
import { useDownload, useTransfers } from '../../transfers/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { useErrorText } from '../sync/useErrorText';
import { describeFiles, getFileTitle } from './describeFiles';
import { FILE_ICONS } from './fileIcons';
import { RenameTrackSheet } from './RenameTrackSheet';

interface FileMenuProps {
  book: Book;
  member: Member;
  menu: SheetController<StoredFile>;
  onReplaceEpub: () => void;
}

/** The actions on one EPUB or track that the member may take, and the sheets that they open. */
export function FileMenu({ book, member, menu, onReplaceEpub }: FileMenuProps): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const transfers = useTransfers();
  const download = useDownload(menu.value?.id);
  const renameSheet = useSheet<AudioTrack>();
  const removeSheet = useSheet<StoredFile>();
  const action = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    onSuccess: menu.sheetProps.onClose,
  });
  const errorText = useErrorText(action.error);
  const removedFile = removeSheet.value;

  function renderMenu(file: StoredFile): ReactElement {
    const canEdit = canEditFile(member, book, file);
    const track = isTrack(file) ? file : undefined;
    const otherKind = track?.kind === 'audio' ? 'narration' : 'audio';
    return (
      <Sheet {...menu.sheetProps} title={getFileTitle(t, file)} subtitle={describeFiles(t, [file])}>
        <ListGroup>
          {canEdit && track && (
            <ListRow
              icon={Pencil}
              title={t('files.track.rename')}
              onPress={() => menu.closeThen(() => renameSheet.open(track))}
            />
          )}
          {canManageBook(member, book) && track && (
            <ListRow
              hasChevron={false}
              icon={FILE_ICONS[otherKind]}
              title={t(`files.track.markAs.${otherKind}`)}
              onPress={() => action.mutate(() => editTrack(context, track, { kind: otherKind }))}
            />
          )}
          {canEdit && !track && (
            <ListRow
              icon={RefreshCw}
              title={t('files.book.replace')}
              onPress={() => menu.closeThen(onReplaceEpub)}
            />
          )}
          {download.status !== 'absent' && (
            <ListRow
              hasChevron={false}
              icon={CloudOff}
              title={t('files.download.remove')}
              onPress={() => action.mutate(() => transfers.removeDownload(file.id))}
            />
          )}
          {canEdit && !member.is_child && (
            <ListRow
              isDestructive
              icon={Trash2}
              title={t('files.book.remove')}
              onPress={() => menu.closeThen(() => removeSheet.open(file))}
            />
          )}
        </ListGroup>
        <InlineAlert message={errorText} />
      </Sheet>
    );
  }

  return (
    <>
      {menu.value && renderMenu(menu.value)}
      {renameSheet.value && (
        <RenameTrackSheet {...renameSheet.sheetProps} track={renameSheet.value} />
      )}
      {removedFile && (
        <ConfirmActionSheet
          {...removeSheet.sheetProps}
          isDestructive
          title={t('files.book.removeTitle', { name: getFileTitle(t, removedFile) })}
          message={t('files.book.removeMessage')}
          confirmLabel={t('files.book.remove')}
          action={() => removeFile(context, removedFile)}
        />
      )}
    </>
  );
}
