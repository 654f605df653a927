/** Splits `text` at commas and line ends. */
export function parseList(text) {
  return text
    .split(/[,\n]/)
    .map(entry => entry.trim())
    .filter(Boolean);
}
