import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { getDateAt } from '../dates.js';
import { formatMinutes } from '../format.js';
import { assertSection } from '../permissions.js';
import { loadActiveProject } from '../projects/access.js';
import { Refusal } from '../Refusal.js';
import { buildTimerStop, getElapsedMinutes } from './buildTimerStop.js';
import {
  assertOwnerOrCoordinator,
  buildHoursActivity,
  buildHoursEntry,
  findRunningTimer,
} from './entries.js';
import { entryKeyShape, timerFieldsSchema, timerIdSchema } from './schemas.js';

export const startTimer = {
  schema: timerFieldsSchema.extend({ entryId: timerIdSchema }),
  describe: ({ note }) => ({ title: 'Started timer', fields: { Note: note } }),
  async getResult(context) {
    const { payload, member, reader, occurredAt, utcOffsetMinutes } = context;
    assertSection(member, 'work_hours');
    await loadActiveProject(context);
    if (await findRunningTimer(reader, member.uid)) {
      throw new Refusal('timer_running', 'A timer is already running. Stop it to start another.');
    }
    const timer = buildHoursEntry({
      id: payload.entryId,
      projectId: payload.projectId,
      uid: member.uid,
      date: getDateAt(occurredAt, utcOffsetMinutes),
      minutes: 0,
      note: payload.note,
      running: true,
      startedAt: occurredAt,
    });
    return {
      changes: [buildCreate('workHours', timer)],
      activity: buildHoursActivity(context, timer, 'started a timer'),
    };
  },
};

/** The owner needs no project or section, so that a change of access never leaves a timer running. */
export const stopTimer = {
  schema: z.strictObject(entryKeyShape),
  describe: () => ({ title: 'Stopped timer', fields: {} }),
  async getResult(context) {
    const { payload, reader, occurredAt } = context;
    const timer = await reader.getDocument('workHours', payload.entryId, payload.projectId);
    assertOwnerOrCoordinator(context, timer.uid);
    // Another device stopped it first.
    if (!timer.running) {
      return { changes: [] };
    }
    const elapsedMinutes = getElapsedMinutes(timer, occurredAt);
    const summary = `stopped a timer at ${formatMinutes(elapsedMinutes)}`;
    return {
      changes: await buildTimerStop(context, timer),
      activity: buildHoursActivity(context, timer, summary, { elapsedMinutes }),
    };
  },
};
