import { z } from 'zod';
import { HOUR_MS } from '../../domain/dates.js';
import { canReadMedia, canWriteMedia } from '../../domain/media/keys.js';
import { MAX_HOURLY_UPLOAD_COUNT, photoFileSchema } from '../../domain/media/uploads.js';
import { createForbiddenRefusal } from '../../domain/Refusal.js';
import { consumeRateLimit } from '../consumeRateLimit.js';

const keyShape = { key: z.string().max(300) };

function assertAccess(isPermitted) {
  if (!isPermitted) {
    throw createForbiddenRefusal('You don’t have access to this photo.');
  }
}

export const getMediaUploadUrl = {
  access: 'member',
  schema: z.strictObject({ ...keyShape, ...photoFileSchema.shape }),
  async run({ payload: { key, ...file }, caller, gateways }) {
    assertAccess(canWriteMedia(caller.member, key));
    await consumeRateLimit({
      key: `uploads/${caller.uid}`,
      limit: MAX_HOURLY_UPLOAD_COUNT,
      windowMs: HOUR_MS,
      message: 'You’ve sent a lot of photos. Try again in an hour.',
    });
    return { url: await gateways.mediaStore.getUploadUrl(key, file) };
  },
};

export const getMediaDownloadUrl = {
  access: 'member',
  schema: z.strictObject(keyShape),
  async run({ payload: { key }, caller, gateways }) {
    assertAccess(canReadMedia(caller.member, key));
    return { url: await gateways.mediaStore.getDownloadUrl(key) };
  },
};

export const removeMedia = {
  access: 'member',
  schema: z.strictObject(keyShape),
  async run({ payload: { key }, caller, gateways }) {
    assertAccess(canWriteMedia(caller.member, key));
    await gateways.mediaStore.removeObject(key);
    return {};
  },
};
