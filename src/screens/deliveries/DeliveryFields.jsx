import { useFormContext, useWatch } from 'react-hook-form';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NodeField } from '../../components/form/NodeField';
import { useTeamOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { DeliveryProjectField } from './DeliveryProjectField';
import { RecipientFields } from './RecipientFields';

export const DeliveryFields = ({ hasProjectField = false }) => {
  const { setValue } = useFormContext();
  const projectId = useWatch({ name: 'projectId' });
  return (
    <>
      {hasProjectField && <DeliveryProjectField onChange={() => setValue('assigneeUid', null)} />}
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
