import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { needsRefresh } from '@postreel/functions/domain/news/items';
import { selectNow, selectToday } from '../clock/clockSlice';
import { runCommand } from '../session/callFunction';
import { selectIsOnline } from '../sync/syncSlice';
import { useSubscription } from '../sync/useSubscription';
import { FEED_REQUEST, getPurgedItemsRequest } from './requests';
import { selectNewsDigest, selectNewsItems } from './selectors';

const REFRESH_TIMEOUT_MS = 60000;

/** The feed's items. It asks the server for a refresh while they are missing or stale. */
export function useNewsFeed() {
  const dispatch = useDispatch();
  const status = useSubscription(FEED_REQUEST);
  useSubscription(getPurgedItemsRequest(useSelector(selectToday)));
  const items = useSelector(selectNewsItems);
  const digest = useSelector(selectNewsDigest);
  const isOnline = useSelector(selectIsOnline);
  const isStale = useSelector(state => needsRefresh(digest, selectNow(state)));
  const [refresh, setRefresh] = useState({ isRunning: false, error: null });
  const shouldRefresh = status === 'ready' && isOnline && isStale;

  const refreshFeed = useCallback(async () => {
    setRefresh({ isRunning: true, error: null });
    const error = await dispatch(
      runCommand('refreshNews', {}, { timeoutMs: REFRESH_TIMEOUT_MS }),
    ).then(
      () => null,
      refusal => refusal,
    );
    setRefresh({ isRunning: false, error });
  }, [dispatch]);

  useEffect(() => {
    if (shouldRefresh) {
      refreshFeed();
    }
  }, [shouldRefresh, refreshFeed]);

  return {
    items,
    status,
    refreshedAt: digest?.refreshedAt ?? null,
    isRefreshing: refresh.isRunning,
    refreshError: shouldRefresh ? refresh.error : null,
    refreshFeed,
  };
}
