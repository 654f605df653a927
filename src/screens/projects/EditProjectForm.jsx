import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { assertDateOrder } from '@postreel/functions/domain/projects/createProject';
import { getDepartmentNames } from '@postreel/functions/domain/projects/departments';
import { projectChangesSchema } from '@postreel/functions/domain/projects/updateProject';
import { projectFormSchema } from '@postreel/functions/domain/templates/projectForm';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';
import { useDepartmentChange } from '../departments/useDepartmentChange';
import { ProjectFields } from './ProjectFields';
import { useDateShiftOffer } from './useDateShiftOffer';

export const EditProjectForm = ({ project }) => {
  const projectId = project.id;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const changeDepartments = useDepartmentChange({ projectId, nodeId: projectId });
  const offerDateShift = useDateShiftOffer(project);
  const [departments] = useState(project.departments);

  const form = useValidatedForm({
    schema: projectFormSchema,
    defaultValues: { ...project, departmentDraft: '' },
    onSubmit: async (values, changedFields) => {
      assertDateOrder(values);
      if (!(await changeDepartments(departments, getDepartmentNames(values)))) {
        return;
      }
      const fields = projectChangesSchema.strip().parse(changedFields);
      if (Object.keys(fields).length > 0) {
        const shouldShiftDates =
          Boolean(fields.deliveryDate) && (await offerDateShift(fields.deliveryDate));
        await dispatch(submitMutation('updateProject', { projectId, fields, shouldShiftDates }));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="Edit project" submitLabel="Save">
      <ProjectFields knownDepartments={departments} />
    </FormScreen>
  );
};
