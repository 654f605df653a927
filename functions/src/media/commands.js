import { z } from 'zod';
import { canReadMedia, canWriteMedia } from '../../domain/media/keys.js';
import { photoFileSchema } from '../../domain/media/uploads.js';
import { createForbiddenRefusal } from '../../domain/Refusal.js';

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
