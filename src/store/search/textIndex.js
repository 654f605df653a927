import MiniSearch from 'minisearch';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const JOINERS_AND_APOSTROPHES = /\u200c|\u200d|['’]/g;
// Indian scripts write vowels as combining marks (\p{M}), which belong to the word.
const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const MIN_TYPO_TERM_LENGTH = 4;
const MAX_QUERY_TERM_COUNT = 8;

function tokenizeText(text) {
  const foldedText = text
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .replace(JOINERS_AND_APOSTROPHES, '')
    .normalize('NFC');
  return foldedText.toLowerCase().match(WORDS) ?? [];
}

/** An index of `{ id, title, keywords }` entries, in which a match in `title` ranks higher. */
export function createTextIndex() {
  return new MiniSearch({
    fields: ['title', 'keywords'],
    tokenize: tokenizeText,
    searchOptions: { prefix: true, boost: { title: 3 } },
  });
}

/** MiniSearch counts two swapped letters as two edits, although they are one typo. */
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  ).filter(transposition => transposition !== term);
}

function buildTermQuery(term) {
  // One edit turns a short word or a number into an unrelated one.
  if (term.length < MIN_TYPO_TERM_LENGTH || /\d/.test(term)) {
    return term;
  }
  const transposedQuery = { queries: listTranspositions(term), boostTerm: () => 0.3 };
  return { combineWith: 'OR', queries: [{ queries: [term], fuzzy: 1 }, transposedQuery] };
}

/** The entries that match every word of `text`, by prefix or with one typo, best first. */
export function searchTextIndex(textIndex, text, options) {
  const terms = [...new Set(tokenizeText(text))].slice(0, MAX_QUERY_TERM_COUNT);
  return textIndex.search({ combineWith: 'AND', queries: terms.map(buildTermQuery) }, options);
}
