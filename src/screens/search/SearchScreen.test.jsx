import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam';

let team;

beforeEach(async () => {
  team = await createMemoryTeam();
});

test.each([
  ['Start timer', 'Start'],
  ['New room', 'Save room'],
])('the action %s opens its form', async (title, submitLabel) => {
  renderApp(team.server, team.coordinator, { path: 'search' });

  await pressButton(title);

  expect(await screen.findByRole('button', { name: submitLabel })).toBeOnTheScreen();
});

test.each([
  ['New note', 'Save'],
  ['New checklist item', 'Add'],
])('the action %s opens its form in the chosen project', async (title, submitLabel) => {
  renderApp(team.server, team.coordinator, { path: 'search' });

  await pressButton(title);
  await pressControl('radio', /Kaveri Road/);

  expect(await screen.findByRole('button', { name: submitLabel })).toBeOnTheScreen();
});
