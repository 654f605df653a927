import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { addTask } from '../support/tasks.js';
import { fillField, getSheet, getVisibleText, pickDate, pickOption, tapButton } from './actions.js';
import { test as baseTest, expect } from './fixtures.js';

const test = baseTest.extend({
  arun: async ({ studio }, provide) => provide(await studio.addMember({ displayName: 'Arun Rao' })),
  project: async ({ studio, arun }, provide) => provide(await addProject(studio, { team: [arun] })),
});

test('a new task reaches its assignee’s Home', async ({ studio, project, arun, openDevice }) => {
  const page = await openDevice(studio.admin, '/tasks');
  const assigneePage = await openDevice(arun);

  await tapButton(page, 'New task');
  await fillField(page, 'Title', 'Trim the recap');
  await pickOption(page, 'Project', project.name);
  await pickOption(page, 'Assignee', 'Arun Rao');
  await pickDate(page, 'Due date', getRelativeDate());
  await tapButton(page, 'Create task');

  await tapButton(assigneePage, 'My tasks due: 1');
  await expect(getVisibleText(assigneePage, 'Trim the recap')).toBeVisible();
});

test('a task ticked offline is saved on reconnecting', async ({
  studio,
  project,
  arun,
  openDevice,
}) => {
  const { taskId } = await addTask(studio.admin, project, arun);
  const page = await openDevice(arun, '/tasks');
  const checkbox = page.getByRole('checkbox', { name: 'Conform reel 1' });
  await expect(checkbox).toBeVisible();

  await setAirplaneMode(page, true);
  await checkbox.click();
  await expect(getVisibleText(page, 'Nothing to do')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect.poll(() => studio.readDocument('tasks', taskId)).toMatchObject({ status: 'done' });
});

test('Undo restores the previous status', async ({ studio, project, arun, openDevice }) => {
  const taskKey = await addTask(studio.admin, project, arun);
  await arun.applyMutation('setTaskStatus', { ...taskKey, status: 'doing' });
  const page = await openDevice(arun, '/tasks');

  await page.getByRole('checkbox', { name: 'Conform reel 1' }).click();
  await tapButton(page, 'Undo');

  await expect(getVisibleText(page, 'Doing')).toBeVisible();
});

test('tasks reassigned or deleted while their assignee is offline leave the list', async ({
  studio,
  project,
  arun,
  openDevice,
}) => {
  const { admin } = studio;
  const reassignedKey = await addTask(admin, project, arun);
  const deletedKey = await addTask(admin, project, arun);
  const page = await openDevice(arun, '/tasks');
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await setAirplaneMode(page, true);
  await admin.applyMutation('updateTask', { ...reassignedKey, fields: { assigneeUid: admin.uid } });
  await admin.applyMutation('deleteTask', deletedKey);
  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, 'Nothing to do')).toBeVisible();
});

test('a removed member’s task can be reassigned', async ({ studio, project, arun, openDevice }) => {
  const { taskId } = await addTask(studio.admin, project, arun);
  await studio.writeDocument('members', { id: arun.uid, status: 'removed' });
  const page = await openDevice(studio.admin, '/tasks');

  await page.getByRole('radio', { name: 'Team' }).click();
  await tapButton(page, /Former member/);
  await tapButton(page, /^Conform reel 1/);
  await tapButton(page, 'Reassign');
  await getSheet(page, 'Reassign to').getByRole('radio', { name: 'Meera Iyer' }).click();

  await expect
    .poll(() => studio.readDocument('tasks', taskId))
    .toMatchObject({ assigneeUid: studio.admin.uid });
});

test('an overdue task is edited from Needs attention', async ({
  studio,
  project,
  arun,
  openDevice,
}) => {
  await addTask(studio.admin, project, arun, { dueDate: getRelativeDate(-2) });
  const page = await openDevice(studio.admin);

  await tapButton(page, /Task 2 days overdue/);
  await tapButton(page, 'Edit task');
  await pickDate(page, 'Due date', getRelativeDate(1));
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Due tomorrow')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'All on track')).toBeVisible();
});

test('a member scrolls Activity beyond its first page', async ({
  studio,
  project,
  arun,
  openDevice,
}) => {
  const record = { projectId: project.id, section: 'project', actorUid: arun.uid };
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      studio.writeDocument('activity', {
        ...record,
        summary: `made change ${index}`,
        occurredAt: Date.now() - (index + 1) * 3600000,
      }),
    ),
  );
  const page = await openDevice(arun, `/projects/${project.id}/activity`);
  await page.getByText('made change 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('made change 49')).toBeVisible({ timeout: 500 });
  }).toPass();
});
