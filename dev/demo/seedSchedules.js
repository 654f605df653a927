import { DAY_MS } from '../../functions/domain/dates.js';
import { getRelativeDate } from '../studio/addProject.js';
import { buildBookingPayload, buildInterval } from '../studio/scheduleBuilders.js';

const ROOMS = [
  { resourceId: 'suite-1', name: 'Suite 1', description: 'Offline edit' },
  { resourceId: 'suite-2', name: 'Suite 2', description: 'Online and client reviews' },
  { resourceId: 'di-theatre', name: 'DI Theatre', description: '4K projection, 12 seats' },
  { resourceId: 'mix-room', name: 'Mix Room', description: 'Atmos 7.1.4' },
  { resourceId: 'dubbing-booth', name: 'Dubbing Booth', description: 'Two microphones' },
  { resourceId: 'vfx-bay', name: 'VFX Bay', description: 'Four workstations' },
];

// Title, project key, room id, person key, days from today, start hour and end hour.
const SESSIONS = [
  ['Director’s review', 'film', 'suite-2', 'meera', [0], 10, 12],
  ['Ep 3 final mix', 'series', 'mix-room', 'tara', [0], 14.5, 18],
  ['Ep 6 offline', 'series', 'suite-1', 'arun', [-2, -1, 0, 1, 2], 9, 13],
  ['Reel 5 grade', 'film', 'di-theatre', 'nila', [-1, 0, 1], 11, 16],
  ['Overnight DCP render', 'film', 'di-theatre', null, [0], 22, 28],
  ['Tamil voice-over', 'tvc', 'dubbing-booth', null, [0], 15, 17],
  ['Agency sign-off', 'tvc', 'suite-2', 'kabir', [1], 16, 17.5],
  ['Rain scene comps', 'series', 'vfx-bay', 'sameer', [1, 2], 10, 18],
  ['Atmos print master', 'film', 'mix-room', 'tara', [3, 4], 10, 19],
  ['Animatic screening', 'animation', 'suite-2', 'kabir', [5], 11, 12.5],
];

function buildIntervals(dayOffsets, startHour, endHour) {
  return dayOffsets.map(offset => buildInterval(getRelativeDate(offset), startHour, endHour));
}

export async function seedSchedules({ users, projects }) {
  const applyMutation = (name, payload) =>
    users.kabir.applyMutation(name, payload, { occurredAt: Date.now() - 3 * DAY_MS });
  const addBooking = fields => applyMutation('createBooking', buildBookingPayload(fields));

  for (const room of ROOMS) {
    await applyMutation('createResource', room);
  }
  for (const [title, projectKey, resourceId, userKey, ...timing] of SESSIONS) {
    await addBooking({
      title,
      projectId: projects[projectKey].id,
      resourceId,
      uid: users[userKey]?.uid ?? null,
      intervals: buildIntervals(...timing),
    });
  }
  await addBooking({
    kind: 'maintenance',
    title: 'Projector calibration',
    resourceId: 'di-theatre',
    intervals: buildIntervals([2], 8, 11),
  });
  await addBooking({ kind: 'leave', uid: users.sameer.uid, intervals: buildIntervals([3], 0, 48) });
}
