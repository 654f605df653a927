import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../theme/colors';

const HOLE_CENTERS = [
  [35, 19],
  [44, 28],
  [35, 37],
  [26, 28],
];

/** A film reel that forms the bowl of a P. */
export const Logo = ({ size = 64 }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Rect width="64" height="64" rx="15" fill={FIXED_COLORS['tile-blue']} />
    <Circle cx="35" cy="28" r="16" fill={FIXED_COLORS.white} />
    <Path d="M19 28h6v22a3 3 0 0 1-6 0z" fill={FIXED_COLORS.white} />
    {HOLE_CENTERS.map(([x, y]) => (
      <Circle key={`${x},${y}`} cx={x} cy={y} r="3.6" fill={FIXED_COLORS['tile-blue']} />
    ))}
    <Circle cx="35" cy="28" r="1.6" fill={FIXED_COLORS['tile-blue']} />
  </Svg>
);
