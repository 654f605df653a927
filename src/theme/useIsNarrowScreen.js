import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** On a narrow screen, decoration gives its width to the text. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
