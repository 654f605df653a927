import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

/** Keeps only the latest file, because the receiving app may read it after the sheet closes. */
async function downloadFile(url, fileName) {
  // On Android, react-native-share can hand other apps only files in the cache directory.
  const directory = `${BlobUtil.fs.dirs.CacheDir}/shared`;
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
  await BlobUtil.fs.mkdir(directory);
  const response = await BlobUtil.config({ path: `${directory}/${fileName}` }).fetch('GET', url);
  const { status } = response.info();
  if (status !== 200) {
    throw new Error(`Downloading ${fileName} failed with HTTP status ${status}`);
  }
  return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
}

export const share = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ url, fileName, mimeType }) {
    const fileUrl = await downloadFile(url, fileName);
    await Share.open({ url: fileUrl, type: mimeType, failOnCancel: false });
  },
};
