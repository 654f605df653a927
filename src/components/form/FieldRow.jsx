import { Children } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../theme/fontScale';

/** Fields side by side, or stacked where the screen is too narrow or the text too large for that. */
export const FieldRow = ({ children }) => {
  const widthClass = useIsLargeText() ? 'w-full' : 'min-w-[136px] flex-1';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-5">
      {Children.toArray(children).map(child => (
        <View key={child.key} className={widthClass}>
          {child}
        </View>
      ))}
    </View>
  );
};
