import { formatDate, formatMinutes } from '../format.js';
import { formatMemberReference } from '../members/references.js';
import { assertCoordinator, assertProject, assertSection } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { MAX_DAY_MINUTES } from './schemas.js';
import { sumMinutes } from './totals.js';

/** A complete `workHours` record. `fields` needs `id`, `projectId`, `uid`, `date` and `minutes`. */
export function buildHoursEntry(fields) {
  return {
    note: '',
    running: false,
    startedAt: null,
    needsReview: false,
    excessMinutes: 0,
    correctedBy: null,
    ...fields,
  };
}

/** Serializes the changes to one member's hours, which guards the single timer and the day's cap. */
function lockMemberHours(reader, uid) {
  return reader.acquireLock(`hours-${uid}`);
}

export async function findRunningTimer(reader, uid) {
  await lockMemberHours(reader, uid);
  const [timer] = await reader.listDocuments('workHours', [
    ['uid', '==', uid],
    ['running', '==', true],
  ]);
  return timer ?? null;
}

/** The minutes that the entry's day has room for, not counting the entry itself. */
export async function getAvailableMinutes(reader, { id, uid, date }) {
  await lockMemberHours(reader, uid);
  const dayEntries = await reader.listDocuments('workHours', [
    ['uid', '==', uid],
    ['date', '==', date],
  ]);
  return Math.max(0, MAX_DAY_MINUTES - sumMinutes(dayEntries.filter(entry => entry.id !== id)));
}

export async function assertWithinDayCap(reader, entry) {
  const availableMinutes = await getAvailableMinutes(reader, entry);
  if (entry.minutes > availableMinutes) {
    const remainder =
      availableMinutes > 0 ? `has room for ${formatMinutes(availableMinutes)}` : 'is full';
    throw new Refusal(
      'day_cap',
      `A day holds 24 h at most. ${formatDate(entry.date)} ${remainder}.`,
      {
        field: 'minutes',
      },
    );
  }
}

/** Refuses a change to the hours of `uid` in the payload's project, unless they are the member's own. */
export function assertOwnerOrCoordinator({ member, payload }, uid) {
  if (uid !== member.uid) {
    assertCoordinator(member);
    assertSection(member, 'work_hours');
    assertProject(member, payload.projectId);
  }
}

/** The `correctedBy` of an entry of `uid` that `member` writes. */
export function getCorrectorUid(member, uid) {
  return uid === member.uid ? null : member.uid;
}

/** The summary names the entry's owner if someone else acted: "logged 2 h for Arun Rao". */
export function buildHoursActivity({ member }, entry, summary, details) {
  return {
    projectId: entry.projectId,
    section: 'work_hours',
    summary:
      entry.uid === member.uid ? summary : `${summary} for ${formatMemberReference(entry.uid)}`,
    details: { entryId: entry.id, uid: entry.uid, date: entry.date, ...details },
  };
}
