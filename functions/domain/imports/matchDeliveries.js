import { groupBy, sortBy } from '../arrays.js';
import { normalizeValue } from './outcomes.js';

const NATURAL_KEY_NAMES = ['nodeId', 'title', 'format', 'recipient', 'version'];

// From strictest to loosest, so that two deliveries with one title each find their own row.
const MATCH_KEYS = [
  [...NATURAL_KEY_NAMES, 'dueDate'],
  NATURAL_KEY_NAMES,
  ['id'],
  ['nodeId', 'title', 'recipient'],
  ['nodeId', 'title', 'format'],
  ['nodeId', 'title'],
];

function getKey(record, names) {
  return names.map(name => (name.endsWith('Id') ? record[name] : normalizeValue(record[name])));
}

export function getNaturalKey(values) {
  return getKey(values, NATURAL_KEY_NAMES);
}

function isRedelivery(values, delivery) {
  return delivery.status === 'accepted' && values.version > delivery.version;
}

/**
 * Pairs `rows` with `deliveries`, each at most once, and returns a Map from row to delivery.
 * A row's `values` need `nodeId` and the `id` of its natural key. Absent columns are not compared.
 */
export function matchDeliveries(rows, deliveries) {
  const deliveriesByRow = new Map();
  const unmatchedDeliveries = new Set(sortBy(deliveries, delivery => delivery.version, 'desc'));
  MATCH_KEYS.forEach(keyNames => {
    const names = keyNames.filter(name => rows.some(row => name in row.values));
    const getKeyText = record => JSON.stringify(getKey(record, names));
    const candidatesByKey = groupBy([...unmatchedDeliveries], getKeyText);
    rows
      .filter(row => !deliveriesByRow.has(row))
      .forEach(row => {
        const candidates = candidatesByKey.get(getKeyText(row.values)) ?? [];
        if (candidates.length > 0 && !isRedelivery(row.values, candidates[0])) {
          deliveriesByRow.set(row, candidates[0]);
          unmatchedDeliveries.delete(candidates.shift());
        }
      });
  });
  return deliveriesByRow;
}
