import { createId } from '../../functions/domain/ids.js';

/** A `createTask` payload. `overrides` needs `projectId` and `assigneeUid`. */
export function buildTaskPayload(overrides) {
  return {
    taskId: createId(),
    nodeId: overrides.projectId,
    title: 'Conform reel 1',
    dueDate: null,
    priority: 'normal',
    source: null,
    ...overrides,
  };
}

/** Creates a task of `project` for `assignee` as the user `author`. Returns `{ projectId, taskId }`. */
export async function addTask(author, project, assignee, overrides) {
  const projectId = project.id;
  const payload = buildTaskPayload({ projectId, assigneeUid: assignee.uid, ...overrides });
  await author.applyMutation('createTask', payload);
  return { projectId, taskId: payload.taskId };
}
