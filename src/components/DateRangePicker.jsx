import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDate } from '@postreel/functions/domain/format';
import { selectToday } from '../store/clock/clockSlice';
import { getRangePresets, setRangeBound } from '../utils/dateRanges';
import { ChipRow } from './ChipRow';
import { Field } from './form/Field';
import { PickerInput } from './form/PickerInput';
import { DateSheet } from './sheets/DateSheet';

const BOUND_LABELS = { from: 'From', to: 'To' };

/**
 * Presets above the two dates of `value`, `{ from, to }`. `onChange` always receives `from <= to`.
 * `extraPresets`, each `{ label, value }`, come before the standard ones.
 * The presets scroll to the screen's edges, so the parent has the standard 16 dp side padding.
 */
export const DateRangePicker = ({ value, extraPresets = [], onChange }) => {
  const today = useSelector(selectToday);
  const [openBound, setOpenBound] = useState(null);
  const presets = [...extraPresets, ...getRangePresets(today)];
  const selectedPreset = presets.find(
    ({ value: range }) => range.from === value.from && range.to === value.to,
  );
  return (
    <View className="gap-1">
      <View className="-mx-4">
        <ChipRow
          label="Date range"
          options={presets}
          value={selectedPreset?.value}
          onChange={onChange}
        />
      </View>
      <View className="flex-row gap-3">
        {Object.entries(BOUND_LABELS).map(([bound, label]) => (
          <View key={bound} className="flex-1">
            <Field label={label}>
              <PickerInput
                label={label}
                valueText={formatDate(value[bound], today)}
                icon="event"
                onPress={() => setOpenBound(bound)}
              />
            </Field>
          </View>
        ))}
      </View>
      {openBound && (
        <DateSheet
          title={BOUND_LABELS[openBound]}
          value={value[openBound]}
          onSelect={date => onChange(setRangeBound(value, openBound, date))}
          onClose={() => setOpenBound(null)}
        />
      )}
    </View>
  );
};
