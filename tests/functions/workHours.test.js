import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { buildHoursEntry } from '../../functions/domain/workHours/entries.js';
import { describeMutationAccess } from './describeMutationAccess.js';

function buildHoursPayload(project, owner, minutes = 30) {
  return {
    projectId: project.id,
    entryId: createId(),
    uid: owner.uid,
    date: getRelativeDate(),
    minutes,
    note: '',
  };
}

async function addEntry({ studio, project }, owner, fields) {
  const { entryId, ...entry } = buildHoursPayload(project, owner);
  await studio.writeDocument('workHours', buildHoursEntry({ id: entryId, ...entry, ...fields }));
  return { projectId: project.id, entryId };
}

function addTimer(context, owner) {
  return addEntry(context, owner, { minutes: 0, running: true, startedAt: Date.now() });
}

const ENTRY_PAYLOAD_BUILDERS = {
  createHours: ({ project }, owner) => buildHoursPayload(project, owner),
  updateHours: async (context, owner) => ({
    ...(await addEntry(context, owner)),
    fields: { minutes: 20 },
  }),
  moveHours: async (context, owner) => ({
    ...(await addEntry(context, owner)),
    fields: {},
    target: { projectId: context.project.id, entryId: createId() },
  }),
  deleteHours: addEntry,
};

describeMutationAccess('startTimer', {
  minimumRole: 'member',
  needsSection: true,
  buildPayload: ({ project }) => ({ projectId: project.id, entryId: createId(), note: '' }),
});

describe('own hours', () => {
  Object.entries(ENTRY_PAYLOAD_BUILDERS).forEach(([name, buildPayload]) =>
    describeMutationAccess(name, {
      minimumRole: 'member',
      needsSection: true,
      buildPayload: context => buildPayload(context, context.user),
    }),
  );

  describeMutationAccess('stopTimer', {
    minimumRole: 'member',
    needsProject: false,
    buildPayload: context => addTimer(context, context.user),
  });
});

describe('another member’s hours', () => {
  Object.entries({ ...ENTRY_PAYLOAD_BUILDERS, stopTimer: addTimer }).forEach(
    ([name, buildPayload]) =>
      describeMutationAccess(name, {
        minimumRole: 'coordinator',
        needsSection: true,
        buildPayload: context => buildPayload(context, context.studio.admin),
      }),
  );
});

describe('concurrent requests', () => {
  async function countApplied(name, buildPayload) {
    const studio = await createStudio();
    const project = await addProject(studio);
    await Promise.allSettled(
      [1, 2, 3].map(() => studio.admin.applyMutation(name, buildPayload(project, studio.admin))),
    );
    return (await studio.listDocuments('workHours')).length;
  }

  test('start one timer', async () => {
    const buildPayload = project => ({ projectId: project.id, entryId: createId(), note: '' });

    expect(await countApplied('startTimer', buildPayload)).toBe(1);
  });

  test('stay within the day’s cap', async () => {
    expect(
      await countApplied('createHours', (project, user) => buildHoursPayload(project, user, 800)),
    ).toBe(1);
  });
});
