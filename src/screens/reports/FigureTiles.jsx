import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { useIsLargeText } from '../../theme/fontScale';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

const MAX_NARROW_TITLE_LENGTH = 8;

const FigureTile = ({ figure, onPress }) => {
  const { label, value, caption, tone } = figure;
  const isLargeText = useIsLargeText();
  const isTooLong = useIsNarrowScreen() && value.length > MAX_NARROW_TITLE_LENGTH;
  return (
    <Card
      className={`grow gap-0.5 p-3.5 ${isLargeText ? 'basis-full' : 'basis-[40%]'}`}
      onPress={onPress && (() => onPress(figure))}
    >
      <View className="flex-row items-start">
        <Text variant="caption" color="muted" className="flex-1">
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color="muted" />}
      </View>
      <View className="min-h-[30px] justify-center">
        <Text variant={isTooLong ? 'heading' : 'title'} color={tone ? `on-${tone}` : 'text'}>
          {value}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {caption}
      </Text>
    </Card>
  );
};

/** `figures` are `{ label, value, caption, tone? }`. With `onPress`, each is a button. */
export const FigureTiles = ({ figures, onPress }) => (
  <TileGrid>
    {figures.map(figure => (
      <FigureTile key={figure.label} figure={figure} onPress={onPress} />
    ))}
  </TileGrid>
);
