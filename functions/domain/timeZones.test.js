import { createZoneOffsetGetter } from './timeZones.js';

test.each([
  ['Asia/Kolkata', '2027-01-11', 330],
  ['UTC', '2027-01-11', 0],
  ['America/St_Johns', '2027-01-11', -210],
  ['America/St_Johns', '2027-07-11', -150],
])('%s on %s is %i minutes ahead of UTC', (timeZone, date, offsetMinutes) => {
  expect(createZoneOffsetGetter(timeZone)(Date.parse(date))).toBe(offsetMinutes);
});
