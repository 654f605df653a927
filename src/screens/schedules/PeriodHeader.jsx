import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';

/** `children` between the buttons that step one `periodName` back and forward. */
export const PeriodHeader = ({ periodName, onStep, children }) => (
  <View className="flex-row items-center justify-between px-1.5">
    <IconButton
      icon="chevron-left"
      label={`Previous ${periodName}`}
      color="muted"
      onPress={() => onStep(-1)}
    />
    {children}
    <IconButton
      icon="chevron-right"
      label={`Next ${periodName}`}
      color="muted"
      onPress={() => onStep(1)}
    />
  </View>
);
