import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';
import { Sheet } from './Sheet';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The platform's picker for a `YYYY-MM-DD` date or, with `mode` `time`, an `HH:mm` time. */
export const DateSheet = ({ title, mode = 'date', value, onSelect, onClose }) => {
  const { Picker, isDialog } = useServices().datePicker;
  const [draft, setDraft] = useState(() =>
    value ? parseISO(mode === 'time' ? `2000-01-01T${value}` : value) : new Date(),
  );

  const selectDate = date => {
    onClose();
    onSelect(format(date, PATTERNS[mode]));
  };

  if (isDialog) {
    return <Picker mode={mode} value={draft} onChange={selectDate} onDismiss={onClose} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center pb-4">
        <Picker mode={mode} value={draft} onChange={setDraft} />
      </View>
      <Button label="Done" onPress={() => selectDate(draft)} />
    </Sheet>
  );
};
