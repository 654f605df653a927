import { View } from 'react-native';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { Icon } from './Icon';

export const IconTile = ({ icon, tone = 'info', isRound = false }) => (
  <View
    className={`h-9 w-9 items-center justify-center ${isRound ? 'rounded-full' : 'rounded-control'} ${TONE_FILL_CLASSES[tone]}`}
  >
    <Icon name={icon} size={20} color={`on-${tone}`} />
  </View>
);
