import { addProject } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, openTab, pickDate, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

async function setPercent(page, department, percent) {
  await tapButton(page, new RegExp(`^Set ${department} percent`));
  const sheet = getSheet(page, department);
  await fillField(sheet, 'Percent done', String(percent));
  await tapButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

function expectProgress(page, label, percent) {
  return expect(page.getByRole('progressbar', { name: label })).toHaveText(`${percent}%`);
}

async function chooseMenuAction(page, label) {
  await tapButton(page, 'More actions');
  await tapButton(page, label);
}

test('acceptance 2: an episode with Edit at 40 and Sound at 80 shows 60%', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(await studio.addMember({ role: 'coordinator' }), '/projects');
  await tapButton(page, 'New project');
  await fillField(page, 'Name', 'Monsoon Tapes');
  await page.getByRole('radio', { name: 'Series', exact: true }).click();
  await pickDate(page, 'Delivery date', '2099-03-01');
  await page.getByRole('checkbox', { name: 'Edit' }).click();
  await page.getByRole('checkbox', { name: 'Sound' }).click();
  await tapButton(page, 'Create project');
  await tapButton(page, 'Add episodes');
  await tapButton(page, 'Add episode');
  await tapButton(page, /^Open Episode 1/);

  await setPercent(page, 'Edit', 40);
  await setPercent(page, 'Sound', 80);

  await expectProgress(page, 'Episode 1 progress', 60);
  await expect.poll(() => studio.listDocuments('nodes', [])).toMatchObject([{ percent: 60 }]);
});

test('a percent set offline survives a restart and reaches the coordinator once', async ({
  studio,
  openDevice,
}) => {
  const member = await studio.addMember();
  const { id: projectId } = await addProject(studio, { team: [member] });
  await studio.admin.applyMutation('setDepartmentLead', {
    projectId,
    nodeId: projectId,
    department: 'Edit',
    leadUid: member.uid,
  });
  const coordinatorPage = await openDevice(
    await studio.addMember({ role: 'coordinator' }),
    `/projects/${projectId}`,
  );
  const page = await openDevice(member, `/projects/${projectId}`);
  await expect(getVisibleText(page, 'Sound')).toBeVisible();

  await setAirplaneMode(page, true);
  await setPercent(page, 'Edit', 72);
  await page.reload();
  await expect(getVisibleText(page, 'Offline. 1 change will sync later.').last()).toBeVisible();
  await expectProgress(page, 'Project progress', 36);
  await expectProgress(coordinatorPage, 'Project progress', 0);
  await setAirplaneMode(page, false);

  await expectProgress(coordinatorPage, 'Project progress', 36);
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(0);
  expect(
    await studio.listDocuments('activity', [['action', '==', 'setDepartmentPercent']]),
  ).toMatchObject([{ actorUid: member.uid, details: { oldPercent: 0, newPercent: 72 } }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a delivery date of 2027-03-01 shows as 1 March in ${timezoneId}`, async ({
    studio,
    openDevice,
  }) => {
    const project = await addProject(studio, {
      startDate: '2027-01-04',
      deliveryDate: '2027-03-01',
    });

    const page = await openDevice(studio.admin, `/projects/${project.id}`, { timezoneId });

    await expect(page.getByText(/^4 Jan( 2027)? – 1 Mar/)).toBeVisible();
  });
}

test('a member with 45 permitted projects sees all 45', async ({ studio, openDevice }) => {
  const hiddenProject = await addProject(studio, { name: 'Hidden feature' });
  const projectIds = Array.from({ length: 45 }, (_, index) => `project-${index}`);
  await Promise.all(
    projectIds.map((id, index) =>
      studio.writeDocument('projects', {
        ...hiddenProject,
        id,
        projectId: id,
        name: `Spot ${index}`,
      }),
    ),
  );
  const member = await studio.addMember({ projectIds });

  // The list draws only the rows that fit, so the screen is tall enough for all of them.
  const page = await openDevice(member, '/projects', { viewport: { width: 390, height: 6400 } });

  await expect(page.getByText(/^Spot \d+$/).filter({ visible: true })).toHaveCount(45);
  await expect(page.getByText(hiddenProject.name)).toHaveCount(0);
});

test('the first branch moves the progress into Main, and deleting it recomputes the project', async ({
  studio,
  openDevice,
}) => {
  const { id: projectId } = await addProject(studio, { kind: 'Film' });
  await studio.admin.applyMutation('setDepartmentPercent', {
    projectId,
    progressId: `${projectId}-0`,
    percent: 80,
  });
  const page = await openDevice(studio.admin, `/projects/${projectId}`);

  await tapButton(page, 'Add a branch');
  await fillField(page, 'Title', 'Trailer');
  await expect(page.getByRole('radio', { name: 'Move it into a “Main” branch' })).toBeChecked();
  await tapButton(page, 'Add branch');
  await expect(page.getByRole('button', { name: 'Main, Edit: 80%' })).toBeVisible();
  await expectProgress(page, 'Project progress', 20);

  await tapButton(page, /^Open Trailer/);
  await chooseMenuAction(page, 'Delete branch');
  await tapButton(getSheet(page, 'Delete Trailer?'), 'Delete branch');
  await expectProgress(page, 'Project progress', 40);
});

test('the Checklists tab of a project leads to the checklist of an episode', async ({
  studio,
  openDevice,
}) => {
  const { id: projectId } = await addProject(studio);
  await studio.admin.applyMutation('createNodes', {
    projectId,
    type: 'episode',
    parentId: null,
    nodes: [{ nodeId: 'pilot', title: 'Pilot', number: 1, dueDate: null }],
  });
  await studio.admin.applyMutation('createChecklistItems', {
    projectId,
    nodeId: 'pilot',
    idPrefix: 'item',
    texts: ['Picture lock'],
  });
  const page = await openDevice(studio.admin, `/projects/${projectId}/Checklists`);

  await tapButton(page, 'Pilot 0 of 1 done');

  await expect(page.getByRole('checkbox', { name: 'Picture lock' })).toBeVisible();
});

test('a ticked item shows its ticker and a note shows its text to the team', async ({
  studio,
  openDevice,
}) => {
  const member = await studio.addMember({ displayName: 'Arun Rao' });
  const project = await addProject(studio, { team: [member] });
  const adminPage = await openDevice(studio.admin, `/projects/${project.id}?tab=Checklists`);
  await tapButton(adminPage, 'Add items');
  await fillField(adminPage, 'Items', 'Picture lock\nConform');
  await tapButton(adminPage, 'Add');

  const page = await openDevice(member, `/projects/${project.id}?tab=Checklists`);
  await page.getByRole('checkbox', { name: 'Picture lock' }).click();
  await openTab(page, 'Notes');
  await tapButton(page, 'New note');
  await fillField(page, 'Note', 'Locked at 42:10.');
  await tapButton(page, 'Save');

  await expect(adminPage.getByRole('checkbox', { name: 'Picture lock' })).toContainText('Arun Rao');
  await openTab(adminPage, 'Notes');
  await expect(getVisibleText(adminPage, 'Locked at 42:10.')).toBeVisible();
});
