import {
  filterEntriesByRange,
  getWeeklyAverageMinutes,
  listPersonProjectTotals,
} from './totals.js';

test('totals each person by project, largest first', () => {
  const entries = [
    { uid: 'arun', projectId: 'film', minutes: 30 },
    { uid: 'arun', projectId: 'series', minutes: 40 },
    { uid: 'arun', projectId: 'series', minutes: 20 },
    { uid: 'nila', projectId: 'film', minutes: 120 },
  ];

  expect(listPersonProjectTotals(entries)).toMatchObject([
    { id: 'nila', minutes: 120, projects: [{ id: 'film', minutes: 120 }] },
    {
      id: 'arun',
      minutes: 90,
      projects: [
        { id: 'series', minutes: 60 },
        { id: 'film', minutes: 30 },
      ],
    },
  ]);
});

test('lists a person whose only entry is a running timer', () => {
  const timer = { uid: 'nila', projectId: 'film', minutes: 0, running: true };

  expect(listPersonProjectTotals([timer])).toEqual([
    { id: 'nila', minutes: 0, hasRunningTimer: true, projects: [] },
  ]);
});

test('a range includes its first and last date', () => {
  const entries = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map(date => ({ date }));

  expect(filterEntriesByRange(entries, { from: '2027-01-04', to: '2027-01-10' })).toEqual(
    entries.slice(1, 3),
  );
});

test('the weekly average leaves out the current week and weeks without entries', () => {
  const entries = [
    { date: '2026-12-07', minutes: 600 },
    { date: '2027-01-10', minutes: 200 },
    { date: '2027-01-11', minutes: 5 },
  ];

  expect(getWeeklyAverageMinutes(entries, '2027-01-12')).toBe(400);
});
