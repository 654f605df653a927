import { buildNotifications } from '../notifications/buildNotifications.js';
import { assertTeamMember, loadMember } from '../projects/access.js';
import { Refusal } from '../Refusal.js';

/** Loads the member `assigneeUid`, who must be active and on the team of `project`. */
export async function loadAssignee(reader, project, assigneeUid) {
  assertTeamMember(project, assigneeUid, 'assigneeUid');
  const assignee = await loadMember(reader, assigneeUid);
  if (assignee.status !== 'active') {
    throw new Refusal('not_on_team', 'This person has left the studio. Choose someone else.', {
      field: 'assigneeUid',
    });
  }
  return assignee;
}

export function buildAssignmentNotifications(context, { id, projectId, assigneeUid }, index = 0) {
  return buildNotifications(context, {
    type: 'task_assigned',
    projectId,
    targetId: id,
    recipientUids: [assigneeUid],
    index,
  });
}
