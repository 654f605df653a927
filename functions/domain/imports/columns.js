const HEADER_SEARCH_ROW_COUNT = 30;

/** "EP NO." becomes "ep", "Due_Date" becomes "duedate", and "Size (GB)" becomes "size". */
function normalizeHeader(header) {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(.)[([].*$/, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/ (no|num|(in )?[gt]b)$/, '')
    .replaceAll(' ', '');
}

/** The column index of each of `fields` in the header `cells`, or null where no header word fits. */
export function matchColumns(cells, fields) {
  const headers = cells.map(cell => normalizeHeader(cell.slice(0, 100)));
  return Object.fromEntries(
    fields.map(({ name, headerWords }) => {
      const indexes = headerWords.map(word => headers.indexOf(normalizeHeader(word)));
      return [name, indexes.find(index => index >= 0) ?? null];
    }),
  );
}

function scoreHeader({ cells }, fields) {
  const matchCount = Object.values(matchColumns(cells, fields)).filter(
    index => index !== null,
  ).length;
  // Among rows without known words, the widest is the header and not a title above it.
  return (matchCount > 1 ? matchCount * 1000 : 0) + cells.filter(Boolean).length;
}

/** Returns `{ row, score }` for the first of `rows` that is most like a header. */
export function findHeader(rows, fields) {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => ({ row, score: scoreHeader(row, fields) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
