import { View } from 'react-native';
import { useIsLargeText } from '../theme/fontScale';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Two `Tile`s a row, or one with large text. An odd last one takes the whole row. */
export const TileGrid = ({ children }) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
);

export const Tile = ({ title, subtitle, icon, tone, onPress }) => (
  <Card
    label={`${title}, ${subtitle}`}
    onPress={onPress}
    className={`grow p-3.5 ${useIsLargeText() ? 'basis-full gap-2' : 'basis-[40%] gap-5'}`}
  >
    <IconTile icon={icon} tone={tone} />
    <View>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </View>
  </Card>
);
