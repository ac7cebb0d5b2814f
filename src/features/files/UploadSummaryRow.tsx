import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { Upload } from '../../transfers/types';
import { getFailureText } from './failureText';
import { FileRow } from './FileRow';
import { TransferProgress } from './TransferProgress';

interface UploadSummaryRowProps {
  uploads: readonly Upload[];
  onOpen: () => void;
}

/** The failures among `uploads`, or else their joint progress. */
export function UploadSummaryRow({ uploads, onOpen }: UploadSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const failures = uploads.flatMap(({ failure }) => failure ?? []);

  if (failures[0]) {
    return (
      <ListRow
        isDestructive
        hasChevron
        icon={CircleAlert}
        title={t('files.upload.failedCount', { count: failures.length })}
        subtitle={getFailureText(t, failures[0])}
        onPress={onOpen}
      />
    );
  }
  return (
    <FileRow icon={CloudUpload} title={t('files.upload.count', { count: uploads.length })}>
      <TransferProgress
        status={uploads.some(({ status }) => status === 'uploading') ? 'uploading' : 'waiting'}
        transferredBytes={uploads.reduce((total, { sentBytes }) => total + sentBytes, 0)}
        totalBytes={uploads.reduce((total, { sizeBytes }) => total + sizeBytes, 0)}
      />
    </FileRow>
  );
}
