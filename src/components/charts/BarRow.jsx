import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW_CLASS = 'min-h-11 justify-center gap-1.5 py-1.5';

/** A label and its value above a horizontal bar. `fraction` is 0 to 1; `color` is a colour value. */
export const BarRow = ({ label, valueText, fraction, color, onPress }) => {
  const colors = useColors();
  const barStyle = { width: `${fraction * 100}%`, backgroundColor: color ?? colors.primary };
  const Container = onPress ? Touchable : View;
  return (
    <Container className={ROW_CLASS} {...(onPress && { onPress })}>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full" style={barStyle} />
      </View>
    </Container>
  );
};
