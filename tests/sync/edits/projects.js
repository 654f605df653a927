import { buildProjectPayload } from '../../../dev/studio/builders.js';

export const edits = {
  createProject: ({ createId }) => buildProjectPayload({ projectId: createId() }),
  openProject: ({ pickDocument }) => ({ projectId: pickDocument('projects').id }),
  setDepartmentPercent: ({ pickDocument, pickInteger }) => {
    const { id, projectId } = pickDocument('departmentProgress');
    return { projectId, progressId: id, percent: pickInteger(0, 100) };
  },
};
