import { useState } from 'react';
import {
  departmentsFormSchema,
  getDepartmentNames,
  mergeNames,
  SUGGESTED_DEPARTMENTS,
} from '@postreel/functions/domain/projects/departments';
import { FormSheet } from '../../components/form/FormSheet';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { DepartmentsField } from './DepartmentsField';
import { useDepartmentChange } from './useDepartmentChange';

export const DepartmentsSheet = ({ scope, project, names, onClose }) => {
  // A department that someone else adds meanwhile must not count as unticked.
  const [initialNames] = useState(names);
  const changeDepartments = useDepartmentChange(scope);
  const form = useValidatedForm({
    schema: departmentsFormSchema,
    defaultValues: { departments: initialNames, departmentDraft: '' },
    onSubmit: async values => {
      if (await changeDepartments(initialNames, getDepartmentNames(values))) {
        onClose();
      }
    },
  });
  const suggestions = [
    initialNames,
    project.departments,
    SUGGESTED_DEPARTMENTS[project.kind],
  ].reduce(mergeNames);
  return (
    <FormSheet form={form} title="Edit departments" submitLabel="Save" onClose={onClose}>
      <DepartmentsField suggestions={suggestions} />
    </FormSheet>
  );
};
