/** A browser has no share sheet here, so shared text goes to the clipboard. */
export const share = {
  shareText: text => navigator.clipboard.writeText(text),
};
