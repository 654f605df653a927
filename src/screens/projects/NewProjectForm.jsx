import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { getDepartmentNames } from '@postreel/functions/domain/projects/departments';
import { projectFieldsSchema } from '@postreel/functions/domain/projects/schemas';
import { newProjectFormSchema } from '@postreel/functions/domain/templates/projectForm';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { selectToday } from '../../store/clock/clockSlice';
import { submitMutation } from '../../store/sync/thunks';
import { TemplateFields } from '../templates/TemplateFields';
import { useProjectTemplate } from '../templates/useProjectTemplate';
import { ProjectFields } from './ProjectFields';

const EMPTY_VALUES = {
  name: '',
  kind: 'Film',
  client: '',
  deliveryDate: null,
  departments: [],
  departmentDraft: '',
  source: 'blank',
  sourceProjectId: null,
  nodeCount: null,
};

export const NewProjectForm = ({ initialValues }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [projectId] = useState(createId);
  const form = useValidatedForm({
    schema: newProjectFormSchema,
    defaultValues: { ...EMPTY_VALUES, startDate: today, ...initialValues },
    onSubmit: createProject,
  });
  const template = useProjectTemplate(form, projectId);

  async function createProject(values) {
    const fields = projectFieldsSchema.strip().parse(values);
    const payload = { ...fields, projectId, departments: getDepartmentNames(values) };
    await dispatch(
      values.source === 'blank'
        ? submitMutation('createProject', payload)
        : submitMutation('createProjectFromTemplate', {
            ...payload,
            structure: template.buildStructure(payload),
          }),
    );
    navigation.replace('Project', { projectId });
  }

  return (
    <FormScreen form={form} title="New project" submitLabel="Create project">
      <ProjectFields knownDepartments={template.departments} onKindChange={template.applySource}>
        <TemplateFields template={template} />
      </ProjectFields>
    </FormScreen>
  );
};
