import { z } from 'zod';
import { createTextSchema, dateSchema } from '../schemas.js';

export const logEntryFieldsSchema = z.strictObject({
  text: createTextSchema(2000, 'Write what happened'),
  date: dateSchema,
});
