import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasReportAction } from '@postreel/functions/domain/permissions';
import { selectMember } from '../members/selectors';
import { selectUnsentEntries } from '../sync/outboxSlice';
import { selectIsOnline } from '../sync/syncSlice';
import { previewReport } from './thunks';

/**
 * Loads the preview of `request`, and again when the phone reconnects or its last edit is saved.
 * A failed reload keeps the earlier `preview`, unless the server refused it.
 */
export function useReportPreview(request) {
  const dispatch = useDispatch();
  const member = useSelector(selectMember);
  const isOnline = useSelector(selectIsOnline);
  const hasUnsentEdits = useSelector(state => selectUnsentEntries(state).length > 0);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const canPreview = hasReportAction(member, 'preview');

  useEffect(() => {
    let isCurrent = true;
    async function loadPreview() {
      try {
        const preview = await dispatch(previewReport(request));
        if (isCurrent) {
          setResult({ preview });
        }
      } catch (error) {
        const isConnectionError = error.code === 'offline' || error.code === 'unreachable';
        if (isCurrent) {
          setResult(previous => (isConnectionError && previous.preview ? previous : { error }));
        }
      }
    }
    if (canPreview) {
      loadPreview();
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request, canPreview, member.revision, isOnline, hasUnsentEdits, attemptCount]);

  const reloadPreview = () => {
    setResult({});
    setAttemptCount(count => count + 1);
  };

  return { ...(canPreview && result), canPreview, hasUnsentEdits, retry: reloadPreview };
}
