import { useDispatch } from 'react-redux';
import { checkInFieldsSchema } from '@postreel/functions/domain/dataCentre/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';

/** `custodyKey` is `{ projectId, assetId, custodyId }`. */
export const CheckInSheet = ({ asset, custodyKey, onClose }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: checkInFieldsSchema,
    defaultValues: { location: asset.location },
    onSubmit: async values => {
      await dispatch(submitMutation('checkInDataAsset', { ...custodyKey, ...values }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Check in ${asset.label}`}
      submitLabel="Check in"
      onClose={onClose}
    >
      <TextField name="location" label="Location" hint="Where you are putting it." />
    </FormSheet>
  );
};
