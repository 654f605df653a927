import { buildBookingPayload } from '../../../dev/studio/scheduleBuilders.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { addTask } from '../../../tests/support/tasks.js';
import { resolveMemberReferences } from './references.js';

const projectId = 'series';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
  await addTask(team.coordinator, { id: projectId }, team.producer, { taskId: 'task' });
  await team.coordinator.applyMutation('createDataAsset', {
    projectId,
    assetId: 'drive',
    label: 'MT-01',
    sizeGb: 4000,
    location: 'Vault',
    status: 'active',
  });
});

test.each([
  ['addTeamMembers', uid => ({ uids: [uid] })],
  ['removeTeamMember', uid => ({ uid })],
  ['setDepartmentLead', leadUid => ({ nodeId: projectId, department: 'Edit', leadUid })],
  ['updateTask', assigneeUid => ({ taskId: 'task', fields: { assigneeUid } })],
  ['createBooking', uid => buildBookingPayload({ projectId, uid })],
  ['createHours', uid => ({ entryId: 'entry', uid, date: '2026-01-12', minutes: 60, note: '' })],
  [
    'checkOutDataAsset',
    holderUid => ({
      assetId: 'drive',
      custodyId: 'custody',
      fields: { holderType: 'member', holderUid, dueBackDate: '2099-01-01' },
    }),
  ],
])('the activity of %s names the member by uid only', async (name, buildPayload) => {
  const { uid, displayName } = team.member;
  await team.coordinator.applyMutation(name, { projectId, ...buildPayload(uid) });
  const activity = team.listDocuments('activity').at(-1);
  expect(JSON.stringify(activity)).not.toContain(displayName);
  expect(resolveMemberReferences(activity.summary, () => displayName)).toContain(displayName);
});

test('resolves each reference of a summary', () => {
  const names = { a1: 'Arun', m2: 'Meera' };
  expect(resolveMemberReferences('added <@a1>, <@m2>', uid => names[uid])).toBe(
    'added Arun, Meera',
  );
});
