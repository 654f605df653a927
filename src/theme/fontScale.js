import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const LARGE_FONT_SCALE = 1.5;

/** With the phone's text size at `LARGE_FONT_SCALE` or more, what stands side by side is stacked. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
