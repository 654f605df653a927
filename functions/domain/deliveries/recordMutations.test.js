import { addDelivery } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

test.each(['https://review.example/a?b=1', 'HTTP://10.0.0.4:8080'])(
  'accepts the link %s',
  async link => {
    const key = await addDelivery(team.coordinator, 'series', { link });
    expect(team.readDelivery(key).link).toBe(link);
  },
);

test.each([
  'file:///masters/ep1.mov',
  'review.example',
  'postreel://projects',
  'https://',
  'https://a b',
])('refuses the link %s', async link => {
  await expect(addDelivery(team.coordinator, 'series', { link })).rejects.toMatchObject({
    details: { field: 'link' },
  });
});

test('refuses an assignee who is not on the team', async () => {
  await expect(
    addDelivery(team.coordinator, 'film', { assigneeUid: team.member.uid }),
  ).rejects.toMatchObject({ code: 'not_on_team' });
});

test('refuses a node that is not in the project', async () => {
  await expect(addDelivery(team.coordinator, 'series', { nodeId: 'film' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('keeps both of two edits to different fields', async () => {
  const key = await addDelivery(team.coordinator, 'series');
  await team.coordinator.applyMutation('updateDelivery', { ...key, fields: { format: 'DCP' } });
  await team.producer.applyMutation('updateDelivery', { ...key, fields: { dueTime: '18:00' } });
  expect(team.readDelivery(key)).toMatchObject({ format: 'DCP', dueTime: '18:00' });
});

test('refuses an edit that sets the status', async () => {
  const key = await addDelivery(team.coordinator, 'series');
  await expect(
    team.coordinator.applyMutation('updateDelivery', { ...key, fields: { status: 'accepted' } }),
  ).rejects.toMatchObject({ code: 'invalid' });
});
