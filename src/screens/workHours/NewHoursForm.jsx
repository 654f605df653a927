import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatMinutes } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { hoursFormSchema } from '@postreel/functions/domain/workHours/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { selectToday } from '../../store/clock/clockSlice';
import { selectUid } from '../../store/session/sessionSlice';
import { submitMutation } from '../../store/sync/thunks';
import { selectDefaultProjectId } from '../../store/workHours/selectors';
import { useOwnHoursStatus } from '../../store/workHours/subscriptions';
import { HoursFields } from './HoursFields';

export const NewHoursForm = ({ refusedEntryId, ...params }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const ownUid = useSelector(selectUid);
  const defaultProjectId = useSelector(selectDefaultProjectId);
  const { payload, discardRefusedEntry } = useRefusedEntry(refusedEntryId);
  const [entryId] = useState(createId);
  // The day's cap is checked against the user's stored entries.
  useOwnHoursStatus();

  const { uid, projectId, date, minutes, note } = payload ?? params;
  const form = useValidatedForm({
    schema: hoursFormSchema,
    defaultValues: {
      uid: uid ?? ownUid,
      projectId: projectId ?? defaultProjectId,
      date: date ?? today,
      minutes: minutes ? formatMinutes(minutes) : '',
      note: note ?? '',
    },
    onSubmit: async values => {
      await dispatch(submitMutation('createHours', { ...values, entryId }));
      await discardRefusedEntry();
      showToast(`Logged ${formatMinutes(values.minutes)}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Log hours" submitLabel="Save">
      <HoursFields hasPersonField={Boolean(params.uid) || (uid ?? ownUid) !== ownUid} />
    </FormScreen>
  );
};
