import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { hasAllProjects } from '@postreel/functions/domain/permissions';
import { MAX_RECENT_PROJECT_COUNT } from '@postreel/functions/domain/projects/openProject';
import { getProjectPercent } from '@postreel/functions/domain/projects/progress';
import { selectMember } from '../members/selectors';
import { SHALLOW_EQUAL_OPTIONS } from '../shallowEqualOptions';
import {
  selectDocument,
  selectDocuments,
  selectGroup,
  selectProjectsDocuments,
} from '../sync/selectors';

export const selectProject = (state, projectId) => selectDocument(state, 'projects', projectId);

export const selectProjects = createSelector(
  [state => selectDocuments(state, 'projects')],
  projects => sortBy(projects, project => project.name.toLowerCase()),
);

/** The projects that are not archived, by name. */
export const selectActiveProjects = createSelector([selectProjects], projects =>
  projects.filter(project => project.status !== 'archived'),
);

export const selectActiveProjectIds = createSelector(
  [selectActiveProjects],
  projects => projects.map(project => project.id).sort(),
  SHALLOW_EQUAL_OPTIONS,
);

/** The `projectIds` for a subscription across projects: undefined if the member has them all. */
export function selectPermittedProjectIds(state) {
  const member = selectMember(state);
  return hasAllProjects(member) ? undefined : member.projectIds;
}

/** The `nodes`, `tasks` or `deliveries` of all projects that are not archived. */
export const selectActiveDocuments = (state, collection) =>
  selectProjectsDocuments(state, collection, selectActiveProjectIds(state));

export const selectProjectPercent = createSelector(
  [selectProject, (state, projectId) => selectDocuments(state, 'nodes', projectId)],
  (project, nodes) => (project ? getProjectPercent(project, nodes) : 0),
);

export const selectRecentProjects = createSelector(
  [state => selectDocuments(state, 'recentProjects'), state => selectGroup(state, 'projects')],
  (recentProjects, projectsById) =>
    sortBy(recentProjects, recentProject => recentProject.openedAt, 'desc')
      .slice(0, MAX_RECENT_PROJECT_COUNT)
      .map(recentProject => projectsById[recentProject.projectId])
      .filter(project => project && project.status !== 'archived'),
  SHALLOW_EQUAL_OPTIONS,
);
