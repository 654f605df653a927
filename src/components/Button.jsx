import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { containerClass: 'min-h-12 bg-primary px-5', color: 'on-primary' },
  secondary: { containerClass: 'min-h-12 border border-border bg-surface px-5', color: 'text' },
  danger: { containerClass: 'min-h-12 bg-danger px-5', color: 'on-danger' },
  link: { containerClass: 'min-h-11 min-w-11', color: 'primary' },
};

export const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  className = '',
  onPress,
}) => {
  const { containerClass, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${containerClass} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === 'link' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
};
