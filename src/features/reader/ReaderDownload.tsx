import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, EpubFile } from '../../api/types';
import { Button } from '../../components/Button';
import { useSyncStatus } from '../../sync/hooks';
import { useDownload, useTransfers } from '../../transfers/hooks';
import { BookCover } from '../books/BookCover';
import { DownloadProgress } from '../files/DownloadProgress';
import { ReaderMessage } from './ReaderMessage';

/** Starts the download of `file`, and shows its progress or what holds it up. */
export function ReaderDownload({ book, file }: { book: Book; file: EpubFile }): ReactElement {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const { status } = useDownload(file.id);
  const { isConnected, problem } = useSyncStatus();
  const isTransferring = status === 'downloading' || status === 'verifying';
  const isOffline = !isConnected || (problem === 'unreachable' && !isTransferring);
  const cover = <BookCover bookId={book.id} title={book.title} width={120} />;

  useEffect(() => {
    if (status === 'absent') void transfers.startDownload(file.id);
  }, [transfers, file.id, status]);

  if (status === 'failed') {
    return (
      <ReaderMessage
        illustration={cover}
        title={t('reader.download.failedTitle')}
        message={t('reader.download.failedMessage')}
      >
        <DownloadProgress files={[file]} />
        <Button label={t('common.retry')} onPress={() => transfers.startDownload(file.id)} />
      </ReaderMessage>
    );
  }
  if (isOffline) {
    return (
      <ReaderMessage
        icon={CloudOff}
        title={t('reader.download.offlineTitle')}
        message={t('reader.download.offlineMessage')}
      />
    );
  }
  return (
    <ReaderMessage
      illustration={cover}
      title={t('reader.download.title')}
      message={t('reader.download.message')}
    >
      <DownloadProgress files={[file]} />
    </ReaderMessage>
  );
}
