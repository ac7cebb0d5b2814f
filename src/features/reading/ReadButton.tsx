import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReadingState } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { WriteStatusPill } from '../sync/WriteStatusPill';

/** Opens the reader, and shows the member's progress. */
export function ReadButton({ state }: { state: ReadingState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unsyncedWrite = useUnsyncedWriteLookup()('reading_states', state.id);
  const progressText =
    state.status === 'want' && state.progress_pct === 0
      ? t('reading.progress.notStarted')
      : t('reading.progress.percent', { percent: state.progress_pct });

  return (
    <Touchable
      aria-label={t('reading.read')}
      aria-valuetext={progressText}
      onPress={() => navigation.navigate('Reader', { bookId: state.book_id })}
      style={styles.button}
    >
      <View style={styles.iconTile}>
        <Icon icon={BookOpen} size="lg" color="onAccent" />
      </View>
      <View style={styles.progress}>
        <View style={styles.row}>
          <Text variant="barTitle" color="onAccent" style={styles.label}>
            {t('reading.read')}
          </Text>
          <WriteStatusPill write={unsyncedWrite} />
          <Text variant="mono" color="onAccent">
            {progressText}
          </Text>
        </View>
        <ProgressBar
          percent={state.progress_pct}
          fillColor={colors.onAccent}
          style={styles.track}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.accent,
  },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.onAccentTrack,
  },
  progress: { flex: 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { backgroundColor: colors.onAccentTrack },
}));
