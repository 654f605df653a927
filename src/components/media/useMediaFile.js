import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../store/sync/syncSlice';

const FIRST_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 120000;

/**
 * The phone's copy of a photo, downloaded if absent. Returns `{ status, uri }`, where `status` is
 * `loading`, `ready`, `offline` or `failed`. A failure is retried with backoff unless it is a Refusal.
 */
export function useMediaFile(mediaKey) {
  const { files, mediaStore } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer = null;

    async function loadFile(retryDelayMs) {
      try {
        const file =
          (await files.getFile(mediaKey)) ??
          (isOnline && (await mediaStore.downloadMedia(mediaKey)));
        if (isCurrent) {
          setResult({ mediaKey, status: file ? 'ready' : 'offline', uri: file?.uri });
        }
      } catch (error) {
        if (isCurrent) {
          setResult({ mediaKey, status: 'failed' });
        }
        if (isCurrent && !(error instanceof Refusal)) {
          const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
          retryTimer = setTimeout(() => loadFile(nextDelayMs), retryDelayMs);
        }
      }
    }

    loadFile(FIRST_RETRY_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [files, mediaStore, mediaKey, isOnline]);

  // A recycled list row must not show the previous row's photo.
  return result?.mediaKey === mediaKey ? result : { status: 'loading' };
}
