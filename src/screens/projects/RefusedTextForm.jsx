import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { idSchema } from '@postreel/functions/domain/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { NodeField } from '../../components/form/NodeField';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';

/** Submits `refusedRecord`, from `useRefusedRecord`, again with another node or text in its field `name`. */
export const RefusedTextForm = ({
  refusedRecord: { payload, discardRefusedEntry },
  mutationName,
  title,
  name,
  schema,
  initialValue,
  ...fieldProps
}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: z.object({ nodeId: idSchema, [name]: schema }),
    defaultValues: { nodeId: payload.nodeId, [name]: initialValue },
    onSubmit: async values => {
      await dispatch(submitMutation(mutationName, { ...payload, ...values }));
      await discardRefusedEntry();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={title} submitLabel="Save">
      <NodeField projectId={payload.projectId} />
      <TextField name={name} multiline {...fieldProps} />
    </FormScreen>
  );
};
