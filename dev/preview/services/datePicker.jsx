import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 12,
  fontSize: 18,
  borderRadius: 10,
  border: '1px solid GrayText',
  colorScheme: 'light dark',
};

const Picker = ({ mode, value, onChange }) => (
  <input
    type={mode}
    aria-label={`Choose a ${mode}`}
    style={INPUT_STYLE}
    defaultValue={format(value, PATTERNS[mode])}
    onChange={({ target }) => target.value && onChange(parse(target.value, PATTERNS[mode], value))}
  />
);

export const datePicker = { Picker, isDialog: false };
