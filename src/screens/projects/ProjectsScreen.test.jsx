import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import {
  buildNewNode,
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture';

const PROJECT_PATH = `projects/${PROJECT_ID}`;
const fixture = setUpProjectFixture();

function openPath(path, user = fixture.coordinator) {
  renderApp(fixture.server, user, { path });
}

test('a kind without projects offers to clear the filters', async () => {
  openPath('projects');

  await pressControl('radio', 'TVC');
  await pressButton('Clear filters');

  expect(await screen.findByText('Monsoon Tapes')).toBeOnTheScreen();
});

test('the grid draws one page of 52 episodes at a time', async () => {
  const nodes = Array.from({ length: 52 }, (_, index) =>
    buildNewNode(`ep${index + 1}`, { number: index + 1, title: `Episode ${index + 1}` }),
  );
  await fixture.applyMutation('createNodes', { type: 'episode', parentId: null, nodes });
  openPath(PROJECT_PATH);

  await pressControl('radio', 'Ep 40 – Ep 52');

  expect(await screen.findByLabelText('Episode 52, Sound: 0%')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Open Episode/)).toHaveLength(13);
});

test('releasing the slider saves the percent', async () => {
  openPath(PROJECT_PATH);

  fireEvent(await screen.findByLabelText('Edit progress'), 'slidingComplete', 45);

  await waitFor(() => expect(fixture.getPercents(PROJECT_ID).Edit).toBe(45));
});

test('a member can set only the percent of the department that they lead', async () => {
  const member = await fixture.addTeamMember();
  await fixture.applyMutation('setDepartmentLead', {
    nodeId: PROJECT_ID,
    department: 'Sound',
    leadUid: member.uid,
  });

  openPath(PROJECT_PATH, member);

  expect(await screen.findByLabelText(/^Set Sound percent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Set Edit percent/)).toBeNull();
});

test('a department name that is typed and not added is saved too', async () => {
  openPath(PROJECT_PATH);
  await pressButton('Edit departments');

  fireEvent.changeText(screen.getByLabelText('Another department'), 'Foley');
  await pressButton('Save');

  await waitFor(() =>
    expect(fixture.readProject().departments).toEqual(['Edit', 'Sound', 'Foley']),
  );
});

test('a coordinator chooses the lead of a department', async () => {
  const { uid } = await fixture.addTeamMember({ displayName: 'Arun Rao' });
  openPath(PROJECT_PATH);

  await pressButton('Edit options');
  await pressButton(/Choose lead/);
  await pressControl('radio', /Arun Rao/);

  await waitFor(() => expect(fixture.readProject().leadUids).toEqual([uid]));
});

test('an archived project loads its episodes and can be restored', async () => {
  await fixture.addNode('episode', 'Pilot');
  await fixture.applyMutation('archiveProject');
  openPath(PROJECT_PATH);
  await screen.findByLabelText(/^Open Pilot/);

  await pressButton('Restore');

  await waitFor(() => expect(fixture.readProject().status).toBe('planning'));
});

test('a linked episode leads up to its project', async () => {
  await fixture.addNode('episode', 'Pilot');
  openPath(`${PROJECT_PATH}?nodeId=Pilot`);

  await pressControl('link', 'Up to Monsoon Tapes');

  expect(await screen.findByLabelText('Project progress')).toBeOnTheScreen();
});

test('a coordinator adds someone to the team', async () => {
  const { uid } = await fixture.server.addMember({ displayName: 'Arun Rao' });
  openPath(`${PROJECT_PATH}/team`);

  await pressButton('Add people');
  await pressControl('checkbox', /Arun Rao/);
  await pressButton('Done');

  await waitFor(() => expect(fixture.readProject().memberIds).toContain(uid));
});
