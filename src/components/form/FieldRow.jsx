import { Children } from 'react';
import { View } from 'react-native';

/** Fields side by side, or stacked where the screen is too narrow for them. */
export const FieldRow = ({ children }) => (
  <View className="flex-row flex-wrap gap-x-3 gap-y-5">
    {Children.toArray(children).map(child => (
      <View key={child.key} className="min-w-[136px] flex-1">
        {child}
      </View>
    ))}
  </View>
);
