import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { useColors } from '../theme/useColors';

/** Decorative: the control or text beside it carries the meaning. `color` is a theme token. */
export const Icon = ({ name, size = 24, color = 'text' }) => (
  <MaterialIcons name={name} size={size} color={useColors()[color]} aria-hidden />
);
