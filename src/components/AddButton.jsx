import { useContext } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { BottomInsetContext } from './Screen';
import { Touchable } from './Touchable';

/** The round button that floats over a list. `List` and `ScrollContent` leave room for it. */
export const AddButton = ({ label, icon = 'add', onPress }) => (
  <View className="absolute right-4" style={{ bottom: useContext(BottomInsetContext) + 16 }}>
    <Touchable
      label={label}
      onPress={onPress}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary shadow-lg"
    >
      <Icon name={icon} size={28} color="on-primary" />
    </Touchable>
  </View>
);
