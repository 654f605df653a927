import { z } from 'zod';
import { addDays, countDaysBetween, getWeekdayIndex } from '@postreel/functions/domain/dates';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { listRepeatDates } from '@postreel/functions/domain/schedules/intervals';
import {
  bookingFieldsSchema,
  bookingKindSchema,
} from '@postreel/functions/domain/schedules/schemas';
import { dateSchema, idSchema, timeSchema } from '@postreel/functions/domain/schemas';
import { formatTime } from '../../utils/formatInstant';
import { getLocalDate } from '../clock/clockSlice';
import { getLocalInstant } from './localTime';

// Converts between a booking's instants and the dates and times that its form shows.

export const bookingValuesSchema = bookingFieldsSchema
  .extend({
    kind: bookingKindSchema,
    projectId: idSchema,
    isAllDay: z.boolean(),
    startDate: dateSchema,
    startTime: timeSchema,
    endDate: dateSchema,
    endTime: timeSchema,
    weekdays: z.array(z.int()),
    untilDate: dateSchema.nullable(),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The end must be after the start',
  })
  .refine(({ weekdays, untilDate }) => weekdays.length === 0 || untilDate !== null, {
    path: ['untilDate'],
    error: 'Choose the last date',
  });

/** An all-day booking's `endDate` is its last day, not the midnight after it. */
export function getIntervalValues({ start, end }) {
  const isAllDay = formatTime(start) === '00:00' && formatTime(end) === '00:00';
  return {
    isAllDay,
    startDate: getLocalDate(start),
    startTime: formatTime(start),
    endDate: getLocalDate(isAllDay ? end - 1 : end),
    endTime: formatTime(end),
  };
}

export function getBookingValues({ kind, projectId, title, resourceId, uid, intervals }) {
  const repeatDates = intervals.length > 1 ? intervals.map(({ start }) => getLocalDate(start)) : [];
  return {
    kind,
    projectId,
    title,
    resourceId,
    uid,
    ...getIntervalValues(intervals[0]),
    weekdays: [...new Set(repeatDates.map(getWeekdayIndex))],
    untilDate: repeatDates.at(-1) ?? null,
  };
}

export function listOccurrenceDates({ startDate, weekdays, untilDate }) {
  return weekdays.length > 0 && untilDate
    ? listRepeatDates({ date: startDate, untilDate, weekdays })
    : [startDate];
}

/** The occurrence that starts on `date`. It keeps the form's clock times across daylight saving. */
function getOccurrenceInterval({ isAllDay, startDate, startTime, endDate, endTime }, date) {
  const lastDate = addDays(date, countDaysBetween(startDate, endDate));
  return isAllDay
    ? { start: getLocalInstant(date), end: getLocalInstant(addDays(lastDate, 1)) }
    : { start: getLocalInstant(date, startTime), end: getLocalInstant(lastDate, endTime) };
}

/** The `createBooking` payload without its id. Inputs that the kind hides are left out. */
export function getBookingFields(values) {
  const { kind, projectId, title, resourceId, uid } = values;
  return {
    kind,
    projectId: kind === 'session' ? projectId : NO_PROJECT,
    title,
    resourceId: kind === 'leave' ? null : resourceId,
    uid,
    intervals: listOccurrenceDates(values).map(date => getOccurrenceInterval(values, date)),
  };
}

/** The `fields` of the `updateBooking` that turns `booking` into `values`. */
export function getChangedBookingFields(booking, values) {
  const { intervals, ...fields } = getBookingFields(values);
  const [interval] = intervals;
  const changedNames = ['title', 'resourceId', 'uid'].filter(
    name => fields[name] !== booking[name],
  );
  const isMoved = interval.start !== booking.start || interval.end !== booking.end;
  return {
    ...Object.fromEntries(changedNames.map(name => [name, fields[name]])),
    ...(isMoved && { interval }),
  };
}
