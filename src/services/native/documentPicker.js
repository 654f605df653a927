import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

/** Android returns a content URI, which may be remote, so the file is read from a local copy. */
async function readBase64(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await fs.readFile(path, 'base64');
  } finally {
    await fs.unlink(path);
  }
}

export const documentPicker = {
  /**
   * Resolves with `{ name, size, readBase64 }`, or null if the user cancels. Every type is offered,
   * because Android's providers give CSV files many MIME types. `size` is null if it is unknown.
   */
  async pickDocument() {
    try {
      const [{ uri, name, size }] = await pick();
      return { name: name ?? '', size, readBase64: () => readBase64(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
