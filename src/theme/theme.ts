import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { iconSizes, opacities, radii, sizes, spacing } from './tokens';
import { typography } from './typography';

const tokens = { spacing, radii, sizes, iconSizes, opacities, typography };

export type Theme = typeof tokens & { scheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...tokens, scheme: 'light', colors: colorsByScheme.light },
  dark: { ...tokens, scheme: 'dark', colors: colorsByScheme.dark },
};
