import { createStudio } from '../../../dev/studio/createStudio.js';
import { getDefaultAccess } from '../../../functions/domain/members/schemas.js';
import { insertInvite } from '../../../functions/src/admin/invites.js';
import { tapButton } from '../../e2e/actions.js';

async function createAdminWithInvites() {
  const { orgId, admin } = await createStudio();
  await insertInvite({ orgId, access: getDefaultAccess('coordinator'), email: null });
  await insertInvite({
    orgId,
    access: getDefaultAccess('member'),
    email: 'asha@lanternpost.example',
  });
  return admin;
}

async function lockApp(page) {
  page.once('dialog', dialog => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
}

export const scenes = [
  { name: 'profile', path: '/profile', readyText: 'Lantern Post' },
  { name: 'security', path: '/security', user: createAdminWithInvites, readyText: 'This phone' },
  {
    name: 'locked',
    path: '/security',
    prepare: lockApp,
    changesDevice: true,
    readyText: 'Sign in by email instead',
  },
  { name: 'members', path: '/members', readyText: 'Tara Bose' },
  {
    name: 'member',
    path: '/members',
    prepare: page => tapButton(page, /Arun Rao/),
    readyText: 'Studio sections',
  },
  { name: 'invite', path: '/invites/new', readyText: 'Create invite code' },
  { name: 'invites', path: '/invites', user: createAdminWithInvites, readyText: 'Expires' },
  { name: 'invites-empty', path: '/invites', readyText: 'No open invites' },
  { name: 'no-access', path: '/members', user: 'arun', readyText: 'Not available' },
];
