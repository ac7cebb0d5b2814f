import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RATING } from '../../domain/reviewForms';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSizes } from '../../theme/tokens';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** `fillRatio` is the filled part of the star's width, from 0 to 1. */
export function RatingStar({ fillRatio, size }: { fillRatio: number; size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const clipStyle = { width: size * fillRatio };
  const glyphStyle = { width: size };

  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.5}
        color={fillRatio > 0 ? colors.accentText : colors.placeholder}
      />
      <View style={[styles.clip, clipStyle]}>
        <View style={glyphStyle}>
          <Star size={size} strokeWidth={1.5} color={colors.accentText} fill={colors.accentText} />
        </View>
      </View>
    </View>
  );
}

interface RatingStarsProps {
  /** May be fractional. */
  rating: number;
  size?: number;
}

export function RatingStars({ rating, size = iconSizes.sm }: RatingStarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.rating.outOf', { rating })}
      style={styles.row}
    >
      {RATINGS.map((starRating) => (
        <RatingStar
          key={starRating}
          size={size}
          fillRatio={Math.min(1, Math.max(0, rating - starRating + 1))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignSelf: 'flex-start', gap: spacing.xxs },
  clip: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
}));
