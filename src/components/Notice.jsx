import { View } from 'react-native';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message. `action` is `{ label, onPress }`. */
export const Notice = ({ message, tone = 'info', icon = 'info-outline', action }) => (
  <View
    role={tone === 'danger' ? 'alert' : 'status'}
    className={`min-h-11 flex-row items-center gap-2 rounded-control px-3 ${TONE_FILL_CLASSES[tone]}`}
  >
    <Icon name={icon} size={18} color={`on-${tone}`} />
    <Text variant="caption" color={`on-${tone}`} className="flex-1 py-2">
      {message}
    </Text>
    {action && (
      <Touchable onPress={action.onPress} className="min-h-11 min-w-11 items-end justify-center">
        <Text variant="label" color={`on-${tone}`}>
          {action.label}
        </Text>
      </Touchable>
    )}
  </View>
);
