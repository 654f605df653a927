import { COLORS, CONTENT_WIDTH, PAGE, STYLES, TONE_COLORS } from './theme.js';

const PADDING_X = 6;
const PADDING_Y = 4;
const HEADER_HEIGHT = 19;
const MAX_SLICE_LINE_COUNT = 12;

function layOutColumns(columns) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  let nextX = PAGE.left;
  return columns.map(column => {
    const outerWidth = (CONTENT_WIDTH * column.weight) / totalWeight;
    const x = nextX + PADDING_X;
    nextX += outerWidth;
    return { ...column, x, width: outerWidth - 2 * PADDING_X };
  });
}

function drawHeader(canvas, columns) {
  const box = { x: PAGE.left, y: canvas.y, width: CONTENT_WIDTH, height: HEADER_HEIGHT };
  canvas.fillBox(box, TONE_COLORS.neutral.fill, 3);
  for (const { label, x, width, align } of columns) {
    const y = canvas.y + PADDING_Y;
    canvas.drawLines([label], STYLES.tag, { x, y, width, align, color: TONE_COLORS.neutral.text });
  }
  canvas.y += HEADER_HEIGHT;
}

function drawPill(canvas, { text, tone }, { x, y }) {
  const width = canvas.measureText(text, STYLES.tag) + 12;
  canvas.fillBox({ x, y, width, height: 13 }, TONE_COLORS[tone].fill, 6.5);
  canvas.drawLines([text], STYLES.tag, { x: x + 6, y: y + 1, color: TONE_COLORS[tone].text });
}

function drawRow(canvas, columns, row, style) {
  const cellLines = row.map((cell, index) =>
    cell.tone ? [cell.text] : canvas.wrapText(cell, style, columns[index].width),
  );
  const lineCount = Math.max(...cellLines.map(lines => lines.length));
  // A row is drawn in slices, so that one taller than a page continues on the next.
  for (let start = 0; start < lineCount; start += MAX_SLICE_LINE_COUNT) {
    const height = Math.min(lineCount - start, MAX_SLICE_LINE_COUNT) * style.lineHeight;
    if (canvas.reserveHeight(height + 2 * PADDING_Y)) {
      drawHeader(canvas, columns);
    }
    columns.forEach(({ x, width, align }, index) => {
      const box = { x, y: canvas.y + PADDING_Y, width, align };
      const lines = cellLines[index].slice(start, start + MAX_SLICE_LINE_COUNT);
      if (!row[index].tone) {
        canvas.drawLines(lines, style, box);
      } else if (start === 0) {
        drawPill(canvas, row[index], box);
      }
    });
    canvas.y += height;
  }
  canvas.y += 2 * PADDING_Y;
  canvas.drawRule(canvas.y);
}

export function drawTable(canvas, { title, columns, rows, totalRow, emptyText }) {
  if (rows.length === 0) {
    canvas.writeHeading(title, STYLES.body.lineHeight);
    canvas.writeText(emptyText, STYLES.body, COLORS.muted);
    return;
  }
  const positionedColumns = layOutColumns(columns);
  canvas.writeHeading(title, HEADER_HEIGHT + 60);
  drawHeader(canvas, positionedColumns);
  rows.forEach(row => drawRow(canvas, positionedColumns, row, STYLES.cell));
  if (totalRow) {
    drawRow(canvas, positionedColumns, totalRow, STYLES.strongCell);
  }
}
