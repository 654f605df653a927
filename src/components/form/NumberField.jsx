import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';

function parseNumber(text) {
  return text.trim() === '' ? null : Number(text);
}

/** Its value is a number, null while empty, or NaN for other text, which the schema then refuses. */
export const NumberField = ({ name, inputMode = 'numeric', ...fieldProps }) => {
  const { field } = useController({ name });
  const [typedText, setTypedText] = useState('');
  // The typed text stays while it means the form's value, so that "1." is not rewritten to "1".
  const text = Object.is(parseNumber(typedText), field.value)
    ? typedText
    : String(field.value ?? '');

  const handleChangeText = nextText => {
    setTypedText(nextText);
    field.onChange(parseNumber(nextText));
  };

  return (
    <TextField
      name={name}
      inputMode={inputMode}
      value={text}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
};
