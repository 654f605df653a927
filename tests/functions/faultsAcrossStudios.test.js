import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getDefaultAccess } from '../../functions/domain/members/schemas.js';
import { signInClient } from '../support/client.js';
import { buildReportRequest } from '../support/reportBuilders.js';
import { readStudioDocuments } from './faults/readStudioDocuments.js';

const access = getDefaultAccess('member');

let studios;
let client;
let ownMember;
/** The ids of the second studio. */
let other;

beforeAll(async () => {
  studios = [await createStudio(), await createStudio()];
  const [studio, otherStudio] = studios;
  client = await signInClient(studio.admin);
  ownMember = await studio.addMember();
  const otherClient = await signInClient(otherStudio.admin);
  const { id: projectId } = await addProject(otherStudio);
  const [{ code }] = await otherClient.runCommand('createInvites', { access, emails: [] });
  const reportId = createId();
  const request = buildReportRequest({ projectId });
  await otherClient.runCommand('exportReport', { reportId, request, format: 'csv' });
  const { uid } = await otherStudio.addMember();
  const key = `${otherStudio.orgId}/projects/${projectId}/${studio.admin.uid}/photo`;
  const photoKey = `${otherStudio.orgId}/avatars/${studio.admin.uid}/photo`;
  other = { client: otherClient, projectId, code, reportId, request, uid, key, photoKey };
});

function buildImportRequest({ projectId }) {
  const source = { text: 'Title,Due\nMix,2027-02-15' };
  return { kind: 'deliveries', projectId, nodeId: null, source, options: {} };
}

async function expectRefusedWithoutWrites(sendRequest, code) {
  const readDocuments = () => Promise.all(studios.map(readStudioDocuments));
  const documents = await readDocuments();
  await expect(sendRequest()).rejects.toMatchObject({ code });
  expect(await readDocuments()).toEqual(documents);
}

test.each([
  ['updateMember', 'member', 'not_found', ({ uid }) => ({ uid, access: { role: 'admin' } })],
  [
    'updateMember',
    'project',
    'not_found',
    ({ projectId }) => ({ uid: ownMember.uid, access: { projectIds: [projectId] } }),
  ],
  ['removeMember', 'member', 'not_found', ({ uid }) => ({ uid })],
  [
    'createInvites',
    'project',
    'not_found',
    ({ projectId }) => ({ access: { ...access, projectIds: [projectId] }, emails: [] }),
  ],
  ['revokeInvite', 'invite', 'not_found', ({ code }) => ({ code })],
  ['previewImport', 'project', 'not_found', buildImportRequest],
  ['applyImport', 'project', 'not_found', ids => ({ ...buildImportRequest(ids), fingerprint: '' })],
  ['previewReport', 'project', 'not_found', ({ request }) => ({ request })],
  [
    'exportReport',
    'project',
    'not_found',
    ({ request }) => ({ reportId: createId(), request, format: 'csv' }),
  ],
  ['downloadReport', 'report', 'not_found', ({ reportId }) => ({ reportId })],
  ['deleteReport', 'report', 'not_found', ({ reportId }) => ({ reportId })],
  ['getMediaDownloadUrl', 'key', 'forbidden', ({ key }) => ({ key })],
  [
    'getMediaUploadUrl',
    'key',
    'forbidden',
    ({ key }) => ({ key, size: 100, contentType: 'image/png' }),
  ],
  ['removeMedia', 'key', 'forbidden', ({ key }) => ({ key })],
  ['setProfilePhoto', 'key', 'forbidden', ({ photoKey }) => ({ photoKey })],
])('%s refuses another studio’s %s and writes nothing', (name, description, code, buildPayload) =>
  expectRefusedWithoutWrites(() => client.runCommand(name, buildPayload(other)), code),
);

test('signOutDevice leaves a session of another studio’s user signed in', async () => {
  await client.runCommand('signOutDevice', { sessionId: other.client.sessionId });
  expect(await other.client.runCommand('touchSession')).toHaveProperty('member.status', 'active');
});
