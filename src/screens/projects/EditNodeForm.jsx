import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { episodeFieldsSchema, getNodeFields } from '@postreel/functions/domain/projects/nodeForm';
import { nodeFieldsSchema } from '@postreel/functions/domain/projects/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';
import { hasOwnTitle } from '../departments/nodeLabels';
import { NodeFields } from './NodeFields';

export const EditNodeForm = ({ node }) => {
  const { id: nodeId, projectId, type, number, dueDate } = node;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: type === 'episode' ? episodeFieldsSchema : nodeFieldsSchema,
    defaultValues: { title: hasOwnTitle(node) ? node.title : '', number, dueDate },
    onSubmit: async (values, changedFields) => {
      const hasNewTitle = 'title' in changedFields || (!values.title && 'number' in changedFields);
      const fields = {
        ...changedFields,
        ...(hasNewTitle && { title: getNodeFields(values).title }),
      };
      if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateNode', { projectId, nodeId, fields }));
      }
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={`Edit ${type}`} submitLabel="Save">
      <NodeFields mode={type} />
    </FormScreen>
  );
};
