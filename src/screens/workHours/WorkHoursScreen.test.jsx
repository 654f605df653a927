import { fireEvent, screen } from '@testing-library/react-native';
import { buildDataAssetPayload } from '../../../dev/studio/addDataAsset';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam';

let team;

beforeEach(async () => {
  team = await createMemoryTeam();
  await team.member.applyMutation('startTimer', {
    projectId: 'film',
    entryId: 'timer',
    note: 'Reel 4',
  });
});

test('stopping the timer lists its entry', async () => {
  renderApp(team.server, team.member, { path: 'hours' });

  fireEvent.press(await screen.findByRole('button', { name: 'Stop timer' }));

  expect(await screen.findByRole('button', { name: 'Start a timer for Reel 4' })).toBeOnTheScreen();
});

test('Home shows the running timer', async () => {
  renderApp(team.server, team.member);

  expect(await screen.findByText('Kaveri Road · Reel 4')).toBeOnTheScreen();
});

test('a member cannot open the team’s hours', async () => {
  renderApp(team.server, team.member, { path: 'hours/team' });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('a coordinator sees whose timer is running', async () => {
  renderApp(team.server, team.coordinator, { path: 'hours/team?from=2026-01-01&to=2099-01-01' });

  expect(await screen.findByRole('button', { name: /Arun Rao/ })).toHaveTextContent(
    /Timer running/,
  );
});

test('a drive in the Data Centre opens its custody history', async () => {
  await team.member.applyMutation('createDataAsset', buildDataAssetPayload({ id: 'film' }));
  renderApp(team.server, team.member, { path: 'data-centre' });

  fireEvent.press(await screen.findByText('HDD-014'));

  expect(await screen.findByText('Custody history')).toBeOnTheScreen();
});
