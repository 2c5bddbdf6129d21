import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.35;

/** Returns true at font scales where side-by-side text must be stacked to fit. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
