import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { addDays } from '@postreel/functions/domain/dates';
import { DateRangePicker } from '../../components/DateRangePicker';
import { Field } from '../../components/form/Field';
import { selectToday } from '../../store/clock/clockSlice';
import { selectProjectRange } from '../../store/reports/selectors';

export function getLastSevenDays(today) {
  return { from: addDays(today, -6), to: today };
}

/** Edits the form's `from` and `to`. */
export const PeriodField = ({ hint }) => {
  const from = useController({ name: 'from' });
  const to = useController({ name: 'to' });
  const projectId = useWatch({ name: 'projectId' });
  const today = useSelector(selectToday);
  const projectRange = useSelector(state => selectProjectRange(state, projectId));

  const changeRange = range => {
    from.field.onChange(range.from);
    to.field.onChange(range.to);
  };

  return (
    <Field label="Period" hint={hint} error={from.fieldState.error ?? to.fieldState.error}>
      <DateRangePicker
        value={{ from: from.field.value, to: to.field.value }}
        extraPresets={[
          { label: 'Last 7 days', value: getLastSevenDays(today) },
          { label: 'Whole project', value: projectRange },
        ].filter(preset => preset.value)}
        onChange={changeRange}
      />
    </Field>
  );
};
