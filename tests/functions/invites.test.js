import { addProject } from '../../dev/studio/addProject.js';
import { createAccount, createStudio } from '../../dev/studio/createStudio.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import {
  getDefaultAccess,
  MAX_INVITE_COUNT_PER_DAY,
} from '../../functions/domain/members/schemas.js';
import { getInviteReference } from '../../functions/src/admin/invites.js';
import { consumeRateLimit } from '../../functions/src/consumeRateLimit.js';
import { signInClient } from '../support/client.js';
import { listMails } from '../support/mail.js';

let studio;
let admin;

beforeEach(async () => {
  studio = await createStudio();
  admin = await signInClient(studio.admin);
});

async function createInvite({ access = getDefaultAccess('member'), emails = [] } = {}) {
  const [invite] = await admin.runCommand('createInvites', { access, emails });
  return invite;
}

async function redeemAsNewUser(code) {
  return (await signInClient(await createAccount())).runCommand('redeemInvite', { code });
}

test('gives the new member the role and access of the invite', async () => {
  const project = await addProject(studio);
  const access = {
    role: 'coordinator',
    sections: ['schedules'],
    projectIds: [project.id],
    reportActions: ['preview'],
  };
  const { code } = await createInvite({ access });
  expect(await redeemAsNewUser(code)).toMatchObject({
    account: { orgId: studio.orgId },
    member: access,
  });
});

test('makes codes of 8 unambiguous characters', async () => {
  expect((await createInvite()).code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

test('accepts a code in lower case with a space', async () => {
  const { code } = await createInvite();
  expect(
    (await redeemAsNewUser(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase())).member.status,
  ).toBe('active');
});

test('admits one of two people who use a code at once', async () => {
  const { code } = await createInvite();
  const results = await Promise.allSettled([redeemAsNewUser(code), redeemAsNewUser(code)]);
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('refuses an expired code', async () => {
  const { code } = await createInvite();
  await getInviteReference(code).update({ expiresAt: Date.now() - 1 });
  await expect(redeemAsNewUser(code)).rejects.toMatchObject({ code: 'invalid_invite' });
});

test('refuses a revoked code', async () => {
  const { code } = await createInvite();
  await admin.runCommand('revokeInvite', { code });
  await expect(redeemAsNewUser(code)).rejects.toMatchObject({ code: 'invalid_invite' });
});

test('refuses to revoke the invite of another organization', async () => {
  const { code } = await createInvite();
  const otherAdmin = await signInClient((await createStudio()).admin);
  await expect(otherAdmin.runCommand('revokeInvite', { code })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('refuses a user who is in another organization', async () => {
  const { code } = await createInvite();
  const otherAdmin = await signInClient((await createStudio()).admin);
  await expect(otherAdmin.runCommand('redeemInvite', { code })).rejects.toMatchObject({
    code: 'already_a_member',
  });
});

test('refuses even the right code after ten guesses', async () => {
  const { code } = await createInvite();
  const client = await signInClient(await createAccount());
  for (let guessIndex = 0; guessIndex < 10; guessIndex += 1) {
    await expect(client.runCommand('redeemInvite', { code: '00000000' })).rejects.toMatchObject({
      code: 'invalid_invite',
    });
  }
  await expect(client.runCommand('redeemInvite', { code })).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('lists only open invites', async () => {
  const [usedInvite, openInvite] = [await createInvite(), await createInvite()];
  await redeemAsNewUser(usedInvite.code);
  expect((await admin.runCommand('listInvites')).map(invite => invite.code)).toEqual([
    openInvite.code,
  ]);
});

test('mails each address its own code', async () => {
  const emails = ['first', 'second'].map(name =>
    `${name}.${studio.orgId}@studio.example`.toLowerCase(),
  );
  const invites = await admin.runCommand('createInvites', {
    access: getDefaultAccess('member'),
    emails,
  });
  expect(await Promise.all(emails.map(listMails))).toMatchObject(
    invites.map(({ code }) => [{ text: expect.stringContaining(code) }]),
  );
});

test('refuses invites past the daily cap', async () => {
  await consumeRateLimit({
    key: `invites/${studio.admin.uid}`,
    limit: Infinity,
    windowMs: DAY_MS,
    cost: MAX_INVITE_COUNT_PER_DAY,
  });
  await expect(createInvite()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('refuses access to a project of another organization', async () => {
  const project = await addProject(await createStudio());
  const access = { ...getDefaultAccess('member'), projectIds: [project.id] };
  await expect(createInvite({ access })).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['removeMember', {}],
  ['updateMember', { access: { role: 'coordinator' } }],
])('%s revokes the invites that this admin made, and no others', async (name, payload) => {
  const otherAdmin = await studio.addMember({ role: 'admin' });
  const otherClient = await signInClient(otherAdmin);
  await otherClient.runCommand('createInvites', { access: getDefaultAccess('admin'), emails: [] });
  const { code } = await createInvite();
  await admin.runCommand(name, { uid: otherAdmin.uid, ...payload });
  expect(await admin.runCommand('listInvites')).toMatchObject([{ code }]);
});

test('a line break in the studio’s name does not become a mail header', async () => {
  const { email } = await createAccount();
  await admin.runCommand('renameOrganization', { name: 'Lantern\r\nX-Added: yes' });
  await createInvite({ emails: [email] });
  await expect
    .poll(() => listMails(email))
    .toMatchObject([{ subject: expect.stringContaining('X-Added: yes') }]);
});
