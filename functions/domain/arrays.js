export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns a Map from key to items, both in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return groups;
}

/** Returns a sorted copy. `getKey` returns a number, or a string that sorts by code point. */
export function sortBy(items, getKey, direction = 'asc') {
  const sign = direction === 'asc' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key === right.key ? 0 : left.key < right.key ? -sign : sign))
    .map(({ item }) => item);
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
