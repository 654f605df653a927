import { noteBodySchema } from '@postreel/functions/domain/notes/schemas';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { RefusedTextForm } from '../projects/RefusedTextForm';
import { useRefusedRecord } from '../projects/useRefusedRecord';

export const RefusedNoteScreen = ({ route }) => {
  const refused = useRefusedRecord(route.params.refusedEntryId);
  return refused.payload ? (
    <RefusedTextForm
      refused={refused}
      mutationName="createNote"
      title="New note"
      name="body"
      label="Note"
      schema={noteBodySchema}
      initialValue={refused.payload.body}
    />
  ) : (
    <UnavailableScreen />
  );
};
