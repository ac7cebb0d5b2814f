import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../domain/bookFiles';
import { useUploads } from '../../transfers/hooks';
import { useDownloadedGroups } from './useDownloadedGroups';

export function DownloadsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usedBytes } = useDownloadedGroups();
  const uploads = useUploads();
  const failedCount = uploads.filter(({ failure }) => failure).length;
  const uploadText =
    failedCount > 0
      ? t('files.upload.failedCount', { count: failedCount })
      : t('files.upload.count', { count: uploads.length });

  return (
    <ListRow
      icon={Download}
      title={t('files.downloads.title')}
      subtitle={uploads.length > 0 ? uploadText : undefined}
      value={usedBytes > 0 ? formatBytes(usedBytes) : undefined}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
