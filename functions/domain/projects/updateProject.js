import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { addDays, countDaysBetween } from '../dates.js';
import { formatCount, formatDate } from '../format.js';
import { dateSchema, idSchema, parseOrRefuse } from '../schemas.js';
import { isTaskOpen } from '../tasks/rules.js';
import { loadManagedProject } from './access.js';
import { assertDateOrder, describeProjectFields } from './createProject.js';
import { getNodePercent } from './progress.js';
import { projectFieldsSchema } from './schemas.js';

/** Departments change through `changeDepartments`. */
export const projectChangesSchema = projectFieldsSchema.omit({ departments: true }).partial();

const DATED_COLLECTIONS = ['nodes', 'deliveries', 'tasks'];

/** The unfinished records of one project that have a due date, each `{ collection, record }`. */
export function getOpenDatedRecords({ nodes, deliveries, tasks }) {
  const openRecords = {
    nodes: nodes.filter(node => getNodePercent(node, nodes) < 100),
    deliveries: deliveries.filter(delivery => ['pending', 'rejected'].includes(delivery.status)),
    tasks: tasks.filter(isTaskOpen),
  };
  return DATED_COLLECTIONS.flatMap(collection =>
    openRecords[collection]
      .filter(record => record.dueDate)
      .map(record => ({ collection, record })),
  );
}

async function buildDateShifts(reader, projectId, dayCount) {
  const [nodes, deliveries, tasks] = await Promise.all(
    DATED_COLLECTIONS.map(collection =>
      reader.listDocuments(collection, [['projectId', '==', projectId]]),
    ),
  );
  return getOpenDatedRecords({ nodes, deliveries, tasks }).map(({ collection, record }) =>
    buildUpdate(collection, record, {
      dueDate: parseOrRefuse(dateSchema, addDays(record.dueDate, dayCount)),
    }),
  );
}

function summarizeUpdate(project, fields, shiftCount) {
  const name = fields.name ?? project.name;
  if (!fields.deliveryDate) {
    return `edited ${name}`;
  }
  const shiftText = shiftCount > 0 ? `, and ${formatCount(shiftCount, 'open date')} with it` : '';
  return `moved the delivery of ${name} to ${formatDate(fields.deliveryDate)}${shiftText}`;
}

/** With `shouldShiftDates`, the open due dates move by as many days as the delivery date does. */
export const updateProject = {
  schema: z.strictObject({
    projectId: idSchema,
    fields: projectChangesSchema,
    shouldShiftDates: z.boolean().optional(),
  }),
  describe: ({ fields }) => ({ title: 'Edited project', fields: describeProjectFields(fields) }),
  async getResult(context) {
    const { projectId, fields, shouldShiftDates } = context.payload;
    const project = await loadManagedProject(context);
    const updatedProject = { ...project, ...fields };
    assertDateOrder(updatedProject);
    const dayCount = countDaysBetween(project.deliveryDate, updatedProject.deliveryDate);
    const shifts =
      shouldShiftDates && dayCount !== 0
        ? await buildDateShifts(context.reader, projectId, dayCount)
        : [];
    return {
      changes: [buildUpdate('projects', project, fields), ...shifts],
      activity: {
        projectId,
        summary: summarizeUpdate(project, fields, shifts.length),
        details: fields,
      },
    };
  },
};
