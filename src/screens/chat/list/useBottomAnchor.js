import { useRef } from 'react';

// The list's known offset lags a few frames behind the keyboard's animation.
const END_TOLERANCE = 96;

/**
 * Returns the `onLayout` of the list's container. It keeps a list that shows its end there when the
 * keyboard or the composer takes some of its height.
 */
export function useBottomAnchor({ listRef, isListLoaded }) {
  const heightRef = useRef(0);
  return ({ nativeEvent: { layout } }) => {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = layout.height;
    if (list && isListLoaded && layout.height < previousHeight) {
      const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      if (list.getAbsoluteLastScrollOffset() + previousHeight >= contentHeight - END_TOLERANCE) {
        list.getNativeScrollRef().scrollToEnd({ animated: false });
      }
    }
  };
}
