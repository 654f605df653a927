import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { formatCount } from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { PickerInput } from '../../components/form/PickerInput';
import { ProjectCover } from '../../components/ProjectCover';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectProjects } from '../../store/projects/selectors';

const MAX_NAMED_PROJECT_COUNT = 3;

function describeProjects(projects) {
  return projects.length > MAX_NAMED_PROJECT_COUNT
    ? formatCount(projects.length, 'project')
    : projects.map(project => project.name).join(', ');
}

export const ProjectAccessField = () => {
  const { field, fieldState } = useController({ name: 'projectIds' });
  const projects = useSelector(selectProjects);
  const [isOpen, setIsOpen] = useState(false);
  const hasAll = field.value === 'all';
  const [lastChosenIds, setLastChosenIds] = useState(hasAll ? [] : field.value);

  const toggleProject = projectId => {
    const projectIds = toggleItem(field.value, projectId);
    setLastChosenIds(projectIds);
    field.onChange(projectIds);
  };

  return (
    <Field
      label="Projects"
      error={fieldState.error}
      hint={
        hasAll
          ? 'Includes projects created later.'
          : 'Joining a project’s team also gives access to it.'
      }
    >
      <View role="radiogroup" aria-label="Projects" className="flex-row flex-wrap gap-x-2">
        <Chip label="All projects" isSelected={hasAll} onPress={() => field.onChange('all')} />
        <Chip
          label="Chosen projects"
          isSelected={!hasAll}
          onPress={() => field.onChange(lastChosenIds)}
        />
      </View>
      {!hasAll && (
        <PickerInput
          label="Projects"
          valueText={describeProjects(projects.filter(project => field.value.includes(project.id)))}
          placeholder="None yet"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <OptionSheet
          title="Projects"
          options={projects.map(project => ({
            value: project.id,
            label: project.name,
            description: PROJECT_STATUS_LABELS[project.status],
            leading: <ProjectCover project={project} />,
          }))}
          selectedValues={field.value}
          onSelect={toggleProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
