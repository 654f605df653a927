import { createDueGroupClassifier, isTaskDue } from './rules.js';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-17';

test.each([
  [MONDAY, '2027-01-10', 'overdue'],
  [MONDAY, MONDAY, 'today'],
  [MONDAY, '2027-01-12', 'tomorrow'],
  [MONDAY, SUNDAY, 'thisWeek'],
  [MONDAY, '2027-01-18', 'later'],
  [MONDAY, null, 'noDate'],
  [SUNDAY, '2027-01-18', 'tomorrow'],
  [SUNDAY, '2027-01-19', 'later'],
])('on %s, a task due %s is in group %s', (today, dueDate, expectedGroup) => {
  expect(createDueGroupClassifier(today)({ dueDate })).toBe(expectedGroup);
});

test.each([
  ['todo', '2027-01-10', true],
  ['doing', MONDAY, true],
  ['done', MONDAY, false],
  ['todo', '2027-01-12', false],
  ['todo', null, false],
])('a %s task due %s counts as due: %s', (status, dueDate, expected) => {
  expect(isTaskDue({ status, dueDate }, MONDAY)).toBe(expected);
});
