import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { DateRangePicker } from '../../components/DateRangePicker';
import { Field } from '../../components/form/Field';
import { selectProjectRange } from '../../store/reports/selectors';

/** Edits the form's `from` and `to`. */
export const PeriodField = ({ hint }) => {
  const from = useController({ name: 'from' });
  const to = useController({ name: 'to' });
  const projectId = useWatch({ name: 'projectId' });
  const projectRange = useSelector(state => selectProjectRange(state, projectId));

  const changeRange = range => {
    from.field.onChange(range.from);
    to.field.onChange(range.to);
  };

  return (
    <Field label="Period" hint={hint} error={from.fieldState.error ?? to.fieldState.error}>
      <DateRangePicker
        value={{ from: from.field.value, to: to.field.value }}
        extraPresets={projectRange ? [{ label: 'Whole project', value: projectRange }] : []}
        onChange={changeRange}
      />
    </Field>
  );
};
