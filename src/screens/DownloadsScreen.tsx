import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListGroupCell } from '../components/ListGroupCell';
import { ListScreen } from '../components/ListScreen';
import { useSheet } from '../components/useSheet';
import { formatBytes } from '../domain/bookFiles';
import { BookCover } from '../features/books/BookCover';
import { DownloadButton } from '../features/files/DownloadButton';
import { GroupHeader } from '../features/files/GroupHeader';
import { StorageCard } from '../features/files/StorageCard';
import { StoredFilesRow } from '../features/files/StoredFilesRow';
import { UploadGroup } from '../features/files/UploadGroup';
import { useDownloadedGroups, type DownloadedGroup } from '../features/files/useDownloadedGroups';
import { ConfirmActionSheet } from '../features/sync/ConfirmActionSheet';
import type { RootScreenProps } from '../navigation/routes';
import { summarizeDownloads } from '../transfers/downloadSummary';
import { useDownloads, useTransfers } from '../transfers/hooks';

export function DownloadsScreen({ navigation }: RootScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const downloads = useDownloads();
  const { groups, usedBytes } = useDownloadedGroups();
  const removeSheet = useSheet<DownloadedGroup & { sizeBytes: number }>();
  const target = removeSheet.value;

  async function removeDownloads({ files }: DownloadedGroup): Promise<void> {
    await Promise.all(files.map(({ id }) => transfers.removeDownload(id)));
  }

  function renderGroup(group: DownloadedGroup): ReactElement {
    const { book, kind, files } = group;
    const { status, receivedBytes } = summarizeDownloads(files, downloads);
    const kindName = t(`files.kinds.${kind}`);
    const name = `${book.title} (${kindName})`;
    return (
      <StoredFilesRow
        files={files}
        title={book.title}
        prefix={kindName}
        leading={<BookCover bookId={book.id} title={book.title} width={40} />}
        actions={
          <>
            <DownloadButton files={files} name={name} />
            {(status === 'ready' || status === 'failed') && (
              <IconButton
                variant="plain"
                icon={Trash2}
                label={t('files.download.removeNamed', { name })}
                onPress={() => removeSheet.open({ ...group, sizeBytes: receivedBytes })}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <>
      <ListScreen<DownloadedGroup>
        title={t('files.downloads.title')}
        onBack={() => navigation.goBack()}
        list={{
          data: groups,
          keyExtractor: ({ key }) => key,
          renderItem: ({ item, index }) => (
            <>
              {index === 0 && <GroupHeader caption={t('files.downloads.books')} />}
              <ListGroupCell isFirst={index === 0} isLast={index === groups.length - 1}>
                {renderGroup(item)}
              </ListGroupCell>
            </>
          ),
        }}
      >
        <StorageCard usedBytes={usedBytes} />
        <UploadGroup />
        {groups.length === 0 && (
          <EmptyState
            icon={Download}
            title={t('files.downloads.emptyTitle')}
            message={t('files.downloads.emptyMessage')}
          />
        )}
      </ListScreen>
      {target && (
        <ConfirmActionSheet
          {...removeSheet.sheetProps}
          isDestructive
          title={t('files.download.removeTitle')}
          message={t('files.download.removeMessage', {
            name: target.book.title,
            size: formatBytes(target.sizeBytes),
          })}
          confirmLabel={t('files.download.remove')}
          action={() => removeDownloads(target)}
        />
      )}
    </>
  );
}
