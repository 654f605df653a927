import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { addDays, countDaysBetween } from '@postreel/functions/domain/dates';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { SwitchRow } from '../../components/SwitchRow';

/** Moves the end date with the start date, so that the booking keeps its length. */
function useLinkedEndDate() {
  const { getValues, setValue, watch } = useFormContext();
  useEffect(() => {
    let previousStartDate = getValues('startDate');
    const subscription = watch(({ startDate, endDate }) => {
      const dayCount = countDaysBetween(previousStartDate, startDate);
      previousStartDate = startDate;
      if (dayCount !== 0) {
        setValue('endDate', addDays(endDate, dayCount), { shouldDirty: true });
      }
    });
    return subscription.unsubscribe;
  }, [getValues, setValue, watch]);
}

export const TimeFields = () => {
  const { field: allDayField } = useController({ name: 'isAllDay' });
  useLinkedEndDate();
  return (
    <>
      <View className="-my-3">
        <SwitchRow title="All day" value={allDayField.value} onChange={allDayField.onChange} />
      </View>
      {allDayField.value ? (
        <FieldRow>
          <DateField name="startDate" label="First day" />
          <DateField name="endDate" label="Last day" />
        </FieldRow>
      ) : (
        <>
          <FieldRow>
            <DateField name="startDate" label="Start date" />
            <DateField name="startTime" label="Start time" mode="time" />
          </FieldRow>
          <FieldRow>
            <DateField name="endDate" label="End date" />
            <DateField name="endTime" label="End time" mode="time" />
          </FieldRow>
        </>
      )}
    </>
  );
};
