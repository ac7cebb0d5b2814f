import { create } from 'zustand';

const useFooterHeightStore = create<Record<string, number>>(() => ({}));

export function setFooterHeight(footerId: string, height: number): void {
  useFooterHeightStore.setState({ [footerId]: height });
}

export function removeFooterHeight(footerId: string): void {
  const heights = { ...useFooterHeightStore.getState() };
  delete heights[footerId];
  useFooterHeightStore.setState(heights, true);
}

/** The height of the tallest mounted screen footer, or 0 without one. */
export function useMaxFooterHeight(): number {
  return useFooterHeightStore((heights) => Math.max(0, ...Object.values(heights)));
}
