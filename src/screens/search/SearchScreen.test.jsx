import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam';

async function pressAction(title) {
  const { server, coordinator } = await createMemoryTeam();
  renderApp(server, coordinator, { path: 'search' });
  fireEvent.press(await screen.findByRole('button', { name: title }));
}

test.each([
  ['Start timer', 'Start'],
  ['New room', 'Save room'],
])('the action %s opens its form', async (title, submitLabel) => {
  await pressAction(title);

  expect(await screen.findByRole('button', { name: submitLabel })).toBeOnTheScreen();
});
