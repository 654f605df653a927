import { View } from 'react-native';
import { Text } from '../Text';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 3;
const LABELS_HEIGHT = 44;

/**
 * Vertical bars, each `{ id, label, value, valueText, accessibilityLabel, isHighlighted? }`.
 * The scale reaches at least `minScaleValue`, so that a small value alone does not fill the chart.
 */
export const BarChart = ({ bars, minScaleValue = 1 }) => {
  const maxValue = Math.max(minScaleValue, ...bars.map(bar => bar.value));
  return (
    <View
      className="flex-row items-end gap-2.5"
      style={{ minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT }}
    >
      {bars.map(({ id, label, value, valueText, accessibilityLabel, isHighlighted }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={accessibilityLabel}
          className="flex-1 gap-1"
        >
          {value > 0 && (
            <Text
              variant="small"
              color="muted"
              maxFontSizeMultiplier={1.1}
              className="-mx-1 text-center"
            >
              {valueText}
            </Text>
          )}
          <View
            className={`rounded-md ${value > 0 ? 'bg-primary' : 'bg-border'}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
          />
          <Text
            variant={isHighlighted ? 'tag' : 'small'}
            color={isHighlighted ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};
