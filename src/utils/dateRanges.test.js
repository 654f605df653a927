import { formatDateRange, getRangePresets, setRangeBound } from './dateRanges';

test.each([
  ['2027-01-31', 'This week', '2027-01-25', '2027-01-31'],
  ['2027-01-31', 'This month', '2027-01-01', '2027-01-31'],
  ['2027-01-01', 'Last month', '2026-12-01', '2026-12-31'],
  ['2028-03-31', 'Last month', '2028-02-01', '2028-02-29'],
])('on %s, %s is %s to %s', (today, label, from, to) => {
  expect(getRangePresets(today)).toContainEqual({ label, value: { from, to } });
});

test('a start after the end moves the end too', () => {
  expect(setRangeBound({ from: '2027-01-04', to: '2027-01-10' }, 'from', '2027-02-01')).toEqual({
    from: '2027-02-01',
    to: '2027-02-01',
  });
});

test.each([
  ['2027-01-04', '2027-01-10', '4 – 10 January'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
  ['2027-01-04', '2027-01-04', '4 Jan'],
])('formats %s to %s as "%s"', (from, to, expectedText) => {
  expect(formatDateRange({ from, to }, '2027-01-11')).toBe(expectedText);
});
