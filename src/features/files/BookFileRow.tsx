import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { isTrack, type StoredFile } from '../../domain/bookFiles';
import { useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useDownload } from '../../transfers/hooks';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';
import { getFileTitle } from './describeFiles';
import { DownloadButton } from './DownloadButton';
import { FILE_ICONS } from './fileIcons';
import { StoredFilesRow } from './StoredFilesRow';

interface BookFileRowProps {
  file: StoredFile;
  canEdit: boolean;
  trackNumber?: number;
  /** Who recorded a narration. */
  readerName?: string;
  /** Replaces the download and menu buttons. */
  actions?: ReactNode;
  onOpenMenu: (file: StoredFile) => void;
}

/** One EPUB or track on Book Files. */
export function BookFileRow({
  file,
  canEdit,
  trackNumber,
  readerName,
  actions,
  onOpenMenu,
}: BookFileRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const write = useUnsyncedWriteLookup()('audio_tracks', file.id);
  const hasMenu = useDownload(file.id).status !== 'absent' || canEdit;
  const name = getFileTitle(t, file);

  return (
    <StoredFilesRow
      files={[file]}
      title={name}
      prefix={readerName}
      icon={isTrack(file) ? undefined : FILE_ICONS.epub}
      leading={
        isTrack(file) && (
          <Text variant="mono" color="textSecondary" isCentered style={styles.number}>
            {trackNumber}
          </Text>
        )
      }
      details={<WriteStatusPill write={write} />}
      actions={
        actions ?? (
          <>
            <DownloadButton files={[file]} name={name} />
            {hasMenu && (
              <IconButton
                variant="plain"
                icon={Ellipsis}
                label={t('files.book.options', { name })}
                onPress={() => onOpenMenu(file)}
              />
            )}
          </>
        )
      }
    >
      <FailedWriteActions write={write} />
    </StoredFilesRow>
  );
}

const useStyles = createStyles(() => ({ number: { minWidth: 20 } }));
