import { listFreeIntervals, listRepeatDates } from './intervals.js';

test('lists the chosen weekdays up to and including the last date', () => {
  const dates = listRepeatDates({ date: '2027-03-02', untilDate: '2027-03-10', weekdays: [0, 2] });

  expect(dates).toEqual(['2027-03-03', '2027-03-08', '2027-03-10']);
});

test('lists no date when the last date precedes the first', () => {
  expect(listRepeatDates({ date: '2027-03-08', untilDate: '2027-03-01', weekdays: [0] })).toEqual(
    [],
  );
});

test('lists the free intervals within the bounds', () => {
  const busyIntervals = [
    { start: 2, end: 9 },
    { start: 10, end: 12 },
    { start: 12, end: 14 },
    { start: 22, end: 28 },
  ];

  expect(listFreeIntervals(busyIntervals, { start: 8, end: 20 })).toEqual([
    { start: 9, end: 10 },
    { start: 14, end: 20 },
  ]);
});
