import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareMessages } from '@postreel/functions/domain/chat/conversations';
import { getReceiptStatus, getRecipientPositions } from '@postreel/functions/domain/chat/receipts';
import { selectUid } from '../session/sessionSlice';
import { SHALLOW_EQUAL_OPTIONS } from '../shallowEqualOptions';
import { selectEntries } from '../sync/outboxSlice';
import { selectDocuments, selectGroup } from '../sync/selectors';

const getProjectId = (state, projectId) => projectId;

/** A message that the server has not acknowledged carries its outbox `entry`. */
const buildUnsentMessage = weakMapMemoize((entry, senderUid) => {
  const { messageId, ...fields } = entry.payload;
  return { ...fields, id: messageId, senderUid, createdAt: entry.occurredAt, entry };
});

// Other entries, such as the receipts that scrolling queues, must not change the list of messages.
const selectMessageEntries = createSelector(
  [selectEntries],
  entries => entries.filter(entry => entry.name === 'sendMessage'),
  SHALLOW_EQUAL_OPTIONS,
);

export const selectMessagesById = (state, projectId) => selectGroup(state, 'messages', projectId);

/** The cached messages that the server has, oldest first, with tombstones. */
const selectSentMessages = createSelector([selectMessagesById], messagesById =>
  Object.values(messagesById)
    .filter(message => message?.revision > 0)
    .sort(compareMessages),
);

const selectUnsentMessages = createSelector(
  [selectMessageEntries, selectMessagesById, selectUid, getProjectId],
  (entries, messagesById, uid, projectId) =>
    entries
      .filter(({ payload }) => payload.projectId === projectId)
      .filter(({ payload }) => !messagesById[payload.messageId]?.revision)
      .map(entry => buildUnsentMessage(entry, uid)),
);

/** The messages with `start <= createdAt < end`. Unsent ones follow if `end` is Infinity. */
export const selectMessages = createSelector(
  [
    selectSentMessages,
    selectUnsentMessages,
    (state, projectId, start) => start,
    (state, projectId, start, end) => end,
  ],
  (sentMessages, unsentMessages, start, end) => [
    ...sentMessages.filter(({ createdAt }) => createdAt >= start && createdAt < end),
    ...(end === Infinity ? unsentMessages : []),
  ],
);

const selectRecipientPositions = createSelector(
  [state => selectDocuments(state, 'receipts'), selectUid, getProjectId],
  (receipts, uid, projectId) =>
    getRecipientPositions(
      receipts.filter(receipt => receipt.projectId === projectId),
      uid,
    ),
);

/** `sending`, `sent`, `delivered`, `read` or `failed`, for one of the user's own messages. */
export function selectMessageStatus(state, message) {
  if (message.entry) {
    return message.entry.status === 'pending' ? 'sending' : 'failed';
  }
  return getReceiptStatus(message, selectRecipientPositions(state, message.projectId));
}

export const selectFailedMessageCount = (state, projectId) =>
  selectMessageEntries(state).filter(
    ({ status, payload }) => status !== 'pending' && payload.projectId === projectId,
  ).length;
