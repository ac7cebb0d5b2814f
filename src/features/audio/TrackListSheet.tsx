import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioTrack, Book } from '../../api/types';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration, TRACK_KINDS } from '../../domain/tracks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { useDownload } from '../../transfers/hooks';
import { MemberAvatar } from '../family/MemberAvatar';
import { DownloadButton } from '../files/DownloadButton';
import { useNarratorName } from './useNarratorName';

interface TrackRowProps {
  track: AudioTrack;
  trackNumber: number;
  isCurrent: boolean;
  onSelect: (track: AudioTrack) => void;
}

function TrackRow({ track, trackNumber, isCurrent, onSelect }: TrackRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getNarratorName = useNarratorName();
  const isNarration = track.kind === 'narration';
  const details = [
    formatDuration(track.duration_seconds),
    isNarration && getNarratorName(track),
    useDownload(track.id).status === 'ready' && t('audio.player.downloaded'),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        onPress={() => onSelect(track)}
        style={styles.track}
      >
        <View aria-hidden style={[styles.marker, isCurrent && styles.currentMarker]}>
          {isCurrent && <Icon icon={AudioLines} size="sm" color="onAccent" />}
          {!isCurrent && isNarration && <MemberAvatar memberId={track.added_by_id} size={32} />}
          {!isCurrent && !isNarration && (
            <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
              {trackNumber}
            </Text>
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle" color={isCurrent ? 'accentText' : 'text'} numberOfLines={2}>
            {track.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <DownloadButton files={[track]} name={track.title} />
    </View>
  );
}

interface TrackListSheetProps extends SheetControlProps {
  book: Book;
  tracks: readonly AudioTrack[];
  currentTrackId: string;
  onSelect: (track: AudioTrack) => void;
  onRecord: () => void;
}

export function TrackListSheet({
  book,
  tracks,
  currentTrackId,
  onSelect,
  onRecord,
  ...sheetProps
}: TrackListSheetProps): ReactElement {
  const { t } = useTranslation();
  const groups = TRACK_KINDS.map((kind) => ({
    kind,
    playlist: tracks.filter((track) => track.kind === kind),
  })).filter(({ playlist }) => playlist.length > 0);

  return (
    <Sheet
      {...sheetProps}
      title={t('audio.tracks.title')}
      subtitle={book.title}
      footer={
        <Button variant="raised" icon={Mic} label={t('audio.recorder.title')} onPress={onRecord} />
      }
    >
      {groups.map(({ kind, playlist }) => (
        <ListGroup key={kind} caption={t(`audio.tracks.${kind}`)}>
          {playlist.map((track, index) => (
            <TrackRow
              key={track.id}
              track={track}
              trackNumber={index + 1}
              isCurrent={track.id === currentTrackId}
              onSelect={onSelect}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  track: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  currentMarker: { backgroundColor: colors.accent },
  texts: { flex: 1, gap: spacing.xxs },
}));
