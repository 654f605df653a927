import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import {
  createProjectFixture,
  PROJECT_ID,
} from '../../../tests/support/memory/createProjectFixture';

test('a project whose team is only its creator leads to the team', async () => {
  const { server, coordinator } = await createProjectFixture();
  renderApp(server, coordinator, { path: `projects/${PROJECT_ID}` });

  await pressButton('Add people');

  expect(await screen.findByText(/^People on Monsoon Tapes/)).toBeOnTheScreen();
});

test('an admin with nobody left to add is offered an invite', async () => {
  const { server, addTeamMember } = await createProjectFixture();
  renderApp(server, await addTeamMember({ role: 'admin' }), {
    path: `projects/${PROJECT_ID}/team`,
  });

  await pressButton('Add people');

  expect(await screen.findByRole('button', { name: 'Invite people' })).toBeOnTheScreen();
});
