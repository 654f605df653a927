import { useWatch } from 'react-hook-form';
import { mergeNames, SUGGESTED_DEPARTMENTS } from '@postreel/functions/domain/projects/departments';
import { PROJECT_KINDS } from '@postreel/functions/domain/projects/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { DepartmentsField } from '../departments/DepartmentsField';

const KIND_OPTIONS = PROJECT_KINDS.map(kind => ({ value: kind, label: kind }));

/** The fields of `projectFormSchema`. `children` go before the departments. */
export const ProjectFields = ({ knownDepartments, onKindChange, children }) => {
  const kind = useWatch({ name: 'kind' });
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <ChoiceField name="kind" label="Kind" options={KIND_OPTIONS} onChange={onKindChange} />
      <TextField name="client" label="Client" isOptional autoCapitalize="words" />
      <FieldRow>
        <DateField name="startDate" label="Start date" />
        <DateField name="deliveryDate" label="Delivery date" />
      </FieldRow>
      {children}
      <DepartmentsField suggestions={mergeNames(knownDepartments, SUGGESTED_DEPARTMENTS[kind])} />
    </>
  );
};
