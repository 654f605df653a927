import { splitIntoChunks } from '../../../domain/arrays.js';
import { formatChange, getCellTone } from '../../../domain/reports/blocks.js';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES, TONE_COLORS } from './theme.js';

const LABEL_WIDTH = 128;
const SUMMARY_COLUMN_WIDTH = 38;
const CELLS_WIDTH = CONTENT_WIDTH - LABEL_WIDTH - 2 * SUMMARY_COLUMN_WIDTH;
const SUMMARY_X = PAGE.left + LABEL_WIDTH + CELLS_WIDTH;
const MAX_COLUMN_COUNT = 14;
const MAX_SLANTED_LABEL_WIDTH = 96;
const SLANT_DEGREES = 50;
const ROW_PADDING = 5;

function layOutHeader(canvas, columns, rows) {
  const cellWidth = CELLS_WIDTH / columns.length;
  const labels = columns.map(column =>
    canvas.truncateText(column, STYLES.tag, MAX_SLANTED_LABEL_WIDTH),
  );
  const labelWidth = Math.max(...labels.map(label => canvas.measureText(label, STYLES.tag)));
  const isSlanted = labelWidth > cellWidth - 2;
  const slantedHeight = labelWidth * Math.sin((SLANT_DEGREES * Math.PI) / 180) + 10;
  const changeLabel = rows.some(row => row.change !== 0) ? 'Change' : '';
  return { labels, changeLabel, cellWidth, isSlanted, height: isSlanted ? slantedHeight : 15 };
}

function drawSummaryCells(canvas, cells, y) {
  cells.forEach(({ text, color }, index) => {
    const x = SUMMARY_X + index * SUMMARY_COLUMN_WIDTH;
    canvas.drawLines([text], STYLES.tag, {
      x,
      y,
      width: SUMMARY_COLUMN_WIDTH,
      align: 'right',
      color,
    });
  });
}

function drawHeader(canvas, { labels, changeLabel, cellWidth, isSlanted, height }) {
  const color = COLORS.muted;
  const y = canvas.y + height - 14;
  labels.forEach((label, index) => {
    const x = PAGE.left + LABEL_WIDTH + (index + 0.5) * cellWidth;
    canvas.document.save().rotate(isSlanted ? -SLANT_DEGREES : 0, { origin: [x, y + 10] });
    canvas.drawLines([label], STYLES.tag, { x, y, align: isSlanted ? 'left' : 'center', color });
    canvas.document.restore();
  });
  drawSummaryCells(
    canvas,
    [
      { text: 'Overall', color },
      { text: changeLabel, color },
    ],
    y,
  );
  canvas.y += height;
}

function drawCell(canvas, percent, isOverdue, box) {
  const tone = TONE_COLORS[getCellTone(percent, isOverdue)];
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  canvas.fillBox(box, tone.fill, 3);
  if (percent === 100) {
    canvas.document
      .moveTo(centerX - 3.5, centerY)
      .lineTo(centerX - 1, centerY + 2.5)
      .lineTo(centerX + 3.5, centerY - 2.5)
      .lineWidth(1.1)
      .stroke(tone.text);
    return;
  }
  const position = { x: centerX, y: centerY - STYLES.tag.lineHeight / 2, align: 'center' };
  const text = `${percent}${isOverdue ? ' !' : ''}`;
  canvas.drawLines([text], STYLES.tag, { ...position, color: tone.text });
}

function drawRow(canvas, header, row, percents) {
  const lines = canvas.wrapText(row.label, STYLES.cell, LABEL_WIDTH - 6);
  const height = lines.length * STYLES.cell.lineHeight + ROW_PADDING;
  if (canvas.reserveHeight(height)) {
    drawHeader(canvas, header);
  }
  canvas.drawLines(lines, STYLES.cell, { x: PAGE.left, y: canvas.y + ROW_PADDING / 2 });
  percents.forEach((percent, index) => {
    const x = PAGE.left + LABEL_WIDTH + index * header.cellWidth + 1;
    const box = { x, y: canvas.y + 1, width: header.cellWidth - 2, height: height - 2 };
    if (percent !== null) {
      drawCell(canvas, percent, row.isOverdue, box);
    }
  });
  const changeColor = TONE_COLORS[row.change > 0 ? 'success' : 'danger'].text;
  drawSummaryCells(
    canvas,
    [{ text: `${row.percent}%` }, { text: formatChange(row.change), color: changeColor }],
    canvas.y + (height - STYLES.tag.lineHeight) / 2,
  );
  canvas.y += height;
}

export function drawGrid(canvas, { title, columns, rows, legend }) {
  splitIntoChunks(columns, MAX_COLUMN_COUNT).forEach((pageColumns, chunkIndex) => {
    const header = layOutHeader(canvas, pageColumns, rows);
    const start = chunkIndex * MAX_COLUMN_COUNT;
    canvas.writeHeading(chunkIndex === 0 ? title : `${title}, continued`, header.height + 72);
    drawHeader(canvas, header);
    rows.forEach(row =>
      drawRow(canvas, header, row, row.percents.slice(start, start + MAX_COLUMN_COUNT)),
    );
  });
  canvas.y += 4;
  canvas.writeText(legend, STYLES.small, COLORS.muted);
}
