import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getElapsedMs, type ReadingTimer } from '../../domain/readingTimer';
import { formatDuration } from '../../domain/tracks';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from '../books/BookCover';
import { useNow } from './useNow';

function ElapsedTime({ timer }: { timer: ReadingTimer }): ReactElement {
  const now = useNow();
  return (
    <Text
      role="timer"
      variant="code"
      color={timer.runningSinceMs === null ? 'textSecondary' : 'text'}
    >
      {formatDuration(getElapsedMs(timer, now) / 1000)}
    </Text>
  );
}

interface TimerCardProps {
  book: Book;
  timer: ReadingTimer;
  onPause: () => void;
  onResume: () => void;
  onStop: () => void;
  onDiscard: () => void;
}

export function TimerCard({
  book,
  timer,
  onPause,
  onResume,
  onStop,
  onDiscard,
}: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRunning = timer.runningSinceMs !== null;

  return (
    <Card testID="reading-timer" style={[styles.card, isRunning && styles.running]}>
      <View style={styles.summary}>
        <BookCover title={book.title} bookId={book.id} width={32} />
        <View style={styles.texts}>
          <Text variant="caption" color={isRunning ? 'accentText' : 'textSecondary'}>
            {isRunning ? t('children.timer.running') : t('children.timer.paused')}
          </Text>
          <Text variant="cardTitle" numberOfLines={1}>
            {book.title}
          </Text>
        </View>
        <ElapsedTime timer={timer} />
      </View>
      <View style={styles.controls}>
        <IconButton icon={Trash} label={t('children.timer.discard')} onPress={onDiscard} />
        <IconButton
          variant="tonal"
          icon={isRunning ? Pause : Play}
          label={isRunning ? t('children.timer.pause') : t('children.timer.resume')}
          onPress={isRunning ? onPause : onResume}
        />
        <Button
          size="medium"
          label={t('children.timer.stop')}
          onPress={onStop}
          style={styles.stopButton}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.group },
  running: { borderColor: colors.accent },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, minWidth: 112, gap: spacing.xs },
  stopButton: { flex: 1 },
}));
