import { View } from 'react-native';
import { Logo } from '../../components/Logo';

export const LaunchScreen = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Opening Postreel"
    className="flex-1 items-center justify-center"
  >
    <Logo size={96} />
  </View>
);
