import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/fontScale';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export const SearchInput = ({ label, value, onChangeText, ...props }) => (
  <View className="min-h-11 flex-row items-center gap-2 rounded-control border border-border bg-surface pl-3">
    <Icon name="search" size={20} color="muted" />
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={useColors().muted}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      maxLength={100}
      className="min-h-11 min-w-0 flex-1 text-[15px] text-text"
      {...props}
    />
    {value !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        color="muted"
        onPress={() => onChangeText('')}
      />
    )}
  </View>
);
