import { buildUpdate } from '../changes.js';
import { hasProject, isAdmin } from '../permissions.js';
import { Refusal } from '../Refusal.js';

export function assertAnotherAdmin(activeMembers, uid) {
  if (!activeMembers.some(member => member.uid !== uid && isAdmin(member))) {
    throw new Refusal('last_admin', 'A studio needs an admin. Make someone else an admin first.', {
      field: 'role',
    });
  }
}

/** Takes `member` off the teams of the projects that they may no longer open. */
export async function buildTeamRemovals(reader, member) {
  const projects = await reader.listDocuments('projects', [
    ['memberIds', 'array-contains', member.uid],
  ]);
  return projects
    .filter(project => !hasProject(member, project.id))
    .map(project =>
      buildUpdate('projects', project, {
        memberIds: project.memberIds.filter(uid => uid !== member.uid),
      }),
    );
}
