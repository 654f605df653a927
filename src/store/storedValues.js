/** Returns null for a missing or corrupt value. */
export function parseStoredValue(text) {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns `[key without prefix, value]` for each readable value whose key starts with `prefix`. */
export async function readValues(storage, prefix) {
  const texts = await storage.getMany(await listKeys(storage, prefix));
  return Object.entries(texts)
    .map(([key, text]) => [key.slice(prefix.length), parseStoredValue(text)])
    .filter(([, value]) => value !== null);
}

export async function removeValues(storage, prefix) {
  await storage.removeMany(await listKeys(storage, prefix));
}
