import { inspectPhoto } from './inspectPhoto.js';

const EXIF_START = '\xff\xd8\xff\xe1\0\x22Exif\0\0';
const ENTRY_VALUE = '\0'.repeat(10);

test.each([
  ['a JPEG without EXIF', '\xff\xd8\xff\xe0\0\x10JFIF', 'image/jpeg', false],
  [
    'a JPEG with only an orientation',
    `${EXIF_START}MM\0*\0\0\0\x08\0\x01\x01\x12${ENTRY_VALUE}`,
    'image/jpeg',
    false,
  ],
  [
    'a big-endian JPEG with GPS data',
    `${EXIF_START}MM\0*\0\0\0\x08\0\x02\x01\x12${ENTRY_VALUE}\x88\x25${ENTRY_VALUE}`,
    'image/jpeg',
    true,
  ],
  [
    'a little-endian JPEG with GPS data',
    `${EXIF_START}II*\0\x08\0\0\0\x01\0\x25\x88${ENTRY_VALUE}`,
    'image/jpeg',
    true,
  ],
  ['a truncated EXIF block', EXIF_START, 'image/jpeg', false],
  ['a PNG', '\x89PNG\r\n', 'image/png', false],
  ['a GIF', 'GIF89a', null, false],
])('inspects %s', (description, header, contentType, hasLocation) => {
  expect(inspectPhoto(header)).toEqual({ contentType, hasLocation });
});
