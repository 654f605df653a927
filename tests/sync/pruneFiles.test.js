import { MAX_CACHE_BYTES, pruneFiles } from '../../src/store/media/pruneFiles.js';
import { getAreaPrefix } from '../../src/store/storageKeys.js';
import { createMemoryFiles } from '../support/memory/createMemoryFiles.js';
import { createMemoryStorage } from '../support/memory/createMemoryStorage.js';

const member = { orgId: 'org', uid: 'asha', role: 'member', projectIds: ['p1'] };
const UNSENT_KEY = 'org/support/asha/unsent';
const SEEN_KEY = 'org/projects/p1/ravi/seen';

/** Stores `filesByKey` beside an old unsent screenshot, prunes, and returns the remaining keys. */
async function listKeptKeys(filesByKey, options) {
  const services = { files: createMemoryFiles(), storage: createMemoryStorage() };
  const entry = { name: 'createSupportTicket', payload: { screenshotKey: UNSENT_KEY } };
  await services.storage.setItem(`${getAreaPrefix(member, 'outbox')}1`, JSON.stringify(entry));
  for (const [key, file] of Object.entries({ [UNSENT_KEY]: { storedAt: 0 }, ...filesByKey })) {
    await services.files.storeFile(key, { size: 1, ...file });
  }
  await pruneFiles(services, options);
  return (await services.files.listFiles()).map(file => file.key);
}

test('removes the photos of a project that the member has lost', async () => {
  const filesByKey = { [SEEN_KEY]: {}, 'org/projects/p2/ravi/lost': {} };
  expect(await listKeptKeys(filesByKey, { member })).toEqual([UNSENT_KEY, SEEN_KEY]);
});

test('evicts the oldest photo above the limit, but not an unsent one', async () => {
  const size = MAX_CACHE_BYTES / 2;
  const filesByKey = {
    [SEEN_KEY]: { size, storedAt: 2 },
    'org/projects/p1/ravi/oldest': { size, storedAt: 1 },
  };
  expect(await listKeptKeys(filesByKey, { member })).toEqual([UNSENT_KEY, SEEN_KEY]);
});

test('does not evict a photo that was just picked', async () => {
  const pickedKey = 'org/projects/p1/asha/picked';
  expect(await listKeptKeys({ [pickedKey]: { size: MAX_CACHE_BYTES } }, { member })).toContain(
    pickedKey,
  );
});

test('keeps only the unsent photos after a revoked session', async () => {
  expect(await listKeptKeys({ [SEEN_KEY]: {} }, { member: null })).toEqual([UNSENT_KEY]);
});

test('removes every photo at sign-out', async () => {
  const options = { member: null, signedOutUid: 'asha' };
  expect(await listKeptKeys({ [SEEN_KEY]: {} }, options)).toEqual([]);
});
