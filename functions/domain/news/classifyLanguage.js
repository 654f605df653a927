import { findNames } from './findNames.js';
import { LANGUAGES } from './labels.js';
import {
  BENGAL_PATTERN,
  INDUSTRY_LANGUAGES,
  MARATHI_PATTERN,
  SCRIPT_PATTERNS,
} from './vocabulary/languages.js';
import { MACROS } from './vocabulary/macros.js';

const NAME_WEIGHTS = { films: 6, makers: 4, stars: 3.5, associates: 1.5 };
const WEIGHTS = { debut: 12, film: 8, mention: 3, industry: 3.5, feed: 2, script: 1.5 };
const FIRST_NAME_FACTOR = 1.25;
const DESCRIPTION_FACTOR = 0.7;
// Evidence that is split more evenly than this gives no language rather than a guess.
const MIN_LEAD = 0.3;

const LANGUAGE = `(?:${LANGUAGES.join('|').toLowerCase()})`;
const INDUSTRY = `(?:${Object.keys(INDUSTRY_LANGUAGES).join('|')})`;

/** Release lists, dubbed versions, a remake's original and states say nothing about the industry. */
const IRRELEVANT_PATTERN = new RegExp(
  [
    `(?:dubbed|dubbing|released?|releasing|available) (?:in|into) ${LANGUAGE}(?: (?:and )?${LANGUAGE})*`,
    `${LANGUAGE}(?: (?:and |or )?${LANGUAGE})+`,
    `${LANGUAGE} (?:dub\\w*|version|belt|market|rights|trailer|teaser|box office|collections?|net|states|nadu|audiences?|release)`,
    `(?<=(?:remake|adaptation) of (?:\\w+ ){0,3})${LANGUAGE}`,
  ].join('|'),
  'g',
);
const MENTION_PATTERN = new RegExp(
  `(?<= )(${LANGUAGE}|${INDUSTRY})(?: (debut|remake|adaptation)|((?: \\w+){0,2}? ${MACROS.FILM}))?(?= )`,
  'g',
);

function findMentions(text, isBengal) {
  const relevantText = text.toLowerCase().replace(IRRELEVANT_PATTERN, '.');
  return [...relevantText.matchAll(MENTION_PATTERN)].map(([, word, debut, film]) => {
    const industryLanguage =
      word === 'tollywood' && isBengal ? 'Bengali' : INDUSTRY_LANGUAGES[word];
    const plainKind = industryLanguage ? 'industry' : 'mention';
    return {
      language: industryLanguage ?? LANGUAGES.find(name => name.toLowerCase() === word),
      weight: WEIGHTS[(debut && 'debut') || (film && 'film') || plainKind],
    };
  });
}

function findEvidence(text, isBengal, factor) {
  const names = findNames(text).map(({ language, kind }, index) => ({
    language,
    weight: NAME_WEIGHTS[kind] * (index === 0 ? FIRST_NAME_FACTOR : 1),
  }));
  return [...findMentions(text, isBengal), ...names].map(({ language, weight }) => ({
    language,
    weight: weight * factor,
  }));
}

function getScriptLanguage(text, feedLanguage) {
  const language = Object.keys(SCRIPT_PATTERNS).find(name => SCRIPT_PATTERNS[name].test(text));
  const isMarathi =
    language === 'Hindi' && (feedLanguage === 'Marathi' || MARATHI_PATTERN.test(text));
  return isMarathi ? 'Marathi' : language;
}

/** `title` and `description` are results of `normalizeText`. */
export function classifyLanguage(title, description, feedLanguage) {
  const text = title + description;
  const isBengal = feedLanguage === 'Bengali' || BENGAL_PATTERN.test(text.toLowerCase());
  const evidence = [
    ...findEvidence(title, isBengal, 1),
    ...findEvidence(description, isBengal, DESCRIPTION_FACTOR),
    { language: feedLanguage, weight: WEIGHTS.feed },
    { language: getScriptLanguage(text, feedLanguage), weight: WEIGHTS.script },
  ];
  const [first, second] = LANGUAGES.map(language => ({
    language,
    score: evidence
      .filter(match => match.language === language)
      .reduce((total, match) => total + match.weight, 0),
  })).sort((left, right) => right.score - left.score);
  return first.score - second.score >= MIN_LEAD ? first.language : 'unknown';
}
