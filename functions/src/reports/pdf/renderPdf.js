import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { joinParts } from '../../../domain/format.js';
import { createCanvas } from './createCanvas.js';
import { drawGrid } from './drawGrid.js';
import { drawBars, drawFigures, drawNote, drawSegments } from './drawSummaries.js';
import { drawTable } from './drawTable.js';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './theme.js';

const MASTHEAD_PADDING = 34;
const MIN_SECTION_HEIGHT = 280;

function drawProjectHeading(canvas, { title, subtitle }) {
  canvas.y += 28;
  canvas.reserveHeight(MIN_SECTION_HEIGHT);
  canvas.drawRule(canvas.y, COLORS.text);
  canvas.y += 8;
  canvas.writeText(title, STYLES.title);
  canvas.writeText(subtitle, STYLES.body, COLORS.muted);
}

function drawNoData(canvas, { title, message }) {
  const box = { x: PAGE.left, y: canvas.y + 20, width: CONTENT_WIDTH, height: 110 };
  const line = { x: box.x, width: box.width, align: 'center' };
  canvas.fillBox(box, COLORS.panel, 8);
  canvas.drawText(title, STYLES.title, { ...line, y: box.y + 32 });
  canvas.drawText(message, STYLES.body, { ...line, y: box.y + 58, color: COLORS.muted });
}

const BLOCK_RENDERERS = {
  bars: drawBars,
  figures: drawFigures,
  grid: drawGrid,
  noData: drawNoData,
  note: drawNote,
  projectHeading: drawProjectHeading,
  segments: drawSegments,
  table: drawTable,
};

function drawMasthead(canvas, { studioName, title, subject, subtitle, periodText }) {
  const texts = [
    { text: studioName, style: STYLES.heading, color: COLORS.mastheadAccent },
    { text: subject, style: STYLES.display, color: COLORS.white },
    { text: subtitle, style: STYLES.body, color: COLORS.mastheadMuted },
    { text: joinParts(title, periodText), style: STYLES.body, color: COLORS.white },
  ].filter(({ text }) => text);
  const height = texts.reduce(
    (sum, { text, style }) =>
      sum + canvas.wrapText(text, style, CONTENT_WIDTH).length * style.lineHeight,
    2 * MASTHEAD_PADDING - 8,
  );
  canvas.fillBox({ x: 0, y: 0, width: PAGE.width, height }, COLORS.text);
  canvas.fillBox({ x: 0, y: height, width: PAGE.width, height: 3 }, COLORS.primary);
  canvas.y = MASTHEAD_PADDING;
  texts.forEach(({ text, style, color }) => canvas.writeText(text, style, color));
  canvas.y = height + 10;
}

function drawFooters(canvas, { studioName, subject, preparedText }) {
  const pageCount = canvas.document.bufferedPageRange().count;
  const box = { x: PAGE.left, y: PAGE.bottom + 26, width: CONTENT_WIDTH, color: COLORS.muted };
  const names = canvas.truncateText(joinParts(studioName, subject), STYLES.small, 320);
  for (let index = 0; index < pageCount; index += 1) {
    const pageText = joinParts(preparedText, `Page ${index + 1} of ${pageCount}`);
    canvas.document.switchToPage(index);
    canvas.drawRule(box.y - 6);
    canvas.drawLines([names], STYLES.small, box);
    canvas.drawLines([pageText], STYLES.small, { ...box, align: 'right' });
  }
}

/** Resolves with the PDF of a result of `buildReport`. */
export function renderPdf({ header, blocks }) {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.5',
    lang: 'en-IN',
    displayTitle: true,
    info: {
      Title: joinParts(header.subject, header.title, header.periodText),
      Author: header.studioName,
      Creator: 'Postreel',
    },
  });
  const canvas = createCanvas(document);
  drawMasthead(canvas, header);
  blocks.forEach(block => BLOCK_RENDERERS[block.type](canvas, block));
  drawFooters(canvas, header);
  document.end();
  return buffer(document);
}
