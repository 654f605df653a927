import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { TASK_PRIORITY_LABELS } from '@postreel/functions/domain/tasks/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { NodeField } from '../../components/form/NodeField';
import { getLabelOptions, useTeamOptions } from '../../components/form/options';
import { ProjectField } from '../../components/form/ProjectField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { selectProject } from '../../store/projects/selectors';

const PRIORITY_OPTIONS = getLabelOptions(TASK_PRIORITY_LABELS);

export const TaskFields = ({ canChangeProject }) => {
  const navigation = useNavigation();
  const store = useStore();
  const { getValues, setValue } = useFormContext();
  const projectId = useWatch({ name: 'projectId' });
  const teamOptions = useTeamOptions(projectId);

  const handleProjectChange = nextProjectId => {
    if (nextProjectId !== projectId) {
      setValue('nodeId', nextProjectId);
    }
    const { memberIds } = selectProject(store.getState(), nextProjectId);
    if (!memberIds.includes(getValues('assigneeUid'))) {
      setValue('assigneeUid', null);
    }
  };

  return (
    <>
      <TextField name="title" label="Title" placeholder="What needs doing?" />
      {canChangeProject && <ProjectField onChange={handleProjectChange} />}
      <NodeField projectId={projectId} />
      <SelectField
        name="assigneeUid"
        label="Assignee"
        hint={projectId ? 'Anyone on the project’s team' : 'Choose the project first'}
        options={teamOptions}
      />
      {teamOptions.length === 1 && (
        <Notice
          icon="group"
          message="This project’s team has only one person."
          action={{
            label: 'Add people',
            onPress: () => navigation.navigate('ProjectTeam', { projectId }),
          }}
        />
      )}
      <DateField name="dueDate" label="Due date" isOptional />
      <ChoiceField name="priority" label="Priority" options={PRIORITY_OPTIONS} />
    </>
  );
};
