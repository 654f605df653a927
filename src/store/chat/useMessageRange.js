import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { buildProjectRequest } from '../sync/subscriptions/coreRequests';
import { useSubscription, useSyncEngine } from '../sync/useSubscription';
import {
  extendHistory,
  getHistoryStart,
  loadMessage,
  loadPageAfter,
  loadPageBefore,
  loadPagesAround,
} from './messagePages';
import { selectMessages } from './messageSelectors';
import { buildHistoryRequest } from './requests';

/**
 * The messages that a chat shows: the cached history, or a detached range around an older message,
 * so that opening one never loads everything in between. `rangeKey` is that message's id, or `history`.
 */
export function useMessageRange(projectId) {
  const engine = useSyncEngine();
  const status = useSubscription(buildHistoryRequest(projectId));
  useSubscription(buildProjectRequest('receipts', projectId));
  const historyStart = useSyncExternalStore(engine.subscriptions.observeStatus, () =>
    getHistoryStart(engine, projectId),
  );
  const [storedRange, setRange] = useState(null);
  const [pageStatuses, setPageStatuses] = useState({ older: 'idle', newer: 'idle' });
  const loadingDirections = useRef(new Set());

  // A restart of the history drops the older messages from the cache.
  const range = storedRange && historyStart <= storedRange.historyStart ? storedRange : null;
  const { start, end } = range ?? { start: historyStart, end: Infinity };
  const messages = useSelector(state => selectMessages(state, projectId, start, end));

  function updateRange(fields) {
    setRange(current => (current?.key === range.key ? { ...current, ...fields } : current));
  }

  async function loadPageOnce(direction, loadPage) {
    if (loadingDirections.current.has(direction)) {
      return;
    }
    const setStatus = pageStatus =>
      setPageStatuses(current => ({ ...current, [direction]: pageStatus }));
    loadingDirections.current.add(direction);
    setStatus('loading');
    try {
      await loadPage();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    loadingDirections.current.delete(direction);
  }

  const loadOlderPage = async () =>
    range
      ? updateRange({ start: await loadPageBefore(engine, projectId, start) })
      : extendHistory(engine, projectId);
  const loadNewerPage = async () =>
    updateRange({ end: await loadPageAfter(engine, projectId, end) });

  /** Makes the range hold the message, and resolves with it, or with null if there is none. */
  async function includeMessage(messageId) {
    const message = await loadMessage(engine, projectId, messageId);
    if (message && (message.createdAt < start || message.createdAt >= end)) {
      const currentStart = getHistoryStart(engine, projectId);
      setRange(
        message.createdAt >= currentStart
          ? null
          : {
              ...(await loadPagesAround(engine, message)),
              key: messageId,
              historyStart: currentStart,
            },
      );
    }
    return message;
  }

  return {
    status,
    messages,
    rangeKey: range?.key ?? 'history',
    older: {
      hasMore: start > 0,
      status: pageStatuses.older,
      loadPage: () => loadPageOnce('older', loadOlderPage),
    },
    newer: {
      hasMore: end < Infinity,
      status: pageStatuses.newer,
      loadPage: () => loadPageOnce('newer', loadNewerPage),
    },
    includeMessage,
    includeLatest: useCallback(() => setRange(null), []),
  };
}
