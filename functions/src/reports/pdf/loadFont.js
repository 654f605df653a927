import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';
import * as harfbuzz from 'harfbuzzjs';
import { convertWoffToSfnt } from './convertWoffToSfnt.js';

const require = createRequire(import.meta.url);
const shapingBuffer = new harfbuzz.Buffer();
const fontsByPath = new Map();

/** Returns the glyph run of `text` in the form of fontkit's `layout`. */
function shapeText(text, { font, shapingFont, codePointsByGlyphId }) {
  shapingBuffer.reset();
  shapingBuffer.addText(text);
  shapingBuffer.guessSegmentProperties();
  harfbuzz.shape(shapingFont, shapingBuffer);
  const glyphs = shapingBuffer.getGlyphInfos().map(({ codepoint: id, cluster }, index, infos) => {
    const nextCluster = infos.find(info => info.cluster > cluster)?.cluster;
    const clusterCodePoints = [...text.slice(cluster, nextCluster)].map(character =>
      character.codePointAt(0),
    );
    const codePoints = codePointsByGlyphId.get(id) ?? clusterCodePoints;
    return { id, codePoints, advanceWidth: font.getGlyph(id).advanceWidth };
  });
  return {
    glyphs,
    positions: shapingBuffer.getGlyphPositions(),
    // A getter, because pdfkit scales `positions` in place before it reads the width.
    get advanceWidth() {
      return this.positions.reduce((sum, position) => sum + position.xAdvance, 0);
    },
  };
}

function createFont(path) {
  const sfnt = convertWoffToSfnt(readFileSync(require.resolve(path)));
  const font = fontkit.create(sfnt);
  const shapingFont = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(sfnt)));
  // In descending order, so that a glyph with several code points keeps the lowest.
  const codePointsByGlyphId = new Map(
    font.characterSet
      .toReversed()
      .map(codePoint => [font.glyphForCodePoint(codePoint).id, [codePoint]]),
  );
  // fontkit's own shaping forms wrong conjuncts, most often in Bengali.
  font.layout = text => shapeText(text, { font, shapingFont, codePointsByGlyphId });
  return font;
}

/** A Fontsource font for pdfkit, shaped by HarfBuzz. Each file is read once per process. */
export function loadFont(family, subset, weight) {
  const path = `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`;
  if (!fontsByPath.has(path)) {
    fontsByPath.set(path, createFont(path));
  }
  return fontsByPath.get(path);
}
