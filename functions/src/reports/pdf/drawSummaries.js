import { formatChange } from '../../../domain/reports/blocks.js';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES, TONE_COLORS } from './theme.js';

const FIGURE_GAP = 8;
const FIGURE_HEIGHT = 64;
const FIGURE_PADDING = 10;
const BAR_LABEL_WIDTH = 128;
const BAR_VALUE_WIDTH = 76;
const BAR_CHANGE_WIDTH = 38;

export function drawFigures(canvas, { figures }) {
  canvas.y += 12;
  canvas.reserveHeight(FIGURE_HEIGHT);
  const width = (CONTENT_WIDTH + FIGURE_GAP) / figures.length - FIGURE_GAP;
  figures.forEach(({ label, value, caption, tone }, index) => {
    const boxX = PAGE.left + index * (width + FIGURE_GAP);
    const { fill, text: color } = TONE_COLORS[tone ?? 'neutral'];
    const x = boxX + FIGURE_PADDING;
    const scale = (width - 2 * FIGURE_PADDING) / canvas.measureText(value, STYLES.figure);
    const valueStyle = { ...STYLES.figure, size: STYLES.figure.size * Math.min(scale, 1) };
    canvas.fillBox({ x: boxX, y: canvas.y, width, height: FIGURE_HEIGHT }, fill, 6);
    canvas.drawLines([label], STYLES.tag, { x, y: canvas.y + 9, color });
    canvas.drawLines([value], valueStyle, { x, y: canvas.y + 20, color: tone && color });
    canvas.drawLines([caption], STYLES.small, { x, y: canvas.y + 44, color });
  });
  canvas.y += FIGURE_HEIGHT;
}

function drawBar(canvas, { label, percent, valueText, change }) {
  const lines = canvas.wrapText(label, STYLES.cell, BAR_LABEL_WIDTH - 6);
  const height = lines.length * STYLES.cell.lineHeight + 5;
  canvas.reserveHeight(height);
  const width = CONTENT_WIDTH - BAR_LABEL_WIDTH - BAR_VALUE_WIDTH;
  const track = { x: PAGE.left + BAR_LABEL_WIDTH, y: canvas.y + 3.5, width, height: 6 };
  const right = { x: PAGE.left + CONTENT_WIDTH, y: canvas.y, align: 'right' };
  canvas.drawLines(lines, STYLES.cell, { x: PAGE.left, y: canvas.y });
  canvas.fillBox(track, COLORS.border, 3);
  if (percent > 0) {
    canvas.fillBox({ ...track, width: (width * percent) / 100 }, COLORS.primary, 3);
  }
  if (change === undefined) {
    canvas.drawLines([valueText], STYLES.strongCell, right);
  } else {
    const color = TONE_COLORS[change > 0 ? 'success' : 'danger'].text;
    canvas.drawLines([valueText], STYLES.strongCell, { ...right, x: right.x - BAR_CHANGE_WIDTH });
    canvas.drawLines([formatChange(change)], STYLES.strongCell, { ...right, color });
  }
  canvas.y += height;
}

export function drawBars(canvas, { title, rows }) {
  canvas.writeHeading(title, Math.min(rows.length, 4) * 18);
  rows.forEach(row => drawBar(canvas, row));
}

export function drawSegments(canvas, { title, segments }) {
  const totalCount = segments.reduce((sum, segment) => sum + segment.count, 0);
  canvas.writeHeading(title, 32);
  let barX = PAGE.left;
  let legendX = PAGE.left;
  for (const { label, count, tone } of segments) {
    const color = tone === 'neutral' ? COLORS.mastheadMuted : TONE_COLORS[tone].text;
    const width = (CONTENT_WIDTH * count) / totalCount;
    const text = `${count} ${label.toLowerCase()}`;
    if (count > 0) {
      canvas.fillBox({ x: barX, y: canvas.y, width: Math.max(width - 2, 1), height: 8 }, color, 4);
    }
    canvas.fillBox({ x: legendX, y: canvas.y + 17.5, width: 6, height: 6 }, color, 3);
    canvas.drawLines([text], STYLES.cell, { x: legendX + 10, y: canvas.y + 14 });
    barX += width;
    legendX += canvas.measureText(text, STYLES.cell) + 28;
  }
  canvas.y += 27;
}

export function drawNote(canvas, { text }) {
  const { lineHeight } = STYLES.body;
  canvas.y += 14;
  for (const line of canvas.wrapText(text, STYLES.body, CONTENT_WIDTH - 14)) {
    canvas.reserveHeight(lineHeight);
    // Each part of the rule overlaps the next, so that viewers show no seam.
    canvas.fillBox({ x: PAGE.left, y: canvas.y, width: 2, height: lineHeight + 1 }, COLORS.primary);
    canvas.drawLines([line], STYLES.body, { x: PAGE.left + 14, y: canvas.y });
    canvas.y += lineHeight;
  }
}
