import { buildDelivery } from '../../functions/domain/deliveries/buildDelivery.js';
import { createId } from '../../functions/domain/ids.js';
import { getDefaultAccess } from '../../functions/domain/members/schemas.js';
import { getMeanPercent } from '../../functions/domain/projects/progress.js';
import { getReportScope } from '../../functions/domain/reports/access.js';
import { buildReport } from '../../functions/domain/reports/buildReport.js';
import { buildHoursEntry } from '../../functions/domain/workHours/entries.js';

/** Noon in India on Monday, 11 January 2027. */
export const REPORT_NOW = Date.parse('2027-01-11T12:00+05:30');

export const REPORT_MEMBER = {
  uid: 'meera',
  displayName: 'Meera Iyer',
  ...getDefaultAccess('admin'),
};

export const REPORT_PROJECT = {
  id: 'monsoon',
  name: 'Monsoon Tapes',
  kind: 'Series',
  client: 'Harbour Stream',
  status: 'in_post',
  startDate: '2026-11-02',
  deliveryDate: '2027-02-19',
  departments: ['Edit', 'Sound'],
  percent: 0,
  createdAt: Date.parse('2026-11-01'),
};

export function buildReportRequest(overrides) {
  const period = { from: '2027-01-04', to: '2027-01-10' };
  return { type: 'hours', projectId: null, ...period, note: '', hasQcReasons: false, ...overrides };
}

export function buildReportDelivery(fields) {
  const delivery = buildDelivery(
    { member: REPORT_MEMBER, occurredAt: REPORT_PROJECT.createdAt },
    {
      id: createId(),
      projectId: REPORT_PROJECT.id,
      nodeId: REPORT_PROJECT.id,
      title: 'IMF master',
      dueDate: '2027-01-08',
      ...fields,
    },
  );
  return { ...delivery, history: fields.history ?? delivery.history };
}

export function buildReportHoursEntry(fields) {
  const owner = { projectId: REPORT_PROJECT.id, uid: REPORT_MEMBER.uid };
  return buildHoursEntry({ id: createId(), ...owner, date: '2027-01-05', minutes: 90, ...fields });
}

/** The `nodes` and `departmentProgress` of episodes, each given as `{ department: percent }`. */
export function buildEpisodeDocuments(episodes) {
  const projectId = REPORT_PROJECT.id;
  const recordLists = episodes.map((percents, index) =>
    Object.entries(percents).map(([department, percent]) => {
      const nodeId = `episode-${index + 1}`;
      return { id: `${nodeId}-${department}`, projectId, nodeId, department, percent };
    }),
  );
  const nodes = recordLists.map((records, index) => ({
    id: `episode-${index + 1}`,
    projectId,
    parentId: null,
    type: 'episode',
    title: `Episode ${index + 1}`,
    number: index + 1,
    dueDate: null,
    percent: getMeanPercent(records),
  }));
  return { nodes, departmentProgress: recordLists.flat() };
}

/** Runs the report calculation on `documents`, which are lists by collection. */
export function buildSampleReport({
  member = REPORT_MEMBER,
  members = [member],
  projects = [REPORT_PROJECT],
  timeZone = 'Asia/Kolkata',
  documents,
  ...requestOverrides
}) {
  const request = buildReportRequest({ projectId: projects[0].id, ...requestOverrides });
  const source = {
    organization: { name: 'Lantern Post', timeZone },
    members,
    projects,
    documents: {
      nodes: [],
      departmentProgress: [],
      deliveries: [],
      activity: [],
      tasks: [],
      checklistItems: [],
      workHours: [],
      dataAssets: [],
      ...documents,
    },
  };
  const scope = getReportScope(member, request.type);
  return buildReport({ request, scope, source, now: REPORT_NOW });
}
