import { sortBy } from '@postreel/functions/domain/arrays';
import { canReadMedia, parseMediaKey } from '@postreel/functions/domain/media/keys';
import { getAreaPrefix } from '../storageKeys';
import { readValues } from '../storedValues';
import { getMediaKeys } from '../sync/outbox/uploadMedia';

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;

// A photo that was picked in this period may be in a form, where the outbox does not know it yet.
const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Read from storage, because the outbox of a revoked session is kept but is not in the store. */
async function listUnsentKeys(storage, uploaders) {
  const outboxes = await Promise.all(
    uploaders.map(scope => readValues(storage, getAreaPrefix(scope, 'outbox'))),
  );
  return outboxes.flat().flatMap(([, entry]) => getMediaKeys(entry));
}

function listUploaders(storedFiles) {
  const scopes = storedFiles.map(file => parseMediaKey(file.key)).filter(Boolean);
  return [...new Map(scopes.map(scope => [`${scope.orgId}/${scope.uid}`, scope])).values()];
}

/** The oldest of `candidates` whose removal frees `byteCount`. */
function pickOldestFiles(candidates, byteCount) {
  let freedByteCount = 0;
  return sortBy(candidates, file => file.storedAt).filter(file => {
    const isNeeded = freedByteCount < byteCount;
    freedByteCount += file.size;
    return isNeeded;
  });
}

/**
 * Removes the photos that `member`, who may be null, cannot read, and the oldest ones above the
 * size limit. A photo in an outbox stays, unless that outbox belongs to `signedOutUid`.
 */
export async function pruneFiles({ files, storage }, { member, signedOutUid }) {
  const storedFiles = await files.listFiles();
  const uploaders = listUploaders(storedFiles).filter(({ uid }) => uid !== signedOutUid);
  const unsentKeys = new Set(await listUnsentKeys(storage, uploaders));
  const isPermitted = ({ key }) =>
    unsentKeys.has(key) || (Boolean(member) && canReadMedia(member, key));
  const isEvictable = ({ key, storedAt }) =>
    !unsentKeys.has(key) &&
    (parseMediaKey(key).uid !== member.uid || Date.now() - storedAt > DRAFT_LIFETIME_MS);

  const permittedFiles = storedFiles.filter(isPermitted);
  const totalByteCount = permittedFiles.reduce((sum, file) => sum + file.size, 0);
  const removedFiles = [
    ...storedFiles.filter(file => !isPermitted(file)),
    ...pickOldestFiles(permittedFiles.filter(isEvictable), totalByteCount - MAX_CACHE_BYTES),
  ];
  for (const { key } of removedFiles) {
    await files.removeFile(key);
  }
}
