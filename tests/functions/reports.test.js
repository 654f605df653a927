import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { REPORT_ACTIONS } from '../../functions/domain/permissions.js';
import { MAX_PDF_ROW_COUNT } from '../../functions/domain/reports/limits.js';
import { getDocumentReference } from '../../functions/src/documents.js';
import { firestore } from '../../functions/src/firebase.js';
import { signInClient } from '../support/client.js';
import { buildReportHoursEntry, buildReportRequest } from '../support/reportBuilders.js';

const FORBIDDEN = { code: 'forbidden' };

let studio;
let series;
let film;

async function addClient(access) {
  const user = await studio.addMember({ role: 'coordinator', ...access });
  return { ...user, ...(await signInClient(user)) };
}

function addHours(uid, project, note) {
  return studio.writeDocument(
    'workHours',
    buildReportHoursEntry({ uid, projectId: project.id, note }),
  );
}

async function exportReport(client, { format = 'csv', reportId = createId(), ...overrides } = {}) {
  const request = buildReportRequest(overrides);
  return { reportId, ...(await client.runCommand('exportReport', { reportId, request, format })) };
}

async function readFileText({ file }) {
  return (await fetch(file.url)).text();
}

function previewReport(client, overrides) {
  return client.runCommand('previewReport', { request: buildReportRequest(overrides) });
}

beforeAll(async () => {
  studio = await createStudio();
  series = await addProject(studio, { name: 'Monsoon Tapes', startDate: '2026-11-02' });
  film = await addProject(studio, { name: 'Kaveri Road', startDate: '2026-11-02' });
  await addHours(studio.admin.uid, series, 'Series conform');
  await addHours(studio.admin.uid, film, 'Film conform');
});

describe.each([
  ['preview', client => previewReport(client)],
  ['export_pdf', client => exportReport(client, { format: 'pdf' })],
  ['export_csv', client => exportReport(client, { format: 'csv' })],
])('the report action %s', (action, runAction) => {
  test('is refused to a member with only the other actions', async () => {
    const client = await addClient({
      reportActions: REPORT_ACTIONS.filter(name => name !== action),
    });
    await expect(runAction(client)).rejects.toMatchObject(FORBIDDEN);
  });

  test('is allowed to a member with only that action', async () => {
    const result = await runAction(await addClient({ reportActions: [action] }));
    expect(result.rowCount ?? result.records[0].document.rowCount).toBeGreaterThan(0);
  });
});

describe.each([
  ['hours', 'work_hours'],
  ['post_report', 'post_report'],
])('the %s report', (type, section) => {
  test(`is refused without ${section}`, async () => {
    const client = await addClient({ sections: ['data_centre'] });
    await expect(exportReport(client, { type })).rejects.toMatchObject(FORBIDDEN);
  });

  test(`is allowed with ${section}`, async () => {
    const client = await addClient({ sections: [section] });
    expect(await readFileText(await exportReport(client, { type }))).toContain('Monsoon Tapes');
  });
});

test('refuses a hidden project', async () => {
  const client = await addClient({ projectIds: [series.id] });
  await expect(previewReport(client, { projectId: film.id })).rejects.toMatchObject(FORBIDDEN);
});

test.each(['hours', 'project_status', 'post_report'])(
  'the %s report of all projects leaves out the hidden ones',
  async type => {
    const text = await readFileText(
      await exportReport(await addClient({ projectIds: [series.id] }), { type }),
    );
    expect(text).toContain('Monsoon Tapes');
    expect(text).not.toContain('Kaveri Road');
  },
);

test('a plain member gets only their own hours', async () => {
  const client = await addClient({
    role: 'member',
    projectIds: 'all',
    reportActions: REPORT_ACTIONS,
  });
  await addHours(client.uid, series, 'Own edit');
  const text = await readFileText(await exportReport(client));
  expect(text).toContain('Own edit');
  expect(text).not.toContain('conform');
});

test('a removed member keeps their name in the hours report', async () => {
  const admin = await signInClient(studio.admin);
  const { uid } = await studio.addMember({ displayName: 'Tara Bose' });
  await addHours(uid, series, 'Foley');
  await admin.runCommand('removeMember', { uid });
  expect(await readFileText(await exportReport(admin))).toContain(
    'Tara Bose,Monsoon Tapes,90,1.5,Foley',
  );
});

test('the status report shows a recorded change of percent', async () => {
  const project = await addProject(studio, { startDate: '2026-11-02' });
  const payload = { projectId: project.id, progressId: `${project.id}-0`, percent: 40 };
  await studio.admin.applyMutation('setDepartmentPercent', payload, {
    occurredAt: Date.parse('2027-01-05'),
  });
  const { text } = await previewReport(await addClient(), {
    type: 'project_status',
    projectId: project.id,
  });
  expect(text).toContain('20% complete. +20 points this period.');
});

test('refuses a reversed period', async () => {
  await expect(previewReport(await addClient(), { from: '2027-02-01' })).rejects.toMatchObject({
    code: 'invalid',
    details: { field: 'request.to' },
  });
});

describe('history', () => {
  test('a repeated export request adds one record', async () => {
    const client = await addClient();
    const { reportId } = await exportReport(client);
    await exportReport(client, { reportId });
    expect(await studio.listDocuments('reports', [['createdBy', '==', client.uid]])).toHaveLength(
      1,
    );
  });

  test('a record holds no project name', async () => {
    const { records } = await exportReport(await addClient(), { projectId: series.id });
    expect(JSON.stringify(records)).not.toContain('Monsoon');
  });

  test('its creator downloads the same PDF again', async () => {
    const client = await addClient();
    const { reportId } = await exportReport(client, { format: 'pdf', projectId: series.id });
    const result = await client.runCommand('downloadReport', { reportId });
    expect(result.file.fileName).toBe('Monsoon Tapes - Hours - 2027-01-04 to 2027-01-10.pdf');
    expect(await readFileText(result)).toMatch(/^%PDF/);
  });

  test.each(['downloadReport', 'deleteReport'])('%s refuses another member', async commandName => {
    const { reportId } = await exportReport(await addClient());
    const admin = await signInClient(studio.admin);
    await expect(admin.runCommand(commandName, { reportId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('an export cannot reuse another member’s id', async () => {
    const { reportId } = await exportReport(await addClient());
    await expect(exportReport(await addClient(), { reportId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    ['a project', () => ({ projectIds: [series.id] })],
    ['the section', () => ({ sections: [] })],
    ['the export action', () => ({ reportActions: ['preview', 'export_pdf'] })],
    ['the team’s hours', () => ({ role: 'member' })],
  ])('a download is refused after losing %s', async (_, buildAccess) => {
    const client = await addClient();
    const { reportId } = await exportReport(client);
    await studio.writeDocument('members', { id: client.uid, ...buildAccess() });
    await expect(client.runCommand('downloadReport', { reportId })).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('deleting a report removes its file', async () => {
    const client = await addClient();
    const { reportId, file } = await exportReport(client);
    await client.runCommand('deleteReport', { reportId });
    expect((await fetch(file.url)).status).toBe(404);
  });
});

test('refuses a PDF past the row limit', async () => {
  const largeStudio = await createStudio();
  const project = await addProject(largeStudio);
  const batch = firestore.batch();
  for (let index = 0; index <= MAX_PDF_ROW_COUNT; index += 1) {
    const reference = getDocumentReference(largeStudio, 'workHours', `entry-${index}`);
    batch.set(reference, { projectId: project.id, date: '2027-01-05' });
  }
  await batch.commit();
  const admin = await signInClient(largeStudio.admin);
  await expect(exportReport(admin, { format: 'pdf' })).rejects.toMatchObject({
    code: 'report_too_large',
  });
});
