import { getReportFileName } from './describeReport.js';

const REPORT = { type: 'hours', from: '2027-01-04', to: '2027-01-10', format: 'csv' };

test('a file name has the project, the report and the period', () => {
  expect(getReportFileName(REPORT, 'தமிழ் & Golu')).toBe(
    'தமிழ் & Golu - Hours - 2027-01-04 to 2027-01-10.csv',
  );
});

test('a file name has no character that a file system reserves', () => {
  expect(getReportFileName(REPORT, '../AC/DC: "Live?" 100%')).toMatch(/^AC DC Live 100 - Hours/);
});

test('a file name fits 255 bytes', () => {
  const fileName = getReportFileName({ ...REPORT, type: 'project_status' }, 'த'.repeat(80));
  expect(encodeURIComponent(fileName).replace(/%../g, 'x').length).toBeLessThanOrEqual(255);
});
