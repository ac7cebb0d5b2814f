import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a shape of its own, which dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyles(({ opacities }) => ({
  pressed: { opacity: opacities.pressed },
}));
