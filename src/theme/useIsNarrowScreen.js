import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** On a screen that is narrow for its text size, decoration gives its width to the text. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}
