import { checklistLinesSchema } from '@postreel/functions/domain/checklists/schemas';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { RefusedTextForm } from '../projects/RefusedTextForm';
import { useRefusedRecord } from '../projects/useRefusedRecord';

export const RefusedChecklistScreen = ({ route }) => {
  const refused = useRefusedRecord(route.params.refusedEntryId);
  return refused.payload ? (
    <RefusedTextForm
      refused={refused}
      mutationName="createChecklistItems"
      title="Add checklist items"
      name="texts"
      label="Items"
      hint="One on each line."
      schema={checklistLinesSchema}
      initialValue={refused.payload.texts.join('\n')}
    />
  ) : (
    <UnavailableScreen />
  );
};
