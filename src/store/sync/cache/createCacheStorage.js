import { getAreaPrefix } from '../../storageKeys';
import { parseStoredValue, removeValues } from '../../storedValues';

// Android cannot read a value above about 2 MB, and a character takes up to 3 bytes.
const MAX_PART_LENGTH = 500000;

function serializeParts(documents) {
  const text = JSON.stringify(documents);
  if (text.length <= MAX_PART_LENGTH || documents.length === 1) {
    return documents.length > 0 ? [text] : [];
  }
  const middle = Math.ceil(documents.length / 2);
  return [
    ...serializeParts(documents.slice(0, middle)),
    ...serializeParts(documents.slice(middle)),
  ];
}

/**
 * The cache's values in storage: each group as one or more JSON arrays, and an index,
 * `{ access, cursors, groups: { [groupKey]: { partCount, length, usedAt } } }`.
 */
export function createCacheStorage(storage, scope) {
  const prefix = getAreaPrefix(scope, 'cache');
  const indexKey = `${prefix}index`;

  function getPartKeys(groupKey, partCount = 0) {
    return Array.from({ length: partCount }, (_, partIndex) => `${prefix}${groupKey}/${partIndex}`);
  }

  async function readIndex() {
    const index = parseStoredValue(await storage.getItem(indexKey));
    if (index?.groups && index.cursors) {
      return index;
    }
    await removeValues(storage, prefix);
    return { access: null, cursors: {}, groups: {} };
  }

  /** Returns the documents of each of `groupKeys`, or null for a group that is corrupt. */
  async function readGroups(index, groupKeys) {
    const keyLists = groupKeys.map(groupKey =>
      getPartKeys(groupKey, index.groups[groupKey]?.partCount),
    );
    const texts = await storage.getMany(keyLists.flat());
    return keyLists.map(keys => {
      const parts = keys.map(key => parseStoredValue(texts[key]));
      return parts.every(Array.isArray) ? parts.flat() : null;
    });
  }

  /**
   * Writes the groups and the index in one transaction, so that a stored cursor is never ahead of
   * the stored documents. Returns the new `groups` of the index.
   */
  async function writeGroups(index, documentsByGroupKey) {
    const groups = { ...index.groups };
    const values = {};
    const staleKeys = [];
    documentsByGroupKey.forEach((documents, groupKey) => {
      const parts = serializeParts(documents);
      getPartKeys(groupKey, parts.length).forEach((key, partIndex) => {
        values[key] = parts[partIndex];
      });
      staleKeys.push(...getPartKeys(groupKey, groups[groupKey]?.partCount).slice(parts.length));
      const length = parts.reduce((sum, part) => sum + part.length, 0);
      groups[groupKey] = { partCount: parts.length, length, usedAt: Date.now() };
      if (parts.length === 0) {
        delete groups[groupKey];
      }
    });
    // Removal comes first, to free space. If the write then fails, the missing part reads as corrupt.
    await storage.removeMany(staleKeys);
    await storage.setMany({ ...values, [indexKey]: JSON.stringify({ ...index, groups }) });
    return groups;
  }

  return { readIndex, readGroups, writeGroups };
}
