import { buildCreate, buildUpdate } from '../changes.js';
import { addDays, getDateAt, getStartOfDate, MINUTE_MS } from '../dates.js';
import { buildHoursEntry, findRunningTimer, getAvailableMinutes } from './entries.js';
import { sumMinutes } from './totals.js';

// Bounds the entries that a forgotten timer creates. Later minutes count as excess.
const MAX_TIMER_DAY_COUNT = 7;
// A timer that ran longer than this was probably left running.
const MAX_PLAUSIBLE_MINUTES = 16 * 60;

/** Rounded to the nearest minute, and at least 1. */
export function getElapsedMinutes(timer, stoppedAt) {
  return Math.max(1, Math.round((stoppedAt - timer.startedAt) / MINUTE_MS));
}

/** Splits `minutes` from `startedAt` at each local midnight, into a list of `{ date, minutes }`. */
function splitAtMidnight(startedAt, minutes, utcOffsetMinutes) {
  const segments = [];
  let date = getDateAt(startedAt, utcOffsetMinutes);
  while (sumMinutes(segments) < minutes) {
    const nextDate = addDays(date, 1);
    const midnightMinutes = Math.ceil(
      (getStartOfDate(nextDate, utcOffsetMinutes) - startedAt) / MINUTE_MS,
    );
    const isLastDay = segments.length === MAX_TIMER_DAY_COUNT - 1;
    const endMinutes = isLastDay ? minutes : Math.min(minutes, midnightMinutes);
    segments.push({ date, minutes: endMinutes - sumMinutes(segments) });
    date = nextDate;
  }
  return segments;
}

/**
 * The changes that stop `timer`: one entry per day. It never refuses. Minutes over a day's cap are
 * stored as `excessMinutes` with `needsReview`, so the owner learns of them whenever the stop syncs.
 */
export async function buildTimerStop({ reader, occurredAt, utcOffsetMinutes }, timer) {
  const { id, projectId, uid, note, startedAt } = timer;
  const elapsedMinutes = getElapsedMinutes(timer, occurredAt);
  const changes = [];
  for (const { date, minutes } of splitAtMidnight(startedAt, elapsedMinutes, utcOffsetMinutes)) {
    const storedMinutes = Math.min(minutes, await getAvailableMinutes(reader, { id, uid, date }));
    const fields = {
      date,
      minutes: storedMinutes,
      running: false,
      excessMinutes: minutes - storedMinutes,
      needsReview: storedMinutes < minutes || elapsedMinutes > MAX_PLAUSIBLE_MINUTES,
    };
    const laterEntry = { id: `${id}-${changes.length}`, projectId, uid, note, ...fields };
    changes.push(
      changes.length === 0
        ? buildUpdate('workHours', timer, fields)
        : buildCreate('workHours', buildHoursEntry(laterEntry)),
    );
  }
  return changes;
}

/** As `buildTimerStop` for the timer of member `uid`. Returns no changes if none is running. */
export async function buildMemberTimerStop(context, uid) {
  const timer = await findRunningTimer(context.reader, uid);
  return timer ? buildTimerStop(context, timer) : [];
}
