import { Pressable } from 'react-native';

/** The base of every control: it has a role, and dims while pressed or disabled. */
export const Touchable = ({
  role = 'button',
  label,
  isDisabled = false,
  className = '',
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    className={`active:opacity-60 ${isDisabled ? 'opacity-50' : ''} ${className}`}
    {...props}
  />
);
