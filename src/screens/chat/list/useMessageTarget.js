import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { showError } from '../../../components/toasts';
import { createUnreachableRefusal } from '../../../store/errors';

const HIGHLIGHT_DURATION_MS = 3000;
const MAX_SCROLL_ATTEMPT_COUNT = 3;

function isIndexVisible(list, index) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= startIndex && index <= endIndex;
}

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

  // A change of the messages can move the target or make the list follow its end, even during the
  // scroll. So the scroll repeats after such a change, and until the target is visible.
  const { messages } = range;
  useEffect(() => {
    let isCurrent = true;
    async function scrollToTarget(attemptCount) {
      const options = { index: targetIndex, viewPosition: 0.5, animated: !isMotionReduced };
      await listRef.current.scrollToIndex(options);
      const canRepeat = isCurrent && attemptCount < MAX_SCROLL_ATTEMPT_COUNT;
      if (canRepeat && !isIndexVisible(listRef.current, targetIndex)) {
        await scrollToTarget(attemptCount + 1);
      }
    }
    if (canScroll) {
      scrollToTarget(1);
    }
    return () => {
      isCurrent = false;
    };
  }, [canScroll, target, targetIndex, messages, listRef, isMotionReduced]);

  useEffect(() => {
    const timer = canScroll ? setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS) : null;
    return () => clearTimeout(timer);
  }, [canScroll, target]);

  return { targetIndex, showMessage, clearTarget: () => setTarget(null) };
}
