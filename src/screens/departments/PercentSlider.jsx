import Slider from '@react-native-community/slider';
import { useColors } from '../../theme/useColors';

const SLIDER_STYLE = { height: 44 };

export const PercentSlider = ({ label, percent, onChange, onComplete }) => {
  const colors = useColors();
  return (
    <Slider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      minimumValue={0}
      maximumValue={100}
      step={5}
      value={percent}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={SLIDER_STYLE}
      onValueChange={onChange}
      onSlidingComplete={onComplete}
    />
  );
};
