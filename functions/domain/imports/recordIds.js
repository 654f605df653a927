const ID_LENGTH = 24;

/** The same `keyParts` always give the same id, so that a repeated import cannot add a copy. */
export function getNaturalId({ hashKey }, keyParts) {
  return hashKey(JSON.stringify(keyParts)).slice(0, ID_LENGTH);
}

/** A record that was imported and then renamed still holds its natural id. */
export function createUnusedId(context, keyParts, usedIds) {
  const id = getNaturalId(context, keyParts);
  return usedIds.has(id) ? createUnusedId(context, [id], usedIds) : id;
}
