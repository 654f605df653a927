import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({
  icon,
  label,
  color = 'text',
  badgeCount = 0,
  isDisabled,
  onPress,
}) => (
  <Touchable
    label={label}
    isDisabled={isDisabled}
    onPress={onPress}
    className="h-11 w-11 items-center justify-center rounded-full"
  >
    <Icon name={icon} color={color} />
    {badgeCount > 0 && (
      <View className="absolute right-0 top-0.5">
        <CountBadge count={badgeCount} />
      </View>
    )}
  </Touchable>
);
