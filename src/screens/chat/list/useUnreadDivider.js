import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectReadAt, selectUnreadMessageCount } from '../../../store/chat/selectors';
import { selectUid } from '../../../store/session/sessionSlice';
import { useCoreStatus } from '../../../store/sync/useSubscription';

/** Where the messages that were unread when the chat gained focus begin. `index` is -1 if none were. */
export function useUnreadDivider(projectId, messages, isFocused) {
  const uid = useSelector(selectUid);
  const readAt = useSelector(state => selectReadAt(state, projectId));
  const unreadCount = useSelector(state => selectUnreadMessageCount(state, projectId));
  const isReady = useCoreStatus('conversations', 'receipts') === 'ready';
  const [captured, setCaptured] = useState(null);

  if (isFocused && isReady && !captured) {
    setCaptured({ readAt, unreadCount });
  } else if (!isFocused && captured) {
    setCaptured(null);
  }

  if (!captured?.unreadCount) {
    return { index: -1, count: 0 };
  }
  const index = messages.findIndex(
    ({ senderUid, createdAt, deletedAt }) =>
      senderUid !== uid && !deletedAt && createdAt > captured.readAt,
  );
  return { index, count: captured.unreadCount };
}
