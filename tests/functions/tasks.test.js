import { addTask, buildTaskPayload } from '../support/tasks.js';
import { describeMutationAccess } from './describeMutationAccess.js';

describeMutationAccess('createTask', {
  minimumRole: 'coordinator',
  buildPayload: ({ studio, project }) =>
    buildTaskPayload({ projectId: project.id, assigneeUid: studio.admin.uid }),
});

describeMutationAccess('updateTask', {
  minimumRole: 'coordinator',
  buildPayload: async ({ studio: { admin }, project }) => ({
    ...(await addTask(admin, project, admin)),
    fields: { priority: 'high' },
  }),
});

describeMutationAccess('setTaskStatus', {
  minimumRole: 'member',
  buildPayload: async ({ studio, project, user }) => {
    const { projectId, taskId } = await addTask(studio.admin, project, studio.admin);
    await studio.writeDocument('tasks', { id: taskId, projectId, assigneeUid: user.uid });
    return { projectId, taskId, status: 'done' };
  },
});

describeMutationAccess('deleteTask', {
  minimumRole: 'coordinator',
  buildPayload: ({ studio: { admin }, project }) => addTask(admin, project, admin),
});
