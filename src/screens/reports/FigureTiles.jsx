import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

const MAX_NARROW_TITLE_LENGTH = 8;

const FigureValue = ({ figure: { value, tone } }) => {
  const isTooLong = useIsNarrowScreen() && value.length > MAX_NARROW_TITLE_LENGTH;
  return (
    <View className="min-h-[30px] justify-center">
      <Text variant={isTooLong ? 'heading' : 'title'} color={tone ? `on-${tone}` : 'text'}>
        {value}
      </Text>
    </View>
  );
};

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
        <FigureValue figure={figure} />
        <Text variant="small" color="muted">
          {figure.caption}
        </Text>
      </Card>
    ))}
  </View>
);
