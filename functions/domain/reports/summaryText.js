const MAX_ITEM_COUNT = 5;

/** A titled bullet list for a chat message, cut to a few `items`. Empty if there are none. */
export function buildTextList(title, items) {
  if (items.length === 0) {
    return [];
  }
  const omittedCount = items.length - MAX_ITEM_COUNT;
  return [
    '',
    `${title}:`,
    ...items.slice(0, MAX_ITEM_COUNT).map(item => `• ${item}`),
    ...(omittedCount > 0 ? [`• and ${omittedCount} more`] : []),
  ];
}

/** The lines of a `figures` block: "Overdue: 2 (of 12 deliveries)". */
export function buildFigureLines({ figures }) {
  return figures.map(({ label, value, caption }) => `${label}: ${value} (${caption})`);
}
