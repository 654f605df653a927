import { hoursFormSchema } from './schemas.js';

function parseTime(minutes) {
  return hoursFormSchema.safeParse({
    uid: 'arun',
    projectId: 'film',
    date: '2027-01-11',
    note: '',
    minutes,
  });
}

test.each([
  ['90', 90],
  ['1:30', 90],
  ['1h 30m', 90],
  ['1H30', 90],
  [' 1 h  30 min ', 90],
  ['1.5h', 90],
  ['45m', 45],
  ['2 hours', 120],
  ['1', 1],
  ['24:00', 1440],
])('reads the time "%s" as %i minutes', (text, expectedMinutes) => {
  expect(parseTime(text).data.minutes).toBe(expectedMinutes);
});

test.each(['', 'lunch', '-5', '1.30', '1:75', '1e3', 'h'])('explains the format for "%s"', text => {
  expect(parseTime(text).error.issues[0].message).toBe('Enter a time like 90, 1:30 or 1h 30m');
});

test.each(['0', '0:00', '1441', '1500', '25h'])('states the range for "%s"', text => {
  expect(parseTime(text).error.issues[0].message).toMatch(/between 1 minute and 24 hours/);
});
