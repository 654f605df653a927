import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NodeField } from '../../components/form/NodeField';
import { useProjectOptions, useTeamOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { selectDeliveryDefaults } from '../../store/deliveries/defaults';
import { RecipientFields } from './RecipientFields';

const ProjectField = () => {
  const store = useStore();
  const { getValues, setValue } = useFormContext();

  const applyProjectDefaults = projectId => {
    const { recipient, dueDate } = selectDeliveryDefaults(store.getState(), projectId);
    setValue('nodeId', projectId);
    setValue('assigneeUid', null);
    setValue('recipient', getValues('recipient') || recipient);
    setValue('dueDate', getValues('dueDate') ?? dueDate);
  };

  return (
    <SelectField
      name="projectId"
      label="Project"
      options={useProjectOptions()}
      onChange={applyProjectDefaults}
    />
  );
};

export const DeliveryFields = ({ hasProjectField = false }) => {
  const projectId = useWatch({ name: 'projectId' });
  return (
    <>
      {hasProjectField && <ProjectField />}
      <TextField name="title" label="Title" placeholder="e.g. IMF master" />
      <NodeField projectId={projectId} />
      <TextField name="format" label="Format" isOptional placeholder="e.g. ProRes 422 HQ" />
      <RecipientFields isOptional />
      <FieldRow>
        <DateField name="dueDate" label="Due date" />
        <DateField name="dueTime" label="Due time" mode="time" isOptional />
      </FieldRow>
      <SelectField
        name="assigneeUid"
        label="Assignee"
        hint="They can mark it as sent, and hear if it is rejected."
        options={useTeamOptions(projectId)}
        isOptional
      />
      <TextField
        name="link"
        label="Link"
        isOptional
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
};
