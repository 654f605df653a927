import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { SECTIONS } from '../../../functions/domain/permissions.js';
import { buildDeliveryPayload, TRANSITIONS } from '../../support/deliveries.js';
import { createMemoryServer } from '../../support/memory/createMemoryServer.js';
import { createIntegers } from './createPicker.js';
import { createSimulation, USER_IDS } from './createSimulation.js';

export const START_TIME = '2027-01-11T04:30:00Z';
export const PROJECT_IDS = ['alpha', 'beta'];

// Every user makes these edits in order, so that every later edit finds a record to work on.
const SEED_EDIT_NAMES = [
  'createNodes',
  'createNote',
  'createChecklistItems',
  'createTask',
  'createDelivery',
  'createResource',
  'createBooking',
  'createDataAsset',
  'createHours',
  'createLogEntry',
  'createSupportTicket',
  'sendMessage',
];
const ADMIN_SEED_EDIT_NAMES = ['checkOutDataAsset', 'startTimer', 'createShortlistEntry'];

async function addAnsweredDelivery(admin, projectId, status) {
  const deliveryId = `${projectId}-${status}`;
  await admin.applyMutation('createDelivery', buildDeliveryPayload(projectId, { deliveryId }));
  for (const transition of [TRANSITIONS.sent, TRANSITIONS[status]]) {
    await admin.applyMutation('setDeliveryStatus', { projectId, deliveryId, transition });
  }
}

async function createStudioRecords() {
  const server = createMemoryServer();
  const access = { sections: SECTIONS, projectIds: PROJECT_IDS };
  const admin = await server.addMember({ uid: 'admin', role: 'admin' });
  await server.addMember({ uid: 'coordinator', role: 'coordinator', ...access });
  await server.addMember({ uid: 'member', role: 'member', ...access });
  await server.addMember({ uid: 'freelancer', role: 'member', ...access });
  for (const projectId of [...PROJECT_IDS, 'archive']) {
    await admin.applyMutation('createProject', buildProjectPayload({ projectId }));
  }
  await admin.applyMutation('archiveProject', { projectId: 'archive' });
  for (const projectId of PROJECT_IDS) {
    await server.writeDocument('projects', { id: projectId, projectId, memberIds: USER_IDS });
    await addAnsweredDelivery(admin, projectId, 'accepted');
    await addAnsweredDelivery(admin, projectId, 'rejected');
  }
  for (const id of ['news1', 'news2']) {
    await server.writeDocument('newsItems', {
      id,
      title: 'Kaveri Road wraps',
      description: '',
      url: `https://news.example/${id}`,
      source: 'Reel Daily',
      language: 'Tamil',
      stage: 'post_production',
      filmTitle: null,
      publishedAt: Date.now(),
    });
  }
  return server.listRecords();
}

/** The records of a studio in use, the same on every call. Needs `vi.useFakeTimers()`. */
export async function createSeedRecords() {
  vi.setSystemTime(START_TIME);
  const simulation = await createSimulation(await createStudioRecords(), { idPrefix: 'seed' });
  const steps = [
    ...SEED_EDIT_NAMES.flatMap(name => USER_IDS.map((uid, clientIndex) => ({ name, clientIndex }))),
    ...ADMIN_SEED_EDIT_NAMES.map(name => ({ name, clientIndex: 0 })),
  ];
  for (const [index, step] of steps.entries()) {
    await simulation.runStep({
      ...step,
      type: 'edit',
      isSettled: true,
      integers: createIntegers(index),
    });
  }
  await simulation.stop();
  return simulation.server
    .listRecords()
    .filter(({ collection }) => !['sessions', 'mutationOutcomes', 'activity'].includes(collection));
}
