import { addProject } from '../../dev/studio/addProject.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/dates.js';
import { signInClient } from '../support/client.js';
import { openAs, setAirplaneMode, setNetworkConditions } from '../support/devices.js';
import { corruptStoredValues, fillStorage, listStorageKeys } from '../support/deviceStorage.js';
import { addRefusedNote, NOTE_BODY, writeNote } from '../support/refusedNote.js';
import { addTask } from '../support/tasks.js';
import { getVisibleText, tapButton } from './actions.js';
import { getChatPath, getComposer, sendMessage } from './chat.js';
import { test as baseTest, expect } from './fixtures.js';

const TASKS_GROUP_PATH = '/cache/tasks/';
const STORAGE_ERROR = 'Couldn’t save on this phone. Free up some space and try again.';

const test = baseTest.extend({
  project: async ({ studio }, provide) => provide(await addProject(studio)),

  /** The admin's Tasks tab, with three tasks that are already in storage. */
  tasksPage: async ({ studio, project, openDevice }, provide) => {
    for (const title of ['Conform', 'Grade', 'Mix']) {
      await addTask(studio.admin, project, studio.admin, { title });
    }
    const page = await openDevice(studio.admin, '/tasks');
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    await expect.poll(() => listStorageKeys(page, TASKS_GROUP_PATH)).not.toEqual([]);
    await provide(page);
  },
});

async function tickTask(page, name) {
  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name })).toBeHidden();
}

function isSessionResponse(response) {
  return Boolean(response.request().postData()?.includes('touchSession'));
}

/** Opens `path` without a new launch, as a link does while the app runs. */
async function followLink(page, path) {
  const readText = () => page.locator('#root').innerText();
  const previousText = await readText();
  await page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new window.PopStateEvent('popstate'));
  }, path);
  await expect.poll(readText, { message: `${path} opens` }).not.toBe(previousText);
}

function listStatusChanges(studio) {
  return studio.listDocuments('activity', [['action', '==', 'setTaskStatus']]);
}

test('starts from stored data on a network that hangs', async ({ tasksPage: page }) => {
  await setNetworkConditions(page, { mode: 'hung' });

  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('shows an edit on a network that hangs, and saves it once afterwards', async ({
  studio,
  tasksPage: page,
}) => {
  await setNetworkConditions(page, { mode: 'hung' });
  await tickTask(page, 'Grade');
  expect(await listStatusChanges(studio)).toEqual([]);

  await setNetworkConditions(page, { mode: 'online' });

  await expect.poll(() => listStorageKeys(page, '/outbox/')).toEqual([]);
  expect(await listStatusChanges(studio)).toHaveLength(1);
});

test('loads the documents of a corrupt cache value again', async ({ tasksPage: page }) => {
  await corruptStoredValues(page, TASKS_GROUP_PATH);

  await page.goto('/tasks');

  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

for (const [description, clockErrorMs] of [
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
]) {
  test(`dates an edit by the server’s clock on a phone that is a day ${description}`, async ({
    studio,
    tasksPage: page,
  }) => {
    const startedAt = Date.now();
    await page.clock.setSystemTime(startedAt + clockErrorMs);
    await Promise.all([page.waitForResponse(isSessionResponse), page.reload()]);

    await tickTask(page, 'Grade');

    await expect.poll(() => listStatusChanges(studio)).toHaveLength(1);
    const [{ occurredAt }] = await listStatusChanges(studio);
    expect(Math.abs(occurredAt - startedAt)).toBeLessThan(HOUR_MS);
  });
}

test('refreshes an ID token that expired with a full queue, and drops nothing', async ({
  studio,
  tasksPage: page,
}) => {
  await setAirplaneMode(page, true);
  for (const name of ['Conform', 'Grade', 'Mix']) {
    await tickTask(page, name);
  }
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);

  await Promise.all([page.waitForResponse(/securetoken/), setAirplaneMode(page, false)]);

  await expect.poll(() => listStatusChanges(studio)).toHaveLength(3);
});

test('refreshes an ID token that only the server knows to be expired', async ({
  studio,
  tasksPage: page,
}) => {
  // The Functions emulator does not check a token's expiry, so its answer is replaced.
  let isTokenExpired = true;
  page.on('response', response => {
    isTokenExpired &&= !response.url().includes('securetoken');
  });
  const json = { error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' } };
  await page.route(/applyMutations/, route =>
    isTokenExpired ? route.fulfill({ status: 401, json }) : route.continue(),
  );

  await tickTask(page, 'Grade');

  await expect.poll(() => listStatusChanges(studio)).toHaveLength(1);
});

test.describe('with full storage', () => {
  test('a form shows the error and keeps its text', async ({ studio, project, openDevice }) => {
    const page = await openDevice(studio.admin, `/projects/${project.id}?tab=Notes`);
    await expect(page.getByRole('button', { name: 'New note' })).toBeVisible();
    await fillStorage(page);

    await writeNote(page);

    await expect(getVisibleText(page, STORAGE_ERROR)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Note', exact: true })).toHaveValue(NOTE_BODY);
  });

  test('a chat shows the error and keeps its draft', async ({ studio, project, openDevice }) => {
    const page = await openDevice(studio.admin, getChatPath(project));
    await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
    await fillStorage(page);

    await sendMessage(page, 'Warm or cool?');

    await expect(getVisibleText(page, STORAGE_ERROR)).toBeVisible();
    await expect(getComposer(page)).toHaveValue('Warm or cool?');
  });
});

test('a member with one project and no sections is denied nothing on any screen', async ({
  studio,
  project: hiddenProject,
  openDevice,
}) => {
  const member = await studio.addMember({ sections: [], projectIds: [], reportActions: [] });
  const project = await addProject(studio, { name: 'Kaveri Road', team: [member] });
  const { taskId } = await addTask(studio.admin, project, member);
  await addTask(studio.admin, hiddenProject, studio.admin);
  const projectPath = `/projects/${project.id}`;
  const paths = [
    ...['/', '/tasks', '/studio', '/profile', '/search', '/attention', '/chats'],
    ...['/notifications', '/support', '/support/new', '/security', '/unsaved'],
    ...['Departments', 'Deliveries', 'Notes', 'Checklists', 'Chat'].map(
      tab => `${projectPath}?tab=${tab}`,
    ),
    ...['team', 'activity', 'tasks', `tasks/${taskId}`].map(name => `${projectPath}/${name}`),
  ];
  const page = await openDevice(null);
  const sessionResponses = [];
  page.on('response', response => isSessionResponse(response) && sessionResponses.push(response));
  await openAs(page, member, '/projects');
  await expect(getVisibleText(page, 'Kaveri Road').first()).toBeVisible();

  for (const path of paths) {
    await followLink(page, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(page.getByText(/Couldn’t load|don’t have access/)).toHaveCount(0);
  }

  // The app refreshes its session at launch, and again after any denied listener.
  expect(sessionResponses).toHaveLength(1);
});

test('a removed lead shows as a former member', async ({ studio, openDevice }) => {
  const { uid } = await studio.addMember();
  const { id: projectId } = await addProject(studio, { team: [{ uid }] });
  const lead = { projectId, nodeId: projectId, department: 'Edit', leadUid: uid };
  await studio.admin.applyMutation('setDepartmentLead', lead);
  const page = await openDevice(studio.admin, `/projects/${projectId}`);

  await (await signInClient(studio.admin)).runCommand('removeMember', { uid });

  await expect(page.getByText('Former member').first()).toBeVisible();
});

test.describe('a refused note', () => {
  test('is listed with its text, and Retry saves it', async ({ studio, project, openDevice }) => {
    const page = await openDevice(studio.admin, `/projects/${project.id}?tab=Notes`);
    await addRefusedNote(page, studio.admin, project);
    await expect(getVisibleText(page, NOTE_BODY)).toBeVisible();
    await studio.admin.applyMutation('restoreProject', { projectId: project.id });

    // Retry is refused on the phone until its cache has the restored project.
    await expect(async () => {
      await tapButton(page, 'Retry');
      await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden({ timeout: 2000 });
    }).toPass();

    await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
    expect(await studio.listDocuments('notes')).toMatchObject([{ body: NOTE_BODY }]);
  });

  test('leaves the phone on Discard', async ({ studio, project, openDevice }) => {
    const page = await openDevice(studio.admin, `/projects/${project.id}?tab=Notes`);
    await addRefusedNote(page, studio.admin, project);

    await tapButton(page, 'Discard');
    await tapButton(page.getByRole('dialog'), 'Discard');

    await expect(getVisibleText(page, 'Everything is saved')).toBeVisible();
    expect(await listStorageKeys(page, '/outbox/')).toEqual([]);
  });
});
