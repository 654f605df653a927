import { Refusal } from '../Refusal.js';
import { normalizeName } from '../schemas.js';

// An outcome is `{ rowNumber, type, title, detail, changes }`: what the import does with one row.
const OUTCOME_TYPES = ['new', 'updated', 'unchanged', 'faulty'];

export function buildOutcome({ rowNumber, title }, type, detail = '', changes = []) {
  return { rowNumber, type, title, detail, changes };
}

/** Turns a Refusal of `planRow` into a faulty outcome for `row`, so that the other rows go on. */
export async function catchRowRefusal(row, planRow) {
  try {
    return await planRow();
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return buildOutcome(row, 'faulty', error.message);
  }
}

export function countOutcomes(outcomes) {
  return Object.fromEntries(
    OUTCOME_TYPES.map(type => [type, outcomes.filter(outcome => outcome.type === type).length]),
  );
}

export function normalizeValue(value) {
  return normalizeName(String(value ?? ''));
}

/** The `values` named in `fieldNames` that differ from `record`. An empty cell changes nothing. */
export function getChangedValues(record, values, fieldNames) {
  return Object.fromEntries(
    fieldNames
      .filter(name => values[name] && normalizeValue(values[name]) !== normalizeValue(record[name]))
      .map(name => [name, values[name]]),
  );
}
