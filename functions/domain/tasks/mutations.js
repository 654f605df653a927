import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { TASK_STATUS_LABELS } from '../labels.js';
import { formatMemberReference } from '../members/references.js';
import { buildNotificationDeletes } from '../notifications/buildNotificationDeletes.js';
import {
  assertAssignable,
  loadActiveProject,
  loadManagedProject,
  loadNode,
} from '../projects/access.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildAssignmentNotifications } from './buildAssignmentNotifications.js';
import { buildTaskCreation } from './buildTaskCreation.js';
import { canSetTaskStatus } from './rules.js';
import {
  TASK_PRIORITY_LABELS,
  taskFieldsSchema,
  taskSourceSchema,
  taskStatusSchema,
} from './schemas.js';

const taskKeyShape = { projectId: idSchema, taskId: idSchema };

function loadTask({ payload, reader }) {
  return reader.getDocument('tasks', payload.taskId, payload.projectId);
}

function buildAssignmentDeletes(reader, { id, projectId }) {
  return buildNotificationDeletes(reader, { projectId, type: 'task_assigned', targetIds: [id] });
}

function describeFields({ title, dueDate, priority }) {
  const fields = { Title: title, Due: dueDate, Priority: TASK_PRIORITY_LABELS[priority] };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

function buildActivity({ id, projectId, nodeId }, summary) {
  return { projectId, nodeId, summary, details: { taskId: id } };
}

export const createTask = {
  schema: z.strictObject({ ...taskKeyShape, ...taskFieldsSchema.shape, source: taskSourceSchema }),
  describe: payload => ({
    title: 'New task',
    fields: describeFields(payload),
    editRouteName: 'TaskForm',
  }),
  async getResult(context) {
    const { payload } = context;
    return {
      changes: await buildTaskCreation(context, await loadManagedProject(context), payload),
      activity: buildActivity(
        { ...payload, id: payload.taskId },
        `added the task “${payload.title}”`,
      ),
    };
  },
};

export const updateTask = {
  schema: z.strictObject({ ...taskKeyShape, fields: taskFieldsSchema.partial() }),
  describe: ({ fields }) => ({ title: 'Edited task', fields: describeFields(fields) }),
  async getResult(context) {
    const { payload, reader } = context;
    const project = await loadManagedProject(context);
    const task = await loadTask(context);
    const updatedTask = { ...task, ...payload.fields };
    if (updatedTask.nodeId !== task.nodeId) {
      await loadNode(reader, project, updatedTask.nodeId);
    }
    const update = buildUpdate('tasks', task, payload.fields);
    if (updatedTask.assigneeUid === task.assigneeUid) {
      return {
        changes: [update],
        activity: buildActivity(updatedTask, `edited the task “${updatedTask.title}”`),
      };
    }
    await assertAssignable(reader, project, updatedTask.assigneeUid, 'assigneeUid');
    const assignee = formatMemberReference(updatedTask.assigneeUid);
    return {
      changes: [
        update,
        ...(await buildAssignmentDeletes(reader, task)),
        ...buildAssignmentNotifications(context, updatedTask),
      ],
      activity: buildActivity(updatedTask, `reassigned “${updatedTask.title}” to ${assignee}`),
    };
  },
};

export const setTaskStatus = {
  schema: z.strictObject({ ...taskKeyShape, status: taskStatusSchema }),
  describe: ({ status }) => ({
    title: 'Task status',
    fields: { Status: TASK_STATUS_LABELS[status] },
  }),
  async getResult(context) {
    const { payload, member, occurredAt } = context;
    await loadActiveProject(context);
    const task = await loadTask(context);
    if (!canSetTaskStatus(member, task)) {
      throw createForbiddenRefusal('Only the assignee or a coordinator can change this task.');
    }
    const { status } = payload;
    const completedAt = status === 'done' ? (task.completedAt ?? occurredAt) : null;
    const statusName = TASK_STATUS_LABELS[status].toLowerCase();
    return {
      changes: [buildUpdate('tasks', task, { status, completedAt })],
      activity: buildActivity(task, `marked “${task.title}” as ${statusName}`),
    };
  },
};

export const deleteTask = {
  schema: z.strictObject(taskKeyShape),
  describe: () => ({ title: 'Deleted task', fields: {} }),
  async getResult(context) {
    await loadManagedProject(context);
    const task = await loadTask(context);
    return {
      changes: [
        buildDelete('tasks', task),
        ...(await buildAssignmentDeletes(context.reader, task)),
      ],
      activity: buildActivity(task, `deleted the task “${task.title}”`),
    };
  },
};
