import { z } from 'zod';
import { createOptionalTextSchema } from '../schemas.js';
import { SHORTLIST_STATUS_LABELS } from './labels.js';

export const shortlistFieldsSchema = z.strictObject({
  note: createOptionalTextSchema(1000),
  status: z.enum(Object.keys(SHORTLIST_STATUS_LABELS), 'Choose a status'),
});
