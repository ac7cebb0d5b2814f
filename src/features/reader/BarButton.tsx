import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { iconSizes } from '../../theme/tokens';

interface BarButtonProps {
  icon: LucideIcon;
  label: string;
  color: string;
  onPress: () => void;
}

/** An icon button in a colour of the reader theme. */
export function BarButton({ icon: Glyph, label, color, onPress }: BarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph aria-hidden size={iconSizes.xl} color={color} strokeWidth={1.9} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
