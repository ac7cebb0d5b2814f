import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  /** Imported on its own, as in `lucide-react-native/icons/plus`. */
  icon: LucideIcon;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors, iconSizes } = useTheme();
  return <Glyph aria-hidden size={iconSizes[size]} color={colors[color]} strokeWidth={1.9} />;
}
