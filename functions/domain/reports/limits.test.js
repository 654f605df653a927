import { assertReportSize } from './limits.js';

test.each([
  ['pdf', 10000],
  ['csv', 50000],
  [null, 50000],
])('allows format %s with %i rows', (format, recordCount) => {
  expect(() => assertReportSize({ type: 'hours', format, recordCount })).not.toThrow();
});

test.each([
  ['pdf', 10001, /a PDF holds 10,000.*shorter period, or export a CSV/],
  ['csv', 50001, /the limit is 50,000.*shorter period/],
])('refuses format %s with %i rows, and gives advice', (format, recordCount, message) => {
  expect(() => assertReportSize({ type: 'hours', format, recordCount })).toThrow(message);
});
