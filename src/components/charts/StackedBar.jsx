import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

/** Shares of a whole with a legend. `segments` are `{ label, value, valueText, tone }`. */
export const StackedBar = ({ segments }) => {
  const colors = useColors();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const getFill = tone => ({
    backgroundColor: colors[tone === 'neutral' ? 'border' : `on-${tone}`],
  });
  return (
    <View className="gap-2.5">
      <View aria-hidden className="h-2 flex-row gap-0.5">
        {visibleSegments.map(({ label, value, tone }) => (
          <View
            key={label}
            className="min-w-2 rounded-full"
            style={[getFill(tone), { flex: value }]}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {visibleSegments.map(({ label, valueText, tone }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={getFill(tone)} />
            <Text variant="caption" color="muted">{`${label} ${valueText}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};
