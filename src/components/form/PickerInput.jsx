import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getInputClass } from './Field';

/** Looks like an input and opens a picker. With `onClear`, a chosen value can be removed. */
export const PickerInput = ({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'expand-more',
  error,
  onPress,
  onClear,
}) => {
  const canClear = Boolean(onClear && valueText);
  return (
    <View className={`flex-row items-center ${getInputClass(error)}`}>
      <Touchable
        label={`${label}: ${valueText || placeholder}`}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3.5 pr-2.5"
      >
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={2} className="flex-1">
          {valueText || placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={20} color="muted" />}
      </Touchable>
      {canClear && (
        <IconButton icon="close" label={`Clear ${label}`} color="muted" onPress={onClear} />
      )}
    </View>
  );
};
