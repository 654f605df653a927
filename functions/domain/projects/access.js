import { buildUpdate } from '../changes.js';
import { loadActiveMember } from '../members/loadMember.js';
import { assertCoordinator, assertProject, hasProject, NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';

/** Loads the project that `payload.projectId` names, after checking the member's access. */
export function loadProject({ payload, member, reader }) {
  assertProject(member, payload.projectId);
  return reader.getDocument('projects', payload.projectId, payload.projectId);
}

/** As `loadProject`, and refuses an archived project, which is read-only. */
export async function loadActiveProject(context) {
  const project = await loadProject(context);
  if (project.status === 'archived') {
    throw new Refusal('project_archived', 'This project is archived. Restore it to make changes.');
  }
  return project;
}

/** As `loadActiveProject`, and null for a record that belongs to `NO_PROJECT`. */
export function loadOptionalProject(context) {
  return context.payload.projectId === NO_PROJECT ? null : loadActiveProject(context);
}

/** As `loadActiveProject`, for a change that only coordinators may make. */
export function loadManagedProject(context) {
  assertCoordinator(context.member);
  return loadActiveProject(context);
}

/** Loads a node of `project`. Returns null for the project's own id, which project-level records use. */
export async function loadNode(reader, project, nodeId) {
  return nodeId === project.id ? null : reader.getDocument('nodes', nodeId, project.id);
}

export function assertTeamMember(project, uid, field) {
  if (!project.memberIds.includes(uid)) {
    throw new Refusal('not_on_team', 'Choose someone on this project’s team', { field });
  }
}

/** Refuses a `uid` who is not on the team of `project`, or has left the studio. */
export async function assertAssignable(reader, project, uid, field) {
  assertTeamMember(project, uid, field);
  await loadActiveMember(reader, uid, field);
}

/** The changes, none or one, that give `member` access to `projectId`. */
export function buildAccessGrant(member, projectId) {
  if (hasProject(member, projectId)) {
    return [];
  }
  return [buildUpdate('members', member, { projectIds: [...member.projectIds, projectId] })];
}
