import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { buildMessage, buildMessageSeries } from '../../../dev/studio/messageBuilders';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';
import { MessageBubble } from './message/MessageBubble';

jest.mock('./message/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('./message/MessageBubble').MessageBubble),
}));

const FIELDS = { projectId: 'series', senderUid: 'nila' };
let server;
let admin;

function storeMessages(messages) {
  server.storeDocuments(messages.map(document => ({ collection: 'messages', document })));
}

async function openChat() {
  const app = renderApp(server, admin, { path: 'projects/series?tab=Chat' });
  await screen.findByLabelText('Message');
  return app;
}

const typeText = text => fireEvent.changeText(screen.getByLabelText('Message'), text);
const listRenderedTexts = () => [
  ...new Set(MessageBubble.mock.calls.map(([{ message }]) => message.text)),
];

beforeEach(async () => {
  server = createMemoryServer();
  admin = await server.addMember({ uid: 'meera', role: 'admin' });
  await server.addMember({ uid: 'nila', displayName: 'நிலா பிரகாஷ்' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId: 'series' }));
  await server.writeDocument('projects', {
    id: 'series',
    projectId: 'series',
    memberIds: ['meera', 'nila'],
  });
});

describe('in a chat of 5,000 messages', () => {
  beforeEach(async () => {
    storeMessages(buildMessageSeries({ ...FIELDS, count: 5000, endsAt: Date.now() - 1000 }));
    await openChat();
    await screen.findByText('Take 5000');
    await waitFor(() => expect(server.readDocument('receipts', 'meera_series')).not.toBeNull());
    MessageBubble.mockClear();
  });

  test('typing re-renders no message row', async () => {
    typeText('Review');
    typeText('Review at 4');

    expect(await screen.findByDisplayValue('Review at 4')).toBeOnTheScreen();
    expect(listRenderedTexts()).toEqual([]);
  });

  test('a new message renders only itself and its neighbour', async () => {
    await act(async () => storeMessages([buildMessage({ ...FIELDS, text: 'One more' })]));

    await screen.findByText('One more');
    expect(listRenderedTexts().sort()).toEqual(['One more', 'Take 5000']);
  });
});

test('a double tap on Send stores one message, with the member picked as a mention', async () => {
  await openChat();
  typeText('@பிர');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 4, end: 4 } },
  });
  await pressButton('Mention நிலா பிரகாஷ்');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByText(/· Sent/);
  expect(server.queryDocuments('messages')).toMatchObject([
    { text: '@நிலா பிரகாஷ்', mentions: ['nila'] },
  ]);
});

test('text above 4,000 characters is kept, explained and not sent', async () => {
  await openChat();

  typeText('a'.repeat(4002));

  expect(await screen.findByText(/Too long by 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a photo uploads from the app’s own copy, not from the picker’s temporary file', async () => {
  const { services } = await openChat();
  const { storeFile } = services.files;
  services.files.storeFile = (key, photo) => storeFile(key, { ...photo, uri: 'file:///app/copy' });
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByLabelText('Remove photo 1');

  await pressButton('Send');

  await screen.findByText(/· Sent/);
  expect(services.mediaStore.put.mock.calls[0][1].uri).toBe('file:///app/copy');
});

test('a web address is a link, and a file name is not', async () => {
  Linking.openURL.mockResolvedValue(true);
  storeMessages([
    buildMessage({ ...FIELDS, text: 'final.mov is at www.harbour.example.com/ep3.' }),
  ]);
  await openChat();

  fireEvent.press(await screen.findByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.harbour.example.com/ep3');
});

test('a removed sender shows as a former member', async () => {
  storeMessages([buildMessage(FIELDS)]);
  await server.writeDocument('members', { id: 'nila', status: 'removed' });

  await openChat();

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('“Make task” opens the task form with the message’s text', async () => {
  storeMessages([buildMessage({ ...FIELDS, text: 'Fix the left surround' })]);
  await openChat();
  fireEvent(await screen.findByHintText('Opens message options'), 'accessibilityAction');

  await pressButton('Make task');

  expect(await screen.findByDisplayValue('Fix the left surround')).toBeOnTheScreen();
});
