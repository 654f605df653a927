import { getGroupKey } from '../sync/groups';
import { selectServerGroup } from '../sync/selectors';
import { PAGE_SIZE } from './requests';

// A range `{ start, end }` holds the messages with `start <= createdAt < end`, without a gap.

async function loadMessages({ backend, cache, scope }, projectId, { filter, ...options }) {
  const documents = await backend.queryDocuments(scope, {
    collection: 'messages',
    filters: [['projectId', '==', projectId], filter],
    ...options,
  });
  await cache.storeRecords(documents.map(document => ({ collection: 'messages', document })));
  return documents;
}

/** Returns the `createdAt` up to which, inclusively, the page is complete, or null for a last page. */
async function loadPage(engine, projectId, filter, direction) {
  const options = { filter, orderBy: ['createdAt', direction], limit: PAGE_SIZE };
  const messages = await loadMessages(engine, projectId, options);
  if (messages.length < PAGE_SIZE) {
    return null;
  }
  // The limit may have split the messages that share the last `createdAt`.
  const { createdAt } = messages.at(-1);
  await loadMessages(engine, projectId, { filter: ['createdAt', '==', createdAt] });
  return createdAt;
}

/** Caches the page before `start`, and returns the new start. */
export async function loadPageBefore(engine, projectId, start) {
  return (await loadPage(engine, projectId, ['createdAt', '<', start], 'desc')) ?? 0;
}

/** Caches the page from `end` on, and returns the new end: Infinity once it joins the history. */
export async function loadPageAfter(engine, projectId, end) {
  const lastCreatedAt = await loadPage(engine, projectId, ['createdAt', '>=', end], 'asc');
  const isJoined = lastCreatedAt === null || lastCreatedAt >= getHistoryStart(engine, projectId);
  return isJoined ? Infinity : lastCreatedAt + 1;
}

/** Caches a page on each side of `message`, and returns their range. */
export async function loadPagesAround(engine, { projectId, createdAt }) {
  const [start, end] = await Promise.all([
    loadPageBefore(engine, projectId, createdAt),
    loadPageAfter(engine, projectId, createdAt),
  ]);
  return { start, end };
}

/** The start of the cached range that ends with the latest message. 0 before the first snapshot. */
export function getHistoryStart({ cache }, projectId) {
  return cache.getHistoryStart(getGroupKey('messages', projectId)) ?? 0;
}

export async function extendHistory(engine, projectId) {
  const previousStart = getHistoryStart(engine, projectId);
  const start = await loadPageBefore(engine, projectId, previousStart);
  await engine.cache.extendHistory(getGroupKey('messages', projectId), { previousStart, start });
}

/** One message or its tombstone, from the cache or else the server. Null if there is none. */
export async function loadMessage({ backend, cache, scope, store }, projectId, id) {
  await cache.loadQuery('messages', [['projectId', '==', projectId]]);
  const cachedMessage = selectServerGroup(store.getState(), 'messages', projectId)[id];
  if (cachedMessage) {
    return cachedMessage;
  }
  const document = await backend.readDocument(scope, { collection: 'messages', id, projectId });
  await cache.storeRecords(document ? [{ collection: 'messages', document }] : []);
  return document;
}
