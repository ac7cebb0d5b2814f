import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { StoredFile } from '../../domain/bookFiles';
import { useDownloadSummary, useTransfers } from '../../transfers/hooks';

interface DownloadButtonProps {
  files: readonly StoredFile[];
  /** Names the files for screen readers. */
  name: string;
}

/** Starts, cancels or retries the download of `files`. Renders nothing once all are ready. */
export function DownloadButton({ files, name }: DownloadButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const { status } = useDownloadSummary(files);

  function startDownloads(): void {
    for (const { id } of files) void transfers.startDownload(id);
  }

  function cancelDownloads(): void {
    for (const { id } of files) {
      if (transfers.getDownload(id).status !== 'ready')
        transfers.removeDownload(id).catch(console.warn);
    }
  }

  switch (status) {
    case 'ready':
      return null;
    case 'absent':
      return (
        <IconButton
          variant="tonal"
          icon={Download}
          label={t('files.download.start', { name })}
          onPress={startDownloads}
        />
      );
    case 'failed':
      return (
        <IconButton
          variant="tonal"
          icon={RotateCw}
          label={t('files.download.retry', { name })}
          onPress={startDownloads}
        />
      );
    default:
      return (
        <IconButton
          variant="plain"
          icon={X}
          label={t('files.download.cancel', { name })}
          onPress={cancelDownloads}
        />
      );
  }
}
