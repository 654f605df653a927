import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

const STROKE_WIDTH = 6;

export const ProgressRing = ({ percent, label, size = 56 }) => {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={`${(circumference * percent) / 100} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="label" allowFontScaling={false}>{`${percent}%`}</Text>
      </View>
    </View>
  );
};
