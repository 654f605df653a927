import { Text as NativeText } from 'react-native';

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

/** `className` is for layout. Size, weight and colour come from `variant` and `color`. */
export const Text = ({ variant = 'body', color = 'text', className = '', ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    {...props}
  />
);
