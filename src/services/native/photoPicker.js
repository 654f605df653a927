import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { inspectPhoto, PHOTO_HEADER_SIZE } from '@postreel/functions/domain/media/inspectPhoto';
import { MAX_PHOTO_EDGE_PIXELS } from '@postreel/functions/domain/media/uploads';
import { Refusal } from '@postreel/functions/domain/Refusal';

// With `quality` below 1 the library re-encodes every photo from its pixels, on both platforms.
// That drops all metadata but the orientation tag, which keeps the photo upright.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
  quality: 0.8,
  includeBase64: true,
};

/**
 * Android returns the original file if re-encoding fails, and labels a re-encoded file with the
 * original's type, so the content decides.
 */
function convertAsset({ uri, base64, fileSize, width, height }) {
  const header = global.atob((base64 ?? '').slice(0, (PHOTO_HEADER_SIZE / 3) * 4));
  const { contentType, hasLocation } = inspectPhoto(header);
  if (hasLocation || Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    throw new Refusal('invalid', 'Couldn’t prepare this photo. Choose another one.');
  }
  return { uri, size: fileSize, contentType };
}

async function takePhoto() {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  const status = await request(permission);
  if (status === RESULTS.GRANTED) {
    return launchCamera(PICKER_OPTIONS);
  }
  return { errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission' };
}

export const photoPicker = {
  /**
   * `source` is `library` or `camera`. Resolves with `{ photos, isDenied }`; a photo is
   * `{ uri, size, contentType }`. The system's library picker needs no permission.
   */
  async pickPhotos({ source, maxCount }) {
    const { assets, errorCode, errorMessage } = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (errorCode === 'camera_unavailable') {
      throw new Refusal(errorCode, 'This phone’s camera isn’t available.');
    }
    if (errorCode && errorCode !== 'permission') {
      throw new Error(`The image picker failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    // Before Android 13 the picker may ignore `selectionLimit`.
    const photos = (assets ?? []).slice(0, maxCount).map(convertAsset);
    return { photos, isDenied: errorCode === 'permission' };
  },

  openSettings: () => openSettings('application'),
};
