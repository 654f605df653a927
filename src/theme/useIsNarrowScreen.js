import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True if the window's width, divided by `fontScale`, is below `MIN_REGULAR_WIDTH`. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}
