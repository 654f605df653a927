import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { buildTaskPayload } from '../../../tests/support/tasks.js';

const projectId = 'series';
const taskKey = { projectId, taskId: 'task' };
let server;
let admin;
let arun;
let nila;

const readTask = () => server.readDocument('tasks', 'task');
const listNotifiedUids = () => server.queryDocuments('notifications').map(({ uid }) => uid);
const updateTask = fields => admin.applyMutation('updateTask', { ...taskKey, fields });
const setStatus = (user, status) => user.applyMutation('setTaskStatus', { ...taskKey, status });

function createTask(overrides) {
  const payload = buildTaskPayload({ ...taskKey, assigneeUid: arun.uid, ...overrides });
  return admin.applyMutation('createTask', payload);
}

beforeEach(async () => {
  server = createMemoryServer();
  admin = await server.addMember({ role: 'admin' });
  arun = await server.addMember({ projectIds: [projectId] });
  nila = await server.addMember({ projectIds: [projectId] });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId }));
  const memberIds = [admin.uid, arun.uid, nila.uid];
  await server.writeDocument('projects', { id: projectId, projectId, memberIds });
});

describe('createTask', () => {
  test('notifies the assignee', async () => {
    await createTask();
    expect(server.queryDocuments('notifications')).toMatchObject([
      { uid: arun.uid, type: 'task_assigned', targetId: 'task' },
    ]);
  });

  test('does not notify a coordinator who assigns themselves', async () => {
    await createTask({ assigneeUid: admin.uid });
    expect(listNotifiedUids()).toEqual([]);
  });

  test('refuses an assignee outside the team', async () => {
    const { uid } = await server.addMember();
    await expect(createTask({ assigneeUid: uid })).rejects.toMatchObject({ code: 'not_on_team' });
  });

  test('refuses a removed assignee', async () => {
    await server.writeDocument('members', { id: arun.uid, status: 'removed' });
    await expect(createTask()).rejects.toMatchObject({ code: 'not_active' });
  });

  test('refuses a node of another project', async () => {
    const node = await server.writeDocument('nodes', { projectId: 'other' });
    await expect(createTask({ nodeId: node.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([' ', 'a'.repeat(201)])('refuses an empty or overlong title (%#)', async title => {
    await expect(createTask({ title })).rejects.toMatchObject({ details: { field: 'title' } });
  });

  test('refuses an archived project', async () => {
    await server.writeDocument('projects', { id: projectId, projectId, status: 'archived' });
    await expect(createTask()).rejects.toMatchObject({ code: 'project_archived' });
  });
});

describe('an existing task', () => {
  beforeEach(() => createTask());

  test('notifies the new assignee when it is reassigned', async () => {
    await updateTask({ assigneeUid: nila.uid });
    expect(listNotifiedUids()).toEqual([arun.uid, nila.uid]);
  });

  test('notifies nobody of another edit', async () => {
    await updateTask({ priority: 'high' });
    expect(listNotifiedUids()).toEqual([arun.uid]);
  });

  test.each([
    ['reassigned', () => ({ assigneeUid: nila.uid })],
    ['edited', () => ({ title: 'Conform reel 2' })],
  ])('can be %s after its assignee is removed', async (_, buildFields) => {
    await server.writeDocument('members', { id: arun.uid, status: 'removed' });
    await updateTask(buildFields());
    expect(readTask()).toMatchObject(buildFields());
  });

  test('records when its assignee completes it', async () => {
    await setStatus(arun, 'done');
    expect(readTask()).toMatchObject({ status: 'done', completedAt: expect.any(Number) });
  });

  test('loses its completion time when it is reopened', async () => {
    await setStatus(arun, 'done');
    await setStatus(arun, 'doing');
    expect(readTask()).toMatchObject({ status: 'doing', completedAt: null });
  });

  test('refuses a status change by another member', async () => {
    await expect(setStatus(nila, 'done')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a status change after its deletion', async () => {
    await admin.applyMutation('deleteTask', taskKey);
    await expect(setStatus(arun, 'done')).rejects.toMatchObject({ code: 'not_found' });
  });
});
