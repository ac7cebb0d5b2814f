import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '../../components/useSidePadding';
import { spacing } from '../../theme/tokens';

const MIN_COLUMN_COUNT = 3;
const TARGET_COLUMN_WIDTH = 145;
/** From this system font scale, three columns leave no room for a title. */
const LARGE_FONT_SCALE = 1.5;

export interface ShelfGrid {
  columnCount: number;
  columnGap: number;
  coverWidth: number;
}

export function useShelfGrid(): ShelfGrid {
  const contentWidth = useContentWidth(true);
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / TARGET_COLUMN_WIDTH));
  const columnCount = fontScale >= LARGE_FONT_SCALE ? fittingCount - 1 : fittingCount;
  const columnGap = columnCount > MIN_COLUMN_COUNT ? spacing.xl : spacing.md;
  const coverWidth = (contentWidth - columnGap * (columnCount - 1)) / columnCount;
  return { columnCount, columnGap, coverWidth };
}
