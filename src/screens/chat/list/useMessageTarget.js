import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { showError } from '../../../components/toasts';
import { createUnreachableRefusal } from '../../../store/errors';

const HIGHLIGHT_DURATION_MS = 3000;

/**
 * `showMessage(messageId)` loads a message if necessary, scrolls to it and highlights it. The
 * function keeps its identity, because every row receives it.
 */
export function useMessageTarget({ range, listRef, isListLoaded }) {
  const isMotionReduced = useReducedMotion();
  const [target, setTarget] = useState(null);
  const rangeRef = useRef(range);
  const targetIndex = target ? range.messages.findIndex(({ id }) => id === target.id) : -1;
  const canScroll = isListLoaded && targetIndex >= 0;

  useLayoutEffect(() => {
    rangeRef.current = range;
  });

  const showMessage = useCallback(async messageId => {
    try {
      const message = await rangeRef.current.includeMessage(messageId);
      if (message) {
        setTarget({ id: messageId });
      } else {
        showError(new Refusal('not_found', 'This message is no longer available.'));
      }
    } catch {
      showError(createUnreachableRefusal());
    }
  }, []);

  // A chat that catches up with the server may restart its history without the target.
  const missingId = target && targetIndex < 0 ? target.id : null;
  useEffect(() => {
    if (missingId) {
      showMessage(missingId);
    }
  }, [missingId, showMessage]);

  // Messages that load around the target move it, so the scroll repeats while it is highlighted.
  const messageCount = range.messages.length;
  useEffect(() => {
    if (canScroll) {
      const options = { index: targetIndex, viewPosition: 0.5, animated: !isMotionReduced };
      listRef.current.scrollToIndex(options);
    }
  }, [canScroll, target, targetIndex, messageCount, listRef, isMotionReduced]);

  useEffect(() => {
    const timer = canScroll ? setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS) : null;
    return () => clearTimeout(timer);
  }, [canScroll, target]);

  return { targetIndex, showMessage, clearTarget: () => setTarget(null) };
}
