import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const LARGE_FONT_SCALE = 1.5;

/** True from `LARGE_FONT_SCALE` on, where row layouts become column layouts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
