import * as logger from 'firebase-functions/logger';
import { sortBy, splitIntoChunks } from '../../domain/arrays.js';
import { DIGEST_ID, isOpportunity, RETENTION_MS } from '../../domain/news/items.js';
import { NO_PROJECT } from '../../domain/permissions.js';
import { buildQuery, getDocumentReference, serializeDocument } from '../documents.js';
import { firestore } from '../firebase.js';

const HEADLINE_COUNT = 3;
const BATCH_SIZE = 400;

const getReference = id => getDocumentReference({}, 'newsItems', id);

function buildDocument(fields) {
  const now = Date.now();
  // Phones keep the copy with the higher revision, and the digest is replaced without being read.
  return serializeDocument({
    ...fields,
    projectId: NO_PROJECT,
    createdAt: now,
    updatedAt: now,
    revision: now,
  });
}

/** Leaves stored items unchanged, so that phones download each item once. */
async function insertNewItems(items) {
  for (const chunk of splitIntoChunks(items, BATCH_SIZE)) {
    const snapshots = await firestore.getAll(...chunk.map(item => getReference(item.id)));
    const batch = firestore.batch();
    chunk
      .filter((item, index) => !snapshots[index].exists)
      .forEach(item => batch.set(getReference(item.id), buildDocument(item)));
    await batch.commit();
  }
}

/** The latest items, opportunities first. */
function getHeadlines(items) {
  const latestItems = sortBy(items, item => item.publishedAt, 'desc');
  return sortBy(latestItems, item => (isOpportunity(item) ? 0 : 1))
    .slice(0, HEADLINE_COUNT)
    .map(({ id, title, stage, language }) => ({ id, title, stage, language }));
}

/** Stores the new items of `feeds`. Returns false, and changes nothing, if no feed gave an item. */
export async function storeLatestNews(feeds) {
  // Loaded on demand, so that the other functions start without the parsers and the vocabulary.
  const { collectNewsItems } = await import('./collectNewsItems.js');
  const refreshedAt = Date.now();
  const { items, failures } = await collectNewsItems(feeds, refreshedAt);
  failures.forEach(failure => logger.warn('Reading a news feed failed', { failure }));
  if (items.length === 0) {
    return false;
  }
  await insertNewItems(items);
  await getReference(DIGEST_ID).set(
    buildDocument({ id: DIGEST_ID, isDigest: true, refreshedAt, headlines: getHeadlines(items) }),
  );
  return true;
}

export async function purgeExpiredNews() {
  const query = buildQuery({}, 'newsItems', [['publishedAt', '<', Date.now() - RETENTION_MS]]);
  for (const chunk of splitIntoChunks((await query.select().get()).docs, BATCH_SIZE)) {
    const batch = firestore.batch();
    chunk.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
