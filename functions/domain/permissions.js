import { createForbiddenRefusal } from './Refusal.js';

export const ROLES = ['member', 'coordinator', 'admin'];
export const SECTIONS = ['team_log', 'schedules', 'work_hours', 'data_centre', 'post_report'];
export const REPORT_ACTIONS = ['preview', 'export_pdf', 'export_csv'];

/** The `projectId` of a record that belongs to no project. */
export const NO_PROJECT = 'none';

export function isAdmin(member) {
  return member.role === 'admin';
}

/** True for coordinators and for admins, who have every coordinator right. */
export function canCoordinate(member) {
  return member.role === 'coordinator' || isAdmin(member);
}

export function hasAllProjects(member) {
  return isAdmin(member) || member.projectIds === 'all';
}

export function hasProject(member, projectId) {
  return (
    projectId === NO_PROJECT || hasAllProjects(member) || member.projectIds.includes(projectId)
  );
}

export function hasSection(member, section) {
  return isAdmin(member) || member.sections.includes(section);
}

export function hasReportAction(member, action) {
  return isAdmin(member) || member.reportActions.includes(action);
}

export function assertCoordinator(member) {
  if (!canCoordinate(member)) {
    throw createForbiddenRefusal('Only a coordinator can do this.');
  }
}

export function assertProject(member, projectId) {
  if (!hasProject(member, projectId)) {
    throw createForbiddenRefusal('You don’t have access to this project.');
  }
}

export function assertSection(member, section) {
  if (!hasSection(member, section)) {
    throw createForbiddenRefusal('You don’t have access to this section.');
  }
}

/** True if `member` may not read everything that `previousMember` could. */
export function isAccessReduced(previousMember, member) {
  const hasEveryProject = hasAllProjects(previousMember)
    ? hasAllProjects(member)
    : previousMember.projectIds.every(projectId => hasProject(member, projectId));
  return (
    !hasEveryProject ||
    ROLES.indexOf(member.role) < ROLES.indexOf(previousMember.role) ||
    SECTIONS.some(section => hasSection(previousMember, section) && !hasSection(member, section))
  );
}
