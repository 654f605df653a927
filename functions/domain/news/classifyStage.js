import { COMPOUND_RULES } from './vocabulary/compoundPhrases.js';
import { EXCLUSION_RULES, MISLEADING_PHRASES } from './vocabulary/exclusions.js';
import { MACROS } from './vocabulary/macros.js';
import { REGIONAL_RULES } from './vocabulary/regionalPhrases.js';
import { STAGE_RULES } from './vocabulary/stagePhrases.js';
import { WEAK_RULES } from './vocabulary/weakPhrases.js';

const MIN_SCORE = 1.9;
const DESCRIPTION_FACTOR = 0.65;
// A summary often mentions the past or a star's private life beside the news itself.
const DESCRIPTION_EXCLUSION_FACTOR = 0.3;
const WEAKER_MATCH_FACTOR = 0.25;

// The first stage wins a tie.
const STAGES = [
  'unknown',
  'post_production',
  'production',
  'pre_production',
  'release',
  'development',
];

function expandMacros(phrase) {
  return phrase.replace(/[A-Z]{4,}/g, name => expandMacros(MACROS[name]));
}

function compilePhrase(phrase) {
  const source = expandMacros(phrase).replaceAll('~', '[^ .]+(?: [^ .]+){0,4}?');
  return new RegExp(`(?<= )(?:${source})(?= )`, 'g');
}

function compileRules(rules, compile) {
  return rules.flatMap(({ stage = 'unknown', weight, phrases }) =>
    phrases.map(phrase => ({ stage, weight, pattern: compile(phrase) })),
  );
}

const MISLEADING_PATTERNS = MISLEADING_PHRASES.map(compilePhrase);
const EXCLUSIONS = compileRules(EXCLUSION_RULES, compilePhrase);
const RULES = [
  ...compileRules([...COMPOUND_RULES, ...STAGE_RULES, ...WEAK_RULES], compilePhrase),
  ...compileRules(REGIONAL_RULES, phrase => new RegExp(phrase.normalize('NFKC'), 'g')),
];

/** Each match is removed, so that its words do not count again for a later rule. */
function findMatchingRules(text, rules) {
  let remainingText = MISLEADING_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '_'),
    text.toLowerCase(),
  );
  return rules.filter(({ pattern }) => {
    const previousText = remainingText;
    remainingText = remainingText.replace(pattern, '.');
    return remainingText !== previousText;
  });
}

function findEvidence(text, rules, factor) {
  return findMatchingRules(text, rules).map(({ stage, weight }) => ({
    stage,
    weight: weight * factor,
  }));
}

/** The strongest match decides, so that many weak words do not outweigh one clear statement. */
function getScore(evidence, stage) {
  const weights = evidence.filter(match => match.stage === stage).map(match => match.weight);
  const maxWeight = Math.max(0, ...weights);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  return maxWeight + (totalWeight - maxWeight) * WEAKER_MATCH_FACTOR;
}

/** `title` and `description` are results of `normalizeText`. */
export function classifyStage(title, description) {
  const evidence = [
    ...findEvidence(title, RULES, 1),
    ...findEvidence(description, RULES, DESCRIPTION_FACTOR),
    ...findEvidence(title, EXCLUSIONS, 1),
    ...findEvidence(description, EXCLUSIONS, DESCRIPTION_EXCLUSION_FACTOR),
  ];
  const scores = STAGES.map(stage => getScore(evidence, stage));
  const maxScore = Math.max(...scores);
  return maxScore < MIN_SCORE ? 'unknown' : STAGES[scores.indexOf(maxScore)];
}
