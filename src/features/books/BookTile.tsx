import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book, ReadingState } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FileTables } from '../../domain/bookFiles';
import { listFileKinds } from '../../domain/bookFormat';
import { createStyles } from '../../theme/createStyles';
import { FILE_ICONS } from '../files/fileIcons';
import { formatStatus, getVisibleProgress, StatusLabel } from '../reading/StatusLabel';
import { BookCover } from './BookCover';

/** A narrower tile has room for the status but not its percentage. */
const MIN_PERCENTAGE_WIDTH = 100;

const syncMarkers = {
  pending: { icon: CloudUpload, color: 'warning' },
  failed: { icon: CircleAlert, color: 'error' },
} as const;

interface BookTileProps extends FileTables {
  book: Book;
  state: ReadingState | undefined;
  syncStatus: keyof typeof syncMarkers | undefined;
  width: number;
  /** Shifts the tile within its grid cell, which makes the gaps between columns. */
  offset: number;
  onOpen: (bookId: string) => void;
}

export const BookTile = memo(function BookTile({
  book,
  state,
  syncStatus,
  epub_files,
  audio_tracks,
  width,
  offset,
  onOpen,
}: BookTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = state?.status ?? 'want';
  const progress = getVisibleProgress(state);
  const labelParts = [book.title, formatStatus(t, status, progress)];
  if (syncStatus) labelParts.push(t(`sync.${syncStatus}`));
  const fileKinds = listFileKinds(book.id, { epub_files, audio_tracks });
  const positionStyle = { width, marginLeft: offset };

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      accessibilityHint={fileKinds.map((kind) => t(`files.kinds.${kind}`)).join(', ')}
      onPress={() => onOpen(book.id)}
      style={[styles.tile, positionStyle]}
    >
      <View>
        <BookCover bookId={book.id} title={book.title} width={width} progress={progress} />
        <View style={styles.markers}>
          {fileKinds.map((kind) => (
            <View key={kind} style={styles.marker}>
              <Icon icon={FILE_ICONS[kind]} size="xs" />
            </View>
          ))}
          {syncStatus && (
            <View style={styles.marker}>
              <Icon {...syncMarkers[syncStatus]} size="xs" />
            </View>
          )}
        </View>
      </View>
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {book.title}
      </Text>
      <StatusLabel status={status} progress={width < MIN_PERCENTAGE_WIDTH ? undefined : progress} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: { gap: spacing.xxs, marginBottom: spacing.lg },
  title: { marginTop: 6 },
  markers: {
    position: 'absolute',
    left: 0,
    right: 6,
    bottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  marker: { padding: 5, borderRadius: radii.round, backgroundColor: colors.card },
}));
