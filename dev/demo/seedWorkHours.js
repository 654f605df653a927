import { createHash } from 'node:crypto';
import { buildCreate } from '../../functions/domain/changes.js';
import { getWeekdayIndex, MINUTE_MS } from '../../functions/domain/dates.js';
import { buildHoursEntry } from '../../functions/domain/workHours/entries.js';
import { runOrganizationTransaction } from '../../functions/src/mutations/runOrganizationTransaction.js';
import { writeChanges } from '../../functions/src/mutations/writeChanges.js';
import { getRelativeDate } from '../studio/addProject.js';

const DAY_COUNT = 20 * 7;

// The notes that each person writes, by project.
const NOTES = {
  meera: {
    film: ['Reel 4 review', 'Producer screening', 'CBFC paperwork'],
    series: ['Ep 3 QC review', 'Platform call'],
    tvc: ['Agency feedback'],
  },
  kabir: {
    film: ['Dubbing schedule', 'DCP logistics'],
    series: ['Turnovers', 'Weekly report'],
    animation: ['Pipeline planning'],
  },
  arun: {
    film: ['Reel 4 trims', 'Trailer cut'],
    series: ['Ep 5 fine cut', 'Ep 6 assembly'],
    tvc: ['15 s cutdowns'],
  },
  nila: {
    film: ['Reel 2 DI', 'Song grade'],
    series: ['Ep 3 grade', 'HDR trim pass'],
    tvc: ['Pack shot grade'],
  },
  sameer: { series: ['Rain comps', 'Wire removal'], animation: ['Look development'] },
  tara: { film: ['Foley edit', 'Atmos premix'], series: ['Ep 3 mix', 'Dialogue edit'] },
};

/** An integer below `limit` that depends only on `key`, so that every reset gives the same charts. */
function hashToInteger(key, limit) {
  return createHash('sha256').update(key).digest().readUInt32BE() % limit;
}

function buildDayEntries({ users, projects }, userKey, dayIndex) {
  const date = getRelativeDate(-dayIndex);
  const dayKey = `${userKey}-${dayIndex}`;
  const weekdayIndex = getWeekdayIndex(date);
  const isDayOff = weekdayIndex === 6 || hashToInteger(dayKey, weekdayIndex === 5 ? 2 : 14) === 0;
  // A person's first project also takes the preparation before its start date.
  const projectKeys = Object.keys(NOTES[userKey]).filter(
    (key, index) => index === 0 || projects[key].startDate <= date,
  );
  if (isDayOff && dayIndex > 0) {
    return [];
  }
  const entryCount = weekdayIndex === 5 || dayIndex === 0 ? 1 : 2;
  return Array.from({ length: entryCount }, (_, index) => {
    const id = `hours-${dayKey}-${index}`;
    const projectKey = projectKeys[hashToInteger(`${id}-project`, projectKeys.length)];
    const notes = NOTES[userKey][projectKey];
    return buildHoursEntry({
      id,
      projectId: projects[projectKey].id,
      uid: users[userKey].uid,
      date,
      minutes: 120 + 30 * hashToInteger(id, 9),
      note: notes[(dayIndex + index) % notes.length],
    });
  });
}

export async function seedWorkHours(demo) {
  const { studio, users, projects } = demo;
  const changes = Object.keys(NOTES)
    .flatMap(userKey =>
      Array.from({ length: DAY_COUNT }, (_, dayIndex) => buildDayEntries(demo, userKey, dayIndex)),
    )
    .flat()
    .map(entry => buildCreate('workHours', entry));
  await runOrganizationTransaction(studio.orgId, source => writeChanges(source, changes));
  await users.nila.applyMutation(
    'startTimer',
    { projectId: projects.series.id, entryId: 'nila-timer', note: 'Ep 4 grade' },
    { occurredAt: Date.now() - 134 * MINUTE_MS },
  );
}
