import {
  createProjectFixture,
  PROJECT_ID,
} from '../../../tests/support/memory/createProjectFixture.js';

test('a new episode does not inherit a lead who has left the studio', async () => {
  const fixture = await createProjectFixture();
  const { uid } = await fixture.addTeamMember();
  await fixture.applyMutation('setDepartmentLead', {
    nodeId: PROJECT_ID,
    department: 'Edit',
    leadUid: uid,
  });
  await fixture.addRecord('projects', { id: PROJECT_ID, memberIds: [fixture.coordinator.uid] });
  await fixture.addNode('episode', 'episode');
  expect(fixture.listProgress('episode').map(record => record.leadUid)).toEqual([null, null]);
});
