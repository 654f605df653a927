import { DAY_MS, HOUR_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { getEpisodeTitle } from '../../functions/domain/projects/nodes.js';
import { getRelativeDate } from '../studio/addProject.js';

// Each project has a lead for each department, and each node a percent for each, in the same order.
const SERIES = {
  leads: ['arun', 'sameer', 'nila', 'tara', 'kabir'],
  dueDayCounts: [-21, -8, -1, 12, 19, 26, 32, 38],
  percents: [
    [100, 100, 100, 100, 100],
    [100, 100, 100, 100, 60],
    [100, 100, 100, 70, 40],
    [100, 80, 55, 45, 0],
    [100, 40, 10, 20, 0],
    [65, 10, 0, 0, 0],
    [30, 0, 0, 0, 0],
    [],
  ],
};

const FILM = {
  leads: ['arun', 'kabir', 'kabir', 'nila', 'tara', 'nila'],
  dueDayCounts: [-6, 3, 8, 10],
  percents: [
    [100, 100, 100, 100, 100, 100],
    [100, 100, 100, 100, 90, 60],
    [100, 100, 85, 80, 70, 30],
    [100, 90, 70, 60, 50, 0],
  ],
};

const ANIMATION = {
  leads: ['kabir', 'kabir', 'sameer', 'sameer', 'tara'],
  dueDayCounts: Array.from({ length: 26 }, (_, index) => 30 + index * 9),
  percents: [[100, 100, 70, 30, 10], [100, 100, 35], [100, 80], [100, 40], [75], [30]],
};

const TVC = { leads: ['arun', 'nila', 'nila', 'kabir', 'arun'], percents: [100, 100, 100, 85, 70] };

async function setLeads(users, project, leads) {
  for (const [index, department] of project.departments.entries()) {
    const payload = { projectId: project.id, nodeId: project.id, department };
    await users.kabir.applyMutation(
      'setDepartmentLead',
      { ...payload, leadUid: users[leads[index]].uid },
      { occurredAt: Date.now() - 10 * DAY_MS },
    );
  }
}

/** Later nodes were worked on more recently, so that a report over a period shows a change. */
async function setPercents(users, { projectId, nodeId, leads, percents, dayCount }) {
  for (const [index, percent] of percents.entries()) {
    if (percent > 0) {
      await users[leads[index]].applyMutation(
        'setDepartmentPercent',
        { projectId, progressId: `${nodeId}-${index}`, percent },
        { occurredAt: Date.now() - dayCount * DAY_MS - (percents.length - index) * HOUR_MS },
      );
    }
  }
}

async function seedNodes(users, project, type, { leads, dueDayCounts, percents }) {
  const isEpisode = type === 'episode';
  const nodes = dueDayCounts.map((dayCount, index) => ({
    nodeId: `${project.id}-${isEpisode ? 'ep' : 'reel'}${index + 1}`,
    title: isEpisode ? getEpisodeTitle(index + 1) : `Reel ${index + 1}`,
    number: index + 1,
    dueDate: getRelativeDate(dayCount),
  }));
  await setLeads(users, project, leads);
  await users.kabir.applyMutation(
    'createNodes',
    { projectId: project.id, parentId: null, type, nodes },
    { occurredAt: Date.now() - 10 * DAY_MS },
  );
  for (const [index, nodePercents] of percents.entries()) {
    await setPercents(users, {
      projectId: project.id,
      nodeId: nodes[index].nodeId,
      leads,
      percents: nodePercents,
      dayCount: Math.max(0, 9 - index * 2),
    });
  }
}

async function seedTvc(users, project) {
  await setLeads(users, project, TVC.leads);
  await setPercents(users, { ...TVC, projectId: project.id, nodeId: project.id, dayCount: 1 });
}

async function seedNotes({ studio, users, projects: { series, film, tvc } }) {
  const notes = [
    [
      series,
      series.id,
      'kabir',
      6,
      'Harbour Stream reviews every Friday at 4. Send screeners by Thursday night.',
    ],
    [
      series,
      series.id,
      'nila',
      2,
      'Show LUT is v3. Rain scenes stay cool; keep skin tones where they are.',
    ],
    [
      series,
      `${series.id}-ep3`,
      'tara',
      1,
      'Left surround drops out at 12:41. Re-printing the 5.1 tonight.',
    ],
    [
      film,
      film.id,
      'arun',
      4,
      'CBFC wants the tobacco notice in reels 2 and 4, in every language.',
    ],
    [
      tvc,
      tvc.id,
      'kabir',
      3,
      'The agency approved the new pack shot. Use it in all 6 s cut-downs.',
    ],
  ];
  await Promise.all(
    notes.map(([project, nodeId, author, dayCount, body]) =>
      studio.writeDocument('notes', {
        projectId: project.id,
        nodeId,
        authorUid: users[author].uid,
        body,
        createdAt: Date.now() - dayCount * DAY_MS,
      }),
    ),
  );
}

/** `items` are `[text, key of the user who ticked it]`. */
async function seedChecklist(users, projectId, nodeId, items) {
  const idPrefix = createId();
  await users.kabir.applyMutation(
    'createChecklistItems',
    { projectId, nodeId, idPrefix, texts: items.map(([text]) => text) },
    { occurredAt: Date.now() - 9 * DAY_MS },
  );
  for (const [index, [, userKey]] of items.entries()) {
    await users[userKey]?.applyMutation(
      'setChecklistItemDone',
      { projectId, itemId: `${idPrefix}-${index}`, done: true },
      { occurredAt: Date.now() - (items.length - index) * 9 * HOUR_MS },
    );
  }
}

async function seedChecklists({ users, projects: { series, film, tvc } }) {
  await seedChecklist(users, series.id, series.id, [
    ['Title sequence approved', 'kabir'],
    ['Show LUT signed off', 'nila'],
    ['Music cue sheet filed'],
    ['Age-rating card received'],
  ]);
  await seedChecklist(users, series.id, `${series.id}-ep3`, [
    ['Picture lock', 'arun'],
    ['Grade approved', 'nila'],
    ['Loudness measured', 'tara'],
    ['Tobacco notices'],
    ['Platform QC passed'],
  ]);
  await seedChecklist(users, film.id, film.id, [
    ['Conform matches the locked cut', 'arun'],
    ['Credits approved', 'kabir'],
    ['Certificate card'],
    ['Full DCP playback'],
  ]);
  await seedChecklist(users, tvc.id, tvc.id, [
    ['Frame-exact length', 'arun'],
    ['Pack shot and logo approved', 'kabir'],
    ['Supers proofread per language'],
  ]);
}

// One transaction at a time: the emulator makes concurrent queries of a collection wait for each other.
export async function seedProgress(demo) {
  const { users, projects } = demo;
  await seedNodes(users, projects.series, 'episode', SERIES);
  await seedNodes(users, projects.film, 'branch', FILM);
  await seedNodes(users, projects.animation, 'episode', ANIMATION);
  await seedTvc(users, projects.tvc);
  await seedNotes(demo);
  await seedChecklists(demo);
}
