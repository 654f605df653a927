import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  getDepartmentNames,
  isSameName,
  mergeNames,
} from '@postreel/functions/domain/projects/departments';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';

/** Edits the `departments` and `departmentDraft` fields of `departmentsFormSchema`. */
export const DepartmentsField = ({ suggestions }) => {
  const { setValue, trigger } = useFormContext();
  const departments = useWatch({ name: 'departments' });
  const { field: draftField, fieldState } = useController({ name: 'departmentDraft' });

  const addDraft = async () => {
    if (await trigger('departmentDraft')) {
      const draft = draftField.value;
      const departmentDraft = suggestions.find(name => isSameName(name, draft)) ?? draft;
      const names = getDepartmentNames({ departments, departmentDraft });
      setValue('departments', names, { shouldDirty: true, shouldValidate: true });
      setValue('departmentDraft', '', { shouldDirty: true });
    }
  };

  const options = mergeNames(suggestions, departments).map(label => ({
    label,
    value: departments.find(name => isSameName(name, label)) ?? label,
  }));
  return (
    <View className="gap-3">
      <ChoiceField name="departments" label="Departments" options={options} isMultiple />
      <Field label="Another department" isOptional error={fieldState.error}>
        <View className="flex-row items-center gap-1">
          <Input
            ref={draftField.ref}
            label="Another department"
            error={fieldState.error}
            value={draftField.value}
            autoCapitalize="words"
            submitBehavior="submit"
            className="min-w-0 flex-1"
            onChangeText={draftField.onChange}
            onSubmitEditing={addDraft}
          />
          <IconButton icon="add" color="primary" label="Add this department" onPress={addDraft} />
        </View>
      </Field>
    </View>
  );
};
