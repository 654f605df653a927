import { getLocalDate } from '../../src/store/clock/clockSlice.js';
import { getBookingFields, getBookingValues } from '../../src/store/schedules/bookingValues.js';
import { getLocalInstant } from '../../src/store/schedules/localTime.js';
import { buildFeedRows } from '../../src/store/teamLog/feed.js';
import { formatTime } from '../../src/utils/formatInstant.js';

const BOOKING = { kind: 'session', projectId: 'film', title: '', resourceId: 'suite', uid: null };

afterEach(() => vi.unstubAllEnvs());

test('log entries at 00:10, 05:29 and 05:31 IST share one day heading', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const entries = ['00:10', '05:29', '05:31'].map(time => {
    const createdAt = Date.parse(`2027-03-02T${time}+05:30`);
    return { id: time, createdAt, date: getLocalDate(createdAt) };
  });

  const headingRows = buildFeedRows(entries, {}).filter(row => row.isFirstOfDay);

  expect(headingRows.map(row => row.entry.date)).toEqual(['2027-03-02']);
});

test('a repeated booking keeps its clock time across a daylight saving change', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const start = getLocalInstant('2027-03-08', '10:00');
  const values = getBookingValues({ ...BOOKING, intervals: [{ start, end: start + 1 }] });

  const { intervals } = getBookingFields({ ...values, weekdays: [0], untilDate: '2027-03-15' });

  expect(intervals.map(interval => formatTime(interval.start))).toEqual(['10:00', '10:00']);
  expect(intervals[1].start - intervals[0].start).toBe(167 * 60 * 60 * 1000);
});

test.each([
  ['an overnight series', ['01T22:00', '02T04:00', '03T22:00', '04T04:00']],
  ['two whole days', ['01T00:00', '03T00:00']],
])('the form’s values reproduce %s', (description, edges) => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const instants = edges.map(edge => Date.parse(`2027-03-${edge}+05:30`));
  const intervals = instants.flatMap((start, index) =>
    index % 2 === 0 ? [{ start, end: instants[index + 1] }] : [],
  );

  expect(getBookingFields(getBookingValues({ ...BOOKING, intervals }))).toEqual({
    ...BOOKING,
    intervals,
  });
});
