import { groupBy } from '../arrays.js';
import { getWeekStart } from '../dates.js';

// A running timer has `minutes: 0`, so it adds nothing to a total until it stops.

export function sumMinutes(entries) {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}

/** The entries from `from` to `to`, both included, without running timers. */
export function filterEntriesByRange(entries, { from, to }) {
  return entries.filter(entry => !entry.running && entry.date >= from && entry.date <= to);
}

/** A Map from each value of `field` (`date`, `projectId` or `uid`) to its total minutes. */
export function sumMinutesBy(entries, field) {
  const totals = new Map();
  entries.forEach(entry =>
    totals.set(entry[field], (totals.get(entry[field]) ?? 0) + entry.minutes),
  );
  return totals;
}

/** A list of `{ id, minutes }`, largest first, where `id` is a value of `field`. */
export function listTotalsBy(entries, field) {
  return [...sumMinutesBy(entries, field)]
    .map(([id, minutes]) => ({ id, minutes }))
    .filter(total => total.minutes > 0)
    .sort((left, right) => right.minutes - left.minutes);
}

/**
 * A list of `{ id: uid, minutes, hasRunningTimer, projects: [{ id: projectId, minutes }] }`, largest
 * first, with an item for each person who has one of `entries`.
 */
export function listPersonProjectTotals(entries) {
  return [...groupBy(entries, entry => entry.uid)]
    .map(([id, personEntries]) => ({
      id,
      minutes: sumMinutes(personEntries),
      hasRunningTimer: personEntries.some(entry => entry.running),
      projects: listTotalsBy(personEntries, 'projectId'),
    }))
    .sort((left, right) => right.minutes - left.minutes);
}

/** The mean of the finished weeks that have entries, so that leave and a part week do not lower it. */
export function getWeeklyAverageMinutes(entries, today) {
  const currentWeekStart = getWeekStart(today);
  const pastEntries = entries.filter(entry => entry.date < currentWeekStart);
  const weekCount = new Set(pastEntries.map(entry => getWeekStart(entry.date))).size;
  return weekCount === 0 ? 0 : sumMinutes(pastEntries) / weekCount;
}
