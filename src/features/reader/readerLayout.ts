import type { EdgeInsets } from 'react-native-safe-area-context';

import type { ReaderSettings } from '../../domain/readerSettings';
import { spacing } from '../../theme/tokens';

/** The height of the captions above and below the text. */
export const CAPTION_HEIGHT = 32;

/** Distances from the screen's top and bottom edges. */
export interface ReaderLayout {
  safeTop: number;
  safeBottom: number;
  textTop: number;
  textBottom: number;
  barBottom: number;
}

export function calculateLayout(settings: ReaderSettings, insets: EdgeInsets): ReaderLayout {
  const safeTop = Math.max(insets.top, spacing.sm);
  const safeBottom = Math.max(insets.bottom, spacing.md);
  return {
    safeTop,
    safeBottom,
    textTop: safeTop + CAPTION_HEIGHT + settings.padTop,
    textBottom: safeBottom + CAPTION_HEIGHT + settings.padBottom,
    barBottom: safeBottom + settings.barOffset,
  };
}
