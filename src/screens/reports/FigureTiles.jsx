import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** `figures` are `{ label, value, caption, tone? }`. With `onPress`, each is a button. */
export const FigureTiles = ({ figures, onPress }) => (
  <View className="flex-row flex-wrap gap-3">
    {figures.map(figure => (
      <Card
        key={figure.label}
        className="grow basis-[40%] gap-0.5 p-3.5"
        onPress={onPress && (() => onPress(figure))}
      >
        <View className="flex-row items-start">
          <Text variant="caption" color="muted" className="flex-1">
            {figure.label}
          </Text>
          {onPress && <Icon name="chevron-right" size={18} color="muted" />}
        </View>
        <Text variant="title" color={figure.tone ? `on-${figure.tone}` : 'text'}>
          {figure.value}
        </Text>
        <Text variant="small" color="muted">
          {figure.caption}
        </Text>
      </Card>
    ))}
  </View>
);
