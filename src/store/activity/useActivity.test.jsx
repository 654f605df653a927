import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/app/renderApp';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam';

test('shows the current name of each member whom a summary refers to', async () => {
  const { server, coordinator, producer } = await createDeliveryTeam();
  await server.writeDocument('members', { id: producer.uid, status: 'removed' });

  renderApp(server, coordinator, { path: 'projects/series/activity' });

  expect(
    await screen.findByText('Kabir Shah added Arun Rao, Former member to the team'),
  ).toBeOnTheScreen();
});
