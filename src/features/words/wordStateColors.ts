import type { WordState } from '../../domain/savedWords';
import type { ColorName } from '../../theme/colors';

export const wordStateColors: Record<WordState, ColorName> = {
  new: 'accentText',
  learning: 'warning',
  known: 'success',
};
