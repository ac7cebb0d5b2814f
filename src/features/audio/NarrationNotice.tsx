import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listNewNarrations } from '../../domain/narrations';
import { formatDuration } from '../../domain/tracks';
import { useListeningPreferences, usePlaybackService } from '../../playback/hooks';
import { useDevice } from '../../state/appServices';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MemberAvatar } from '../family/MemberAvatar';
import { useNarratorName } from './useNarratorName';
import { useOpenPlayer } from './useOpenPlayer';

/** Announces the latest new narration. The next one follows once it is played or dismissed. */
export function NarrationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { clock } = useDevice();
  const { tables } = useSnapshot();
  const { preferences } = usePlaybackService();
  const { seenTrackIds } = useListeningPreferences();
  const memberId = useCurrentMemberId();
  const getNarratorName = useNarratorName();
  const openPlayer = useOpenPlayer();
  const [track] = listNewNarrations(tables, { memberId, seenTrackIds, now: clock.getNow() });

  if (!track) return null;
  return (
    <View style={styles.notice}>
      <Touchable onPress={() => openPlayer(track.book_id, track.id)} style={styles.action}>
        <View aria-hidden>
          <MemberAvatar memberId={track.added_by_id} size={40} />
          <View style={styles.badge}>
            <Play size={9} color={colors.onAccent} fill={colors.onAccent} />
          </View>
        </View>
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {t('audio.notice.title', { name: getNarratorName(track) })}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {formatDuration(track.duration_seconds)} · {tables.books.get(track.book_id)?.title}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('audio.notice.dismiss', { title: track.title })}
        onPress={() => preferences.markTrackSeen(memberId, track.id)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.accentMuted,
    backgroundColor: colors.card,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
