import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { EditHoursForm } from './EditHoursForm';
import { NewHoursForm } from './NewHoursForm';

/**
 * Edits `{ projectId, entryId }`, logs new hours from `{ projectId?, date?, uid? }`, or reopens
 * `{ refusedEntryId }`. With `uid` the form also asks whose hours they are.
 */
export const HoursFormScreen = ({ route: { params = {} } }) => {
  const { refusedEntry, payload, discardRefusedEntry } = useRefusedEntry(params.refusedEntryId);
  const isNew = refusedEntry ? refusedEntry.name === 'createHours' : !params.entryId;
  return isNew ? (
    <NewHoursForm
      initialValues={payload ?? params}
      canChoosePerson={Boolean(params.uid)}
      onSaved={discardRefusedEntry}
    />
  ) : (
    <EditHoursForm {...(payload ?? params)} onSaved={discardRefusedEntry} />
  );
};
