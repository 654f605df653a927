import { Switch } from 'react-native';
import { useColors } from '../theme/useColors';
import { Row } from './Row';

export const SwitchRow = ({ title, subtitle, leading, value, isDisabled = false, onChange }) => {
  const colors = useColors();
  const trackColor = { false: colors.muted, true: colors.primary };
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={isDisabled}
          trackColor={trackColor}
          thumbColor={colors.white}
          onValueChange={onChange}
        />
      }
    />
  );
};
