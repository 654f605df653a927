import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useLinkedEnd } from './useLinkedEnd';

export const TimeFields = () => {
  const { field: allDayField } = useController({ name: 'isAllDay' });
  useLinkedEnd();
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
