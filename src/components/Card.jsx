import { View } from 'react-native';
import { Touchable } from './Touchable';

const CARD_CLASS = 'rounded-card border border-border bg-surface';

/** The caller adds padding. With `onPress` the whole card is one button. */
export const Card = ({ className = '', onPress, ...props }) =>
  onPress ? (
    <Touchable onPress={onPress} className={`${CARD_CLASS} ${className}`} {...props} />
  ) : (
    <View className={`${CARD_CLASS} ${className}`} {...props} />
  );
