import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { Book } from '../../api/types';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { countCompletions } from '../../domain/growth';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { getMemberColor } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from '../books/BookCover';

const CONFETTI_WIDTH = 280;
const CONFETTI_HEIGHT = 200;
const CONFETTI_COUNT = 28;

/** Two rings of pieces around the centre, with the outer ring on every second piece. */
const confettiTransforms = Array.from({ length: CONFETTI_COUNT }, (_, index) => {
  const angle = (index / CONFETTI_COUNT) * 2 * Math.PI;
  const radiusRatio = index % 2 === 0 ? 0.46 : 0.33;
  const x = CONFETTI_WIDTH * (0.5 + radiusRatio * Math.cos(angle));
  const y = CONFETTI_HEIGHT * (0.5 + radiusRatio * Math.sin(angle));
  return `translate(${x} ${y}) rotate(${index * 67})`;
});

/** Confetti bursts from behind the cover. Reanimated shows it at rest under reduce motion. */
export function FinishCelebration({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const completions = useSnapshot().tables.book_completions;
  const finishedCount = countCompletions(completions.values(), useCurrentMemberId());
  const scale = useSharedValue(0.2);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(t('reading.celebration.title'));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.6 }));
  }, [scale]);

  return (
    <View style={styles.celebration}>
      <View aria-hidden style={styles.illustration}>
        <Animated.View style={[styles.confetti, burstStyle]}>
          <Svg width={CONFETTI_WIDTH} height={CONFETTI_HEIGHT}>
            {confettiTransforms.map((transform, index) => (
              <Rect
                key={transform}
                width={index % 3 === 0 ? 5 : 11}
                height={5}
                rx={2.5}
                fill={getMemberColor(index)}
                transform={transform}
              />
            ))}
          </Svg>
        </Animated.View>
        <BookCover bookId={book.id} title={book.title} width={104} />
      </View>
      <Text variant="barTitle" isCentered numberOfLines={3}>
        {book.title}
      </Text>
      <Text color="textSecondary" isCentered>
        {t('reading.celebration.message', { count: finishedCount })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { gap: spacing.xs },
  illustration: {
    height: CONFETTI_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  confetti: { position: 'absolute' },
}));
