import { buildCreate } from '../changes.js';
import { assertAssignable, loadNode } from '../projects/access.js';
import { buildAssignmentNotifications } from './buildAssignmentNotifications.js';

/**
 * Checks the node and the assignee, and resolves with the changes that create the task and notify
 * the assignee. The caller checks the permission. `index` separates several tasks of one mutation.
 */
export async function buildTaskCreation(context, project, fields, index = 0) {
  const { taskId, nodeId, title, assigneeUid, dueDate, priority, source } = fields;
  await loadNode(context.reader, project, nodeId);
  await assertAssignable(context.reader, project, assigneeUid, 'assigneeUid');
  const task = {
    id: taskId,
    projectId: project.id,
    nodeId,
    title,
    assigneeUid,
    dueDate,
    priority,
    source,
    status: 'todo',
    completedAt: null,
    createdBy: context.member.uid,
  };
  return [buildCreate('tasks', task), ...buildAssignmentNotifications(context, task, index)];
}
