import { splitIntoChunks } from '../arrays.js';
import { buildBarsBlock, buildProjectBlocks, buildSegmentsBlock } from './blocks.js';
import { convertToHours, listHoursBars } from './buildHoursReport.js';
import { calculatePostReport } from './calculatePostReport.js';
import { buildProgressGrid, listDepartmentBars } from './calculateProgress.js';
import { listPostReportFigures, listStorageBars } from './postReportFigures.js';
import { buildFigureLines, buildTextList } from './summaryText.js';

const CSV_COLUMNS = ['Project', 'Section', 'Item', 'Value', 'Unit'];

function buildBlocks(summary) {
  const { progress, deliveries, tasks, hours, storage } = summary;
  const figures = listPostReportFigures(summary);
  const figureRows = splitIntoChunks(figures, figures.length > 4 ? 3 : 4);
  return [
    ...figureRows.map(rowFigures => ({ type: 'figures', figures: rowFigures })),
    buildBarsBlock('Progress by department', listDepartmentBars(progress.departments)),
    buildProgressGrid(progress),
    buildSegmentsBlock('Deliveries', deliveries.segments),
    buildSegmentsBlock('Tasks', tasks.segments),
    hours && buildBarsBlock(`${hours.label} in the period`, listHoursBars(hours.personTotals)),
    storage && buildBarsBlock('Storage', listStorageBars(storage)),
  ];
}

function buildCountRows(section, { segments, overdueCount }) {
  return [...segments, { label: 'Overdue', count: overdueCount }].map(({ label, count }) => [
    section,
    label,
    count,
    section.toLowerCase(),
  ]);
}

function buildCsvRows({ project, progress, deliveries, tasks, checklist, hours, storage }) {
  return [
    ['Progress', 'Overall', progress.percent, '%'],
    ...progress.departments.map(({ name, percent }) => ['Department', name, percent, '%']),
    ...progress.nodeRows.map(({ label, percent }) => ['Episode', label, percent, '%']),
    ...buildCountRows('Deliveries', deliveries),
    ...buildCountRows('Tasks', tasks),
    ['Checklists', 'Ticked', checklist.doneCount, 'items'],
    ['Checklists', 'Not ticked', checklist.totalCount - checklist.doneCount, 'items'],
    ...(hours?.personTotals ?? []).map(({ label, minutes }) => [
      'Hours',
      label,
      convertToHours(minutes),
      'hours',
    ]),
    ...(storage?.statusTotals ?? []).map(({ label, sizeGb }) => ['Storage', label, sizeGb, 'GB']),
  ].map(row => [project.name, ...row]);
}

function buildOverviewLine({ project, progress, tasks }) {
  return `${project.name}: ${progress.percent}%, open tasks: ${tasks.openCount}`;
}

export function buildPostReport(projectRecords, context) {
  const { request } = context;
  const summaries = projectRecords.map(records => calculatePostReport(records, context));
  return {
    projectIds: summaries.map(({ project }) => project.id),
    blocks: summaries.flatMap(summary =>
      buildProjectBlocks(summary.project, request, buildBlocks(summary)),
    ),
    csvColumns: CSV_COLUMNS,
    csvRows: summaries.flatMap(buildCsvRows),
    textLines:
      request.projectId === null
        ? buildTextList('Projects', summaries.map(buildOverviewLine)).slice(1)
        : summaries.flatMap(summary =>
            buildFigureLines({ figures: listPostReportFigures(summary) }),
          ),
  };
}
