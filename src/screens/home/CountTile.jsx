import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CardSurface } from '../../components/SharedView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLastKnownValue } from '../../store/home/useLastKnownValue';

const MAX_SHOWN_COUNT = 99;

/** `status` is that of the subscription behind `liveCount`. An unknown count shows as a dash. */
export const CountTile = ({ label, icon, color, routeName, liveCount, status }) => {
  const navigation = useNavigation();
  const count = useLastKnownValue(routeName, liveCount, status);
  return (
    <Touchable
      label={count === null ? label : `${label}: ${count}`}
      onPress={() => navigation.navigate(routeName)}
      className="min-h-[92px] flex-1 justify-between gap-2 py-3 pl-3 pr-1.5"
    >
      <CardSurface routeName={routeName} color={color} />
      <View className="flex-row items-center justify-between pr-1.5">
        <Text variant="figure" color="white" maxFontSizeMultiplier={1.2}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : (count ?? '–')}
        </Text>
        {count <= MAX_SHOWN_COUNT && <Icon name={icon} size={22} color="white" />}
      </View>
      <Text variant="label" color="white" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
};
