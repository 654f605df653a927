import { z } from 'zod';
import { DAY_MS } from '../dates.js';
import { createOptionalTextSchema, createTextSchema, idSchema, instantSchema } from '../schemas.js';

export const BOOKING_KIND_LABELS = {
  session: 'Session',
  leave: 'Leave',
  maintenance: 'Maintenance',
};

/** The bound lets a range on `start` alone find every booking that overlaps an interval. */
export const MAX_BOOKING_DAY_COUNT = 7;
export const MAX_BOOKING_DURATION_MS = MAX_BOOKING_DAY_COUNT * DAY_MS;
export const MAX_OCCURRENCE_COUNT = 100;
export const MAX_REPEAT_DAY_COUNT = 366;
export const MAX_RESOURCE_COUNT = 100;

export const resourceFieldsSchema = z.strictObject({
  name: createTextSchema(40, 'Enter a room name'),
  description: createOptionalTextSchema(80),
});

export const intervalSchema = z.strictObject({ start: instantSchema, end: instantSchema });

export const bookingKindSchema = z.enum(Object.keys(BOOKING_KIND_LABELS), 'Choose a type');

export const bookingFieldsSchema = z.strictObject({
  title: createOptionalTextSchema(80),
  resourceId: idSchema.nullable(),
  uid: idSchema.nullable(),
});
