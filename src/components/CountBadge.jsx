import { View } from 'react-native';
import { Text } from './Text';

export const CountBadge = ({ count }) => (
  <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1">
    <Text variant="tag" color="on-primary" maxFontSizeMultiplier={1.2}>
      {count > 99 ? '99+' : count}
    </Text>
  </View>
);
