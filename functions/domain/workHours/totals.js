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

/** A list of `{ id: uid, minutes, projects: [{ id: projectId, minutes }] }`, largest first. */
export function listPersonProjectTotals(entries) {
  const totals = listTotalsBy(entries, 'uid');
  const entriesByUid = new Map(totals.map(total => [total.id, []]));
  entries.forEach(entry => entriesByUid.get(entry.uid)?.push(entry));
  return totals.map(total => ({
    ...total,
    projects: listTotalsBy(entriesByUid.get(total.id), 'projectId'),
  }));
}
