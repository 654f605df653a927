import { z } from 'zod';
import { idSchema, instantSchema } from './schemas.js';

export const MAX_BATCH_SIZE = 25;

export const mutationBatchSchema = z.strictObject({
  orgId: idSchema,
  requests: z
    .array(
      z.strictObject({
        mutationId: idSchema,
        name: z.string().max(60),
        payload: z.unknown(),
        occurredAt: instantSchema,
        utcOffsetMinutes: z.int().min(-840).max(840),
      }),
    )
    .max(MAX_BATCH_SIZE),
});
