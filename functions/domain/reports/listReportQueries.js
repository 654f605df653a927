import { DAY_MS } from '../dates.js';

/** The `workHours` filter that limits a member without `scope.hasTeamHours` to their own entries. */
export function buildOwnHoursFilters(member, scope) {
  return scope.hasTeamHours ? [] : [['uid', '==', member.uid]];
}

function buildPeriodFilters(field, { from, to }) {
  return [
    [field, '>=', from],
    [field, '<=', to],
  ];
}

function buildActivityFilters({ from, to }) {
  // The margins cover every time zone. The calculation applies the organization's exact dates.
  const period = { from: Date.parse(from) - DAY_MS, to: Date.parse(to) + 2 * DAY_MS };
  return [['action', '==', 'setDepartmentPercent'], ...buildPeriodFilters('occurredAt', period)];
}

/** The filters, by collection, of the records that a report reads from each of its projects. */
export function listReportQueries(member, request, scope) {
  const workHours = [
    ...buildOwnHoursFilters(member, scope),
    ...buildPeriodFilters('date', request),
  ];
  const progressQueries = { nodes: [], departmentProgress: [], deliveries: [] };
  switch (request.type) {
    case 'project_status':
      return { ...progressQueries, activity: buildActivityFilters(request) };
    case 'deliveries':
      return { nodes: [], deliveries: buildPeriodFilters('dueDate', request) };
    case 'hours':
      return { workHours };
    case 'post_report':
      return {
        ...progressQueries,
        tasks: [],
        checklistItems: [],
        ...(scope.sections.includes('work_hours') && { workHours }),
        ...(scope.sections.includes('data_centre') && { dataAssets: [] }),
      };
    default:
      throw new RangeError(`request.type must be a report type, received ${request.type}`);
  }
}
