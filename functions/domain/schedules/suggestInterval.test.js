import { buildInterval } from '../../../dev/studio/scheduleBuilders.js';
import { suggestInterval } from './suggestInterval.js';

const INDIA_OFFSET_MINUTES = 330;

/** An hour of 24 or more falls on a later day. */
const buildHours = ([startHour, endHour]) => buildInterval('2027-03-01', startHour, endHour);

test.each([
  ['a daytime slot that ends at 22:00', [11, 13], [10, 20], [20, 22]],
  ['the next morning instead of the night', [11, 13], [10, 21], [32, 34]],
  ['08:00 after a booking that ends at midnight', [11, 13], [0, 24], [32, 34]],
  ['the next night for a night shift', [22, 28], [21, 23], [46, 52]],
  ['the next full day for a full day', [0, 24], [10, 12], [24, 48]],
])('suggests %s', (description, requestedHours, busyHours, expectedHours) => {
  expect(
    suggestInterval([buildHours(requestedHours)], [buildHours(busyHours)], INDIA_OFFSET_MINUTES),
  ).toEqual(buildHours(expectedHours));
});

test('suggests nothing if the next 14 days are busy', () => {
  expect(
    suggestInterval([buildHours([11, 13])], [buildHours([0, 15 * 24])], INDIA_OFFSET_MINUTES),
  ).toBeNull();
});
