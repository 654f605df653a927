import { useWatch } from 'react-hook-form';
import { formatCount } from '@postreel/functions/domain/format';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { listOccurrenceDates } from '../../store/schedules/bookingValues';
import { WEEKDAY_NAMES } from './scheduleText';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));

export const RepeatFields = () => {
  const [startDate, weekdays, untilDate] = useWatch({
    name: ['startDate', 'weekdays', 'untilDate'],
  });
  const count = listOccurrenceDates({ startDate, weekdays, untilDate }).length;
  return (
    <>
      <ChoiceField
        name="weekdays"
        label="Repeat on"
        options={WEEKDAY_OPTIONS}
        isMultiple
        isOptional
      />
      {weekdays.length > 0 && (
        <DateField
          name="untilDate"
          label="Repeat until"
          hint={untilDate && `${formatCount(count, 'booking')}. If one clashes, none is made.`}
        />
      )}
    </>
  );
};
