import { z } from 'zod';

export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_HOURLY_UPLOAD_COUNT = 300;
const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png'];

export const photoFileSchema = z.object({
  size: z
    .int()
    .min(1, 'This photo is empty. Choose another one.')
    .max(MAX_PHOTO_BYTES, 'This photo is larger than 10 MB. Choose a smaller one.'),
  contentType: z.enum(PHOTO_CONTENT_TYPES, 'This kind of file can’t be sent. Choose a photo.'),
});

/** The headers that an upload URL is signed for. The HTTP client adds the signed Content-Length. */
export function buildUploadHeaders(contentType) {
  return { 'Content-Type': contentType, 'If-None-Match': '*' };
}
