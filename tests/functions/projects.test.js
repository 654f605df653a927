import { buildProjectPayload } from '../../dev/studio/builders.js';
import { describeMutationAccess } from './describeMutationAccess.js';

describeMutationAccess('createProject', {
  minimumRole: 'coordinator',
  needsProject: false,
  buildPayload: () => buildProjectPayload(),
});

describeMutationAccess('setDepartmentPercent', {
  minimumRole: 'coordinator',
  buildPayload: ({ project }) => ({
    projectId: project.id,
    progressId: `${project.id}-0`,
    percent: 40,
  }),
});
