import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTransfers } from '../../transfers/hooks';
import type { Upload } from '../../transfers/types';
import { getUploadName } from './describeFiles';
import { getFailureText } from './failureText';
import { FILE_ICONS } from './fileIcons';
import { FileRow } from './FileRow';
import { TransferProgress } from './TransferProgress';

interface UploadRowProps {
  upload: Upload;
  subtitle: string | undefined;
  onDiscard: (upload: Upload) => void;
}

export function UploadRow({ upload, subtitle, onDiscard }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const { id, status, failure } = upload;
  const name = getUploadName(t, upload);

  return (
    <FileRow
      title={name}
      icon={FILE_ICONS[upload.kind]}
      details={
        subtitle !== undefined && (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )
      }
      actions={
        <>
          {failure && (
            <IconButton
              variant="tonal"
              icon={RotateCw}
              label={t('files.upload.retry', { name })}
              onPress={() => void transfers.retryUpload(id)}
            />
          )}
          <IconButton
            variant="plain"
            icon={X}
            label={t('files.upload.cancel', { name })}
            onPress={() => onDiscard(upload)}
          />
        </>
      }
    >
      {failure && (
        <Text role="alert" variant="small" color="error">
          {getFailureText(t, failure)}
        </Text>
      )}
      {status !== 'failed' && (
        <TransferProgress
          status={status}
          transferredBytes={upload.sentBytes}
          totalBytes={upload.sizeBytes}
        />
      )}
    </FileRow>
  );
}
