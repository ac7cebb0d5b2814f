import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { Touchable } from '../../components/Touchable';
import type { ReviewFields } from '../../sync/actions/reviewActions';
import { createStyles } from '../../theme/createStyles';
import { RATINGS, RatingStar } from './RatingStars';

const STAR_SIZE = 32;

export function RatingField({ control }: { control: Control<ReviewFields> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'rating' });
  const label = t('reviews.rating.label');

  return (
    <Field label={label} error={fieldState.error && t('reviews.rating.required')}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('reviews.rating.stars', { count: rating })}
            aria-checked={rating === field.value}
            onPress={() => field.onChange(rating)}
            style={styles.target}
          >
            <RatingStar size={STAR_SIZE} fillRatio={rating <= field.value ? 1 : 0} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  target: {
    width: sizes.field,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
