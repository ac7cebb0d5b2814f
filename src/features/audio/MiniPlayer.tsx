import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FadeInView } from '../../components/FadeInView';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BookPlayer } from '../../playback/BookPlayer';
import { usePlaybackService } from '../../playback/hooks';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { BookCover } from '../books/BookCover';
import { PlayButton } from './PlayButton';
import { useTimeLeftText } from './useTimeLeftText';

export const MINI_PLAYER_HEIGHT = 64;

export function MiniPlayer({ player }: { player: BookPlayer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const playbackService = usePlaybackService();
  const playback = useStore(player.store);
  const { bookId, track, seconds, status } = playback;
  const bookTitle = useSnapshot().tables.books.get(bookId)?.title ?? '';
  const timeLeftText = useTimeLeftText(playback);
  const hasFailed = status === 'failed';

  return (
    <FadeInView style={styles.bar}>
      <Touchable
        aria-label={t('audio.player.open', { title: track.title })}
        onPress={() => navigation.navigate('AudioPlayer', { bookId })}
        style={styles.summary}
      >
        <BookCover title={bookTitle} bookId={bookId} width={30} hasTitle={false} />
        <View style={styles.texts}>
          <Text variant="fieldLabel" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixed}>
            {track.title}
          </Text>
          <Text
            variant="mono"
            color={hasFailed ? 'error' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {hasFailed ? t('audio.failure.short') : timeLeftText}
          </Text>
        </View>
      </Touchable>
      <PlayButton
        size="small"
        status={status}
        onPlay={() => player.play()}
        onPause={() => player.pause()}
      />
      <IconButton
        variant="plain"
        icon={X}
        label={t('audio.player.stop')}
        onPress={() => void playbackService.stopPlayback()}
      />
      <ProgressBar
        percent={(seconds * 100) / Math.max(track.duration_seconds, 1)}
        style={styles.progress}
      />
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  progress: { position: 'absolute', left: radii.group, right: radii.group, bottom: 0, height: 2 },
}));
