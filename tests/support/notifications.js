import { addProject } from '../../dev/studio/addProject.js';

/** A project whose team has one member, the `recipient`. */
export async function addRecipient(studio) {
  const recipient = await studio.addMember();
  return { recipient, project: await addProject(studio, { team: [recipient] }) };
}

/** A task of `recipient` with its unread notification. `fields` override the notification's. */
export async function addTaskNotification(studio, { recipient, project }, fields = {}) {
  const task = await studio.writeDocument('tasks', {
    projectId: project.id,
    nodeId: project.id,
    title: 'Conform reel 2',
    assigneeUid: recipient.uid,
    dueDate: null,
    priority: 'normal',
    status: 'todo',
    completedAt: null,
    source: null,
  });
  return studio.writeDocument('notifications', {
    projectId: project.id,
    uid: recipient.uid,
    type: 'task_assigned',
    targetId: task.id,
    actorUid: studio.admin.uid,
    isRead: false,
    isMailed: false,
    ...fields,
  });
}
