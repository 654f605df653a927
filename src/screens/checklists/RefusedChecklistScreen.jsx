import { checklistLinesSchema } from '@postreel/functions/domain/checklists/schemas';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { RefusedTextForm } from '../projects/RefusedTextForm';
import { useRefusedRecord } from '../projects/useRefusedRecord';

export const RefusedChecklistScreen = ({ route }) => {
  const refusedRecord = useRefusedRecord(route.params.refusedEntryId);
  return refusedRecord.payload ? (
    <RefusedTextForm
      refusedRecord={refusedRecord}
      mutationName="createChecklistItems"
      title="Add checklist items"
      name="texts"
      label="Items"
      hint="One on each line."
      schema={checklistLinesSchema}
      initialValue={refusedRecord.payload.texts.join('\n')}
    />
  ) : (
    <UnavailableScreen />
  );
};
