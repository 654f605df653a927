import { buildTaskPayload } from '../../support/tasks.js';

function pickTaskKey(pickDocument) {
  const { id, projectId } = pickDocument('tasks');
  return { projectId, taskId: id };
}

export const edits = {
  createTask: ({ pickDocument, pickOne, createId }) => {
    const { id: projectId, memberIds } = pickDocument('projects');
    return buildTaskPayload({ projectId, taskId: createId(), assigneeUid: pickOne(memberIds) });
  },
  updateTask: ({ pickDocument, pickOne, pickInteger }) => ({
    ...pickTaskKey(pickDocument),
    fields: pickOne([
      { title: `Conform reel ${pickInteger(1, 9)}` },
      { dueDate: `2027-02-0${pickInteger(1, 9)}` },
      { assigneeUid: pickDocument('members').uid },
    ]),
  }),
  setTaskStatus: ({ pickDocument, pickOne }) => ({
    ...pickTaskKey(pickDocument),
    status: pickOne(['todo', 'doing', 'done']),
  }),
  deleteTask: ({ pickDocument }) => pickTaskKey(pickDocument),
};

export const invariants = {
  'a task has a completion time exactly when it is done': server => {
    const tasks = server.queryDocuments('tasks').filter(task => !task.deletedAt);
    expect(tasks.filter(task => (task.status === 'done') === !task.completedAt)).toEqual([]);
  },
};
