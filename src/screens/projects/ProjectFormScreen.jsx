import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { PROJECT_KINDS, projectFieldsSchema } from '@postreel/functions/domain/projects/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { KIND_ICONS } from '../../components/ProjectCover';
import { selectToday } from '../../store/clock/clockSlice';
import { submitMutation } from '../../store/sync/thunks';

const KIND_OPTIONS = PROJECT_KINDS.map(kind => ({
  value: kind,
  label: kind,
  icon: KIND_ICONS[kind],
}));

export const ProjectFormScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [projectId] = useState(createId);
  const form = useValidatedForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: '',
      kind: 'Film',
      client: '',
      startDate: today,
      deliveryDate: null,
      departments: [],
    },
    onSubmit: async values => {
      await dispatch(submitMutation('createProject', { projectId, ...values }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="New project" submitLabel="Create project">
      <TextField name="name" label="Name" autoCapitalize="words" />
      <ChoiceField name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField name="client" label="Client" isOptional autoCapitalize="words" />
      <FieldRow>
        <DateField name="startDate" label="Start date" />
        <DateField name="deliveryDate" label="Delivery date" />
      </FieldRow>
    </FormScreen>
  );
};
