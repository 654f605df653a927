import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectProject, selectProjects } from '../store/projects/selectors';
import { Chip } from './Chip';
import { ProjectCover } from './ProjectCover';
import { OptionSheet } from './sheets/OptionSheet';

const ALL_PROJECTS_OPTION = { value: null, label: 'All projects' };

/** Chooses one project, archived ones included, or null for all. */
export const ProjectFilterChip = ({ projectId, onChange }) => {
  const projects = useSelector(selectProjects);
  const selectedProject = useSelector(state => selectProject(state, projectId));
  const [isOpen, setIsOpen] = useState(false);
  const buildOption = project => ({
    value: project.id,
    label: project.name,
    leading: <ProjectCover project={project} />,
  });
  return (
    <>
      <Chip
        role="button"
        icon="filter-list"
        label={selectedProject?.name ?? ALL_PROJECTS_OPTION.label}
        isSelected={Boolean(projectId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Project"
          options={[ALL_PROJECTS_OPTION, ...projects.map(buildOption)]}
          value={projectId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
