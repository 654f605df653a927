import { addProject } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, openTab, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';
import { pickPhotos } from './photos.js';

test('a removed member loses the studio on their open phone', async ({ studio, openDevice }) => {
  const arun = await studio.addMember({ displayName: 'Arun Rao' });
  const memberPage = await openDevice(arun);
  await expect(getVisibleText(memberPage, 'Hello, Arun')).toBeVisible();
  const adminPage = await openDevice(studio.admin, '/members');
  await tapButton(adminPage, /Arun Rao/);
  await tapButton(adminPage, 'Remove from studio');
  await tapButton(adminPage, 'Remove');
  await expect(getVisibleText(memberPage, 'Ask your admin for an invite')).toBeVisible();
});

test('a project that an admin grants appears on the member’s open phone', async ({
  studio,
  openDevice,
}) => {
  await addProject(studio, { name: 'Kaveri Road' });
  const arun = await studio.addMember();
  const memberPage = await openDevice(arun, '/projects');
  const adminPage = await openDevice(studio.admin, `/members/${arun.uid}`);
  await adminPage.getByRole('radio', { name: 'All projects' }).click();
  await tapButton(adminPage, 'Save access');
  await expect(getVisibleText(memberPage, 'Kaveri Road')).toBeVisible();
});

test('sign out everywhere signs out both devices', async ({ studio, openDevice }) => {
  const tablet = await openDevice(studio.admin);
  await expect(getVisibleText(tablet, 'Hello, Meera')).toBeVisible();
  const phone = await openDevice(studio.admin, '/security');
  await tapButton(phone, 'Sign out everywhere');
  await tapButton(getSheet(phone, 'Sign out everywhere?'), 'Sign out everywhere');
  await expect(getVisibleText(phone, 'Continue with email')).toBeVisible();
  await expect(getVisibleText(tablet, 'Continue with email')).toBeVisible();
});

test('signing out warns of an unsent change', async ({ studio, openDevice }) => {
  const page = await openDevice(studio.admin, '/profile');
  await tapButton(page, /Contact support/);
  await setAirplaneMode(page, true);
  await tapButton(page, /New request/);
  await fillField(page, 'Subject', 'Export');
  await fillField(page, 'Message', 'It failed');
  await tapButton(page, /^Send/);
  await expect(getVisibleText(page, 'Export')).toBeVisible();
  await page.goto('/profile');
  await tapButton(page, 'Sign out');
  await expect(getSheet(page, 'Sign out?')).toContainText('1 unsent change');
});

test('a profile photo reaches the member record', async ({ studio, openDevice }) => {
  const page = await openDevice(studio.admin);
  await openTab(page, 'Profile');
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Change photo');
  await pickPhotos(page);
  await expect
    .poll(async () => (await studio.readDocument('members', studio.admin.uid)).photoKey)
    .toContain('/avatars/');
});

test('deleting the account returns to sign-in', async ({ studio, openDevice }) => {
  const page = await openDevice(await studio.addMember(), '/security');
  await tapButton(page, /Delete my account/);
  await tapButton(getSheet(page, 'Delete your account?'), 'Delete my account');
  await expect(getVisibleText(page, 'Continue with email')).toBeVisible();
});
