import { useIsFocused } from '@react-navigation/native';
import { SharedTransitionBoundary } from 'react-native-reanimated';

export const TransitionBoundary = ({ children }) => (
  <SharedTransitionBoundary isActive={useIsFocused()}>{children}</SharedTransitionBoundary>
);
