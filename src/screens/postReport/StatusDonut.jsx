import { View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/useColors';
import { BlockCard } from '../reports/BlockCard';

const CHART_SIZE = 132;

/** Counts by status. `counts` is `{ segments, totalCount, overdueCount }`. */
export const StatusDonut = ({ title, counts, onOpen, onOpenOverdue }) => {
  const colors = useColors();
  const { segments, totalCount, overdueCount } = counts;
  const slices = segments.map(({ label, count, tone }) => ({
    label,
    count,
    color: tone === 'neutral' ? colors.border : colors[`on-${tone}`],
  }));
  const action = { label: 'See all', accessibilityLabel: `Open ${title}`, onPress: onOpen };
  return (
    <BlockCard title={title} action={action}>
      <View className="flex-row items-center gap-3">
        <View aria-hidden>
          <DonutChart
            data={slices}
            valueKey="count"
            labelKey="label"
            colorKey="color"
            width={CHART_SIZE}
            height={CHART_SIZE}
            innerRadiusRatio={0.7}
            legend={false}
            theme={{ background: colors.surface, plotBackground: colors.surface }}
            sliceSeparator={{ visible: true, color: colors.surface, width: 2 }}
            centerLabel={<Text variant="title">{totalCount}</Text>}
          />
        </View>
        <View className="flex-1 gap-1.5 py-2">
          {slices.map(({ label, count, color }) => (
            <View key={label} accessible className="flex-row items-center gap-2">
              <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
              <Text variant="caption" className="flex-1">
                {label}
              </Text>
              <Text variant="label">{count}</Text>
            </View>
          ))}
        </View>
      </View>
      {overdueCount > 0 && (
        <Touchable
          label={`${title}: ${overdueCount} overdue`}
          onPress={onOpenOverdue}
          className="min-h-11 flex-row items-center gap-2 border-t border-border"
        >
          <Icon name="error-outline" size={18} color="on-danger" />
          <Text variant="label" color="on-danger" className="flex-1">
            {`${overdueCount} overdue`}
          </Text>
          <Icon name="chevron-right" size={20} color="muted" />
        </Touchable>
      )}
    </BlockCard>
  );
};
