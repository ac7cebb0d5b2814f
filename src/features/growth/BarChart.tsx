import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  key: string;
  value: number;
  axisLabel: string;
  /** The text alternative: the period and its figure. */
  description: string;
  isCurrent: boolean;
  onPress: () => void;
}

/** Each column is a button of the chart's full height, so that a short bar is as easy to tap. */
export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <View style={styles.columns}>
      {bars.map(({ key, value, axisLabel, description, isCurrent, onPress }) => {
        const textColor = isCurrent ? 'text' : 'textSecondary';
        const heightStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
        };
        return (
          <Touchable
            key={key}
            aria-label={description}
            accessibilityHint={t('growth.barHint')}
            onPress={onPress}
            style={styles.column}
          >
            <Text variant="mono" color={textColor} allowFontScaling={false} style={styles.label}>
              {value}
            </Text>
            <View
              style={[
                styles.bar,
                value === 0 && styles.emptyBar,
                isCurrent && styles.currentBar,
                heightStyle,
              ]}
            />
            <Text variant="mono" color={textColor} allowFontScaling={false} style={styles.label}>
              {axisLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  columns: {
    height: MAX_BAR_HEIGHT + 2 * (typography.mono.lineHeight + spacing.xs),
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
  },
  column: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: {
    height: typography.mono.lineHeight,
    marginHorizontal: -spacing.md,
    fontSize: 11,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  bar: { borderRadius: radii.cover - 1, backgroundColor: colors.accentMuted },
  emptyBar: { backgroundColor: colors.track },
  currentBar: { backgroundColor: colors.accent },
}));
