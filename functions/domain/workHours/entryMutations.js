import { z } from 'zod';
import { assertNotFutureDate } from '../assertNotFutureDate.js';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { formatDate, formatMinutes } from '../format.js';
import { loadMember } from '../members/loadMember.js';
import { assertSection } from '../permissions.js';
import { loadActiveProject } from '../projects/access.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import {
  assertOwnerOrCoordinator,
  assertWithinDayCap,
  buildHoursActivity,
  buildHoursEntry,
  getCorrectorUid,
} from './entries.js';
import { entryKeyShape, hoursFieldsSchema } from './schemas.js';

const updateSchema = z.strictObject({ ...entryKeyShape, fields: hoursFieldsSchema.partial() });

function describeFields({ date, minutes, note }) {
  return { Date: date, Time: minutes && formatMinutes(minutes), Note: note };
}

function formatEntry({ date, minutes }) {
  return `${formatMinutes(minutes)} on ${formatDate(date)}`;
}

/** A timer that is running or needs review stays editable after its project is archived or hidden. */
async function loadEditableEntry(context) {
  const { payload, member, reader } = context;
  assertSection(member, 'work_hours');
  const entry = await reader.getDocument('workHours', payload.entryId, payload.projectId);
  assertOwnerOrCoordinator(context, entry.uid);
  if (!entry.needsReview && !entry.running) {
    await loadActiveProject(context);
  }
  return entry;
}

/** Checks `payload.fields`, and returns the fields to store. Saving an entry completes its review. */
async function getUpdatedFields(context, entry) {
  const { payload, member, reader } = context;
  if (entry.running) {
    throw new Refusal('timer_running', 'Stop the timer before changing this entry.');
  }
  if (payload.fields.date) {
    assertNotFutureDate(payload.fields.date, context);
  }
  await assertWithinDayCap(reader, { ...entry, ...payload.fields });
  const correctedBy = getCorrectorUid(member, entry.uid);
  return { ...payload.fields, needsReview: false, excessMinutes: 0, correctedBy };
}

export const createHours = {
  schema: hoursFieldsSchema.extend({ ...entryKeyShape, uid: idSchema }),
  describe: payload => ({
    title: 'Logged hours',
    fields: describeFields(payload),
    editRouteName: 'HoursForm',
  }),
  async getResult(context) {
    const { payload, member, reader } = context;
    const { entryId, ...fields } = payload;
    assertSection(member, 'work_hours');
    assertOwnerOrCoordinator(context, fields.uid);
    await loadActiveProject(context);
    await loadMember(reader, fields.uid);
    assertNotFutureDate(fields.date, context);
    const correctedBy = getCorrectorUid(member, fields.uid);
    const entry = buildHoursEntry({ id: entryId, ...fields, correctedBy });
    await assertWithinDayCap(reader, entry);
    const details = { newMinutes: entry.minutes };
    return {
      changes: [buildCreate('workHours', entry)],
      activity: buildHoursActivity(context, entry, `logged ${formatEntry(entry)}`, details),
    };
  },
};

export const updateHours = {
  schema: updateSchema,
  describe: ({ fields }) => ({
    title: 'Edited hours',
    fields: describeFields(fields),
    editRouteName: 'HoursForm',
  }),
  async getResult(context) {
    const entry = await loadEditableEntry(context);
    const fields = await getUpdatedFields(context, entry);
    const updatedEntry = { ...entry, ...fields };
    const [oldText, newText] = [entry, updatedEntry].map(formatEntry);
    const summary = oldText === newText ? `updated ${oldText}` : `changed ${oldText} to ${newText}`;
    const details = { oldMinutes: entry.minutes, newMinutes: updatedEntry.minutes };
    return {
      changes: [buildUpdate('workHours', entry, fields)],
      activity: buildHoursActivity(context, entry, summary, details),
    };
  },
};

/** A record's `projectId` never changes, so the entry is replaced by one in `target.projectId`. */
export const moveHours = {
  schema: updateSchema.extend({ target: z.strictObject(entryKeyShape) }),
  describe: ({ fields }) => ({
    title: 'Moved hours to another project',
    fields: describeFields(fields),
    editRouteName: 'HoursForm',
  }),
  async getResult(context) {
    const { target } = context.payload;
    const entry = await loadEditableEntry(context);
    await loadActiveProject({ ...context, payload: target });
    const { uid, date, minutes, note, startedAt } = entry;
    const movedEntry = buildHoursEntry({
      id: target.entryId,
      projectId: target.projectId,
      uid,
      date,
      minutes,
      note,
      startedAt,
      ...(await getUpdatedFields(context, entry)),
    });
    // The readers of this project's activity may not know the other project, so it is not named.
    const summary = `moved ${formatEntry(entry)} to another project`;
    const details = { oldMinutes: minutes, newMinutes: movedEntry.minutes };
    return {
      changes: [buildDelete('workHours', entry), buildCreate('workHours', movedEntry)],
      activity: buildHoursActivity(context, entry, summary, details),
    };
  },
};

export const deleteHours = {
  schema: z.strictObject(entryKeyShape),
  describe: () => ({ title: 'Deleted hours', fields: {} }),
  async getResult(context) {
    const entry = await loadEditableEntry(context);
    const summary = entry.running ? 'discarded a timer' : `deleted ${formatEntry(entry)}`;
    return {
      changes: [buildDelete('workHours', entry)],
      activity: buildHoursActivity(context, entry, summary, { oldMinutes: entry.minutes }),
    };
  },
};
