import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { maxFontScales } from '../theme/typography';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorName;
}

export function Pill({ label, color = 'textSecondary' }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text
        variant="pill"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.title}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
}));
