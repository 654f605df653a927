import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts what is above it clear of the keyboard or the home indicator. It must end the screen. */
export const KeyboardSpacer = () => {
  const { bottom } = useSafeAreaInsets();
  // The library reports the height as a translation, so it is negative.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottom) }));
  return <Animated.View style={style} />;
};
