import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { MAX_HOURLY_IMPORT_COUNT } from '../../functions/domain/imports/schemas.js';
import { consumeRateLimit } from '../../functions/src/consumeRateLimit.js';
import { createClient, signInClient } from '../support/client.js';

const TEXTS = {
  deliveries: 'Episode,Title,Due\n1,Mix,2027-02-15',
  drives: 'Label,Size,Location\nHDD-014,4 TB,Vault',
};

let studio;
let adminClient;

beforeAll(async () => {
  studio = await createStudio();
  adminClient = await signInClient(studio.admin);
});

/** Adds a project, and returns a valid payload for each command by its name. */
async function prepareImport(kind, text = TEXTS[kind]) {
  const { id: projectId } = await addProject(studio);
  const request = { kind, projectId, nodeId: null, source: { text }, options: {} };
  const { fingerprint } = await adminClient.runCommand('previewImport', request);
  return { previewImport: request, applyImport: { ...request, fingerprint } };
}

function listDeliveries({ projectId }) {
  return studio.listDocuments('deliveries', [['projectId', '==', projectId]]);
}

describe.each(['previewImport', 'applyImport'])('access to %s', name => {
  async function runAs(kind, access) {
    const payloads = await prepareImport(kind);
    const user = await studio.addMember({ projectIds: [payloads[name].projectId], ...access });
    return (await signInClient(user)).runCommand(name, payloads[name]);
  }

  test.each([
    ['deliveries', { role: 'coordinator' }],
    ['drives', { role: 'member', sections: ['data_centre'] }],
  ])('permits %s for %j', async (kind, access) => {
    expect((await runAs(kind, access)).counts.new).toBe(1);
  });

  test.each([
    ['deliveries', { role: 'member', sections: ['data_centre'] }],
    ['deliveries', { role: 'coordinator', projectIds: [] }],
    ['drives', { role: 'coordinator', sections: [] }],
    ['drives', { role: 'member', sections: ['data_centre'], projectIds: [] }],
  ])('refuses %s for %j', async (kind, access) => {
    await expect(runAs(kind, access)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a caller who is signed out', async () => {
    await expect(createClient().runCommand(name)).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('does not find the project for an admin of another organization', async () => {
    const client = await signInClient((await createStudio()).admin);
    await expect(
      client.runCommand(name, (await prepareImport('deliveries'))[name]),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('two concurrent imports of one file write it once', async () => {
  const { applyImport: payload } = await prepareImport('deliveries');
  await Promise.all([1, 2].map(() => adminClient.runCommand('applyImport', payload)));
  expect(await listDeliveries(payload)).toMatchObject([{ revision: 1 }]);
});

test('imports 2,000 rows in one request', async () => {
  const lines = Array.from(
    { length: 2000 },
    (_, index) => `${(index % 50) + 1},Item ${index},15-Feb-27`,
  );
  const { applyImport: payload } = await prepareImport(
    'deliveries',
    ['Ep,Title,Due', ...lines].join('\n'),
  );
  await adminClient.runCommand('applyImport', payload);
  expect(await listDeliveries(payload)).toHaveLength(2000);
});

test('refuses a preview past the hourly limit', async () => {
  const { previewImport } = await prepareImport('deliveries');
  const user = await studio.addMember({ role: 'coordinator' });
  const limit = MAX_HOURLY_IMPORT_COUNT;
  await consumeRateLimit({ key: `imports/${user.uid}`, limit, cost: limit, windowMs: HOUR_MS });
  const client = await signInClient(user);
  await expect(client.runCommand('previewImport', previewImport)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
