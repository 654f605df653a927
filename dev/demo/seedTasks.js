import { HOUR_MS } from '../../functions/domain/dates.js';
import { getRelativeDate } from '../studio/addProject.js';

// Each row: project, assignee, title, days until due, priority, status, episode number.
const TASKS = [
  ['series', 'meera', 'Send the weekly status report to Harbour Stream', -1, 'high', 'todo'],
  ['film', 'meera', 'Confirm the CBFC screening slot', 0, 'high', 'doing'],
  ['tvc', 'meera', 'Chase agency approval of the Tamil supers', 0, 'normal', 'todo'],
  ['series', 'meera', 'Approve the end credits', 0, 'normal', 'todo', 3],
  ['film', 'meera', 'Order KDMs for the overseas release', 1, 'normal', 'todo'],
  ['animation', 'meera', 'Sign off the voice cast', 4, 'normal', 'todo'],
  ['film', 'meera', 'Book the LTO archive run', 16, 'low', 'todo'],
  ['animation', 'meera', 'Collect reference for the monsoon episode', null, 'low', 'todo'],
  ['series', 'meera', 'Share the locked cut with the composer', -3, 'normal', 'done', 2],
  ['series', 'kabir', 'Book the mix room for the redelivery', 0, 'high', 'todo', 3],
  ['tvc', 'kabir', 'Send broadcast masters to the channels', 1, 'high', 'todo'],
  ['series', 'arun', 'Add the tobacco warning at 00:31:02', 0, 'high', 'doing', 3],
  ['series', 'arun', 'Trim the recap to 45 seconds', 3, 'normal', 'todo', 5],
  ['film', 'arun', 'Export EDL and AAF for reel 4', -2, 'normal', 'done'],
  ['series', 'nila', 'Match the night exteriors', 2, 'normal', 'doing', 4],
  ['tvc', 'nila', 'Warm up the pack shot', -1, 'normal', 'done'],
  ['series', 'sameer', 'Paint out the boom in the ferry scene', 5, 'normal', 'todo', 4],
  ['series', 'tara', 'Fix the left surround drop-out', 1, 'high', 'doing', 3],
  ['film', 'tara', 'Check the M&E for dialogue', 6, 'normal', 'todo'],
];

const SOURCES_BY_TITLE = {
  'Add the tobacco warning at 00:31:02': {
    type: 'delivery',
    deliveryId: 'monsoon-tapes-ep3-imf',
    noteId: 'note-1',
  },
};

async function addTask({ studio, users, projects }, row, index) {
  const [projectKey, userKey, title, dueDayCount, priority, status, episodeNumber] = row;
  const projectId = projects[projectKey].id;
  const nodes = await studio.listDocuments('nodes', [['projectId', '==', projectId]]);
  const episode = nodes.find(node => node.type === 'episode' && node.number === episodeNumber);
  const taskKey = { projectId, taskId: `demo-task-${index}` };
  const fields = {
    title,
    nodeId: episode?.id ?? projectId,
    assigneeUid: users[userKey].uid,
    dueDate: dueDayCount === null ? null : getRelativeDate(dueDayCount),
    priority,
    source: SOURCES_BY_TITLE[title] ?? null,
  };
  const author = userKey === 'meera' && index < 2 ? users.kabir : users.meera;
  const occurredAt = Date.now() - (30 + index * 5) * HOUR_MS;
  await author.applyMutation('createTask', { ...taskKey, ...fields }, { occurredAt });
  if (status !== 'todo') {
    const time = { occurredAt: occurredAt + 28 * HOUR_MS };
    await users[userKey].applyMutation('setTaskStatus', { ...taskKey, status }, time);
  }
}

function addRecentProjects({ studio, users, projects }) {
  return Object.values(users).flatMap(({ uid }) =>
    Object.values(projects)
      .filter(project => project.memberIds.includes(uid))
      .map(({ id: projectId }, index) =>
        studio.writeDocument('recentProjects', {
          id: `${uid}_${projectId}`,
          projectId,
          uid,
          openedAt: Date.now() - (index + 1) * HOUR_MS,
        }),
      ),
  );
}

export async function seedTasks(demo) {
  await Promise.all([
    ...TASKS.map((row, index) => addTask(demo, row, index)),
    ...addRecentProjects(demo),
  ]);
}
