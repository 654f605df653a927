import { createTypesetter } from './createTypesetter.js';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './theme.js';

const HEADING_GAP = 18;

/** A typesetter with a vertical cursor, `y`, that flows from page to page of `document`. */
export function createCanvas(document) {
  const canvas = { ...createTypesetter(document), document, y: PAGE.top };

  function addPage() {
    document.addPage();
    canvas.y = PAGE.top;
  }

  /** Starts a page unless `height` fits on the current one. Returns whether it did. */
  function reserveHeight(height) {
    const isPageFull = canvas.y + height > PAGE.bottom;
    if (isPageFull) {
      addPage();
    }
    return isPageFull;
  }

  function fillBox({ x, y, width, height }, color, radius = 0) {
    document.roundedRect(x, y, width, height, Math.min(radius, width / 2)).fill(color);
  }

  function drawRule(y, color = COLORS.border) {
    document.rect(PAGE.left, y, CONTENT_WIDTH, 0.5).fill(color);
  }

  /** Draws `text` at the cursor, across the content width, and advances the cursor. */
  function writeText(text, style, color) {
    canvas.y += canvas.drawText(text, style, {
      x: PAGE.left,
      y: canvas.y,
      width: CONTENT_WIDTH,
      color,
    });
  }

  /** Keeps the heading on one page with the first `contentHeight` points of its block. */
  function writeHeading(title, contentHeight) {
    if (!reserveHeight(HEADING_GAP + STYLES.heading.lineHeight + contentHeight)) {
      canvas.y += HEADING_GAP;
    }
    writeText(title, STYLES.heading);
    canvas.y += 4;
  }

  return Object.assign(canvas, {
    addPage,
    reserveHeight,
    fillBox,
    drawRule,
    writeText,
    writeHeading,
  });
}
