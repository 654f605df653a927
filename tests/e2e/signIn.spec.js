import { addProject } from '../../dev/studio/addProject.js';
import { createAccount } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getDefaultAccess } from '../../functions/domain/members/schemas.js';
import { insertInvite } from '../../functions/src/admin/invites.js';
import { setNetworkConditions } from '../support/devices.js';
import { listMails, readSignInCode } from '../support/mail.js';
import { fillField, getSheet, getVisibleText, openTab, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

const createAddress = () => `${createId().toLowerCase()}@studio.example`;

async function signUp(page, email) {
  await fillField(page, 'Email', email);
  await tapButton(page, 'Continue with email');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await fillField(page, 'Code', await readSignInCode(email));
  await tapButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Asha Menon');
  await tapButton(page, 'Continue');
}

async function createStudioAsNewUser(page) {
  await signUp(page, createAddress());
  await tapButton(page, 'Create a studio');
  await fillField(page, 'Studio name', 'Lantern Post');
  await tapButton(page, 'Create studio');
}

test('acceptance 1: the user who creates an organization is its admin', async ({ openDevice }) => {
  const page = await openDevice(null);
  await createStudioAsNewUser(page);
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Admin')).toBeVisible();
});

test('acceptance 1: Home of a new organization shows "Create first project"', async ({
  openDevice,
}) => {
  const page = await openDevice(null);
  await createStudioAsNewUser(page);
  await expect(getVisibleText(page, 'Create first project')).toBeVisible();
});

test('stays signed out with Retry while the server is unreachable', async ({ openDevice }) => {
  const page = await openDevice(null);
  await setNetworkConditions(page, { mode: 'offline' });
  await fillField(page, 'Email', createAddress());
  await tapButton(page, 'Continue with email');
  await expect(page.getByText('Couldn’t reach Postreel')).toBeVisible();
  await setNetworkConditions(page, { mode: 'online' });
  await tapButton(page, 'Retry');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
});

test('a mailed invite admits a new user to the chosen project', async ({ studio, openDevice }) => {
  await addProject(studio, { name: 'Kaveri Road' });
  const email = createAddress();
  const adminPage = await openDevice(studio.admin, '/invites/new');
  await tapButton(adminPage, /^Projects:/);
  await adminPage.getByRole('checkbox', { name: 'Kaveri Road' }).click();
  await tapButton(getSheet(adminPage, 'Projects'), 'Done');
  await fillField(adminPage, 'Email addresses', `Asha <${email}>`);
  await tapButton(adminPage, 'Email invites');
  await expect(adminPage.getByText(email).filter({ visible: true })).toContainText('Expires');
  const [mail] = await listMails(email);

  const page = await openDevice(null);
  await signUp(page, email);
  await fillField(page, 'Invite code', mail.text.match(/code: (\w{8})/)[1].toLowerCase());
  await tapButton(page, 'Join studio');
  await openTab(page, 'Projects');
  await expect(getVisibleText(page, 'Kaveri Road')).toBeVisible();
});

test('an invite link fills in its code', async ({ studio, openDevice }) => {
  const { code } = await insertInvite({
    orgId: studio.orgId,
    access: getDefaultAccess('member'),
    email: null,
  });
  const page = await openDevice(await createAccount(), `/invite/${code}`);
  await tapButton(page, 'Join studio');
  await expect(getVisibleText(page, 'Hello, Asha')).toBeVisible();
});
