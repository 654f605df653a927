import { splitIntoRuns } from './splitIntoRuns.js';
import { COLORS } from './theme.js';

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const BASELINE_OFFSET_EM = 0.36;
const IRREGULAR_SPACE = /[^\S ]/;
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Measures, wraps and draws text of mixed scripts in `document`. A `style` is one of `STYLES`. */
export function createTypesetter(document) {
  const layoutsByFace = { regular: new Map(), bold: new Map(), serif: new Map() };

  /** Widths are in em. */
  function getLayout(text, face) {
    const layouts = layoutsByFace[face];
    if (!layouts.has(text)) {
      const runs = splitIntoRuns(text, face).map(run => ({
        ...run,
        width: document.font(run.font, 1).widthOfString(run.text),
      }));
      layouts.set(text, { runs, width: runs.reduce((sum, run) => sum + run.width, 0) });
    }
    return layouts.get(text);
  }

  function measureText(text, style) {
    return getLayout(text, style.face).width * style.size;
  }

  function packPieces(pieces, separator, style, maxWidth) {
    const separatorWidth = measureText(separator, style);
    const lines = [];
    let lineWidth = Infinity;
    for (const piece of pieces) {
      const pieceWidth = measureText(piece, style);
      lineWidth += separatorWidth + pieceWidth;
      if (lineWidth > maxWidth) {
        lines.push(piece);
        lineWidth = pieceWidth;
      } else {
        lines[lines.length - 1] += separator + piece;
      }
    }
    return lines;
  }

  function splitWord(word, style, maxWidth) {
    if (measureText(word, style) <= maxWidth) {
      return [word];
    }
    const graphemes = [...graphemeSegmenter.segment(word)].map(({ segment }) => segment);
    return packPieces(graphemes, '', style, maxWidth);
  }

  /** Returns at least one line. A word wider than `maxWidth` breaks between graphemes. */
  function wrapText(text, style, maxWidth) {
    if (!IRREGULAR_SPACE.test(text) && measureText(text, style) <= maxWidth) {
      return [text];
    }
    return text.split(/\r\n|[\r\n]/).flatMap(paragraph => {
      const words = paragraph.split(/\s+/).flatMap(word => splitWord(word, style, maxWidth));
      return packPieces(words, ' ', style, maxWidth);
    });
  }

  function truncateText(text, style, maxWidth) {
    const lines = wrapText(text, style, maxWidth - style.size);
    return lines.length > 1 ? `${lines[0]}…` : lines[0];
  }

  function drawGlyphs({ text, font }, size, x, baseline) {
    document.font(font, size).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  /**
   * Shaping reorders and merges letters, so copying and searching need the source text in a span.
   * Poppler positions that text by the matrix and font size at the end of the span, where pdfkit
   * has already discarded its own, so the span repeats both.
   */
  function drawIndicGlyphs(run, size, x, baseline) {
    const flipMatrix = [1, 0, 0, -1, 0, document.page.height];
    document
      .save()
      .transform(...flipMatrix)
      .markContent('Span', { actual: run.text });
    document.save().transform(...flipMatrix);
    drawGlyphs(run, size, x, baseline);
    const [fontName] = Object.keys(document.page.fonts);
    document.restore().addContent(`/${fontName} ${size} Tf`).endMarkedContent().restore();
  }

  /** `y` is the top of the first line. `align` positions each line within `width`. */
  function drawLines(lines, style, { x, y, width = 0, align = 'left', color = COLORS.text }) {
    document.fillColor(color);
    lines.forEach((line, index) => {
      const layout = getLayout(line, style.face);
      const baseline = y + (index + 0.5) * style.lineHeight + style.size * BASELINE_OFFSET_EM;
      let runX = x + (width - layout.width * style.size) * ALIGNMENT_FACTORS[align];
      for (const run of layout.runs) {
        (run.isIndic ? drawIndicGlyphs : drawGlyphs)(run, style.size, runX, baseline);
        runX += run.width * style.size;
      }
    });
  }

  /** Wraps `text` to `box.width`, draws it and returns its height. */
  function drawText(text, style, box) {
    const lines = wrapText(text, style, box.width);
    drawLines(lines, style, box);
    return lines.length * style.lineHeight;
  }

  return { measureText, wrapText, truncateText, drawLines, drawText };
}
