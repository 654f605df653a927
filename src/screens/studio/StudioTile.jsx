import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

export const StudioTile = ({ title, subtitle, icon, tone, routeName }) => {
  const navigation = useNavigation();
  return (
    <View className="w-1/2 p-1.5">
      <Card
        label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-[124px] grow gap-5 p-3.5"
      >
        <IconTile icon={icon} tone={tone} />
        <View>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
      </Card>
    </View>
  );
};
