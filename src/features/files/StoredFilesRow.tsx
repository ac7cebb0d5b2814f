import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { StoredFile } from '../../domain/bookFiles';
import { createStyles } from '../../theme/createStyles';
import { useDownloadSummary } from '../../transfers/hooks';
import { describeFiles } from './describeFiles';
import { DownloadProgress } from './DownloadProgress';
import { FileRow, type FileRowProps } from './FileRow';

interface StoredFilesRowProps extends FileRowProps {
  files: readonly StoredFile[];
  /** Precedes the size. */
  prefix?: string;
}

/** An EPUB, a track or several tracks, with their size and their state on this device. */
export function StoredFilesRow({
  files,
  prefix,
  details,
  children,
  ...rowProps
}: StoredFilesRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, readyCount } = useDownloadSummary(files);

  return (
    <FileRow
      {...rowProps}
      details={
        <>
          <Text variant="small" color="textSecondary" style={styles.text}>
            {[prefix, describeFiles(t, files)].filter(Boolean).join(' · ')}
          </Text>
          {status === 'ready' && (
            <View style={styles.ready}>
              <Icon icon={CircleCheck} size="xs" color="success" />
              <Text variant="small" color="success">
                {t('files.status.ready')}
              </Text>
            </View>
          )}
          {status === 'absent' && readyCount > 0 && (
            <Text variant="small" color="success">
              {t('files.status.partlyReady', { readyCount, totalCount: files.length })}
            </Text>
          )}
          {details}
        </>
      }
    >
      <DownloadProgress files={files} />
      {children}
    </FileRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  text: { flexShrink: 1 },
  ready: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
