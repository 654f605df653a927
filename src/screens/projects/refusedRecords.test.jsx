import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildNewNodes } from '@postreel/functions/domain/projects/nodeForm';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { addDelivery, buildMatrixPayload, TRANSITIONS } from '../../../tests/support/deliveries';
import { createMemoryPhone } from '../../../tests/support/memory/createMemoryPhone';
import { ORG_ID } from '../../../tests/support/memory/createMemoryServer';
import {
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture';
import { getAreaPrefix } from '../../store/storageKeys';

const fixture = setUpProjectFixture();

/** Opens "Not saved" with one refused mutation, and taps its Edit. */
async function editRefusedEntry(name, payload) {
  const { server, coordinator } = fixture;
  const phone = createMemoryPhone(server, coordinator);
  const entry = {
    id: 'refused',
    mutationId: 'refused',
    name,
    payload: { projectId: PROJECT_ID, ...payload },
    occurredAt: Date.now(),
    utcOffsetMinutes: 330,
    sequence: 1,
    lane: 'edits',
    status: 'refused',
    refusal: { code: 'not_found', message: 'This was deleted.' },
    changes: [],
    dependencyIds: [],
    summary: null,
  };
  const key = getAreaPrefix({ uid: coordinator.uid, orgId: ORG_ID }, 'outbox') + entry.id;
  phone.storage.values.set(key, JSON.stringify(entry));
  renderApp(server, coordinator, { path: 'unsaved', phone });
  await screen.findByText(/^Monsoon Tapes ·/);
  await pressButton('Edit');
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves once the refused entry is gone and its replacement is on the server. */
async function submitForm(label) {
  await pressButton(label);
  await screen.findByText('Everything is saved');
}

test('a note for a deleted episode moves to the project', async () => {
  await editRefusedEntry('createNote', { noteId: 'note', nodeId: 'deleted', body: 'Use LUT 4' });

  await submitForm('Save');

  expect(fixture.listDocuments('notes')).toMatchObject([{ nodeId: PROJECT_ID, body: 'Use LUT 4' }]);
});

test('checklist items can be shortened', async () => {
  const texts = ['Picture lock', 'Loudness'];
  await editRefusedEntry('createChecklistItems', { nodeId: PROJECT_ID, idPrefix: 'item', texts });
  await screen.findByDisplayValue(/Picture lock\s+Loudness/);

  await fillField('Items', 'Loudness');
  await submitForm('Save');

  expect(fixture.listDocuments('checklistItems')).toMatchObject([{ text: 'Loudness' }]);
});

test('a range of episodes keeps its end and its interval', async () => {
  const range = { number: 1, lastNumber: 3, dueDate: '2027-03-01', intervalDayCount: 2 };
  const nodes = buildNewNodes({ mode: 'range', ...range }, 'episode');
  await editRefusedEntry('createNodes', { type: 'episode', parentId: null, nodes });

  await fillField('From episode', '2');
  await submitForm('Add episodes');

  expect(fixture.listDocuments('nodes')).toMatchObject([
    { number: 2, dueDate: '2027-03-01' },
    { number: 3, dueDate: '2027-03-03' },
  ]);
});

test('an episode edit keeps the refused fields that are not changed again', async () => {
  await fixture.addNode('episode', 'pilot', { number: 1 });
  await editRefusedEntry('updateNode', { nodeId: 'pilot', fields: { title: 'Flood', number: 2 } });

  await fillField('Episode number', '3');
  await submitForm('Save');

  expect(fixture.listDocuments('nodes')).toMatchObject([{ title: 'Flood', number: 3 }]);
});

test('a delivery edit keeps the refused fields that are not changed again', async () => {
  const key = await addDelivery(fixture.coordinator, PROJECT_ID);
  await editRefusedEntry('updateDelivery', { ...key, fields: { title: 'Textless master' } });

  await fillField('Format', 'ProRes');
  await submitForm('Save');

  expect(fixture.listDocuments('deliveries')).toMatchObject([
    { title: 'Textless master', format: 'ProRes' },
  ]);
});

test('a matrix for a deleted episode moves to the project', async () => {
  const values = { languages: ['Tulu'], durations: [30, 20], aspectRatios: [], nodeId: 'deleted' };
  await editRefusedEntry('createDeliveryMatrix', buildMatrixPayload(PROJECT_ID, values));

  await submitForm('Create 2 deliveries');

  expect(fixture.listDocuments('deliveries')).toMatchObject(
    [30, 20].map(durationSeconds => ({ nodeId: PROJECT_ID, language: 'Tulu', durationSeconds })),
  );
});

test('a second rejection adds its notes to the first one’s', async () => {
  const key = await addDelivery(fixture.coordinator, PROJECT_ID, { status: 'rejected' });
  const qcNotes = [{ id: 'sync', timecode: '', text: 'Lip sync is off' }];
  const transition = { status: 'rejected', reason: 'Failed QC', qcNotes };
  await editRefusedEntry('setDeliveryStatus', { ...key, version: 1, transition });

  await submitForm('Save');

  await waitFor(() =>
    expect(fixture.listDocuments('deliveries')[0].qcNotes.map(note => note.text)).toEqual([
      'Audio drop-out',
      'Tobacco warning missing',
      'Lip sync is off',
    ]),
  );
});

test('a rejection of an earlier version does not apply to the current one', async () => {
  const key = await addDelivery(fixture.coordinator, PROJECT_ID, { status: 'rejected' });
  for (const transition of [TRANSITIONS.pending, TRANSITIONS.sent]) {
    await fixture.coordinator.applyMutation('setDeliveryStatus', { ...key, transition });
  }
  const transition = TRANSITIONS.rejected;
  await editRefusedEntry('setDeliveryStatus', { ...key, version: 1, transition });

  await pressButton('Mark as rejected');

  expect(await screen.findByText(/This was for v1/)).toBeOnTheScreen();
});
