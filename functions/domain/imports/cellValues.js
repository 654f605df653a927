import { truncateLine } from '../format.js';
import { Refusal } from '../Refusal.js';

const EPISODE_PATTERN = /^(?:episode|epi?|e)?[\s.#:_-]*(?:no\.?\s*)?(\d{1,4})(?:[.,]0+)?$/i;
// The sign tells a spreadsheet's scientific notation from a season and episode such as 1E02.
const SCIENTIFIC_NUMBER_PATTERN = /^\d(?:[.,]\d+)?e\+\d{1,3}$/i;
const VERSION_PATTERN = /^(?:version|ver|v)?[\s.]*(\d{1,3})(?:[.,]0+)?$/i;
const SIZE_PATTERN = /^([\d.,' ]*\d(?:e[+-]?\d+)?)\s*(?:([MGTP])i?B?)?$/i;
const MAX_QUOTE_LENGTH = 40;
const GB_PER_UNIT = { M: 0.001, G: 1, T: 1000, P: 1000000 };

export const DELIVERY_STATUS_WORDS = {
  pending: ['pending', 'to do', 'todo', 'not sent', 'not started', 'in progress', 'wip', 'open'],
  sent: ['sent', 'delivered', 'submitted', 'uploaded', 'in review', 'in qc'],
  accepted: ['accepted', 'approved', 'passed', 'qc passed', 'signed off'],
  rejected: ['rejected', 'failed', 'qc failed'],
};

export const DRIVE_STATUS_WORDS = {
  active: ['active', 'in use', 'online', 'available'],
  archived: ['archived', 'archive'],
  lost: ['lost', 'missing'],
};

export function quoteCell(text) {
  return `“${truncateLine(text, MAX_QUOTE_LENGTH)}”`;
}

function expandScientificNumber(text) {
  return SCIENTIFIC_NUMBER_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

/** A number for "001", "Ep 1" or "1E+00". Other text stays, to be looked up as an episode's title. */
export function parseEpisode(text) {
  const match = expandScientificNumber(text).match(EPISODE_PATTERN);
  return match ? Number(match[1]) : text;
}

export function parseVersion(text) {
  const version = Number(expandScientificNumber(text).match(VERSION_PATTERN)?.[1]);
  if (!version) {
    throw new Refusal('invalid', `${quoteCell(text)} isn’t a version like 2 or v2`);
  }
  return version;
}

export function parseStatus(text, wordsByStatus) {
  const statuses = Object.keys(wordsByStatus);
  const word = text
    .toLowerCase()
    .replace(/[\s._-]+/g, ' ')
    .trim();
  const status = statuses.find(candidate => wordsByStatus[candidate].includes(word));
  if (!status) {
    throw new Refusal('invalid', `${quoteCell(text)} isn’t one of ${statuses.join(', ')}`);
  }
  return status;
}

/** Reads "4,000", "1,00,000", "4 000", "1.5", "1,5" and "4.000,5". */
function parseNumber(text) {
  const digits = text.replace(/[' ]/g, '');
  const hasDecimalComma = /^[\d.]*,\d{1,2}$/.test(digits);
  return Number(
    hasDecimalComma ? digits.replaceAll('.', '').replace(',', '.') : digits.replaceAll(',', ''),
  );
}

/** A number without a unit is in GB, unless the column's `header` names TB. */
export function parseSizeGb(text, header) {
  const [, numberText = '?', unit = /(?<![a-z])tb\b/i.test(header) ? 'T' : 'G'] =
    text.match(SIZE_PATTERN) ?? [];
  if (unit.toUpperCase() === 'G' && /^[1-9]\d{0,2}\.\d{3}$/.test(numberText)) {
    throw new Refusal(
      'invalid',
      `${quoteCell(text)} could be in thousands. Write it without the dot, or with fewer decimals`,
    );
  }
  const sizeGb = parseNumber(numberText) * GB_PER_UNIT[unit.toUpperCase()];
  if (Number.isNaN(sizeGb)) {
    throw new Refusal('invalid', `${quoteCell(text)} isn’t a size like 4000 or 4 TB`);
  }
  return Number(sizeGb.toFixed(3));
}
