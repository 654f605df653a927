import { NO_PROJECT } from '../../functions/domain/permissions.js';
import { getRelativeDate } from '../studio/addProject.js';
import { buildInterval } from '../studio/scheduleBuilders.js';

// Author key, project key, days from today, hour and text.
const ENTRIES = [
  ['arun', 'series', 0, 7.2, 'Ep 5 is locked. AAF and reference sent to Sound and Grade.'],
  [
    'nila',
    'film',
    0,
    7.6,
    'Reel 4 grade approved by the DoP. Two night shots in reel 5 still need a denoise pass.',
  ],
  ['kabir', null, 0, 7.9, 'The power backup test is at 13:00. Save your work before lunch.'],
  [
    'tara',
    'series',
    -1,
    18.5,
    'Fixed the left surround drop-out in Ep 3. Loudness reads −27 LKFS.',
  ],
  [
    'meera',
    'tvc',
    -1,
    16,
    'Northlight approved the Hindi and Bengali 30s. Tamil supers are with their proofreader.',
  ],
  [
    'sameer',
    'series',
    -2,
    19.25,
    'Delivered 14 of 22 rain comps for Ep 4. Waiting for clean plates of the bridge.',
  ],
  [
    'arun',
    'film',
    -3,
    12.75,
    'Made the CBFC trims in reels 2 and 4. The new EDL is on the server.',
  ],
  [
    'sameer',
    'animation',
    -4,
    15,
    'Storyboards for episodes 1 to 3 are in. The animatic starts next week.',
  ],
  [
    'kabir',
    'film',
    -6,
    11,
    'Red Earth confirmed five release languages. Dubbing dates are booked.',
  ],
  ['nila', null, -16, 10.5, 'Calibrated the DI Theatre projector and both grading monitors.'],
];

export async function seedTeamLog({ studio, users, projects }) {
  await Promise.all(
    ENTRIES.map(([userKey, projectKey, dayOffset, hour, text]) => {
      const date = getRelativeDate(dayOffset);
      return studio.writeDocument('logEntries', {
        projectId: projects[projectKey]?.id ?? NO_PROJECT,
        authorUid: users[userKey].uid,
        createdAt: Math.min(Math.round(buildInterval(date, hour, hour).start), Date.now()),
        date,
        text,
      });
    }),
  );
}
