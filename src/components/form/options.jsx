import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ROLE_LABELS } from '@postreel/functions/domain/labels';
import { selectActiveMembers } from '../../store/members/selectors';
import { selectActiveProjects, selectProject } from '../../store/projects/selectors';
import { Avatar } from '../Avatar';
import { ProjectCover } from '../ProjectCover';

/** Turns `{ todo: 'To do' }` into `[{ value: 'todo', label: 'To do' }]`. */
export function getLabelOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** The projects that are not archived. */
export function useProjectOptions() {
  const projects = useSelector(selectActiveProjects);
  return useMemo(
    () =>
      projects.map(project => ({
        value: project.id,
        label: project.name,
        description: project.kind,
        leading: <ProjectCover project={project} />,
      })),
    [projects],
  );
}

/** A form's default `projectId`: the id of the member's only active project, or null. */
export function useOnlyProjectId() {
  return useSelector(state => {
    const projects = selectActiveProjects(state);
    return projects.length === 1 ? projects[0].id : null;
  });
}

/** The studio's active members. */
export function useMemberOptions() {
  const members = useSelector(selectActiveMembers);
  return useMemo(
    () =>
      members.map(({ uid, displayName, role }) => ({
        value: uid,
        label: displayName,
        description: ROLE_LABELS[role],
        leading: <Avatar uid={uid} />,
      })),
    [members],
  );
}

/** The active members of a project's team. */
export function useTeamOptions(projectId) {
  const memberOptions = useMemberOptions();
  const memberIds = useSelector(state => selectProject(state, projectId)?.memberIds);
  return useMemo(
    () => memberOptions.filter(option => memberIds?.includes(option.value)),
    [memberOptions, memberIds],
  );
}
