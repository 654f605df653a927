import { View } from 'react-native';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export const Pill = ({ label, tone = 'neutral', icon }) => (
  <View
    className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${TONE_FILL_CLASSES[tone]}`}
  >
    {icon && <Icon name={icon} size={14} color={`on-${tone}`} />}
    <Text variant="tag" color={`on-${tone}`} numberOfLines={1}>
      {label}
    </Text>
  </View>
);
