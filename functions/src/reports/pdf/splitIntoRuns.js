import { loadFont } from './loadFont.js';

const INDIAN_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
].map(name => ({ subset: name.toLowerCase(), pattern: new RegExp(`\\p{scx=${name}}`, 'u') }));

const FALLBACK_SUBSETS = ['latin-ext', 'vietnamese', 'greek', 'cyrillic'];
const PRINTABLE_LATIN_1 = /^[ -~\u00a0-\u00ac\u00ae-\u00ff]+$/;
// Spaces, marks, joiners and dandas belong to the script of the letter before them.
const CONTINUATION = /[ \p{M}\p{Join_Control}।॥]/u;
const OMITTABLE = /[\p{Emoji}\p{Emoji_Component}\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
const REPLACEMENT_CHARACTER = '\ufffd';
const SUBSTITUTES = { '→': '->', '←': '<-', '≥': '>=', '≤': '<=' };

function loadBaseFont(face, subset) {
  const family = face === 'serif' ? 'noto-serif' : 'noto-sans';
  return loadFont(family, subset, face === 'regular' ? 400 : 700);
}

function* listCandidates(character, face, previousRun) {
  if (previousRun && CONTINUATION.test(character)) {
    yield previousRun;
  }
  yield { font: loadBaseFont(face, 'latin'), isIndic: false };
  for (const { subset } of INDIAN_SCRIPTS.filter(({ pattern }) => pattern.test(character))) {
    const font = loadFont(`noto-sans-${subset}`, subset, face === 'regular' ? 400 : 700);
    yield { font, isIndic: true };
  }
  for (const subset of FALLBACK_SUBSETS) {
    yield { font: loadBaseFont(face, subset), isIndic: false };
  }
}

function findRun(character, face, previousRun) {
  for (const { font, isIndic } of listCandidates(character, face, previousRun)) {
    if (font.hasGlyphForCodePoint(character.codePointAt(0))) {
      return { font, isIndic, text: character };
    }
  }
  return OMITTABLE.test(character)
    ? null
    : {
        font: loadBaseFont(face, 'latin'),
        isIndic: false,
        text: SUBSTITUTES[character] ?? REPLACEMENT_CHARACTER,
      };
}

/**
 * Splits one line into `{ text, font, isIndic }` runs, since each font file covers one script.
 * Emoji are omitted, and any other character that no font covers is replaced by U+FFFD.
 */
export function splitIntoRuns(text, face) {
  if (PRINTABLE_LATIN_1.test(text)) {
    return [{ text, font: loadBaseFont(face, 'latin'), isIndic: false }];
  }
  const runs = [];
  for (const character of text) {
    const previousRun = runs.at(-1);
    const run = findRun(character, face, previousRun);
    if (run && run.font === previousRun?.font) {
      previousRun.text += run.text;
    } else if (run) {
      runs.push(run);
    }
  }
  return runs;
}
