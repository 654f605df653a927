import { View } from 'react-native';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Two `Tile`s a row. An odd last one takes the whole row. */
export const TileGrid = ({ children }) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
);

export const Tile = ({ title, subtitle, icon, tone, onPress }) => (
  <Card label={`${title}, ${subtitle}`} onPress={onPress} className="grow basis-[40%] gap-5 p-3.5">
    <IconTile icon={icon} tone={tone} />
    <View>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </View>
  </Card>
);
