import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A `CellRendererComponent`. FlashList throws on a layout event that arrives after its row's removal. */
export const ListCell = ({ ref, style, onLayout, children }) => {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return (
    <View ref={ref} style={style} onLayout={event => isMountedRef.current && onLayout(event)}>
      {children}
    </View>
  );
};
