import { View } from 'react-native';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

/** One stop of a vertical timeline. Rows join without a gap. `date` may be null on a repeated day. */
export const TimelineRow = ({ date, tone = 'info', children }) => (
  <View className="flex-row">
    <View className="w-9 items-center pt-3">
      {date && (
        <>
          <Text variant="strong" maxFontSizeMultiplier={1.2}>
            {formatDatePattern(date, 'd')}
          </Text>
          <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
            {formatDatePattern(date, 'MMM').toUpperCase()}
          </Text>
        </>
      )}
    </View>
    <View className="w-7 items-center">
      <View className="absolute inset-y-0 w-0.5 bg-border" />
      <View
        className="mt-[18px] h-3 w-3 rounded-full"
        style={{ backgroundColor: useColors()[`on-${tone}`] }}
      />
    </View>
    <View className="flex-1 pb-3">{children}</View>
  </View>
);
