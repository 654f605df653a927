import { screen } from '@testing-library/react-native';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';

test('lists a project of the studio', async () => {
  const server = createMemoryServer();
  const admin = await server.addMember({ role: 'admin' });
  await admin.applyMutation('createProject', buildProjectPayload({ name: 'Kaveri Road' }));

  renderApp(server, admin, { path: 'projects' });

  expect(await screen.findByText('Kaveri Road')).toBeOnTheScreen();
});
