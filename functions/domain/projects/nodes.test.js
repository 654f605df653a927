import {
  buildNewNode,
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture.js';
import { buildNewNodes, newNodesFormSchema } from './nodeForm.js';
import { sortNodes } from './nodes.js';

const fixture = setUpProjectFixture();

describe('createNodes', () => {
  test('starts a node with the departments and leads of the project', async () => {
    const lead = await fixture.addTeamMember();
    await fixture.applyMutation('setDepartmentLead', {
      nodeId: PROJECT_ID,
      department: 'Sound',
      leadUid: lead.uid,
    });

    await fixture.addNode('episode', 'ep1');

    expect(fixture.listProgress('ep1')).toMatchObject([
      { department: 'Edit', percent: 0, leadUid: null },
      { department: 'Sound', percent: 0, leadUid: lead.uid },
    ]);
  });

  test('refuses an episode number that the same parent already has', async () => {
    await fixture.addNode('episode', 'ep1', { number: 1 });

    await expect(fixture.addNode('episode', 'copy', { number: 1 })).rejects.toMatchObject({
      message: 'Episode 1 already exists',
      details: { field: 'number' },
    });
  });

  test('accepts the same episode number in another branch', async () => {
    await fixture.addNode('episode', 'ep1', { number: 1 });
    await fixture.addNode('branch', 'season2');

    await fixture.addNode('episode', 's2e1', { number: 1, parentId: 'season2' });

    expect(fixture.listDocuments('nodes', [['number', '==', 1]])).toHaveLength(2);
  });

  test.each([
    ['branch', 'branch'],
    ['episode', 'episode'],
  ])('refuses a child of type %s in a parent of type %s', async (type, parentType) => {
    await fixture.addNode(parentType, 'parent');

    await expect(fixture.addNode(type, 'child', { parentId: 'parent' })).rejects.toMatchObject({
      code: 'invalid',
    });
  });

  test('refuses more than 300 nodes in a project', async () => {
    for (const prefix of ['a', 'b', 'c']) {
      const nodes = Array.from({ length: 100 }, (_, index) => buildNewNode(`${prefix}${index}`));
      await fixture.applyMutation('createNodes', { type: 'episode', parentId: null, nodes });
    }

    await expect(fixture.addNode('episode', 'extra')).rejects.toMatchObject({ code: 'limit' });
  });

  test('leaves a branch with episodes out of the project percent', async () => {
    await fixture.addNode('branch', 'season');
    await fixture.addNode('episode', 'ep1', { parentId: 'season' });
    await fixture.addNode('branch', 'trailer');

    await fixture.setPercent('ep1-0', 100);

    expect(fixture.getProjectPercent()).toBe(25);
  });
});

describe('progress that exists before the first node', () => {
  beforeEach(() => fixture.setPercent(`${PROJECT_ID}-0`, 40));

  test('moves into a Main branch by default when a branch is added', async () => {
    await fixture.addNode('branch', 'trailer');

    const [mainBranch] = sortNodes(fixture.listDocuments('nodes'));
    expect(mainBranch).toMatchObject({ title: 'Main', percent: 20 });
    expect(fixture.getPercents(mainBranch.id)).toEqual({ Edit: 40, Sound: 0 });
  });

  test('moves into the episode by default when an episode is added', async () => {
    await fixture.addNode('episode', 'ep1');

    expect(fixture.getPercents('ep1')).toEqual({ Edit: 40, Sound: 0 });
  });

  test('moves on from a branch into its first episode', async () => {
    await fixture.addNode('branch', 'season', { progressDestination: 'first_node' });

    await fixture.addNode('episode', 'ep1', { parentId: 'season' });

    expect(fixture.getPercents('ep1')).toEqual({ Edit: 40, Sound: 0 });
    expect(fixture.listProgress('season')).toEqual([]);
  });

  test('is discarded only on request', async () => {
    await fixture.addNode('episode', 'ep1', { progressDestination: 'discard' });

    expect(fixture.getProjectPercent()).toBe(0);
  });

  test('cannot be edited at project level afterwards', async () => {
    await fixture.addNode('episode', 'ep1');

    await expect(fixture.setPercent(`${PROJECT_ID}-0`, 50)).rejects.toMatchObject({
      code: 'progress_moved',
    });
  });
});

describe('updateNode', () => {
  test('refuses the number of a sibling', async () => {
    await fixture.addNode('episode', 'ep1', { number: 1 });
    await fixture.addNode('episode', 'ep2', { number: 2 });

    await expect(
      fixture.applyMutation('updateNode', { nodeId: 'ep2', fields: { number: 1 } }),
    ).rejects.toMatchObject({ code: 'duplicate_episode' });
  });
});

describe('deleteNode', () => {
  test('moves the tasks of a deleted episode to the project, without their deleted source', async () => {
    await fixture.addNode('episode', 'ep1');
    const { id: deliveryId } = await fixture.addRecord('deliveries', { nodeId: 'ep1' });
    await fixture.addRecord('tasks', { nodeId: 'ep1', source: { type: 'delivery', deliveryId } });

    await fixture.applyMutation('deleteNode', { nodeId: 'ep1' });

    expect(fixture.listDocuments('tasks')).toMatchObject([{ nodeId: PROJECT_ID, source: null }]);
  });

  test('deletes the notifications about its deliveries', async () => {
    await fixture.addNode('episode', 'ep1');
    const { id: targetId } = await fixture.addRecord('deliveries', { nodeId: 'ep1' });
    await fixture.addRecord('notifications', { type: 'delivery_rejected', targetId, uid: 'arun' });

    await fixture.applyMutation('deleteNode', { nodeId: 'ep1' });

    expect(fixture.listDocuments('notifications')).toEqual([]);
  });

  test('gives a branch departments again when its last episode is deleted', async () => {
    await fixture.addNode('branch', 'season');
    await fixture.addNode('episode', 'ep1', { parentId: 'season' });

    await fixture.applyMutation('deleteNode', { nodeId: 'ep1' });

    expect(fixture.getPercents('season')).toEqual({ Edit: 0, Sound: 0 });
  });
});

describe('the form for a range of episodes', () => {
  const range = {
    mode: 'range',
    parentId: null,
    progressDestination: 'first_node',
    number: 1,
    lastNumber: 12,
    dueDate: '2027-02-01',
    intervalDayCount: 7,
  };

  test('builds one episode for each number, due at the interval', () => {
    const nodes = buildNewNodes(newNodesFormSchema.parse(range), 'new');

    expect(nodes).toHaveLength(12);
    expect(nodes[11]).toMatchObject({ title: 'Episode 12', number: 12, dueDate: '2027-04-19' });
  });

  test.each([0, 101, NaN, null])('reports lastNumber %s under its field', lastNumber => {
    expect(newNodesFormSchema.safeParse({ ...range, lastNumber }).error.issues[0].path).toEqual([
      'lastNumber',
    ]);
  });
});
