import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { setUpProjectFixture } from '../../../tests/support/memory/createProjectFixture.js';
import { SUGGESTED_DEPARTMENTS } from '../projects/departments.js';
import { PROJECT_KINDS } from '../projects/schemas.js';
import {
  buildTemplateStructure,
  copyNodeContents,
  copyProjectStructure,
} from './buildStructure.js';
import { MAX_TEMPLATE_NODE_COUNT } from './projectForm.js';
import { excludeItems, listStructureItems } from './structureItems.js';

const TARGET = buildProjectPayload({
  projectId: 'new',
  client: 'Kite Kids',
  startDate: '2027-02-01',
  deliveryDate: '2027-06-01',
});

const fixture = setUpProjectFixture();

function createProject(structure, overrides) {
  return fixture.applyMutation('createProjectFromTemplate', { ...TARGET, structure, ...overrides });
}

function listNewRecords(collection) {
  return fixture.listDocuments(collection, [['projectId', '==', TARGET.projectId]]);
}

function readSource() {
  return {
    project: fixture.readProject(),
    nodes: fixture.listDocuments('nodes'),
    deliveries: fixture.listDocuments('deliveries'),
    checklistItems: fixture.listDocuments('checklistItems'),
  };
}

describe('built-in templates', () => {
  test.each(PROJECT_KINDS)('the largest %s template is accepted', async kind => {
    const structure = buildTemplateStructure(kind, MAX_TEMPLATE_NODE_COUNT, TARGET);

    await createProject(structure, { kind, departments: SUGGESTED_DEPARTMENTS[kind] });

    expect(listNewRecords('nodes')).toHaveLength(MAX_TEMPLATE_NODE_COUNT);
  });

  test('episodes are due weekly up to the delivery date', () => {
    const { nodes } = buildTemplateStructure('Series', 3, TARGET);

    expect(nodes.map(node => node.dueDate)).toEqual(['2027-05-18', '2027-05-25', '2027-06-01']);
  });

  test('no date falls before the start of a short project', () => {
    const target = { ...TARGET, startDate: '2027-05-20' };

    const { nodes } = buildTemplateStructure('Animation', 52, target);

    const records = nodes.flatMap(node => [node, ...node.deliveries]);
    expect(records.filter(record => record.dueDate < target.startDate)).toEqual([]);
  });

  test('an unticked delivery is left out of every episode', async () => {
    const structure = buildTemplateStructure('Series', 10, TARGET);
    const { key } = listStructureItems(structure).deliveries.find(item => item.label === 'Dubs');

    await createProject(excludeItems(structure, [key]));

    const titles = listNewRecords('deliveries').map(delivery => delivery.title);
    expect(titles).toHaveLength(70);
    expect(titles).not.toContain('Dubs');
  });

  test('refuses an episode whose branch is missing', async () => {
    const [node] = buildTemplateStructure('Series', 1, TARGET).nodes;

    await expect(createProject({ nodes: [{ ...node, parentId: 'absent' }] })).rejects.toMatchObject(
      { code: 'invalid' },
    );
  });
});

describe('copies', () => {
  beforeEach(async () => {
    const delivery = {
      title: 'IMF master',
      format: 'IMF',
      recipient: 'Harbour Stream',
      recipientType: 'client',
      dueDate: '2027-02-17',
    };
    await fixture.addNode('branch', 'season');
    await fixture.addNode('episode', 'ep1', {
      parentId: 'season',
      dueDate: '2027-02-19',
      deliveries: [delivery],
      checklistTexts: ['Picture lock'],
    });
  });

  test('a project copy keeps the hierarchy', async () => {
    await createProject(copyProjectStructure(readSource(), TARGET));

    const [branch, episode] = listNewRecords('nodes');
    expect(episode).toMatchObject({ title: 'ep1', parentId: branch.id });
  });

  test('a copied delivery is pending for the new client, as far from the delivery date as before', async () => {
    await fixture.addRecord('deliveries', { id: 'ep1-d0', status: 'accepted', version: 3 });

    await createProject(copyProjectStructure(readSource(), TARGET));

    expect(listNewRecords('deliveries')).toMatchObject([
      { status: 'pending', version: 1, recipient: 'Kite Kids', dueDate: '2027-05-20' },
    ]);
  });

  test('an unticked branch takes its episodes with it', () => {
    const structure = copyProjectStructure(readSource(), TARGET);
    const [branchItem] = listStructureItems(structure).nodes;

    expect(excludeItems(structure, [branchItem.key]).nodes).toEqual([]);
  });

  test('an episode copy dates its deliveries from its own due date', () => {
    const source = { ...readSource(), node: fixture.server.readDocument('nodes', 'ep1') };

    expect(copyNodeContents(source, '2027-02-26')).toMatchObject({
      deliveries: [{ dueDate: '2027-02-24' }],
      checklistTexts: ['Picture lock'],
    });
  });
});
