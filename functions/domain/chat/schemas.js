import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../schemas.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PHOTO_COUNT = 4;
const MAX_MENTION_COUNT = 50;

export const messageKeySchema = z.strictObject({ projectId: idSchema, messageId: idSchema });

export const messageSchema = messageKeySchema
  .extend({
    text: createOptionalTextSchema(MAX_MESSAGE_LENGTH),
    photoKeys: z
      .array(z.string().max(400))
      .max(MAX_PHOTO_COUNT, `Send at most ${MAX_PHOTO_COUNT} photos at a time`),
    replyToId: idSchema.nullable(),
    mentions: z
      .array(idSchema)
      .max(MAX_MENTION_COUNT, `Mention at most ${MAX_MENTION_COUNT} people in a message`),
  })
  .refine(({ text, photoKeys }) => text !== '' || photoKeys.length > 0, {
    error: 'Write a message or add a photo',
    path: ['text'],
  });
