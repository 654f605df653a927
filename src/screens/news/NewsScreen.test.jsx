import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DAY_MS } from '@postreel/functions/domain/dates';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { pressButton, pressControl } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createNewsServer } from '../../../tests/support/memory/createNewsServer';

let server;
let admin;
let item;

beforeEach(async () => {
  ({ server, admin, item } = await createNewsServer());
});

afterEach(() => Date.now.mockRestore?.());

test('opens the feed from a headline on Home', async () => {
  renderApp(server, admin);
  fireEvent.press(await screen.findByText(item.title));
  expect(await screen.findByText(/^1 story · Last updated/)).toBeOnTheScreen();
});

test('names the filters that match nothing, and clears them', async () => {
  renderApp(server, admin, { path: 'news' });
  await pressControl('radio', 'Tamil');
  expect(await screen.findByText('Nothing in the last 30 days for Tamil.')).toBeOnTheScreen();
  await pressButton('Clear filters');
  expect(await screen.findByText(item.description)).toBeOnTheScreen();
});

test('keeps the stored feed under the Offline banner', async () => {
  const { phone } = renderApp(server, admin, { path: 'news' });
  await screen.findByText(item.description);
  act(() => phone.setOnline(false));
  expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();
  expect(screen.getByText(item.description)).toBeOnTheScreen();
});

test('asks for a refresh of stale news, and retries after a failure', async () => {
  await server.writeDocument('newsItems', { id: 'digest', refreshedAt: Date.now() - 2 * DAY_MS });
  const refreshNews = jest.fn().mockRejectedValue(new Refusal('news_unavailable', 'No answer.'));
  renderApp(server, admin, { path: 'news', commands: { refreshNews } });
  await pressButton('Retry');
  expect(await screen.findByText('No answer.')).toBeOnTheScreen();
  expect(refreshNews).toHaveBeenCalledTimes(2);
});

test('opens the brief and the original of a shortlisted item after its purge', async () => {
  await admin.applyMutation('createShortlistEntry', { newsId: item.id, note: '' });
  server.deleteDocument('newsItems', item.id);
  Linking.openURL.mockResolvedValue(true);
  renderApp(server, admin, { path: `news/${item.id}` });
  await pressButton('Open original');
  expect(Linking.openURL).toHaveBeenCalledWith(item.url);
  expect(screen.getByText('Dailies')).toBeOnTheScreen();
});

test('removes a purged item from the cache at the next launch', async () => {
  await server.writeDocument('newsItems', {
    ...item,
    id: 'old',
    title: 'Old story',
    publishedAt: Date.now() - 29 * DAY_MS,
  });
  const { phone } = renderApp(server, admin, { path: 'news' });
  const getStoredText = () => [...phone.storage.values.values()].join();
  await waitFor(() => expect(getStoredText()).toContain('Old story'));
  screen.unmount();
  server.deleteDocument('newsItems', 'old');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * DAY_MS);

  renderApp(server, admin, { path: 'news', phone });

  await waitFor(() => expect(getStoredText()).not.toContain('Old story'));
  expect(getStoredText()).toContain(item.title);
});
