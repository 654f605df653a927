const MAX_WORD_COUNT = 7;

// An apostrophe inside a word neither opens nor closes a quotation.
const QUOTATION_PATTERN = /(?<![\p{L}\p{N}])['‘"“](\S.{0,58}?)['’"”](?![\p{L}\p{N}])/gu;
const NAME = '(?:[A-Z\\d][\\w-]* ?){1,5}';
const UNQUOTED_PATTERNS = [
  new RegExp(
    `^(${NAME}?) ?(?:[Mm]ovie [Rr]eview|[Rr]eview|[Bb]ox [Oo]ffice|[Tt]railer|[Tt]easer|OTT [Rr]elease)\\b`,
  ),
  new RegExp(
    `\\b(?:titled|sets of|(?:shoot|shooting|filming|dubbing|schedule|wrap) (?:for|of)) (?![\\w ]+[’']s)(${NAME})`,
  ),
];

/** Rejects quoted speech: most words of a title start with a capital, in scripts that have them. */
function isTitleLike(text) {
  const words = text.split(' ');
  const lowerCaseCount = words.filter(word => /^[a-z]/.test(word)).length;
  return (
    words.length <= MAX_WORD_COUNT &&
    lowerCaseCount * 2 < words.length &&
    !/^(?:I|We|He|She|It|My)\b/.test(text)
  );
}

function findQuotedTitle(text) {
  return [...text.matchAll(QUOTATION_PATTERN)]
    .map(match => match[1].replace(/[,.]$/, ''))
    .find(isTitleLike);
}

function findUnquotedTitle(text) {
  return UNQUOTED_PATTERNS.map(pattern => pattern.exec(text)?.[1].trim()).find(Boolean);
}

/** Returns the film's title, or null if neither quotation marks nor a set phrase identify it. */
export function findFilmTitle({ title, description }) {
  return findQuotedTitle(title) ?? findUnquotedTitle(title) ?? findQuotedTitle(description) ?? null;
}
