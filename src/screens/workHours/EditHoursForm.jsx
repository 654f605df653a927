import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { formatDate, formatMinutes } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { hoursFormSchema } from '@postreel/functions/domain/workHours/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useMutation } from '../../components/useMutation';
import { selectToday } from '../../store/clock/clockSlice';
import { selectUid } from '../../store/session/sessionSlice';
import { selectDocument } from '../../store/sync/selectors';
import { submitMutation } from '../../store/sync/thunks';
import { selectHoursOwnerName } from '../../store/workHours/selectors';
import { HoursFields } from './HoursFields';
import { getReviewMessage } from './ReviewNotice';

const EntryForm = ({ entry, refusedValues, onSaved }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const today = useSelector(selectToday);
  const isOwn = useSelector(selectUid) === entry.uid;
  const ownerName = useSelector(state => selectHoursOwnerName(state, entry.uid));
  const { uid, projectId, date, minutes, note } = { ...entry, ...refusedValues };
  const entryKey = { projectId: entry.projectId, entryId: entry.id };

  const form = useValidatedForm({
    schema: hoursFormSchema,
    defaultValues: { uid, projectId, date, minutes: formatMinutes(minutes), note },
    onSubmit: async values => {
      // `minutes` starts as text, so the changed fields are found against the entry.
      const { projectId: targetProjectId, ...fields } = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== entry[name]),
      );
      if (targetProjectId) {
        const target = { projectId: targetProjectId, entryId: createId() };
        await dispatch(submitMutation('moveHours', { ...entryKey, fields, target }));
      } else if (entry.needsReview || Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateHours', { ...entryKey, fields }));
      }
      await onSaved();
      navigation.goBack();
    },
  });

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: `${formatMinutes(entry.minutes)} on ${formatDate(entry.date, today)} will be removed from the totals.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await applyMutation('deleteHours', entryKey))) {
      // The form then closes without asking about its unsaved input.
      form.isSavingRef.current = true;
      navigation.goBack();
    }
  };

  return (
    <FormScreen
      form={form}
      title="Edit hours"
      submitLabel="Save"
      actions={<IconButton icon="delete-outline" label="Delete entry" onPress={handleDelete} />}
    >
      {entry.needsReview && (
        <Notice
          tone="warning"
          icon="timer"
          message={`${getReviewMessage(entry, today)} Correct the time, or save it as it is.`}
        />
      )}
      {!isOwn && <Notice message={`These are ${ownerName}’s hours. Your correction is logged.`} />}
      <HoursFields />
    </FormScreen>
  );
};

/** `fields` and `target` are those of a refused `updateHours` or `moveHours` to start from. */
export const EditHoursForm = ({ projectId, entryId, fields, target, onSaved }) => {
  const store = useStore();
  // Read once, so that the input stays if the entry is changed or deleted while the form is open.
  const [entry] = useState(() => selectDocument(store.getState(), 'workHours', entryId, projectId));
  const refusedValues = { ...fields, projectId: target?.projectId ?? projectId };
  return entry ? (
    <EntryForm entry={entry} refusedValues={refusedValues} onSaved={onSaved} />
  ) : (
    <UnavailableScreen />
  );
};
