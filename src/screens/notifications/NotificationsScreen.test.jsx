import { act, screen, waitFor } from '@testing-library/react-native';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMediaServices } from '../../../tests/app/services/createMediaServices';
import { createNotificationServices } from '../../../tests/app/services/createNotificationServices';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';

let server;
let user;
let notification;

beforeEach(async () => {
  server = createMemoryServer();
  const coordinator = await server.addMember({ role: 'admin', displayName: 'Meera Iyer' });
  user = await server.addMember({ role: 'admin' });
  const { projectId, ...project } = buildProjectPayload();
  await user.applyMutation('createProject', { projectId, ...project });
  await coordinator.applyMutation('createTask', {
    projectId,
    taskId: 'task1',
    nodeId: projectId,
    title: 'Conform reel 2',
    assigneeUid: user.uid,
    dueDate: null,
    priority: 'normal',
    source: null,
  });
  [notification] = await server.queryDocuments('notifications');
});

describe('notifications', () => {
  test('lists an unread notification and marks it as read', async () => {
    renderApp(server, user, { path: 'notifications' });
    await screen.findByRole('button', { name: /^Unread.*Monsoon Tapes: Conform reel 2/ });

    await pressButton('Mark all read');

    expect(
      await screen.findByRole('button', { name: /^Meera Iyer assigned you a task/ }),
    ).toBeOnTheScreen();
  });

  test('asks for permission only on request, and then links to Settings', async () => {
    const services = createNotificationServices();
    services.notifier.hasPermission.mockResolvedValue(false);
    services.notifier.requestPermission.mockResolvedValue(false);
    renderApp(server, user, { path: 'notifications', services });

    await pressButton('Turn on');
    await pressButton('Settings');

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
    expect(services.notifier.openSettings).toHaveBeenCalled();
  });

  test('a tap that launched the app opens its target once', async () => {
    const services = createNotificationServices();
    services.notifier.addTap(notification);
    renderApp(server, user, { path: 'support', services });
    await screen.findByText('Conform reel 2');

    act(() => services.notifier.addTap(notification));
    await pressButton('Back');

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });

  test('a tap on another user’s push opens nothing', async () => {
    const services = createNotificationServices();
    services.notifier.addTap({ ...notification, uid: 'other' });
    renderApp(server, user, { path: 'support', services });

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });
});

describe('support form', () => {
  test('shows an error under each empty field', async () => {
    renderApp(server, user, { path: 'support/new' });

    await pressButton('Send request');

    expect(await screen.findByText('Enter a subject')).toBeOnTheScreen();
    expect(screen.getByText('Tell us what happened')).toBeOnTheScreen();
  });

  test('denied camera access explains itself and opens Settings', async () => {
    const services = createMediaServices();
    services.photoPicker.pickPhotos.mockResolvedValue({ photos: [], isDenied: true });
    renderApp(server, user, { path: 'support/new', services });

    await pressButton('Add screenshot');
    await pressButton('Take a photo');
    await screen.findByText('Camera access is off');
    await pressButton('Open Settings');

    await waitFor(() => expect(services.photoPicker.openSettings).toHaveBeenCalled());
  });

  test('opens a picked screenshot in the viewer', async () => {
    renderApp(server, user, { path: 'support/new' });

    await pressButton('Add screenshot');
    await pressButton('Choose from library');
    await pressButton('View screenshot');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });
});
