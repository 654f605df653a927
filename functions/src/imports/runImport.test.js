import { addDelivery } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { buildSampleReport } from '../../../tests/support/reportBuilders.js';
import { renderCsv } from '../reports/renderCsv.js';
import { parseImport } from './parseImport.js';
import { previewRows, writeRows } from './runImport.js';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

async function previewLines(lines, { user = team.coordinator, ...overrides } = {}) {
  const source = { text: lines.join('\n') };
  const payload = { kind: 'deliveries', projectId: 'series', nodeId: null, source, ...overrides };
  const request = {
    payload,
    member: team.server.readDocument('members', user.uid),
    rows: (await parseImport(payload)).rows,
  };
  const preview = await team.server.runTransaction(transaction =>
    previewRows(transaction, request),
  );
  const confirmedRequest = {
    ...request,
    payload: { ...payload, fingerprint: preview.fingerprint },
  };
  return {
    ...preview,
    write: () =>
      team.server.runTransaction(transaction => writeRows(transaction, confirmedRequest)),
  };
}

async function importLines(lines, overrides) {
  const preview = await previewLines(lines, overrides);
  await preview.write();
  return preview;
}

async function addSeason(number) {
  const addNode = (parentId, type, node) =>
    team.coordinator.applyMutation('createNodes', {
      projectId: 'series',
      parentId,
      type,
      nodes: [{ ...node, dueDate: null }],
    });
  await addNode(null, 'branch', { nodeId: `s${number}`, title: `Season ${number}`, number });
  await addNode(`s${number}`, 'episode', { nodeId: `s${number}e1`, title: 'Episode 1', number: 1 });
}

describe('deliveries', () => {
  const LINES = [
    'Episode,Title,Due,Status',
    '001,Mix,2027-02-15,sent',
    '1,Master,2027-02-16,accepted',
  ];

  test('a preview writes nothing', async () => {
    await previewLines(LINES);
    expect([...team.listDocuments('deliveries'), ...team.listDocuments('nodes')]).toEqual([]);
  });

  test('episode 001, then 1, is one episode', async () => {
    await importLines(LINES);
    expect(team.listDocuments('nodes')).toMatchObject([{ number: 1, title: 'Episode 1' }]);
  });

  test('the same file twice adds no duplicates', async () => {
    await importLines(LINES);
    await importLines(LINES);
    expect(team.listDocuments('deliveries')).toMatchObject([{ revision: 1 }, { revision: 1 }]);
  });

  test('a repeated request succeeds without a second activity record', async () => {
    await (await importLines(LINES)).write();
    expect(
      team.listDocuments('activity').filter(({ action }) => action === 'applyImport'),
    ).toMatchObject([{ summary: 'imported 2 deliveries' }]);
  });

  test('a renamed delivery is not imported again', async () => {
    await importLines(LINES);
    const deliveryId = team.listDocuments('deliveries')[0].id;
    await team.coordinator.applyMutation('updateDelivery', {
      projectId: 'series',
      deliveryId,
      fields: { title: 'Final mix' },
    });
    expect((await previewLines(LINES)).counts.new).toBe(0);
  });

  test('a new row keeps its status and gets no sentAt', async () => {
    await importLines(LINES);
    expect(team.listDocuments('deliveries')).toMatchObject([
      { status: 'sent', sentAt: null },
      { status: 'accepted', sentAt: null },
    ]);
  });

  test('an existing delivery follows an allowed transition, and keeps what a cell leaves empty', async () => {
    const key = await addDelivery(team.coordinator, 'series');
    await importLines(['Title,Format,Due,Status', 'imf MASTER,,2027-03-01,sent']);
    expect(team.readDelivery(key)).toMatchObject({
      status: 'sent',
      sentAt: expect.any(Number),
      dueDate: '2027-03-01',
      format: 'IMF App 2E',
    });
  });

  test('a transition that is not allowed is a faulty row', async () => {
    await addDelivery(team.coordinator, 'series');
    const { outcomes } = await previewLines(['Title,Due,Status', 'IMF master,2027-02-15,accepted']);
    expect(outcomes).toMatchObject([
      { rowNumber: 2, type: 'faulty', detail: expect.stringContaining('Only a sent') },
    ]);
  });

  test('an outdated row does not restart a rejected version', async () => {
    await addDelivery(team.coordinator, 'series', { status: 'rejected' });
    const { outcomes } = await previewLines([
      'Title,Due,Status,Version',
      'IMF master,2027-02-15,pending,1',
    ]);
    expect(outcomes[0].detail).toContain('out of date');
  });

  test('a row that repeats another is faulty, and another recipient makes a new delivery', async () => {
    const { outcomes } = await previewLines([
      'Title,To,Due',
      'Mix,Lab,2027-02-15',
      'mix,lab,2027-02-16',
      'Mix,Agency,2027-02-15',
    ]);
    expect(outcomes.map(outcome => outcome.type)).toEqual(['new', 'faulty', 'new']);
  });

  test('an episode cell that is neither a number nor a title is faulty', async () => {
    const { outcomes } = await previewLines(['Episode,Title,Due', 'n/a,Mix,2027-02-15']);
    expect(outcomes[0].detail).toBe('No episode or branch is called “n/a”');
  });

  test('an episode number that two branches have is faulty', async () => {
    await addSeason(1);
    await addSeason(2);
    expect((await previewLines(LINES)).outcomes[0].detail).toContain('several branches');
  });

  test('an import in a branch uses and adds that branch’s episodes', async () => {
    await addSeason(1);
    await addSeason(2);
    await importLines([...LINES, '2,Mix,2027-02-20,'], { nodeId: 's2' });
    const nodes = team
      .listDocuments('deliveries')
      .map(({ nodeId }) => team.server.readDocument('nodes', nodeId));
    expect(nodes).toMatchObject([1, 1, 2].map(number => ({ parentId: 's2', number })));
  });

  test('a change after the preview refuses the whole import', async () => {
    const preview = await previewLines(['Title,Due', 'IMF master,2027-03-01', 'Mix,2027-03-01']);
    await addDelivery(team.producer, 'series');
    await expect(preview.write()).rejects.toMatchObject({ code: 'preview_changed' });
    expect(team.listDocuments('deliveries')).toHaveLength(1);
  });

  test('the deliveries report imports back unchanged', async () => {
    await addSeason(1);
    await addSeason(2);
    const accepted = await addDelivery(team.coordinator, 'series', {
      nodeId: 's1e1',
      status: 'accepted',
    });
    await team.coordinator.applyMutation('createRedelivery', {
      ...accepted,
      redeliveryId: 'next',
      dueDate: '2027-02-20',
    });
    await addDelivery(team.coordinator, 'series', { nodeId: 's2e1', status: 'rejected' });
    await addDelivery(team.coordinator, 'series', {
      nodeId: 's2',
      title: '=1+1',
      recipient: 'Lab, "Pune"',
    });
    await addDelivery(team.coordinator, 'series', { title: 'தமிழ் டப்பிங்', format: '-23 LUFS' });
    const report = buildSampleReport({
      type: 'deliveries',
      to: '2027-12-31',
      projects: [team.server.readDocument('projects', 'series')],
      documents: {
        nodes: team.listDocuments('nodes'),
        deliveries: team.listDocuments('deliveries'),
      },
    });
    const source = { fileName: 'report.csv', base64: renderCsv(report).toString('base64') };
    expect((await previewLines([], { source, nodeId: 's1e1' })).counts).toEqual({
      new: 0,
      updated: 0,
      unchanged: 5,
      faulty: 0,
    });
  });
});

describe('drives', () => {
  const importDrives = (lines, overrides) =>
    importLines(['Label,Size,Location,Project', ...lines], { kind: 'drives', ...overrides });

  test('a known label updates its drive', async () => {
    await importDrives(['HDD-014,4 TB,Shelf 2,']);
    await importDrives(['hdd-014,4000,Vault,']);
    expect(team.listDocuments('dataAssets')).toMatchObject([
      { label: 'HDD-014', sizeGb: 4000, location: 'Vault', status: 'active' },
    ]);
  });

  test('rows go to the projects that they name', async () => {
    await importDrives(['A,1,Vault,kaveri road', 'B,1,Vault,Monsoon Tapes'], { projectId: null });
    expect(team.listDocuments('dataAssets').map(asset => asset.projectId)).toEqual([
      'film',
      'series',
    ]);
  });

  test('a row for a project that the member cannot open is faulty', async () => {
    const user = await team.server.addMember({ sections: ['data_centre'], projectIds: ['series'] });
    const { outcomes } = await importDrives(['A,1,Vault,Kaveri Road'], { projectId: null, user });
    expect(outcomes[0].detail).toBe('None of your active projects is called “Kaveri Road”');
  });

  test('a row for another project than the chosen one is faulty', async () => {
    expect((await importDrives(['A,1,Vault,Kaveri Road'])).counts.faulty).toBe(1);
  });
});
