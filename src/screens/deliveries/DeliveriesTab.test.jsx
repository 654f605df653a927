import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/app/renderApp';
import { addDelivery } from '../../../tests/support/deliveries';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

function addNode(parentId, type, nodeId, title) {
  const nodes = [{ nodeId, title, number: 1, dueDate: null }];
  return team.coordinator.applyMutation('createNodes', {
    projectId: 'series',
    parentId,
    type,
    nodes,
  });
}

test('a branch lists its episodes’ deliveries and not the project’s', async () => {
  await addNode(null, 'branch', 'season', 'Season 1');
  await addNode('season', 'episode', 'pilot', 'Pilot');
  await addDelivery(team.coordinator, 'series', { nodeId: 'pilot', status: 'accepted' });
  await addDelivery(team.coordinator, 'series', { title: 'Trailer' });

  renderApp(team.server, team.member, { path: 'projects/series/Deliveries?nodeId=season' });

  expect(await screen.findByText('1 of 1 accepted')).toBeOnTheScreen();
  expect(screen.getByText('Pilot · IMF App 2E · to Platform QC')).toBeOnTheScreen();
});

test('a member reads a rejection and gets no coordinator action', async () => {
  const { deliveryId } = await addDelivery(team.coordinator, 'series', { status: 'rejected' });

  renderApp(team.server, team.member, { path: `projects/series/deliveries/${deliveryId}` });

  expect(await screen.findByText('00:12:41:08 Audio drop-out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start v2|Make tasks|Delivery options/ })).toBeNull();
});

test('the import refuses a file over 5 MB without reading it', async () => {
  const file = { name: 'tracker.xlsx', size: 6000000, readBase64: jest.fn() };
  const services = { documentPicker: { pickDocument: async () => file } };
  renderApp(team.server, team.coordinator, {
    path: 'import/deliveries?projectId=series',
    services,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(file.readBase64).not.toHaveBeenCalled();
});
