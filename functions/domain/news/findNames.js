import { COMMON_SURNAMES, NAMES_BY_LANGUAGE } from './names/index.js';
import { normalizeText } from './normalizeText.js';
import { parseList } from './vocabulary/parseList.js';

const MAX_WORD_COUNT = 4;

/** Ignores spaces and case, so that "Shiva Rajkumar" and "Shivarajkumar" are one name. */
function getNameKey(name) {
  return name.replaceAll(' ', '').toLowerCase();
}

const SURNAMES = new Set(parseList(COMMON_SURNAMES));
const NAMES_BY_KEY = new Map(
  Object.entries(NAMES_BY_LANGUAGE).flatMap(([language, lists]) =>
    Object.entries(lists).flatMap(([kind, list]) =>
      parseList(list).map(name => [getNameKey(normalizeText(name)), { language, kind }]),
    ),
  ),
);

function findLongestName(words, startIndex) {
  if (!/^[A-Z\d]/.test(words[startIndex])) {
    return null;
  }
  for (let wordCount = MAX_WORD_COUNT; wordCount > 1; wordCount -= 1) {
    const nameWords = words.slice(startIndex, startIndex + wordCount);
    const name = NAMES_BY_KEY.get(getNameKey(nameWords.join('')));
    if (name && nameWords.length === wordCount) {
      return { ...name, wordCount };
    }
  }
  // A working title is a star's name and a number, such as "Suriya46".
  const name = NAMES_BY_KEY.get(getNameKey(words[startIndex].replace(/\d+$/, '')));
  return name && !SURNAMES.has(words[startIndex + 1]) ? { ...name, wordCount: 1 } : null;
}

/** The known names in a normalized `text`, in order, each `{ language, kind }`. */
export function findNames(text) {
  const words = text.trim().split(' ');
  const names = [];
  let index = 0;
  while (index < words.length) {
    const name = findLongestName(words, index);
    if (name) {
      names.push(name);
    }
    index += name?.wordCount ?? 1;
  }
  return names;
}
