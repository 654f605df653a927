import { loadActiveMember } from '../members/loadMember.js';
import { formatMemberReference } from '../members/references.js';
import { assertCoordinator, assertSection, NO_PROJECT } from '../permissions.js';
import { assertTeamMember } from '../projects/access.js';

export function assertScheduler(member) {
  assertSection(member, 'schedules');
  assertCoordinator(member);
}

export function loadResource(reader, resourceId) {
  return reader.getDocument('resources', resourceId, NO_PROJECT);
}

/** `project` is null for leave and maintenance, which may name any active member. */
export async function assertBookablePerson(reader, project, uid) {
  if (project) {
    assertTeamMember(project, uid, 'uid');
  }
  await loadActiveMember(reader, uid, 'uid');
}

/** The name of the booking's room, or a reference to its person if it has no room. */
export async function loadSubjectName(reader, { resourceId, uid }) {
  if (resourceId) {
    return (await reader.findDocument('resources', resourceId, NO_PROJECT))?.name ?? 'a room';
  }
  return formatMemberReference(uid);
}
