import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate, formatMinutes } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { hoursFormSchema } from '@postreel/functions/domain/workHours/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { selectToday } from '../../store/clock/clockSlice';
import { selectUid } from '../../store/session/sessionSlice';
import { submitMutation } from '../../store/sync/thunks';
import { selectDefaultProjectId } from '../../store/workHours/selectors';
import { useOwnHoursStatus } from '../../store/workHours/subscriptions';
import { HoursFields } from './HoursFields';

export const NewHoursForm = ({ initialValues, canChoosePerson, onSaved }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const ownUid = useSelector(selectUid);
  const defaultProjectId = useSelector(selectDefaultProjectId);
  const [entryId] = useState(() => initialValues.entryId ?? createId());
  // The day's cap is checked against the user's stored entries.
  useOwnHoursStatus();

  const { uid = ownUid, projectId, date, minutes, note } = initialValues;
  const form = useValidatedForm({
    schema: hoursFormSchema,
    defaultValues: {
      uid,
      projectId: projectId ?? defaultProjectId,
      date: date ?? today,
      minutes: minutes ? formatMinutes(minutes) : '',
      note: note ?? '',
    },
    onSubmit: async values => {
      await dispatch(submitMutation('createHours', { ...values, entryId }));
      await onSaved();
      const dateText = values.date === today ? '' : ` on ${formatDate(values.date, today)}`;
      showToast(`Logged ${formatMinutes(values.minutes)}${dateText}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Log hours" submitLabel="Save">
      <HoursFields hasPersonField={canChoosePerson || uid !== ownUid} />
    </FormScreen>
  );
};
