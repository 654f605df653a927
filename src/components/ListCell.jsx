import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A `CellRendererComponent`. FlashList throws on a layout event for an index that it no longer has,
 * so a late event goes to the cell's current `onLayout`, or nowhere once the cell is removed.
 */
export const ListCell = ({ ref, style, onLayout, children }) => {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
};
