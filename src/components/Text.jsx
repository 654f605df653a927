import { PixelRatio, Text as NativeText } from 'react-native';
import { LARGE_FONT_SCALE, MAX_FONT_SCALE } from '../theme/fontScale';

const VARIANT_CLASSES = {
  display: 'font-serif text-[30px] leading-[40px]',
  title: 'font-serif text-[22px] leading-[30px]',
  figure: 'text-[30px] font-bold leading-[36px]',
  heading: 'text-[16px] font-semibold leading-[22px]',
  strong: 'text-[15px] font-semibold leading-[21px]',
  body: 'text-[15px] leading-[21px]',
  label: 'text-[13px] font-semibold leading-[18px]',
  caption: 'text-[13px] leading-[18px]',
  tag: 'text-[12px] font-semibold leading-[16px]',
  small: 'text-[12px] leading-[16px]',
};

// As in the platforms' own type scales, text that is already large grows less.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5, figure: 1.3 };

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  background: 'text-background',
  white: 'text-white',
  'on-primary': 'text-on-primary',
  'on-neutral': 'text-on-neutral',
  'on-info': 'text-on-info',
  'on-review': 'text-on-review',
  'on-success': 'text-on-success',
  'on-warning': 'text-on-warning',
  'on-danger': 'text-on-danger',
};

/** Large text gets twice the lines, so that truncation leaves about the same words. */
function scaleLineCount(lineCount, maxFontScale) {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return fontScale >= LARGE_FONT_SCALE ? lineCount * 2 : lineCount;
}

/** `className` is for layout. Size, weight and colour come from `variant` and `color`. */
export const Text = ({
  variant = 'body',
  color = 'text',
  className = '',
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  numberOfLines,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={maxFontSizeMultiplier}
    numberOfLines={numberOfLines && scaleLineCount(numberOfLines, maxFontSizeMultiplier)}
    className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    {...props}
  />
);
