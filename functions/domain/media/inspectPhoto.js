const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG';
const EXIF_SIGNATURE = 'Exif\0\0';
const GPS_DIRECTORY_TAG = 0x8825;
const DIRECTORY_ENTRY_SIZE = 12;

/** An EXIF block starts within the first segments of a file and holds at most 64 KB. */
export const PHOTO_HEADER_SIZE = 96 * 1024;

function getContentType(header) {
  if (header.startsWith(JPEG_SIGNATURE)) {
    return 'image/jpeg';
  }
  return header.startsWith(PNG_SIGNATURE) ? 'image/png' : null;
}

/** True if the first directory of `exif`, a TIFF structure, points to a GPS directory. */
function hasGpsDirectory(exif) {
  function readInteger(offset, byteCount) {
    const bytes = [...exif.slice(offset, offset + byteCount)].map(byte => byte.charCodeAt(0));
    const isLittleEndian = exif.startsWith('II');
    return (isLittleEndian ? bytes.reverse() : bytes).reduce((sum, byte) => sum * 256 + byte, 0);
  }
  const directoryOffset = readInteger(4, 4);
  const tags = Array.from({ length: readInteger(directoryOffset, 2) }, (_, index) =>
    readInteger(directoryOffset + 2 + index * DIRECTORY_ENTRY_SIZE, 2),
  );
  return tags.includes(GPS_DIRECTORY_TAG);
}

/** `header` is a file's first bytes as a binary string. `contentType` is null unless JPEG or PNG. */
export function inspectPhoto(header) {
  const exifIndex = header.indexOf(EXIF_SIGNATURE);
  return {
    contentType: getContentType(header),
    hasLocation: exifIndex >= 0 && hasGpsDirectory(header.slice(exifIndex + EXIF_SIGNATURE.length)),
  };
}
