import {
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture.js';

const fixture = setUpProjectFixture();

describe('team', () => {
  test('adding a member grants access to the project', async () => {
    const { uid } = await fixture.addTeamMember();

    expect(fixture.server.readDocument('members', uid).projectIds).toEqual([PROJECT_ID]);
  });

  test('refuses a member who left the studio', async () => {
    await expect(fixture.addTeamMember({ status: 'removed' })).rejects.toMatchObject({
      code: 'not_active',
    });
  });
});

describe('archive', () => {
  test('stores the final percent', async () => {
    await fixture.addNode('episode', 'ep1');
    await fixture.setPercent('ep1-0', 50);

    await fixture.applyMutation('archiveProject');

    expect(fixture.readProject()).toMatchObject({ status: 'archived', archivedPercent: 25 });
  });

  test('makes the project read-only', async () => {
    await fixture.applyMutation('archiveProject');

    await expect(fixture.addNode('episode', 'ep1')).rejects.toMatchObject({
      code: 'project_archived',
    });
  });

  test('restoring returns to the previous status', async () => {
    await fixture.applyMutation('setProjectStatus', { status: 'delivered' });
    await fixture.applyMutation('archiveProject');

    await fixture.applyMutation('restoreProject');

    expect(fixture.readProject().status).toBe('delivered');
  });
});

describe('moving the delivery date from 1 March to 8 March', () => {
  function moveDeliveryDate(shouldShiftDates) {
    return fixture.applyMutation('updateProject', {
      fields: { deliveryDate: '2027-03-08' },
      shouldShiftDates,
    });
  }

  test.each([
    ['nodes', { percent: 90 }, '2027-03-03'],
    ['nodes', { percent: 100 }, '2027-02-24'],
    ['deliveries', { status: 'pending' }, '2027-03-03'],
    ['deliveries', { status: 'rejected' }, '2027-03-03'],
    ['deliveries', { status: 'sent' }, '2027-02-24'],
    ['deliveries', { status: 'accepted' }, '2027-02-24'],
    ['tasks', { status: 'doing' }, '2027-03-03'],
    ['tasks', { status: 'done' }, '2027-02-24'],
  ])('leaves a record of %s with %o due on %s', async (collection, fields, expectedDate) => {
    await fixture.addRecord(collection, { dueDate: '2027-02-24', ...fields });

    await moveDeliveryDate(true);

    expect(fixture.listDocuments(collection)[0].dueDate).toBe(expectedDate);
  });

  test('shifts nothing unless asked', async () => {
    await fixture.addRecord('deliveries', { dueDate: '2027-02-24', status: 'pending' });

    await moveDeliveryDate(false);

    expect(fixture.listDocuments('deliveries')[0].dueDate).toBe('2027-02-24');
  });
});

test('refuses a start date after the stored delivery date', async () => {
  await expect(
    fixture.applyMutation('updateProject', { fields: { startDate: '2027-03-02' } }),
  ).rejects.toMatchObject({ details: { field: 'deliveryDate' } });
});
