import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import type { StoredFile } from '../../domain/bookFiles';
import { useDownloadSummary } from '../../transfers/hooks';
import { getFailureText } from './failureText';
import { TransferProgress } from './TransferProgress';

/** The joint progress of downloading `files`, or why it failed. Otherwise it renders nothing. */
export function DownloadProgress({ files }: { files: readonly StoredFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const { status, failure, receivedBytes, totalBytes } = useDownloadSummary(files);

  if (status === 'absent' || status === 'ready') return null;
  if (status === 'failed') {
    return (
      <Text role="alert" variant="small" color="error">
        {failure && getFailureText(t, failure)}
      </Text>
    );
  }
  return (
    <TransferProgress status={status} transferredBytes={receivedBytes} totalBytes={totalBytes} />
  );
}
