import {
  assertProject,
  assertSection,
  canCoordinate,
  hasProject,
  hasReportAction,
  hasSection,
  REPORT_ACTIONS,
} from '../permissions.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { REPORT_TYPE_LABELS } from './schemas.js';

const REQUIRED_SECTIONS = {
  project_status: [],
  deliveries: [],
  hours: ['work_hours'],
  post_report: ['post_report'],
};

export function canUseReports(member) {
  return REPORT_ACTIONS.some(action => hasReportAction(member, action));
}

export function canExportFormat(member, format) {
  return hasReportAction(member, `export_${format}`);
}

export function getReportTypes(member) {
  return Object.keys(REPORT_TYPE_LABELS).filter(type =>
    REQUIRED_SECTIONS[type].every(section => hasSection(member, section)),
  );
}

/** The `sections` that a report of `type` draws on for `member`, and whether it has others' hours. */
export function getReportScope(member, type) {
  const optionalSections = type === 'post_report' ? ['work_hours', 'data_centre'] : [];
  const sections = [
    ...REQUIRED_SECTIONS[type],
    ...optionalSections.filter(section => hasSection(member, section)),
  ];
  return { sections, hasTeamHours: sections.includes('work_hours') && canCoordinate(member) };
}

/** `action` is one of `REPORT_ACTIONS`. */
export function assertReportAccess(member, { type, projectId }, action) {
  if (!hasReportAction(member, action)) {
    throw createForbiddenRefusal('You don’t have permission to do this. Your admin can allow it.');
  }
  REQUIRED_SECTIONS[type].forEach(section => assertSection(member, section));
  if (projectId !== null) {
    assertProject(member, projectId);
  }
}

/** True if `member` created the exported `report` and could still export all that it holds. */
export function canOpenReport(member, report) {
  return (
    report.createdBy === member.uid &&
    canExportFormat(member, report.format) &&
    (!report.hasTeamHours || canCoordinate(member)) &&
    report.sections.every(section => hasSection(member, section)) &&
    report.projectIds.every(projectId => hasProject(member, projectId))
  );
}
