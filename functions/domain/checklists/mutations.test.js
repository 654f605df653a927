import {
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture.js';
import { checklistLinesSchema } from './schemas.js';

const fixture = setUpProjectFixture();

function addItems(idPrefix, texts) {
  return fixture.applyMutation('createChecklistItems', { nodeId: PROJECT_ID, idPrefix, texts });
}

function setDone(done, user) {
  return fixture.applyMutation('setChecklistItemDone', { itemId: 'item-0', done }, user);
}

test('new items follow the existing ones', async () => {
  await addItems('first', ['Picture lock', 'Conform']);

  await addItems('second', ['Loudness']);

  expect(fixture.listDocuments('checklistItems').map(item => item.position)).toEqual([0, 1, 2]);
});

test('an item keeps the name of the first person who ticked it', async () => {
  const member = await fixture.addTeamMember();
  await addItems('item', ['Picture lock']);

  await setDone(true, member);
  await setDone(true, fixture.coordinator);

  expect(fixture.listDocuments('checklistItems')).toMatchObject([
    { done: true, doneBy: member.uid },
  ]);
});

test('unticking clears the name', async () => {
  await addItems('item', ['Picture lock']);
  await setDone(true);

  await setDone(false);

  expect(fixture.listDocuments('checklistItems')).toMatchObject([{ done: false, doneBy: null }]);
});

test('refuses a 101st item', async () => {
  await addItems('first', Array(100).fill('Check'));

  await expect(addItems('second', ['Loudness'])).rejects.toMatchObject({ code: 'limit' });
});

test('a pasted list gives one item for each line that has text', () => {
  expect(checklistLinesSchema.parse(' Picture lock\r\n\r\nConform\n')).toEqual([
    'Picture lock',
    'Conform',
  ]);
});
