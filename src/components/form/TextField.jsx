import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScale';
import { useColors } from '../../theme/useColors';
import { Field, getInputClass } from './Field';

export const Input = ({ label, error, multiline = false, className = '', ...props }) => (
  <TextInput
    aria-label={label}
    placeholderTextColor={useColors().muted}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    multiline={multiline}
    textAlignVertical={multiline ? 'top' : 'center'}
    className={`px-3.5 py-3 text-[16px] text-text ${getInputClass(error)} ${multiline ? 'min-h-28' : ''} ${className}`}
    {...props}
  />
);

/** Other props go to the TextInput. Long input is refused with a message, never cut by `maxLength`. */
export const TextField = ({ name, label, hint, isOptional, ...inputProps }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error}>
      <Input
        ref={field.ref}
        label={label}
        error={fieldState.error}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </Field>
  );
};
