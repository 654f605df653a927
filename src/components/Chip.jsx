import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` in a single choice, `checkbox` in a multiple one, or `button`. */
export const Chip = ({ label, icon, role = 'radio', isSelected = false, onPress }) => {
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={`flex-row items-center gap-1 rounded-full border px-3.5 py-[7px] ${isSelected ? 'border-text bg-text' : 'border-border bg-surface'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
};
