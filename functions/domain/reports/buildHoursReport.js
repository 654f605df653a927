import { sortBy } from '../arrays.js';
import { formatCount, formatMinutes } from '../format.js';
import { listPersonProjectTotals, listTotalsBy, sumMinutes } from '../workHours/totals.js';
import { buildBarsBlock, createDateFormatter } from './blocks.js';
import { buildFigureLines, buildTextList } from './summaryText.js';

const CSV_COLUMNS = ['Date', 'Person', 'Project', 'Minutes', 'Hours', 'Note'];
const TIME_COLUMN = { label: 'Time', weight: 3, align: 'right' };

export function convertToHours(minutes) {
  return Math.round((minutes / 60) * 100) / 100;
}

/** "2 h 15 min", or "117.5 h" for a total too long for a tile. */
export function formatHoursFigure(minutes) {
  return minutes < 10 * 60 ? formatMinutes(minutes) : `${Number((minutes / 60).toFixed(1))} h`;
}

/** `{ id, label, minutes }` for each value of `field`, the largest first. */
export function listLabelledTotals(entries, field, labelsById) {
  return listTotalsBy(entries, field).map(total => ({
    ...total,
    label: labelsById.get(total.id) ?? '',
  }));
}

export function listHoursBars(totals) {
  return totals.map(({ label, minutes }) => ({
    label,
    percent: Math.round((100 * minutes) / totals[0].minutes),
    valueText: formatMinutes(minutes),
  }));
}

function buildFigures(entries, personTotals) {
  const minutes = sumMinutes(entries);
  const dayCount = new Set(entries.map(entry => entry.date)).size;
  const figures = [
    {
      label: 'Total time',
      value: formatHoursFigure(minutes),
      caption: formatCount(entries.length, 'entry', 'entries'),
      tone: 'info',
    },
    { label: 'Days worked', value: String(dayCount), caption: 'with time logged' },
    { label: 'People', value: String(personTotals.length), caption: 'logged time' },
    {
      label: 'Daily average',
      value: formatHoursFigure(Math.round(minutes / (dayCount || 1))),
      caption: 'on days worked',
    },
  ];
  return { type: 'figures', figures };
}

function buildPersonProjectTable(entries, { namesByUid, namesByProjectId }) {
  return {
    type: 'table',
    title: 'By person and project',
    columns: [{ label: 'Person', weight: 7 }, { label: 'Project', weight: 10 }, TIME_COLUMN],
    rows: listPersonProjectTotals(entries).flatMap(person =>
      person.projects.map(project => [
        namesByUid.get(person.id),
        namesByProjectId.get(project.id),
        formatMinutes(project.minutes),
      ]),
    ),
  };
}

function buildEntryTable(entries) {
  const formatDate = createDateFormatter();
  return {
    type: 'table',
    title: 'Entries',
    columns: [
      { label: 'Person', weight: 4 },
      { label: 'Date', weight: 2.7 },
      { label: 'Project', weight: 4.3 },
      { label: 'Note', weight: 6 },
      TIME_COLUMN,
    ],
    rows: entries.map(({ personName, date, projectName, note, minutes }) => [
      personName,
      formatDate(date),
      projectName,
      note,
      formatMinutes(minutes),
    ]),
    totalRow: ['Total', '', '', '', formatMinutes(sumMinutes(entries))],
  };
}

function formatTotal({ label, minutes }) {
  return `${label}: ${formatMinutes(minutes)}`;
}

/** `projectRecords` hold the entries of the period that the member may read. */
export function buildHoursReport(projectRecords, { namesByUid }) {
  const namesByProjectId = new Map(projectRecords.map(({ project }) => [project.id, project.name]));
  const namedEntries = projectRecords.flatMap(({ project, workHours }) =>
    workHours
      .filter(entry => !entry.running)
      .map(({ uid, projectId, date, minutes, note }) => {
        const names = { personName: namesByUid.get(uid), projectName: project.name };
        return { uid, projectId, date, minutes, note, ...names };
      }),
  );
  const entries = sortBy(namedEntries, ({ date, personName }) => `${date}${personName}`);
  const personTotals = listLabelledTotals(entries, 'uid', namesByUid);
  const projectTotals = listLabelledTotals(entries, 'projectId', namesByProjectId);
  const figures = buildFigures(entries, personTotals);
  return {
    projectIds: [...new Set(entries.map(entry => entry.projectId))],
    blocks: [
      figures,
      buildBarsBlock('By person', listHoursBars(personTotals)),
      buildBarsBlock('By project', listHoursBars(projectTotals)),
      projectTotals.length > 1 &&
        personTotals.length > 1 &&
        buildPersonProjectTable(entries, { namesByUid, namesByProjectId }),
      buildEntryTable(entries),
    ].filter(Boolean),
    csvColumns: CSV_COLUMNS,
    csvRows: entries.map(({ date, personName, projectName, minutes, note }) => [
      date,
      personName,
      projectName,
      minutes,
      convertToHours(minutes),
      note,
    ]),
    textLines: [
      buildFigureLines(figures)[0],
      ...buildTextList('By person', personTotals.map(formatTotal)),
      ...buildTextList('By project', projectTotals.map(formatTotal)),
    ],
  };
}
