import { createTextIndex, searchTextIndex } from './textIndex.js';

const SLICE_DURATION_MS = 10;
const NOTIFICATION_INTERVAL_MS = 250;
// One character matches a large share of all tasks, which is slow and of no use.
const MIN_TASK_QUERY_LENGTH = 2;

const TEXT_BUILDERS = {
  projects: ({ name, client, kind }) => ({ title: name, keywords: `${client} ${kind}` }),
  nodes: ({ title, type, number }, projectName) => ({
    title: number === null ? title : `${title} ${type} ${number}`,
    keywords: projectName,
  }),
  tasks: ({ title }) => ({ title, keywords: '' }),
};

function hasTitleMatch({ match }) {
  return Object.values(match).some(fields => fields.includes('title'));
}

/**
 * A full-text index of projects, nodes and tasks. It is updated in short slices between frames,
 * and only for the documents whose text changed.
 */
export function createSearchIndex() {
  const collections = Object.fromEntries(
    Object.keys(TEXT_BUILDERS).map(collection => [
      collection,
      { textIndex: createTextIndex(), entriesById: new Map() },
    ]),
  );
  const indexedGroups = new Map();
  const observers = new Set();
  let progress = { isComplete: false };
  let notifiedAt = 0;
  let timer = null;

  /** A null `entry` removes the document `id`. */
  function setEntry(collection, id, entry) {
    const { textIndex, entriesById } = collections[collection];
    const current = entriesById.get(id);
    if (current?.title === entry?.title && current?.keywords === entry?.keywords) {
      return;
    }
    if (current) {
      textIndex.remove(current);
      entriesById.delete(id);
    }
    if (entry) {
      textIndex.add(entry);
      entriesById.set(id, entry);
    }
  }

  /** Yields after each document. An abandoned run leaves the group marked as outdated. */
  function* updateGroup({ key, collection, documents, projectName }) {
    const indexed = indexedGroups.get(key) ?? { key, collection, ids: new Set() };
    if (indexed.documents === documents && indexed.projectName === projectName) {
      return;
    }
    indexedGroups.set(key, Object.assign(indexed, { documents: null }));
    const removedIds = new Set(indexed.ids);
    for (const document of documents) {
      const { id, projectId } = document;
      const text = TEXT_BUILDERS[collection](document, projectName);
      setEntry(collection, id, { id, projectId, ...text });
      indexed.ids.add(id);
      removedIds.delete(id);
      yield;
    }
    for (const id of removedIds) {
      setEntry(collection, id, null);
      indexed.ids.delete(id);
      yield;
    }
    Object.assign(indexed, { documents, projectName });
  }

  function* updateGroups(groups) {
    const keys = new Set(groups.map(group => group.key));
    for (const { key, collection } of indexedGroups.values()) {
      if (!keys.has(key)) {
        yield* updateGroup({ key, collection, documents: [] });
        indexedGroups.delete(key);
      }
    }
    for (const group of groups) {
      yield* updateGroup(group);
    }
  }

  function runSlice(steps) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let isComplete = false;
    while (!isComplete && Date.now() < deadline) {
      isComplete = steps.next().done;
    }
    if (!isComplete) {
      timer = setTimeout(() => runSlice(steps), 0);
    }
    if (isComplete || Date.now() - notifiedAt >= NOTIFICATION_INTERVAL_MS) {
      notifiedAt = Date.now();
      progress = { isComplete };
      observers.forEach(notify => notify());
    }
  }

  function stopUpdate() {
    clearTimeout(timer);
  }

  /**
   * Starts to bring the index in line with `groups`, each `{ key, collection, documents,
   * projectName? }`. A group whose `documents` keeps its identity is skipped.
   */
  function startUpdate(groups) {
    stopUpdate();
    timer = setTimeout(() => runSlice(updateGroups(groups)), 0);
  }

  function searchCollection(collection, query, limit, options) {
    const { textIndex, entriesById } = collections[collection];
    const results = searchTextIndex(textIndex, query, options);
    const entries = results.slice(0, limit).map(({ id }) => entriesById.get(id));
    return { collection, entries, matchCount: results.length };
  }

  /** Returns `{ collection, entries, matchCount }` for each collection, with at most `limit` entries. */
  function searchDocuments(query, limit) {
    const taskQuery = query.trim().length >= MIN_TASK_QUERY_LENGTH ? query : '';
    return [
      searchCollection('projects', query, limit),
      // A project's name narrows its episodes, and alone lists none of them.
      searchCollection('nodes', query, limit, { filter: hasTitleMatch }),
      searchCollection('tasks', taskQuery, limit),
    ];
  }

  function observeProgress(notify) {
    observers.add(notify);
    return () => observers.delete(notify);
  }

  return { startUpdate, stopUpdate, searchDocuments, observeProgress, getProgress: () => progress };
}
