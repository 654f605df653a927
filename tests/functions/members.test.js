import { createDiskMediaStore } from '../../dev/media/createDiskMediaStore.js';
import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getMediaKeyPrefix } from '../../functions/domain/media/keys.js';
import { readDocument } from '../../functions/src/documents.js';
import { auth } from '../../functions/src/firebase.js';
import { signInClient } from '../support/client.js';

let studio;
let admin;
let arun;

beforeEach(async () => {
  studio = await createStudio();
  admin = await signInClient(studio.admin);
  arun = await studio.addMember({ displayName: 'Arun Rao' });
});

describe('administration', () => {
  test('changes only the given parts of a member’s access', async () => {
    await admin.runCommand('updateMember', { uid: arun.uid, access: { role: 'coordinator' } });
    expect(await studio.readDocument('members', arun.uid)).toMatchObject({
      role: 'coordinator',
      sections: ['team_log', 'schedules', 'work_hours'],
    });
  });

  test('takes a member off the team of a project that they lose', async () => {
    const project = await addProject(studio, { team: [arun] });
    await admin.runCommand('updateMember', { uid: arun.uid, access: { projectIds: [] } });
    expect((await studio.readDocument('projects', project.id)).memberIds).toEqual([
      studio.admin.uid,
    ]);
  });

  test.each([
    ['updateMember', uid => ({ uid, access: { role: 'member' } })],
    ['removeMember', uid => ({ uid })],
    ['leaveOrganization', () => ({})],
    ['deleteAccount', () => ({})],
  ])('refuses %s for the last admin', async (name, buildPayload) => {
    await expect(admin.runCommand(name, buildPayload(studio.admin.uid))).rejects.toMatchObject({
      code: 'last_admin',
    });
  });

  test('keeps one admin when two demote each other at once', async () => {
    const otherAdmin = await studio.addMember({ role: 'admin' });
    const otherClient = await signInClient(otherAdmin);
    await Promise.allSettled([
      admin.runCommand('updateMember', { uid: otherAdmin.uid, access: { role: 'member' } }),
      otherClient.runCommand('updateMember', { uid: studio.admin.uid, access: { role: 'member' } }),
    ]);
    expect(await studio.listDocuments('members', [['role', '==', 'admin']])).toHaveLength(1);
  });

  test('refuses a removed member’s next request', async () => {
    const client = await signInClient(arun);
    await admin.runCommand('removeMember', { uid: arun.uid });
    await expect(client.runCommand('setProfilePhoto', { photoKey: null })).rejects.toMatchObject({
      code: 'not_a_member',
    });
  });

  test('lets a removed member create another studio', async () => {
    await admin.runCommand('removeMember', { uid: arun.uid });
    const { member } = await (
      await signInClient(arun)
    ).runCommand('createOrganization', { name: 'Rao Post' });
    expect(member.role).toBe('admin');
  });

  test('stops the running timer of a removed member', async () => {
    const project = await addProject(studio, { team: [arun] });
    await arun.applyMutation(
      'startTimer',
      { projectId: project.id, entryId: createId(), note: '' },
      { occurredAt: Date.now() - 120000 },
    );
    await admin.runCommand('removeMember', { uid: arun.uid });
    expect(await studio.listDocuments('workHours', [['running', '==', true]])).toEqual([]);
  });

  test('refuses to remove a member of another organization', async () => {
    const otherAdmin = await signInClient((await createStudio()).admin);
    await expect(otherAdmin.runCommand('removeMember', { uid: arun.uid })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('sessions', () => {
  test('signs out one device and leaves the other', async () => {
    const [phone, tablet] = [await signInClient(arun), await signInClient(arun)];
    await phone.runCommand('signOutDevice', { sessionId: tablet.sessionId });
    const results = await Promise.allSettled([
      phone.runCommand('touchSession'),
      tablet.runCommand('touchSession'),
    ]);
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses another device’s next request after signing out everywhere', async () => {
    const [phone, tablet] = [await signInClient(arun), await signInClient(arun)];
    await phone.runCommand('signOutEverywhere');
    await expect(tablet.runCommand('touchSession')).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('revokes refresh tokens when signing out everywhere', async () => {
    const startedAt = Date.now() - 1000;
    await (await signInClient(arun)).runCommand('signOutEverywhere');
    expect(Date.parse((await auth.getUser(arun.uid)).tokensValidAfterTime)).toBeGreaterThanOrEqual(
      startedAt,
    );
  });
});

describe('after an account is deleted', () => {
  const mediaStore = createDiskMediaStore();
  const getReportKey = () => `${getMediaKeyPrefix(arun, 'reports')}/hours`;

  beforeEach(async () => {
    await studio.writeDocument('supportTickets', {
      uid: arun.uid,
      subject: 'Export',
      body: 'Call me',
      screenshotKey: null,
      status: 'closed',
    });
    await studio.writeDocument('reports', { createdBy: arun.uid, fileKey: getReportKey() });
    await mediaStore.putObject(getReportKey(), Buffer.from('Arun Rao,90'), 'text/csv');
    await (await signInClient(arun)).runCommand('deleteAccount');
  });

  test('the sign-in and the account are deleted', async () => {
    await expect(auth.getUser(arun.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await readDocument({}, 'accounts', arun.uid)).toBeNull();
  });

  test('the member record has no name', async () => {
    expect(await studio.readDocument('members', arun.uid)).toMatchObject({
      displayName: 'Former member',
      status: 'removed',
    });
  });

  test('the exported reports and their files are deleted', async () => {
    expect(await studio.listDocuments('reports')).toEqual([]);
    expect(await mediaStore.readObject(getReportKey())).toBeNull();
  });

  test('the support tickets are deleted', async () => {
    expect(await studio.listDocuments('supportTickets')).toEqual([]);
  });
});
