import { canOpenNotification, describeNotification } from './describeNotification.js';

const member = { uid: 'asha', role: 'member', projectIds: ['p1'], sections: [] };

function describeMention(target) {
  const project = { name: 'Kaveri Road' };
  return describeNotification({ type: 'mention' }, { actorName: 'Ravi', project, target });
}

test('names the actor and the project, and quotes the message on one line', () => {
  expect(describeMention({ text: '@Asha\nreel 2' })).toEqual({
    title: 'Ravi mentioned you',
    body: 'Kaveri Road: @Asha reel 2',
  });
});

test('shortens a long message without splitting a character', () => {
  expect(describeMention({ text: '🎬'.repeat(200) }).body).toBe(
    `Kaveri Road: ${'🎬'.repeat(140)}…`,
  );
});

test('shows only the project if the target is absent', () => {
  expect(describeMention(null).body).toBe('Kaveri Road');
});

test.each([
  ['a mention in a permitted project', { type: 'mention', projectId: 'p1' }, true],
  ['a mention in a hidden project', { type: 'mention', projectId: 'p2' }, false],
  ['a booking without the Schedules section', { type: 'booking_moved', projectId: 'p1' }, false],
  ['a type of a newer version', { type: 'poll', projectId: 'p1' }, false],
])('decides access to %s', (description, notification, expectedResult) => {
  expect(canOpenNotification(member, notification)).toBe(expectedResult);
});
