import type { ReadingState } from '../api/types';

export interface EpubPosition {
  /** Null if the position was saved in a file that has since been replaced. */
  cfi: string | null;
  percentage: number;
}

export function getSavedPosition(state: ReadingState, fileId: string): EpubPosition | null {
  if (state.epub_pct === null) return null;
  return { cfi: state.epub_file_id === fileId ? state.epub_cfi : null, percentage: state.epub_pct };
}
