import { useEffect, useRef } from 'react';

// The list's known offset lags a few frames behind the keyboard's animation.
const END_TOLERANCE = 96;

/**
 * Keeps a list that shows its end there when the keyboard or the composer takes some of its height.
 * Returns the `onLayout` of the list's container, and the list's `onScroll` and `onContentSizeChange`.
 */
export function useBottomAnchor({ listRef, isListLoaded, canFollowEnd }) {
  const heightRef = useRef(0);
  const offsetRef = useRef(0);
  // FlashList follows new rows only after the scroll to the end is reported, which a message can
  // overtake. So the end is followed here, from that scroll until the next one upwards.
  const isAnchoredRef = useRef(false);
  const scrollToEnd = () => listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });

  useEffect(() => {
    isAnchoredRef.current = false;
  }, [isListLoaded, canFollowEnd]);

  function handleLayout({ nativeEvent: { layout } }) {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = layout.height;
    if (list && isListLoaded && layout.height < previousHeight) {
      const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      if (list.getAbsoluteLastScrollOffset() + previousHeight >= contentHeight - END_TOLERANCE) {
        isAnchoredRef.current = canFollowEnd;
        scrollToEnd();
      }
    }
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    isAnchoredRef.current &&= contentOffset.y >= offsetRef.current;
    offsetRef.current = contentOffset.y;
  }

  function handleContentSizeChange() {
    if (isAnchoredRef.current) {
      scrollToEnd();
    }
  }

  return { handleLayout, handleScroll, handleContentSizeChange };
}
