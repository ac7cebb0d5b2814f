import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { maxFontScales } from '../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `accent` switches between views; `tonal` picks a value. */
  variant?: 'accent' | 'tonal';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'accent',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedColor = variant === 'accent' ? 'onAccent' : 'text';

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles[variant]]}>
              <Text
                variant="label"
                color={isSelected ? selectedColor : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  // Each segment starts from its label's width, so that large text does not break inside a word.
  target: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.input - 3,
  },
  accent: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentTonal },
}));
