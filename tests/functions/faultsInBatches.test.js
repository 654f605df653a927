import { fork } from 'node:child_process';
import { once } from 'node:events';
import { addProject } from '../../dev/studio/addProject.js';
import { buildMutationRequest, createStudio } from '../../dev/studio/createStudio.js';
import { applyMutationBatch } from '../../functions/src/mutations/applyMutationBatch.js';
import {
  runOrganizationTransaction,
  runReadOnlyTransaction,
} from '../../functions/src/mutations/runOrganizationTransaction.js';
import { signInClient } from '../support/client.js';
import { buildTaskPayload } from '../support/tasks.js';

const USER_COUNT = 20;
const ABORTED_CODE = 10;
const CONTENTION_TIMEOUT_MS = 180000;

function buildTaskRequest(project, user) {
  const payload = buildTaskPayload({ projectId: project.id, assigneeUid: user.uid });
  return buildMutationRequest('createTask', payload);
}

/**
 * Resends the rest of a batch, as the outbox does, and returns each request's status.
 * It runs in this process because the emulator starts a process for every concurrent call.
 */
async function sendRequests({ orgId, uid }, requests) {
  const statuses = [];
  while (statuses.length < requests.length) {
    const results = await applyMutationBatch({
      uid,
      requests: requests.slice(statuses.length),
      runTransaction: callback => runOrganizationTransaction(orgId, callback),
      logError: console.error,
    }).catch(error => (error.code === ABORTED_CODE ? [] : Promise.reject(error)));
    statuses.push(...results.map(({ status }) => status));
  }
  return statuses;
}

describe(`${USER_COUNT} users who edit one episode at once`, () => {
  let studio;
  let statuses;

  beforeAll(async () => {
    studio = await createStudio();
    const users = [];
    while (users.length < USER_COUNT) {
      users.push(await studio.addMember({ role: 'coordinator' }));
    }
    const departments = users.map((user, index) => `Department ${index}`);
    const project = await addProject(studio, { team: users, departments });
    const projectId = project.id;
    await studio.admin.applyMutation('createNodes', {
      projectId,
      parentId: null,
      type: 'episode',
      nodes: [{ nodeId: 'pilot', title: 'Pilot', number: 1, dueDate: null }],
    });
    const records = await studio.listDocuments('departmentProgress', [['nodeId', '==', 'pilot']]);
    const buildRequests = (user, index) => [
      buildMutationRequest('setDepartmentPercent', {
        projectId,
        progressId: records[index].id,
        percent: 2 * index + 1,
      }),
      buildTaskRequest(project, user),
    ];
    statuses = await Promise.all(
      users.map((user, index) => sendRequests(user, buildRequests(user, index))),
    );
  }, CONTENTION_TIMEOUT_MS);

  test('have every edit applied', () => {
    expect(statuses).toEqual(Array(USER_COUNT).fill(['applied', 'applied']));
  });

  test('leave the episode at the mean of all their percents', async () => {
    expect(await studio.readDocument('nodes', 'pilot')).toMatchObject({ percent: USER_COUNT });
  });

  test('add one activity record for each edit', async () => {
    const filters = [['action', 'in', ['setDepartmentPercent', 'createTask']]];
    expect(await studio.listDocuments('activity', filters)).toHaveLength(2 * USER_COUNT);
  });
});

test('a transaction runs again if a read finds it closed', async () => {
  const error = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), {
    code: 3,
  });
  const callback = vi.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
  expect(await runOrganizationTransaction('studio', callback)).toBe('committed');
});

test('an edit is saved while a read-only transaction that queried its collection is open', async () => {
  const studio = await createStudio();
  const { name, payload } = buildTaskRequest(await addProject(studio), studio.admin);

  await runReadOnlyTransaction(studio.orgId, async source => {
    await source.queryDocuments('tasks', []);
    await studio.admin.applyMutation(name, payload);
  });

  expect(await studio.listDocuments('tasks')).toHaveLength(1);
});

test('a batch whose process is killed halfway is applied exactly once by the resend', async ({
  onTestFinished,
}) => {
  const studio = await createStudio();
  const { orgId, uid } = studio.admin;
  const project = await addProject(studio);
  const requests = Array.from({ length: 6 }, () => buildTaskRequest(project, studio.admin));
  const child = fork(new URL('faults/applyBatchUntilKilled.js', import.meta.url), [
    JSON.stringify({ orgId, uid, requests, committedCount: 3 }),
  ]);
  onTestFinished(() => child.kill('SIGKILL'));
  await once(child, 'message');
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(await studio.listDocuments('tasks')).toHaveLength(3);

  const client = await signInClient(studio.admin);
  const results = await client.callFunction('applyMutations', { orgId, requests });

  expect(results.map(result => result.records[0].document)).toMatchObject(
    requests.map(({ payload }) => ({ id: payload.taskId, revision: 1 })),
  );
  expect(await studio.listDocuments('activity', [['action', '==', 'createTask']])).toHaveLength(6);
});
