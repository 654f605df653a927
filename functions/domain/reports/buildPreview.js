const MAX_BLOCK_COUNT = 60;
const MAX_ROW_COUNTS = { table: 20, bars: 20, grid: 60 };

function truncateBlock(block) {
  const maxRowCount = MAX_ROW_COUNTS[block.type];
  if (!maxRowCount) {
    return block;
  }
  const omittedRowCount = Math.max(block.rows.length - maxRowCount, 0);
  return { ...block, rows: block.rows.slice(0, maxRowCount), omittedRowCount };
}

/** The part of a report that a phone shows: the start of each long block, and no CSV. */
export function buildPreview({ header, blocks, text, rowCount }) {
  return {
    header,
    text,
    rowCount,
    blocks: blocks.slice(0, MAX_BLOCK_COUNT).map(truncateBlock),
    isTruncated: blocks.length > MAX_BLOCK_COUNT,
  };
}
