import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { episodeFieldsSchema, getNodeFields } from '@postreel/functions/domain/projects/nodeForm';
import { nodeFieldsSchema } from '@postreel/functions/domain/projects/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';
import { hasOwnTitle } from '../departments/nodeLabels';
import { NodeFields } from './NodeFields';

/** `refusedRecord` is from `useRefusedRecord`. */
export const EditNodeForm = ({ node, refusedRecord }) => {
  const refusedFields = refusedRecord.payload?.fields;
  const initialNode = { ...node, ...refusedFields };
  const { id: nodeId, projectId, type, number, dueDate } = initialNode;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: type === 'episode' ? episodeFieldsSchema : nodeFieldsSchema,
    defaultValues: { title: hasOwnTitle(initialNode) ? initialNode.title : '', number, dueDate },
    onSubmit: async (values, changedFields) => {
      const hasNewTitle = 'title' in changedFields || (!values.title && 'number' in changedFields);
      const fields = {
        ...refusedFields,
        ...changedFields,
        ...(hasNewTitle && { title: getNodeFields(values).title }),
      };
      if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateNode', { projectId, nodeId, fields }));
      }
      await refusedRecord.discardRefusedEntry();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={`Edit ${type}`} submitLabel="Save">
      <NodeFields mode={type} />
    </FormScreen>
  );
};
