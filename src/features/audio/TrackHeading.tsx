import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioTrack, Book } from '../../api/types';
import { Text } from '../../components/Text';
import { getPlaylist } from '../../domain/listening';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { MemberAvatar } from '../family/MemberAvatar';
import { useNarratorName } from './useNarratorName';

interface TrackHeadingProps {
  book: Book;
  track: AudioTrack;
  tracks: readonly AudioTrack[];
}

export function TrackHeading({ book, track, tracks }: TrackHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getNarratorName = useNarratorName();
  const playlist = getPlaylist(tracks, track);
  const isNarration = track.kind === 'narration';
  const credits = isNarration
    ? [t('audio.player.narratedBy', { name: getNarratorName(track) }), book.title]
    : [book.title, ...book.authors];

  return (
    <View style={styles.heading}>
      <Text variant="caption" color="accentText">
        {t(`audio.player.trackNumber.${track.kind}`, {
          number: playlist.findIndex(({ id }) => id === track.id) + 1,
          total: playlist.length,
        })}
      </Text>
      <Text
        role="heading"
        variant="detailTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.title}
      >
        {track.title}
      </Text>
      <View style={styles.credits}>
        {isNarration && <MemberAvatar memberId={track.added_by_id} size={22} />}
        <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.creditText}>
          {credits.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
  credits: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  creditText: { flex: 1 },
}));
