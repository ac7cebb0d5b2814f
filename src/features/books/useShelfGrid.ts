import { useIsLargeText } from '../../components/useIsLargeText';
import { useContentWidth } from '../../components/useSidePadding';
import { spacing } from '../../theme/tokens';

const MIN_COLUMN_COUNT = 3;
const TARGET_COLUMN_WIDTH = 145;

export interface ShelfGrid {
  columnCount: number;
  columnGap: number;
  coverWidth: number;
}

export function useShelfGrid(): ShelfGrid {
  const contentWidth = useContentWidth(true);
  const isLargeText = useIsLargeText();
  const fittingCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / TARGET_COLUMN_WIDTH));
  const columnCount = isLargeText ? fittingCount - 1 : fittingCount;
  const columnGap = columnCount > MIN_COLUMN_COUNT ? spacing.xl : spacing.md;
  const coverWidth = (contentWidth - columnGap * (columnCount - 1)) / columnCount;
  return { columnCount, columnGap, coverWidth };
}
