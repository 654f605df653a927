import { z } from 'zod';
import { createOptionalTextSchema, dateSchema, idSchema } from '../schemas.js';
import { parseDuration } from './parseDuration.js';

export const MAX_DAY_MINUTES = 1440;

const RANGE_MESSAGE = 'Enter between 1 minute and 24 hours (1,440 minutes)';

const minutesSchema = z
  .int(RANGE_MESSAGE)
  .min(1, RANGE_MESSAGE)
  .max(MAX_DAY_MINUTES, RANGE_MESSAGE);
const noteSchema = createOptionalTextSchema(200);

/** A timer appends `-<index>` to its id for each further day, which must leave a valid id. */
export const timerIdSchema = idSchema.max(64);

export const entryKeyShape = { projectId: idSchema, entryId: idSchema };

export const hoursFieldsSchema = z.strictObject({
  date: dateSchema,
  minutes: minutesSchema,
  note: noteSchema,
});

export const timerFieldsSchema = z.strictObject({ projectId: idSchema, note: noteSchema });

/** As `hoursFieldsSchema`, with the person and project, and `minutes` as typed text. */
export const hoursFormSchema = hoursFieldsSchema.extend({
  uid: idSchema,
  projectId: idSchema,
  minutes: z
    .string()
    .transform(parseDuration)
    .pipe(z.number('Enter a time like 90, 1:30 or 1h 30m'))
    .pipe(minutesSchema),
});

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to);
