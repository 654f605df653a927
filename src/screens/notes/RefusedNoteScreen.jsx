import { noteBodySchema } from '@postreel/functions/domain/notes/schemas';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { RefusedTextForm } from '../projects/RefusedTextForm';
import { useRefusedRecord } from '../projects/useRefusedRecord';

export const RefusedNoteScreen = ({ route }) => {
  const refusedRecord = useRefusedRecord(route.params.refusedEntryId);
  return refusedRecord.payload ? (
    <RefusedTextForm
      refusedRecord={refusedRecord}
      mutationName="createNote"
      title="New note"
      name="body"
      label="Note"
      schema={noteBodySchema}
      initialValue={refusedRecord.payload.body}
    />
  ) : (
    <UnavailableScreen />
  );
};
