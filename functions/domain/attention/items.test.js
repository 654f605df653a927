import { listAttentionItems, listDriveItems } from './items.js';

const clock = { today: '2027-01-11', utcOffsetMinutes: 330 };
const coordinator = { uid: 'kabir', role: 'coordinator' };
const member = { uid: 'arun', role: 'member' };

function buildProject(overrides) {
  const fields = { status: 'in_post', deliveryDate: '2027-03-01', percent: 0, leadUids: [] };
  return { id: 'series', projectId: 'series', name: 'Monsoon Tapes', ...fields, ...overrides };
}

function buildNode(overrides) {
  const fields = { parentId: null, dueDate: null, percent: 0, leadUids: [] };
  return { id: 'episode', title: 'Episode 3', ...fields, ...overrides };
}

function buildDelivery(overrides) {
  const fields = { status: 'pending', dueDate: '2027-03-01', recipientType: 'client', qcNotes: [] };
  return { id: 'master', nodeId: 'series', title: 'Master', ...fields, ...overrides };
}

function listTitles(records, viewer = coordinator) {
  const emptyRecords = { project: buildProject(), nodes: [], tasks: [], deliveries: [] };
  return listAttentionItems({ ...emptyRecords, ...records }, viewer, clock).map(item => item.title);
}

test.each([
  [{ status: 'rejected' }, ['Master was rejected']],
  [{ dueDate: '2027-01-09' }, ['Master is 2 days overdue']],
  [{ dueDate: '2027-01-13' }, ['Master is due in 2 days']],
  [{ dueDate: '2027-01-14' }, []],
  [{ status: 'accepted', dueDate: '2027-01-09' }, []],
  [{ status: 'sent', sentAt: Date.parse('2027-01-07T23:50+05:30') }, ['Master is with the client']],
  [{ status: 'sent', sentAt: Date.parse('2027-01-08T00:10+05:30') }, []],
  [{ status: 'sent', sentAt: null }, []],
])('a delivery with %j is listed as %j', (fields, expectedTitles) => {
  expect(listTitles({ deliveries: [buildDelivery(fields)] })).toEqual(expectedTitles);
});

test('judges a branch by the mean of its episodes', () => {
  const nodes = [
    buildNode({ id: 'season', title: 'Season 1', dueDate: '2027-01-12', percent: 100 }),
    buildNode({ parentId: 'season', percent: 40 }),
  ];
  expect(listTitles({ nodes })).toEqual(['Season 1 is due tomorrow']);
});

test('lists a project that is near its delivery date and far from done', () => {
  const project = buildProject({ deliveryDate: '2027-01-16' });
  expect(listTitles({ project })).toEqual(['Monsoon Tapes is due in 5 days']);
});

test('omits the late episodes of a delivered project', () => {
  const project = buildProject({ status: 'delivered' });
  expect(listTitles({ project, nodes: [buildNode({ dueDate: '2027-01-01' })] })).toEqual([]);
});

describe('for a member', () => {
  test('lists only their own overdue tasks', () => {
    const tasks = ['arun', 'nila'].map(uid => ({
      id: uid,
      title: `Task of ${uid}`,
      assigneeUid: uid,
      status: 'todo',
      dueDate: '2027-01-10',
    }));
    expect(listTitles({ tasks }, member)).toEqual(['Task of arun']);
  });

  test.each([
    ['is assigned', { assigneeUid: 'arun' }, 1],
    ['leads its episode', { nodeId: 'episode' }, 1],
    ['has no part in it', {}, 0],
  ])('counts a rejected delivery where the member %s', (_, fields, expectedCount) => {
    const deliveries = [buildDelivery({ status: 'rejected', ...fields })];
    const nodes = [buildNode({ leadUids: ['arun'] })];
    expect(listTitles({ deliveries, nodes }, member)).toHaveLength(expectedCount);
  });

  test('lists only the overdue drives that they hold', () => {
    const assets = [
      ['HDD-001', 'arun', '2027-01-10'],
      ['HDD-002', 'arun', '2027-01-11'],
      ['HDD-003', 'nila', '2027-01-10'],
    ].map(([label, holderUid, dueBackDate]) => ({ label, custody: { holderUid, dueBackDate } }));
    expect(listDriveItems(assets, member, clock.today)).toMatchObject([
      { title: 'HDD-001 is 1 day overdue' },
    ]);
  });
});
