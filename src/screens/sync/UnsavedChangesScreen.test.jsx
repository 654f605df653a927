import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryPhone } from '../../../tests/support/memory/createMemoryPhone';
import { ORG_ID } from '../../../tests/support/memory/createMemoryServer';
import { createStudioWithProject } from '../../../tests/sync/fixtures';
import fixture from '../../../tests/sync/storedFormat/version1.json';
import { getAreaPrefix } from '../../store/storageKeys';

test('lists a message that timed out, and Retry sends it', async () => {
  const { server, coordinator } = await createStudioWithProject();
  const phone = createMemoryPhone(server, coordinator);
  const entry = Object.values(fixture.storedValues)
    .map(text => JSON.parse(text))
    .find(({ name, payload }) => name === 'sendMessage' && payload.projectId === 'alpha');
  const key = getAreaPrefix({ uid: coordinator.uid, orgId: ORG_ID }, 'outbox') + entry.id;
  phone.storage.values.set(key, JSON.stringify({ ...entry, attemptedAt: 0 }));
  renderApp(server, coordinator, { path: 'unsaved', phone });
  expect(await screen.findByText(entry.payload.text)).toBeOnTheScreen();
  expect(await screen.findByText(/^Monsoon Tapes ·/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  expect(server.queryDocuments('messages')).toMatchObject([{ text: entry.payload.text }]);
});
