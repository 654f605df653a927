import { vars } from 'nativewind';
import { StatusBar, View } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useIsDark } from './useColors';

function createVariables(colors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])),
  );
}

const LIGHT_VARIABLES = createVariables(LIGHT_COLORS);
const DARK_VARIABLES = createVariables(DARK_COLORS);

/** Defines the CSS variables behind the Tailwind colours, following the system's colour scheme. */
export const ThemeProvider = ({ children }) => {
  const isDark = useIsDark();
  return (
    <View className="flex-1" style={isDark ? DARK_VARIABLES : LIGHT_VARIABLES}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background">{children}</View>
    </View>
  );
};
