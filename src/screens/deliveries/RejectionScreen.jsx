import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import {
  assignQcNoteIds,
  formatQcNote,
  parseQcNotes,
} from '@postreel/functions/domain/deliveries/qcNotes';
import { MAX_QC_NOTE_COUNT, rejectionSchema } from '@postreel/functions/domain/deliveries/schemas';
import { formatCount } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { RowGroup } from '../../components/RowGroup';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useDelivery } from '../../store/deliveries/useDelivery';
import { submitMutation } from '../../store/sync/thunks';
import { useRefusedRecord } from '../projects/useRefusedRecord';
import { formatDeliveryTitle } from './deliveryText';
import { QcNoteText } from './RejectionBox';

// The pasted text becomes notes on submit, and the mutation's refusal then shows under the field.
const formSchema = rejectionSchema.extend({ qcNotes: z.string() });

const NotesPreview = () => {
  const notes = parseQcNotes(useWatch({ name: 'qcNotes' }));
  return (
    notes.length > 0 && (
      <Field label={formatCount(notes.length, 'note')}>
        <RowGroup>
          {notes.slice(0, MAX_QC_NOTE_COUNT).map((note, index) => (
            <QcNoteText key={index} note={note} className="py-2.5" />
          ))}
        </RowGroup>
      </Field>
    )
  );
};

/** A refused first rejection keeps the notes that someone else recorded while it waited to sync. */
function getInitialValues(reason, notes, refusedPayload) {
  const transition = refusedPayload?.transition;
  if (transition) {
    const lines = [...notes, ...transition.qcNotes].map(formatQcNote);
    return { reason: transition.reason, qcNotes: [...new Set(lines)].join('\n') };
  }
  const rejection = refusedPayload ?? { reason, qcNotes: notes };
  return { reason: rejection.reason, qcNotes: rejection.qcNotes.map(formatQcNote).join('\n') };
}

const RejectionForm = ({ delivery, navigation, refusedRecord }) => {
  const dispatch = useDispatch();
  const [isEditing] = useState(delivery.status === 'rejected');
  const [version] = useState(refusedRecord.payload?.version ?? delivery.version);
  const previousNotes = isEditing ? delivery.qcNotes : [];
  const key = { projectId: delivery.projectId, deliveryId: delivery.id, version };
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: getInitialValues(delivery.rejectionReason, previousNotes, refusedRecord.payload),
    onSubmit: async values => {
      const qcNotes = assignQcNoteIds(parseQcNotes(values.qcNotes), previousNotes, createId);
      const rejection = { reason: values.reason, qcNotes };
      const transition = { status: 'rejected', ...rejection };
      await dispatch(
        isEditing
          ? submitMutation('updateRejection', { ...key, ...rejection })
          : submitMutation('setDeliveryStatus', { ...key, transition }),
      );
      await refusedRecord.discardRefusedEntry();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={`Rejection of ${formatDeliveryTitle(delivery)}`}
      submitLabel={isEditing ? 'Save' : 'Mark as rejected'}
    >
      <TextField name="reason" label="Reason" placeholder="e.g. Failed platform QC" />
      <TextField
        name="qcNotes"
        label="QC notes"
        isOptional
        multiline
        placeholder="e.g. 00:12:41:08 Audio drop-out, left surround"
        hint="Paste them as you got them. Each line becomes a note that you can turn into a task."
      />
      <NotesPreview />
    </FormScreen>
  );
};

export const RejectionScreen = ({ route, navigation }) => {
  const refusedRecord = useRefusedRecord(route.params.refusedEntryId);
  const { delivery, status } = useDelivery(refusedRecord.payload ?? route.params);
  return delivery ? (
    <RejectionForm delivery={delivery} navigation={navigation} refusedRecord={refusedRecord} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
