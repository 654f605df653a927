import { View } from 'react-native';

const MIN_OPACITY = 0.25;

const Cell = ({ intensity }) => {
  if (intensity === null) {
    return <View className="aspect-square" />;
  }
  if (intensity === 0) {
    return <View className="aspect-square rounded-[3px] bg-border" />;
  }
  const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * Math.min(1, intensity);
  return <View className="aspect-square rounded-[3px] bg-on-success" style={{ opacity }} />;
};

/** `columns` are lists of intensities from 0 to 1, or null for a blank. `label` states what they show. */
export const Heatmap = ({ columns, label }) => (
  <View accessible role="img" aria-label={label} className="flex-row gap-[3px]">
    {columns.map((intensities, columnIndex) => (
      <View key={columnIndex} className="flex-1 gap-[3px]">
        {intensities.map((intensity, rowIndex) => (
          <Cell key={rowIndex} intensity={intensity} />
        ))}
      </View>
    ))}
  </View>
);
