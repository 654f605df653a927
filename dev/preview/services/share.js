/** A browser has no share sheet here, so shared text goes to the clipboard and a file downloads. */
export const share = {
  shareText: text => navigator.clipboard.writeText(text),

  async shareFile({ url, fileName }) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`Downloading ${fileName} failed with HTTP status ${response.status}`);
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
