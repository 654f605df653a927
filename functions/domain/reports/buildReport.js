import { groupBy, sortBy } from '../arrays.js';
import { getDateAt } from '../dates.js';
import { formatDate, joinParts } from '../format.js';
import { createZoneOffsetGetter } from '../timeZones.js';
import { describeProject, NO_DATA_TEXT } from './blocks.js';
import { buildDeliveriesReport } from './buildDeliveriesReport.js';
import { buildHoursReport } from './buildHoursReport.js';
import { buildPostReport } from './buildPostReport.js';
import { buildProjectStatusReport } from './buildProjectStatusReport.js';
import { ALL_PROJECTS_LABEL, formatPeriod } from './describeReport.js';
import { REPORT_TYPE_LABELS } from './schemas.js';

const BUILDERS = {
  project_status: buildProjectStatusReport,
  deliveries: buildDeliveriesReport,
  hours: buildHoursReport,
  post_report: buildPostReport,
};

const NO_DATA_MESSAGES = {
  project_status: 'No project had started by the end of this period.',
  deliveries: 'No deliveries are due in this period.',
  hours: 'No hours were logged in this period.',
  post_report: 'No project had started by the end of this period.',
};

function groupRecordsByProject(projects, documents) {
  const groupEntries = Object.entries(documents).map(([collection, records]) => [
    collection,
    groupBy(records, record => record.projectId),
  ]);
  return sortBy(projects, project => project.name.toLowerCase()).map(project => ({
    project,
    ...Object.fromEntries(
      groupEntries.map(([collection, groups]) => [collection, groups.get(project.id) ?? []]),
    ),
  }));
}

function listReportedProjects(projects, { request, getDate }) {
  if (request.type === 'hours' || request.type === 'deliveries') {
    return projects;
  }
  return projects.filter(
    ({ startDate, createdAt }) => startDate <= request.to || getDate(createdAt) <= request.to,
  );
}

function buildHeader({ request, scope, today }, { organization, projects }) {
  const project = projects.find(({ id }) => id === request.projectId);
  const isPersonal = request.type === 'hours' && !scope.hasTeamHours;
  return {
    studioName: organization.name,
    title: isPersonal ? 'Personal hours' : REPORT_TYPE_LABELS[request.type],
    subject: project?.name ?? ALL_PROJECTS_LABEL,
    subtitle: project ? describeProject(project) : '',
    periodText: formatPeriod(request),
    preparedText: `As of ${formatDate(today)}`,
  };
}

/**
 * The one calculation behind the preview, the PDF, the CSV and the shared text. `source` is
 * `{ organization, members, projects, documents }`, with the lists of `listReportQueries` in
 * `documents`. It runs on the server, because phones lack named time zones.
 */
export function buildReport({ request, scope, source, now }) {
  const getOffsetMinutes = createZoneOffsetGetter(source.organization.timeZone);
  const getDate = instant => getDateAt(instant, getOffsetMinutes(instant));
  const namesByUid = new Map(source.members.map(member => [member.uid, member.displayName]));
  const context = { request, scope, getDate, namesByUid, today: getDate(now) };
  const projects = listReportedProjects(source.projects, context);
  const body = BUILDERS[request.type](groupRecordsByProject(projects, source.documents), context);
  const header = buildHeader(context, source);
  const hasData = body.csvRows.length > 0;
  const noDataBlock = {
    type: 'noData',
    title: NO_DATA_TEXT,
    message: NO_DATA_MESSAGES[request.type],
  };
  return {
    header,
    projectIds: request.projectId === null ? body.projectIds : [request.projectId],
    rowCount: body.csvRows.length,
    blocks: [
      ...(request.note ? [{ type: 'note', text: request.note }] : []),
      ...(hasData ? body.blocks : [noDataBlock]),
    ],
    csv: { columns: body.csvColumns, rows: hasData ? body.csvRows : [[NO_DATA_TEXT]] },
    text: [
      `*${header.subject}*\n${joinParts(header.title, header.periodText)}`,
      request.note,
      hasData ? body.textLines.join('\n') : NO_DATA_TEXT,
      header.studioName,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
