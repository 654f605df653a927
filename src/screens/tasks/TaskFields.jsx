import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { TASK_PRIORITY_LABELS } from '@postreel/functions/domain/tasks/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { getLabelOptions, useProjectOptions, useTeamOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { selectProject } from '../../store/projects/selectors';
import { selectDocuments } from '../../store/sync/selectors';
import { sortBy } from '../../utils/arrays';

const PRIORITY_OPTIONS = getLabelOptions(TASK_PRIORITY_LABELS);

function buildNodeOptions(nodes) {
  const titlesById = new Map(nodes.map(node => [node.id, node.title]));
  const options = sortBy(nodes, node => node.number ?? 0).map(node => ({
    value: node.id,
    label: node.title,
    description: titlesById.get(node.parentId),
  }));
  return sortBy(options, option => option.description ?? '');
}

export const TaskFields = ({ canChangeProject }) => {
  const store = useStore();
  const { getValues, setValue } = useFormContext();
  const projectId = useWatch({ name: 'projectId' });
  const projectOptions = useProjectOptions();
  const teamOptions = useTeamOptions(projectId);
  const nodes = useSelector(state => selectDocuments(state, 'nodes', projectId));
  const nodeOptions = useMemo(() => buildNodeOptions(nodes), [nodes]);

  const handleProjectChange = nextProjectId => {
    if (nextProjectId !== projectId) {
      setValue('nodeId', null);
    }
    const { memberIds } = selectProject(store.getState(), nextProjectId);
    if (!memberIds.includes(getValues('assigneeUid'))) {
      setValue('assigneeUid', null);
    }
  };

  return (
    <>
      <TextField name="title" label="Title" placeholder="What needs doing?" />
      {canChangeProject && (
        <SelectField
          name="projectId"
          label="Project"
          options={projectOptions}
          onChange={handleProjectChange}
        />
      )}
      {nodeOptions.length > 0 && (
        <SelectField
          name="nodeId"
          label="Episode"
          placeholder="Whole project"
          options={nodeOptions}
          isOptional
        />
      )}
      <SelectField
        name="assigneeUid"
        label="Assignee"
        hint={projectId ? 'Anyone on the project’s team' : 'Choose the project first'}
        options={teamOptions}
      />
      <DateField name="dueDate" label="Due date" isOptional />
      <ChoiceField name="priority" label="Priority" options={PRIORITY_OPTIONS} />
    </>
  );
};
