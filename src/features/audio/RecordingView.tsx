import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../domain/tracks';
import { MIN_RECORDING_MS, type NarrationRecorder } from '../../playback/NarrationRecorder';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { LevelMeter } from './LevelMeter';
import { RecorderFrame } from './RecorderFrame';

const MAIN_ACTIONS = {
  idle: { icon: Mic, label: 'audio.recorder.start', method: 'startRecording' },
  recording: { icon: Pause, label: 'audio.recorder.pause', method: 'pauseRecording' },
  paused: { icon: Mic, label: 'audio.recorder.resume', method: 'resumeRecording' },
} as const;

interface RecordingViewProps {
  book: Book;
  recorder: NarrationRecorder;
  phase: keyof typeof MAIN_ACTIONS;
}

export function RecordingView({ book, recorder, phase }: RecordingViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, iconSizes } = useTheme();
  const { elapsedMs, levels, problem } = useStore(recorder.store);
  const { icon: Glyph, label, method } = MAIN_ACTIONS[phase];
  const isRecording = phase === 'recording';

  const footer = (
    <Button
      variant="raised"
      icon={Check}
      label={t('audio.recorder.stop')}
      isDisabled={elapsedMs < MIN_RECORDING_MS}
      onPress={() => recorder.stopRecording()}
    />
  );

  return (
    <RecorderFrame book={book} problem={problem} footer={footer}>
      <View style={styles.display}>
        <View style={styles.phase}>
          <View style={[styles.indicator, isRecording && styles.recordingIndicator]} />
          <Text
            aria-live="polite"
            variant="caption"
            color={isRecording ? 'error' : 'textSecondary'}
          >
            {t(`audio.recorder.phase.${phase}`)}
          </Text>
        </View>
        <Text role="timer" variant="code" allowFontScaling={false} style={styles.timer}>
          {formatDuration(Math.floor(elapsedMs / 1000))}
        </Text>
        <LevelMeter levels={levels} isActive={isRecording} />
        <Text variant="small" color="textSecondary" isCentered style={styles.hint}>
          {t(`audio.recorder.hint.${phase}`)}
        </Text>
      </View>
      <Touchable onPress={() => void recorder[method]()} style={styles.mainAction}>
        <View style={[styles.ring, isRecording && styles.recordingRing]}>
          <View style={[styles.disc, isRecording && styles.recordingDisc]}>
            <Glyph size={iconSizes.hero} color={colors.onAccent} />
          </View>
        </View>
        <Text variant="button">{t(label)}</Text>
      </Touchable>
    </RecorderFrame>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  phase: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  recordingIndicator: { backgroundColor: colors.error },
  timer: { fontSize: 56, lineHeight: 66 },
  hint: { maxWidth: 280, minHeight: 36 },
  mainAction: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  ring: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.accentTonal },
  recordingRing: { backgroundColor: colors.errorTonal },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  recordingDisc: { backgroundColor: colors.dangerFill },
}));
