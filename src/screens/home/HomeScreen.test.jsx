import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DAY_MS } from '@postreel/functions/domain/dates';
import { buildDelivery } from '@postreel/functions/domain/deliveries/buildDelivery';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';
import { addTask } from '../../../tests/support/tasks';
import { getLocalDate } from '../../store/clock/clockSlice';

const project = { id: 'series' };
let server;
let admin;

beforeEach(async () => {
  server = createMemoryServer();
  admin = await server.addMember({ role: 'admin' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId: project.id }));
  await addTask(admin, project, admin, { title: 'Grade reel 4', dueDate: '2020-01-01' });
});

afterEach(() => jest.restoreAllMocks());

test('Home counts a due task', async () => {
  renderApp(server, admin);

  expect(await screen.findByRole('button', { name: 'My tasks due: 1' })).toBeOnTheScreen();
});

test('Home shows its last count and attention items while stored tasks load', async () => {
  const { storage } = renderApp(server, admin).phone;
  const hasStoredKey = pattern => [...storage.values.keys()].some(key => pattern.test(key));
  await screen.findByText('Grade reel 4');
  await waitFor(() => expect(hasStoredKey(/tasks\/series/)).toBe(true));
  screen.unmount();

  let loadTasks;
  const tasksLoaded = new Promise(resolve => {
    loadTasks = resolve;
  });
  const getMany = async keys => {
    await (keys.some(key => key.includes('tasks/series')) && tasksLoaded);
    return storage.getMany(keys);
  };
  renderApp(server, admin, { services: { storage: { ...storage, getMany } } });

  expect(await screen.findByRole('button', { name: 'My tasks due: 1' })).toBeOnTheScreen();
  expect(screen.getByText('Grade reel 4')).toBeOnTheScreen();
  await act(async () => loadTasks());
});

test('Home counts a task that fell due while the app was in the background', async () => {
  const tomorrow = Date.now() + DAY_MS;
  await addTask(admin, project, admin, { dueDate: getLocalDate(tomorrow) });
  AppState.addEventListener.mockClear();
  renderApp(server, admin);
  await screen.findByRole('button', { name: 'My tasks due: 1' });

  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + DAY_MS);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active')),
  );

  expect(await screen.findByRole('button', { name: 'My tasks due: 2' })).toBeOnTheScreen();
});

test('Search offers a member none of the coordinator’s actions', async () => {
  renderApp(server, await server.addMember({ sections: ['work_hours'] }), { path: 'search' });

  await screen.findByRole('button', { name: 'Log hours' });

  expect(screen.queryByRole('button', { name: 'New delivery' })).toBeNull();
});

test('Home explains an empty list of projects to a member', async () => {
  renderApp(server, await server.addMember());

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('Tasks lists an overdue task under its heading', async () => {
  renderApp(server, admin, { path: 'tasks' });

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('a task names the delivery that it was made from', async () => {
  const delivery = buildDelivery({ member: admin }, { projectId: project.id, title: 'IMF master' });
  await server.writeDocument('deliveries', { ...delivery, id: 'master' });
  const source = { type: 'delivery', deliveryId: 'master', noteId: null };
  const { taskId } = await addTask(admin, project, admin, { source });

  renderApp(server, admin, { path: `projects/series/tasks/${taskId}` });

  expect(await screen.findByRole('button', { name: /IMF master/ })).toBeOnTheScreen();
});

test('Search drops a project when access to it ends', async () => {
  const member = await server.addMember({ projectIds: [project.id] });
  renderApp(server, member, { path: 'search' });
  fireEvent.changeText(await screen.findByPlaceholderText('Projects, tasks, actions'), 'reel');
  await screen.findByText('Grade reel 4');

  await act(() => server.writeDocument('members', { id: member.uid, projectIds: [] }));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('Activity names who added a task', async () => {
  renderApp(server, admin, { path: 'projects/series/activity' });

  expect(await screen.findByText('Meera Iyer added the task “Grade reel 4”')).toBeOnTheScreen();
});
