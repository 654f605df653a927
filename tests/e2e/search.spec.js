import { addProject } from '../../dev/studio/addProject.js';
import { fillField, getSheet, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

test('acceptance 12: a search lists only permitted projects', async ({ studio, openDevice }) => {
  const member = await studio.addMember();
  await addProject(studio, { name: 'Monsoon Tapes', team: [member] });
  await addProject(studio, { name: 'Monsoon Secret' });
  const page = await openDevice(member);

  await tapButton(page, 'Search');
  await fillField(page, 'Search', 'monsoon');

  await expect(page.getByRole('button', { name: /Monsoon/ })).toHaveText([/Monsoon Tapes/]);
});

test('acceptance 12: an opened result heads Recent projects', async ({ studio, openDevice }) => {
  const series = await addProject(studio, { name: 'Monsoon Tapes' });
  await addProject(studio, { name: 'Kaveri Road' });
  const { uid } = studio.admin;
  const recentProject = { id: `${uid}_${series.id}`, projectId: series.id, uid, openedAt: 1 };
  await studio.writeDocument('recentProjects', recentProject);
  const page = await openDevice(studio.admin);

  await tapButton(page, 'Search');
  await fillField(page, 'Search', 'kaveri');
  await tapButton(page, /Kaveri Road/);
  await expect(page.getByRole('tab', { name: 'Departments' })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await expect(page.getByRole('group', { name: 'Recent projects' }).getByRole('button')).toHaveText(
    [/Kaveri Road/, /Monsoon Tapes/],
  );
});

test('an action asks for the project that it needs', async ({ studio, openDevice }) => {
  await addProject(studio, { name: 'Kaveri Road', client: 'Red Earth Pictures' });
  const page = await openDevice(studio.admin, '/search');

  await fillField(page, 'Search', 'new deliv');
  await tapButton(page, 'New delivery');
  await getSheet(page, 'which project?').getByRole('radio', { name: 'Kaveri Road' }).click();

  await expect(page.getByRole('textbox', { name: 'Recipient' })).toHaveValue('Red Earth Pictures');
});
