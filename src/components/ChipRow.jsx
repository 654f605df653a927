import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';

/** A single choice among `options`, each `{ value, label }`, in a row that scrolls sideways. */
export const ChipRow = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  </View>
);
