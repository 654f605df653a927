import { useColorScheme } from 'react-native';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from './colors';

const PALETTES = {
  light: { ...LIGHT_COLORS, ...FIXED_COLORS },
  dark: { ...DARK_COLORS, ...FIXED_COLORS },
};

export function useIsDark() {
  return useColorScheme() === 'dark';
}

/** Token values, for the props that take a colour instead of a class. */
export function useColors() {
  return useIsDark() ? PALETTES.dark : PALETTES.light;
}
