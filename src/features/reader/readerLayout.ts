import type { EdgeInsets } from 'react-native-safe-area-context';

import type { ReaderSettings } from '../../domain/readerSettings';
import { sizes, spacing } from '../../theme/tokens';

/** The height of the captions above and below the text. */
export const CAPTION_HEIGHT = 32;

const MAX_BAR_WIDTH = 520;
const BAR_BUTTONS_WIDTH = 4 * sizes.touchTarget + spacing.sm;
const BAR_LINE_HEIGHT_RATIO = 1.3;
/** The width of "100% · 12 min left" in the monospaced font, as a multiple of the font size. */
const PROGRESS_TEXT_WIDTH_EM = 10.8;

/** A `Top` or `Bottom` field is a distance from that edge of the screen. */
export interface ReaderLayout {
  safeTop: number;
  safeBottom: number;
  textTop: number;
  textBottom: number;
  barBottom: number;
  barWidth: number;
  barLineHeight: number;
  /** The bar's two lines of text fit between its buttons. Otherwise they go above its slider. */
  isSummaryInline: boolean;
}

/** With the default padding and offset, the text ends above the bar at any bar font size. */
export function calculateLayout(
  settings: ReaderSettings,
  insets: EdgeInsets,
  windowWidth: number,
): ReaderLayout {
  const safeTop = Math.max(insets.top, spacing.sm);
  const safeBottom = Math.max(insets.bottom, spacing.md);
  const barWidth = Math.min(windowWidth - 2 * spacing.md, MAX_BAR_WIDTH);
  const barLineHeight = Math.round(settings.barFontSize * BAR_LINE_HEIGHT_RATIO);
  const isSummaryInline =
    settings.barFontSize * PROGRESS_TEXT_WIDTH_EM <= barWidth - BAR_BUTTONS_WIDTH;
  const summaryHeight = 2 * barLineHeight;
  const barGrowth = isSummaryInline
    ? Math.max(summaryHeight - sizes.touchTarget, 0)
    : summaryHeight;
  return {
    safeTop,
    safeBottom,
    textTop: safeTop + CAPTION_HEIGHT + settings.padTop,
    textBottom: safeBottom + CAPTION_HEIGHT + barGrowth + settings.padBottom,
    barBottom: safeBottom + settings.barOffset,
    barWidth,
    barLineHeight,
    isSummaryInline,
  };
}
